import { createReminderScheduler } from '../../src/reminders/createReminderScheduler';
import { createLifecycleStore } from '../../src/runtime/createLifecycleStore';
import { createSettingsStore } from '../../src/storage/createSettingsStore';
import { flushTasks, setLocalTime } from '../support/fakeClock';
import { TEST_DATE, createDrawingFixture } from '../support/fixtures/drawingFixtures';
import { appendStrokeFixture, loadDrawingStore } from '../support/fixtures/drawingStoreFixtures';
import { REMINDER_DEVICES, getDeliveryTimes } from '../support/native/reminderDevices';
import { createFakePreferenceStorage } from '../support/services/createFakePreferenceStorage';

jest.mock('expo-notifications', () => require('../support/native/mockExpoNotifications'));

beforeEach(() => jest.useFakeTimers({ now: TEST_DATE }));

async function saveNewDrawing(drawingStore, overrides) {
  const drawing = await drawingStore.saveDrawing(
    createDrawingFixture({ revisionIds: [], ...overrides }),
  );
  await flushTasks();
  return drawing;
}

async function returnToForeground(lifecycleStore) {
  lifecycleStore.setState({ isForeground: false });
  lifecycleStore.setState({ isForeground: true });
  await flushTasks();
}

describe.each(REMINDER_DEVICES)('on %s', (deviceName, createDevice) => {
  async function startScheduler({ reminderOn = true, permission = 'granted' } = {}) {
    const device = createDevice({ permission });
    const preferenceStorage = createFakePreferenceStorage();
    const stores = {
      settingsStore: createSettingsStore(preferenceStorage),
      drawingStore: await loadDrawingStore(),
      lifecycleStore: createLifecycleStore(),
    };
    await stores.settingsStore.updateState({ reminderOn });
    const { reminders } = device;
    const scheduler = createReminderScheduler({ reminders, preferenceStorage, ...stores });
    scheduler.startScheduling();
    await flushTasks();
    return { device, scheduler, ...stores };
  }

  test('asks for no permission while the reminder is off', async () => {
    const { device } = await startScheduler({ reminderOn: false, permission: 'undetermined' });

    expect(await device.reminders.getPermission()).toBe('undetermined');
  });

  test.each([
    ["today's blot", { blotNumber: 372 }],
    ['a past blot', { blotNumber: 5 }],
    ['a random blot', { randomSeed: 'R-7K2Q9' }],
  ])('skips today after a drawing of %s', async (blotName, blot) => {
    const { device, drawingStore } = await startScheduler();

    await saveNewDrawing(drawingStore, { blot });
    setLocalTime('2027-01-08 23:59');

    expect(getDeliveryTimes(device)).toEqual(['8 Jan 18:00']);
  });

  test("restores today's reminder when the drawing is deleted", async () => {
    const { device, drawingStore } = await startScheduler();
    const drawing = await saveNewDrawing(drawingStore);

    await drawingStore.deleteDrawing(drawing.id);
    await flushTasks();
    setLocalTime('2027-01-07 23:59');

    expect(getDeliveryTimes(device)).toEqual(['7 Jan 18:00']);
  });

  test("restores today's reminder when every stroke is undone on the Canvas", async () => {
    const { device, drawingStore, lifecycleStore } = await startScheduler();
    lifecycleStore.setState({ isCanvasOpen: true });
    const drawing = await saveNewDrawing(drawingStore);

    await drawingStore.saveDrawing({ ...drawing, strokes: [] });
    await flushTasks();
    setLocalTime('2027-01-07 23:59');

    expect(getDeliveryTimes(device)).toEqual(['7 Jan 18:00']);
  });

  test('plans nothing for autosaves on the Canvas', async () => {
    const { device, drawingStore, lifecycleStore } = await startScheduler();
    const scheduleSpy = jest.spyOn(device.reminders, 'scheduleReminders');
    lifecycleStore.setState({ isCanvasOpen: true });

    await drawingStore.saveDrawing(appendStrokeFixture(await saveNewDrawing(drawingStore)));
    await flushTasks();

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  test('extends the schedule on return to the foreground', async () => {
    const { device, lifecycleStore } = await startScheduler();
    setLocalTime('2027-03-01 09:00');

    await returnToForeground(lifecycleStore);
    setLocalTime('2027-12-31 00:00');

    expect(getDeliveryTimes(device).at(-1)).toBe('29 Apr 18:00');
  });

  test('cancels every reminder when the permission is withdrawn', async () => {
    const { device, lifecycleStore } = await startScheduler();

    device.setPermission('denied');
    await returnToForeground(lifecycleStore);
    device.setPermission('granted');
    setLocalTime('2027-12-31 00:00');

    expect(getDeliveryTimes(device)).toEqual([]);
  });

  test('reports a platform failure until a later update succeeds', async () => {
    const { device, scheduler, lifecycleStore } = await startScheduler();
    jest.spyOn(device.reminders, 'scheduleReminders').mockRejectedValueOnce(new Error('Refused'));

    await returnToForeground(lifecycleStore);
    expect(scheduler.getState().errorCode).toBe('schedulingFailed');

    await returnToForeground(lifecycleStore);
    expect(scheduler.getState().errorCode).toBeNull();
  });
});
