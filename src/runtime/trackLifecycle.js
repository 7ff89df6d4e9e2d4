/** Synchronizes a lifecycle store with the app state and the local clock. */
import { AppState } from 'react-native';
import { getTodayKey } from '../calendar/getTodayKey';

const MINUTE_MS = 60_000;

/** Returns a function that stops tracking. */
export function trackLifecycle(lifecycleStore) {
  let timeoutId;

  // Checked every minute, not only at midnight: the clock or the time zone can change meanwhile.
  function updateTodayKey() {
    const todayKey = getTodayKey();
    if (todayKey !== lifecycleStore.getState().todayKey) lifecycleStore.setState({ todayKey });
    clearTimeout(timeoutId);
    timeoutId = setTimeout(updateTodayKey, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  // 'inactive' counts as background: iOS can kill the app from the app switcher in that state.
  const subscription = AppState.addEventListener('change', (appState) => {
    updateTodayKey();
    lifecycleStore.setState({ isForeground: appState === 'active' });
  });
  updateTodayKey();

  return () => {
    subscription.remove();
    clearTimeout(timeoutId);
  };
}
