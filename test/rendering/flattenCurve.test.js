import * as fc from 'fast-check';
import { getDistance } from '../../src/drawing/interpolation';
import { TOOLS } from '../../src/drawing/tools';
import { buildChunkMesh } from '../../src/rendering/geometry/buildChunkMesh';
import { flattenCurve } from '../../src/rendering/geometry/flattenCurve';
import { containsRect, expandRect, getBoundingRect } from '../../src/rendering/geometry/rects';
import { getStrokeChunks } from '../../src/rendering/geometry/strokeChunks';
import { createStroke } from '../support/rendering/strokePixels';

function flattenPositions(positions) {
  const { points } = createStroke({ tool: 'pen', positions });
  return flattenCurve(points, {
    startIndex: 0,
    endIndex: points.length - 1,
    tolerance: 0.05,
    maxSpacing: Infinity,
  });
}

test('passes through every point', () => {
  const positions = [
    [0, 0],
    [40, 5],
    [41, 60],
    [0, 20],
  ];

  expect(flattenPositions(positions).map(({ x, y }) => [x, y])).toEqual(
    expect.arrayContaining(positions),
  );
});

test('follows a circle sampled every 30 degrees within 0.3% of its radius', () => {
  const angles = Array.from({ length: 9 }, (_, index) => ((index - 1) * Math.PI) / 6);

  const samples = flattenPositions(
    angles.map((angle) => [100 * Math.cos(angle), 100 * Math.sin(angle)]),
  );

  const radii = samples
    .filter(({ y }) => y >= 0)
    .map((sample) => getDistance(sample, { x: 0, y: 0 }));
  expect(radii.length).toBeGreaterThan(30);
  expect(Math.min(...radii)).toBeGreaterThan(99.7);
});

test('does not overshoot where a long step is followed by a short one', () => {
  const positionsX = flattenPositions([
    [0, 0],
    [200, 0],
    [201, 1],
    [202, 1],
  ]).map(({ x }) => x);

  expect(positionsX).toEqual([...positionsX].sort((first, second) => first - second));
});

test('keeps every mesh within the bounds of its chunk', () => {
  const point = fc.record({
    x: fc.integer({ min: 0, max: 300 }),
    y: fc.integer({ min: 0, max: 300 }),
    pressure: fc.nat(100).map((percent) => percent / 100),
    tilt: fc.nat(90),
    t: fc.nat(500),
  });
  const strokes = fc.record({
    tool: fc.constantFrom(...TOOLS),
    size: fc.integer({ min: 1, max: 80 }),
    points: fc.array(point, { minLength: 1, maxLength: 25, size: 'max' }),
  });

  fc.assert(
    fc.property(strokes, (stroke) => {
      for (const chunk of getStrokeChunks(stroke)) {
        const meshBounds = getBoundingRect(buildChunkMesh(stroke, chunk, 1).positions);
        expect(containsRect(expandRect(chunk.bounds, 1), meshBounds)).toBe(true);
      }
    }),
    { seed: 1 },
  );
});
