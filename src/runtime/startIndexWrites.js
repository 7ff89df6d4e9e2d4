/** Writes the summary index on leaving the Canvas or the foreground, not on each autosave. */
import { getLifecycleChanges } from '../scheduling/getLifecycleChanges';

/** Returns a function that stops the writes. */
export function startIndexWrites({ drawingStore, lifecycleStore }) {
  return lifecycleStore.subscribe((state, previousState) => {
    const { hasLeftCanvas, hasLeftForeground } = getLifecycleChanges(state, previousState);
    if (hasLeftCanvas || hasLeftForeground) drawingStore.writeIndex();
  });
}
