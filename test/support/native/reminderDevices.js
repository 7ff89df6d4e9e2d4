/**
 * The fake and the real `reminders` service behind the same test controls. A suite that uses them
 * mocks 'expo-notifications' with mockExpoNotifications.js.
 */
import dayjs from 'dayjs';
import { createNativeReminders } from '../../../src/native/createNativeReminders';
import { createFakeReminders } from '../../fakeReminders';
import { createFakePreferenceStorage } from '../services/createFakePreferenceStorage';
import {
  deliverDueNotifications,
  notificationSystem,
  resetNotificationSystem,
} from './mockExpoNotifications';

function createFakeDevice(permissionOptions) {
  const reminders = createFakeReminders(permissionOptions);
  const { getDeliveredReminders, setPermission, emitTap } = reminders;
  return { reminders, getDeliveredReminders, setPermission, emitTap };
}

export function createNativeDevice(permissionOptions) {
  resetNotificationSystem(permissionOptions);
  const preferenceStorage = createFakePreferenceStorage();
  return {
    reminders: createNativeReminders({ preferenceStorage }),
    preferenceStorage,
    getDeliveredReminders: deliverDueNotifications,
    setPermission: (permission) => Object.assign(notificationSystem, { permission }),
    emitTap: () => notificationSystem.responseListeners.forEach((listener) => listener({})),
  };
}

export const REMINDER_DEVICES = [
  ['the fake reminders', createFakeDevice],
  ['the real reminders adapter', createNativeDevice],
];

/** Returns the local times, such as "7 Jan 18:00", of the reminders delivered so far. */
export function getDeliveryTimes(device) {
  return device
    .getDeliveredReminders()
    .map(({ fireAtMs }) => dayjs(fireAtMs).format('D MMM HH:mm'));
}
