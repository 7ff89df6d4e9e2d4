import { createFakeCloudStorage } from '../../dev/fakeCloudStorage';
import { MAX_FILE_BYTE_COUNT } from '../../src/drawing/drawingFormat';
import { POLL_INTERVAL_MS } from '../../src/sync/createSyncEngine';
import { advanceClock } from '../support/fakeClock';
import { createDrawingFixture, TEST_DATE } from '../support/fixtures/drawingFixtures';
import { getListedIds } from '../support/fixtures/drawingStoreFixtures';
import {
  saveNewStroke,
  getRemoteContent,
  getRemoteDrawing,
  readListedDrawings,
  setRemoteDrawing,
  startDevice,
} from '../support/sync/syncDevices';
import { createTestUuid } from '../support/uuids';

beforeEach(() => jest.useFakeTimers({ now: TEST_DATE }));
afterEach(() => jest.useRealTimers());

async function startDeviceWithDrawing() {
  const cloudStorage = createFakeCloudStorage();
  const drawing = createDrawingFixture({ syncState: 'synced' });
  setRemoteDrawing(cloudStorage, drawing);
  const device = await startDevice({ cloudStorage });
  return { cloudStorage, device, drawing, fileName: `${drawing.id}.json` };
}

/** Returns the text of a revision that would win if it were accepted. */
function serializeUpdate(drawing, fields) {
  const revisionIds = [...drawing.revisionIds, createTestUuid()];
  return JSON.stringify({
    ...drawing,
    revisionIds,
    updatedAt: '2030-01-01T00:00:00.000Z',
    ...fields,
  });
}

const INCOMPLETE_FILES = [
  ['an empty file', 'damaged', () => ''],
  ['a truncated file', 'damaged', (drawing) => serializeUpdate(drawing).slice(0, -9)],
];
const REFUSED_FILES = [
  [
    'an oversized file',
    'oversized',
    (drawing) => serializeUpdate(drawing).padEnd(MAX_FILE_BYTE_COUNT + 1),
  ],
  ['a newer format', 'newerFormat', (drawing) => serializeUpdate(drawing, { formatVersion: 2 })],
  ['unrelated JSON', 'damaged', () => '{"shopping":["milk"]}'],
  ['another id', 'damaged', (drawing) => serializeUpdate(drawing, { id: createTestUuid() })],
];

describe.each([...INCOMPLETE_FILES, ...REFUSED_FILES])('%s', (_name, errorCode, createContent) => {
  test('changes nothing local', async () => {
    const { cloudStorage, device, drawing, fileName } = await startDeviceWithDrawing();

    cloudStorage.setFile(fileName, createContent(drawing));
    await device.syncEngine.requestSync();

    expect(await readListedDrawings(device)).toEqual([drawing]);
  });

  test('is reported by name', async () => {
    const { cloudStorage, device, drawing, fileName } = await startDeviceWithDrawing();

    cloudStorage.setFile(fileName, createContent(drawing));
    await device.syncEngine.requestSync();

    expect(device.syncEngine.getState().skippedFiles).toEqual([{ fileName, errorCode }]);
  });

  test('stops no other file from syncing', async () => {
    const cloudStorage = createFakeCloudStorage();
    const validDrawing = createDrawingFixture();
    setRemoteDrawing(cloudStorage, validDrawing, 0);
    for (const drawing of Array.from({ length: 10 }, () => createDrawingFixture())) {
      cloudStorage.setFile(`${drawing.id}.json`, createContent(drawing));
    }

    const device = await startDevice({ cloudStorage });

    expect(getListedIds(device.drawingStore)).toEqual([validDrawing.id]);
  });
});

test.each(REFUSED_FILES)('%s is never overwritten', async (_name, _errorCode, createContent) => {
  const { cloudStorage, device, drawing, fileName } = await startDeviceWithDrawing();
  cloudStorage.setFile(fileName, createContent(drawing));
  const writeFile = jest.spyOn(cloudStorage, 'writeFile');

  await saveNewStroke(device, drawing.id);
  await advanceClock(10 * POLL_INTERVAL_MS);

  expect(writeFile).not.toHaveBeenCalled();
});

