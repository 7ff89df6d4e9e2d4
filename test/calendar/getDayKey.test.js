import { getBlotNumber } from '../../src/blot/getBlotNumber';
import { getDayKey } from '../../src/calendar/getDayKey';
import { setTimeZone } from '../support/setTimeZone';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Pacific/Honolulu', '2027-01-06'],
  ['Europe/London', '2027-01-07'],
  ['Pacific/Auckland', '2027-01-07'],
])('returns the local day in %s', (timeZone, expectedKey) => {
  setTimeZone(timeZone);

  expect(getDayKey(new Date('2027-01-07T03:00:00Z'))).toBe(expectedKey);
});

test.each([
  ['America/New_York', '2027-03-14', 438],
  ['America/New_York', '2027-11-07', 676],
  // Daylight saving skips 00:00 on this day.
  ['America/Santiago', '2027-09-05', 613],
])('the number rises by 1 into and out of the DST day in %s, %s', (timeZone, dayKey, number) => {
  setTimeZone(timeZone);
  const startMs = new Date(`${dayKey}T00:00:00`).getTime();
  const endMs = new Date(`${dayKey}T23:59:59.999`).getTime();

  const actualNumbers = [startMs - 1, startMs, endMs, endMs + 1].map((timeMs) =>
    getBlotNumber(getDayKey(new Date(timeMs))),
  );

  expect(actualNumbers).toEqual([number - 1, number, number, number + 1]);
});

test.each(['th-TH-u-ca-buddhist', 'ja-JP-u-ca-japanese', 'ar-EG-u-nu-arab'])(
  'returns a Gregorian ASCII key when the device locale is %s',
  (locale) => {
    const localFormat = new Intl.DateTimeFormat(locale);
    const date = new Date(2027, 0, 7, 12);
    jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue(localFormat);
    jest.spyOn(Date.prototype, 'toLocaleString').mockReturnValue(localFormat.format(date));
    jest.spyOn(Date.prototype, 'toLocaleDateString').mockReturnValue(localFormat.format(date));

    expect(getDayKey(date)).toBe('2027-01-07');
  },
);
