/** A stand-in for expo-notifications that follows the package's Swift and Kotlin sources. */
import { Platform } from 'react-native';

export const SchedulableTriggerInputTypes = { CALENDAR: 'calendar', DATE: 'date' };
export const AndroidImportance = { NONE: 2, DEFAULT: 5 };

/** The operating system's state, which a test may read and change. */
export const notificationSystem = {};

export function resetNotificationSystem({
  permission = 'undetermined',
  promptResponse = 'granted',
} = {}) {
  Object.assign(notificationSystem, {
    permission,
    promptResponse,
    pendingRequests: new Map(),
    deliveries: [],
    channels: new Map(),
    responseListeners: new Set(),
    changeCount: 0,
  });
}

/** A calendar trigger is read in the current time zone. */
function getFireTime({ type, date, year, month, day, hour, minute }) {
  return type === 'date' ? date : new Date(year, month - 1, day, hour, minute).getTime();
}

/** Returns every delivery up to the current time. */
export function deliverDueNotifications() {
  const { pendingRequests, deliveries } = notificationSystem;
  for (const { identifier, content, trigger } of pendingRequests.values()) {
    if (getFireTime(trigger) <= Date.now()) {
      pendingRequests.delete(identifier);
      deliveries.push({ fireAtMs: getFireTime(trigger), message: content.body });
    }
  }
  return deliveries.sort((first, second) => first.fireAtMs - second.fireAtMs);
}

export async function getAllScheduledNotificationsAsync() {
  deliverDueNotifications();
  return [...notificationSystem.pendingRequests.values()];
}

export async function scheduleNotificationAsync(request) {
  if (Platform.OS === 'android' && request.trigger.type === 'calendar') {
    throw new Error('Android does not support trigger type calendar');
  }
  notificationSystem.changeCount += 1;
  notificationSystem.pendingRequests.set(request.identifier, request);
  return request.identifier;
}

export async function cancelScheduledNotificationAsync(identifier) {
  notificationSystem.changeCount += 1;
  notificationSystem.pendingRequests.delete(identifier);
}

export async function getPermissionsAsync() {
  const { permission } = notificationSystem;
  const granted = permission === 'granted';
  const status = Platform.OS === 'android' && !granted ? 'denied' : permission;
  return { status, granted, canAskAgain: permission !== 'denied' };
}

export async function requestPermissionsAsync() {
  const canPrompt = Platform.OS === 'ios' || notificationSystem.channels.size > 0;
  if (canPrompt && notificationSystem.permission === 'undetermined') {
    notificationSystem.permission = notificationSystem.promptResponse;
  }
  return getPermissionsAsync();
}

export async function getNotificationChannelAsync(channelId) {
  return notificationSystem.channels.get(channelId) ?? null;
}

export async function setNotificationChannelAsync(channelId, channel) {
  const { channels } = notificationSystem;
  if (!channels.has(channelId)) channels.set(channelId, { ...channel });
}

export function setNotificationHandler(handler) {
  notificationSystem.handler = handler;
}

export function addNotificationResponseReceivedListener(listener) {
  notificationSystem.responseListeners.add(listener);
  return { remove: () => notificationSystem.responseListeners.delete(listener) };
}
