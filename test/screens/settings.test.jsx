/** The drawing, appearance and About sections of Settings. */
import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import appConfig from '../../app.json';
import { THEME_COLOURS } from '../../src/theme';
import { pressButton, pressControl, renderApp, restartApp } from '../support/app/renderApp';
import { renderSettings } from '../support/app/renderScreens';

jest.mock('expo-haptics');

test('opens the Canvas with the chosen default tool', async () => {
  await renderSettings();

  await pressControl('radio', 'Crayon');
  await pressButton('Back');
  await pressButton('Draw');

  expect(await screen.findByRole('radio', { name: 'Crayon' })).toBeChecked();
});

test('does not offer the eraser as the default tool', async () => {
  await renderSettings();

  expect(screen.queryByRole('radio', { name: 'Eraser' })).toBeNull();
});

test('applies the chosen theme at once', async () => {
  await renderSettings();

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
  const { appearance } = await renderSettings({ settings: { themeMode: 'dark' } });

  await pressControl('radio', themeLabel);

  expect(appearance.getColorScheme()).toBe(expectedScheme);
});

test('plays no haptic once haptics are off', async () => {
  await renderSettings();
  await pressControl('switch', 'Haptics');
  expect(impactAsync).toHaveBeenCalled();
  impactAsync.mockClear();

  await pressButton('Back');

  expect(impactAsync).not.toHaveBeenCalled();
});

test('keeps the left-handed layout after a restart', async () => {
  const services = await renderSettings();
  await pressControl('switch', 'Left-handed layout');

  await restartApp(services);
  await pressButton('Settings');

  expect(screen.getByRole('switch', { name: 'Left-handed layout' })).toBeChecked();
});

test('shows the version', async () => {
  await renderSettings();

  expect(screen.getByText(appConfig.expo.version)).toBeOnTheScreen();
});

test('shows the privacy statement', async () => {
  await renderSettings();

  expect(screen.getByText(/No accounts, no ads, no tracking/)).toBeOnTheScreen();
});

test("opens a font's licence text", async () => {
  await renderSettings();

  await pressButton('Licences');
  await pressButton('Fraunces');

  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
});
