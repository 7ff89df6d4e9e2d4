/** What shows briefly over the page and lets touches through: progress, a hint or a preview. */
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ColoursContext';
import { getDpPerPageUnit } from '../../drawing/viewport';
import { useBrushPreview } from '../../hooks/useBrush';
import { useRenderProgress } from '../../hooks/useCanvasState';
import { SHADOWS, SPACING } from '../../theme';
import { AppText, Card, ProgressBar } from '../shared';
import { BrushPreview } from './BrushPreview';

/** Fractions of the page's side: room for the largest stroke on an unzoomed page. */
const PREVIEW_WIDTH_RATIO = 0.48;
const PREVIEW_HEIGHT_RATIO = 0.22;

/** The brush preview shows a stroke as large as it would be drawn at `viewport`. */
export function PageOverlay({ session, isRotating, brush, viewport, viewSize }) {
  const styles = useThemedStyles(createStyles);
  const renderProgress = useRenderProgress(session);
  const previewStyle = useBrushPreview(brush);
  const pageSide = Math.min(viewSize.width, viewSize.height);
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
          <BrushPreview
            strokeStyle={previewStyle}
            width={pageSide * PREVIEW_WIDTH_RATIO}
            height={pageSide * PREVIEW_HEIGHT_RATIO}
            dpPerPageUnit={getDpPerPageUnit(viewport, viewSize)}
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
      boxShadow: SHADOWS.floating,
    },
  });
