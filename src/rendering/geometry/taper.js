/** Narrows the two ends of a stroke. */
import { getDistance, getFraction, interpolate } from '../../drawing/interpolation';

/** Length of the start taper, as a fraction of the end taper. */
const START_LENGTH_RATIO = 0.55;
/** A stroke shorter than this fraction of the taper is a dot, and keeps its full width. */
const DOT_LENGTH_RATIO = 0.3;

/**
 * Follows `points` from `startIndex` in `direction` (1 or -1) until `maxDistance` is covered or the
 * stroke ends. Returns the `index` reached and the `distance` covered.
 */
export function traversePoints(points, startIndex, direction, maxDistance) {
  let index = startIndex;
  let distance = 0;
  while (distance < maxDistance && points[index + direction]) {
    distance += getDistance(points[index], points[index + direction]);
    index += direction;
  }
  return { index, distance };
}

/** Returns 0 at either tip of a stroke, rising to 1 within `taperLength` of it. */
export function getTaperScale(distanceFromStart, distanceToEnd, taperLength) {
  if (taperLength === 0) return 1;
  const fraction = Math.min(
    getFraction(0, taperLength * START_LENGTH_RATIO, distanceFromStart),
    getFraction(0, taperLength, distanceToEnd),
  );
  const strokeLength = distanceFromStart + distanceToEnd;
  const strength = getFraction(taperLength * DOT_LENGTH_RATIO, taperLength, strokeLength);
  return interpolate(1, fraction * (2 - fraction), strength);
}

/** Returns the sample spacing that follows the taper of a nib of `radius` within `tolerance`. */
export function getMaxSampleSpacing(taperLength, radius, tolerance) {
  if (taperLength === 0) return Infinity;
  return 2 * taperLength * START_LENGTH_RATIO * Math.sqrt(tolerance / radius);
}
