/** Monday-first weeks. */
import { getWeekDayKeys } from '../../src/calendar/getWeekDayKeys';

const WEEK_DAY_KEYS = [
  '2026-12-28',
  '2026-12-29',
  '2026-12-30',
  '2026-12-31',
  '2027-01-01',
  '2027-01-02',
  '2027-01-03',
];

test.each(WEEK_DAY_KEYS)('returns Monday to Sunday for %s', (dayKey) => {
  expect(getWeekDayKeys(dayKey)).toEqual(WEEK_DAY_KEYS);
});
