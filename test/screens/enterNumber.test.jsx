/** The Enter number screen. */
import { screen } from '@testing-library/react-native';
import { readCanvasColour } from '../support/app/canvasInput';
import {
  advanceTime,
  findHeading,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/app/renderApp';
import { renderLibrary } from '../support/app/renderScreens';
import { submitBlotInput } from '../support/app/unlockActions';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';
import { createUnlockedServices } from '../support/services/createUnlockedServices';

const FIELD_LABEL = 'Blot number or code';

test.each([
  ['372', 'No. 372'],
  ['٣٧٢', 'No. 372'],
  [' r7k2q9 ', 'R-7K2Q9'],
])('%j opens %s while locked', async (text, expectedHeading) => {
  await renderApp();

  await submitBlotInput(text);

  expect(await findHeading(expectedHeading)).toBeOnTheScreen();
});

test("yesterday's number opens Unlock while locked", async () => {
  await renderApp();

  await submitBlotInput('371');

  expect(await findHeading('Unlock')).toBeOnTheScreen();
});

test('a past number opens while unlocked', async () => {
  await renderApp({ services: createUnlockedServices() });

  await submitBlotInput('#1');

  expect(await findHeading('No. 1')).toBeOnTheScreen();
});

test('a past number opens after the purchase', async () => {
  await renderApp();
  await submitBlotInput('123');

  await pressButton('Buy');

  expect(await findHeading('No. 123')).toBeOnTheScreen();
});

test("a past number continues the user's drawing of it while locked", async () => {
  const drawing = createDrawingFixture({ blot: { blotNumber: 123 } });
  await renderLibrary([drawing]);

  await submitBlotInput('123');

  expect(await readCanvasColour({ x: 500, y: 100 })).toBe(drawing.strokes[0].colour);
});

test('an opened number is stored as lastOpenedBlot', async () => {
  const { preferenceStorage } = await renderApp();

  await submitBlotInput('372');

  expect(JSON.parse(await preferenceStorage.getItem('settings')).lastOpenedBlot).toBe(372);
});

test.each([
  ['', 'Type or paste a blot number or code.'],
  ['0', 'Blot numbers start at 1.'],
  ['1.5', 'Use a whole number, in digits only.'],
  ['R-7K2Q', /^A code has five characters/],
  ['R-7K2QO', /^Codes never use 0, 1, I, L, O or U/],
  ['374', "That blot hasn't been printed yet."],
])('%j is refused with its cause, even while unlocked', async (text, expectedMessage) => {
  await renderApp({ services: createUnlockedServices() });

  await submitBlotInput(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('an edit clears the error', async () => {
  await renderApp();
  await submitBlotInput('R-7');

  await typeText(FIELD_LABEL, 'R-7K');

  expect(screen.queryByRole('alert')).toBeNull();
});

test("tomorrow's number opens once midnight has passed", async () => {
  await renderApp({ date: new Date(2027, 0, 7, 23, 59, 50) });
  await submitBlotInput('373');

  await advanceTime(10_000);
  await pressButton('Open blot');

  expect(await findHeading('No. 373')).toBeOnTheScreen();
});

test('the field opens with the numeric keypad', async () => {
  await renderApp();

  await pressButton('Enter number');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveProp('keyboardType', 'number-pad');
});

test('"Have a code?" switches to letters and keeps the text', async () => {
  await renderApp();
  await pressButton('Enter number');
  await typeText(FIELD_LABEL, 'R-7');

  await pressControl('switch', 'Have a code?');

  expect(screen.getByDisplayValue('R-7')).toHaveProp('keyboardType', 'ascii-capable');
});

test('a printed number is previewed with its date', async () => {
  await renderApp();
  await pressButton('Enter number');

  await typeText(FIELD_LABEL, '123');

  expect(screen.getByText('3 May 2026')).toBeOnTheScreen();
});

test('a future number is not previewed', async () => {
  await renderApp();
  await pressButton('Enter number');

  await typeText(FIELD_LABEL, '373');

  expect(screen.queryByText('No. 373')).toBeNull();
});
