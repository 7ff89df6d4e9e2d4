/** Arithmetic and formatting on day keys. */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { DAY_KEY_FORMAT } from './getDayKey';

dayjs.extend(utc);

/** Returns a dayjs value in UTC: local midnight does not exist on some DST days. */
export function parseDayKey(dayKey) {
  return dayjs.utc(dayKey);
}

export function addDays(dayKey, dayCount) {
  return parseDayKey(dayKey).add(dayCount, 'day').format(DAY_KEY_FORMAT);
}

/** Returns the number of days from `startKey` to `endKey`; negative when `endKey` is earlier. */
export function countDaysBetween(startKey, endKey) {
  return parseDayKey(endKey).diff(parseDayKey(startKey), 'day');
}

/** `pattern` is a dayjs format string. */
export function formatDayKey(dayKey, pattern) {
  return parseDayKey(dayKey).format(pattern);
}

/** Returns the first instant of `dayKey` in local time, as a Date. */
export function getDayStart(dayKey) {
  return dayjs(dayKey).toDate();
}
