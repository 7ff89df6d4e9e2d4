/** The months that the Calendar can show, and their drawings. */
import { LAUNCH_DAY_KEY } from '../blot/getBlotNumber';
import { getMonthKey } from './monthKeys';

/**
 * The range runs from the launch to today, and extends to any drawing that travel or a changed
 * clock dated outside it. `summariesByMonth` has an entry for each month with a drawing.
 */
export function getCalendarMonths(summaries, todayKey) {
  const summariesByMonth = new Map();
  for (const summary of summaries) {
    const monthKey = getMonthKey(summary.dayKey);
    if (!summariesByMonth.has(monthKey)) summariesByMonth.set(monthKey, []);
    summariesByMonth.get(monthKey).push(summary);
  }
  const monthKeys = [LAUNCH_DAY_KEY, todayKey, ...summariesByMonth.keys()].map(getMonthKey).sort();
  return {
    firstMonthKey: monthKeys[0],
    lastMonthKey: monthKeys[monthKeys.length - 1],
    summariesByMonth,
  };
}
