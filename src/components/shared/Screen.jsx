/** A screen's frame: safe areas, a fixed header, and a centred body that avoids the keyboard. */
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../context/ColoursContext';
import { SIZE, SPACING } from '../../theme';

/**
 * Set `isScrollable` to false when the body has its own list; that list then applies the
 * horizontal padding and the bottom inset.
 */
export function Screen({ header, isScrollable = true, maxWidth = SIZE.contentMaxWidth, children }) {
  const styles = useThemedStyles(createStyles);
  const { top, left, right, bottom } = useSafeAreaInsets();
  const columnStyle = [styles.column, { maxWidth }];
  return (
    // An edge-to-edge Android window is not resized for the keyboard; iOS insets the ScrollView.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[columnStyle, styles.header]}>{header}</View>
      {isScrollable ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            columnStyle,
            styles.scrollContent,
            { paddingBottom: bottom + SIZE.screenPadding },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[columnStyle, styles.fixedContent]}>{children}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colours.background },
    column: { width: '100%', alignSelf: 'center' },
    header: { paddingHorizontal: SIZE.screenPadding, paddingVertical: SPACING.md },
    scrollContent: { flexGrow: 1, gap: SIZE.cardGap, paddingHorizontal: SIZE.screenPadding },
    fixedContent: { flex: 1 },
  });
