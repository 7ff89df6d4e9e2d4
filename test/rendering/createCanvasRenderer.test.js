import { PAPER_COLOUR } from '../../src/drawing/constants';
import { createStrokeSampler } from '../../src/drawing/createStrokeSampler';
import { TOOLS } from '../../src/drawing/tools';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { renderPage } from '../../src/rendering/renderPage';
import { renderStrokes } from '../../src/rendering/renderStrokes';
import { readBitmap } from '../support/rendering/bitmaps';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';
import {
  openRenderer,
  PAGE_WITHOUT_INK,
  readViewport,
  shortenSlices,
} from '../support/rendering/openRenderer';
import {
  createLoopingStroke,
  createStroke,
  getMaxDifference,
} from '../support/rendering/strokePixels';

const BACKGROUND_STROKE = createStroke({
  tool: 'monoline',
  colour: '#2470b8',
  size: 60,
  positions: [
    [100, 170],
    [300, 170],
  ],
});
const MIXED_STROKES = TOOLS.map((tool, index) =>
  createLoopingStroke({ tool, y: 130 + index * 14 }),
);

let renderer;

const renderLayer = (strokes) =>
  renderStrokes(strokes, { width: 1080, height: 1080, pixelsPerUnit: 1.08 });

/** Compares the screen with an export of `strokes`. */
function getExportDifference(strokes, page = PAGE_WITHOUT_INK) {
  const strokeLayer = renderLayer(strokes);
  const exportBitmap = readViewport((canvas) => renderPage(canvas, { page, strokeLayer }));
  strokeLayer.dispose();
  return getMaxDifference(renderer.readScreen(), exportBitmap);
}

beforeAll(loadRenderingAssets);
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  renderer.dispose();
  jest.runAllTimers();
});

describe.each(TOOLS)('a %s stroke', (tool) => {
  const stroke = createLoopingStroke({ tool, opacity: 0.7 });

  test('matches the export while live', () => {
    renderer = openRenderer({ strokes: [BACKGROUND_STROKE] });
    jest.runAllTimers();

    renderer.drawPointByPoint(stroke);

    expect(getExportDifference([BACKGROUND_STROKE, stroke])).toBe(0);
  });

  test('matches the export once sampled and committed', () => {
    const { points, ...style } = stroke;
    const sampler = createStrokeSampler({ style, maxPointCount: 100, pageUnitsPerDp: 8 });
    renderer = openRenderer({ strokes: [BACKGROUND_STROKE] });
    for (const point of points) {
      sampler.addSample({ ...point, timeMs: point.t });
      renderer.setLiveStroke(sampler.getStroke());
    }
    const strokes = [BACKGROUND_STROKE, sampler.finishStroke()];

    renderer.setStrokes(strokes);

    expect(strokes[1].points.length).toBeLessThan(points.length);
    expect(getExportDifference(strokes)).toBe(0);
  });
});

test('commits a live stroke without rendering it again', () => {
  renderer = openRenderer();
  jest.runAllTimers();
  shortenSlices();
  renderer.drawPointByPoint(MIXED_STROKES[0]);

  renderer.setStrokes([MIXED_STROKES[0]]);

  expect(renderer.isRendering()).toBe(false);
});

test('leaves no mark of a discarded live stroke', () => {
  renderer = openRenderer({ strokes: [BACKGROUND_STROKE] });
  jest.runAllTimers();
  renderer.drawPointByPoint(createLoopingStroke({ tool: 'eraser' }));

  renderer.setLiveStroke(null);

  expect(getExportDifference([BACKGROUND_STROKE])).toBe(0);
});

test('undoes from checkpoints, with no rendering left to do', () => {
  renderer = openRenderer({ strokes: MIXED_STROKES });
  jest.runAllTimers();
  shortenSlices();

  renderer.setStrokes(MIXED_STROKES.slice(0, 3));

  expect(renderer.isRendering()).toBe(false);
  expect(getExportDifference(MIXED_STROKES.slice(0, 3))).toBe(0);
});

test('redoes undone strokes', () => {
  renderer = openRenderer({ strokes: MIXED_STROKES });
  renderer.setStrokes(MIXED_STROKES.slice(0, 5));

  renderer.setStrokes(MIXED_STROKES);

  expect(getExportDifference(MIXED_STROKES)).toBe(0);
});

test('redraws the live stroke when the stroke under it is undone', () => {
  const stroke = createLoopingStroke({ tool: 'marker' });
  renderer = openRenderer({ strokes: [BACKGROUND_STROKE] });
  jest.runAllTimers();
  renderer.drawPointByPoint(stroke);

  renderer.setStrokes([]);

  expect(getExportDifference([stroke])).toBe(0);
});

