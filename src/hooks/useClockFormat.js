/** The device's choice of a 12-hour or a 24-hour clock. */
import { useCalendars } from 'expo-localization';

/** `timePattern` is a dayjs format string. */
export function useClockFormat() {
  const [{ uses24hourClock }] = useCalendars();
  const is24Hour = uses24hourClock ?? true;
  return { is24Hour, timePattern: is24Hour ? 'HH:mm' : 'h:mm A' };
}
