/**
 * Turns and flips a blot as seen on screen. A transform is `{ rotationDeg, flipH, flipV }`: the
 * blot is mirrored first, then rotated clockwise, both about the page centre.
 */

/** The rotation that one press of "Turn" applies. */
export const ROTATION_STEP_DEG = 90;

function normalizeDegrees(degrees) {
  return ((degrees % 360) + 360) % 360;
}

export function rotateBlot({ rotationDeg, flipH, flipV }, deltaDeg) {
  return { rotationDeg: normalizeDegrees(rotationDeg + deltaDeg), flipH, flipV };
}

// Mirroring after a rotation equals the opposite rotation after mirroring.
export function flipBlotHorizontally({ rotationDeg, flipH, flipV }) {
  return { rotationDeg: normalizeDegrees(-rotationDeg), flipH: !flipH, flipV };
}

export function flipBlotVertically({ rotationDeg, flipH, flipV }) {
  return { rotationDeg: normalizeDegrees(-rotationDeg), flipH, flipV: !flipV };
}
