/** Deletes a drawing and reports the result in a toast. */
import { useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useDisplayToast } from '../context/ToastsContext';

/** `deleteDrawing(drawingId)` resolves to whether the drawing was deleted. */
export function useDeleteDrawing() {
  const { drawingStore } = useRuntime();
  const displayToast = useDisplayToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteDrawing(drawingId) {
    setIsDeleting(true);
    try {
      await drawingStore.deleteDrawing(drawingId);
      displayToast('Drawing deleted.', 'success');
      return true;
    } catch {
      displayToast("Couldn't delete the drawing. Your device may be full.", 'error');
      return false;
    } finally {
      setIsDeleting(false);
    }
  }

  return { isDeleting, deleteDrawing };
}
