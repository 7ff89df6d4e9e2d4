/** The reminder's settings, its permission and its errors. */
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import { useDisplayToast } from '../context/ToastsContext';
import { useSetting } from './useSetting';

/** `time` is `HH:mm`. `errorCode` is null, 'permissionDenied' or 'schedulingFailed'. */
export function useReminder() {
  const { services, reminderScheduler } = useRuntime();
  const displayToast = useDisplayToast();
  const [isOn, setIsOn] = useSetting('reminderOn');
  const [time, setTime] = useSetting('reminderTime');
  const errorCode = useStore(reminderScheduler, (state) => state.errorCode);

  function setReminderOn(isRequestedOn) {
    if (isRequestedOn) reminderScheduler.enableReminder();
    else setIsOn(false);
  }

  function openSystemSettings() {
    services.reminders
      .openSystemSettings()
      .catch(() => displayToast("Couldn't open system settings.", 'error'));
  }

  return {
    isOn,
    time,
    errorCode,
    setReminderOn,
    setTime,
    openSystemSettings,
    retryScheduling: reminderScheduler.requestUpdate,
  };
}
