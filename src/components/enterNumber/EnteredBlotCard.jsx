/** Shows the blot that the typed or pasted text was read as. */
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBlotLabel } from '../../blot/blotReference';
import { LAUNCH_DAY_KEY } from '../../blot/getBlotNumber';
import { addDays, formatDayKey } from '../../calendar/dayKeys';
import { useThemedStyles } from '../../context/ColoursContext';
import { DEFAULT_BLOT_SETTINGS } from '../../drawing/createDrawing';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { renderBlot } from '../../rendering/blot/renderBlot';
import { recordPicture } from '../../rendering/recordPicture';
import { RADIUS, SIZE, SPACING } from '../../theme';
import { PagePictureView } from '../drawing/PagePictureView';
import { AppText, Card } from '../shared';

/** Relative to the screen's column. */
const PAPER_WIDTH_RATIO = 0.36;

function recordBlot(blot) {
  return recordPicture((canvas) => renderBlot(canvas, { ...blot, ...DEFAULT_BLOT_SETTINGS }));
}

function describeBlot({ blotNumber, randomSeed }) {
  if (randomSeed) return 'A random blot';
  return formatDayKey(addDays(LAUNCH_DAY_KEY, blotNumber - 1), 'D MMMM YYYY');
}

export function EnteredBlotCard({ blot, isLocked }) {
  const styles = useThemedStyles(createStyles);
  const { width, hasLargeText } = useScreenLayout();
  const size = Math.round(Math.min(width, SIZE.contentMaxWidth) * PAPER_WIDTH_RATIO);
  // Deferred, so that generating a blot does not delay the keystroke that names it.
  const blotNumber = useDeferredValue(blot.blotNumber);
  const randomSeed = useDeferredValue(blot.randomSeed);
  const picture = useMemo(() => recordBlot({ blotNumber, randomSeed }), [blotNumber, randomSeed]);
  return (
    <Card accessible style={[styles.card, !hasLargeText && styles.row]}>
      <View style={[styles.paper, { width: size, height: size }]}>
        <PagePictureView picture={picture} size={size} />
      </View>
      <View style={styles.text}>
        <AppText variant="blotNumber">{formatBlotLabel(blot)}</AppText>
        <AppText tone="secondaryText">{describeBlot(blot)}</AppText>
        {isLocked && (
          <AppText variant="strongSmall" tone="accentText">
            Needs the unlock
          </AppText>
        )}
      </View>
    </Card>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    card: { gap: SPACING.lg, padding: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center' },
    paper: { borderRadius: RADIUS.control, backgroundColor: colours.paper },
    text: { flexShrink: 1 },
  });
