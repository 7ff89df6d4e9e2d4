/** How stored palettes survive invalid data and invalid edits. */
import { createPaletteStore } from '../../src/storage/createPaletteStore';
import { createColourList, createPaletteFixture } from '../support/fixtures/paletteFixtures';
import { createFakePreferenceStorage } from '../support/services/createFakePreferenceStorage';
import { createTestUuid } from '../support/uuids';

async function loadStoreFromText(storedText) {
  const preferenceStorage = createFakePreferenceStorage({ palettes: storedText });
  const store = createPaletteStore({ preferenceStorage, createUuid: createTestUuid });
  await store.loadState();
  return store;
}

const loadStore = (palettes) => loadStoreFromText(JSON.stringify({ palettes }));

test.each([
  ['null', null],
  ['a palette with an empty name', createPaletteFixture({ name: '' })],
  ['a palette without an id', createPaletteFixture({ id: undefined })],
])('keeps the other palettes when one entry is %s', async (description, invalidEntry) => {
  const validPalettes = [createPaletteFixture(), createPaletteFixture()];

  const store = await loadStore([validPalettes[0], invalidEntry, validPalettes[1]]);

  expect(store.getState().palettes).toEqual(validPalettes);
});

test('keeps the other colours when one stored colour is invalid', async () => {
  const store = await loadStore([
    createPaletteFixture({ colours: ['#112233', 'teal', '#AABBCC'] }),
  ]);

  expect(store.getState().palettes[0].colours).toEqual(['#112233', '#aabbcc']);
});

test('loads no palettes from truncated JSON', async () => {
  const store = await loadStoreFromText('{"palettes":[{"id"');

  expect(store.getState().palettes).toEqual([]);
});

test('keeps a palette whose rename is invalid', async () => {
  const palette = createPaletteFixture();
  const store = await loadStore([palette]);

  await expect(store.renamePalette(palette.id, ' ')).rejects.toThrow();

  expect(store.getState().palettes).toEqual([palette]);
});

test('counts an emoji as one character of a name', async () => {
  const store = await loadStore([]);

  await store.createPalette('🐙'.repeat(30), []);

  expect(store.getState().palettes[0].name).toBe('🐙'.repeat(30));
});

test('ignores a 25th colour', async () => {
  const palette = createPaletteFixture({ colours: createColourList(24) });
  const store = await loadStore([palette]);

  await store.addColour(palette.id, '#ff8800');

  expect(store.getState().palettes).toEqual([palette]);
});

test('applies both of two concurrent edits', async () => {
  const palette = createPaletteFixture({ colours: [] });
  const store = await loadStore([palette]);

  await Promise.all([
    store.addColour(palette.id, '#111111'),
    store.addColour(palette.id, '#222222'),
  ]);

  expect(store.getState().palettes[0].colours).toEqual(['#111111', '#222222']);
});
