/** The generator of random codes. */
import { createRandomSeed } from '../../src/blot/randomSeeds';

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, 'R-22222'],
  [1 - Number.EPSILON, 'R-ZZZZZ'],
])('maps the random value %d to %s', (randomValue, expectedSeed) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);

  expect(createRandomSeed()).toBe(expectedSeed);
});

test('uses every unambiguous character and no other', () => {
  const bodies = Array.from({ length: 1000 }, () => createRandomSeed().slice(2));

  expect([...new Set(bodies.join(''))].sort().join('')).toBe('23456789ABCDEFGHJKMNPQRSTVWXYZ');
});
