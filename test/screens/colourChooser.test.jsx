/** Every source of colour, for the brush and for the blot's ink, without leaving the Canvas. */
import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { closeAndReadDrawing, drawStroke } from '../support/app/canvasInput';
import {
  advanceTime,
  findHeading,
  pressButton,
  pressControl,
  renderApp,
  sendAccessibilityAction,
  typeText,
} from '../support/app/renderApp';
import {
  createPaletteFixture,
  readStoredPalettes,
  storePalettes,
} from '../support/fixtures/paletteFixtures';
import { createUnlockedServices } from '../support/services/createUnlockedServices';

async function renderCanvasSheet(sheetName, services = createUnlockedServices()) {
  await renderApp({ services });
  await pressButton('Draw');
  await pressButton(sheetName);
  return services;
}

async function mixColour(hexText) {
  await pressButton('Mix');
  await typeText('Hex code', hexText);
  await pressButton('Use colour');
}

async function drawAndReadDrawing(services) {
  await pressButton('Close');
  await drawStroke();
  return closeAndReadDrawing(services);
}

describe.each([
  ['Tool palette', (drawing) => drawing.strokes[0].colour],
  ['Blot style', (drawing) => drawing.blotStyle.colour],
])('%s', (sheetName, getAppliedColour) => {
  test('applies a themed ink', async () => {
    const services = await renderCanvasSheet(sheetName);

    await pressControl('tab', 'Inkwell');
    await pressControl('radio', 'Sepia');

    expect(getAppliedColour(await drawAndReadDrawing(services))).toBe('#70482a');
  });

  test("applies a colour of the user's palette", async () => {
    const services = createUnlockedServices();
    await storePalettes(services, [
      createPaletteFixture({ name: 'Harbour', colours: ['#001a66'] }),
    ]);
    await renderCanvasSheet(sheetName, services);

    await pressControl('tab', 'Harbour');
    await pressControl('radio', 'Dark blue');

    expect(getAppliedColour(await drawAndReadDrawing(services))).toBe('#001a66');
  });

  test('applies a hex code', async () => {
    const services = await renderCanvasSheet(sheetName);

    await mixColour('12AB9C');

    expect(getAppliedColour(await drawAndReadDrawing(services))).toBe('#12ab9c');
  });
});

test('the picker opens Unlock while locked', async () => {
  await renderApp();
  await pressButton('Draw');
  await pressButton('Tool palette');

  await pressButton('Mix, locked');

  expect(await findHeading('Unlock')).toBeOnTheScreen();
});

test('the hue slider updates the hex code', async () => {
  await renderCanvasSheet('Blot style');
  await pressButton('Mix');

  await sendAccessibilityAction(screen.getByLabelText('Hue'), 'increment');
  await advanceTime(1000);

  expect(screen.getByLabelText('Hex code')).toHaveDisplayValue(/^#2F(?!4F)..9E$/);
});

test('a mixed colour stays under the page after another is chosen', async () => {
  await renderCanvasSheet('Tool palette');
  await mixColour('#001a66');
  await pressButton('Close');

  await pressControl('radio', 'Red');

  expect(screen.getByRole('radio', { name: 'Dark blue', checked: false })).toBeOnTheScreen();
});

test('a palette created on the Canvas starts with the current colour', async () => {
  const services = await renderCanvasSheet('Tool palette');
  await mixColour('#001a66');

  await pressButton('New palette');
  await typeText('Palette name', 'Night');
  await pressButton('Create');

  expect(await readStoredPalettes(services)).toMatchObject([
    { name: 'Night', colours: ['#001a66'] },
  ]);
});

test("no scroll view around a dialog takes a button's press to dismiss the keyboard", async () => {
  await renderCanvasSheet('Tool palette');

  await pressButton('Mix');

  const tapModes = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter((scrollView) => scrollView.findAllByProps({ label: 'Use colour' }).length > 0)
    .map((scrollView) => scrollView.props.keyboardShouldPersistTaps);
  expect(new Set(tapModes)).toEqual(new Set(['handled']));
});
