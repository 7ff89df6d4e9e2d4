import { appendStroke, updateBlotStyle } from '../../src/drawing/edits';
import { createDrawingFixture, createStrokeFixture } from '../support/fixtures/drawingFixtures';

const NEXT_DAY = new Date(2027, 0, 8, 9);

test.each([
  [0, '2027-01-08'],
  [1, '2027-01-07'],
])('a stroke on the next day after %d strokes gives dayKey %s', (strokeCount, dayKey) => {
  const drawing = createDrawingFixture({ strokeCount });

  expect(appendStroke(drawing, createStrokeFixture(), NEXT_DAY).dayKey).toBe(dayKey);
});

test('does not record an eraser stroke on a page without strokes', () => {
  const drawing = createDrawingFixture({ strokeCount: 0 });

  expect(appendStroke(drawing, createStrokeFixture({ tool: 'eraser' }), NEXT_DAY)).toBe(drawing);
});

test('does not record a stroke beside the page', () => {
  const drawing = createDrawingFixture();
  const stroke = createStrokeFixture({ start: { x: 0, y: 1100 }, end: { x: 900, y: 1200 } });

  expect(appendStroke(drawing, stroke, NEXT_DAY)).toBe(drawing);
});

test('records a stroke that crosses the page between two outside points', () => {
  const stroke = createStrokeFixture({
    start: { x: 500, y: -100 },
    end: { x: 500, y: 1100 },
    pointCount: 2,
  });

  expect(appendStroke(createDrawingFixture(), stroke, NEXT_DAY).strokes).toContain(stroke);
});

test('returns the same drawing for a style that it already has', () => {
  const drawing = createDrawingFixture();

  expect(updateBlotStyle(drawing, { mode: 'filled' })).toBe(drawing);
});
