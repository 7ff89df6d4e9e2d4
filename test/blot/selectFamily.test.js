import * as fc from 'fast-check';
import { createBlotNumbers } from '../../dev/createSampleSeeds';
import { FAMILIES } from '../../src/blot/families';
import { selectFamily } from '../../src/blot/stages/selectFamily';

const TEN_YEARS_OF_NUMBERS = createBlotNumbers(3650);

function computeFrequency(predicate) {
  return TEN_YEARS_OF_NUMBERS.filter(predicate).length / TEN_YEARS_OF_NUMBERS.length;
}

test('gives any three consecutive numbers three families', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000 }), (firstNumber) => {
      const families = createBlotNumbers(3, firstNumber).map(selectFamily);

      expect(new Set(families).size).toBe(3);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('repeats a family a week later about as often as chance would', () => {
  const frequency = computeFrequency((number) => selectFamily(number) === selectFamily(number + 7));

  expect(frequency).toBeCloseTo(1 / 7, 1);
});

test.each(FAMILIES)('selects $name on about a seventh of days', (family) => {
  expect(computeFrequency((number) => selectFamily(number) === family)).toBeCloseTo(1 / 7, 1);
});
