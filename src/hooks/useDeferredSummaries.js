/** The drawing summaries for screens that stay mounted under the Canvas. */
import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../context/RuntimeContext';

/**
 * Returns every listable summary, newest first. A change causes no render until the Canvas has
 * closed, so an autosave costs these screens nothing, however large the library.
 */
export function useDeferredSummaries() {
  const { drawingStore, lifecycleStore } = useRuntime();
  const subscribe = useCallback(
    (listener) => {
      function handleChange() {
        if (!lifecycleStore.getState().isCanvasOpen) listener();
      }
      const unsubscribeFromDrawings = drawingStore.subscribe(handleChange);
      const unsubscribeFromLifecycle = lifecycleStore.subscribe(handleChange);
      return () => {
        unsubscribeFromDrawings();
        unsubscribeFromLifecycle();
      };
    },
    [drawingStore, lifecycleStore],
  );
  return useSyncExternalStore(subscribe, () => drawingStore.getState().summaries);
}
