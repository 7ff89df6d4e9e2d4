/** What the exported files show. */
import { PAPER_COLOUR } from '../../src/drawing/constants';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { getFormatLayout } from '../../src/rendering/share/getFormatLayout';
import { describeGrid } from '../../src/sharing/describeGrid';
import { renderExport } from '../../src/sharing/renderExport';
import { decodeBitmap, getColour, isOpaque, roundColour } from '../support/rendering/bitmaps';
import {
  DOT_COLOUR,
  createDotDrawing,
  createImageLibrary,
  getDotPixel,
} from '../support/fixtures/imageFixtures';

const { blotRect, pageRect } = getFormatLayout('pair');

beforeAll(loadRenderingAssets);

async function exportPair(drawingFields) {
  const { summary, drawingImages } = await createImageLibrary([createDotDrawing(drawingFields)]);
  const request = { subject: { kind: 'drawing', summary }, format: 'pair' };
  return decodeBitmap(await renderExport(request, drawingImages));
}

/** Samples a 12×12 lattice over the middle of a page and returns where it is not paper. */
function sampleInk(bitmap, { x, y, width }) {
  const offsets = Array.from({ length: 12 }, (_, index) => (width * (index + 4)) / 20);
  return offsets.flatMap((offsetY) =>
    offsets.map(
      (offsetX) => getColour(bitmap, { x: x + offsetX, y: y + offsetY }) !== PAPER_COLOUR,
    ),
  );
}

async function createGridExport(kind) {
  const { summaries, ...library } = await createImageLibrary([
    createDotDrawing({ colour: '#0000ff', creationDate: new Date(2026, 11, 31) }),
    createDotDrawing({ colour: '#00ff00', creationDate: new Date(2027, 0, 2) }),
  ]);
  const subject = { kind, dayKey: '2027-01-01' };
  return { ...library, request: { subject, grid: describeGrid(subject, summaries) } };
}

describe('Before & after', () => {
  test('shows the strokes on the right page only', async () => {
    const bitmap = await exportPair();
    const colours = [blotRect, pageRect].map((rect) => getColour(bitmap, getDotPixel(rect)));
    expect(colours).toEqual([PAPER_COLOUR, DOT_COLOUR]);
  });

  test("shows the blot alone in the drawing's orientation", async () => {
    const bitmap = await exportPair({ rotationDeg: 90, flipH: true });
    expect(sampleInk(bitmap, blotRect)).toContain(true);
    expect(sampleInk(bitmap, blotRect)).toEqual(sampleInk(bitmap, pageRect));
  });

  test('shows a blot that the drawing made invisible', async () => {
    const bitmap = await exportPair({
      blotStyle: { colour: '#2f4f9e', opacity: 0, mode: 'faint' },
    });
    expect(sampleInk(bitmap, blotRect)).toContain(true);
  });
});

describe('a grid', () => {
  test.each([
    ['week', { '2026-12-31': '#0000ff', '2027-01-02': '#00ff00' }],
    ['month', { '2027-01-02': '#00ff00' }],
  ])("of a %s shows each day's drawing, or opaque blank paper", async (kind, coloursByDay) => {
    const { request, drawingImages } = await createGridExport(kind);
    const { cells } = request.grid.layout;

    const bitmap = decodeBitmap(await renderExport(request, drawingImages));

    const expectedColours = cells.map(({ dayKey }) => coloursByDay[dayKey] ?? PAPER_COLOUR);
    const actualColours = cells.map(({ rect }) => getColour(bitmap, getDotPixel(rect)));
    expect(actualColours.map(roundColour)).toEqual(expectedColours.map(roundColour));
    expect(isOpaque(bitmap)).toBe(true);
  });

  test("disposes each cell's image before it loads the next", async () => {
    const { request, drawingImages } = await createGridExport('week');
    const events = [];
    async function loadThumbnail(summary) {
      events.push('load');
      const image = await drawingImages.loadThumbnail(summary);
      return Object.assign(image, { dispose: () => events.push('dispose') });
    }

    await renderExport(request, { loadThumbnail });

    expect(events).toEqual(['load', 'dispose', 'load', 'dispose']);
  });

  test('stops loading cells when it is aborted halfway', async () => {
    const { request, drawingImages, drawingStore } = await createGridExport('week');
    const readDrawing = jest.spyOn(drawingStore, 'readDrawing');
    const controller = new AbortController();

    const exportPromise = renderExport(request, drawingImages, {
      signal: controller.signal,
      onProgress: (fraction) => fraction === 0.5 && controller.abort(),
    });

    await expect(exportPromise).rejects.toMatchObject({ name: 'AbortError' });
    expect(readDrawing).toHaveBeenCalledTimes(1);
  });
});
