import { createFakeFileStorage } from '../../dev/fakeFileStorage';
import { createFakeWidget } from '../../dev/fakeWidget';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { renderImage } from '../../src/rendering/renderImage';
import { createLifecycleStore } from '../../src/runtime/createLifecycleStore';
import { createDrawingImages } from '../../src/storage/createDrawingImages';
import { startWidgetUpdates } from '../../src/widgetTimeline/startWidgetUpdates';
import { renderBlotImage } from '../../src/widgetTimeline/widgetImages';
import { setLocalTime } from '../support/fakeClock';
import { TEST_DATE, createDrawingFixture } from '../support/fixtures/drawingFixtures';
import { loadDrawingStore } from '../support/fixtures/drawingStoreFixtures';
import { setTimeZone } from '../support/setTimeZone';

// These tests count blot images; test/screens/homeScreenWidget.test.jsx checks their pixels.
jest.mock('../../src/widgetTimeline/widgetImages', () => ({
  ...jest.requireActual('../../src/widgetTimeline/widgetImages'),
  renderBlotImage: jest.fn(),
}));

beforeAll(loadRenderingAssets);
beforeEach(() => {
  jest.useFakeTimers({ now: TEST_DATE });
  renderBlotImage
    .mockReset()
    .mockImplementation(() => renderImage({ width: 1, height: 1 }, () => {}));
});

const waitUntilIdle = () => jest.advanceTimersByTimeAsync(60_000);

async function startUpdates(widget = createFakeWidget()) {
  const fileStorage = createFakeFileStorage();
  const drawingStore = await loadDrawingStore(fileStorage);
  const drawingImages = createDrawingImages({ fileStorage, drawingStore });
  const dependencies = {
    widget,
    drawingStore,
    drawingImages,
    lifecycleStore: createLifecycleStore(),
  };
  return { ...dependencies, stopUpdates: startWidgetUpdates(dependencies) };
}

async function addDrawing({ drawingStore, drawingImages }) {
  const { id } = await drawingStore.saveDrawing(createDrawingFixture({ revisionIds: [] }));
  await Promise.all([drawingImages.loadThumbnailUri(drawingStore.getSummary(id)), waitUntilIdle()]);
  return id;
}

test('renders nothing in the first two seconds of a launch', async () => {
  await startUpdates();

  await jest.advanceTimersByTimeAsync(2000);

  expect(renderBlotImage).not.toHaveBeenCalled();
});

test('renders one image at a time in the foreground', async () => {
  await startUpdates();

  await jest.advanceTimersToNextTimerAsync();

  expect(renderBlotImage).toHaveBeenCalledTimes(1);
});

test('renders nothing until the Canvas closes', async () => {
  const { widget, lifecycleStore } = await startUpdates();

  lifecycleStore.setState({ isCanvasOpen: true });
  await waitUntilIdle();
  expect(renderBlotImage).not.toHaveBeenCalled();

  lifecycleStore.setState({ isCanvasOpen: false });
  await waitUntilIdle();
  expect(widget.getTimeline()).toHaveLength(16);
});

test.each([false, true])(
  'finishes in the background with isCanvasOpen %s',
  async (isCanvasOpen) => {
    const { widget, lifecycleStore } = await startUpdates();

    lifecycleStore.setState({ isForeground: false, isCanvasOpen });
    await jest.advanceTimersByTimeAsync(0);

    expect(widget.getTimeline()).toHaveLength(16);
  },
);

test("the next day's launch renders only the new last blot", async () => {
  const { widget, stopUpdates } = await startUpdates();
  await waitUntilIdle();
  stopUpdates();
  renderBlotImage.mockClear();

  jest.setSystemTime(new Date(2027, 0, 8, 9));
  await startUpdates(widget);
  await waitUntilIdle();

  expect(renderBlotImage.mock.calls).toEqual([[387]]);
});

test('does not publish an unchanged timeline again', async () => {
  const { widget, lifecycleStore } = await startUpdates();
  await waitUntilIdle();
  const setTimelineSpy = jest.spyOn(widget, 'setTimeline');

  lifecycleStore.setState({ isForeground: false });
  await waitUntilIdle();

  expect(setTimelineSpy).not.toHaveBeenCalled();
});

test('shows a drawing until it is deleted', async () => {
  const app = await startUpdates();
  const drawingId = await addDrawing(app);
  expect(app.widget.getVisibleEntry().drawingId).toBe(drawingId);

  await app.drawingStore.deleteDrawing(drawingId);
  await waitUntilIdle();

  expect(app.widget.getVisibleEntry().imagePath).toBe('images/blot-372.png');
});

test("removes a deleted drawing's image", async () => {
  const app = await startUpdates();

  await app.drawingStore.deleteDrawing(await addDrawing(app));
  await waitUntilIdle();

  const fileNames = await app.widget.directory.listFileNames('images');
  expect(fileNames).toEqual(Array(15).fill(expect.stringMatching(/^blot-/)));
});

test('tries again on the next change after a failed write', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { widget, lifecycleStore } = await startUpdates();
  jest.spyOn(widget.directory, 'writeFile').mockRejectedValueOnce(new Error('Disk full'));
  await waitUntilIdle();
  expect([widget.getTimeline().length, warnSpy.mock.calls.length]).toEqual([0, 1]);

  lifecycleStore.setState({ isForeground: false });
  await waitUntilIdle();

  expect(widget.getTimeline()).toHaveLength(16);
});

test('does nothing once stopped', async () => {
  const { stopUpdates } = await startUpdates();

  stopUpdates();
  await waitUntilIdle();

  expect(renderBlotImage).not.toHaveBeenCalled();
});

test('publishes the same days again in another time zone', async () => {
  setTimeZone('Europe/London');
  setLocalTime('2027-01-07 12:00');
  const { widget, lifecycleStore } = await startUpdates();
  await waitUntilIdle();
  const setTimeline = jest.spyOn(widget, 'setTimeline');

  setTimeZone('Europe/Paris');
  lifecycleStore.setState({ isForeground: false });
  await waitUntilIdle();

  expect(setTimeline).toHaveBeenCalledTimes(1);
});
