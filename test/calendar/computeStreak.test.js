/** The streak rules. */
import * as fc from 'fast-check';
import { computeStreak } from '../../src/calendar/computeStreak';
import { addDays } from '../../src/calendar/dayKeys';
import { getDayKey } from '../../src/calendar/getDayKey';
import { setTimeZone } from '../support/setTimeZone';

const TODAY_KEY = '2027-01-07';

test('returns zeros and no lastDrawnDay when no day is marked', () => {
  expect(computeStreak([], TODAY_KEY)).toEqual({ current: 0, longest: 0, lastDrawnDay: null });
});

test.each([
  ['the run ends today', ['2027-01-05', '2027-01-06', '2027-01-07'], 3],
  ['the run ends yesterday', ['2027-01-05', '2027-01-06'], 2],
  ['yesterday and today are unmarked', ['2027-01-04', '2027-01-05'], 0],
  ['only yesterday is unmarked', ['2027-01-04', '2027-01-05', '2027-01-07'], 1],
  ['keys repeat and are unsorted', ['2027-01-07', '2027-01-06', '2027-01-07'], 2],
])('counts current when %s', (_, markedDayKeys, expectedCurrent) => {
  expect(computeStreak(markedDayKeys, TODAY_KEY).current).toBe(expectedCurrent);
});

test('counts a key after today for longest and lastDrawnDay only', () => {
  expect(computeStreak(['2027-01-06', '2027-01-07', '2027-01-08'], TODAY_KEY)).toEqual({
    current: 2,
    longest: 3,
    lastDrawnDay: '2027-01-08',
  });
});

test.each([
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['America/Santiago', '2027-09-05'],
])('continues across the daylight saving change in %s on %s', (timeZone, changeDayKey) => {
  setTimeZone(timeZone);
  const markedDayKeys = [-1, 0, 1].map((dayOffset) =>
    getDayKey(new Date(`${addDays(changeDayKey, dayOffset)}T23:30`)),
  );

  expect(computeStreak(markedDayKeys, markedDayKeys[2])).toMatchObject({ current: 3, longest: 3 });
});

test('matches a day-by-day count for any set of marked days', () => {
  // The range holds a year's end and a leap day.
  const dayKeys = Array.from({ length: 90 }, (_, index) => addDays('2027-12-15', index));
  const dayKeyArbitrary = fc.constantFrom(...dayKeys);

  function countDayByDay(markedDayKeys, todayKey) {
    const streak = { current: 0, longest: 0, lastDrawnDay: null };
    let runLength = 0;
    for (const dayKey of dayKeys) {
      const isMarked = markedDayKeys.includes(dayKey);
      if (dayKey === todayKey) streak.current = isMarked ? runLength + 1 : runLength;
      runLength = isMarked ? runLength + 1 : 0;
      streak.longest = Math.max(streak.longest, runLength);
      if (isMarked) streak.lastDrawnDay = dayKey;
    }
    return streak;
  }

  fc.assert(
    fc.property(
      fc.array(dayKeyArbitrary, { maxLength: 300, size: 'max' }),
      dayKeyArbitrary,
      (markedDayKeys, todayKey) => {
        expect(computeStreak(markedDayKeys, todayKey)).toEqual(
          countDayByDay(markedDayKeys, todayKey),
        );
      },
    ),
    { seed: 20270107, numRuns: 1000 },
  );
});
