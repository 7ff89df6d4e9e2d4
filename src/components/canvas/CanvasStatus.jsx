/** The toolbar's messages: a failed save, the point meter and "Canvas full". */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_POINT_COUNT } from '../../drawing/constants';
import { countPoints, removeLastStroke } from '../../drawing/edits';
import { useDrawingValue, useHasSaveFailed } from '../../hooks/useCanvasState';
import { SPACING } from '../../theme';
import { Button, Notice, ProgressBar } from '../shared';
import { ControlLabel } from './ControlLabel';

const MIN_METER_PERCENTAGE = 80;
/** The last stroke may be a single point, so removal stays available down to this level. */
const MIN_REMOVAL_PERCENTAGE = 95;
const SAVE_FAILURE_MESSAGE = "Couldn't save. Your device may be full. Blotling will keep trying.";

/** Returns null while the meter is hidden. */
function getMeterPercentage(drawing) {
  const percentage = Math.floor((countPoints(drawing) * 100) / MAX_POINT_COUNT);
  return percentage >= MIN_METER_PERCENTAGE ? percentage : null;
}

export function CanvasStatus({ session, isNarrow }) {
  const hasSaveFailed = useHasSaveFailed(session);
  const percentage = useDrawingValue(session.editor, getMeterPercentage);
  const isFull = percentage === 100;
  const [hasBeenFull, setHasBeenFull] = useState(false);
  if (isFull && !hasBeenFull) setHasBeenFull(true);
  const hasRemoveButton = hasBeenFull && percentage >= MIN_REMOVAL_PERCENTAGE;
  return (
    <>
      {hasSaveFailed && (
        <Notice
          tone="error"
          message={SAVE_FAILURE_MESSAGE}
          style={isNarrow && styles.narrowNotice}
        />
      )}
      {hasRemoveButton && (
        <Notice
          message={isFull ? 'Canvas full' : `${percentage}% used`}
          style={isNarrow ? styles.narrowNotice : styles.fullNotice}
        >
          <Button
            label="Remove last stroke"
            variant="plain"
            onPress={() => session.editor.applyEdit(removeLastStroke)}
            style={isNarrow ? styles.narrowRemoveButton : styles.removeButton}
          />
        </Notice>
      )}
      {percentage !== null && !hasRemoveButton && (
        <View style={styles.meter}>
          <ProgressBar label="Canvas used" fraction={percentage / 100} style={styles.meterBar} />
          <ControlLabel>{percentage}% used</ControlLabel>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fullNotice: { paddingVertical: 0, paddingRight: 0 },
  narrowNotice: { flexWrap: 'wrap', gap: SPACING.xs, padding: SPACING.sm },
  narrowRemoveButton: { width: '100%', paddingHorizontal: 0 },
  removeButton: { maxWidth: '62%' },
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  meterBar: { flex: 1 },
});
