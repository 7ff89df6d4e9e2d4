import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { reloadOnTimeZoneChange } from '../../src/native/timeZone';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/London' }]),
}));

beforeEach(() => reloadAppAsync.mockClear());

test.each([
  ['active', 'Asia/Tokyo', 1],
  ['active', 'Europe/London', 0],
  ['background', 'Asia/Tokyo', 0],
])('after a launch in London, state %s in %s reloads %d times', (appState, timeZone, count) => {
  reloadOnTimeZoneChange();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  getCalendars.mockReturnValue([{ timeZone }]);

  handleAppStateChange(appState);

  expect(reloadAppAsync).toHaveBeenCalledTimes(count);
});
