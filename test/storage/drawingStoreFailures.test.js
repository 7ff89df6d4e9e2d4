import { createFakeFileStorage } from '../../dev/fakeFileStorage';
import { MAX_FILE_BYTE_COUNT } from '../../src/drawing/drawingFormat';
import { createDrawingFixture, TEST_DATE } from '../support/fixtures/drawingFixtures';
import {
  appendStrokeFixture,
  createFileStorageWithDrawings,
  getDrawingPath,
  getListedIds,
  loadDrawingStore,
} from '../support/fixtures/drawingStoreFixtures';
import { createKillableFileStorage } from '../support/services/createKillableFileStorage';
import { createTestUuid } from '../support/uuids';

beforeEach(() => jest.useFakeTimers({ now: TEST_DATE }));
afterEach(() => jest.useRealTimers());

describe('a kill during a save and the index write after it', () => {
  // Journal entry 0-1, temporary file 2-3, move 4-5, index 6-9, journal removal 10.
  const KILL_STEPS = Array.from({ length: 12 }, (_, step) => step);
  const FIRST_STEP_WITHOUT_OLD_FILE = 5;
  const FIRST_STEP_WITH_WHOLE_TEMPORARY_FILE = 4;

  async function saveAndRestart({ fileStorage, drawing, killStep }) {
    const killableStorage = createKillableFileStorage(fileStorage);
    const store = await loadDrawingStore(killableStorage);
    const killPromise = killableStorage.killAfterSteps(killStep);
    await Promise.race([killPromise, store.saveDrawing(drawing).then(store.writeIndex)]);
    return loadDrawingStore(fileStorage);
  }

  test.each(KILL_STEPS)('after %i steps leaves the old or the new version', async (killStep) => {
    const oldVersion = createDrawingFixture();
    const newVersion = appendStrokeFixture(oldVersion);
    const fileStorage = await createFileStorageWithDrawings([oldVersion]);

    const store = await saveAndRestart({ fileStorage, drawing: newVersion, killStep });

    const { strokes } = killStep < FIRST_STEP_WITHOUT_OLD_FILE ? oldVersion : newVersion;
    expect(store.getState()).toMatchObject({
      summaries: [{ strokeCount: strokes.length }],
      unreadableFiles: [],
    });
    expect((await store.readDrawing(oldVersion.id)).strokes).toEqual(strokes);
  });

  test.each(KILL_STEPS)('after %i steps leaves a new drawing whole or absent', async (killStep) => {
    const drawing = createDrawingFixture({ revisionIds: [] });
    const fileStorage = createFakeFileStorage();

    const store = await saveAndRestart({ fileStorage, drawing, killStep });

    const expectedIds = killStep < FIRST_STEP_WITH_WHOLE_TEMPORARY_FILE ? [] : [drawing.id];
    expect(getListedIds(store)).toEqual(expectedIds);
    expect(await fileStorage.documents.listFileNames('drawings')).toHaveLength(expectedIds.length);
  });
});

describe('a kill while a concurrent remote version replaces the local one', () => {
  // The conflict copy and the remote version take 6 steps each.
  const KILL_STEPS = Array.from({ length: 13 }, (_, step) => step);

  test.each(KILL_STEPS)('after %i steps lists the local version once', async (killStep) => {
    const localVersion = createDrawingFixture({ title: 'Local' });
    const remoteVersion = createDrawingFixture({
      id: localVersion.id,
      updatedAt: '2027-02-01T00:00:00.000Z',
    });
    const rootRevisionId = createTestUuid();
    localVersion.revisionIds.unshift(rootRevisionId);
    remoteVersion.revisionIds.unshift(rootRevisionId);
    const fileStorage = await createFileStorageWithDrawings([localVersion]);
    const killableStorage = createKillableFileStorage(fileStorage);
    const store = await loadDrawingStore(killableStorage);

    const killPromise = killableStorage.killAfterSteps(killStep);
    await Promise.race([killPromise, store.mergeRemoteDrawing(localVersion.id, remoteVersion)]);

    const { summaries } = (await loadDrawingStore(fileStorage)).getState();
    expect(summaries.filter(({ title }) => title === 'Local')).toHaveLength(1);
  });
});

describe('a full disk', () => {
  async function loadStoreOnFullDisk() {
    const drawing = createDrawingFixture();
    const fileStorage = await createFileStorageWithDrawings([drawing]);
    fileStorage.setDiskFull(true);
    return { store: await loadDrawingStore(fileStorage), fileStorage, drawing };
  }

  test('does not prevent a launch', async () => {
    const { store, drawing } = await loadStoreOnFullDisk();

    expect(store.getState()).toMatchObject({ status: 'ready', summaries: [{ id: drawing.id }] });
  });

  test('rejects a save and leaves the last good file intact', async () => {
    const fileStorage = createFakeFileStorage();
    const store = await loadDrawingStore(fileStorage);
    const savedDrawing = await store.saveDrawing(createDrawingFixture());
    fileStorage.setDiskFull(true);

    await expect(store.saveDrawing(appendStrokeFixture(savedDrawing))).rejects.toThrow('ENOSPC');

    const restartedStore = await loadDrawingStore(fileStorage);
    expect(await restartedStore.readDrawing(savedDrawing.id)).toEqual(savedDrawing);
  });

  test('allows the retry once there is space, without a conflict copy', async () => {
    const { store, fileStorage, drawing } = await loadStoreOnFullDisk();
    await expect(store.saveDrawing(appendStrokeFixture(drawing))).rejects.toThrow('ENOSPC');
    fileStorage.setDiskFull(false);

    await store.saveDrawing(appendStrokeFixture(drawing));

    expect(store.getState().summaries).toMatchObject([{ id: drawing.id, strokeCount: 2 }]);
  });
});

