/** Arithmetic on month keys. A month's key is the day key of its first day. */
import { parseDayKey } from './dayKeys';
import { DAY_KEY_FORMAT } from './getDayKey';

export const MONTHS_PER_YEAR = 12;

export function getMonthKey(dayKey) {
  return `${dayKey.slice(0, 'YYYY-MM'.length)}-01`;
}

export function addMonths(monthKey, monthCount) {
  return parseDayKey(monthKey).add(monthCount, 'month').format(DAY_KEY_FORMAT);
}

/** Returns the twelve month keys of the year that contains `monthKey`. */
export function getYearMonthKeys(monthKey) {
  const monthIndex = parseDayKey(monthKey).month();
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addMonths(monthKey, index - monthIndex),
  );
}

export function clampMonthKey(monthKey, { firstMonthKey, lastMonthKey }) {
  if (monthKey < firstMonthKey) return firstMonthKey;
  return monthKey > lastMonthKey ? lastMonthKey : monthKey;
}
