/** One visit to the Canvas: connects a drawing's editor to the renderer and to storage. */
import { createStore } from 'zustand/vanilla';
import { createDragRouter } from '../drawing/createDragRouter';
import { createDrawingEditor } from '../drawing/createDrawingEditor';
import { createCanvasRenderer } from '../rendering/createCanvasRenderer';
import { getLifecycleChanges } from '../scheduling/getLifecycleChanges';
import { throttleToFrameRate } from '../scheduling/throttleToFrameRate';
import { createAutosave } from '../storage/createAutosave';

function getDisplayedDrawing({ history, previewDrawing }) {
  return previewDrawing ?? history.present;
}

/** `strokeLayer` is the cached image of `drawing`'s strokes, or null; the caller disposes it. */
export function createCanvasSession({ runtime, drawing, strokeLayer, onPicture }) {
  const { drawingStore, drawingImages, lifecycleStore } = runtime;
  const editor = createDrawingEditor(drawing);
  const autosave = createAutosave({ editor, drawingStore });
  const progressStore = createStore(() => ({ fraction: null }));
  let drawingWithImages = null;
  let renderer = createCanvasRenderer({
    onPicture,
    onProgress: (fraction) => progressStore.setState({ fraction }),
  });
  renderer.setDrawing(drawing, { strokeLayer });

  const renderLiveStroke = throttleToFrameRate(() =>
    renderer?.setLiveStroke(editor.getState().liveStroke),
  );
  const unsubscribeFromEditor = editor.subscribe((state, previousState) => {
    if (getDisplayedDrawing(state) !== getDisplayedDrawing(previousState)) {
      renderer.setDrawing(getDisplayedDrawing(state));
    }
    if (state.liveStroke) renderLiveStroke();
    else if (previousState.liveStroke) renderer.setLiveStroke(null);
  });
  const unsubscribeFromLifecycle = lifecycleStore.subscribe((state, previousState) => {
    if (getLifecycleChanges(state, previousState).hasLeftForeground) saveSession();
  });
  const unsubscribeFromLibrary = drawingStore.subscribe(autosave.loadNewerRevision);

  // Both images are caches: when they are skipped here, their next reader renders them.
  function storeImages(savedDrawing) {
    // Leaving saves twice, before the navigation and on unmount.
    if (savedDrawing === drawingWithImages) return;
    const matchesRenderer = savedDrawing.strokes.length > 0 && !autosave.isSaveNeeded();
    const image = matchesRenderer && renderer?.snapshotStrokeLayer();
    if (!image) return;
    drawingWithImages = savedDrawing;
    drawingImages.storeImages(savedDrawing, image);
    image.dispose();
  }

  /** Saves the drawing, with the stroke in progress, and its images. Resolves to false on failure. */
  async function saveSession() {
    editor.finishDrag();
    const savedDrawing = await autosave.saveChanges();
    if (savedDrawing) storeImages(savedDrawing);
    return savedDrawing !== null;
  }

  function disposeRenderer() {
    unsubscribeFromEditor();
    renderer?.dispose();
    renderer = null;
  }

  return {
    editor,
    autosave,
    progressStore,
    routeDragEvent: createDragRouter(editor),
    setViewport: (viewport) => renderer?.setViewport(viewport),
    readColour: (pagePoint) => renderer.readColour(pagePoint),
    saveSession,
    discardChanges() {
      autosave.stopSaving();
      disposeRenderer();
    },
    /** Resolves to whether the drawing is saved. If it is not, the autosave keeps retrying. */
    closeSession() {
      unsubscribeFromLifecycle();
      unsubscribeFromLibrary();
      return saveSession().finally(disposeRenderer);
    },
  };
}
