/** The month layout. */
import { getMonthWeeks } from '../../src/calendar/getMonthWeeks';

test.each([
  { dayKey: '2027-02-14', weekCount: 4, firstColumn: 0, dayCount: 28 },
  { dayKey: '2027-01-31', weekCount: 5, firstColumn: 4, dayCount: 31 },
  { dayKey: '2028-02-01', weekCount: 5, firstColumn: 1, dayCount: 29 },
  { dayKey: '2026-11-30', weekCount: 6, firstColumn: 6, dayCount: 30 },
])('lays out the month of $dayKey', ({ dayKey, weekCount, firstColumn, dayCount }) => {
  const weeks = getMonthWeeks(dayKey);

  expect(weeks.map((week) => week.length)).toEqual(Array(weekCount).fill(7));
  expect(weeks[0].findIndex(Boolean)).toBe(firstColumn);
  expect(weeks.flat().filter(Boolean)).toHaveLength(dayCount);
});
