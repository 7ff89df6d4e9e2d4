/** Maps calendar days to daily blot numbers. */
import { countDaysBetween } from '../calendar/dayKeys';

/** The day of blot No. 1. Changing it after release would renumber every blot. */
export const LAUNCH_DAY_KEY = '2026-01-01';

/** Returns 1 for any `dayKey` up to the launch day. */
export function getBlotNumber(dayKey) {
  return Math.max(1, countDaysBetween(LAUNCH_DAY_KEY, dayKey) + 1);
}
