/** Renders the whole app on fake services and a fake clock, and acts on it as a user does. */
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, Dimensions, View } from 'react-native';
import { App } from '../../../App';
import { TEST_DATE } from '../fixtures/drawingFixtures';
import { storeDrawings } from '../fixtures/drawingStoreFixtures';
import { createTestServices } from '../services/createTestServices';

export const PHONE_WINDOW = { width: 390, height: 844, scale: 1, fontScale: 1 };
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 1, fontScale: 1 };

// Fake milliseconds: a query advances the fake clock while it waits.
export const FIND_OPTIONS = { timeout: 3000 };
const STARTUP_OPTIONS = { timeout: 60_000 };

const appStateListeners = new Set();

function addAppStateListener(eventName, listener) {
  if (eventName === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
}

/** Fakes the clock, the window and the app state, which every rendered app shares. */
export function setUpDevice({ date = TEST_DATE, windowSize = PHONE_WINDOW } = {}) {
  jest.useFakeTimers({ now: date });
  Dimensions.set({ window: windowSize, screen: windowSize });
  AppState.addEventListener.mockImplementation(addAppStateListener);
}

export function waitForToday(app = screen) {
  return app.findByRole('heading', { name: 'Blotling' }, STARTUP_OPTIONS);
}

/** Starts one app for each entry of `servicesList` and resolves to the queries of each. */
export async function renderApps(servicesList, deviceOptions) {
  setUpDevice(deviceOptions);
  // One tree: Testing Library fires events only in the tree that it rendered last.
  render(
    <View>
      {servicesList.map((services, index) => (
        <View key={index} testID="app">
          <App services={services} />
        </View>
      ))}
    </View>,
  );
  const apps = screen.getAllByTestId('app').map((root) => within(root));
  for (const app of apps) await waitForToday(app);
  return apps;
}

/** Starts the app on Today with `drawings` and `settings` stored, and resolves to its services. */
export async function renderApp({
  services = createTestServices(),
  drawings = [],
  settings,
  ...deviceOptions
} = {}) {
  await storeDrawings(services, drawings);
  if (settings) await services.preferenceStorage.setItem('settings', JSON.stringify(settings));
  await renderApps([services], deviceOptions);
  return services;
}

/** Closes the app and starts it again on the same services, at `date` or the current time. */
export async function restartApp(services, { date = new Date(), ...deviceOptions } = {}) {
  screen.unmount();
  await advanceTime(0);
  await renderApp({ services, date, ...deviceOptions });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** `appState` is 'active' or 'background'. */
export function setAppState(appState) {
  return act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

export async function pressControl(role, name, app = screen) {
  const control = await app.findByRole(role, { name, disabled: false }, FIND_OPTIONS);
  await act(async () => fireEvent.press(control));
}

export function pressButton(name, app) {
  return pressControl('button', name, app);
}

export function findHeading(name, app = screen) {
  return app.findByRole('heading', { name }, FIND_OPTIONS);
}

export function typeText(label, text, app = screen) {
  return act(async () => fireEvent.changeText(app.getByLabelText(label), text));
}

export function sendAccessibilityAction(element, actionName) {
  return act(async () =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}
