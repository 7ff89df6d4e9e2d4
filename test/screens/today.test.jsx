import { screen } from '@testing-library/react-native';
import { drawStroke } from '../support/app/canvasInput';
import { TABLET_WINDOW, advanceTime, pressButton, renderApp } from '../support/app/renderApp';
import { renderLibrary } from '../support/app/renderScreens';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';
import { readStoredDrawings } from '../support/fixtures/drawingStoreFixtures';
import { createDayDrawing } from '../support/fixtures/libraryFixtures';
import { createTestServices } from '../support/services/createTestServices';

test("shows today's date and number", async () => {
  await renderApp();

  expect(screen.getByText('Thursday 7 January')).toBeOnTheScreen();
  expect(screen.getByText('No. 372')).toBeOnTheScreen();
});

test('offers Draw when only another blot has a drawing', async () => {
  await renderApp({ drawings: [createDrawingFixture({ blot: { blotNumber: 371 } })] });

  expect(screen.getByRole('button', { name: 'Draw' })).toBeOnTheScreen();
});

test("shows the drawing and Continue when today's blot has one", async () => {
  await renderApp({ drawings: [createDrawingFixture()] });

  expect(await screen.findByRole('img', { name: 'Your drawing of No. 372' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test.each([
  [['Turn'], { rotationDeg: 90, flipH: false }],
  [['Flip'], { rotationDeg: 0, flipH: true }],
  [['Turn', 'Flip'], { rotationDeg: 270, flipH: true }],
  [['Flip', 'Turn'], { rotationDeg: 90, flipH: true }],
])('pressing %j carries %j into the new drawing', async (buttonNames, expectedTransform) => {
  const services = await renderApp();
  for (const buttonName of buttonNames) await pressButton(buttonName);

  await pressButton('Draw');
  await drawStroke();
  await pressButton('Done');

  expect(await readStoredDrawings(services)).toMatchObject([expectedTransform]);
});

test("a turn does not carry over midnight into the next day's blot", async () => {
  const services = await renderApp({ date: new Date(2027, 0, 7, 23, 59) });
  await pressButton('Turn');

  await advanceTime(60_000);
  await pressButton('Draw');
  await drawStroke();
  await pressButton('Done');

  expect(await readStoredDrawings(services)).toMatchObject([{ blotNumber: 373, rotationDeg: 0 }]);
});

test('tells the user about a drawing file that cannot be read', async () => {
  const services = createTestServices();
  await services.fileStorage.documents.writeFile(`drawings/${createDrawingFixture().id}.json`, '{');

  await renderApp({ services });

  expect(screen.getByText(/One drawing couldn't be opened/)).toBeOnTheScreen();
});

describe('on a tablet in landscape', () => {
  test('opens a drawing from the last seven days', async () => {
    const drawing = createDayDrawing('2027-01-01', { title: 'Heron' });
    await renderLibrary([drawing], { windowSize: TABLET_WINDOW });

    await pressButton('Friday, No. 366');

    expect(await screen.findByDisplayValue('Heron')).toBeOnTheScreen();
  });

  test('leaves out a drawing from before the last seven days', async () => {
    await renderLibrary([createDayDrawing('2026-12-31')], { windowSize: TABLET_WINDOW });

    expect(screen.queryByRole('button', { name: /No. 365/ })).not.toBeOnTheScreen();
  });
});
