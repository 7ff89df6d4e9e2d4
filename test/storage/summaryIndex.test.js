import { createDrawingStore } from '../../src/storage/createDrawingStore';
import { createDrawingFixture, TEST_DATE } from '../support/fixtures/drawingFixtures';
import {
  appendStrokeFixture,
  createFileStorageWithDrawings,
  getDrawingPath,
  getListedIds,
  loadDrawingStore,
} from '../support/fixtures/drawingStoreFixtures';
import { createTestUuid } from '../support/uuids';

const INDEX_PATH = 'index/summaries.json';

beforeEach(() => jest.useFakeTimers({ now: TEST_DATE }));
afterEach(() => jest.useRealTimers());

async function createIndexedLibrary(drawingCount) {
  const drawings = Array.from({ length: drawingCount }, () => createDrawingFixture());
  const fileStorage = await createFileStorageWithDrawings(drawings);
  const store = await loadDrawingStore(fileStorage);
  return { store, fileStorage, documents: fileStorage.documents, drawings };
}

function getPaths(spy) {
  return spy.mock.calls.map(([path]) => path);
}

test('a launch with 3,650 drawings reads only the index, and no file metadata', async () => {
  const { fileStorage, documents } = await createIndexedLibrary(3650);
  const readText = jest.spyOn(documents, 'readText');
  const getFileInfo = jest.spyOn(documents, 'getFileInfo');

  const store = await loadDrawingStore(fileStorage);

  expect(store.getState().summaries).toHaveLength(3650);
  expect(getPaths(readText)).toEqual([INDEX_PATH]);
  expect(getFileInfo).not.toHaveBeenCalled();
});

test('a launch rereads only the drawings saved since the index was written', async () => {
  const { store, fileStorage, documents, drawings } = await createIndexedLibrary(3);
  await store.saveDrawing(appendStrokeFixture(drawings[0]));
  await store.writeIndex();
  await store.saveDrawing(appendStrokeFixture(drawings[1]));
  const readText = jest.spyOn(documents, 'readText');

  const restartedStore = await loadDrawingStore(fileStorage);

  expect(getPaths(readText)).toEqual([INDEX_PATH, getDrawingPath(drawings[1])]);
  expect(restartedStore.getState().summaries).toEqual(store.getState().summaries);
});

test("a repeated autosave reads nothing and writes only that drawing's file", async () => {
  const { store, documents, drawings } = await createIndexedLibrary(10);
  const savedDrawing = await store.saveDrawing(appendStrokeFixture(drawings[0]));
  const readText = jest.spyOn(documents, 'readText');
  const writeFile = jest.spyOn(documents, 'writeFile');

  await store.saveDrawing(appendStrokeFixture(savedDrawing));

  expect(readText).not.toHaveBeenCalled();
  expect(getPaths(writeFile)).toEqual([`${getDrawingPath(savedDrawing)}.tmp`]);
});

test('a repeated autosave does not read the points of strokes that are already saved', async () => {
  const store = await loadDrawingStore();
  const drawing = createDrawingFixture();
  const getX = jest.fn(() => 100);
  Object.defineProperty(drawing.strokes[0].points[0], 'x', { get: getX });
  const savedDrawing = await store.saveDrawing(drawing);
  getX.mockClear();

  await store.saveDrawing(appendStrokeFixture(savedDrawing));

  expect(getX).not.toHaveBeenCalled();
});

test('writeIndex writes nothing when no drawing changed', async () => {
  const { store, documents } = await createIndexedLibrary(1);
  const writeFile = jest.spyOn(documents, 'writeFile');

  await store.writeIndex();

  expect(writeFile).not.toHaveBeenCalled();
});

test.each([
  ['truncated', '{"indexVersion":1,"summ'],
  ['of another version', '{"indexVersion":0,"summaries":[]}'],
  ['malformed', '{"indexVersion":1,"summaries":[null]}'],
])('an index that is %s is rebuilt', async (_description, indexText) => {
  const { store, fileStorage, documents } = await createIndexedLibrary(3);
  await documents.writeFile(INDEX_PATH, indexText);

  const restartedStore = await loadDrawingStore(fileStorage);

  expect(restartedStore.getState().summaries).toEqual(store.getState().summaries);
});

test('a lost index is rebuilt with progress', async () => {
  const { fileStorage, documents } = await createIndexedLibrary(3);
  await documents.removeFile(INDEX_PATH);
  const store = createDrawingStore({ fileStorage, createUuid: createTestUuid });
  const progressValues = new Set();
  store.subscribe(({ loadProgress }) => progressValues.add(loadProgress));

  await store.loadLibrary();

  expect([...progressValues]).toEqual([
    ...[0, 1, 2].map((completedCount) => ({ completedCount, totalCount: 3 })),
    null,
  ]);
  expect(store.getState().summaries).toHaveLength(3);
});

test('a launch follows files that were added and removed outside the app', async () => {
  const { fileStorage, documents, drawings } = await createIndexedLibrary(1);
  const addedDrawing = createDrawingFixture();
  await documents.removeFile(getDrawingPath(drawings[0]));
  await documents.writeFile(getDrawingPath(addedDrawing), JSON.stringify(addedDrawing));

  const store = await loadDrawingStore(fileStorage);

  expect(getListedIds(store)).toEqual([addedDrawing.id]);
});

test('verifyIndex corrects an index restored from an older backup', async () => {
  const { store, fileStorage, documents, drawings } = await createIndexedLibrary(2);
  const oldIndexText = await documents.readText(INDEX_PATH);
  await store.updateDrawing(drawings[0].id, { title: 'Heron' });
  await store.writeIndex();
  await documents.writeFile(INDEX_PATH, oldIndexText);
  const restartedStore = await loadDrawingStore(fileStorage);

  await restartedStore.verifyIndex();

  expect(restartedStore.getState().summaries).toEqual(store.getState().summaries);
});
