import { createRotationDrag } from '../../src/drawing/createRotationDrag';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';

function createSampleAtAngle(angleDeg, radius = 300) {
  const angle = (angleDeg * Math.PI) / 180;
  return { x: 500 + radius * Math.cos(angle), y: 500 + radius * Math.sin(angle) };
}

test.each([
  ['adds the dragged angle', [10, 40], 50],
  ['wraps below 0', [0, -50], 330],
  ['crosses the 180 degree direction', [170, 190], 40],
  ['snaps to a right angle', [0, 68], 90],
])('%s', (_, anglesDeg, expectedDeg) => {
  const drag = createRotationDrag(createDrawingFixture({ rotationDeg: 20 }));

  for (const angleDeg of anglesDeg) drag.addSample(createSampleAtAngle(angleDeg));

  expect(drag.getResult().rotationDeg).toBe(expectedDeg);
});

test('does not jump when the pointer passes through the centre', () => {
  const drawing = createDrawingFixture();
  const drag = createRotationDrag(drawing);

  [createSampleAtAngle(0), createSampleAtAngle(0, 5), createSampleAtAngle(180)].forEach(
    drag.addSample,
  );

  expect(drag.getResult()).toBe(drawing);
});
