/** Previews and shares a drawing, a week or a month. It is open while it is mounted. */
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExport } from '../../hooks/useExport';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useShareActions } from '../../hooks/useShareActions';
import { useWatermark } from '../../hooks/useWatermark';
import { SPACING } from '../../theme';
import { Sheet, SwitchRow } from '../shared';
import { AnchoredButton } from './AnchoredButton';
import { ExportPreview } from './ExportPreview';
import { FormatPicker } from './FormatPicker';
import { getShareSheetLayout } from './getShareSheetLayout';

/** `subject` is `{ kind: 'drawing', summary }` or `{ kind: 'week' | 'month', dayKey }`. */
export function ShareSheet({ subject, onClose }) {
  const isDrawing = subject.kind === 'drawing';
  const { hasColumns, previewSize } = getShareSheetLayout(useScreenLayout(), isDrawing);
  const [format, setFormat] = useState('square');
  const { isLocked, hasWatermark, setHasWatermark } = useWatermark();
  const { preview, retryExport, getExport } = useExport({ subject, format, hasWatermark });
  const { isSharingImage, shareImage, sendNumber } = useShareActions();
  return (
    <Sheet title={isDrawing ? 'Share' : `Share your ${subject.kind}`} onClose={onClose}>
      <View style={[styles.stack, hasColumns && styles.columns]}>
        <ExportPreview preview={preview} size={previewSize} onRetry={retryExport} />
        <View style={[styles.stack, hasColumns && styles.column]}>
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
            isBusy={isSharingImage}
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
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  column: { flex: 1 },
  watermarkRow: { padding: 0 },
});
