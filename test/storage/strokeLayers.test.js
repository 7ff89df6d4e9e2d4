/** The stroke layer cache, through createDrawingImages. */
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { renderStrokeLayer } from '../../src/rendering/renderStrokeLayer';
import { yieldToEventLoop } from '../../src/scheduling/yieldToEventLoop';
import {
  DOT_COLOUR,
  createDotDrawing,
  createDotStroke,
  createImageLibrary,
  getDotPixel,
  loadImageLibrary,
} from '../support/fixtures/imageFixtures';
import { findDifferenceRect, getColour, readBitmap } from '../support/rendering/bitmaps';

const DIRECTORY_PATH = 'stroke-layers';

beforeAll(loadRenderingAssets);

async function createLibraryWithLayer() {
  const drawing = createDotDrawing();
  const library = await createImageLibrary([drawing]);
  const strokeLayer = await renderStrokeLayer(drawing.strokes);
  const storePromise = library.drawingImages.storeImages(drawing, strokeLayer);
  // The Canvas disposes its image without waiting.
  strokeLayer.dispose();
  await storePromise;
  return library;
}

function readLayerDotColour(image) {
  const bitmap = readBitmap(image);
  return getColour(bitmap, getDotPixel(bitmap));
}

/** Returns an image that holds every valid pair of a premultiplied channel and an alpha. */
function createAllAlphasImage() {
  const size = 256;
  const pixels = new Uint8Array(size * size * 4).map((_, offset) => {
    const alpha = offset >> 10;
    return offset % 4 === 3 ? alpha : Math.min(alpha, (offset >> 2) % size);
  });
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const imageInfo = { width: size, height: size, ...format };
  return Skia.Image.MakeImage(imageInfo, Skia.Data.fromBytes(pixels), size * 4);
}

test('reads back every translucent pixel value unchanged after a restart', async () => {
  const drawing = createDotDrawing();
  const { fileStorage, drawingImages, summary } = await createImageLibrary([drawing]);
  const image = createAllAlphasImage();
  await drawingImages.storeImages(drawing, image);

  const restartedLibrary = await loadImageLibrary(fileStorage);
  const cachedImage = await restartedLibrary.drawingImages.readCachedStrokeLayer(summary);

  expect(findDifferenceRect(readBitmap(cachedImage), readBitmap(image))).toBeNull();
});

test('storeImages also makes the thumbnail current', async () => {
  const { drawingImages, summary } = await createLibraryWithLayer();
  expect(drawingImages.getThumbnailUri(summary)).toContain(summary.thumbnailPath);
});

test('storeImages writes nothing for a drawing that was only viewed', async () => {
  const { fileStorage } = await createLibraryWithLayer();
  const { drawingImages, drawingStore, summary } = await loadImageLibrary(fileStorage);
  const strokeLayer = await drawingImages.readCachedStrokeLayer(summary);
  const writeLayer = jest.spyOn(fileStorage.cache, 'writeFile');
  const writeThumbnail = jest.spyOn(fileStorage.documents, 'writeFile');

  await drawingImages.storeImages(await drawingStore.readDrawing(summary.id), strokeLayer);

  expect([...writeLayer.mock.calls, ...writeThumbnail.mock.calls]).toHaveLength(0);
});

test('loads a cached layer without reading the drawing', async () => {
  const { fileStorage } = await createLibraryWithLayer();
  const { drawingImages, drawingStore, summary } = await loadImageLibrary(fileStorage);
  const readDrawing = jest.spyOn(drawingStore, 'readDrawing');
  expect(readLayerDotColour(await drawingImages.loadStrokeLayer(summary))).toBe(DOT_COLOUR);
  expect(readDrawing).not.toHaveBeenCalled();
});

test('reports the progress of a render to a second request that waits for it', async () => {
  const { drawingImages, summary } = await createImageLibrary();
  const onProgress = jest.fn();
  await Promise.all([
    drawingImages.loadStrokeLayer(summary),
    drawingImages.loadStrokeLayer(summary, { onProgress }),
  ]);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('returns no cached layer for other strokes', async () => {
  const { drawingImages, summary } = await createLibraryWithLayer();
  expect(await drawingImages.readCachedStrokeLayer({ ...summary, strokesKey: '2xabc' })).toBeNull();
});

test('keeps one file for a drawing whose strokes changed', async () => {
  const { fileStorage, drawingImages, drawingStore, summary } = await createLibraryWithLayer();
  await drawingStore.updateDrawing(summary.id, { strokes: [createDotStroke('#0000ff')] });
  const newSummary = drawingStore.getSummary(summary.id);

  await drawingImages.loadStrokeLayer(newSummary);

  expect(await fileStorage.cache.listFileNames(DIRECTORY_PATH)).toEqual([
    expect.stringContaining(newSummary.strokesKey),
  ]);
});

test('treats a truncated file as missing', async () => {
  const { fileStorage } = await createLibraryWithLayer();
  const [fileName] = await fileStorage.cache.listFileNames(DIRECTORY_PATH);
  const path = `${DIRECTORY_PATH}/${fileName}`;
  await fileStorage.cache.writeFile(path, (await fileStorage.cache.readBytes(path)).slice(0, -100));

  const { drawingImages, summary } = await loadImageLibrary(fileStorage);

  expect(await drawingImages.readCachedStrokeLayer(summary)).toBeNull();
});

test('still returns a rendered layer when the disk is full', async () => {
  const { fileStorage, drawingImages, summary } = await createImageLibrary();
  fileStorage.setDiskFull(true);
  expect(readLayerDotColour(await drawingImages.loadStrokeLayer(summary))).toBe(DOT_COLOUR);
});

test('evicts the oldest files rather than exceed 100 MB', async () => {
  const { fileStorage, drawingImages, summary } = await createImageLibrary();
  const content = new Uint8Array(25_000_000);
  for (const fileName of ['d.png', 'c.png', 'b.png', 'a.png']) {
    await fileStorage.cache.writeFile(`${DIRECTORY_PATH}/${fileName}`, content);
  }

  await drawingImages.loadStrokeLayer(summary);

  expect(await fileStorage.cache.listFileNames(DIRECTORY_PATH)).toEqual([
    'c.png',
    'b.png',
    'a.png',
    expect.stringContaining(summary.id),
  ]);
});

test("removes a deleted drawing's layer from the disk and from memory", async () => {
  const { fileStorage, drawingImages, drawingStore, summary } = await createLibraryWithLayer();
  await drawingStore.deleteDrawing(summary.id);
  await yieldToEventLoop();
  expect(await fileStorage.cache.listFileNames(DIRECTORY_PATH)).toEqual([]);
  expect(await drawingImages.readCachedStrokeLayer(summary)).toBeNull();
});

test('stores a layer that another replaces in memory before it is encoded', async () => {
  const drawings = [createDotDrawing(), createDotDrawing({ colour: '#0000ff' })];
  const { drawingImages, drawingStore } = await createImageLibrary(drawings);
  const layers = await Promise.all(drawings.map(({ strokes }) => renderStrokeLayer(strokes)));

  await Promise.all(
    drawings.map((drawing, index) => drawingImages.storeImages(drawing, layers[index])),
  );

  const summary = drawingStore.getSummary(drawings[0].id);
  expect(readLayerDotColour(await drawingImages.readCachedStrokeLayer(summary))).toBe(DOT_COLOUR);
});
