/** A power cut truncates a local file whose drawing the cloud still holds. */
import { createFakeCloudStorage } from '../../dev/fakeCloudStorage';
import { createConflictCopy } from '../../src/drawing/revisions';
import { POLL_INTERVAL_MS } from '../../src/sync/createSyncEngine';
import { advanceClock } from '../support/fakeClock';
import { createDrawingFixture, TEST_DATE } from '../support/fixtures/drawingFixtures';
import { getDrawingPath, getListedIds } from '../support/fixtures/drawingStoreFixtures';
import {
  saveNewStroke,
  readListedDrawings,
  recordCloudCalls,
  setRemoteDrawing,
  startDevice,
} from '../support/sync/syncDevices';

const DAMAGED_TEXT = '{"formatVersion":1,"id';

beforeEach(() => jest.useFakeTimers({ now: TEST_DATE }));
afterEach(() => jest.useRealTimers());

const waitForSyncPasses = () => advanceClock(4 * POLL_INTERVAL_MS);

describe.each([
  ['a drawing', createDrawingFixture({ syncState: 'synced' })],
  ['a conflict copy', createConflictCopy(createDrawingFixture())],
])('the damaged file of %s', (_description, drawing) => {
  async function restartPhoneAfterPowerCut() {
    const cloudStorage = createFakeCloudStorage();
    setRemoteDrawing(cloudStorage, drawing);
    const tablet = await startDevice({ cloudStorage });
    const { fileStorage, stopSync } = await startDevice({ cloudStorage });
    stopSync();
    await fileStorage.documents.writeFile(getDrawingPath(drawing), DAMAGED_TEXT);
    const phone = await startDevice({ cloudStorage, fileStorage });
    await waitForSyncPasses();
    return { phone, tablet };
  }

  test("gets a conflict copy with the cloud's strokes", async () => {
    const { phone } = await restartPhoneAfterPowerCut();

    expect(await readListedDrawings(phone)).toMatchObject([
      { syncState: 'conflict', strokes: drawing.strokes },
    ]);
  });

  test('stays untouched', async () => {
    const { phone } = await restartPhoneAfterPowerCut();

    expect(await phone.fileStorage.documents.readText(getDrawingPath(drawing))).toBe(DAMAGED_TEXT);
  });

  test('adds no second drawing on another device', async () => {
    const { tablet } = await restartPhoneAfterPowerCut();

    expect(getListedIds(tablet.drawingStore)).toHaveLength(1);
  });

  test('causes no further transfer, even after a restart', async () => {
    const { phone, tablet } = await restartPhoneAfterPowerCut();
    phone.stopSync();
    tablet.stopSync();
    const calls = recordCloudCalls(phone.cloudStorage);

    await startDevice(phone);

    expect(calls).toEqual(['listFiles']);
  });

  test('gains no second copy when the same cloud version is read again', async () => {
    const { phone } = await restartPhoneAfterPowerCut();

    setRemoteDrawing(phone.cloudStorage, drawing);
    await waitForSyncPasses();

    expect(getListedIds(phone.drawingStore)).toHaveLength(1);
  });

  test("does not block another device's later edit", async () => {
    const { phone, tablet } = await restartPhoneAfterPowerCut();

    const { strokes } = await saveNewStroke(tablet, getListedIds(tablet.drawingStore)[0]);
    await waitForSyncPasses();

    expect(await readListedDrawings(phone)).toMatchObject([{ strokes }]);
  });

  test("does not block another device's later delete", async () => {
    const { phone, tablet } = await restartPhoneAfterPowerCut();

    await tablet.drawingStore.deleteDrawing(getListedIds(tablet.drawingStore)[0]);
    await waitForSyncPasses();

    expect(getListedIds(phone.drawingStore)).toEqual([]);
  });
});
