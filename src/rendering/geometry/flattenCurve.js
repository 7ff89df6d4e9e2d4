/** Samples the smooth curve through a stroke's points. */
import { getDistance, interpolate } from '../../drawing/interpolation';

/** Speed is averaged over this many earlier points, because event times jitter. */
const SPEED_WINDOW_POINT_COUNT = 3;
const MIN_SPEED_WINDOW_MS = 16;

/** Returns the pointer's speed at `points[index]` in page units per millisecond. */
function getSpeed(points, index) {
  const firstIndex = Math.max(0, index - SPEED_WINDOW_POINT_COUNT);
  const lastIndex = Math.min(points.length - 1, index + 1);
  let distance = 0;
  for (let pointIndex = firstIndex; pointIndex < lastIndex; pointIndex++) {
    distance += getDistance(points[pointIndex], points[pointIndex + 1]);
  }
  return distance / Math.max(MIN_SPEED_WINDOW_MS, points[lastIndex].t - points[firstIndex].t);
}

/**
 * Returns how far the curve's tangent at `start` differs from the chord to `end`. The curve is a
 * centripetal Catmull-Rom spline, which forms no loop however unevenly the points are spaced.
 */
function getTangentOffset(previous, start, end) {
  const previousKnot = previous ? Math.sqrt(getDistance(previous, start)) : 0;
  if (previousKnot === 0) return { x: 0, y: 0 };
  const knot = Math.sqrt(getDistance(start, end));
  const weight = knot / (previousKnot + knot);
  const knotRatio = knot / previousKnot;
  return {
    x: weight * ((start.x - previous.x) * knotRatio - (end.x - start.x)),
    y: weight * ((start.y - previous.y) * knotRatio - (end.y - start.y)),
  };
}

function getStepCount(start, end, tangentOffsets, tolerance) {
  const length = getDistance(start, end);
  if (length === 0) return 1;
  const [startBend, endBend] = tangentOffsets.map(
    ({ x, y }) => (x * (end.y - start.y) - y * (end.x - start.x)) / length,
  );
  // A chord's error is an eighth of the second derivative, which peaks at one end of a cubic.
  const error = Math.max(Math.abs(2 * startBend - endBend), Math.abs(2 * endBend - startBend)) / 4;
  return Math.max(1, Math.ceil(Math.sqrt(error / tolerance)));
}

function createSample(points, index, distance) {
  const { x, y, pressure, tilt } = points[index];
  return { x, y, pressure, tilt, speed: getSpeed(points, index), distance };
}

/**
 * Returns `{ x, y, pressure, tilt, speed, distance }` samples from `points[startIndex]` to
 * `points[endIndex]`, within `tolerance` of the curve and at most about `maxSpacing` apart.
 * `distance` counts from the first sample. All lengths are in page units.
 */
export function flattenCurve(points, { startIndex, endIndex, tolerance, maxSpacing }) {
  const samples = [createSample(points, startIndex, 0)];
  for (let index = startIndex; index < endIndex; index++) {
    const start = samples[samples.length - 1];
    const length = getDistance(start, points[index + 1]);
    const end = createSample(points, index + 1, start.distance + length);
    const startOffset = getTangentOffset(points[index - 1], start, end);
    const endOffset = getTangentOffset(points[index + 2], end, start);
    const stepCount = Math.max(
      getStepCount(start, end, [startOffset, endOffset], tolerance),
      Math.ceil(length / maxSpacing),
    );
    for (let step = 1; step < stepCount; step++) {
      const fraction = step / stepCount;
      const startWeight = fraction * (1 - fraction) * (1 - fraction);
      const endWeight = fraction * fraction * (1 - fraction);
      const bendX = startOffset.x * startWeight + endOffset.x * endWeight;
      const bendY = startOffset.y * startWeight + endOffset.y * endWeight;
      samples.push({
        x: interpolate(start.x, end.x, fraction) + bendX,
        y: interpolate(start.y, end.y, fraction) + bendY,
        pressure: interpolate(start.pressure, end.pressure, fraction),
        tilt: interpolate(start.tilt, end.tilt, fraction),
        speed: interpolate(start.speed, end.speed, fraction),
        distance: start.distance + length * fraction,
      });
    }
    samples.push(end);
  }
  return samples;
}
