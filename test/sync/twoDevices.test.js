import { createFakeCloudStorage } from '../../dev/fakeCloudStorage';
import { HOUR_MS, MINUTE_MS, advanceClock, runWithClockOffset } from '../support/fakeClock';
import { createDrawingFixture, TEST_DATE } from '../support/fixtures/drawingFixtures';
import { appendStrokeFixture, getListedIds } from '../support/fixtures/drawingStoreFixtures';
import {
  BLANK_THUMBNAIL,
  saveNewStroke,
  getRemoteContent,
  getRemoteDrawing,
  readListedDrawings,
  startDevice,
} from '../support/sync/syncDevices';

beforeEach(() => jest.useFakeTimers({ now: TEST_DATE }));
afterEach(() => jest.useRealTimers());

/** Starts a phone and a tablet that both hold one drawing with one pen stroke. */
async function startSyncedDevices() {
  const cloudStorage = createFakeCloudStorage();
  const phone = await startDevice({ cloudStorage });
  const tablet = await startDevice({ cloudStorage });
  const { id } = await phone.drawingStore.saveDrawing(createDrawingFixture());
  await advanceClock(MINUTE_MS);
  return { cloudStorage, phone, tablet, id };
}

async function reconnectDevices(...devices) {
  devices.forEach(({ network }) => network.setConnected(true));
  await advanceClock(MINUTE_MS);
}

/** Returns each listed drawing as "syncState: tool tool", sorted. */
async function describeLibrary(device) {
  const drawings = await readListedDrawings(device);
  return drawings
    .map(({ syncState, strokes }) => `${syncState}: ${strokes.map(({ tool }) => tool).join(' ')}`)
    .sort();
}

async function expectLibraries(devices, expectedLibrary) {
  for (const device of devices) expect(await describeLibrary(device)).toEqual(expectedLibrary);
}

test('24 autosaves with 8 s calls make no conflict copy, and the last arrives', async () => {
  const { cloudStorage, phone, tablet, id } = await startSyncedDevices();
  cloudStorage.switches.setState({ latencyMs: 8000 });
  phone.lifecycleStore.setState({ isCanvasOpen: true });

  let drawing = await phone.drawingStore.readDrawing(id);
  for (let saveCount = 0; saveCount < 24; saveCount += 1) {
    drawing = await phone.drawingStore.saveDrawing(appendStrokeFixture(drawing));
    await advanceClock(5000);
  }
  await advanceClock(2 * MINUTE_MS);

  expect(tablet.drawingStore.getAllSummaries()).toMatchObject([{ id, strokeCount: 25 }]);
  expect(phone.drawingStore.getAllSummaries()).toHaveLength(1);
});

test.each([
  [-5, ['conflict: pen crayon', 'synced: pen marker']],
  [5, ['conflict: pen marker', 'synced: pen crayon']],
])('offline edits with a clock %i h off leave exactly one copy', async (hourCount, expected) => {
  const { phone, tablet, id } = await startSyncedDevices();
  phone.network.setConnected(false);
  tablet.network.setConnected(false);

  await runWithClockOffset(hourCount * HOUR_MS, () => saveNewStroke(phone, id, { tool: 'crayon' }));
  await saveNewStroke(tablet, id, { tool: 'marker' });
  await reconnectDevices(phone, tablet);

  await expectLibraries([phone, tablet], expected);
});

test('viewing offline while the other device extends the drawing makes no copy', async () => {
  const { phone, tablet, id } = await startSyncedDevices();
  phone.network.setConnected(false);

  await saveNewStroke(tablet, id, { tool: 'marker' });
  await phone.drawingStore.saveDrawing(await phone.drawingStore.readDrawing(id));
  await reconnectDevices(phone);

  await expectLibraries([phone, tablet], ['synced: pen marker']);
});

test('a drawing deleted while the phone is offline for a week does not come back', async () => {
  const { phone, tablet, id } = await startSyncedDevices();
  phone.network.setConnected(false);

  await tablet.drawingStore.deleteDrawing(id);
  jest.setSystemTime(Date.now() + 7 * 24 * HOUR_MS);
  await reconnectDevices(phone);

  await expectLibraries([phone, tablet], []);
});

