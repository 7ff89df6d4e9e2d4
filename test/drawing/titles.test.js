/** The limits on a typed title. */
import { limitTitle } from '../../src/drawing/titles';

test.each([
  ['keeps 60 letters of 61', 'a'.repeat(61), 'a'.repeat(60)],
  ['counts an emoji as one character', '🦖'.repeat(61), '🦖'.repeat(60)],
  ['drops a flag that crosses the limit', `${'a'.repeat(59)}🇯🇵`, 'a'.repeat(59)],
  [
    'drops a family emoji that crosses the limit',
    `${'a'.repeat(57)}👨\u200d👩\u200d👧`,
    'a'.repeat(57),
  ],
  ['drops a letter whose accent crosses the limit', `${'a'.repeat(59)}e\u0301`, 'a'.repeat(59)],
  ['keeps a flag that ends at the limit', `${'a'.repeat(58)}🇯🇵!`, `${'a'.repeat(58)}🇯🇵`],
  ['turns a pasted line break into a space', 'Two\r\nlines', 'Two lines'],
  ['keeps the space before the next word', 'Late ', 'Late '],
])('limitTitle %s', (_, text, expectedTitle) => {
  expect(limitTitle(text)).toBe(expectedTitle);
});
