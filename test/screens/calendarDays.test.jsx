/** What the Calendar's days show and open. */
import { screen } from '@testing-library/react-native';
import { drawStroke, findPage } from '../support/app/canvasInput';
import { pressButton } from '../support/app/renderApp';
import { renderCalendar } from '../support/app/renderScreens';
import { createDayDrawing } from '../support/fixtures/libraryFixtures';
import { createUnlockedServices } from '../support/services/createUnlockedServices';

test("opens a marked day's drawing on Result while locked", async () => {
  await renderCalendar([createDayDrawing('2027-01-03', { title: 'Heron' })]);

  await pressButton('3 January, 1 drawing');

  expect(await screen.findByDisplayValue('Heron')).toBeOnTheScreen();
});

test('offers a choice when a day has several drawings', async () => {
  await renderCalendar([
    createDayDrawing('2027-01-03', { title: 'Heron' }),
    createDayDrawing('2027-01-03', { title: 'Teapot', blot: { randomSeed: 'R-7K2Q9' } }),
  ]);

  await pressButton('3 January, 2 drawings');
  await pressButton('Teapot, R-7K2Q9, 3 January 2027');

  expect(await screen.findByDisplayValue('Teapot')).toBeOnTheScreen();
});

describe('a day marked only by a drawing of another blot', () => {
  const drawing = createDayDrawing('2027-01-03', { blot: { randomSeed: 'R-7K2Q9' } });

  test('offers its own blot', async () => {
    await renderCalendar([drawing], { services: createUnlockedServices() });

    await pressButton('3 January, 1 drawing');
    await pressButton('Draw No. 368');

    expect(await findPage()).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No. 368' })).toBeOnTheScreen();
  });

  test('opens Unlock from its own blot while locked', async () => {
    await renderCalendar([drawing]);

    await pressButton('3 January, 1 drawing');
    await pressButton('Draw No. 368, locked');

    expect(await screen.findByRole('heading', { name: 'Unlock' })).toBeOnTheScreen();
  });
});

test("opens today's blot from an empty today", async () => {
  await renderCalendar([]);

  await pressButton('7 January, today');

  expect(await findPage()).toBeOnTheScreen();
  expect(screen.getByText('No. 372')).toBeOnTheScreen();
});

test('has no button for a future day', async () => {
  await renderCalendar([]);

  expect(screen.getAllByRole('button', { name: /^\d+ January/ })).toHaveLength(7);
});

test('opens Unlock from a past empty day while locked', async () => {
  await renderCalendar([]);

  await pressButton('3 January, locked');

  expect(await screen.findByRole('heading', { name: 'Unlock' })).toBeOnTheScreen();
});

test('says that a past blot counts on the day it is drawn', async () => {
  await renderCalendar([]);

  expect(screen.getByText(/counts on the day you draw it/)).toBeOnTheScreen();
});

test('marks today for a back-drawn blot, and its own day as drawn later', async () => {
  await renderCalendar([], { services: createUnlockedServices() });

  await pressButton('3 January');
  await drawStroke();
  await pressButton('Back');

  expect(await screen.findByLabelText('7 January, today, 1 drawing')).toBeOnTheScreen();
  expect(screen.getByLabelText('3 January, drawn later')).toBeOnTheScreen();
});

test('opens the drawing of a day drawn later while locked', async () => {
  await renderCalendar([
    createDayDrawing('2027-01-06', { title: 'Heron', blot: { blotNumber: 368 } }),
  ]);

  await pressButton('3 January, drawn later');

  expect(await screen.findByDisplayValue('Heron')).toBeOnTheScreen();
});

test('leaves the day of a drawing without strokes unmarked', async () => {
  await renderCalendar([createDayDrawing('2027-01-07', { strokeCount: 0 })]);

  expect(screen.getByLabelText('7 January, today')).toBeOnTheScreen();
});
