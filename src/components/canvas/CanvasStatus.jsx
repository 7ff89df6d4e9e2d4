/** The toolbar's messages: a failed save, the point meter and "Canvas full". */
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { MAX_POINT_COUNT } from '../../drawing/constants';
import { countPoints, removeLastStroke } from '../../drawing/edits';
import { useDrawingValue, useHasSaveFailed } from '../../hooks/useCanvasState';
import { SPACING } from '../../theme';
import { Button, Notice, ProgressBar } from '../shared';
import { ToolbarText } from './ToolbarText';

const MIN_METER_PERCENTAGE = 80;
const SAVE_FAILURE_MESSAGE = "Couldn't save. Your device may be full. Blotling will keep trying.";

/** Returns null while the meter is hidden. */
function getMeterPercentage(drawing) {
  const percentage = Math.floor((countPoints(drawing) * 100) / MAX_POINT_COUNT);
  return percentage >= MIN_METER_PERCENTAGE ? percentage : null;
}

// iOS has no live regions.
function AnnouncedNotice({ message, ...noticeProps }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <Notice message={message} {...noticeProps} />;
}

export function CanvasStatus({ session, isNarrow }) {
  const hasSaveFailed = useHasSaveFailed(session);
  const percentage = useDrawingValue(session.editor, getMeterPercentage);
  const isFull = percentage === 100;
  return (
    <>
      {hasSaveFailed && (
        <AnnouncedNotice
          tone="error"
          message={SAVE_FAILURE_MESSAGE}
          style={isNarrow && styles.narrowNotice}
        />
      )}
      {isFull && (
        <AnnouncedNotice
          message="Canvas full"
          style={isNarrow ? styles.narrowNotice : styles.fullNotice}
        >
          <Button
            label="Remove last stroke"
            variant="plain"
            onPress={() => session.editor.applyEdit(removeLastStroke)}
            style={isNarrow ? styles.narrowRemoveButton : styles.removeButton}
          />
        </AnnouncedNotice>
      )}
      {percentage !== null && !isFull && (
        <View style={styles.meter}>
          <ProgressBar label="Canvas used" fraction={percentage / 100} style={styles.meterBar} />
          <ToolbarText>{percentage}% used</ToolbarText>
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
