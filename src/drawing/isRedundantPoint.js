/** Decides whether a point adds anything to the line between its neighbours. */
import { clamp, getDistance, interpolate } from './interpolation';

const PRESSURE_TOLERANCE = 0.04;
const TILT_TOLERANCE_DEG = 4;

/** Returns the fraction along the segment from `start` to `end` that is nearest to `point`. */
function projectOntoSegment(point, start, end) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;
  return clamp(((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength, 0, 1);
}

/**
 * Returns true when interpolating from `start` to `end` reproduces the position, pressure and tilt
 * of `point`. `positionTolerance` is in page units.
 */
export function isRedundantPoint(point, start, end, positionTolerance) {
  const fraction = projectOntoSegment(point, start, end);
  const getExpected = (field) => interpolate(start[field], end[field], fraction);
  return (
    getDistance(point, { x: getExpected('x'), y: getExpected('y') }) <= positionTolerance &&
    Math.abs(point.pressure - getExpected('pressure')) <= PRESSURE_TOLERANCE &&
    Math.abs(point.tilt - getExpected('tilt')) <= TILT_TOLERANCE_DEG
  );
}
