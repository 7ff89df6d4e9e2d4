/** A month's days in Monday-first rows, under the weekday initials. */
import { StyleSheet, View } from 'react-native';
import { formatDayKey } from '../../calendar/dayKeys';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SPACING } from '../../theme';
import { AppText } from '../shared';
import { DayCell } from './DayCell';
import { DrawnLaterDot } from './DrawnLaterDot';

export function MonthGrid({ weeks, isDayLocked, onDayPress }) {
  const { isTablet } = useScreenLayout();
  const pastDays = weeks.flat().filter((day) => day.isInMonth && day.hasBlot && !day.isToday);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(({ dayKey }) => (
          <AppText
            key={dayKey}
            variant="smallLabel"
            tone="secondaryText"
            isCentred
            style={styles.weekday}
          >
            {formatDayKey(dayKey, 'dd')[0]}
          </AppText>
        ))}
      </View>
      {weeks.map((days) => (
        <View key={days[0].dayKey} style={styles.week}>
          {days.map((day) => (
            <DayCell
              key={day.dayKey}
              day={day}
              isLarge={isTablet}
              isLocked={isDayLocked(day)}
              onPress={() => onDayPress(day)}
            />
          ))}
        </View>
      ))}
      {pastDays.some((day) => day.laterSummaries.length > 0) && (
        <View style={styles.legend}>
          <DrawnLaterDot />
          <AppText variant="small" tone="secondaryText">
            Drawn later
          </AppText>
        </View>
      )}
      {pastDays.some((day) => day.summaries.length === 0) && (
        <AppText variant="small" tone="secondaryText" isCentred style={styles.note}>
          Past blots are still here for you. Each one counts on the day you draw it.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  note: { paddingHorizontal: SPACING.sm },
});
