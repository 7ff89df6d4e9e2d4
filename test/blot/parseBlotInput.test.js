/** The forms in which people type and paste a blot number or code. */
import { getBlotInputMessage } from '../../src/blot/getBlotInputMessage';
import { parseBlotInput } from '../../src/blot/parseBlotInput';
import { runOnHermes } from '../support/runOnHermes';
import { testOnHermes } from '../support/testOnHermes';

const NUMBER_CASES = [
  ['digits', '123'],
  ['surrounding spaces', ' 123 '],
  ['a leading zero', '0123'],
  ['the printed label', 'No. 123'],
  ['a label without spacing', 'no.123'],
  ['a numero sign', '№ 123'],
  ['a hash', '#123'],
  ['a plus sign', '+123'],
  ['Arabic-Indic digits', '١٢٣'],
  ['Persian digits', '۱۲۳'],
  ['Devanagari digits', '१२३'],
  ['full-width digits', '１２３'],
  ['Han numerals', '一二三'],
  ['keycap emoji', '1\ufe0f\u20e32\ufe0f\u20e33\ufe0f\u20e3'],
  ['bidirectional controls', '\u2067\u200f١٢٣\u2069'],
  ['zero-width characters', '\ufeff1\u200b2\u20603'],
  ['a no-break space and a line break', 'No.\u00a0123\n'],
  ['quotation marks and a full stop', '“123”.'],
  ['a chat line with a time', '[07/01/2027, 18:05] Ana: try blot No. 123, 5 minutes tops'],
  ['a link', 'blotling://blot/123'],
  ['the same number twice', 'No. 123! blotling://blot/123'],
  ['a message with emoji', '👉🏽 123 ❤️'],
  ['a hyphen after the marker', 'blot-123'],
  ["a shared image's file name", 'Blotling-123-square.png'],
];

const CODE_CASES = [
  ['the printed form', 'R-7K2Q9'],
  ['lower case and spaces', ' r-7k2q9 '],
  ['no hyphen', 'r7k2q9'],
  ['a space for the hyphen', 'R 7K2Q9'],
  ['spaces inside', 'R - 7K2 Q9'],
  ['an en dash', 'R\u20137K2Q9'],
  ['an em dash', 'R\u20147K2Q9'],
  ['a non-breaking hyphen', 'R\u20117K2Q9'],
  ['a minus sign', 'R\u22127K2Q9'],
  ['a Japanese keyboard', 'ｒー７ｋ２ｑ９'],
  ['Arabic-Indic digits', 'R-٧K٢Q٩'],
  ['a Cyrillic look-alike letter', 'R-7\u043a2Q9'],
  ['bold markup', '*R-7K2Q9*'],
  ['a sentence', 'Ready? Mine is R-7K2Q9.'],
  ['words after it', 'R-7K2Q9 is mine'],
  ['no hyphen in a sentence', 'try r7k2q9 🎨'],
  ['a spaced hyphen in a sentence', 'try R - 7K2Q9'],
  ['a link', 'blotling://blot/R-7K2Q9'],
];

const ERROR_CASES = [
  ['', 'empty'],
  [' \u200b\n', 'empty'],
  ['0', 'belowMinimum'],
  ['-3', 'belowMinimum'],
  ['\u22123', 'belowMinimum'],
  ['No. -3', 'belowMinimum'],
  ['99999999999999999999', 'aboveMaximum'],
  ['1.5', 'notInteger'],
  ['1,5', 'notInteger'],
  ['.5', 'notInteger'],
  ['0.123', 'notInteger'],
  ['١٫٥', 'notInteger'],
  ['1e2', 'notInteger'],
  ['No. 1.5', 'notInteger'],
  ['#12x', 'notInteger'],
  ['R-', 'codeLength'],
  ['R-7K2Q', 'codeLength'],
  ['r7k2q99', 'codeLength'],
  ['R-7K2QO', 'codeCharacter'],
  ['R-1K2Q9', 'codeCharacter'],
  ['7K2Q9', 'codePrefix'],
  ['12 34', 'ambiguous'],
  ['No. 12 or No. 34', 'ambiguous'],
  ['No. 12 or R-7K2Q9', 'ambiguous'],
  ['see you at 5', 'unrecognized'],
  ['I would rather not', 'unrecognized'],
  ['0x10', 'unrecognized'],
  ['?', 'unrecognized'],
];

test.each(NUMBER_CASES)('reads blot 123 from %s', (description, text) => {
  expect(parseBlotInput(text)).toEqual({ blotNumber: 123 });
});

test.each(['1,234', '1.234', '1 234', '1\u202f234', '1’234', '١٬٢٣٤', 'Blot No. 1,234?'])(
  'ignores the thousands separator in %j',
  (text) => {
    expect(parseBlotInput(text)).toEqual({ blotNumber: 1234 });
  },
);

test.each(CODE_CASES)('reads code R-7K2Q9 given %s', (description, text) => {
  expect(parseBlotInput(text)).toEqual({ randomSeed: 'R-7K2Q9' });
});

test.each(ERROR_CASES)('rejects %j with errorCode %s', (text, errorCode) => {
  expect(parseBlotInput(text)).toEqual({ errorCode });
});

test('rejects a pasted document', () => {
  expect(parseBlotInput('No. 123 '.repeat(10_000))).toEqual({ errorCode: 'tooLong' });
});

test('has a distinct message for each errorCode', () => {
  const errorCodes = [...new Set(ERROR_CASES.map(([, errorCode]) => errorCode)), 'tooLong'];

  const messages = new Set(errorCodes.map(getBlotInputMessage).filter(Boolean));

  expect(messages.size).toBe(errorCodes.length);
});

testOnHermes('returns the same results on Hermes', () => {
  const texts = [
    ...[...NUMBER_CASES, ...CODE_CASES].map(([, text]) => text),
    ...ERROR_CASES.map(([text]) => text),
  ];

  const output = runOnHermes(`
    import { parseBlotInput } from './src/blot/parseBlotInput';
    print(JSON.stringify(${JSON.stringify(texts)}.map(parseBlotInput)));
  `);

  expect(JSON.parse(output)).toEqual(texts.map(parseBlotInput));
});
