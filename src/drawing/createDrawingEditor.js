/** The observable state of an open drawing: its undo history and the edit in progress. */
import { createStore } from 'zustand/vanilla';
import { createHistory, recordStep, redoStep, undoStep } from './undoHistory';

const NO_PREVIEW = { liveStroke: null, previewDrawing: null };

/**
 * A drag is an edit that a pointer builds up, and becomes one undo step. It has `addSample(sample)`
 * in page units, `getPreview()` returning `{ liveStroke }` or `{ previewDrawing }`, `getResult()`
 * returning the edited drawing, and `isComplete()`, true when it takes no more samples.
 */
export function createDrawingEditor(initialDrawing) {
  const { getState, getInitialState, setState, subscribe } = createStore(() => ({
    history: createHistory(initialDrawing),
    ...NO_PREVIEW,
  }));
  let activeDrag = null;

  function getDrawing() {
    return getState().history.present;
  }

  function updateHistory(getNextHistory) {
    activeDrag = null;
    setState(({ history }) => ({ history: getNextHistory(history), ...NO_PREVIEW }));
  }

  function finishDrag() {
    if (!activeDrag) return;
    const drawing = activeDrag.getResult();
    updateHistory((history) => recordStep(history, drawing));
  }

  // A button can be pressed while another pointer is still drawing.
  function runCommand(getNextHistory) {
    finishDrag();
    updateHistory(getNextHistory);
  }

  /** `createDrag(drawing)` returns a drag, or null to ignore the pointer. */
  function startDrag(createDrag) {
    finishDrag();
    activeDrag = createDrag(getDrawing());
  }

  function extendDrag(samples) {
    if (!activeDrag) return;
    for (const sample of samples) activeDrag.addSample(sample);
    if (activeDrag.isComplete()) finishDrag();
    else setState(activeDrag.getPreview());
  }

  return {
    getState,
    getInitialState,
    subscribe,
    getDrawing,
    startDrag,
    extendDrag,
    finishDrag,
    discardDrag: () => updateHistory((history) => history),
    /** Shows `edit(drawing)` without recording or saving it. */
    previewEdit: (edit) => setState({ previewDrawing: edit(getDrawing()) }),
    applyEdit: (edit) => runCommand((history) => recordStep(history, edit(history.present))),
    undoEdit: () => runCommand(undoStep),
    redoEdit: () => runCommand(redoStep),
    /** Also clears the undo history, whose versions lack what `drawing` has added. */
    replaceDrawing: (drawing) => updateHistory(() => createHistory(drawing)),
  };
}
