/** One day of the month: its square above its date. */
import { StyleSheet, View } from 'react-native';
import { formatDayKey } from '../../calendar/dayKeys';
import { useThemedStyles } from '../../context/ColoursContext';
import { formatDrawingCount } from '../../drawing/formatDrawingCount';
import { RADIUS, SPACING } from '../../theme';
import { AppText, SpringPressable } from '../shared';
import { DaySquare } from './DaySquare';
import { DrawnLaterDot } from './DrawnLaterDot';

function getDayLabel({ dayKey, isToday, summaries, laterSummaries }) {
  return [
    formatDayKey(dayKey, 'D MMMM'),
    isToday && 'today',
    summaries.length > 0 && formatDrawingCount(summaries.length),
    laterSummaries.length > 0 && 'drawn later',
  ]
    .filter(Boolean)
    .join(', ');
}

/** `day` comes from getCalendarWeeks. A day with neither a blot nor a drawing is inactive. */
export function DayCell({ day, isLarge, isLocked, onPress }) {
  const styles = useThemedStyles(createStyles);
  const cellStyle = [styles.cell, isLarge && styles.largeCell];
  if (!day.isInMonth) return <View style={cellStyle} />;

  const content = (
    <>
      <DaySquare day={day} isLocked={isLocked} />
      <View style={[styles.date, day.isToday && styles.todayDate]}>
        <AppText
          variant={isLarge ? 'small' : 'caption'}
          tone={day.isToday ? 'onAccent' : 'secondaryText'}
        >
          {formatDayKey(day.dayKey, 'D')}
        </AppText>
        {day.laterSummaries.length > 0 && <DrawnLaterDot />}
      </View>
    </>
  );
  if (!day.hasBlot && day.summaries.length === 0) {
    return (
      <View aria-hidden style={cellStyle}>
        {content}
      </View>
    );
  }
  return (
    <SpringPressable
      label={getDayLabel(day)}
      isLocked={isLocked}
      onPress={onPress}
      style={cellStyle}
    >
      {content}
    </SpringPressable>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    // The gutter is padding, so that the whole column takes the press.
    cell: { flex: 1, gap: 3, paddingHorizontal: 2.5 },
    largeCell: { gap: SPACING.xs, paddingHorizontal: 5 },
    date: { alignSelf: 'center', flexDirection: 'row', alignItems: 'center', gap: 3 },
    todayDate: {
      paddingHorizontal: 5,
      borderRadius: RADIUS.round,
      backgroundColor: colours.accent,
    },
  });
