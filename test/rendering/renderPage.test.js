import { colord } from 'colord';
import { BLOT_LAYERS } from '../../src/drawing/constants';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { renderPage } from '../../src/rendering/renderPage';
import { renderStrokeLayer } from '../../src/rendering/renderStrokeLayer';
import { getColour, isOpaque } from '../support/rendering/bitmaps';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';
import { openRenderer, readViewport } from '../support/rendering/openRenderer';
import { createStroke, getMaxDifference } from '../support/rendering/strokePixels';

const WHOLE_PAGE = { x: 0, y: 0, width: 1000, height: 1000, pixelsPerUnit: 0.5 };
const ACROSS_BLOT = [
  [0, 500],
  [1000, 500],
];
const DARK_PAGE = createDrawingFixture({
  blotStyle: { colour: '#101020', opacity: 1, mode: 'filled' },
});
const ERASED_STROKES = ['crayon', 'eraser'].map((tool) =>
  createStroke({ tool, positions: ACROSS_BLOT }),
);

async function exportPage(page, strokes) {
  const strokeLayer = await renderStrokeLayer(strokes, { pixelSize: 500 });
  const bitmap = readViewport((canvas) => renderPage(canvas, { page, strokeLayer }), WHOLE_PAGE);
  strokeLayer.dispose();
  return bitmap;
}

/** Returns the brightness (0-1) of the darkest pixel along ACROSS_BLOT. */
function getMinBrightness(bitmap) {
  return Math.min(
    ...Array.from({ length: bitmap.width }, (_, x) =>
      colord(getColour(bitmap, { x, y: 250 })).brightness(),
    ),
  );
}

beforeAll(loadRenderingAssets);
beforeEach(() => jest.useFakeTimers());

describe.each(BLOT_LAYERS)('with the blot %s', (blotLayer) => {
  const page = { ...DARK_PAGE, blotLayer };

  test('erases only strokes in an export', async () => {
    const bitmap = await exportPage(page, ERASED_STROKES);

    expect(isOpaque(bitmap)).toBe(true);
    expect(getMaxDifference(bitmap, await exportPage(page, []))).toBe(0);
  });

  test('erases only strokes on screen', () => {
    const [crayonStroke, eraserStroke] = ERASED_STROKES;
    const renderer = openRenderer({ page });
    jest.runAllTimers();
    const bareBlot = renderer.readScreen(WHOLE_PAGE);
    renderer.setStrokes([crayonStroke]);

    renderer.drawPointByPoint(eraserStroke);

    expect(getMaxDifference(renderer.readScreen(WHOLE_PAGE), bareBlot)).toBe(0);
    renderer.dispose();
  });
});

test('covers a stroke with the blot only when the blot is above', async () => {
  const strokes = [createStroke({ tool: 'monoline', colour: '#ffffff', positions: ACROSS_BLOT })];

  expect(getMinBrightness(await exportPage({ ...DARK_PAGE, blotLayer: 'below' }, strokes))).toBe(1);
  expect(
    getMinBrightness(await exportPage({ ...DARK_PAGE, blotLayer: 'above' }, strokes)),
  ).toBeLessThan(0.2);
});

test.each(['watercolour', 'marker'])('shows %s on a dark blot', async (tool) => {
  const bitmap = await exportPage(DARK_PAGE, [
    createStroke({ tool, colour: '#f7c81e', positions: ACROSS_BLOT }),
  ]);

  expect(getMinBrightness(bitmap)).toBeGreaterThan(
    getMinBrightness(await exportPage(DARK_PAGE, [])) + 0.1,
  );
});