test.each(INCOMPLETE_FILES)(
  '%s is replaced on the third read',
  async (_name, _errorCode, createContent) => {
    const { cloudStorage, device, drawing, fileName } = await startDeviceWithDrawing();
    const content = createContent(drawing);
    cloudStorage.setFile(fileName, content);

    await advanceClock(2 * POLL_INTERVAL_MS);
    expect(getRemoteContent(cloudStorage, fileName)).toBe(content);
    await advanceClock(POLL_INTERVAL_MS);

    expect(getRemoteDrawing(cloudStorage, drawing.id)).toEqual(drawing);
    expect(device.syncEngine.getState().skippedFiles).toEqual([]);
  },
);

test('a skipped file is no longer reported once it is removed', async () => {
  const cloudStorage = createFakeCloudStorage();
  const fileName = `${createTestUuid()}.json`;
  cloudStorage.setFile(fileName, '{}');
  const { syncEngine } = await startDevice({ cloudStorage });
  expect(syncEngine.getState().skippedFiles).toHaveLength(1);

  await cloudStorage.removeFile(fileName);
  await syncEngine.requestSync();

  expect(syncEngine.getState().skippedFiles).toEqual([]);
});

test('an empty listing removes nothing local', async () => {
  const { cloudStorage, device, drawing } = await startDeviceWithDrawing();
  jest.spyOn(cloudStorage, 'listFiles').mockResolvedValue([]);

  await advanceClock(5 * POLL_INTERVAL_MS);

  expect(await readListedDrawings(device)).toEqual([drawing]);
});

test('a file that is missing from the cloud is uploaded again', async () => {
  const { cloudStorage, device, drawing, fileName } = await startDeviceWithDrawing();

  await cloudStorage.removeFile(fileName);
  await device.syncEngine.requestSync();

  expect(getRemoteDrawing(cloudStorage, drawing.id)).toEqual(drawing);
});

test('a file with a name that is not a drawing id is never read', async () => {
  const cloudStorage = createFakeCloudStorage();
  cloudStorage.setFile('notes.json', '{}');
  cloudStorage.setFile(`../${createTestUuid()}.json`, '{}');
  const readFile = jest.spyOn(cloudStorage, 'readFile');

  await startDevice({ cloudStorage });

  expect(readFile).not.toHaveBeenCalled();
});

test('a thumbnailPath that points elsewhere is replaced', async () => {
  const { cloudStorage, device, drawing, fileName } = await startDeviceWithDrawing();

  cloudStorage.setFile(
    fileName,
    serializeUpdate(drawing, { title: 'Heron', thumbnailPath: `drawings/${fileName}` }),
  );
  await device.syncEngine.requestSync();

  expect(await readListedDrawings(device)).toMatchObject([
    { title: 'Heron', thumbnailPath: `thumbnails/${drawing.id}.jpg` },
  ]);
});

test('a newer file with unrelated revisions leaves the local version as a visible copy', async () => {
  const { cloudStorage, device, drawing, fileName } = await startDeviceWithDrawing();

  cloudStorage.setFile(
    fileName,
    serializeUpdate(drawing, { revisionIds: [createTestUuid()], strokes: [] }),
  );
  await device.syncEngine.requestSync();

  expect(await readListedDrawings(device)).toMatchObject([
    { syncState: 'conflict', strokes: drawing.strokes },
  ]);
});

test('a conflict copy never replaces another drawing that has its id', async () => {
  const { cloudStorage, device, drawing } = await startDeviceWithDrawing();
  const otherDrawing = await device.drawingStore.saveDrawing(
    createDrawingFixture({ strokeCount: 3 }),
  );

  const updatedAt = '2020-01-01T00:00:00.000Z';
  setRemoteDrawing(cloudStorage, { ...drawing, revisionIds: [otherDrawing.id], updatedAt });
  await device.syncEngine.requestSync();

  expect((await device.drawingStore.readDrawing(otherDrawing.id)).strokes).toHaveLength(3);
});

test('a local file in a newer format is not replaced by a download', async () => {
  const { cloudStorage, device, drawing, fileName } = await startDeviceWithDrawing();
  const { documents } = device.fileStorage;
  await documents.writeFile(`drawings/${fileName}`, '{"formatVersion":2}');

  cloudStorage.setFile(fileName, serializeUpdate(drawing));
  await device.syncEngine.requestSync();

  expect(await documents.readText(`drawings/${fileName}`)).toBe('{"formatVersion":2}');
});
