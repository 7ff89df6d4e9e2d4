/** Writes the summary index on leaving the Canvas or the foreground, not on each autosave. */

/** Returns a function that stops the writes. */
export function startIndexWrites({ drawingStore, lifecycleStore }) {
  return lifecycleStore.subscribe((state, previousState) => {
    const hasLeftCanvas = previousState.isCanvasOpen && !state.isCanvasOpen;
    const hasLeftForeground = previousState.isForeground && !state.isForeground;
    if (hasLeftCanvas || hasLeftForeground) drawingStore.writeIndex();
  });
}
