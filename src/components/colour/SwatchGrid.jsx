/** Lays out swatches, and any round buttons given as children, in equal columns. */
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../theme';
import { Swatch } from './Swatch';

export function SwatchGrid({ label, colours, columnCount, selectedColour, onSelect, children }) {
  const swatches = colours.map((colour) => (
    <Swatch
      key={colour}
      colour={colour}
      isSelected={colour === selectedColour}
      onSelect={onSelect}
    />
  ));
  const cells = [...swatches, ...Children.toArray(children)];
  const rowCount = Math.ceil(cells.length / columnCount);

  function renderCell(index) {
    return cells[index] ?? <View key={index} style={styles.emptyCell} />;
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) =>
            renderCell(rowIndex * columnCount + columnIndex),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  emptyCell: { width: SIZE.touchTarget },
});
