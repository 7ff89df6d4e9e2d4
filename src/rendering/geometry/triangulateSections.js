/** Builds the triangle mesh of a swept nib. Vertex colours hold the coverage mask's values. */

/** A section's vertices, in order: left edge, left core, right core, right edge. */
const VERTICES_PER_SECTION = 4;
const EDGE_COLOUR = Float32Array.of(0, 0, 0, 1);

/**
 * Returns the points at `coreRadius` and `edgeRadius` in the direction `normalAngle`. A nib is a
 * rectangle with rounded corners, so they are measured from the corner that faces that way.
 */
function getSideVertices({ x, y, nib }, normalAngle, coreRadius, edgeRadius) {
  const normalX = Math.cos(normalAngle);
  const normalY = Math.sin(normalAngle);
  let cornerX = x;
  let cornerY = y;
  if (nib.axis) {
    const { axis, halfLength, halfWidth = 0 } = nib;
    const along = halfLength * Math.sign(normalX * axis.x + normalY * axis.y);
    const across = halfWidth * Math.sign(normalY * axis.x - normalX * axis.y);
    cornerX += axis.x * along - axis.y * across;
    cornerY += axis.y * along + axis.x * across;
  }
  return {
    core: { x: cornerX + normalX * coreRadius, y: cornerY + normalY * coreRadius },
    edge: { x: cornerX + normalX * edgeRadius, y: cornerY + normalY * edgeRadius },
  };
}

/**
 * Returns `{ positions, colours, indices }`. Red is coverage, which falls from 1 to 0 across the
 * nib's `softness`, and green is coverage times the nib's `flow`. The fall is at least
 * `unitsPerPixel` wide, which antialiases the edge.
 */
export function triangulateSections(sections, unitsPerPixel) {
  const positions = [];
  const colours = [];
  const indices = [];
  sections.forEach(({ stamp, leftAngle, rightAngle }, sectionIndex) => {
    const { radius, softness = 0, flow = 1 } = stamp.nib;
    const halfSoftness = Math.max(softness, unitsPerPixel) / 2;
    const coreRadius = Math.max(0, radius - halfSoftness);
    const edgeRadius = radius + halfSoftness;
    // A round nib narrower than its own edge fades instead of narrowing further.
    const coverage = stamp.nib.axis ? 1 : Math.min(1, (2 * radius) / edgeRadius);
    const coreColour = Float32Array.of(coverage, coverage * flow, 0, 1);
    const left = getSideVertices(stamp, leftAngle, coreRadius, edgeRadius);
    const right = getSideVertices(stamp, rightAngle, coreRadius, edgeRadius);
    positions.push(left.edge, left.core, right.core, right.edge);
    colours.push(EDGE_COLOUR, coreColour, coreColour, EDGE_COLOUR);
    if (sectionIndex === 0) return;
    for (let column = 0; column < VERTICES_PER_SECTION - 1; column++) {
      const current = sectionIndex * VERTICES_PER_SECTION + column;
      const previous = current - VERTICES_PER_SECTION;
      indices.push(previous, previous + 1, current, previous + 1, current + 1, current);
    }
  });
  return { positions, colours, indices };
}
