/** The range of months that the Calendar offers. */
import { getCalendarMonths } from '../../src/calendar/getCalendarMonths';

test.each([
  ['from the launch to today', [], ['2026-01-01', '2027-01-01']],
  ['to a drawing dated after today', ['2027-03-02'], ['2026-01-01', '2027-03-01']],
  ['from a drawing dated before the launch', ['2025-11-20'], ['2025-11-01', '2027-01-01']],
])('runs %s', (_, dayKeys, expectedRange) => {
  const summaries = dayKeys.map((dayKey) => ({ dayKey }));

  const { firstMonthKey, lastMonthKey } = getCalendarMonths(summaries, '2027-01-07');

  expect([firstMonthKey, lastMonthKey]).toEqual(expectedRange);
});
