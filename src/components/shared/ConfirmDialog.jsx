/** Asks before a destructive action. It is open while it is mounted. */
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

export function ConfirmDialog({ title, message, confirmLabel, isBusy, onConfirm, onCancel }) {
  return (
    <Dialog title={title} onClose={onCancel}>
      <AppText tone="secondaryText">{message}</AppText>
      <DialogActions
        confirmLabel={confirmLabel}
        confirmVariant="destructive"
        isBusy={isBusy}
        onConfirm={onConfirm}
        onCancel={onCancel}
      />
    </Dialog>
  );
}
