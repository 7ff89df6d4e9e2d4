import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeReminders } from '../../fakeReminders';
import { pressButton, pressControl, restartApp, setAppState } from '../../support/app/renderApp';
import { renderSettings } from '../../support/app/renderScreens';
import { createTestServices } from '../../support/services/createTestServices';

const PERMISSION_MESSAGE = 'Allow notifications in system settings';

function renderReminderSettings({ settings, ...permissionOptions } = {}) {
  const reminders = createFakeReminders(permissionOptions);
  return renderSettings({ services: createTestServices({ reminders }), settings });
}

const renderWithReminderOn = () =>
  renderReminderSettings({ permission: 'granted', settings: { reminderOn: true } });
const getSwitch = () => screen.getByRole('switch', { name: 'Daily reminder' });
const pressSwitch = () => pressControl('switch', 'Daily reminder');
const getPicker = () => screen.UNSAFE_getByType('DateTimePicker');
const getNextFireDate = (reminders) => new Date(reminders.getPendingReminders()[0].fireAtMs);

function selectTime(hour, minute) {
  const date = new Date(getPicker().props.value);
  date.setHours(hour, minute);
  return act(async () => fireEvent(getPicker(), 'valueChange', {}, date));
}

/** As in system settings, with the app in the background. */
async function changePermission(reminders, permission) {
  await setAppState('background');
  reminders.setPermission(permission);
  await setAppState('active');
}

test('the reminder is off on a fresh install', async () => {
  await renderReminderSettings();

  expect(getSwitch()).not.toBeChecked();
});

test('turning the reminder on schedules it for 18:00', async () => {
  const { reminders } = await renderReminderSettings();

  await pressSwitch();

  expect(getSwitch()).toBeChecked();
  expect(getNextFireDate(reminders)).toEqual(new Date(2027, 0, 7, 18));
});

test('turning the reminder off cancels it', async () => {
  const { reminders } = await renderWithReminderOn();

  await pressSwitch();

  expect(reminders.getPendingReminders()).toEqual([]);
});

test('the time picker moves the reminder', async () => {
  const { reminders } = await renderWithReminderOn();

  await pressButton('Reminder time');
  await selectTime(20, 30);
  if (Platform.OS === 'ios') await pressButton('Save');

  expect(screen.getByText('20:30')).toBeOnTheScreen();
  expect(getNextFireDate(reminders)).toEqual(new Date(2027, 0, 7, 20, 30));
});

test('cancelling the time picker keeps the time', async () => {
  await renderWithReminderOn();
  await pressButton('Reminder time');

  if (Platform.OS === 'ios') {
    await selectTime(20, 30);
    await pressButton('Cancel');
  } else {
    fireEvent(getPicker(), 'dismiss');
  }

  expect(screen.UNSAFE_queryByType('DateTimePicker')).toBeNull();
  expect(screen.getByText('18:00')).toBeOnTheScreen();
});

test('a refused permission leaves the switch off and offers system settings', async () => {
  const { reminders } = await renderReminderSettings({ promptResponse: 'denied' });

  await pressSwitch();
  await pressButton(PERMISSION_MESSAGE);

  expect(getSwitch()).not.toBeChecked();
  expect(reminders.store.getState().settingsOpenCount).toBe(1);
});

describe('a withdrawn permission', () => {
  test('turns the switch off', async () => {
    const services = await renderWithReminderOn();

    await changePermission(services.reminders, 'denied');

    expect(getSwitch()).not.toBeChecked();
  });

  test('is still explained after a restart', async () => {
    const services = await renderWithReminderOn();
    await changePermission(services.reminders, 'denied');

    await restartApp(services);
    await pressButton('Settings');

    expect(screen.getByText(PERMISSION_MESSAGE)).toBeOnTheScreen();
  });
});

test('the message is hidden once notifications are allowed in system settings', async () => {
  const { reminders } = await renderReminderSettings({ permission: 'denied' });
  await pressSwitch();
  await pressButton(PERMISSION_MESSAGE);

  await changePermission(reminders, 'granted');

  expect(screen.queryByText(PERMISSION_MESSAGE)).not.toBeOnTheScreen();
});

test('a scheduling failure offers another try', async () => {
  const { reminders } = await renderReminderSettings();
  jest.spyOn(reminders, 'scheduleReminders').mockRejectedValueOnce(new Error('Refused'));
  await pressSwitch();

  await pressButton("Couldn't update the reminder");

  expect(reminders.getPendingReminders()).toHaveLength(60);
});
