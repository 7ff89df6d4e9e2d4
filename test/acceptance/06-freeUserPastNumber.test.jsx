/** Acceptance check 6: a locked app sells a past number and refuses a future one. */
import { screen } from '@testing-library/react-native';
import { findHeading, renderApp } from '../support/app/renderApp';
import { submitBlotInput } from '../support/app/unlockActions';
import { TEST_BLOT_NUMBER } from '../support/fixtures/drawingFixtures';

test("today's number minus 5 opens Unlock", async () => {
  await renderApp();

  await submitBlotInput(String(TEST_BLOT_NUMBER - 5));

  expect(await findHeading('Unlock')).toBeOnTheScreen();
});

test('today\'s number plus 1 shows the "not printed yet" error', async () => {
  await renderApp();

  await submitBlotInput(String(TEST_BLOT_NUMBER + 1));

  expect(screen.getByRole('alert')).toHaveTextContent(
    "That blot hasn't been printed yet. It arrives at midnight.",
  );
});
