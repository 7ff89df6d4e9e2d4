/** A centred modal card with a title. It is open while it is mounted. */
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../context/ColoursContext';
import { RADIUS, SIZE, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

/**
 * `isTopAligned` keeps a dialog that opens the keyboard above it. On Android, React Native emits
 * keyboard events from the activity's window and not a Modal's, so avoidance alone may not run.
 */
export function Dialog({ title, isTopAligned, onClose, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  // With the keyboard open, closing would discard typed text.
  function handleScrimPress() {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {/* A Modal is a separate native root on Android, so gestures in it need their own root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, isTopAligned && styles.topContent]}
          >
            <Pressable
              accessible={false}
              style={StyleSheet.absoluteFill}
              onPress={handleScrimPress}
            />
            <Card
              onAccessibilityEscape={onClose}
              style={[styles.card, { marginTop: insets.top, marginBottom: insets.bottom }]}
            >
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {children}
            </Card>
          </ScrollView>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colours.scrim },
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SIZE.screenPadding,
    },
    topContent: { justifyContent: 'flex-start' },
    card: {
      width: '100%',
      maxWidth: SIZE.dialogMaxWidth,
      gap: SPACING.md,
      padding: SPACING.xl,
      borderRadius: RADIUS.sheet,
    },
  });
