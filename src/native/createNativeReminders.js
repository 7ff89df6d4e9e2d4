/** The `reminders` service, on expo-notifications' local notifications. */
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createReminderQueue } from '../reminders/createReminderQueue';
import { REMINDER_MESSAGE } from '../reminders/planReminders';

const CHANNEL_ID = 'daily-reminder';

const FOREGROUND_PRESENTATION = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function createTrigger(fireAtMs) {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  // Android's only one-shot trigger is an instant; the next plan corrects a change of time zone.
  if (Platform.OS === 'android') return { type: DATE, date: fireAtMs, channelId: CHANNEL_ID };

  // On iOS, DATE becomes a countdown. CALENDAR without `timezone` follows the device's clock.
  const fireAt = new Date(fireAtMs);
  return {
    type: CALENDAR,
    year: fireAt.getFullYear(),
    month: fireAt.getMonth() + 1,
    day: fireAt.getDate(),
    hour: fireAt.getHours(),
    minute: fireAt.getMinutes(),
    repeats: false,
  };
}

const notifications = {
  async listPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },
  addReminder({ id, fireAtMs }) {
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { body: REMINDER_MESSAGE, sound: true },
      trigger: createTrigger(fireAtMs),
    });
  },
  removeReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),
};

/** On Android the user can turn off the channel while the app keeps its permission. */
async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Creating a channel that exists keeps the user's changes to it. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

async function getPermission() {
  // `status` is not used: Android 13 reports 'denied' before the first request.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return (await isChannelBlocked()) ? 'denied' : 'granted';
}

async function requestPermission() {
  // Android needs the channel before the request.
  await createChannel();
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
    android: {},
  });
  return (await getPermission()) === 'granted' ? 'granted' : 'denied';
}

export function createNativeReminders({ preferenceStorage }) {
  const queue = createReminderQueue({ notifications, preferenceStorage });
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_PRESENTATION });

  return {
    async scheduleReminders(time, drawnDayKeys) {
      // A restored backup can hold the setting and the permission without the channel.
      await createChannel();
      await queue.scheduleReminders(time, drawnDayKeys);
    },
    cancelToday: queue.cancelToday,
    cancelReminders: queue.cancelReminders,
    getPermission,
    requestPermission,
    openSystemSettings: () => Linking.openSettings(),
    // A tap that launches the app needs no event, because a launch opens Today.
    addTapListener(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
