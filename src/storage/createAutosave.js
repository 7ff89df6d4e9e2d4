/** Saves an open drawing soon after each change, and retries until the save succeeds. */
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { hasUnsavedChanges } from '../drawing/hasUnsavedChanges';

export const AUTOSAVE_INTERVAL_MS = 5000;

/** The state is `{ hasFailed }`, which holds until a save succeeds or nothing is left to save. */
export function createAutosave({ editor, drawingStore }) {
  const { getState, getInitialState, setState, subscribe } = createStore(() => ({
    hasFailed: false,
  }));
  // Two concurrent saves would build on the same revision and make a conflict copy.
  const mutex = new Mutex();
  let savedDrawing = editor.getDrawing();
  let timeoutId = null;
  let isStopped = false;

  /** Returns the edited drawing on top of the revision that was last loaded or saved. */
  function getNextDrawing() {
    const { revisionIds, updatedAt } = savedDrawing;
    return { ...editor.getDrawing(), revisionIds, updatedAt };
  }

  function isStored() {
    return savedDrawing.revisionIds.length > 0;
  }

  function isSaveNeeded() {
    if (isStopped) return false;
    const drawing = getNextDrawing();
    return isStored() ? hasUnsavedChanges(drawing, savedDrawing) : drawing.strokes.length > 0;
  }

  function scheduleSave() {
    if (timeoutId !== null) return;
    const isFirstSave = !isStored() && !getState().hasFailed;
    timeoutId = setTimeout(saveChanges, isFirstSave ? 0 : AUTOSAVE_INTERVAL_MS);
  }

  /** Resolves to the stored drawing, or to null when the save failed. Never rejects. */
  function saveChanges() {
    clearTimeout(timeoutId);
    timeoutId = null;
    return mutex.runExclusive(async () => {
      try {
        if (isSaveNeeded()) savedDrawing = await drawingStore.saveDrawing(getNextDrawing());
        setState({ hasFailed: false });
        return savedDrawing;
      } catch {
        setState({ hasFailed: true });
        scheduleSave();
        return null;
      }
    });
  }

  editor.subscribe((state, previousState) => {
    if (state.history !== previousState.history) scheduleSave();
  });

  return {
    getState,
    getInitialState,
    subscribe,
    isSaveNeeded,
    saveChanges,
    stopSaving() {
      isStopped = true;
    },
  };
}
