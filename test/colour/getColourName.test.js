/** The names that label swatches. */
import { getColourName } from '../../src/colour/getColourName';

test.each([
  ['#2F4F9E', 'Blue'],
  ['#70482a', 'Sepia'],
  ['#f7f2e8', 'Paper'],
])('returns the built-in name of %s', (hex, expectedName) => {
  expect(getColourName(hex)).toBe(expectedName);
});

test.each([
  ['#000000', 'Black'],
  ['#fefefe', 'White'],
  ['#bbbbbd', 'Light grey'],
  ['#ff0001', 'Red'],
  ['#ff8800', 'Orange'],
  ['#8b4513', 'Brown'],
  ['#556b5a', 'Muted green'],
  ['#001a66', 'Dark blue'],
  ['#ffd6eb', 'Pale pink'],
])('describes %s as %s', (hex, expectedName) => {
  expect(getColourName(hex)).toBe(expectedName);
});
