/** Names any colour, for a swatch's label. */
import { colord } from 'colord';
import { PAPER_COLOUR } from '../drawing/constants';
import { BASE_COLOURS } from './baseColours';
import { THEMED_INKS } from './themedInks';

const BUILT_IN_NAMES = new Map([
  [PAPER_COLOUR, 'Paper'],
  ...THEMED_INKS.flatMap(({ inks }) => Object.entries(inks).map(([name, hex]) => [hex, name])),
  ...BASE_COLOURS.map(({ name, hex }) => [hex, name]),
]);

// Each scale lists `[upperBound, word]`. Hue is in degrees; the others are HSL percentages.
const HUE_SCALE = [
  [14, 'red'],
  [40, 'orange'],
  [66, 'yellow'],
  [160, 'green'],
  [192, 'turquoise'],
  [252, 'blue'],
  [300, 'purple'],
  [344, 'pink'],
  [360, 'red'],
];
const GREY_SCALE = [
  [12, 'black'],
  [36, 'dark grey'],
  [64, 'grey'],
  [94, 'light grey'],
  [100, 'white'],
];
const LIGHTNESS_SCALE = [
  [28, 'dark'],
  [66, ''],
  [84, 'light'],
  [100, 'pale'],
];
const SATURATION_SCALE = [
  [32, 'muted'],
  [100, ''],
];

/** Out of 255, between the largest and the smallest RGB channel. */
const MAX_GREY_CHROMA = 12;
/** Up to this lightness, orange and yellow are perceived as other colours. */
const MAX_SHADE_LIGHTNESS = 40;
const SHADE_NAMES = { orange: 'brown', yellow: 'olive' };

function findWord(scale, value) {
  const [, word] = scale.find(([upperBound]) => value <= upperBound);
  return word;
}

function describeColour(hex) {
  const { r, g, b } = colord(hex).toRgb();
  const { h: hue, s: saturation, l: lightness } = colord(hex).toHsl();
  const chroma = Math.max(r, g, b) - Math.min(r, g, b);
  if (chroma <= MAX_GREY_CHROMA) return findWord(GREY_SCALE, lightness);

  const hueName = findWord(HUE_SCALE, hue);
  const shadeName = lightness <= MAX_SHADE_LIGHTNESS ? SHADE_NAMES[hueName] : undefined;
  const words = [
    findWord(LIGHTNESS_SCALE, lightness),
    findWord(SATURATION_SCALE, saturation),
    shadeName ?? hueName,
  ];
  return words.filter(Boolean).join(' ');
}

/** Returns a built-in colour's own name, or a description such as "Dark muted green". */
export function getColourName(hex) {
  const name = BUILT_IN_NAMES.get(hex.toLowerCase()) ?? describeColour(hex);
  return name[0].toUpperCase() + name.slice(1);
}
