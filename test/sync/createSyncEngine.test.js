import { createFakeCloudStorage } from '../../dev/fakeCloudStorage';
import { CALL_TIMEOUT_MS } from '../../src/sync/addCallTimeouts';
import { CloudError } from '../../src/sync/CloudError';
import { POLL_INTERVAL_MS } from '../../src/sync/createSyncEngine';
import { MINUTE_MS, advanceClock } from '../support/fakeClock';
import { createDrawingFixture, TEST_DATE } from '../support/fixtures/drawingFixtures';
import { getListedIds } from '../support/fixtures/drawingStoreFixtures';
import {
  getRemoteContent,
  getRemoteDrawing,
  recordCloudCalls,
  setRemoteDrawing,
  startDevice,
} from '../support/sync/syncDevices';

beforeEach(() => jest.useFakeTimers({ now: TEST_DATE }));
afterEach(() => jest.useRealTimers());

function startWithSwitches(switches = {}) {
  const cloudStorage = createFakeCloudStorage();
  cloudStorage.switches.setState(switches);
  return startDevice({ cloudStorage });
}

async function saveAndSyncDrawing({ drawingStore }) {
  const { id } = await drawingStore.saveDrawing(createDrawingFixture());
  await advanceClock(0);
  return id;
}

describe('triggers', () => {
  test('a save is uploaded at once, with its thumbnail', async () => {
    const device = await startWithSwitches();

    const id = await saveAndSyncDrawing(device);

    expect([...device.cloudStorage.getFiles().keys()]).toEqual([`${id}.json`, `${id}.jpg`]);
  });

  test('an uploaded save is marked as synced', async () => {
    const device = await startWithSwitches();

    const id = await saveAndSyncDrawing(device);

    expect(device.drawingStore.getSummary(id).syncState).toBe('synced');
  });

  test('a thumbnail rendered after the upload follows on the next pass', async () => {
    const device = await startWithSwitches();
    device.drawingImages.isRendered = false;
    const id = await saveAndSyncDrawing(device);

    device.drawingImages.isRendered = true;
    await advanceClock(POLL_INTERVAL_MS);

    expect(getRemoteContent(device.cloudStorage, `${id}.jpg`)).toEqual(Uint8Array.of(1));
  });

  test.each([
    ['every 20 s in the foreground', true, 3],
    ['never in the background', false, 0],
  ])('the cloud is listed %s', async (_description, isForeground, expectedCount) => {
    const { cloudStorage, lifecycleStore } = await startWithSwitches();
    const calls = recordCloudCalls(cloudStorage);

    lifecycleStore.setState({ isForeground });
    await advanceClock(MINUTE_MS);

    expect(calls).toHaveLength(expectedCount);
  });

  test('the cloud is listed on return to the foreground', async () => {
    const { cloudStorage, lifecycleStore } = await startWithSwitches();
    lifecycleStore.setState({ isForeground: false });
    const calls = recordCloudCalls(cloudStorage);

    lifecycleStore.setState({ isForeground: true });
    await advanceClock(0);

    expect(calls).toEqual(['listFiles']);
  });

  test('the save on going to the background is uploaded', async () => {
    const device = await startWithSwitches();
    device.lifecycleStore.setState({ isCanvasOpen: true, isForeground: false });

    const id = await saveAndSyncDrawing(device);

    expect(getRemoteDrawing(device.cloudStorage, id)).toMatchObject({ id });
  });

  test('an offline save is shown as waiting', async () => {
    const device = await startWithSwitches();
    device.network.setConnected(false);

    await saveAndSyncDrawing(device);

    expect(device.syncEngine.getState()).toMatchObject({ status: 'waiting', cause: 'offline' });
  });

  test('an offline save is uploaded as soon as the connection returns', async () => {
    const device = await startWithSwitches();
    device.network.setConnected(false);
    const id = await saveAndSyncDrawing(device);

    device.network.setConnected(true);
    await advanceClock(0);

    expect(getRemoteDrawing(device.cloudStorage, id)).toMatchObject({ id });
  });

  test('a pending upload survives a restart', async () => {
    const device = await startWithSwitches({ isUnavailable: true });
    const id = await saveAndSyncDrawing(device);
    device.stopSync();
    device.cloudStorage.switches.setState({ isUnavailable: false });

    await startDevice(device);

    expect(getRemoteDrawing(device.cloudStorage, id)).toMatchObject({ id });
  });

  test('a stopped engine leaves no timer', async () => {
    const { stopSync } = await startWithSwitches({ latencyMs: 1000 });

    stopSync();
    await advanceClock(1000);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('failures', () => {
  test.each([
    ['isSignedOut', { status: 'off' }],
    ['isUnavailable', { status: 'waiting', cause: 'unavailable' }],
    ['isQuotaExceeded', { status: 'waiting', cause: 'quotaExceeded' }],
  ])('with %s the status is %j until it clears', async (switchName, expectedState) => {
    const device = await startWithSwitches({ [switchName]: true });
    const id = await saveAndSyncDrawing(device);
    await advanceClock(10 * MINUTE_MS);
    expect(device.syncEngine.getState()).toMatchObject(expectedState);

    device.cloudStorage.switches.setState({ [switchName]: false });
    await advanceClock(MINUTE_MS);

    expect(device.syncEngine.getState().status).toBe('synced');
    expect(getRemoteDrawing(device.cloudStorage, id)).toMatchObject({ id });
  });

  test('a provider that reports being full after a write is shown as waiting', async () => {
    const { cloudStorage, syncEngine } = await startWithSwitches();
    const location = { ...(await cloudStorage.getLocation()), isFull: true };
    jest.spyOn(cloudStorage, 'getLocation').mockResolvedValue(location);

    await syncEngine.requestSync();

    expect(syncEngine.getState()).toMatchObject({ status: 'waiting', cause: 'quotaExceeded' });
  });

  test('a download onto a full disk is shown as waiting', async () => {
    const { cloudStorage, fileStorage, syncEngine } = await startWithSwitches();
    setRemoteDrawing(cloudStorage, createDrawingFixture());
    fileStorage.setDiskFull(true);

    await syncEngine.requestSync();

    expect(syncEngine.getState()).toMatchObject({ status: 'waiting', cause: 'deviceStorage' });
  });

  test('retries back off from 5 s to 40 s', async () => {
    const { cloudStorage } = await startWithSwitches({ isUnavailable: true });
    const retrySeconds = [];
    cloudStorage.listFiles = async () => {
      retrySeconds.push((Date.now() - TEST_DATE) / 1000);
      throw new CloudError('unavailable', 'outage');
    };

    await advanceClock(2 * MINUTE_MS);

    expect(retrySeconds).toEqual([5, 15, 35, 75, 115]);
  });

  test.each(['getLocation', 'listFiles', 'readFile', 'writeFile'])(
    'a %s call that never settles times out and is retried',
    async (methodName) => {
      const device = await startWithSwitches();
      jest.spyOn(device.cloudStorage, methodName).mockReturnValueOnce(new Promise(() => {}));
      const id = await saveAndSyncDrawing(device);

      await advanceClock(CALL_TIMEOUT_MS);
      expect(device.syncEngine.getState().cause).toBe('unavailable');
      await advanceClock(POLL_INTERVAL_MS);

      expect(getRemoteDrawing(device.cloudStorage, id)).toMatchObject({ id });
    },
  );

  test('downloads continue while a full cloud refuses many uploads', async () => {
    const device = await startWithSwitches({ isQuotaExceeded: true });
    await Promise.all(Array.from({ length: 30 }, () => saveAndSyncDrawing(device)));
    const remoteDrawing = createDrawingFixture();

    setRemoteDrawing(device.cloudStorage, remoteDrawing, 0);
    await device.syncEngine.requestSync();

    expect(getListedIds(device.drawingStore)).toContain(remoteDrawing.id);
  });

  test('files whose reads keep failing do not block an older one', async () => {
    const { cloudStorage, drawingStore } = await startWithSwitches();
    const drawings = Array.from({ length: 20 }, () => createDrawingFixture());
    drawings.forEach((drawing, index) => setRemoteDrawing(cloudStorage, drawing, index));
    const { readFile } = cloudStorage;
    cloudStorage.readFile = async (fileName) => {
      if (fileName.startsWith(drawings[0].id)) return readFile(fileName);
      throw new CloudError('unavailable', 'download failed');
    };

    await advanceClock(MINUTE_MS);

    expect(getListedIds(drawingStore)).toEqual([drawings[0].id]);
  });
});

describe('a change of account or directory', () => {
  test('uploads the library and its thumbnails to the new location', async () => {
    const device = await startWithSwitches();
    const id = await saveAndSyncDrawing(device);

    device.cloudStorage.switches.setState({ locationNumber: 2 });
    await device.syncEngine.requestSync();

    expect([...device.cloudStorage.getFiles().keys()]).toEqual([`${id}.json`, `${id}.jpg`]);
  });

  test('while the app is closed forgets version tags, which can coincide', async () => {
    const device = await startWithSwitches();
    const { cloudStorage } = device;
    const id = await saveAndSyncDrawing(device);
    const file = cloudStorage.getFiles().get(`${id}.json`);
    device.stopSync();
    cloudStorage.switches.setState({ locationNumber: 2 });
    cloudStorage.getFiles().set(`${id}.json`, file);
    const calls = recordCloudCalls(cloudStorage);

    await startDevice(device);

    expect(calls).toContain(`readFile ${id}.json`);
  });
});
