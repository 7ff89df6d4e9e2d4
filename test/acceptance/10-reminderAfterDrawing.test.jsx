/** Acceptance check 10: no reminder arrives on a day that is already drawn. */
import { screen } from '@testing-library/react-native';
import { drawStroke } from '../support/app/canvasInput';
import { advanceTime, pressButton, renderApp, setAppState } from '../support/app/renderApp';
import { MINUTE_MS, setLocalTime } from '../support/fakeClock';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';
import { REMINDER_DEVICES, getDeliveryTimes } from '../support/native/reminderDevices';
import { createTestServices } from '../support/services/createTestServices';
import { setRemoteDrawing } from '../support/sync/syncDevices';

jest.mock('expo-notifications', () => require('../support/native/mockExpoNotifications'));

const REMINDER_IN_TWO_MINUTES = { reminderOn: true, reminderTime: '12:02' };

describe.each(REMINDER_DEVICES)('on %s', (deviceName, createDevice) => {
  function createDeviceWithServices() {
    const device = createDevice({ permission: 'granted' });
    return { device, services: createTestServices({ reminders: device.reminders }) };
  }

  test.each([
    ['no reminder arrives when today is drawn', [createDrawingFixture()], []],
    ['the reminder arrives when today is not drawn', [], ['7 Jan 12:02']],
  ])('%s', async (title, drawings, expectedTimes) => {
    const { device, services } = createDeviceWithServices();
    await renderApp({ services, drawings, settings: REMINDER_IN_TWO_MINUTES });

    await advanceTime(3 * MINUTE_MS);

    expect(getDeliveryTimes(device)).toEqual(expectedTimes);
  });

  test("no reminder arrives when today's drawing comes from another device", async () => {
    const { device, services } = createDeviceWithServices();
    setRemoteDrawing(services.cloudStorage, createDrawingFixture());
    await renderApp({ services, settings: REMINDER_IN_TWO_MINUTES });

    await advanceTime(3 * MINUTE_MS);

    expect(getDeliveryTimes(device)).toEqual([]);
  });

  test("after a drawing at 17:00, only tomorrow's reminder reaches the closed app", async () => {
    const { device, services } = createDeviceWithServices();
    await renderApp({ services, settings: { reminderOn: true }, date: new Date(2027, 0, 7, 17) });
    await pressButton('Draw');
    await drawStroke();

    await setAppState('background');
    screen.unmount();
    setLocalTime('2027-01-08 23:59');

    expect(getDeliveryTimes(device)).toEqual(['8 Jan 18:00']);
  });
});
