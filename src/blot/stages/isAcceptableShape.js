/** Rejects candidates that are too small, too heavy, too plain or broken into pieces. */
import { polygonArea, polygonHull } from 'd3-polygon';
import { PAGE_SIZE } from '../../drawing/constants';

// Ink area relative to the page. Heavy, compact blots are the ones that resemble each other.
const MIN_COVERAGE = 0.135;
const MAX_COVERAGE = 0.3;
/** Area of the largest contour relative to its convex hull. */
const MAX_SOLIDITY = 0.7;
/** Area of the largest contour relative to all the ink. */
const MIN_MAIN_AREA_RATIO = 0.85;

export function isAcceptableShape(contours) {
  const polygons = contours.map((contour) => contour.map(({ x, y }) => [x, y]));
  // d3 gives clockwise polygons a negative area; negated, ink adds and holes subtract.
  const areas = polygons.map((polygon) => -polygonArea(polygon));
  const inkArea = areas.reduce((sum, area) => sum + area, 0);
  const mainArea = Math.max(...areas);
  const coverage = inkArea / (PAGE_SIZE * PAGE_SIZE);
  return (
    coverage >= MIN_COVERAGE &&
    coverage <= MAX_COVERAGE &&
    mainArea >= inkArea * MIN_MAIN_AREA_RATIO &&
    mainArea <= polygonArea(polygonHull(polygons[areas.indexOf(mainArea)])) * MAX_SOLIDITY
  );
}
