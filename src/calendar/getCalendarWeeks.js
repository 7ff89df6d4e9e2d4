/** What each day of a Calendar month holds. */
import { LAUNCH_DAY_KEY, getBlotNumber } from '../blot/getBlotNumber';
import { getMonthWeeks } from './getMonthWeeks';
import { getWeekDayKeys } from './getWeekDayKeys';
import { groupDrawingsByDay } from './groupDrawingsByDay';
import { getMonthKey } from './monthKeys';

/**
 * Returns the month's weeks, Monday to Sunday, including the days of adjacent months. A day has:
 * - `summaries`: the drawings made on it, the one for its cell first;
 * - `laterSummaries`: the drawings of its blot, when all of them were made on later days;
 * - `hasBlot`: false for a future day and for one before the launch;
 * - `hasUndrawnBlot`: whether it has a blot with no drawing on any day.
 */
export function getCalendarWeeks({ monthKey, summaries, todayKey }) {
  const weeks = getMonthWeeks(monthKey).map((dayKeys) => getWeekDayKeys(dayKeys.find(Boolean)));
  const dayKeys = new Set(weeks.flat());
  const blotNumbers = new Set(weeks.flat().map(getBlotNumber));
  const summariesByDay = groupDrawingsByDay(summaries.filter(({ dayKey }) => dayKeys.has(dayKey)));
  const blotSummaries = summaries.filter(({ blotNumber }) => blotNumbers.has(blotNumber));

  function createDay(dayKey) {
    const isToday = dayKey === todayKey;
    const hasBlot = isToday || (dayKey >= LAUNCH_DAY_KEY && dayKey < todayKey);
    const blotNumber = getBlotNumber(dayKey);
    const ownSummaries = blotSummaries.filter((summary) => summary.blotNumber === blotNumber);
    const isDrawnLater = hasBlot && ownSummaries.every((summary) => summary.dayKey > dayKey);
    return {
      dayKey,
      blotNumber,
      isToday,
      hasBlot,
      hasUndrawnBlot: hasBlot && ownSummaries.length === 0,
      isInMonth: getMonthKey(dayKey) === monthKey,
      summaries: summariesByDay.get(dayKey) ?? [],
      laterSummaries: isDrawnLater ? ownSummaries : [],
    };
  }

  return weeks.map((weekDayKeys) => weekDayKeys.map(createDay));
}
