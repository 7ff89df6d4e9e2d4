/** Builds palettes, and reads and writes them in preference storage. */
import { randomUUID } from 'node:crypto';

export function createPaletteFixture(overrides) {
  return {
    id: randomUUID(),
    name: 'Harbour',
    colours: ['#001a66', '#8b4513'],
    themed: false,
    ...overrides,
  };
}

/** Returns `colourCount` distinct colours, for a count up to 90. */
export function createColourList(colourCount) {
  return Array.from({ length: colourCount }, (_, index) => `#${index + 10}80c0`);
}

export function storePalettes({ preferenceStorage }, palettes) {
  return preferenceStorage.setItem('palettes', JSON.stringify({ palettes }));
}

export async function readStoredPalettes({ preferenceStorage }) {
  const storedText = await preferenceStorage.getItem('palettes');
  return storedText ? JSON.parse(storedText).palettes : [];
}
