/** Turns finger and stylus input on the page into strokes, rotations, zoom, undo and redo. */
import { createRotationDrag } from '../drawing/createRotationDrag';
import { createStrokeDrag } from '../drawing/createStrokeDrag';
import { getDpPerPageUnit, toPagePoint } from '../drawing/viewport';
import { useEarlyTapGuard } from './useEarlyTapGuard';
import { useFingerGesture } from './useFingerGesture';
import { useFingerDrawing } from './useStylus';

const UNDO_POINTER_COUNT = 2;
const REDO_POINTER_COUNT = 3;

export function usePageInput({ session, pageViewport, viewSize, brush, canvasMode }) {
  const { isRotating, isSheetOpen, isPickingColour } = canvasMode;
  const fingerDrawing = useFingerDrawing();
  const discardEarlyTap = useEarlyTapGuard(session.editor);

  function handleDragEvent(source, { phase, samples, isEraser }) {
    const viewport = pageViewport.viewport.get();
    const pageSamples = samples.map((sample) => ({
      ...sample,
      ...toPagePoint(sample, viewport, viewSize),
    }));
    discardEarlyTap(phase);
    session.routeDragEvent({ source, phase, samples: pageSamples }, (drawing) => {
      if (isRotating) return createRotationDrag(drawing);
      if (source === 'finger' && !fingerDrawing.isEnabled) return null;
      return createStrokeDrag(drawing, {
        style: isEraser ? brush.eraserStyle : brush.style,
        pageUnitsPerDp: 1 / getDpPerPageUnit(viewport, viewSize),
        startDate: new Date(),
      });
    });
  }

  function handleTap(pointerCount) {
    if (pointerCount === UNDO_POINTER_COUNT) session.editor.undoEdit();
    if (pointerCount === REDO_POINTER_COUNT) session.editor.redoEdit();
  }

  const { gesture, setStylusDown } = useFingerGesture({
    onDrag: (event) => handleDragEvent('finger', event),
    onTap: handleTap,
    onPinch: pageViewport.updatePinch,
    onPinchEnd: pageViewport.finishPinch,
  });

  function handleStylusInput(event) {
    handleDragEvent('stylus', event);
    if (event.phase !== 'move') setStylusDown(event.phase === 'start');
    if (event.phase === 'end' && fingerDrawing.isAutomatic) fingerDrawing.setEnabled(false);
  }

  // On Android, Gesture Handler passes touches through any covering view that has no background.
  const isPageCovered = isSheetOpen || isPickingColour;

  return { fingerGesture: gesture.enabled(!isPageCovered), handleStylusInput };
}
