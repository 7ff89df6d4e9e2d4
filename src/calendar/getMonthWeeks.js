/** Lays a month out in Monday-first weeks. */
import { addDays } from './dayKeys';
import { DAYS_PER_WEEK, getWeekDayKeys } from './getWeekDayKeys';
import { getMonthKey } from './monthKeys';

/** Returns rows of seven day keys for the month of `dayKey`, with null outside that month. */
export function getMonthWeeks(dayKey) {
  const monthKey = getMonthKey(dayKey);
  const isInMonth = (key) => getMonthKey(key) === monthKey;
  const weeks = [];
  let weekDayKeys = getWeekDayKeys(monthKey);
  while (weekDayKeys.some(isInMonth)) {
    weeks.push(weekDayKeys.map((key) => (isInMonth(key) ? key : null)));
    weekDayKeys = weekDayKeys.map((key) => addDays(key, DAYS_PER_WEEK));
  }
  return weeks;
}
