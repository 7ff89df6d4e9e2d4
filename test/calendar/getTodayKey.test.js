import { getTodayKey } from '../../src/calendar/getTodayKey';
import { setTimeZone } from '../support/setTimeZone';

const HERMES_CACHE_SIZE = 32;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T20:00:00Z') }));

test.each([
  ['Europe/London', '2027-01-07'],
  ['Asia/Tokyo', '2027-01-08'],
])('returns the local day in %s', (timeZone, expectedKey) => {
  setTimeZone(timeZone);

  expect(getTodayKey()).toBe(expectedKey);
});

test("reads the offsets of more past years than Hermes's cache holds", () => {
  const getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset');

  getTodayKey();

  const years = getTimezoneOffset.mock.contexts.map((date) => date.getUTCFullYear());
  expect(new Set(years.filter((year) => year < 2026)).size).toBeGreaterThan(HERMES_CACHE_SIZE);
});
