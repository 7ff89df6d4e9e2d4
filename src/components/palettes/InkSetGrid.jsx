/** The base colours and the themed inks, in as many columns as the screen allows. */
import { StyleSheet, View } from 'react-native';
import { BASE_PALETTE, THEMED_PALETTES } from '../../colour/builtInPalettes';
import { usePalettes } from '../../hooks/usePalettes';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SIZE } from '../../theme';
import { SectionHeading } from '../shared';
import { InkSetCard } from './InkSetCard';

function getColumnCount({ width, hasLargeText }) {
  const columnCount = width >= SIZE.wideContentMaxWidth ? 3 : 2;
  return hasLargeText ? columnCount - 1 : columnCount;
}

export function InkSetGrid() {
  const { activePalette, selectPalette } = usePalettes();
  // Rounded down, so that a rounding error never wraps the last column.
  const cellWidth = `${Math.floor(1000 / getColumnCount(useScreenLayout())) / 10}%`;
  return (
    <View>
      <SectionHeading title="Themed inks" />
      <View style={styles.grid}>
        {[BASE_PALETTE, ...THEMED_PALETTES].map((palette) => (
          <View key={palette.name} style={[styles.cell, { width: cellWidth }]}>
            <InkSetCard
              palette={palette}
              isSelected={palette === activePalette}
              onSelect={() => selectPalette(palette.id)}
              style={styles.card}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SIZE.cardGap / 2 },
  cell: { padding: SIZE.cardGap / 2 },
  card: { flexGrow: 1 },
});
