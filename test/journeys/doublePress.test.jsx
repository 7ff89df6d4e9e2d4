/** A double press acts once. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { drawStroke, findPage, readAutosavedDrawing } from '../support/app/canvasInput';
import { findHeading, pressButton, renderApp, typeText } from '../support/app/renderApp';
import { renderLibrary } from '../support/app/renderScreens';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';
import { createUnlockedServices } from '../support/services/createUnlockedServices';

const GALLERY_ROW = 'No. 372, 7 January 2027';

/** Starts an unlocked app with one drawing, and presses each of `buttonNames` once. */
async function renderAndNavigate(buttonNames) {
  await renderLibrary([createDrawingFixture()], { services: createUnlockedServices() });
  for (const buttonName of buttonNames) await pressButton(buttonName);
}

/** No render happens between the presses, as when they wait for a busy JavaScript thread. */
async function pressTogether(...buttonNames) {
  const buttons = buttonNames.map((name) => screen.getByRole('button', { name }));
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
}

test.each([
  [['Settings'], 'Blotling'],
  [['Settings', 'Licences'], 'Settings'],
  [['Gallery', GALLERY_ROW], 'Gallery'],
  [['Gallery', GALLERY_ROW, 'Edit'], 'Gallery'],
])('after %j, "Back" twice closes one screen', async (buttonNames, expectedHeading) => {
  await renderAndNavigate(buttonNames);

  await pressTogether('Back', 'Back');

  expect(await findHeading(expectedHeading)).toBeOnTheScreen();
});

test.each([
  ['Continue', [], 'Blotling'],
  ['Random blot', [], 'Blotling'],
  ['Edit', ['Gallery', GALLERY_ROW], 'Gallery'],
  ['Draw it again', ['Gallery', GALLERY_ROW, 'More'], 'Gallery'],
])('"%s" twice opens one Canvas', async (buttonName, buttonNames, expectedHeading) => {
  await renderAndNavigate(buttonNames);

  await pressTogether(buttonName, buttonName);

  await findPage();
  await pressButton('Back');
  expect(await findHeading(expectedHeading)).toBeOnTheScreen();
});

test('a second press that lands on the page as it opens leaves no dot', async () => {
  const services = await renderApp();
  await pressButton('Draw');

  await drawStroke([{ x: 750, y: 950 }]);

  expect(await readAutosavedDrawing(services)).toBeUndefined();
});

test('"Done" twice opens one Result', async () => {
  await renderAndNavigate(['Continue']);
  await findPage();

  await pressTogether('Done', 'Done');

  await screen.findByLabelText('Title');
  await pressButton('Back');
  expect(await findHeading('Blotling')).toBeOnTheScreen();
});

test('of two tiles pressed together, only the first opens', async () => {
  await renderAndNavigate([]);

  await pressTogether('Calendar', 'Gallery');

  expect(await findHeading('Calendar')).toBeOnTheScreen();
});

test('confirming a new palette twice creates one', async () => {
  await renderAndNavigate(['Palettes', 'New palette']);
  await typeText('Palette name', 'Harbour');

  await pressTogether('Create', 'Create');

  expect(screen.getAllByText('Harbour')).toHaveLength(1);
});
