/** One day of the month: its drawing or a plain square, above its date. */
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { formatDayKey } from '../../calendar/dayKeys';
import { useColours, useThemedStyles } from '../../context/ColoursContext';
import { formatDrawingCount } from '../../drawing/formatDrawingCount';
import { RADIUS, SIZE, SPACING } from '../../theme';
import { DrawingThumbnail } from '../drawing/DrawingThumbnail';
import { AppText, LockIcon, SpringPressable } from '../shared';
import { DrawnLaterDot } from './DrawnLaterDot';

/** Five angles, so that no column of the seven repeats the one above it. */
const TILT_ANGLES_DEG = [-2, 1.5, -0.5, 2, -1.5];
const LOCK_OPACITY = 0.6;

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

function DayDrawings({ day: { summaries, blotNumber } }) {
  const styles = useThemedStyles(createStyles);
  const tiltDeg = TILT_ANGLES_DEG[blotNumber % TILT_ANGLES_DEG.length];
  return (
    <View>
      <DrawingThumbnail
        summary={summaries[0]}
        style={[styles.thumbnail, { transform: [{ rotate: `${tiltDeg}deg` }] }]}
      />
      {summaries.length > 1 && (
        <View style={styles.countBadge}>
          <AppText variant="caption" tone="background" maxFontSizeMultiplier={1} isCentred>
            {summaries.length}
          </AppText>
        </View>
      )}
    </View>
  );
}

function EmptySquare({ day: { hasBlot, isToday }, isLocked }) {
  const colours = useColours();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.square, hasBlot && styles.openSquare, isToday && styles.todaySquare]}>
      {isToday && <Plus size={SIZE.icon} color={colours.accentText} />}
      {isLocked && (
        <View style={styles.lock}>
          <LockIcon />
        </View>
      )}
    </View>
  );
}

/** `day` comes from getCalendarWeeks. A day with neither a blot nor a drawing is inactive. */
export function DayCell({ day, isLocked, onPress }) {
  const styles = useThemedStyles(createStyles);
  if (!day.isInMonth) return <View style={styles.cell} />;

  const isMarked = day.summaries.length > 0;
  const dateLabel = (
    <View style={[styles.date, day.isToday && styles.todayDate]}>
      <AppText variant="caption" tone={day.isToday ? 'onAccent' : 'secondaryText'}>
        {formatDayKey(day.dayKey, 'D')}
      </AppText>
      {day.laterSummaries.length > 0 && <DrawnLaterDot />}
    </View>
  );
  if (!day.hasBlot && !isMarked) {
    return (
      <View aria-hidden style={styles.cell}>
        <EmptySquare day={day} />
        {dateLabel}
      </View>
    );
  }
  return (
    <SpringPressable
      label={getDayLabel(day)}
      isLocked={isLocked}
      onPress={onPress}
      style={styles.cell}
    >
      {isMarked ? <DayDrawings day={day} /> : <EmptySquare day={day} isLocked={isLocked} />}
      {dateLabel}
    </SpringPressable>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    // The gutter is padding, so that the whole column takes the press.
    cell: { flex: 1, gap: 3, paddingHorizontal: '0.7%' },
    thumbnail: {
      width: '100%',
      borderRadius: RADIUS.small,
      boxShadow: '0 1px 3px rgba(0, 0, 0, 0.22)',
    },
    countBadge: {
      position: 'absolute',
      top: -3,
      right: -2,
      minWidth: SPACING.lg,
      paddingVertical: 1,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.round,
      backgroundColor: colours.text,
    },
    square: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.small,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colours.strongBorder,
    },
    openSquare: { borderWidth: 0, backgroundColor: colours.deepBackground },
    todaySquare: {
      borderWidth: 1.5,
      borderColor: colours.accent,
      backgroundColor: colours.accentTint,
    },
    lock: { opacity: LOCK_OPACITY },
    date: { alignSelf: 'center', flexDirection: 'row', alignItems: 'center', gap: 3 },
    todayDate: {
      paddingHorizontal: 6,
      borderRadius: RADIUS.round,
      backgroundColor: colours.accent,
    },
  });
