import {
  FITTED_VIEWPORT,
  applyPinch,
  getVisibleRect,
  toPagePoint,
} from '../../src/drawing/viewport';

const VIEW_SIZE = { width: 400, height: 400 };
const VIEW_CENTRE = { x: 200, y: 200 };

test('keeps the page point under the fingers while they zoom and pan', () => {
  const pinch = { startFocus: { x: 100, y: 300 }, focus: { x: 150, y: 250 }, scale: 4 };

  const viewport = applyPinch(FITTED_VIEWPORT, pinch, VIEW_SIZE);

  expect(toPagePoint(pinch.focus, viewport, VIEW_SIZE)).toEqual({ x: 250, y: 750 });
});

test.each([
  [20, 8],
  [0.2, 1],
])('limits a pinch of scale %d to zoom %d', (scale, expectedZoom) => {
  const pinch = { startFocus: VIEW_CENTRE, focus: VIEW_CENTRE, scale };

  expect(applyPinch(FITTED_VIEWPORT, pinch, VIEW_SIZE).zoom).toBe(expectedZoom);
});

test("stops a pan at the page's edges", () => {
  const pinch = { startFocus: VIEW_CENTRE, focus: { x: 5000, y: -5000 }, scale: 2 };

  const viewport = applyPinch(FITTED_VIEWPORT, pinch, VIEW_SIZE);

  expect(getVisibleRect(viewport, VIEW_SIZE)).toEqual({ x: 0, y: 500, width: 500, height: 500 });
});

test('centres the page in a view that is not square', () => {
  const visibleRect = getVisibleRect(FITTED_VIEWPORT, { width: 500, height: 1000 });

  expect(visibleRect).toEqual({ x: 0, y: -500, width: 1000, height: 2000 });
});
