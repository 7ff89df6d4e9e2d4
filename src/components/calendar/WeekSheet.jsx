/** Chooses which of a month's weeks to share. */
import { StyleSheet, View } from 'react-native';
import { formatDayKey } from '../../calendar/dayKeys';
import { getMonthKey } from '../../calendar/monthKeys';
import { formatDrawingCount } from '../../drawing/formatDrawingCount';
import { SPACING } from '../../theme';
import { AppText, PressableCard, Sheet } from '../shared';
import { ThumbnailSlot } from './ThumbnailSlot';

function formatWeek(days) {
  const [firstKey, lastKey] = [days[0].dayKey, days[days.length - 1].dayKey];
  const firstPattern = getMonthKey(firstKey) === getMonthKey(lastKey) ? 'D' : 'D MMMM';
  return `${formatDayKey(firstKey, firstPattern)} – ${formatDayKey(lastKey, 'D MMMM')}`;
}

function WeekCard({ days, onPress }) {
  const countLabel = formatDrawingCount(days.flatMap((day) => day.summaries).length);
  return (
    <PressableCard
      label={`${formatWeek(days)}, ${countLabel}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.heading}>
        <AppText variant="strongBody">{formatWeek(days)}</AppText>
        <AppText variant="small" tone="secondaryText">
          {days.some((day) => day.isToday) ? 'This week' : countLabel}
        </AppText>
      </View>
      <View style={styles.days}>
        {days.map(({ dayKey, summaries }) => (
          <View key={dayKey} style={styles.day}>
            <ThumbnailSlot summary={summaries[0]} />
          </View>
        ))}
      </View>
    </PressableCard>
  );
}

/** `weeks` comes from getCalendarWeeks. `onSelect` receives the day key of the week's Monday. */
export function WeekSheet({ weeks, onSelect, onClose }) {
  const startedWeeks = weeks.filter((days) =>
    days.some((day) => day.hasBlot || day.summaries.length > 0),
  );
  return (
    <Sheet title="Which week?" onClose={onClose}>
      {startedWeeks.map((days) => (
        <WeekCard key={days[0].dayKey} days={days} onPress={() => onSelect(days[0].dayKey)} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  days: { flexDirection: 'row', gap: SPACING.xs },
  day: { flex: 1 },
});
