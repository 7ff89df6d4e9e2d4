import dayjs from 'dayjs';
import { getDayKey } from '../../src/calendar/getDayKey';
import { planReminders } from '../../src/reminders/planReminders';
import { TEST_DATE } from '../support/fixtures/drawingFixtures';
import { setTimeZone } from '../support/setTimeZone';

function createReminderPlan(overrides) {
  return planReminders({ time: '18:00', now: TEST_DATE, skippedDayKeys: [], ...overrides });
}

const formatFireTime = ({ fireAtMs }) => dayjs(fireAtMs).format('HH:mm');

test('plans 60 days from today', () => {
  const dayKeys = createReminderPlan().map(({ dayKey }) => dayKey);

  expect([dayKeys.length, dayKeys[0], dayKeys.at(-1)]).toEqual([60, '2027-01-07', '2027-03-07']);
});

test.each(['00:00', '11:59', '12:00'])('starts tomorrow when %s is not after noon', (time) => {
  expect(createReminderPlan({ time })[0].dayKey).toBe('2027-01-08');
});

test('omits the skipped days', () => {
  const plan = createReminderPlan({ skippedDayKeys: ['2027-01-07', '2027-01-09'] });

  expect(plan.slice(0, 2).map(({ dayKey }) => dayKey)).toEqual(['2027-01-08', '2027-01-10']);
});

test.each(['2027-03-01', '2027-11-01'])('keeps 18:00 across the DST change after %s', (dayKey) => {
  setTimeZone('America/New_York');

  const plan = createReminderPlan({ now: dayjs(dayKey).toDate() });

  expect(new Set(plan.map(formatFireTime))).toEqual(new Set(['18:00']));
});

test('moves a time that DST skips to an hour later', () => {
  setTimeZone('America/New_York');

  const [reminder] = createReminderPlan({ time: '02:30', now: new Date(2027, 2, 14) });

  expect(formatFireTime(reminder)).toBe('03:30');
});

test.each([
  ['America/New_York', '01:30', '2027-11-01'],
  ['America/Santiago', '00:00', '2027-08-20'],
  ['America/Nuuk', '23:30', '2027-03-01'],
])('fires at most once a day in %s at %s', (timeZone, time, dayKey) => {
  setTimeZone(timeZone);

  const plan = createReminderPlan({ time, now: dayjs(dayKey).toDate() });

  const fireDayKeys = plan.map(({ fireAtMs }) => getDayKey(new Date(fireAtMs)));
  expect(new Set(fireDayKeys).size).toBe(plan.length);
});
