/** The picture in a day's cell: its drawing, slightly rotated, or a plain square. */
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useColours, useThemedStyles } from '../../context/ColoursContext';
import { RADIUS, SHADOWS, SIZE, SPACING } from '../../theme';
import { AppText, LockIcon } from '../shared';
import { EmptySlot, ThumbnailSlot } from './ThumbnailSlot';

/** Five angles, so that no cell repeats the one a week above it. */
const TILT_ANGLES_DEG = [-2, 1.5, -0.5, 2, -1.5];
const LOCK_OPACITY = 0.6;

export function DaySquare({ day: { summaries, blotNumber, hasBlot, isToday }, isLocked }) {
  const colours = useColours();
  const styles = useThemedStyles(createStyles);

  if (summaries.length === 0) {
    return (
      <EmptySlot style={[!hasBlot && styles.futureSquare, isToday && styles.todaySquare]}>
        {isToday && <Plus size={SIZE.icon} color={colours.accentText} />}
        {isLocked && (
          <View style={styles.lock}>
            <LockIcon />
          </View>
        )}
      </EmptySlot>
    );
  }
  const tiltDeg = TILT_ANGLES_DEG[blotNumber % TILT_ANGLES_DEG.length];
  return (
    <View>
      <ThumbnailSlot
        summary={summaries[0]}
        style={[styles.thumbnail, { transform: [{ rotate: `${tiltDeg}deg` }] }]}
      />
      {summaries.length > 1 && (
        <View style={styles.countBadge}>
          <AppText variant="caption" tone="paper" maxFontSizeMultiplier={1} isCentred>
            {summaries.length}
          </AppText>
        </View>
      )}
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    thumbnail: { boxShadow: SHADOWS.thumbnail },
    countBadge: {
      position: 'absolute',
      top: -3,
      right: -2,
      minWidth: SPACING.lg,
      paddingVertical: 1,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.round,
      backgroundColor: colours.onPaper,
    },
    futureSquare: {
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colours.strongBorder,
      backgroundColor: 'transparent',
    },
    todaySquare: {
      borderWidth: 1.5,
      borderColor: colours.accent,
      backgroundColor: colours.accentTint,
    },
    lock: { opacity: LOCK_OPACITY },
  });