describe.each([
  ['a truncated', 'damaged', (text) => text.slice(0, -20)],
  ['an empty', 'damaged', () => ''],
  ['an oversized', 'oversized', (text) => text.padEnd(MAX_FILE_BYTE_COUNT + 1)],
  ['a newer', 'newerFormat', (text) => text.replace('"formatVersion":1', '"formatVersion":2')],
])('%s file', (_description, errorCode, corruptText) => {
  async function loadStoreWithInvalidFile() {
    const [validDrawing, invalidDrawing] = [createDrawingFixture(), createDrawingFixture()];
    const fileStorage = await createFileStorageWithDrawings([validDrawing]);
    const text = corruptText(JSON.stringify(invalidDrawing));
    await fileStorage.documents.writeFile(getDrawingPath(invalidDrawing), text);
    const store = await loadDrawingStore(fileStorage);
    return { store, fileStorage, validDrawing, invalidDrawing, text };
  }

  test(`is reported by name as ${errorCode}`, async () => {
    const { store, invalidDrawing } = await loadStoreWithInvalidFile();

    const fileName = `${invalidDrawing.id}.json`;
    expect(store.getState().unreadableFiles).toEqual([{ fileName, errorCode }]);
    await expect(store.readDrawing(invalidDrawing.id)).rejects.toMatchObject({ code: errorCode });
  });

  test('blocks no other drawing', async () => {
    const { store, validDrawing } = await loadStoreWithInvalidFile();

    expect(getListedIds(store)).toEqual([validDrawing.id]);
    expect(await store.readDrawing(validDrawing.id)).toEqual(validDrawing);
  });

  test('is untouched by a save, which is kept as a conflict copy', async () => {
    const { store, fileStorage, invalidDrawing, text } = await loadStoreWithInvalidFile();

    await store.saveDrawing(appendStrokeFixture(invalidDrawing));

    expect(await fileStorage.documents.readText(getDrawingPath(invalidDrawing))).toBe(text);
    expect(store.getState().summaries).toContainEqual(
      expect.objectContaining({ syncState: 'conflict', strokeCount: 2 }),
    );
  });
});

test('a file that the system cannot access does not prevent a launch', async () => {
  const drawings = [createDrawingFixture(), createDrawingFixture()];
  const fileStorage = await createFileStorageWithDrawings(drawings);
  jest.spyOn(fileStorage.documents, 'getFileInfo').mockRejectedValueOnce(new Error('EACCES'));

  const store = await loadDrawingStore(fileStorage);

  expect(store.getState()).toMatchObject({
    summaries: [{ id: drawings[1].id }],
    unreadableFiles: [{ fileName: `${drawings[0].id}.json`, errorCode: 'inaccessible' }],
  });
});

test('a drawing is listed again once a failed read succeeds', async () => {
  const drawing = createDrawingFixture();
  const fileStorage = await createFileStorageWithDrawings([drawing]);
  await loadDrawingStore(fileStorage);
  const store = await loadDrawingStore(fileStorage);
  jest.spyOn(fileStorage.documents, 'readText').mockRejectedValueOnce(new Error('EIO'));
  await expect(store.readDrawing(drawing.id)).rejects.toMatchObject({ code: 'damaged' });

  await store.readDrawing(drawing.id);

  expect(store.getState()).toMatchObject({ summaries: [{ id: drawing.id }], unreadableFiles: [] });
});

test('verifyIndex reports a file that the system cannot access, and checks the rest', async () => {
  const drawings = [createDrawingFixture(), createDrawingFixture()];
  const fileStorage = await createFileStorageWithDrawings(drawings);
  const store = await loadDrawingStore(fileStorage);
  jest.spyOn(fileStorage.documents, 'getFileInfo').mockRejectedValue(new Error('EACCES'));

  await store.verifyIndex();

  expect(store.getState().unreadableFiles).toMatchObject([
    { errorCode: 'inaccessible' },
    { errorCode: 'inaccessible' },
  ]);
});

test('a journal entry that cannot be removed fails neither writeIndex nor a launch', async () => {
  const fileStorage = await createFileStorageWithDrawings([]);
  const store = await loadDrawingStore(fileStorage);
  const { id } = await store.saveDrawing(createDrawingFixture());
  jest.spyOn(fileStorage.documents, 'removeFile').mockRejectedValue(new Error('EIO'));

  await store.writeIndex();

  expect(getListedIds(await loadDrawingStore(fileStorage))).toEqual([id]);
});
