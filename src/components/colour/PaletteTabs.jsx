/** A sideways list of every palette, which selects the active one. */
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BASE_PALETTE, THEMED_PALETTES } from '../../colour/builtInPalettes';
import { useThemedStyles } from '../../context/ColoursContext';
import { usePalettes } from '../../hooks/usePalettes';
import { useUnlockGuard } from '../../hooks/useUnlockGuard';
import { RADIUS, SIZE, SPACING } from '../../theme';
import { AppText, LockIcon, PressableCard } from '../shared';
import { PaletteStrip } from './PaletteStrip';

const MIN_TAB_WIDTH = 96;
const MAX_TAB_WIDTH = 220;
const STRIP_HEIGHT = 12;

export function PaletteTabs() {
  const styles = useThemedStyles(createStyles);
  const scrollViewRef = useRef(null);
  const { ownPalettes, activePalette, selectPalette } = usePalettes();
  const { isLocked, runWhenUnlocked } = useUnlockGuard();

  function handlePress(palette) {
    if (palette === BASE_PALETTE) selectPalette(palette.id);
    else runWhenUnlocked(() => selectPalette(palette.id));
  }

  function handleLayout(palette, { x }) {
    if (palette !== activePalette) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x - MIN_TAB_WIDTH), animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}
    >
      {[BASE_PALETTE, ...ownPalettes, ...THEMED_PALETTES].map((palette) => {
        const isPaletteLocked = isLocked && palette !== BASE_PALETTE;
        return (
          <PressableCard
            key={String(palette.id)}
            role="tab"
            aria-selected={palette === activePalette}
            label={palette.name}
            isLocked={isPaletteLocked}
            onLayout={({ nativeEvent }) => handleLayout(palette, nativeEvent.layout)}
            onPress={() => handlePress(palette)}
            style={[styles.tab, palette === activePalette && styles.selectedTab]}
          >
            <PaletteStrip colours={palette.colours} height={STRIP_HEIGHT} />
            <View style={styles.caption}>
              <AppText variant="strongSmall" numberOfLines={1} style={styles.name}>
                {palette.name}
              </AppText>
              {isPaletteLocked && <LockIcon />}
            </View>
          </PressableCard>
        );
      })}
    </ScrollView>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    // Runs to the sheet's edges, where a cut-off tab shows that the list continues.
    scrollView: { marginHorizontal: -SIZE.screenPadding },
    tabs: { gap: SPACING.sm, paddingHorizontal: SIZE.screenPadding },
    tab: {
      minWidth: MIN_TAB_WIDTH,
      maxWidth: MAX_TAB_WIDTH,
      gap: SPACING.xs,
      padding: SPACING.sm,
      borderRadius: RADIUS.control,
      backgroundColor: colours.raisedSurface,
    },
    selectedTab: { borderColor: colours.accentText, backgroundColor: colours.accentTint },
    caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    name: { flexGrow: 1, flexShrink: 1 },
  });
