/** The drawing, appearance and About sections of Settings. */
import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import appConfig from '../../app.json';
import { THEME_COLOURS } from '../../src/theme';
import { pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';

jest.mock('expo-haptics');

async function openSettings() {
  const services = await renderApp();
  await pressButton('Settings');
  return services;
}

test('opens the Canvas with the chosen default tool', async () => {
  await openSettings();

  await pressControl('radio', 'Crayon');
  await pressButton('Back');
  await pressButton('Draw');

  expect(await screen.findByRole('radio', { name: 'Crayon' })).toBeChecked();
});

test('does not offer the eraser as the default tool', async () => {
  await openSettings();

  expect(screen.queryByRole('radio', { name: 'Eraser' })).toBeNull();
});

test('applies the chosen theme at once', async () => {
  await openSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: THEME_COLOURS.dark.text,
  });
});

test('applies the stored theme to native views at launch', async () => {
  const { appearance } = await renderApp({ settings: { themeMode: 'dark' } });

  expect(appearance.getColorScheme()).toBe('dark');
});

test.each([
  ['Light', 'light'],
  ['System', 'unspecified'],
])('choosing %s sets the scheme of native views to %s', async (themeLabel, expectedScheme) => {
  const { appearance } = await renderApp({ settings: { themeMode: 'dark' } });
  await pressButton('Settings');

  await pressControl('radio', themeLabel);

  expect(appearance.getColorScheme()).toBe(expectedScheme);
});

test('plays no haptic once haptics are off', async () => {
  await openSettings();
  await pressControl('switch', 'Haptics');
  expect(impactAsync).toHaveBeenCalled();
  impactAsync.mockClear();

  await pressButton('Back');

  expect(impactAsync).not.toHaveBeenCalled();
});

test('keeps the left-handed layout after a restart', async () => {
  const services = await openSettings();
  await pressControl('switch', 'Left-handed layout');

  await restartApp(services);
  await pressButton('Settings');

  expect(screen.getByRole('switch', { name: 'Left-handed layout' })).toBeChecked();
});

test('shows the version and the privacy promise', async () => {
  await openSettings();

  expect(screen.getByText(appConfig.expo.version)).toBeOnTheScreen();
  expect(screen.getByText(/No accounts, no ads, no tracking/)).toBeOnTheScreen();
});

test("opens a font's licence text", async () => {
  await openSettings();

  await pressButton('Licences');
  await pressButton('Fraunces');

  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
});
