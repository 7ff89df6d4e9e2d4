/** The limits on a typed title. */
import { limitTitle } from '../../src/drawing/titles';

test.each([
  ['keeps 60 letters of 61', 'a'.repeat(61), 'a'.repeat(60)],
  ['counts an emoji as one character', '🦖'.repeat(61), '🦖'.repeat(60)],
  ['turns a pasted line break into a space', 'Two\r\nlines', 'Two lines'],
  ['keeps the space before the next word', 'Late ', 'Late '],
])('limitTitle %s', (_, text, expectedTitle) => {
  expect(limitTitle(text)).toBe(expectedTitle);
});
