import { polygonArea } from 'd3-polygon';
import {
  createDistanceField,
  FIELD_EXTENT,
  hasInkWithin,
  mirrorRightHalf,
  readDistance,
} from '../../src/blot/geometry/distanceField';
import { findEnclosingCircle } from '../../src/blot/geometry/findEnclosingCircle';
import { stampCurve, subtractCurve } from '../../src/blot/geometry/stampCurve';
import { traceContours } from '../../src/blot/geometry/traceContours';
import { upsampleField } from '../../src/blot/geometry/upsampleField';
import { getDirectionAtAngle, getDistance, ORIGIN } from '../../src/blot/geometry/vectors';

function createDiscField(circle, cellSize = 3) {
  const field = createDistanceField({ cellSize, margin: 3 * cellSize });
  stampCurve(field, [circle, circle]);
  return field;
}

function measureMaxRadiusError(contour, circle) {
  return Math.max(
    ...contour.map((vertex) => Math.abs(getDistance(circle, vertex) - circle.radius)),
  );
}

test.each([-400, -90, 0, 17, 90, 133, 180, 271, 725])(
  'getDirectionAtAngle approximates cosine and sine at %d degrees',
  (angleDeg) => {
    const angleRad = (angleDeg * Math.PI) / 180;

    expect(getDirectionAtAngle(angleDeg)).toEqual({
      x: expect.closeTo(Math.cos(angleRad), 2),
      y: expect.closeTo(Math.sin(angleRad), 2),
    });
  },
);

describe('traceContours', () => {
  test('traces a stamped disc to a fraction of a cell', () => {
    const circle = { x: 40, y: -25, radius: 100 };

    const [contour] = traceContours(createDiscField(circle));

    expect(measureMaxRadiusError(contour, circle)).toBeLessThan(0.25);
  });

  test('winds a hole opposite to the ink around it', () => {
    const field = createDiscField({ ...ORIGIN, radius: 100 });
    const hole = { ...ORIGIN, radius: 30 };
    subtractCurve(field, [hole, hole]);

    const areas = traceContours(field).map((contour) =>
      polygonArea(contour.map(({ x, y }) => [x, y])),
    );

    expect(areas.map(Math.sign)).toEqual([-1, 1]);
  });

  test('closes the contour of ink that crosses the border of the field', () => {
    const field = createDiscField({ x: FIELD_EXTENT, y: FIELD_EXTENT, radius: 100 });

    expect(traceContours(field)).toHaveLength(1);
  });
});

test.each([
  { filletWidth: 0, expectedContourCount: 2 },
  { filletWidth: 30, expectedContourCount: 1 },
])(
  'stampCurve with filletWidth $filletWidth leaves nearby discs as $expectedContourCount',
  ({ filletWidth, expectedContourCount }) => {
    const field = createDiscField({ x: -54, y: 0, radius: 50 });
    const secondCircle = { x: 54, y: 0, radius: 50 };

    stampCurve(field, [secondCircle, secondCircle], filletWidth);

    expect(traceContours(field)).toHaveLength(expectedContourCount);
  },
);

test('upsampleField keeps the edge in position', () => {
  const circle = { x: 40, y: -25, radius: 100 };

  const [contour] = traceContours(upsampleField(createDiscField(circle, 9), 3));

  expect(measureMaxRadiusError(contour, circle)).toBeLessThan(0.5);
});

describe('mirrorRightHalf', () => {
  test('copies ink from right to left', () => {
    const field = createDiscField({ x: 210, y: 60, radius: 50 });

    mirrorRightHalf(field);

    expect(readDistance(field, { x: -210, y: 60 })).toBe(50);
  });

  test('discards ink on the left', () => {
    const field = createDiscField({ x: -210, y: 60, radius: 50 });

    mirrorRightHalf(field);

    expect(hasInkWithin(field, ORIGIN, FIELD_EXTENT)).toBe(false);
  });
});

test('findEnclosingCircle is within 5% of the smallest circle', () => {
  const points = [
    { x: -100, y: 80 },
    { x: 300, y: 80 },
    { x: 120, y: 150 },
  ];

  const { radius } = findEnclosingCircle([points]);

  expect(radius).toBeGreaterThanOrEqual(200);
  expect(radius).toBeLessThan(210);
});
