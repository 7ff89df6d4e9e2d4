import { setLocalTime } from '../support/fakeClock';
import { TEST_DATE } from '../support/fixtures/drawingFixtures';
import { REMINDER_DEVICES, getDeliveryTimes } from '../support/native/reminderDevices';
import { setTimeZone } from '../support/setTimeZone';

jest.mock('expo-notifications', () => require('../support/native/mockExpoNotifications'));

beforeEach(() => jest.useFakeTimers({ now: TEST_DATE }));

describe.each(REMINDER_DEVICES)('%s', (deviceName, createDevice) => {
  async function createScheduledDevice() {
    const device = createDevice({ permission: 'granted' });
    await device.reminders.scheduleReminders('18:00');
    return device;
  }

  test.each(['undetermined', 'granted', 'denied'])('reports permission %s', async (permission) => {
    expect(await createDevice({ permission }).reminders.getPermission()).toBe(permission);
  });

  test.each(['granted', 'denied'])('resolves a request to %s', async (promptResponse) => {
    const { reminders } = createDevice({ promptResponse });

    expect(await reminders.requestPermission()).toBe(promptResponse);
  });

  test('delivers the neutral message on each of 60 days', async () => {
    const device = await createScheduledDevice();

    setLocalTime('2027-06-01 00:00');

    const messages = device.getDeliveredReminders().map(({ message }) => message);
    expect(messages).toEqual(Array(60).fill("Today's blot is ready."));
  });

  test('delivers none on a drawn day', async () => {
    const device = await createScheduledDevice();

    await device.reminders.scheduleReminders('18:00', ['2027-01-08']);
    setLocalTime('2027-01-09 23:59');

    expect(getDeliveryTimes(device)).toEqual(['7 Jan 18:00', '9 Jan 18:00']);
  });

  test("cancelToday keeps tomorrow's reminder", async () => {
    const device = await createScheduledDevice();

    await device.reminders.cancelToday();
    setLocalTime('2027-01-08 23:59');

    expect(getDeliveryTimes(device)).toEqual(['8 Jan 18:00']);
  });

  test('cancelReminders leaves none', async () => {
    const device = await createScheduledDevice();

    await device.reminders.cancelReminders();
    setLocalTime('2027-06-01 00:00');

    expect(getDeliveryTimes(device)).toEqual([]);
  });

  test("a new time replaces today's reminder before it has fired", async () => {
    const device = await createScheduledDevice();

    await device.reminders.scheduleReminders('20:30');
    setLocalTime('2027-01-07 23:59');

    expect(getDeliveryTimes(device)).toEqual(['7 Jan 20:30']);
  });

  test("a later time starts tomorrow once today's reminder has fired", async () => {
    const device = await createScheduledDevice();
    setLocalTime('2027-01-07 19:00');

    await device.reminders.scheduleReminders('20:30');
    setLocalTime('2027-01-08 23:59');

    expect(getDeliveryTimes(device)).toEqual(['7 Jan 18:00', '8 Jan 20:30']);
  });

  test("remembers today's delivery while the reminder is off", async () => {
    const device = await createScheduledDevice();
    setLocalTime('2027-01-07 19:00');

    await device.reminders.cancelReminders();
    await device.reminders.scheduleReminders('20:30');
    setLocalTime('2027-01-07 23:59');

    expect(getDeliveryTimes(device)).toEqual(['7 Jan 18:00']);
  });

  test('follows the local time after a change of time zone', async () => {
    setTimeZone('Europe/London');
    setLocalTime('2027-01-07 12:00');
    const device = await createScheduledDevice();

    setTimeZone('America/New_York');
    await device.reminders.scheduleReminders('18:00');
    setLocalTime('2027-01-08 23:59');

    expect(getDeliveryTimes(device)).toEqual(['7 Jan 18:00', '8 Jan 18:00']);
  });

  test.each([
    ['Europe/London', 'America/New_York', ['7 Jan 13:00', '8 Jan 18:00']],
    ['America/Los_Angeles', 'Europe/London', ['8 Jan 02:00']],
    ['Pacific/Auckland', 'Pacific/Honolulu', ['6 Jan 19:00', '8 Jan 18:00']],
  ])('repeats no reminder after a move from %s to %s', async (origin, destination, expected) => {
    setTimeZone(origin);
    setLocalTime('2027-01-07 12:00');
    const device = await createScheduledDevice();
    setLocalTime('2027-01-07 19:00');
    expect(getDeliveryTimes(device)).toEqual(['7 Jan 18:00']);

    setTimeZone(destination);
    await device.reminders.scheduleReminders('18:00');
    setLocalTime('2027-01-08 23:59');

    expect(getDeliveryTimes(device)).toEqual(expected);
  });

  test('calls a tap listener until it is removed', () => {
    const device = createDevice();
    const listener = jest.fn();
    const unsubscribe = device.reminders.addTapListener(listener);

    device.emitTap();
    unsubscribe();
    device.emitTap();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
