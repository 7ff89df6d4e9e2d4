/** Rejects candidates that are too small, too heavy, too plain or broken into pieces. */
import { polygonArea, polygonHull } from 'd3-polygon';
import { PAGE_SIZE } from '../../drawing/constants';
import { getDistance } from '../geometry/vectors';

// Ink area relative to the page. Heavy, compact blots are the ones that resemble each other.
const MIN_COVERAGE = 0.135;
const MAX_COVERAGE = 0.28;
/** Area of the largest contour relative to its convex hull. */
const MAX_SOLIDITY = 0.65;
/** Area of the largest contour relative to all the ink. */
const MIN_MAIN_AREA_RATIO = 0.85;
const HULL_VERTEX_STRIDE = 4;

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** d3's polygonLength uses Math.hypot, which differs between engines. */
function measurePerimeter(contour) {
  return contour.reduce(
    (sum, vertex, index) => sum + getDistance(vertex, contour[(index + 1) % contour.length]),
    0,
  );
}

/** Sampling can only shrink the hull, so the solidity is never underestimated. */
function estimateHullArea(polygon) {
  return polygonArea(polygonHull(polygon.filter((_, index) => index % HULL_VERTEX_STRIDE === 0)));
}

/** `minEdgeLength` applies to the largest contour plus the holes, in page units. */
export function isAcceptableShape(contours, minEdgeLength) {
  const polygons = contours.map((contour) => contour.map(({ x, y }) => [x, y]));
  // d3 gives clockwise polygons a negative area; negated, ink adds and holes subtract.
  const areas = polygons.map((polygon) => -polygonArea(polygon));
  const inkArea = sumValues(areas);
  const coverage = inkArea / (PAGE_SIZE * PAGE_SIZE);
  const mainArea = Math.max(...areas);
  const mainIndex = areas.indexOf(mainArea);
  const edges = contours.filter((_, index) => index === mainIndex || areas[index] < 0);
  return (
    coverage >= MIN_COVERAGE &&
    coverage <= MAX_COVERAGE &&
    mainArea >= inkArea * MIN_MAIN_AREA_RATIO &&
    sumValues(edges.map(measurePerimeter)) >= minEdgeLength &&
    mainArea <= estimateHullArea(polygons[mainIndex]) * MAX_SOLIDITY
  );
}
