import { PAPER_COLOUR } from '../../src/drawing/constants';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { getColour } from '../support/rendering/bitmaps';
import { openRenderer, shortenSlices } from '../support/rendering/openRenderer';
import { createStroke } from '../support/rendering/strokePixels';

const BLACK = '#000000';
const RED = '#ff0000';
const VIEWPORT = { x: 150, y: 150, width: 50, height: 50, pixelsPerUnit: 10 };

let renderer;

/** Returns a vertical line whose right edge is in the middle of VIEWPORT. */
function createLine({ size = 20, opacity = 1 } = {}) {
  const x = 175 - size / 2;
  return createStroke({
    tool: 'monoline',
    colour: BLACK,
    size,
    opacity,
    positions: [
      [x, 0],
      [x, 400],
    ],
  });
}

function measureEdgeWidthPx() {
  const bitmap = renderer.readScreen(VIEWPORT);
  const colours = Array.from({ length: bitmap.width }, (_, x) => getColour(bitmap, { x, y: 250 }));
  expect(colours).toContain(BLACK);
  const lastBlackX = colours.lastIndexOf(BLACK);
  expect(colours.slice(lastBlackX)).toContain(PAPER_COLOUR);
  return colours.indexOf(PAPER_COLOUR, lastBlackX) - lastBlackX - 1;
}

function readColumnColours(viewport, x) {
  const bitmap = renderer.readScreen(viewport);
  return new Set(Array.from({ length: bitmap.height }, (_, y) => getColour(bitmap, { x, y })));
}

beforeAll(loadRenderingAssets);
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  renderer.dispose();
  jest.runAllTimers();
});

test('shows the enlarged page layer until the slices have run', () => {
  renderer = openRenderer({ strokes: [createLine()] });

  renderer.setViewport(VIEWPORT);

  expect(measureEdgeWidthPx()).toBeGreaterThan(5);
});

test('sharpens the viewport', () => {
  renderer = openRenderer({ strokes: [createLine()] });

  renderer.setViewport(VIEWPORT);
  jest.runAllTimers();

  expect(measureEdgeWidthPx()).toBeLessThanOrEqual(1);
});

test('draws a live stroke sharply while zoomed', () => {
  renderer = openRenderer();
  renderer.setViewport(VIEWPORT);
  jest.runAllTimers();

  renderer.drawPointByPoint(createLine());

  expect(measureEdgeWidthPx()).toBeLessThanOrEqual(1);
});

test('sharpens a stroke 800 px wide after it is committed', () => {
  const stroke = createLine({ size: 80 });
  renderer = openRenderer();
  renderer.setViewport(VIEWPORT);
  jest.runAllTimers();
  renderer.drawPointByPoint(stroke);
  const liveEdgeWidthPx = measureEdgeWidthPx();

  renderer.setStrokes([stroke]);
  jest.runAllTimers();

  expect(liveEdgeWidthPx).toBeGreaterThan(5);
  expect(measureEdgeWidthPx()).toBeLessThanOrEqual(1);
});

test('keeps a line sharp while a wide stroke is drawn in other tiles', () => {
  renderer = openRenderer({ strokes: [createLine()] });
  renderer.setViewport(VIEWPORT);
  jest.runAllTimers();

  renderer.drawPointByPoint(
    createStroke({ tool: 'monoline', colour: RED, size: 80, positions: [[175, 120]] }),
  );

  expect(getColour(renderer.readScreen(VIEWPORT), { x: 250, y: 20 })).toBe(RED);
  expect(measureEdgeWidthPx()).toBeLessThanOrEqual(1);
});

test('shows all of a wide stroke between its commit and its last slice', () => {
  const stroke = createLine({ size: 80 });
  renderer = openRenderer();
  renderer.setViewport(VIEWPORT);
  jest.runAllTimers();
  renderer.drawPointByPoint(stroke);
  shortenSlices();

  renderer.setStrokes([stroke]);

  expect(renderer.isRendering()).toBe(true);
  expect(readColumnColours(VIEWPORT, 100)).toEqual(new Set([BLACK]));
});

test('restores the sharp view when a wide stroke is discarded', () => {
  renderer = openRenderer({ strokes: [createLine()] });
  renderer.setViewport(VIEWPORT);
  jest.runAllTimers();
  renderer.drawPointByPoint(createLine({ size: 80 }));

  renderer.setLiveStroke(null);

  expect(measureEdgeWidthPx()).toBeLessThanOrEqual(1);
});

test('renders nothing again for an unchanged viewport', () => {
  renderer = openRenderer({ strokes: [createLine()] });
  renderer.setViewport(VIEWPORT);
  jest.runAllTimers();

  renderer.setViewport({ ...VIEWPORT });

  expect(renderer.isRendering()).toBe(false);
});

test('draws a translucent line evenly across tiles at a fractional zoom', () => {
  renderer = openRenderer({ strokes: [createLine({ opacity: 0.5 })] });

  expect(
    readColumnColours({ x: 160, y: 0.3, width: 10, height: 390, pixelsPerUnit: 2.37 }, 10).size,
  ).toBe(1);
});

test('draws a translucent line evenly across the edge of the sharpened area', () => {
  renderer = openRenderer({ strokes: [createLine({ opacity: 0.5 })] });
  jest.runAllTimers();
  renderer.setViewport({ ...VIEWPORT, y: 150.37 });
  jest.runAllTimers();

  expect(
    readColumnColours({ x: 160, y: 0.3, width: 10, height: 390, pixelsPerUnit: 2.37 }, 10).size,
  ).toBe(1);
});

test('keeps a thin line visible on a page at a fifth of the layer resolution', () => {
  const smallViewport = { x: 0, y: 0, width: 300, height: 300, pixelsPerUnit: 0.2 };
  renderer = openRenderer({ strokes: [createLine({ size: 1 })] });

  expect(readColumnColours(smallViewport, 34)).not.toContain(PAPER_COLOUR);
});
