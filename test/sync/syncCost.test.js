import { createFakeCloudStorage } from '../../dev/fakeCloudStorage';
import { POLL_INTERVAL_MS } from '../../src/sync/createSyncEngine';
import { MAX_CANVAS_TRANSFER_COUNT } from '../../src/sync/createSyncPass';
import { MAX_CONCURRENT_TRANSFER_COUNT } from '../../src/sync/createTransferQueue';
import { advanceClock } from '../support/fakeClock';
import { createDrawingFixture, TEST_DATE } from '../support/fixtures/drawingFixtures';
import {
  saveNewStroke,
  recordCloudCalls,
  setRemoteDrawing,
  startDevice,
} from '../support/sync/syncDevices';

const LATENCY_MS = 1000;

beforeEach(() => jest.useFakeTimers({ now: TEST_DATE }));
afterEach(() => jest.useRealTimers());

/** `ids` is ordered from the most to the least recently changed. */
function createFilledCloud(drawingCount) {
  const cloudStorage = createFakeCloudStorage();
  const drawings = Array.from({ length: drawingCount }, () => createDrawingFixture());
  drawings.forEach((drawing, index) => setRemoteDrawing(cloudStorage, drawing, index));
  return { cloudStorage, ids: drawings.map(({ id }) => id).reverse() };
}

describe('with 3,650 synced drawings', () => {
  test('a pass with no changes only lists, also after a restart', async () => {
    const { cloudStorage } = createFilledCloud(3650);
    const device = await startDevice({ cloudStorage });
    const calls = recordCloudCalls(cloudStorage);

    await device.syncEngine.requestSync();
    device.stopSync();
    const { drawingStore } = await startDevice(device);

    expect(drawingStore.getState().summaries).toHaveLength(3650);
    expect(calls).toEqual(['listFiles', 'listFiles']);
  });

  test("one edit transfers only that drawing's files", async () => {
    const { cloudStorage, ids } = createFilledCloud(3650);
    const device = await startDevice({ cloudStorage });
    const calls = recordCloudCalls(cloudStorage);

    const { id } = await saveNewStroke(device, ids[1000]);
    await advanceClock(POLL_INTERVAL_MS);

    expect(calls).toEqual([
      'listFiles',
      `readFile ${id}.json`,
      `writeFile ${id}.json`,
      `readFile ${id}.json`,
      `writeFile ${id}.jpg`,
      'listFiles',
    ]);
  });
});

test('a pass with no changes writes no local file', async () => {
  const device = await startDevice(createFilledCloud(3));
  const writeFile = jest.spyOn(device.fileStorage.documents, 'writeFile');

  await device.syncEngine.requestSync();

  expect(writeFile).not.toHaveBeenCalled();
});

describe('a first sync', () => {
  async function startFirstSync(drawingCount) {
    const { cloudStorage, ids } = createFilledCloud(drawingCount);
    cloudStorage.switches.setState({ latencyMs: LATENCY_MS });
    const calls = recordCloudCalls(cloudStorage);
    const device = await startDevice({ cloudStorage });
    await advanceClock(LATENCY_MS);
    return { device, ids, calls };
  }

  test('reads the most recently changed files first, a few at a time', async () => {
    const { ids, calls } = await startFirstSync(20);

    const firstIds = ids.slice(0, MAX_CONCURRENT_TRANSFER_COUNT);
    expect(calls).toEqual(['listFiles', ...firstIds.map((id) => `readFile ${id}.json`)]);
  });

  test('stores each drawing as it arrives', async () => {
    const { device } = await startFirstSync(20);

    await advanceClock(2 * LATENCY_MS);

    expect(device.drawingStore.getState().summaries).toHaveLength(6);
  });

  test('reports progress', async () => {
    const { device } = await startFirstSync(20);

    await advanceClock(2 * LATENCY_MS);

    expect(device.syncEngine.getState().progress).toEqual({ completedCount: 6, totalCount: 20 });
  });

  test('resumes from its last checkpoint after a kill', async () => {
    const { device } = await startFirstSync(90);
    await advanceClock(20 * LATENCY_MS);

    const { syncEngine } = await startDevice(device);
    await advanceClock(LATENCY_MS);

    expect(syncEngine.getState().progress.totalCount).toBeLessThanOrEqual(40);
  });

  test('slows to a few files a pass while the Canvas is open', async () => {
    const { device } = await startFirstSync(20);

    device.lifecycleStore.setState({ isCanvasOpen: true });
    await advanceClock(POLL_INTERVAL_MS);
    expect(device.drawingStore.getState().summaries).toHaveLength(
      MAX_CONCURRENT_TRANSFER_COUNT + MAX_CANVAS_TRANSFER_COUNT,
    );
  });

  test('completes once the Canvas closes', async () => {
    const { device } = await startFirstSync(20);
    device.lifecycleStore.setState({ isCanvasOpen: true });
    await advanceClock(POLL_INTERVAL_MS);

    device.lifecycleStore.setState({ isCanvasOpen: false });
    await advanceClock(10 * LATENCY_MS);

    expect(device.drawingStore.getState().summaries).toHaveLength(20);
  });
});

describe('an autosave on the open Canvas', () => {
  async function startDrawingSession() {
    const { cloudStorage, ids } = createFilledCloud(3);
    const device = await startDevice({ cloudStorage });
    device.lifecycleStore.setState({ isCanvasOpen: true });
    await saveNewStroke(device, ids[0]);
    await advanceClock(0);
    return { cloudStorage, device, id: ids[0] };
  }

  test('makes one read and one write', async () => {
    const { cloudStorage, device, id } = await startDrawingSession();
    const calls = recordCloudCalls(cloudStorage);

    await saveNewStroke(device, id);
    await advanceClock(POLL_INTERVAL_MS - 1);

    expect(calls).toEqual([`readFile ${id}.json`, `writeFile ${id}.json`]);
  });

  test('does not parse its own previous upload', async () => {
    const { device, id } = await startDrawingSession();
    const parseJson = jest.spyOn(JSON, 'parse');

    await saveNewStroke(device, id);
    await advanceClock(0);

    expect(parseJson).not.toHaveBeenCalled();
    parseJson.mockRestore();
  });
});
