/** The state of each Calendar day. */
import { getCalendarWeeks } from '../../src/calendar/getCalendarWeeks';
import { getMonthKey } from '../../src/calendar/monthKeys';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';

const JANUARY_3_BLOT = { blotNumber: 368 };

function getDay(dayKey, { summaries = [], todayKey = '2027-01-07' } = {}) {
  const weeks = getCalendarWeeks({ monthKey: getMonthKey(dayKey), summaries, todayKey });
  return weeks.flat().find((day) => day.dayKey === dayKey);
}

test.each([
  ['2025-12-31', false],
  ['2026-01-01', true],
  ['2027-01-07', true],
  ['2027-01-08', false],
])('sets hasBlot of %s to %s', (dayKey, expectedHasBlot) => {
  expect(getDay(dayKey).hasBlot).toBe(expectedHasBlot);
});

test('gives today blot No. 1 when the clock is before the launch', () => {
  expect(getDay('2025-06-10', { todayKey: '2025-06-10' })).toMatchObject({
    hasBlot: true,
    blotNumber: 1,
  });
});

test("lists a back-drawn blot in its own day's laterSummaries, without marking that day", () => {
  const summaries = [createDrawingFixture({ blot: JANUARY_3_BLOT, dayKey: '2027-01-06' })];

  expect(getDay('2027-01-03', { summaries })).toMatchObject({
    summaries: [],
    laterSummaries: summaries,
  });
});

test('has no laterSummaries when the blot was also drawn on its own day', () => {
  const summaries = ['2027-01-06', '2027-01-03'].map((dayKey) =>
    createDrawingFixture({ blot: JANUARY_3_BLOT, dayKey }),
  );

  expect(getDay('2027-01-03', { summaries }).laterSummaries).toEqual([]);
});

test('includes the drawings of an adjacent month that share a week', () => {
  const summaries = [createDrawingFixture({ dayKey: '2026-12-28' })];

  const [firstWeek] = getCalendarWeeks({
    monthKey: '2027-01-01',
    summaries,
    todayKey: '2027-01-07',
  });

  expect(firstWeek[0]).toMatchObject({ isInMonth: false, summaries });
});
