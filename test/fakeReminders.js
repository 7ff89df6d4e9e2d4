/** An in-memory `reminders` service that delivers by the clock. The browser preview uses it too. */
import { createStore } from 'zustand/vanilla';
import { createReminderQueue } from '../src/reminders/createReminderQueue';
import { REMINDER_MESSAGE } from '../src/reminders/planReminders';
import { createFakePreferenceStorage } from './support/services/createFakePreferenceStorage';

/**
 * `permission` is 'undetermined', 'granted' or 'denied'. `promptResponse` is what an undetermined
 * permission becomes when the app requests it.
 */
export function createFakeReminders({
  permission = 'undetermined',
  promptResponse = 'granted',
} = {}) {
  const store = createStore(() => ({ permission, reminders: [], settingsOpenCount: 0 }));
  const tapListeners = new Set();

  function getPendingReminders() {
    return store.getState().reminders.filter(({ fireAtMs }) => fireAtMs > Date.now());
  }

  function getDeliveredReminders() {
    return store.getState().reminders.filter(({ fireAtMs }) => fireAtMs <= Date.now());
  }

  function getRemindersExcept(excludedId) {
    return store.getState().reminders.filter(({ id }) => id !== excludedId);
  }

  const notifications = {
    listPendingIds: async () => getPendingReminders().map(({ id }) => id),
    removeReminder: async (id) => store.setState({ reminders: getRemindersExcept(id) }),
    async addReminder(reminder) {
      const reminders = getRemindersExcept(reminder.id)
        .concat({ ...reminder, message: REMINDER_MESSAGE })
        .sort((first, second) => first.fireAtMs - second.fireAtMs);
      store.setState({ reminders });
    },
  };

  return {
    ...createReminderQueue({ notifications, preferenceStorage: createFakePreferenceStorage() }),
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      if (store.getState().permission === 'undetermined') {
        store.setState({ permission: promptResponse });
      }
      return store.getState().permission;
    },
    async openSystemSettings() {
      store.setState(({ settingsOpenCount }) => ({ settingsOpenCount: settingsOpenCount + 1 }));
    },
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    // Controls for tests and the dev panel.
    store,
    getPendingReminders,
    getDeliveredReminders,
    setPermission: (nextPermission) => store.setState({ permission: nextPermission }),
    emitTap: () => tapListeners.forEach((listener) => listener()),
  };
}
