/** The last seven days, each as its drawing or as a plain square with its weekday. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatBlotLabel } from '../../blot/blotReference';
import { addDays, formatDayKey } from '../../calendar/dayKeys';
import { groupDrawingsByDay } from '../../calendar/groupDrawingsByDay';
import { useDrawingSummaries } from '../../hooks/useDrawingSummaries';
import { SPACING } from '../../theme';
import { EmptySlot, ThumbnailSlot } from '../calendar/ThumbnailSlot';
import { AppText, Card, SpringPressable } from '../shared';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

function RecentDay({ dayKey, summary }) {
  const navigation = useNavigation();
  if (!summary) {
    return (
      <EmptySlot>
        <AppText aria-hidden variant="smallLabel" tone="secondaryText">
          {formatDayKey(dayKey, 'ddd')}
        </AppText>
      </EmptySlot>
    );
  }
  return (
    <SpringPressable
      label={`${formatDayKey(dayKey, 'dddd')}, ${formatBlotLabel(summary)}`}
      onPress={() => navigation.navigate('Result', { drawingId: summary.id })}
    >
      <ThumbnailSlot summary={summary} />
    </SpringPressable>
  );
}

export function RecentDaysCard({ todayKey }) {
  const dayKeys = DAY_OFFSETS.map((offset) => addDays(todayKey, offset));
  const recentSummaries = useDrawingSummaries().filter(({ dayKey }) => dayKey >= dayKeys[0]);
  const summariesByDay = groupDrawingsByDay(recentSummaries);
  return (
    <Card style={styles.card}>
      <View style={styles.cell}>
        <AppText role="heading" variant="smallBlotNumber" tone="accentText" style={styles.title}>
          Your last seven days
        </AppText>
      </View>
      {dayKeys.map((dayKey) => (
        <View key={dayKey} style={styles.cell}>
          <RecentDay dayKey={dayKey} summary={summariesByDay.get(dayKey)?.[0]} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  cell: { width: '25%', padding: SPACING.xs },
  title: { padding: SPACING.xs },
});
