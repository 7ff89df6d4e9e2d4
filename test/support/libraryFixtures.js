/** Builders for a library as earlier use leaves it: indexed, with current thumbnails. */
import { getBlotNumber } from '../../src/blot/getBlotNumber';
import { getDayStart } from '../../src/calendar/dayKeys';
import { createThumbnailCache } from '../../src/storage/images/createThumbnailCache';
import { encodeThumbnail } from '../../src/storage/images/thumbnailFormat';
import { renderImage } from '../../src/rendering/renderImage';
import { createTestServices } from './createTestServices';
import { loadDrawingStore } from './drawingStoreFixtures';
import { createDrawingFixture } from './fixtures';
import { renderApp, storeDrawings } from './renderApp';

/** Returns a drawing of the blot of `dayKey`, made on that day. */
export function createDayDrawing(dayKey, overrides) {
  const blot = { blotNumber: getBlotNumber(dayKey) };
  return createDrawingFixture({ blot, creationDate: getDayStart(dayKey), ...overrides });
}

/** The thumbnails are blank: rendering real ones would take most of a test's time. */
export async function storeLibrary(services, drawings) {
  // Indexing yields on timers, and an earlier test may have left fake ones installed.
  jest.useRealTimers();
  await storeDrawings(services, drawings);
  const drawingStore = await loadDrawingStore(services.fileStorage);
  const thumbnailCache = createThumbnailCache(services.fileStorage.documents);
  const thumbnailBytes = encodeThumbnail(renderImage({ width: 1, height: 1 }, () => {}));
  for (const summary of drawingStore.getState().summaries) {
    await thumbnailCache.writeBytes(summary, thumbnailBytes);
  }
}

/** Takes the options of `renderApp`. */
export async function renderLibrary(
  drawings,
  { services = createTestServices(), ...options } = {},
) {
  await storeLibrary(services, drawings);
  return renderApp({ services, ...options });
}
