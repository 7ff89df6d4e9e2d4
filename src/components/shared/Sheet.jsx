/** A bottom sheet as tall as its content. It is open while it is mounted. */
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../context/ColoursContext';
import { useBackButton } from '../../hooks/useBackButton';
import { RADIUS, SHADOWS, SIZE, SPACING } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const FADE_DURATION_MS = 150;

// The library's own background and handle are announced as sliders that have no actions.
function SheetBackground({ style }) {
  return <View style={style} />;
}

function SheetHandle() {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

/**
 * Render it after a Screen that has `isCovered` set. Content taller than `maxHeight` scrolls. With
 * `hasScrim` false the screen behind stays undimmed. `style` replaces the margins that centre it.
 */
export function Sheet({ title, maxHeight = Infinity, hasScrim = true, style, onClose, children }) {
  const styles = useThemedStyles(createStyles);
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [containerHeight, setContainerHeight] = useState(windowSize.height);
  // Not `topInset`: that puts a full-height sheet at position 0, which a rotation fails to apply.
  const availableHeight = containerHeight - insets.top - SPACING.md;
  const marginHorizontal = Math.max(0, (windowSize.width - SIZE.sheetMaxWidth) / 2);
  useBackButton(onClose);
  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        accessible={false}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, hasScrim && styles.scrim]}
      />
      <BottomSheet
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        enablePanDownToClose
        // Content panning would take drags from the sliders inside.
        enableContentPanningGesture={false}
        maxDynamicContentSize={Math.min(maxHeight, availableHeight)}
        onClose={onClose}
        style={style ?? { marginHorizontal }}
        backgroundStyle={styles.background}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <BottomSheetScrollView
          // Otherwise it captures the first press in a child Dialog to dismiss the keyboard.
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    scrim: { backgroundColor: colours.scrim },
    background: {
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colours.surface,
      boxShadow: SHADOWS.sheet,
    },
    handle: { alignItems: 'center', padding: SPACING.sm },
    handleIndicator: {
      width: SPACING.page,
      height: SPACING.xs,
      borderRadius: RADIUS.round,
      backgroundColor: colours.track,
    },
    content: { gap: SPACING.md, paddingHorizontal: SIZE.screenPadding },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      marginBottom: -SPACING.xs,
    },
    title: { flex: 1 },
  });
