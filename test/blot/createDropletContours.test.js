import { createDistanceField } from '../../src/blot/geometry/distanceField';
import { stampCurve } from '../../src/blot/geometry/stampCurve';
import { createDropletContours } from '../../src/blot/stages/createDropletContours';

const BODY = { x: 0, y: 0, radius: 100 };
const INK_BOUNDS = { x: 0, y: 0, radius: 400 };

function createContoursAt(positionsX, radius = 10) {
  const field = createDistanceField({ cellSize: 3, margin: 6 });
  stampCurve(field, [BODY, BODY]);
  const droplets = positionsX.map((x) => ({
    centre: { x, y: 0 },
    direction: { x: 1, y: 0 },
    radius,
    elongation: 1,
  }));
  return createDropletContours({ field, sampleNoise: () => 0 }, droplets, INK_BOUNDS);
}

test.each([
  ['keeps separate droplets', [150, 200], 2],
  ['drops a droplet that touches the body', [105], 0],
  ['drops the second of two overlapping droplets', [200, 215], 1],
  ['drops a droplet beyond the bounds of the ink', [450], 0],
])('%s', (_, positionsX, expectedCount) => {
  expect(createContoursAt(positionsX)).toHaveLength(expectedCount);
});

test('gives the smallest droplet enough vertices to look round', () => {
  const [contour] = createContoursAt([200], 1.6);

  expect(contour.length).toBeGreaterThanOrEqual(14);
});
