/** Converts the finished distance field into smooth polygons with few vertices. */
import { traceContours } from '../geometry/traceContours';

/** A contour with fewer vertices surrounds only a few samples and is a grid artefact. */
const MIN_TRACED_VERTEX_COUNT = 12;
/** A contour that simplifies to fewer vertices is a sliver. */
const MIN_SIMPLIFIED_VERTEX_COUNT = 7;
const NEIGHBOUR_WEIGHT = 0.25;
/** In square units. */
const MIN_TRIANGLE_AREA = 0.45;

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

/**
 * Drops each vertex that is almost in line with the last kept vertex and the next one. One pass
 * costs a fraction of Douglas-Peucker on Hermes.
 */
function simplifyContour(contour) {
  let anchor = contour[0];
  return contour.filter((vertex, index) => {
    const next = contour[(index + 1) % contour.length];
    const area =
      ((vertex.x - anchor.x) * (next.y - anchor.y) - (vertex.y - anchor.y) * (next.x - anchor.x)) /
      2;
    const isKept = index === 0 || area > MIN_TRIANGLE_AREA || area < -MIN_TRIANGLE_AREA;
    if (isKept) anchor = vertex;
    return isKept;
  });
}

export function extractContours(field) {
  return traceContours(field)
    .filter((contour) => contour.length >= MIN_TRACED_VERTEX_COUNT)
    .map((contour) => simplifyContour(smoothContour(contour)))
    .filter((contour) => contour.length >= MIN_SIMPLIFIED_VERTEX_COUNT);
}
