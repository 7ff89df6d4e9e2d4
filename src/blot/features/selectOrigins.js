/** Chooses the points of the body's outline from which features grow. */
import { readDistance } from '../geometry/distanceField';
import { getDistance, getDotProduct, movePoint } from '../geometry/vectors';

const ATTEMPTS_PER_ORIGIN = 14;
/** Cosine of the widest angle between the outline's normal and a feature. */
const MIN_ALIGNMENT = 0.5;
const PROBE_DISTANCES = [25, 50, 75, 100, 130, 160, 200, 240];
const MIN_CLEARANCE = 8;

function isUnobstructed(field, point, direction) {
  return PROBE_DISTANCES.every(
    (distance) => readDistance(field, movePoint(point, direction, distance)) < -MIN_CLEARANCE,
  );
}

/**
 * Returns up to `count` points `{ x, y, normal, direction }`, at least `minSpacing` apart, that
 * face open paper in the direction `getDirection(point)`.
 */
export function selectOrigins({ field, outline, random }, { count, minSpacing, getDirection }) {
  const origins = [];
  const attemptCount = count * ATTEMPTS_PER_ORIGIN;
  for (let attempt = 0; attempt < attemptCount && origins.length < count; attempt++) {
    const point = random.nextElement(outline);
    const direction = getDirection(point);
    if (
      getDotProduct(point.normal, direction) >= MIN_ALIGNMENT &&
      origins.every((origin) => getDistance(origin, point) >= minSpacing) &&
      isUnobstructed(field, point, direction)
    ) {
      origins.push({ ...point, direction });
    }
  }
  return origins;
}
