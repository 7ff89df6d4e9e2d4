/** What shows briefly over the page and lets touches through: progress, a hint or a preview. */
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { useRenderProgress } from '../../hooks/useCanvasState';
import { SPACING } from '../../theme';
import { AppText, Card, ProgressBar } from '../shared';
import { ToolSample } from './ToolSample';

/** In page units: room for the largest stroke. */
const PREVIEW_WIDTH = 480;
const PREVIEW_HEIGHT = 220;

/** `previewStyle` is the stroke style under a slider that is being dragged, shown at true size. */
export function PageOverlay({ session, isRotating, previewStyle, dpPerPageUnit }) {
  const styles = useThemedStyles(createStyles);
  const renderProgress = useRenderProgress(session);
  return (
    <View style={styles.overlay}>
      {renderProgress !== null && (
        <Card style={styles.message}>
          <AppText variant="strongSmall">Opening your drawing</AppText>
          <ProgressBar label="Opening your drawing" fraction={renderProgress} />
        </Card>
      )}
      {isRotating && (
        <Card style={styles.message}>
          <AppText variant="strongSmall">Drag to turn the blot</AppText>
        </Card>
      )}
      {previewStyle && (
        <Card accessible role="img" aria-label="Brush preview" style={styles.preview}>
          <ToolSample
            {...previewStyle}
            width={PREVIEW_WIDTH * dpPerPageUnit}
            height={PREVIEW_HEIGHT * dpPerPageUnit}
            dpPerPageUnit={dpPerPageUnit}
          />
        </Card>
      )}
    </View>
  );
}

const createStyles = (colours) =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      inset: SPACING.md,
      alignItems: 'center',
      gap: SPACING.sm,
      pointerEvents: 'none',
    },
    message: { gap: SPACING.sm, paddingVertical: SPACING.sm },
    preview: {
      padding: 0,
      overflow: 'hidden',
      borderColor: colours.accent,
      backgroundColor: colours.paper,
      boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
    },
  });
