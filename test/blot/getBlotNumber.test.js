import { getBlotNumber } from '../../src/blot/getBlotNumber';

test.each([
  ['2026-01-01', 1],
  ['2026-01-02', 2],
  ['2027-01-07', 372],
  ['2028-03-01', 791],
])('%s is No. %i', (dayKey, expectedNumber) => {
  expect(getBlotNumber(dayKey)).toBe(expectedNumber);
});

test('a day before the launch is No. 1', () => {
  expect(getBlotNumber('1970-01-01')).toBe(1);
});
