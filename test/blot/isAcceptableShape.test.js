import { isAcceptableShape } from '../../src/blot/stages/isAcceptableShape';

const MIN_EDGE_LENGTH = 1500;

/** Returns a clockwise star with six rounded points. */
function createStarContour(outerRadius, innerRadius, centreX = 500) {
  return Array.from({ length: 360 }, (_, angleDeg) => {
    const angleRad = (angleDeg * Math.PI) / 180;
    const radius = innerRadius + (outerRadius - innerRadius) * Math.cos(3 * angleRad) ** 2;
    return { x: centreX + radius * Math.cos(angleRad), y: 500 + radius * Math.sin(angleRad) };
  });
}

test('accepts a branching shape of medium size', () => {
  expect(isAcceptableShape([createStarContour(350, 100)], MIN_EDGE_LENGTH)).toBe(true);
});

test.each([
  ['is too small', [createStarContour(280, 70)]],
  [
    'is too small once its hole is subtracted',
    [createStarContour(350, 100), createStarContour(250, 70).reverse()],
  ],
  ['covers too much area', [createStarContour(470, 150)]],
  ['is nearly convex', [createStarContour(290, 220)]],
  ['is in two pieces', [createStarContour(250, 70, 200), createStarContour(250, 70, 800)]],
])('rejects a shape that %s', (_, contours) => {
  expect(isAcceptableShape(contours, MIN_EDGE_LENGTH)).toBe(false);
});

test('rejects a shape whose edge is shorter than minEdgeLength', () => {
  expect(isAcceptableShape([createStarContour(350, 100)], 5000)).toBe(false);
});
