/** The days of a Monday-first week. */
import { addDays, parseDayKey } from './dayKeys';

export const DAYS_PER_WEEK = 7;

const MONDAY_INDEX = 1;

/** Returns the seven day keys, Monday to Sunday, of the week that contains `dayKey`. */
export function getWeekDayKeys(dayKey) {
  const dayOffset = (parseDayKey(dayKey).day() - MONDAY_INDEX + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(dayKey, index - dayOffset));
}
