/** Acceptance check 3: the number rises by 1 at local midnight. */
import { screen } from '@testing-library/react-native';
import { advanceTime, renderApp, restartApp, setAppState } from '../support/app/renderApp';

const BEFORE_MIDNIGHT = new Date(2027, 0, 7, 23, 59);
const MIDNIGHT = new Date(2027, 0, 8);

test('Today keeps its number until midnight', async () => {
  await renderApp({ date: BEFORE_MIDNIGHT });

  await advanceTime(MIDNIGHT - Date.now() - 1);

  expect(screen.getByText('No. 372')).toBeOnTheScreen();
});

test('the number has risen by 1 when the app is restarted at midnight', async () => {
  const services = await renderApp({ date: BEFORE_MIDNIGHT });

  await restartApp(services, { date: MIDNIGHT });

  expect(screen.getByText('No. 373')).toBeOnTheScreen();
});

test('the number has risen by 1 when the app returns to the foreground', async () => {
  await renderApp({ date: BEFORE_MIDNIGHT });
  await setAppState('background');

  jest.setSystemTime(MIDNIGHT);
  await setAppState('active');

  expect(screen.getByText('No. 373')).toBeOnTheScreen();
});

test('the new blot appears by itself when Today stays open', async () => {
  await renderApp({ date: BEFORE_MIDNIGHT });

  await advanceTime(MIDNIGHT - Date.now());

  expect(screen.getByRole('img', { name: 'Ink blot No. 373' })).toBeOnTheScreen();
});
