/** Asks before deleting a drawing, then deletes it. It is open while it is mounted. */
import { formatBlotLabel } from '../../blot/blotReference';
import { useDeleteDrawing } from '../../hooks/useDeleteDrawing';
import { ConfirmDialog } from '../shared';

function formatSubject(summary) {
  const name = summary.title ? `“${summary.title}”` : formatBlotLabel(summary);
  if (summary.syncState === 'conflict') return `This copy of ${name}`;
  return summary.title ? name : `Your drawing of ${name}`;
}

/** `onClose` is called on every outcome; the optional `onDeleted` follows it after a delete. */
export function DeleteDrawingDialog({ summary, onClose, onDeleted }) {
  const { isDeleting, deleteDrawing } = useDeleteDrawing();

  async function handleConfirm() {
    const isDeleted = await deleteDrawing(summary.id);
    onClose();
    if (isDeleted) onDeleted?.();
  }

  return (
    <ConfirmDialog
      title="Delete this drawing?"
      message={`${formatSubject(summary)} will be removed from this device and any that sync with it. This can't be undone.`}
      confirmLabel="Delete"
      isBusy={isDeleting}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
