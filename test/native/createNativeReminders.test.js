import { Linking, Platform } from 'react-native';
import { createNativeReminders } from '../../src/native/createNativeReminders';
import { setLocalTime } from '../support/fakeClock';
import { TEST_DATE } from '../support/fixtures/drawingFixtures';
import { AndroidImportance, notificationSystem } from '../support/native/mockExpoNotifications';
import { createNativeDevice, getDeliveryTimes } from '../support/native/reminderDevices';
import { setTimeZone } from '../support/setTimeZone';

jest.mock('expo-notifications', () => require('../support/native/mockExpoNotifications'));

beforeEach(() => jest.useFakeTimers({ now: TEST_DATE }));

async function createScheduledDevice() {
  const device = createNativeDevice({ permission: 'granted' });
  await device.reminders.scheduleReminders('18:00');
  notificationSystem.changeCount = 0;
  return device;
}

test('changes nothing on the platform when the plan is the same', async () => {
  const { reminders } = await createScheduledDevice();

  await reminders.scheduleReminders('18:00');

  expect(notificationSystem.changeCount).toBe(0);
});

test('adds only the new last day after midnight', async () => {
  const { reminders } = await createScheduledDevice();
  setLocalTime('2027-01-08 09:00');

  await reminders.scheduleReminders('18:00');

  expect(notificationSystem.changeCount).toBe(1);
});

test('adds every reminder again in a new process', async () => {
  const { preferenceStorage } = await createScheduledDevice();

  await createNativeReminders({ preferenceStorage }).scheduleReminders('18:00');

  expect([notificationSystem.changeCount, notificationSystem.pendingRequests.size]).toEqual([
    60, 60,
  ]);
});

test("a new process knows that today's reminder has fired", async () => {
  const device = await createScheduledDevice();
  setLocalTime('2027-01-07 19:00');

  await createNativeReminders(device).scheduleReminders('20:00');
  setLocalTime('2027-01-07 23:59');

  expect(getDeliveryTimes(device)).toEqual(['7 Jan 18:00']);
});

test('schedules the coming days after a backup is restored without them', async () => {
  const device = await createScheduledDevice();
  notificationSystem.pendingRequests.clear();

  await createNativeReminders(device).scheduleReminders('18:00');

  expect(notificationSystem.pendingRequests.size).toBe(59);
});

test('cancelToday keeps the later reminders when the disk is full', async () => {
  const { reminders, preferenceStorage } = createNativeDevice({ permission: 'granted' });
  jest.spyOn(preferenceStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await expect(reminders.scheduleReminders('18:00')).rejects.toThrow('Disk full');

  await expect(reminders.cancelToday()).rejects.toThrow('Disk full');

  expect(notificationSystem.pendingRequests.size).toBe(59);
});

test("opens the app's page in system settings", async () => {
  await createNativeDevice().reminders.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test('follows a change of time zone while the app is closed', async () => {
    setTimeZone('Europe/London');
    setLocalTime('2027-01-07 12:00');
    const device = await createScheduledDevice();

    setTimeZone('America/New_York');
    setLocalTime('2027-01-08 23:59');

    expect(getDeliveryTimes(device)).toEqual(['7 Jan 18:00', '8 Jan 18:00']);
  });
}

if (Platform.OS === 'android') {
  test('schedules on a channel that exists', async () => {
    await createScheduledDevice();

    const [{ trigger }] = notificationSystem.pendingRequests.values();
    expect(notificationSystem.channels.get(trigger.channelId).name).toBe('Daily reminder');
  });

  test('reports a blocked channel as denied', async () => {
    const { reminders } = await createScheduledDevice();

    const [channel] = notificationSystem.channels.values();
    channel.importance = AndroidImportance.NONE;

    expect(await reminders.getPermission()).toBe('denied');
  });
}
