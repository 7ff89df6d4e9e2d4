/** Where the eyedropper's magnifier appears. */
import { getMagnifierPosition } from '../../src/colour/getMagnifierPosition';

const LAYOUT = { size: 100, viewWidth: 320 };
const EDGE_TOUCHES = [
  { x: 0, y: 0 },
  { x: 50, y: 50 },
  { x: 160, y: 20 },
  { x: 300, y: 90 },
  { x: 320, y: 320 },
];

test('is centred above the touch when there is room', () => {
  expect(getMagnifierPosition({ x: 160, y: 200 }, LAYOUT)).toEqual({ left: 110, top: 72 });
});

describe.each(EDGE_TOUCHES)('touch at $x, $y', (touch) => {
  test('stays inside the view', () => {
    const { left, top } = getMagnifierPosition(touch, LAYOUT);

    expect(Math.min(left, top, LAYOUT.viewWidth - LAYOUT.size - left)).toBeGreaterThanOrEqual(0);
  });

  test('does not cover the touch', () => {
    const { left, top } = getMagnifierPosition(touch, LAYOUT);
    const radius = LAYOUT.size / 2;

    expect(Math.hypot(left + radius - touch.x, top + radius - touch.y)).toBeGreaterThan(radius);
  });
});
