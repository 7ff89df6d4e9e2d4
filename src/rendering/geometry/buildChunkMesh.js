/** Runs the geometry stages for one chunk of a stroke: curve, nibs, sweep, triangles. */
import { BRUSHES } from '../brushes';
import { flattenCurve } from './flattenCurve';
import { sweepNibs } from './sweepNibs';
import { getMaxSampleSpacing, getTaperScale, traversePoints } from './taper';
import { triangulateSections } from './triangulateSections';

const CURVE_TOLERANCE_PX = 0.25;

/** Returns `{ positions, colours, indices }` in page units, smooth at `pixelsPerUnit`. */
export function buildChunkMesh({ tool, size, points }, { startIndex, endIndex }, pixelsPerUnit) {
  const brush = BRUSHES[tool];
  const tolerance = CURVE_TOLERANCE_PX / pixelsPerUnit;
  const taperLength = brush.getTaperLength?.(size) ?? 0;
  const maxSpacing = getMaxSampleSpacing(taperLength, size / 2, tolerance);
  const samples = flattenCurve(points, { startIndex, endIndex, tolerance, maxSpacing });

  const lengthBefore = traversePoints(points, startIndex, -1, taperLength).distance;
  const lengthAfter = traversePoints(points, endIndex, 1, taperLength).distance;
  const remainingLength = samples[samples.length - 1].distance + lengthAfter;
  const stamps = samples.map((sample) => {
    const { x, y, distance } = sample;
    const taper = getTaperScale(lengthBefore + distance, remainingLength - distance, taperLength);
    return { x, y, nib: brush.getNib(sample, size, taper) };
  });

  const sections = sweepNibs(stamps, {
    hasStartCap: startIndex === 0,
    hasEndCap: endIndex === points.length - 1,
    tolerance,
  });
  return triangulateSections(sections, 1 / pixelsPerUnit);
}
