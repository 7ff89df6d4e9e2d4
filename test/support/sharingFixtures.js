/** Builders for drawings that are easy to recognize in an image, and for their image caches. */
import { PAGE_SIZE } from '../../src/drawing/constants';
import { createDrawingImages } from '../../src/storage/createDrawingImages';
import { createFileStorageWithDrawings, loadDrawingStore } from './drawingStoreFixtures';
import { createDrawingFixture, createStrokeFixture } from './fixtures';

/** In page units, in the top left corner, which no blot reaches. */
export const DOT_POINT = { x: 60, y: 60 };
export const DOT_COLOUR = '#ff0000';

export function createDotStroke(colour = DOT_COLOUR) {
  const points = { start: DOT_POINT, end: DOT_POINT, pointCount: 1 };
  return createStrokeFixture({ ...points, tool: 'monoline', size: 80, colour });
}

/** Returns a drawing whose only stroke is a large dot at DOT_POINT. */
export function createDotDrawing({ colour, ...overrides } = {}) {
  return createDrawingFixture({ strokes: [createDotStroke(colour)], ...overrides });
}

/** Returns the pixel of DOT_POINT on a page that is drawn in `pageRect`. */
export function getDotPixel({ x = 0, y = 0, width }) {
  return { x: x + (DOT_POINT.x * width) / PAGE_SIZE, y: y + (DOT_POINT.y * width) / PAGE_SIZE };
}

/** A second call with the same `fileStorage` is a restart. */
export async function loadImageLibrary(fileStorage) {
  const drawingStore = await loadDrawingStore(fileStorage);
  const drawingImages = createDrawingImages({ fileStorage, drawingStore });
  await drawingImages.loadThumbnails();
  const { summaries } = drawingStore.getState();
  return { fileStorage, drawingStore, drawingImages, summaries, summary: summaries[0] };
}

export async function createImageLibrary(drawings = [createDotDrawing()]) {
  return loadImageLibrary(await createFileStorageWithDrawings(drawings));
}
