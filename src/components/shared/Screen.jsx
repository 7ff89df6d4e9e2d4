/** A screen's frame: safe areas, a fixed header and footer, and a body that avoids the keyboard. */
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../context/ColoursContext';
import { SIZE, SPACING } from '../../theme';

/**
 * Set `isScrollable` to false when the body has its own list; that list then applies the
 * horizontal padding and the bottom inset. Set `isCovered` while a Sheet is open, to hide the
 * screen from screen readers.
 */
export function Screen({
  header,
  footer,
  isCovered,
  isScrollable = true,
  maxWidth = SIZE.contentMaxWidth,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const { top, left, right, bottom } = useSafeAreaInsets();
  const columnStyle = [styles.column, { maxWidth }];
  return (
    // An edge-to-edge Android window is not resized for the keyboard; iOS insets the ScrollView.
    <KeyboardAvoidingView
      aria-hidden={isCovered}
      // Otherwise a change of aria-hidden would unflatten this view and reattach its children.
      collapsable={false}
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[columnStyle, styles.bar]}>{header}</View>
      {isScrollable ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            columnStyle,
            styles.scrollContent,
            { paddingBottom: SIZE.screenPadding + (footer ? 0 : bottom) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[columnStyle, styles.fixedContent]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View style={[columnStyle, styles.bar]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colours.background },
    column: { width: '100%', alignSelf: 'center' },
    footer: { borderTopWidth: 1, borderTopColor: colours.border },
    bar: { paddingHorizontal: SIZE.screenPadding, paddingVertical: SPACING.md },
    scrollContent: { flexGrow: 1, gap: SIZE.cardGap, paddingHorizontal: SIZE.screenPadding },
    fixedContent: { flex: 1 },
  });
