/** An immutable undo history of drawings. Versions share their strokes, so a step is small. */

export const MAX_UNDO_STEP_COUNT = 100;

export function createHistory(present) {
  return { past: [], present, future: [] };
}

/** Returns `history` itself when `present` is already its current version. */
export function recordStep(history, present) {
  if (present === history.present) return history;
  const past = [...history.past, history.present].slice(-MAX_UNDO_STEP_COUNT);
  return { past, present, future: [] };
}

export function undoStep(history) {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoStep(history) {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
