/** Cards for the current streak, the longest streak and the days drawn. */
import { StyleSheet, View } from 'react-native';
import { useDrawingStatistics } from '../../hooks/useDrawingStatistics';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SIZE, SPACING } from '../../theme';
import { AppText, Card } from '../shared';

function StatisticCard({ label, value }) {
  const { isNarrow, hasLargeText } = useScreenLayout();
  return (
    <Card
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.card, hasLargeText ? styles.stackedCard : styles.columnCard]}
    >
      <AppText variant={isNarrow ? 'title' : 'statistic'} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant={isNarrow ? 'caption' : 'small'} tone="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

export function StatisticsRow() {
  const { current, longest, drawnDayCount } = useDrawingStatistics();
  const { hasLargeText } = useScreenLayout();
  return (
    <View style={[styles.cards, !hasLargeText && styles.row]}>
      <StatisticCard label="Day streak" value={current} />
      <StatisticCard label="Longest" value={longest} />
      <StatisticCard label="Days drawn" value={drawnDayCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SIZE.cardGap },
  row: { flexDirection: 'row' },
  card: { padding: SPACING.md, paddingRight: SPACING.xs },
  columnCard: { flex: 1 },
  stackedCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flexShrink: 1 },
});
