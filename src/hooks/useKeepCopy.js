/** Turns a conflict copy into an ordinary drawing and reports the result in a toast. */
import { useCallback } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useDisplayToast } from '../context/ToastsContext';

/** Returns `keepCopy(drawingId)`. */
export function useKeepCopy() {
  const { drawingStore } = useRuntime();
  const displayToast = useDisplayToast();
  return useCallback(
    (drawingId) =>
      drawingStore.updateDrawing(drawingId, { syncState: 'local' }).then(
        () => displayToast('Copy kept.', 'success'),
        () => displayToast("Couldn't keep the copy. Your device may be full.", 'error'),
      ),
    [drawingStore, displayToast],
  );
}
