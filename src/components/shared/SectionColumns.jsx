/** Two groups of sections: side by side when both fit, otherwise one above the other. */
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SIZE, SPACING } from '../../theme';
import { FadeInView } from './FadeInView';

const MIN_TWO_COLUMN_WIDTH = 740;

export function SectionColumns({ firstColumn, secondColumn }) {
  const hasTwoColumns = useScreenLayout().width >= MIN_TWO_COLUMN_WIDTH;
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <View style={hasTwoColumns ? styles.row : styles.stack}>
      <FadeInView style={columnStyle}>{firstColumn}</FadeInView>
      <FadeInView index={1} style={columnStyle}>
        {secondColumn}
      </FadeInView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xl },
  stack: { gap: SIZE.cardGap },
  column: { flex: 1 },
});
