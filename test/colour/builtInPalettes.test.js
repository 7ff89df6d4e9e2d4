/** The themed inks' legibility on the paper. */
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { THEMED_PALETTES } from '../../src/colour/builtInPalettes';
import { getColourName } from '../../src/colour/getColourName';
import { PAPER_COLOUR } from '../../src/drawing/constants';

extend([a11yPlugin]);

const getPaperContrast = (colour) => colord(colour).contrast(PAPER_COLOUR);

test('offers at least eight themed ink sets', () => {
  expect(THEMED_PALETTES.length).toBeGreaterThanOrEqual(8);
});

test('gives every themed ink a unique name', () => {
  const names = THEMED_PALETTES.flatMap(({ colours }) => colours.map(getColourName));

  expect(names).toEqual([...new Set(names)]);
});

describe.each(THEMED_PALETTES)('$name', ({ colours }) => {
  test('starts with a line colour of contrast 7 or more', () => {
    expect(getPaperContrast(colours[0])).toBeGreaterThanOrEqual(7);
  });

  test('has no ink of contrast below 1.15', () => {
    expect(colours.filter((colour) => getPaperContrast(colour) < 1.15)).toEqual([]);
  });
});
