/** The thumbnail cache, through createDrawingImages. */
import { createFakeFileStorage, createMemoryDirectory } from '../../dev/fakeFileStorage';
import { createSummary } from '../../src/drawing/createSummary';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { yieldToEventLoop } from '../../src/scheduling/yieldToEventLoop';
import { createDrawingImages } from '../../src/storage/createDrawingImages';
import { createDrawingStore } from '../../src/storage/createDrawingStore';
import { loadDrawingStore } from '../support/fixtures/drawingStoreFixtures';
import {
  DOT_COLOUR,
  createDotDrawing,
  createDotStroke,
  createImageLibrary,
  getDotPixel,
  loadImageLibrary,
} from '../support/fixtures/imageFixtures';
import { decodeBitmap, getColour, roundColour } from '../support/rendering/bitmaps';
import { createTestUuid } from '../support/uuids';

const { blotStyle } = createDotDrawing();

beforeAll(loadRenderingAssets);

async function createLibraryWithThumbnail() {
  const library = await createImageLibrary();
  return { ...library, uri: await library.drawingImages.loadThumbnailUri(library.summary) };
}

async function readThumbnailDotColour({ documents }, { thumbnailPath }) {
  const bitmap = decodeBitmap(await documents.readBytes(thumbnailPath));
  return roundColour(getColour(bitmap, getDotPixel(bitmap)));
}

test("renders a missing thumbnail to the drawing's thumbnailPath", async () => {
  const { fileStorage, summary } = await createLibraryWithThumbnail();
  expect(await readThumbnailDotColour(fileStorage, summary)).toBe(DOT_COLOUR);
});

test('readThumbnailBytes returns null instead of rendering', async () => {
  const { drawingImages, summary } = await createImageLibrary();
  expect(await drawingImages.readThumbnailBytes(summary)).toBeNull();
});

test('notifies a subscriber of a written thumbnail', async () => {
  const { drawingImages, summary } = await createImageLibrary();
  const observedUris = [];
  drawingImages.subscribe(() => observedUris.push(drawingImages.getThumbnailUri(summary)));
  const uri = await drawingImages.loadThumbnailUri(summary);
  expect(observedUris).toEqual([uri]);
});

test('finds a thumbnail after a restart with a new documents path', async () => {
  const files = new Map();
  const createStorage = (rootUri) => ({
    ...createFakeFileStorage(),
    documents: createMemoryDirectory({ rootUri, files }),
  });
  const oldLibrary = await loadImageLibrary(createStorage('file:///old'));
  const drawing = await oldLibrary.drawingStore.saveDrawing(createDotDrawing());
  await oldLibrary.drawingImages.loadThumbnailUri(createSummary(drawing));

  const { drawingImages, summary } = await loadImageLibrary(createStorage('file:///new'));

  expect(drawingImages.getThumbnailUri(summary)).toContain(`file:///new/${drawing.thumbnailPath}`);
});

test.each([
  ['strokes', { strokesKey: '2xabc' }],
  ['rotation', { rotationDeg: 0.5 }],
  ['horizontal flip', { flipH: true }],
  ['vertical flip', { flipV: true }],
  ['ink colour', { blotStyle: { ...blotStyle, colour: '#000000' } }],
  ['ink opacity', { blotStyle: { ...blotStyle, opacity: 0.84 } }],
  ['ink mode', { blotStyle: { ...blotStyle, mode: 'faint' } }],
  ['layer order', { blotLayer: 'above' }],
])('a change of %s makes the thumbnail stale', async (_, changes) => {
  const { drawingImages, summary } = await createLibraryWithThumbnail();
  expect(drawingImages.getThumbnailUri({ ...summary, ...changes })).toBeNull();
});

test('a new title keeps the thumbnail current', async () => {
  const { drawingImages, drawingStore, summary, uri } = await createLibraryWithThumbnail();
  await drawingStore.updateDrawing(summary.id, { title: 'Heron' });
  expect(drawingImages.getThumbnailUri(drawingStore.getSummary(summary.id))).toBe(uri);
});

test('a rewritten thumbnail has a new URI and the new pixels', async () => {
  const { fileStorage, drawingImages, drawingStore, summary, uri } =
    await createLibraryWithThumbnail();
  await drawingStore.updateDrawing(summary.id, { strokes: [createDotStroke('#0000ff')] });

  const newUri = await drawingImages.loadThumbnailUri(drawingStore.getSummary(summary.id));

  expect(newUri).not.toBe(uri);
  expect(await readThumbnailDotColour(fileStorage, summary)).toBe('#0000ff');
});

test.each([
  ['empty', () => ''],
  ['truncated', (bytes) => bytes.slice(0, bytes.length / 2)],
  ['headerless', (bytes) => bytes.slice(bytes.length / 2)],
])('rebuilds the %s file of a current thumbnail', async (_, damageBytes) => {
  const { fileStorage, drawingImages, summary } = await createLibraryWithThumbnail();
  const bytes = await drawingImages.readThumbnailBytes(summary);
  await fileStorage.documents.writeFile(summary.thumbnailPath, damageBytes(bytes));

  await drawingImages.loadThumbnailUri(summary);

  expect(await fileStorage.documents.readBytes(summary.thumbnailPath)).toHaveLength(bytes.length);
});

test('returns the thumbnail as a data URI when the disk is full', async () => {
  const { fileStorage, drawingImages, summary } = await createImageLibrary();
  fileStorage.setDiskFull(true);
  expect(await drawingImages.loadThumbnailUri(summary)).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

test('renders once for two concurrent requests', async () => {
  const { drawingImages, drawingStore, summary } = await createImageLibrary();
  const readDrawing = jest.spyOn(drawingStore, 'readDrawing');
  await Promise.all([summary, summary].map((entry) => drawingImages.loadThumbnailUri(entry)));
  expect(readDrawing).toHaveBeenCalledTimes(1);
});

test('does not read the drawing of a request that is aborted while it waits', async () => {
  const { drawingImages, drawingStore, summaries } = await createImageLibrary([
    createDotDrawing(),
    createDotDrawing(),
  ]);
  const readDrawing = jest.spyOn(drawingStore, 'readDrawing');
  const controller = new AbortController();
  drawingImages.subscribe(() => controller.abort());

  const [, secondResult] = await Promise.allSettled([
    drawingImages.loadThumbnailUri(summaries[0]),
    drawingImages.loadThumbnailUri(summaries[1], { signal: controller.signal }),
  ]);

  expect(secondResult.reason.name).toBe('AbortError');
  expect(readDrawing.mock.calls).toEqual([[summaries[0].id]]);
});

test("removes a deleted drawing's thumbnail", async () => {
  const { fileStorage, drawingStore, summary } = await createLibraryWithThumbnail();
  await drawingStore.deleteDrawing(summary.id);
  await yieldToEventLoop();
  expect(await fileStorage.documents.listFileNames('thumbnails')).toEqual([]);
});

test('removes at startup a thumbnail that outlived its drawing', async () => {
  const { fileStorage, summary } = await createLibraryWithThumbnail();
  await (await loadDrawingStore(fileStorage)).deleteDrawing(summary.id);

  const drawingStore = createDrawingStore({ fileStorage, createUuid: createTestUuid });
  createDrawingImages({ fileStorage, drawingStore });
  await drawingStore.loadLibrary();
  await yieldToEventLoop();

  expect(await fileStorage.documents.listFileNames('thumbnails')).toEqual([]);
});
