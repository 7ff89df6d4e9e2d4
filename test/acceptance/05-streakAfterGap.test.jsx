/** Acceptance check 5: drawings on days 1 to 3, none on day 4, viewed on day 5. */
import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/app/renderApp';
import { renderLibrary } from '../support/app/renderScreens';
import { createDayDrawing } from '../support/fixtures/libraryFixtures';

describe.each(['Today', 'Calendar'])('%s', (screenName) => {
  beforeEach(async () => {
    const drawings = ['2027-01-01', '2027-01-02', '2027-01-03'].map((key) => createDayDrawing(key));
    await renderLibrary(drawings, { date: new Date(2027, 0, 5, 12) });
    if (screenName === 'Calendar') await pressButton('Calendar');
  });

  test('shows a current streak of 0 and a longest of 3', () => {
    expect(screen.getByLabelText('Day streak: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest: 3')).toBeOnTheScreen();
  });

  test('shows no warning', () => {
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.queryByText(/miss|lost|lose|broke|reset|ended|warning|!/i)).toBeNull();
  });
});
