/** Turns a skeleton into a distance field with a liquid, uneven edge. */
import { createDistanceField, offsetEdge } from '../geometry/distanceField';
import { stampCurve } from '../geometry/stampCurve';
import { traceContours } from '../geometry/traceContours';
import { upsampleField } from '../geometry/upsampleField';
import { getDirectionBetween } from '../geometry/vectors';

// Large shapes are stamped on a coarse grid, which has a ninth of the samples.
const COARSE_GRID = { cellSize: 9, margin: 26 };
const UPSAMPLE_FACTOR = 3;
const FILLET_WIDTH = 16;

// Stronger noise at these wavelengths makes the outline look like a coastline.
const BROAD_NOISE = { wavelength: 70, amplitude: 9 };
const FINE_NOISE = { wavelength: 29, amplitude: 2.5 };

function traceOutline(field) {
  const contour = traceContours(field).reduce((longest, next) =>
    next.length > longest.length ? next : longest,
  );
  const pointCount = contour.length;
  return contour.map(({ x, y }, index) => {
    const tangent = getDirectionBetween(
      contour[(index + pointCount - 2) % pointCount],
      contour[(index + 2) % pointCount],
    );
    return { x, y, normal: { x: tangent.y, y: -tangent.x } };
  });
}

/** Returns the `field` and its `outline`: `[{ x, y, normal }]` in order, with outward normals. */
export function createBody(skeleton, sampleNoise) {
  const coarseField = createDistanceField(COARSE_GRID);
  skeleton.forEach((curve) => stampCurve(coarseField, curve, FILLET_WIDTH));
  offsetEdge(
    coarseField,
    COARSE_GRID.margin,
    (x, y) =>
      BROAD_NOISE.amplitude * sampleNoise(x / BROAD_NOISE.wavelength, y / BROAD_NOISE.wavelength) +
      FINE_NOISE.amplitude * sampleNoise(y / FINE_NOISE.wavelength, x / FINE_NOISE.wavelength),
  );
  return {
    field: upsampleField(coarseField, UPSAMPLE_FACTOR),
    outline: traceOutline(coarseField),
  };
}
