/**
 * Selectors on a canvas session. Each control subscribes to its own value, so that a point renders
 * nothing and a finished stroke renders only the controls that it changes.
 */
import { useStore } from 'zustand';

/** Returns `selectValue(drawing)`, which must be a primitive or a field of the drawing. */
export function useDrawingValue(editor, selectValue) {
  return useStore(editor, ({ history }) => selectValue(history.present));
}

export function useUndoState(editor) {
  return {
    canUndo: useStore(editor, ({ history }) => history.past.length > 0),
    canRedo: useStore(editor, ({ history }) => history.future.length > 0),
  };
}

export function useHasSaveFailed({ autosave }) {
  return useStore(autosave, (state) => state.hasFailed);
}

/** Returns a fraction while a drawing without a cached image is first rendered, otherwise null. */
export function useRenderProgress({ progressStore }) {
  return useStore(progressStore, (state) => state.fraction);
}
