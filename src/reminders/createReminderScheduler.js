/** Synchronizes the scheduled reminders with the settings, the drawings and the permission. */
import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { getLifecycleChanges } from '../scheduling/getLifecycleChanges';
import { createPreferenceStore } from '../storage/createPreferenceStore';

const stateSchema = v.object({
  errorCode: v.fallback(v.nullable(v.picklist(['permissionDenied', 'schedulingFailed'])), null),
});

/** Its state is `{ errorCode }`: null, 'permissionDenied' or 'schedulingFailed'. */
export function createReminderScheduler({
  reminders,
  preferenceStorage,
  settingsStore,
  drawingStore,
  lifecycleStore,
}) {
  // Stored, so that Settings still explains after a restart why the switch turned itself off.
  const { getState, getInitialState, subscribe, loadState, updateState } = createPreferenceStore({
    preferenceStorage,
    key: 'reminderScheduler',
    schema: stateSchema,
  });
  const mutex = new Mutex();

  async function setErrorCode(errorCode) {
    if (errorCode !== getState().errorCode) await updateState({ errorCode });
  }

  /** Never rejects. A failed task is repeated by the next change or return to the foreground. */
  function enqueueTask(task) {
    return mutex
      .runExclusive(() => task().catch(() => setErrorCode('schedulingFailed')))
      .catch((error) => console.warn('Cannot store the reminder errorCode', error));
  }

  /** A device in a zone further east can sync a drawing whose `dayKey` is tomorrow here. */
  function getDrawnDayKeys({ summaries }) {
    const { todayKey } = lifecycleStore.getState();
    return summaries.filter(({ dayKey }) => dayKey >= todayKey).map(({ dayKey }) => dayKey);
  }

  async function updateReminders() {
    const needsPermission =
      settingsStore.getState().reminderOn || getState().errorCode === 'permissionDenied';
    const isDenied = needsPermission && (await reminders.getPermission()) !== 'granted';
    const { reminderOn, reminderTime } = settingsStore.getState();
    if (reminderOn && !isDenied) {
      await reminders.scheduleReminders(reminderTime, getDrawnDayKeys(drawingStore.getState()));
    } else {
      await reminders.cancelReminders();
    }
    await setErrorCode(isDenied ? 'permissionDenied' : null);
    if (reminderOn && isDenied) await settingsStore.updateState({ reminderOn: false });
  }

  function requestUpdate() {
    return enqueueTask(updateReminders);
  }

  /** Asks for permission, and leaves the reminder off when it is refused. */
  function enableReminder() {
    return enqueueTask(async () => {
      const isGranted = (await reminders.requestPermission()) === 'granted';
      await setErrorCode(isGranted ? null : 'permissionDenied');
      if (isGranted) await settingsStore.updateState({ reminderOn: true });
    });
  }

  function handleSettingsChange({ reminderOn, reminderTime }, previous) {
    if (reminderOn !== previous.reminderOn || reminderTime !== previous.reminderTime) {
      requestUpdate();
    }
  }

  function handleDrawingsChange(state, previousState) {
    const drawnDayKeys = getDrawnDayKeys(state);
    const hasChanged = drawnDayKeys.join() !== getDrawnDayKeys(previousState).join();
    if (!hasChanged || !settingsStore.getState().reminderOn) return;
    const { todayKey, isCanvasOpen } = lifecycleStore.getState();
    // The first autosave can land in a stroke, where planning every day again would cost a frame.
    if (isCanvasOpen && drawnDayKeys.includes(todayKey)) enqueueTask(reminders.cancelToday);
    else requestUpdate();
  }

  function handleLifecycleChange(state, previousState) {
    const changes = getLifecycleChanges(state, previousState);
    if (changes.hasEnteredForeground || changes.hasLeftCanvas || changes.hasDayChanged) {
      requestUpdate();
    }
  }

  /** Call it once the settings and the library are loaded. Returns a function that stops it. */
  function startScheduling() {
    const unsubscribeFunctions = [
      settingsStore.subscribe(handleSettingsChange),
      drawingStore.subscribe(handleDrawingsChange),
      lifecycleStore.subscribe(handleLifecycleChange),
    ];
    enqueueTask(loadState);
    requestUpdate();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return { getState, getInitialState, subscribe, startScheduling, enableReminder, requestUpdate };
}
