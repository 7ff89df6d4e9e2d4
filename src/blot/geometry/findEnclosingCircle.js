/** Approximates the smallest circle around contours or curves (Badoiu and Clarkson's iteration). */
import { getDistance, interpolateLinear, ORIGIN } from './vectors';

const ITERATION_COUNT = 30;
const MAX_SAMPLE_COUNT = 200;

function findFarthestPoint(points, { x, y }) {
  let farthestPoint = points[0];
  let maxSquaredDistance = 0;
  for (let index = 0; index < points.length; index++) {
    const deltaX = points[index].x - x;
    const deltaY = points[index].y - y;
    const squaredDistance = deltaX * deltaX + deltaY * deltaY;
    if (squaredDistance > maxSquaredDistance) {
      maxSquaredDistance = squaredDistance;
      farthestPoint = points[index];
    }
  }
  return farthestPoint;
}

/** The centre is estimated from a sample of the points; the radius encloses all of them. */
export function findEnclosingCircle(polylines) {
  const points = [].concat(...polylines);
  const stride = Math.ceil(points.length / MAX_SAMPLE_COUNT);
  const samples = points.filter((_, index) => index % stride === 0);
  let centre = ORIGIN;
  for (let iteration = 1; iteration <= ITERATION_COUNT; iteration++) {
    const farthestPoint = findFarthestPoint(samples, centre);
    const stepFraction = 1 / (iteration + 1);
    centre = {
      x: interpolateLinear(centre.x, farthestPoint.x, stepFraction),
      y: interpolateLinear(centre.y, farthestPoint.y, stepFraction),
    };
  }
  return { ...centre, radius: getDistance(centre, findFarthestPoint(points, centre)) };
}
