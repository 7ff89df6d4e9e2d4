/** The scheduling half of the `reminders` service, shared by the real adapter and the fake. */
import * as v from 'valibot';
import { getDayKey } from '../calendar/getDayKey';
import { createPreferenceStore } from '../storage/createPreferenceStore';
import { planReminders } from './planReminders';

// Crossing the date line westwards can return to the day before the last delivery.
const DELIVERY_HISTORY_LENGTH = 2;

const reminderListSchema = v.fallback(
  v.array(v.object({ id: v.string(), dayKey: v.string(), fireAtMs: v.number() })),
  [],
);
const recordSchema = v.object({ scheduled: reminderListSchema, delivered: reminderListSchema });

/**
 * `notifications` is the platform's queue: `listPendingIds()`, `addReminder(reminder)` and
 * `removeReminder(id)`. The caller awaits each returned method before it calls the next.
 */
export function createReminderQueue({ notifications, preferenceStorage }) {
  // Neither platform reports a delivery to a closed app, so deliveries are derived from this.
  const recordStore = createPreferenceStore({
    preferenceStorage,
    key: 'reminderQueue',
    schema: recordSchema,
  });
  // After a force stop, Android lists reminders whose alarms it has dropped. Each process
  // therefore adds its first plan in full.
  let hasAddedFullPlan = false;

  async function readQueue(now) {
    // After the first plan, the record in memory is current even when storing it has failed.
    if (!hasAddedFullPlan) await recordStore.loadState();
    const { scheduled, delivered } = recordStore.getState();
    const pendingIds = await notifications.listPendingIds();
    const todayKey = getDayKey(now);
    const newlyDelivered = scheduled
      .filter(({ id }) => !pendingIds.includes(id))
      // A restored backup has the record but no pending reminders; the future ones never fired.
      .filter(({ dayKey, fireAtMs }) => dayKey <= todayKey || fireAtMs <= now.getTime())
      .map((reminder) => ({ ...reminder, fireAtMs: Math.min(reminder.fireAtMs, now.getTime()) }));
    return {
      pendingIds,
      pending: scheduled.filter(({ id }) => pendingIds.includes(id)),
      delivered: [...delivered, ...newlyDelivered].slice(-DELIVERY_HISTORY_LENGTH),
    };
  }

  async function applyPlan(plan, { pendingIds, delivered }) {
    const obsoleteIds = pendingIds.filter((id) => !plan.some((reminder) => reminder.id === id));
    const missingReminders = plan.filter(({ id }) => !hasAddedFullPlan || !pendingIds.includes(id));
    // Removal comes first, so that an interruption never leaves two reminders on one day.
    await Promise.all(obsoleteIds.map((id) => notifications.removeReminder(id)));
    await Promise.all(missingReminders.map((reminder) => notifications.addReminder(reminder)));
    hasAddedFullPlan = true;

    const record = { scheduled: plan, delivered };
    if (JSON.stringify(record) !== JSON.stringify(recordStore.getState())) {
      await recordStore.updateState(record);
    }
  }

  /** Replaces the schedule with one reminder a day at `time`, except on `drawnDayKeys`. */
  async function scheduleReminders(time, drawnDayKeys = []) {
    const now = new Date();
    const queue = await readQueue(now);
    // The two keys of a delivery differ after a change of time zone. Neither day gets a second.
    const remindedDayKeys = queue.delivered.flatMap(({ dayKey, fireAtMs }) => [
      dayKey,
      getDayKey(new Date(fireAtMs)),
    ]);
    const skippedDayKeys = [...drawnDayKeys, ...remindedDayKeys];
    await applyPlan(planReminders({ time, now, skippedDayKeys }), queue);
  }

  async function cancelToday() {
    const now = new Date();
    const queue = await readQueue(now);
    const todayKey = getDayKey(now);
    const laterReminders = queue.pending.filter(({ dayKey }) => dayKey > todayKey);
    await applyPlan(laterReminders, queue);
  }

  async function cancelReminders() {
    await applyPlan([], await readQueue(new Date()));
  }

  return { scheduleReminders, cancelToday, cancelReminders };
}
