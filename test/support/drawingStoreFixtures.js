/** Builders for a loaded drawing store and the files under it. */
import { randomUUID } from 'node:crypto';
import { createFakeFileStorage } from '../../dev/fakeFileStorage';
import { createDrawingStore } from '../../src/storage/createDrawingStore';
import { createStrokeFixture } from './fixtures';

export function getDrawingPath({ id }) {
  return `drawings/${id}.json`;
}

export async function createFileStorageWithDrawings(drawings) {
  const fileStorage = createFakeFileStorage();
  for (const drawing of drawings) {
    await fileStorage.documents.writeFile(getDrawingPath(drawing), JSON.stringify(drawing));
  }
  return fileStorage;
}

/** A second call with the same `fileStorage` is a restart. */
export async function loadDrawingStore(
  fileStorage = createFakeFileStorage(),
  createUuid = randomUUID,
) {
  const drawingStore = createDrawingStore({ fileStorage, createUuid });
  await drawingStore.loadLibrary();
  return drawingStore;
}

export function appendStroke(drawing, strokeOptions) {
  return { ...drawing, strokes: [...drawing.strokes, createStrokeFixture(strokeOptions)] };
}

export function getListedIds(drawingStore) {
  return drawingStore.getState().summaries.map(({ id }) => id);
}
