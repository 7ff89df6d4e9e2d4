import { createFakeFileStorage } from '../../dev/fakeFileStorage';
import { createConflictCopy, getHeadRevisionId } from '../../src/drawing/revisions';
import { createDrawingFixture, TEST_DATE } from '../support/fixtures/drawingFixtures';
import {
  appendStrokeFixture,
  createFileStorageWithDrawings,
  getDrawingPath,
  getListedIds,
  loadDrawingStore,
} from '../support/fixtures/drawingStoreFixtures';
import { createTestUuid } from '../support/uuids';

beforeEach(() => jest.useFakeTimers({ now: TEST_DATE }));
afterEach(() => jest.useRealTimers());

async function loadStoreWithDrawing(overrides) {
  const drawing = createDrawingFixture(overrides);
  const fileStorage = await createFileStorageWithDrawings([drawing]);
  const store = await loadDrawingStore(fileStorage);
  return { store, fileStorage, drawing: await store.readDrawing(drawing.id) };
}

async function readStoredJson(fileStorage, drawing) {
  return JSON.parse(await fileStorage.documents.readText(getDrawingPath(drawing)));
}

/** Returns `drawing` as another device saved it at `updatedAt`, with one more stroke. */
function createRemoteEdit(drawing, updatedAt) {
  const revisionIds = [...drawing.revisionIds, createTestUuid()];
  return { ...appendStrokeFixture(drawing, { tool: 'crayon' }), revisionIds, updatedAt };
}

describe('saveDrawing', () => {
  test('stores a drawing that reads back equal after a restart', async () => {
    const fileStorage = createFakeFileStorage();
    const store = await loadDrawingStore(fileStorage);

    const savedDrawing = await store.saveDrawing(
      createDrawingFixture({ revisionIds: [], title: '猫 "1"' }),
    );

    const restartedStore = await loadDrawingStore(fileStorage);
    expect(await restartedStore.readDrawing(savedDrawing.id)).toEqual(savedDrawing);
  });

  test('appends one revision', async () => {
    const { store, drawing } = await loadStoreWithDrawing();

    const savedDrawing = await store.saveDrawing(appendStrokeFixture(drawing));

    expect(savedDrawing.revisionIds).toEqual([...drawing.revisionIds, expect.any(String)]);
  });

  test.each([
    ['the clock', '2020-01-01T00:00:00.000Z', TEST_DATE.toISOString()],
    ['1 ms later when the clock is behind', '2030-01-01T00:00:00.000Z', '2030-01-01T00:00:00.001Z'],
  ])('sets updatedAt to %s', async (_description, updatedAt, expectedUpdatedAt) => {
    const { store, drawing } = await loadStoreWithDrawing({ updatedAt });

    const savedDrawing = await store.saveDrawing(appendStrokeFixture(drawing));

    expect(savedDrawing.updatedAt).toBe(expectedUpdatedAt);
  });

  test('keeps an edit of a drawing that has the largest valid updatedAt', async () => {
    const { store, drawing } = await loadStoreWithDrawing({
      updatedAt: '9999-12-31T23:59:59.999Z',
    });

    await store.saveDrawing(appendStrokeFixture(drawing));

    expect(store.getState().summaries).toContainEqual(expect.objectContaining({ strokeCount: 2 }));
  });

  test('makes no revision when nothing changed', async () => {
    const { store, drawing } = await loadStoreWithDrawing();

    const savedDrawing = await store.saveDrawing({ ...drawing, strokes: [...drawing.strokes] });

    expect(savedDrawing.revisionIds).toEqual(drawing.revisionIds);
  });

  test('rejects a drawing that fails the schema and keeps the stored one', async () => {
    const { store, fileStorage, drawing } = await loadStoreWithDrawing();

    await expect(store.saveDrawing(appendStrokeFixture(drawing, { size: 81 }))).rejects.toThrow(
      'strokes.1',
    );

    expect(await readStoredJson(fileStorage, drawing)).toEqual(drawing);
  });

  test('keeps a version downloaded meanwhile as a conflict copy', async () => {
    const { store, drawing } = await loadStoreWithDrawing();
    const remoteEdit = createRemoteEdit(drawing, '2030-01-01T00:00:00.000Z');
    await store.mergeRemoteDrawing(drawing.id, remoteEdit);

    const savedDrawing = await store.saveDrawing(appendStrokeFixture(drawing));

    expect((await store.readDrawing(drawing.id)).strokes).toEqual(savedDrawing.strokes);
    expect(await store.readDrawing(getHeadRevisionId(remoteEdit))).toMatchObject({
      syncState: 'conflict',
      strokes: remoteEdit.strokes,
    });
  });
});

