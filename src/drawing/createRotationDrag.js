/** The drag that rotates the blot about the page centre, following the pointer's angle. */
import { PAGE_CENTRE } from './constants';
import { applyRotation } from './edits';

/** In page units. Nearer the centre, a small movement would be a large change of angle. */
const MIN_POINTER_RADIUS = 40;
const SNAP_INTERVAL_DEG = 90;
const SNAP_TOLERANCE_DEG = 3;

function snapRotation(rotationDeg) {
  const snappedDeg = Math.round(rotationDeg / SNAP_INTERVAL_DEG) * SNAP_INTERVAL_DEG;
  const isNear = Math.abs(rotationDeg - snappedDeg) <= SNAP_TOLERANCE_DEG;
  return isNear ? snappedDeg : Math.round(rotationDeg);
}

export function createRotationDrag(drawing) {
  let previousAngleDeg = null;
  let rotationDeg = drawing.rotationDeg;

  function addSample({ x, y }) {
    const offsetX = x - PAGE_CENTRE;
    const offsetY = y - PAGE_CENTRE;
    if (Math.hypot(offsetX, offsetY) < MIN_POINTER_RADIUS) {
      previousAngleDeg = null;
      return;
    }
    const angleDeg = (Math.atan2(offsetY, offsetX) * 180) / Math.PI;
    rotationDeg += angleDeg - (previousAngleDeg ?? angleDeg);
    previousAngleDeg = angleDeg;
  }

  function getResult() {
    return applyRotation(drawing, snapRotation(rotationDeg) - drawing.rotationDeg);
  }

  return {
    addSample,
    isComplete: () => false,
    getPreview: () => ({ previewDrawing: getResult() }),
    getResult,
  };
}
