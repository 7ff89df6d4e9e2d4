/** Builders for strokes and drawings. */
import { randomUUID } from 'node:crypto';
import { createDrawing } from '../../src/drawing/createDrawing';

/** Local noon on the day of blot No. 372. */
export const TEST_DATE = new Date(2027, 0, 7, 12);
export const TEST_BLOT_NUMBER = 372;

const SAMPLE_INTERVAL_MS = 16;

/** Returns a straight stroke from `start` to `end`, in page units. */
export function createStrokeFixture({
  start = { x: 100, y: 100 },
  end = { x: 900, y: 100 },
  pointCount = 10,
  ...overrides
} = {}) {
  const points = Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / Math.max(1, pointCount - 1);
    return {
      x: Math.round(start.x + (end.x - start.x) * fraction),
      y: Math.round(start.y + (end.y - start.y) * fraction),
      pressure: 0.5,
      tilt: 0,
      t: index * SAMPLE_INTERVAL_MS,
    };
  });
  return { tool: 'pen', colour: '#171516', size: 10, opacity: 1, points, ...overrides };
}

/** Returns a valid stored drawing with one revision and `strokeCount` horizontal strokes. */
export function createDrawingFixture({
  id = randomUUID(),
  blot = { blotNumber: TEST_BLOT_NUMBER },
  creationDate = TEST_DATE,
  strokeCount = 1,
  ...overrides
} = {}) {
  const strokes = Array.from({ length: strokeCount }, (_, index) => {
    const y = 100 + ((index * 40) % 800);
    return createStrokeFixture({ start: { x: 100, y }, end: { x: 900, y } });
  });
  return {
    ...createDrawing({ id, blot, creationDate }),
    strokes,
    revisionIds: [randomUUID()],
    ...overrides,
  };
}