describe('summaries', () => {
  test('are ordered by createdAt, newest first, whatever the order of saves', async () => {
    const store = await loadDrawingStore();
    const [oldest, middle, newest] = [1, 2, 3].map((day) =>
      createDrawingFixture({ creationDate: new Date(2027, 0, day) }),
    );

    for (const drawing of [middle, newest, oldest]) await store.saveDrawing(drawing);
    await store.updateDrawing(middle.id, { title: 'Heron' });

    expect(getListedIds(store)).toEqual([newest.id, middle.id, oldest.id]);
  });

  test('omit a drawing that was undone to no strokes', async () => {
    const { store, drawing } = await loadStoreWithDrawing();

    await store.saveDrawing({ ...drawing, strokes: [] });

    expect(getListedIds(store)).toEqual([]);
  });

  test('do not notify subscribers when a drawing is only read', async () => {
    const { store, drawing } = await loadStoreWithDrawing();
    const listener = jest.fn();
    store.subscribe(listener);

    await store.readDrawing(drawing.id);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('updateDrawing', () => {
  test('applies concurrent updates in order, without a conflict copy', async () => {
    const { store, drawing } = await loadStoreWithDrawing();

    await Promise.all(['H', 'He'].map((title) => store.updateDrawing(drawing.id, { title })));

    expect(store.getState().summaries).toMatchObject([{ title: 'He' }]);
  });

  test('turns a conflict copy into an ordinary drawing', async () => {
    const { store, drawing } = await loadStoreWithDrawing({ syncState: 'conflict' });

    await store.updateDrawing(drawing.id, { syncState: 'local' });

    expect(store.getState().summaries).toMatchObject([{ syncState: 'local' }]);
  });
});

describe('deleteDrawing', () => {
  test('keeps a record without strokes or title', async () => {
    const { store, fileStorage, drawing } = await loadStoreWithDrawing({ title: 'Heron' });

    await store.deleteDrawing(drawing.id);

    const record = await readStoredJson(fileStorage, drawing);
    expect(record).toMatchObject({ deleted: true, strokes: [], title: '' });
    expect(record.revisionIds).toHaveLength(2);
  });

  test('makes the drawing read as missing', async () => {
    const { store, drawing } = await loadStoreWithDrawing();

    await store.deleteDrawing(drawing.id);

    await expect(store.readDrawing(drawing.id)).rejects.toMatchObject({ code: 'missing' });
  });
});

describe('a conflict copy whose version was continued', () => {
  async function loadStoreWithSupersededCopy() {
    const { store, fileStorage, drawing } = await loadStoreWithDrawing();
    const losingEdit = createRemoteEdit(drawing, '2028-01-01T00:00:00.000Z');
    const winningEdit = createRemoteEdit(drawing, '2029-01-01T00:00:00.000Z');
    const continuedEdit = createRemoteEdit(losingEdit, '2030-01-01T00:00:00.000Z');
    for (const edit of [losingEdit, winningEdit, continuedEdit]) {
      await store.mergeRemoteDrawing(drawing.id, edit);
    }
    const [hiddenId, visibleId] = [losingEdit, winningEdit].map(getHeadRevisionId);
    return { store, fileStorage, drawing, hiddenId, visibleId };
  }

  test('is hidden', async () => {
    const { store, drawing, visibleId } = await loadStoreWithSupersededCopy();

    expect(getListedIds(store)).toEqual([drawing.id, visibleId].sort());
  });

  test('stays hidden when the index is rebuilt', async () => {
    const { store, fileStorage } = await loadStoreWithSupersededCopy();
    await fileStorage.documents.removeFile('index/summaries.json');

    const restartedStore = await loadDrawingStore(fileStorage);

    expect(getListedIds(restartedStore)).toEqual(getListedIds(store));
  });

  test('is deleted with the drawing that supersedes it, unlike a visible copy', async () => {
    const { store, fileStorage, drawing, hiddenId, visibleId } =
      await loadStoreWithSupersededCopy();

    await store.deleteDrawing(drawing.id);

    const hiddenRecord = await readStoredJson(fileStorage, { id: hiddenId });
    expect(hiddenRecord).toMatchObject({ deleted: true, strokes: [] });
    expect(getListedIds(store)).toEqual([visibleId]);
  });
});

describe('a conflict copy stored before its winner', () => {
  async function loadStoreWithDuplicate() {
    const drawing = createDrawingFixture({ revisionIds: [createTestUuid(), createTestUuid()] });
    const conflictCopy = createConflictCopy(drawing);
    const store = await loadDrawingStore(
      await createFileStorageWithDrawings([drawing, conflictCopy]),
    );
    return { store, drawing, conflictCopy };
  }

  test('is hidden while the drawing still holds the same version', async () => {
    const { store, drawing } = await loadStoreWithDuplicate();

    expect(getListedIds(store)).toEqual([drawing.id]);
  });

  test('is listed once the winner replaces that version', async () => {
    const { store, drawing, conflictCopy } = await loadStoreWithDuplicate();
    const winner = createRemoteEdit(
      { ...drawing, revisionIds: drawing.revisionIds.slice(0, 1) },
      '2030-01-01T00:00:00.000Z',
    );

    await store.mergeRemoteDrawing(drawing.id, winner);

    expect(getListedIds(store)).toEqual([drawing.id, conflictCopy.id].sort());
  });
});

test('markDrawingSynced leaves a drawing that was edited since the upload', async () => {
  const { store, drawing } = await loadStoreWithDrawing();
  await store.saveDrawing(appendStrokeFixture(drawing));

  await store.markDrawingSynced(drawing.id, getHeadRevisionId(drawing));

  expect(store.getSummary(drawing.id).syncState).toBe('local');
});
