/** The Palettes screen. */
import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/app/renderApp';
import {
  createColourList,
  createPaletteFixture,
  readStoredPalettes,
  storePalettes,
} from '../support/fixtures/paletteFixtures';
import { createUnlockedServices } from '../support/services/createUnlockedServices';

async function renderPalettes(palettes = []) {
  const services = createUnlockedServices();
  await storePalettes(services, palettes);
  await renderApp({ services });
  await pressButton('Palettes');
  return services;
}

async function createPalette(name) {
  await pressButton('New palette');
  await typeText('Palette name', name);
  await pressButton('Create');
}

async function addColour(hexText) {
  await pressButton(/^Add a colour to/);
  await typeText('Hex code', hexText);
  await pressButton('Add colour');
}

test('a new palette is selected and survives a restart', async () => {
  const services = await renderPalettes();

  await createPalette('Sea creatures');
  await restartApp(services);
  await pressButton('Palettes');

  expect(screen.getByRole('radio', { name: 'Sea creatures' })).toBeChecked();
});

test('accepts a name of 30 characters after trimming', async () => {
  const services = await renderPalettes();

  await createPalette(` ${'a'.repeat(30)} `);

  expect(await readStoredPalettes(services)).toMatchObject([{ name: 'a'.repeat(30) }]);
});

test.each([
  ['   ', 'Give your palette a name.'],
  ['\u200b\u200d \u2060', 'Give your palette a name.'],
  ['\u3164\u2800\ufe0f', 'Give your palette a name.'],
  ['a'.repeat(31), 'A name can have up to 30 characters.'],
])('refuses the name %j', async (name, expectedMessage) => {
  const services = await renderPalettes();

  await createPalette(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(await readStoredPalettes(services)).toEqual([]);
});

test('renames a palette', async () => {
  const palette = createPaletteFixture({ name: 'Harbour' });
  const services = await renderPalettes([palette]);

  await pressButton('Rename Harbour');
  await typeText('Palette name', 'Quay');
  await pressButton('Save');

  expect(await readStoredPalettes(services)).toEqual([{ ...palette, name: 'Quay' }]);
});

test.each([
  ['Delete palette', ['Quay']],
  ['Cancel', ['Harbour', 'Quay']],
])('"%s" in the delete dialog leaves %j', async (buttonName, expectedNames) => {
  const services = await renderPalettes(
    ['Harbour', 'Quay'].map((name) => createPaletteFixture({ name })),
  );

  await pressButton('Delete Harbour');
  await pressButton(buttonName);

  expect((await readStoredPalettes(services)).map(({ name }) => name)).toEqual(expectedNames);
});

test('adds a 24th colour from its hex code', async () => {
  const colours = createColourList(23);
  const services = await renderPalettes([createPaletteFixture({ colours })]);

  await addColour('F80');

  expect(await readStoredPalettes(services)).toMatchObject([{ colours: [...colours, '#ff8800'] }]);
});

test('states the limit for a 25th colour', async () => {
  await renderPalettes([createPaletteFixture({ colours: createColourList(24) })]);

  await pressButton(/^Add a colour to/);

  expect(screen.getByRole('alert')).toHaveTextContent(/holds up to 24 colours/);
});

test.each([
  ['#ff88', /This has 4/],
  ['#FF8800', 'That colour is already in this palette.'],
])('refuses to add %s', async (hexText, expectedMessage) => {
  await renderPalettes([createPaletteFixture({ colours: ['#ff8800'] })]);

  await addColour(hexText);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('removes the selected colour', async () => {
  const services = await renderPalettes([
    createPaletteFixture({ colours: ['#001a66', '#ff8800'] }),
  ]);

  await pressControl('radio', 'Dark blue');
  await pressButton('Remove colour');

  expect(await readStoredPalettes(services)).toMatchObject([{ colours: ['#ff8800'] }]);
});

test('a selected ink set appears on the Canvas', async () => {
  await renderPalettes();

  await pressControl('radio', 'Sunset');
  await pressButton('Back');
  await pressButton('Draw');

  expect(await screen.findByRole('radio', { name: 'Golden hour' })).toBeOnTheScreen();
});

test('a failed write shows a message', async () => {
  const { preferenceStorage } = await renderPalettes();
  preferenceStorage.setItem = () => Promise.reject(new Error('ENOSPC'));

  await createPalette('Quay');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
});

test('a failed write keeps the palette on screen', async () => {
  const { preferenceStorage } = await renderPalettes();
  preferenceStorage.setItem = () => Promise.reject(new Error('ENOSPC'));

  await createPalette('Quay');

  expect(screen.getByRole('radio', { name: 'Quay' })).toBeOnTheScreen();
});

test('the Canvas shows the base colours while the chosen palette is empty', async () => {
  await renderPalettes();
  await createPalette('Harbour');

  await pressButton('Back');
  await pressButton('Draw');

  expect(await screen.findByRole('radio', { name: 'Pink' })).toBeOnTheScreen();
});
