/** Hermes reads the time zone once, and React Native never resets it when the device's changes. */
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

const getDeviceTimeZone = () => getCalendars()[0].timeZone;
const launchTimeZone = getDeviceTimeZone();

/** When true, local dates in this JavaScript runtime are those of the previous zone. */
export function hasTimeZoneChanged() {
  return getDeviceTimeZone() !== launchTimeZone;
}

/** Reloads only on a return to the foreground, because the Canvas saves when it leaves it. */
export function reloadOnTimeZoneChange() {
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && hasTimeZoneChanged()) reloadAppAsync('The time zone changed');
  });
}
