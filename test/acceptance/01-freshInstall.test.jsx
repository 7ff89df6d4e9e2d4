/** Acceptance check 1: a fresh install has no drawings and shows the current number. */
import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/app/renderApp';

test.each(['Calendar', 'Gallery'])('%s shows the empty state', async (screenName) => {
  await renderApp();

  await pressButton(screenName);

  expect(screen.getByText('Your drawings will appear here.')).toBeOnTheScreen();
});

test('Today shows the current number', async () => {
  await renderApp({ date: new Date(2027, 0, 7, 9) });

  expect(screen.getByText('No. 372')).toBeOnTheScreen();
});
