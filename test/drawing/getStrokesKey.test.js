import { getStrokesKey } from '../../src/drawing/getStrokesKey';
import { createStrokeFixture } from '../support/fixtures/drawingFixtures';

const POINT = { x: 100, y: 200, pressure: 0.5, tilt: 0, t: 0 };
const STROKE = createStrokeFixture({ points: [POINT] });

test('equal strokes have the same key', () => {
  expect(getStrokesKey(JSON.parse(JSON.stringify([STROKE])))).toBe(getStrokesKey([STROKE]));
});

test.each([
  { tool: 'eraser' },
  { colour: '#171517' },
  { size: 11 },
  { opacity: 0.99 },
  { points: [{ ...POINT, x: 100.1 }] },
  { points: [{ ...POINT, x: 200, y: 100 }] },
  { points: [{ ...POINT, pressure: 0.51 }] },
  { points: [{ ...POINT, tilt: 1 }] },
  { points: [{ ...POINT, t: 1 }] },
])('the key changes with %j', (changes) => {
  expect(getStrokesKey([{ ...STROKE, ...changes }])).not.toBe(getStrokesKey([STROKE]));
});

test('the key depends on the order of strokes', () => {
  const eraserStroke = { ...STROKE, tool: 'eraser' };

  expect(getStrokesKey([STROKE, eraserStroke])).not.toBe(getStrokesKey([eraserStroke, STROKE]));
});
