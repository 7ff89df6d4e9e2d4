/** Previews and shares a drawing, a week or a month. It is open while it is mounted. */
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useExport } from '../../hooks/useExport';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useShareActions } from '../../hooks/useShareActions';
import { useWatermark } from '../../hooks/useWatermark';
import { SIZE } from '../../theme';
import { Sheet, SwitchRow } from '../shared';
import { AnchoredButton } from './AnchoredButton';
import { ExportPreview } from './ExportPreview';
import { FormatPicker } from './FormatPicker';

/** What the sheet needs besides its preview, so that every button shows without scrolling. */
const CONTROLS_HEIGHT = { drawing: 376, grid: 240 };
const MIN_PREVIEW_HEIGHT = 160;

function usePreviewSize(isDrawing) {
  const { width, height } = useScreenLayout();
  const maxWidth = Math.min(width, SIZE.sheetMaxWidth) - 2 * SIZE.screenPadding;
  const freeHeight = height - (isDrawing ? CONTROLS_HEIGHT.drawing : CONTROLS_HEIGHT.grid);
  return { maxWidth, height: Math.max(MIN_PREVIEW_HEIGHT, Math.min(freeHeight, maxWidth)) };
}

/** `subject` is `{ kind: 'drawing', summary }` or `{ kind: 'week' | 'month', dayKey }`. */
export function ShareSheet({ subject, onClose }) {
  const isDrawing = subject.kind === 'drawing';
  const previewSize = usePreviewSize(isDrawing);
  const [format, setFormat] = useState('square');
  const { isLocked, hasWatermark, setHasWatermark } = useWatermark();
  const { preview, retryExport, getExport } = useExport({ subject, format, hasWatermark });
  const { activeShare, shareImage, sendNumber } = useShareActions();
  return (
    <Sheet title={isDrawing ? 'Share' : `Share your ${subject.kind}`} onClose={onClose}>
      <ExportPreview preview={preview} onRetry={retryExport} {...previewSize} />
      {isDrawing && <FormatPicker format={format} onChange={setFormat} />}
      <SwitchRow
        label="Watermark"
        isOn={hasWatermark}
        isLocked={isLocked}
        onChange={setHasWatermark}
        style={styles.watermarkRow}
      />
      <AnchoredButton
        label="Share image"
        icon={Share}
        isBusy={activeShare === 'image'}
        disabled={preview.hasFailed}
        onPress={(anchor) => shareImage(getExport, anchor)}
      />
      {isDrawing && (
        <AnchoredButton
          label="Send number"
          variant="plain"
          accessibilityHint="Sends the blot without your drawing, so a friend can draw it first"
          onPress={(anchor) => sendNumber(subject.summary, anchor)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  watermarkRow: { padding: 0 },
});
