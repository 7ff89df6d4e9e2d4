import { trackSnapshots } from '../../dev/node/trackSnapshots';
import { TOOLS } from '../../src/drawing/tools';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { openRenderer, shortenSlices } from '../support/rendering/openRenderer';
import {
  createLoopingStroke,
  createStroke,
  getMaxDifference,
} from '../support/rendering/strokePixels';

/** A checkpoint for each of these would take over 100 MB. */
const DOTS = Array.from({ length: 800 }, (_, index) =>
  createStroke({
    tool: 'monoline',
    opacity: 0.5,
    positions: [[(index * 37) % 390, (index * 53) % 380]],
  }),
);

let tracker;

beforeAll(loadRenderingAssets);
beforeEach(() => {
  jest.useFakeTimers();
  tracker = trackSnapshots();
});
afterEach(() => {
  jest.restoreAllMocks();
  tracker.stopTracking();
  jest.runAllTimers();
});

test('holds at most 64 MB of images for 800 strokes', () => {
  const renderer = openRenderer({ strokes: DOTS });
  jest.runAllTimers();

  expect(tracker.getByteCount()).toBeLessThanOrEqual(64_000_000);
  renderer.dispose();
});

test('undoes past the checkpoints that were dropped', () => {
  const renderer = openRenderer({ strokes: DOTS.slice(0, 101) });
  const expectedScreen = renderer.readScreen();
  renderer.setStrokes(DOTS);

  renderer.setStrokes(DOTS.slice(0, 101));

  expect(getMaxDifference(renderer.readScreen(), expectedScreen)).toBe(0);
  renderer.dispose();
});

test('frees every image when disposed during a zoom, a redraw and a live stroke', () => {
  const strokes = TOOLS.map((tool) => createLoopingStroke({ tool }));
  const renderer = openRenderer({ strokes: strokes.slice(0, 4) });
  renderer.setViewport({ x: 100, y: 100, width: 100, height: 100, pixelsPerUnit: 3 });
  jest.runAllTimers();
  shortenSlices();
  renderer.setViewport({ x: 150, y: 100, width: 100, height: 100, pixelsPerUnit: 3 });
  renderer.setStrokes(strokes.slice(0, 6));
  renderer.drawPointByPoint(strokes[6]);
  renderer.setStrokes(strokes.slice(0, 7));
  renderer.drawPointByPoint(strokes[7]);
  const openByteCount = tracker.getByteCount();

  renderer.dispose();

  expect(openByteCount).toBeGreaterThan(0);
  expect(tracker.getByteCount()).toBe(0);
});
