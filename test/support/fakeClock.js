/** Moves Jest's fake clock. With the app rendered, use `advanceTime` of app/renderApp.jsx. */
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import dayjs from 'dayjs';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Like `jest.advanceTimersByTimeAsync`, without its real millisecond for each timer. */
export async function advanceClock(durationMs) {
  let hasElapsed = false;
  setTimeout(() => {
    hasElapsed = true;
  }, durationMs);
  await flushMicrotasks();
  while (!hasElapsed) {
    jest.advanceTimersToNextTimer();
    await flushMicrotasks();
  }
}

/** Runs the promise callbacks and timers that are already due. */
export function flushTasks() {
  return jest.advanceTimersByTimeAsync(0);
}

/** `localTime` is `YYYY-MM-DD HH:mm`. No timer fires, as when the app is closed. */
export function setLocalTime(localTime) {
  jest.setSystemTime(dayjs(localTime).toDate());
}

/** Runs `action`, which must wait for no timer, with the clock `offsetMs` ahead. */
export async function runWithClockOffset(offsetMs, action) {
  jest.setSystemTime(Date.now() + offsetMs);
  const result = await action();
  jest.setSystemTime(Date.now() - offsetMs);
  return result;
}
