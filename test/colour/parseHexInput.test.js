/** The forms in which people type and paste a hex colour. */
import { parseHexInput } from '../../src/colour/parseHexInput';

test.each([
  '#ff8800',
  'FF8800',
  ' #FF 88 00 ',
  '#f80',
  '##ff8800',
  '0xFF8800',
  '"#ff8800";',
  'color: #ff8800;',
  'Try “#ff8800”.',
  'HEX FF8800',
  'ff88oo',
  '＃ｆｆ８８００',
  '\u200e#ff8800',
])('reads %j as #ff8800', (text) => {
  expect(parseHexInput(text)).toEqual({ colour: '#ff8800' });
});

test.each([
  ['', 'Type a hex code, like #2F4F9E.'],
  ['#', 'Type a hex code, like #2F4F9E.'],
  ['#ff8800, #2f4f9e', 'Paste one hex code at a time.'],
  ['#ff88zz', 'A hex code uses only 0–9 and A–F.'],
  ['#ff880', 'A hex code has 6 characters, or 3. This has 5.'],
  ['#ff880080', 'A hex code has 6 characters, or 3. This has 8.'],
])('rejects %j with its cause', (text, errorMessage) => {
  expect(parseHexInput(text)).toEqual({ errorMessage });
});
