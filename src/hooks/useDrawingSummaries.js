/** The drawing library as lists see it: summaries without strokes. */
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';

/**
 * Returns every listable summary, newest first. A change causes no render until the Canvas has
 * closed, so an autosave costs the screens under it nothing, however large the library.
 */
export function useDrawingSummaries() {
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

/** Returns `[{ fileName, errorCode }]` for the drawing files that were refused. */
export function useUnreadableFiles() {
  return useStore(useRuntime().drawingStore, (state) => state.unreadableFiles);
}
