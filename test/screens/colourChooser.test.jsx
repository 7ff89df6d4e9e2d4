/** Every source of colour, for the brush and for the blot's ink, without leaving the Canvas. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { drawStroke } from '../support/canvasInput';
import { createUnlockedServices } from '../support/createUnlockedServices';
import {
  createPaletteFixture,
  readStoredPalettes,
  storePalettes,
} from '../support/paletteFixtures';
import {
  advanceTime,
  pressButton,
  pressControl,
  readStoredDrawings,
  renderApp,
} from '../support/renderApp';
import { findHeading, typeText } from '../support/unlockActions';

async function renderSheet(sheetName, services = createUnlockedServices()) {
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

async function saveDrawing(services) {
  await pressButton('Close');
  await drawStroke();
  await pressButton('Back');
  return (await readStoredDrawings(services))[0];
}

describe.each([
  ['Tool palette', (drawing) => drawing.strokes[0].colour],
  ['Blot style', (drawing) => drawing.blotStyle.colour],
])('%s', (sheetName, getAppliedColour) => {
  test('applies a themed ink', async () => {
    const services = await renderSheet(sheetName);

    await pressControl('tab', 'Inkwell');
    await pressControl('radio', 'Sepia');

    expect(getAppliedColour(await saveDrawing(services))).toBe('#70482a');
  });

  test("applies a colour of the user's palette", async () => {
    const services = createUnlockedServices();
    await storePalettes(services, [
      createPaletteFixture({ name: 'Harbour', colours: ['#001a66'] }),
    ]);
    await renderSheet(sheetName, services);

    await pressControl('tab', 'Harbour');
    await pressControl('radio', 'Dark blue');

    expect(getAppliedColour(await saveDrawing(services))).toBe('#001a66');
  });

  test('applies a hex code', async () => {
    const services = await renderSheet(sheetName);

    await mixColour('12AB9C');

    expect(getAppliedColour(await saveDrawing(services))).toBe('#12ab9c');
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
  await renderSheet('Blot style');
  await pressButton('Mix');

  const event = { nativeEvent: { actionName: 'increment' } };
  await act(async () => fireEvent(screen.getByLabelText('Hue'), 'accessibilityAction', event));
  await advanceTime(1000);

  expect(screen.getByLabelText('Hex code')).toHaveDisplayValue(/^#2F(?!4F)..9E$/);
});

test('a mixed colour stays under the page after another is chosen', async () => {
  await renderSheet('Tool palette');
  await mixColour('#001a66');
  await pressButton('Close');

  await pressControl('radio', 'Red');

  expect(screen.getByRole('radio', { name: 'Dark blue', checked: false })).toBeOnTheScreen();
});

test('a palette created on the Canvas starts with the current colour', async () => {
  const services = await renderSheet('Tool palette');
  await mixColour('#001a66');

  await pressButton('New palette');
  await typeText('Palette name', 'Night');
  await pressButton('Create');

  expect(await readStoredPalettes(services)).toMatchObject([
    { name: 'Night', colours: ['#001a66'] },
  ]);
});

test("no scroll view around a dialog takes a button's press to dismiss the keyboard", async () => {
  await renderSheet('Tool palette');

  await pressButton('Mix');

  const tapModes = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter((scrollView) => scrollView.findAllByProps({ label: 'Use colour' }).length > 0)
    .map((scrollView) => scrollView.props.keyboardShouldPersistTaps);
  expect(new Set(tapModes)).toEqual(new Set(['handled']));
});
