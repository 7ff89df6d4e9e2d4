/** Names the transitions of `lifecycleStore` that start background work. */

/** Takes the two arguments that a `lifecycleStore` listener receives. */
export function getLifecycleChanges(state, previousState) {
  return {
    hasEnteredForeground: state.isForeground && !previousState.isForeground,
    hasLeftForeground: !state.isForeground && previousState.isForeground,
    hasLeftCanvas: !state.isCanvasOpen && previousState.isCanvasOpen,
    hasDayChanged: state.todayKey !== previousState.todayKey,
  };
}