test.each([
  ['before', HOUR_MS, 'conflict: pen crayon'],
  ['after', 3 * HOUR_MS, 'synced: pen crayon'],
])('an offline edit %s a delete survives it', async (_order, editOffsetMs, expectedDrawing) => {
  const { phone, tablet, id } = await startSyncedDevices();
  phone.network.setConnected(false);

  await runWithClockOffset(editOffsetMs, () => saveNewStroke(phone, id, { tool: 'crayon' }));
  await runWithClockOffset(2 * HOUR_MS, () => tablet.drawingStore.deleteDrawing(id));
  await reconnectDevices(phone);

  await expectLibraries([phone, tablet], [expectedDrawing]);
});

test('keeping a conflict copy makes it an ordinary drawing on both devices', async () => {
  const { phone, tablet, id } = await startSyncedDevices();
  phone.network.setConnected(false);
  await saveNewStroke(phone, id, { tool: 'crayon' });
  await saveNewStroke(tablet, id, { tool: 'marker' });
  await reconnectDevices(phone);
  const copyId = getListedIds(phone.drawingStore).find((listedId) => listedId !== id);

  await phone.drawingStore.updateDrawing(copyId, { syncState: 'local' });
  await advanceClock(MINUTE_MS);

  await expectLibraries([phone, tablet], ['synced: pen crayon', 'synced: pen marker']);
});

describe('both devices drawing on one open page', () => {
  async function drawAlternately({ phone, tablet, id }) {
    let phoneDrawing = await phone.drawingStore.readDrawing(id);
    let tabletDrawing = await tablet.drawingStore.readDrawing(id);
    for (let roundIndex = 0; roundIndex < 2; roundIndex += 1) {
      phoneDrawing = await phone.drawingStore.saveDrawing(
        appendStrokeFixture(phoneDrawing, { tool: 'crayon' }),
      );
      await advanceClock(MINUTE_MS);
      tabletDrawing = await tablet.drawingStore.saveDrawing(
        appendStrokeFixture(tabletDrawing, { tool: 'marker' }),
      );
      await advanceClock(MINUTE_MS);
    }
  }

  test('end with one drawing and one visible copy', async () => {
    const { phone, tablet, id } = await startSyncedDevices();

    await drawAlternately({ phone, tablet, id });

    await expectLibraries(
      [phone, tablet],
      ['conflict: pen crayon crayon', 'synced: pen marker marker'],
    );
  });

  test('leave no stroke in a hidden copy once both versions are deleted', async () => {
    const { cloudStorage, phone, tablet, id } = await startSyncedDevices();
    await drawAlternately({ phone, tablet, id });

    await Promise.all(
      getListedIds(phone.drawingStore).map((listedId) =>
        phone.drawingStore.deleteDrawing(listedId),
      ),
    );
    await advanceClock(MINUTE_MS);

    const remoteStrokes = tablet.drawingStore
      .getAllSummaries()
      .map((summary) => getRemoteDrawing(cloudStorage, summary.id).strokes);
    expect(remoteStrokes).toEqual([[], [], [], []]);
  });
});

test('a delete uploads a record without strokes', async () => {
  const { cloudStorage, tablet, id } = await startSyncedDevices();

  await tablet.drawingStore.deleteDrawing(id);
  await advanceClock(MINUTE_MS);

  expect(getRemoteDrawing(cloudStorage, id)).toMatchObject({ deleted: true, strokes: [] });
});

test('a delete uploads a blank thumbnail', async () => {
  const { cloudStorage, tablet, id } = await startSyncedDevices();

  await tablet.drawingStore.deleteDrawing(id);
  await advanceClock(MINUTE_MS);

  expect(getRemoteContent(cloudStorage, `${id}.jpg`)).toEqual(BLANK_THUMBNAIL);
});

test('a delete removes no cloud file', async () => {
  const { cloudStorage, tablet, id } = await startSyncedDevices();
  const removeFile = jest.spyOn(cloudStorage, 'removeFile');

  await tablet.drawingStore.deleteDrawing(id);
  await advanceClock(MINUTE_MS);

  expect(removeFile).not.toHaveBeenCalled();
});

test('a late write of an older version is replaced without a copy', async () => {
  const { cloudStorage, phone, tablet, id } = await startSyncedDevices();
  const oldContent = getRemoteContent(cloudStorage, `${id}.json`);
  await saveNewStroke(phone, id, { tool: 'crayon' });
  await advanceClock(0);

  cloudStorage.setFile(`${id}.json`, oldContent);
  await advanceClock(MINUTE_MS);

  await expectLibraries([phone, tablet], ['synced: pen crayon']);
});
