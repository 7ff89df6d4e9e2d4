import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';
import { THEME_COLOURS } from '../../src/theme';

extend([accessibilityPlugin]);

const TEXT_TOKENS = ['text', 'secondaryText', 'accentText', 'error', 'success'];
const BACKGROUND_TOKENS = [
  'background',
  'deepBackground',
  'surface',
  'raisedSurface',
  'accentTint',
];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => BACKGROUND_TOKENS.map((background) => [text, background])),
  ['onAccent', 'accent'],
  ['onError', 'error'],
  ['onPaper', 'paper'],
];

describe.each(['dark', 'light'])('%s theme', (themeName) => {
  test.each(TOKEN_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    const colours = THEME_COLOURS[themeName];

    expect(colord(colours[text]).contrast(colours[background])).toBeGreaterThanOrEqual(4.5);
  });
});
