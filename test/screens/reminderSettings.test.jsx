import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeReminders } from '../fakeReminders';
import { createTestServices } from '../support/createTestServices';
import {
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
} from '../support/renderApp';

const PERMISSION_MESSAGE = 'Allow notifications in system settings';

async function openSettings({ settings, ...permissionOptions } = {}) {
  const reminders = createFakeReminders(permissionOptions);
  const services = await renderApp({ services: createTestServices({ reminders }), settings });
  await pressButton('Settings');
  return services;
}

const openSettingsWithReminderOn = () =>
  openSettings({ permission: 'granted', settings: { reminderOn: true } });
const getSwitch = () => screen.getByRole('switch', { name: 'Daily reminder' });
const pressSwitch = () => pressControl('switch', 'Daily reminder');
const getPicker = () => screen.UNSAFE_getByType('DateTimePicker');
const getNextFireDate = (reminders) => new Date(reminders.getPendingReminders()[0].fireAtMs);

function selectTime(hour, minute) {
  const date = new Date(getPicker().props.value);
  date.setHours(hour, minute);
  return act(async () => fireEvent(getPicker(), 'valueChange', {}, date));
}

test('the reminder is off on a fresh install', async () => {
  await openSettings();

  expect(getSwitch()).not.toBeChecked();
});

test('turning the reminder on schedules it for 18:00', async () => {
  const { reminders } = await openSettings();

  await pressSwitch();

  expect(getSwitch()).toBeChecked();
  expect(getNextFireDate(reminders)).toEqual(new Date(2027, 0, 7, 18));
});

test('turning the reminder off cancels it', async () => {
  const { reminders } = await openSettingsWithReminderOn();

  await pressSwitch();

  expect(reminders.getPendingReminders()).toEqual([]);
});

test('the time picker moves the reminder', async () => {
  const { reminders } = await openSettingsWithReminderOn();

  await pressButton('Reminder time');
  await selectTime(20, 30);
  if (Platform.OS === 'ios') await pressButton('Save');

  expect(screen.getByText('20:30')).toBeOnTheScreen();
  expect(getNextFireDate(reminders)).toEqual(new Date(2027, 0, 7, 20, 30));
});

test('cancelling the time picker keeps the time', async () => {
  await openSettingsWithReminderOn();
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
  const { reminders } = await openSettings({ promptResponse: 'denied' });

  await pressSwitch();
  await pressButton(PERMISSION_MESSAGE);

  expect(getSwitch()).not.toBeChecked();
  expect(reminders.store.getState().settingsOpenCount).toBe(1);
});

test('a withdrawn permission turns the switch off and says why, also after a restart', async () => {
  const services = await openSettingsWithReminderOn();

  await setAppState('background');
  services.reminders.setPermission('denied');
  await setAppState('active');
  expect(getSwitch()).not.toBeChecked();

  await restartApp(services);
  await pressButton('Settings');
  expect(screen.getByText(PERMISSION_MESSAGE)).toBeOnTheScreen();
});

test('the message goes once notifications are allowed in system settings', async () => {
  const { reminders } = await openSettings({ permission: 'denied' });
  await pressSwitch();
  await pressButton(PERMISSION_MESSAGE);

  await setAppState('background');
  reminders.setPermission('granted');
  await setAppState('active');

  expect(screen.queryByText(PERMISSION_MESSAGE)).not.toBeOnTheScreen();
});

test('a scheduling failure offers another try', async () => {
  const { reminders } = await openSettings();
  jest.spyOn(reminders, 'scheduleReminders').mockRejectedValueOnce(new Error('Refused'));
  await pressSwitch();

  await pressButton("Couldn't update the reminder");

  expect(reminders.getPendingReminders()).toHaveLength(60);
});
