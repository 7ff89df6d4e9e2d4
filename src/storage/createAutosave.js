/** Saves an open drawing soon after each change, and retries until the save succeeds. */
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { appendStroke } from '../drawing/edits';
import { hasUnsavedChanges } from '../drawing/hasUnsavedChanges';
import { getHeadRevisionId } from '../drawing/revisions';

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

  /** Returns the edits, with the stroke in progress, on the revision last loaded or saved. */
  function getNextDrawing() {
    const { history, liveStroke } = editor.getState();
    const drawing = liveStroke
      ? appendStroke(history.present, liveStroke, new Date())
      : history.present;
    return { ...drawing, revisionIds: savedDrawing.revisionIds, updatedAt: savedDrawing.updatedAt };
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
    timeoutId ??= setTimeout(saveChanges, AUTOSAVE_INTERVAL_MS);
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

  /**
   * Gives the editor a stored revision that continues the saved one, as a download from another
   * device does, so that the next edit makes no conflict copy. Unsaved changes prevent it.
   */
  function loadNewerRevision() {
    return mutex.runExclusive(async () => {
      const savedHeadId = getHeadRevisionId(savedDrawing);
      if (drawingStore.getSummary(savedDrawing.id)?.headRevisionId === savedHeadId) return;
      // A deleted or unreadable drawing stays on screen, and the next edit stores it again.
      const storedDrawing = await drawingStore.readDrawing(savedDrawing.id).catch(() => null);
      if (!storedDrawing?.revisionIds.includes(savedHeadId) || isSaveNeeded()) return;
      savedDrawing = storedDrawing;
      editor.replaceDrawing(storedDrawing);
    });
  }

  editor.subscribe((state, previousState) => {
    const isFirstEdit = state.history !== previousState.history && !isStored();
    if (isFirstEdit) setTimeout(saveChanges, 0);
    else scheduleSave();
  });

  return {
    getState,
    getInitialState,
    subscribe,
    isSaveNeeded,
    saveChanges,
    loadNewerRevision,
    stopSaving() {
      isStopped = true;
    },
  };
}
