/** Screens that stay open while No. 372 becomes yesterday's blot, in a locked app. */
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  findHeading,
  pressButton,
  renderApp,
  typeText,
} from '../support/app/renderApp';
import { renderLibrary } from '../support/app/renderScreens';
import { openResult } from '../support/app/shareActions';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';

const BEFORE_MIDNIGHT = { date: new Date(2027, 0, 7, 23, 59) };

function waitForMidnight() {
  return advanceTime(new Date(2027, 0, 8) - Date.now());
}

test('the Calendar moves today and locks the missed day', async () => {
  await renderApp(BEFORE_MIDNIGHT);
  await pressButton('Calendar');

  await waitForMidnight();

  expect(screen.getByRole('button', { name: '8 January, today' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '7 January, locked' })).toBeOnTheScreen();
});

test('a number typed before midnight needs the unlock after it', async () => {
  await renderApp(BEFORE_MIDNIGHT);
  await pressButton('Enter number');
  await typeText('Blot number or code', '372');
  await waitForMidnight();

  await pressButton('Open blot, locked');

  expect(await findHeading('Unlock')).toBeOnTheScreen();
});

test('Result still edits its drawing', async () => {
  await renderLibrary([createDrawingFixture()], BEFORE_MIDNIGHT);
  await openResult();
  await waitForMidnight();

  await pressButton('Edit');

  expect(await screen.findByLabelText('Drawing page')).toBeOnTheScreen();
});

test("the Share sheet still sends its drawing's number", async () => {
  const { sharing } = await renderLibrary([createDrawingFixture()], BEFORE_MIDNIGHT);
  await openResult();
  await pressButton('Share');
  await waitForMidnight();

  await pressButton('Send number');

  expect(sharing.sharedTexts).toEqual([expect.stringContaining('No. 372')]);
});
