/** Decides on which days, and at which instants, the reminder fires. */
import dayjs from 'dayjs';
import { addDays } from '../calendar/dayKeys';
import { getDayKey } from '../calendar/getDayKey';

export const REMINDER_MESSAGE = "Today's blot is ready.";

/** A repeating trigger cannot skip a day, so each day has its own. iOS keeps at most 64. */
const REMINDER_DAY_COUNT = 60;

/** Returns `[{ id, dayKey, fireAtMs }]` in order. `time` is local `HH:mm`; `now` is a Date. */
export function planReminders({ time, now, skippedDayKeys }) {
  const todayKey = getDayKey(now);
  const reminders = [];
  for (let dayOffset = 0; dayOffset < REMINDER_DAY_COUNT; dayOffset += 1) {
    const dayKey = addDays(todayKey, dayOffset);
    const fireAt = dayjs(`${dayKey} ${time}`).toDate();
    // Where DST skips the last hour of a day, a `time` in that hour resolves to the next day.
    const isOnSameDay = getDayKey(fireAt) === dayKey;
    if (fireAt > now && isOnSameDay && !skippedDayKeys.includes(dayKey)) {
      const fireAtMs = fireAt.getTime();
      reminders.push({ id: `reminder-${dayKey}-${time}-${fireAtMs}`, dayKey, fireAtMs });
    }
  }
  return reminders;
}
