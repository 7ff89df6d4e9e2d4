/** Shows the blot that the typed or pasted text was read as. */
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBlotLabel } from '../../blot/blotReference';
import { LAUNCH_DAY_KEY } from '../../blot/getBlotNumber';
import { addDays, formatDayKey } from '../../calendar/dayKeys';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SIZE, SPACING } from '../../theme';
import { BlotPicture } from '../drawing/BlotPicture';
import { AppText, Card } from '../shared';

/** Relative to the screen's column. */
const PAPER_WIDTH_RATIO = 0.36;

function describeBlot({ blotNumber, randomSeed }) {
  if (randomSeed) return 'A random blot';
  return formatDayKey(addDays(LAUNCH_DAY_KEY, blotNumber - 1), 'D MMMM YYYY');
}

export function EnteredBlotCard({ blot, isLocked }) {
  const { width, hasLargeText } = useScreenLayout();
  const size = Math.round(Math.min(width, SIZE.contentMaxWidth) * PAPER_WIDTH_RATIO);
  // Deferred, so that generating a blot does not delay the keystroke that names it.
  const blotNumber = useDeferredValue(blot.blotNumber);
  const randomSeed = useDeferredValue(blot.randomSeed);
  return (
    <Card accessible style={[styles.card, !hasLargeText && styles.row]}>
      <BlotPicture blot={{ blotNumber, randomSeed }} size={size} />
      <View style={styles.text}>
        <AppText variant="blotNumber">{formatBlotLabel(blot)}</AppText>
        <AppText tone="secondaryText">{describeBlot(blot)}</AppText>
        {isLocked && (
          <AppText variant="strongSmall" tone="accentText">
            Part of Blotling Forever
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
});
