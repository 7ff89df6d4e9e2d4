import { trackSnapshots } from '../../dev/node/trackSnapshots';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { renderStrokeLayer } from '../../src/rendering/renderStrokeLayer';
import { readBitmap } from '../support/rendering/bitmaps';
import { shortenSlices } from '../support/rendering/openRenderer';
import {
  createLoopingStroke,
  getMaxDifference,
  getMeanAlpha,
  MARKING_TOOLS,
} from '../support/rendering/strokePixels';

const STROKES = ['pen', 'crayon'].map((tool) => createLoopingStroke({ tool }));

beforeAll(loadRenderingAssets);
afterEach(() => jest.restoreAllMocks());

test('renders no strokes as a transparent 1080 px image', async () => {
  const bitmap = readBitmap(await renderStrokeLayer([]));

  expect(bitmap).toMatchObject({ width: 1080, height: 1080 });
  expect(bitmap.pixels.some((value) => value > 0)).toBe(false);
});

test('renders the same pixels however the work is sliced', async () => {
  const expectedBitmap = readBitmap(await renderStrokeLayer(STROKES));
  shortenSlices();

  expect(getMaxDifference(readBitmap(await renderStrokeLayer(STROKES)), expectedBitmap)).toBe(0);
});

test('reports progress up to 1', async () => {
  const fractions = new Set();
  shortenSlices();

  await renderStrokeLayer(STROKES, { onProgress: (fraction) => fractions.add(fraction) });

  expect([...fractions]).toEqual([0, 0.5, 1]);
});

test('rejects and frees its images when aborted', async () => {
  const controller = new AbortController();
  const tracker = trackSnapshots();
  shortenSlices();

  const result = renderStrokeLayer(STROKES, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  tracker.stopTracking();
  expect(tracker.getByteCount()).toBe(0);
});

test.each(MARKING_TOOLS)('gives %s the same mean alpha at a third of the size', async (tool) => {
  const strokes = [createLoopingStroke({ tool })];
  const measureAlpha = async (pixelSize) => {
    const bitmap = readBitmap(await renderStrokeLayer(strokes, { pixelSize }));
    return getMeanAlpha(bitmap, { width: pixelSize * 0.4, height: pixelSize * 0.3 });
  };

  const ratio = (await measureAlpha(360)) / (await measureAlpha(1080));

  expect(Math.abs(ratio - 1)).toBeLessThan(0.1);
});
