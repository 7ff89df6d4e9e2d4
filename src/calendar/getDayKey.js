/** Converts an instant to the key of its local calendar day. */
import dayjs from 'dayjs';

export const DAY_KEY_FORMAT = 'YYYY-MM-DD';

/** Returns Gregorian `YYYY-MM-DD` in ASCII digits, whatever the device's calendar and locale. */
export function getDayKey(date) {
  return dayjs(date).format(DAY_KEY_FORMAT);
}