describe('a drawing reopened from its cached layer', () => {
  beforeEach(() => {
    const strokeLayer = renderLayer(MIXED_STROKES);
    shortenSlices();
    renderer = openRenderer({ strokes: MIXED_STROKES, strokeLayer });
    strokeLayer.dispose();
  });

  test('is whole in the first picture', () => {
    expect(getExportDifference(MIXED_STROKES)).toBe(0);
  });

  test('keeps showing the other strokes while an undo has no checkpoint', () => {
    renderer.setStrokes(MIXED_STROKES.slice(0, -1));

    expect(getExportDifference(MIXED_STROKES)).toBe(0);
  });

  test('completes an undo that has no checkpoint', () => {
    renderer.setStrokes(MIXED_STROKES.slice(0, -1));
    jest.runAllTimers();

    expect(getExportDifference(MIXED_STROKES.slice(0, -1))).toBe(0);
  });

  test('undoes at once after it has been idle', () => {
    jest.runAllTimers();

    renderer.setStrokes(MIXED_STROKES.slice(0, -1));

    expect(getExportDifference(MIXED_STROKES.slice(0, -1))).toBe(0);
  });
});

describe('a drawing with no cached layer', () => {
  const newStroke = createStroke({
    tool: 'monoline',
    colour: '#00ff00',
    positions: [
      [100, 200],
      [300, 200],
    ],
  });
  let progressValues;

  beforeEach(() => {
    progressValues = [];
    shortenSlices();
    renderer = openRenderer({
      strokes: MIXED_STROKES,
      onProgress: (value) => progressValues.push(value),
    });
  });

  test('reports rising progress and then null', () => {
    jest.runAllTimers();

    expect(progressValues).toEqual([0, 0.1, 0.25, 0.35, 0.5, 0.6, 0.75, 0.85, null]);
  });

  test('emits one picture for each progress step', () => {
    jest.runAllTimers();

    // The last picture follows the merging of the blot.
    expect(renderer.getPictureCount()).toBe(progressValues.length + 1);
  });

  test('has no snapshot until it is rendered', () => {
    expect(renderer.snapshotStrokeLayer()).toBeNull();
  });

  test('shows a stroke committed meanwhile after every slice', () => {
    renderer.drawPointByPoint(newStroke);
    renderer.setStrokes([...MIXED_STROKES, newStroke]);

    const colours = new Set();
    while (renderer.isRendering()) {
      colours.add(renderer.readColour({ x: 200, y: 200 }));
      jest.runOnlyPendingTimers();
    }

    expect([...colours]).toEqual(['#00ff00']);
    expect(getExportDifference([...MIXED_STROKES, newStroke])).toBe(0);
  });

  test('renders under a live stroke', () => {
    renderer.drawPointByPoint(newStroke);

    jest.runAllTimers();

    expect(getExportDifference([...MIXED_STROKES, newStroke])).toBe(0);
  });
});

test.each([
  { rotationDeg: 37 },
  { flipH: true },
  { blotLayer: 'above' },
  { blotStyle: { colour: '#000000', opacity: 1, mode: 'outline' } },
])('shows the blot change %j at once and after it is cached', (change) => {
  const strokes = [
    createStroke({
      tool: 'monoline',
      size: 80,
      positions: [
        [100, 360],
        [400, 360],
        [360, 100],
      ],
    }),
  ];
  const page = createDrawingFixture({ strokes });
  renderer = openRenderer({ page, strokes });
  jest.runAllTimers();

  renderer.setDrawing({ ...page, ...change });
  const immediateScreen = renderer.readScreen();
  const immediateDifference = getExportDifference(strokes, { ...page, ...change });
  jest.runAllTimers();

  expect(immediateDifference).toBe(0);
  // Skia antialiases a path slightly differently where a tile's edge clips it.
  expect(getMaxDifference(renderer.readScreen(), immediateScreen)).toBeLessThan(64);
});

test('leaves the live stroke out of the snapshot', () => {
  renderer = openRenderer({ strokes: [BACKGROUND_STROKE] });
  renderer.drawPointByPoint(MIXED_STROKES[0]);

  const snapshot = readBitmap(renderer.snapshotStrokeLayer());

  expect(getMaxDifference(snapshot, readBitmap(renderLayer([BACKGROUND_STROKE])))).toBe(0);
});

test.each([
  [{ x: 200, y: 170 }, BACKGROUND_STROKE.colour],
  [{ x: 5, y: 5 }, PAPER_COLOUR],
  [{ x: 1200, y: -3 }, PAPER_COLOUR],
])('reads the colour at %j', (position, expectedColour) => {
  renderer = openRenderer({ strokes: [BACKGROUND_STROKE] });

  expect(renderer.readColour(position)).toBe(expectedColour);
});
