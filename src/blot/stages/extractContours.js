/** Converts the finished distance field into smooth polygons with few vertices. */
import simplify from 'simplify-js';
import { traceContours } from '../geometry/traceContours';

/** A contour with fewer vertices surrounds at most three samples and is a grid artefact. */
const MIN_VERTEX_COUNT = 10;
const NEIGHBOUR_WEIGHT = 0.25;
const SIMPLIFY_TOLERANCE = 0.16;

function smoothContour(contour) {
  const vertexCount = contour.length;
  return contour.map(({ x, y }, index) => {
    const previous = contour[(index + vertexCount - 1) % vertexCount];
    const next = contour[(index + 1) % vertexCount];
    return {
      x: x + (previous.x + next.x - 2 * x) * NEIGHBOUR_WEIGHT,
      y: y + (previous.y + next.y - 2 * y) * NEIGHBOUR_WEIGHT,
    };
  });
}

export function extractContours(field) {
  return traceContours(field)
    .filter((contour) => contour.length >= MIN_VERTEX_COUNT)
    .map((contour) => simplify(smoothContour(contour), SIMPLIFY_TOLERANCE, true));
}
