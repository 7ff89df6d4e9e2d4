/** Devices that run the real drawing store and sync engine on a fake clock, without the UI. */
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { createFakeFileStorage } from '../../../dev/fakeFileStorage';
import { createFakeNetwork } from '../../../dev/fakeNetwork';
import { createLifecycleStore } from '../../../src/runtime/createLifecycleStore';
import { createSyncEngine } from '../../../src/sync/createSyncEngine';
import { appendStrokeFixture, loadDrawingStore } from '../fixtures/drawingStoreFixtures';

export const BLANK_THUMBNAIL = Uint8Array.of(0);

/** A thumbnail is one byte, the stroke count, and exists while `isRendered` is true. */
function createFakeDrawingImages() {
  const images = {
    isRendered: true,
    getThumbnailUri: (summary) => (images.isRendered ? summary.thumbnailPath : null),
    readThumbnailBytes: async (summary) =>
      images.isRendered ? Uint8Array.of(summary.strokeCount) : null,
    createBlankThumbnailBytes: () => BLANK_THUMBNAIL,
  };
  return images;
}

/** Resolves once the launch pass has done all it can without the clock advancing. */
export async function startDevice({
  cloudStorage,
  fileStorage = createFakeFileStorage(),
  network = createFakeNetwork(),
  createUuid,
}) {
  const dependencies = {
    cloudStorage,
    fileStorage,
    network,
    drawingStore: await loadDrawingStore(fileStorage, createUuid),
    drawingImages: createFakeDrawingImages(),
    lifecycleStore: createLifecycleStore(),
  };
  const syncEngine = createSyncEngine(dependencies);
  const stopSync = syncEngine.startSync();
  await flushMicrotasks();
  return { ...dependencies, syncEngine, stopSync };
}

/** Adds a stroke to the stored drawing and resolves to the saved revision. */
export async function saveNewStroke({ drawingStore }, drawingId, strokeOptions) {
  const drawing = await drawingStore.readDrawing(drawingId);
  return drawingStore.saveDrawing(appendStrokeFixture(drawing, strokeOptions));
}

export function readListedDrawings({ drawingStore }) {
  return Promise.all(
    drawingStore.getState().summaries.map(({ id }) => drawingStore.readDrawing(id)),
  );
}

export function setRemoteDrawing(cloudStorage, drawing, modifiedAt) {
  cloudStorage.setFile(`${drawing.id}.json`, JSON.stringify(drawing), modifiedAt);
}

export function getRemoteContent(cloudStorage, fileName) {
  return cloudStorage.getFiles().get(fileName)?.content;
}

export function getRemoteDrawing(cloudStorage, drawingId) {
  return JSON.parse(getRemoteContent(cloudStorage, `${drawingId}.json`) ?? null);
}

/** Returns an array that receives each later file call, as "readFile <fileName>". */
export function recordCloudCalls(cloudStorage) {
  const calls = [];
  for (const methodName of ['listFiles', 'readFile', 'writeFile', 'removeFile']) {
    const callMethod = cloudStorage[methodName];
    cloudStorage[methodName] = (fileName, content) => {
      calls.push(fileName ? `${methodName} ${fileName}` : methodName);
      return callMethod(fileName, content);
    };
  }
  return calls;
}
