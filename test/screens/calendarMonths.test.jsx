/** Moving between the Calendar's months, and sharing their grids. */
import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, pressButton } from '../support/app/renderApp';
import { renderCalendar } from '../support/app/renderScreens';
import { shareImage } from '../support/app/shareActions';
import { createDayDrawing } from '../support/fixtures/libraryFixtures';
import { createUnlockedServices } from '../support/services/createUnlockedServices';

const DECEMBER_DRAWINGS = [createDayDrawing('2026-12-09')];

async function swipePage(translationX) {
  act(() => fireGestureHandler(getByGestureTestId('page-swipe'), [{ translationX, velocityX: 0 }]));
  await advanceTime(300);
}

test('shows the previous month with its drawings', async () => {
  await renderCalendar(DECEMBER_DRAWINGS);

  await pressButton('Previous month');

  expect(screen.getByLabelText('9 December, 1 drawing')).toBeOnTheScreen();
});

test.each([
  ['a swipe to the right', 120, 'December 2026'],
  ['a short drag', 30, 'January 2027'],
  ['a swipe towards the future', -120, 'January 2027'],
])('after %s of %d dp shows %s', async (_, translationX, expectedTitle) => {
  await renderCalendar(DECEMBER_DRAWINGS);

  await swipePage(translationX);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('jumps to the month of No. 1 and no further', async () => {
  await renderCalendar(DECEMBER_DRAWINGS);

  await pressButton('January 2027');
  await pressButton('Previous year');
  await pressButton('January 2026, No drawings');

  expect(screen.getByText('January 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Previous month')).toBeDisabled();
});

test('returns to the current month with "Today"', async () => {
  await renderCalendar(DECEMBER_DRAWINGS);
  await pressButton('Previous month');

  await pressButton('Today');

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});

test('follows today into a new month at midnight', async () => {
  await renderCalendar(DECEMBER_DRAWINGS, { date: new Date(2027, 0, 31, 23, 59, 55) });

  await advanceTime(10_000);

  expect(screen.getByLabelText('1 February, today')).toBeOnTheScreen();
});

test('shares the week that the user picks', async () => {
  const services = createUnlockedServices();
  await renderCalendar(DECEMBER_DRAWINGS, { services });
  await pressButton('Previous month');

  await pressButton('Share week');
  await pressButton('7 – 13 December, 1 drawing');
  await shareImage(services);

  expect(services.sharing.sharedImages[0].fileName).toContain('week-2026-12-07');
});

test('shares the month on screen', async () => {
  const services = createUnlockedServices();
  await renderCalendar(DECEMBER_DRAWINGS, { services });
  await pressButton('Previous month');

  await pressButton('Share month');
  await shareImage(services);

  expect(services.sharing.sharedImages[0].fileName).toContain('December-2026');
});
