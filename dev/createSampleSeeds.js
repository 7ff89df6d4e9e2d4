/** Repeatable runs of blot numbers and random codes, for tests and the survey script. */
import { createRandom } from '../src/blot/random/createRandom';
import { SEED_ALPHABET, SEED_BODY_LENGTH, SEED_PREFIX } from '../src/blot/randomSeeds';

export function createBlotNumbers(count, firstNumber = 1) {
  return Array.from({ length: count }, (_, index) => firstNumber + index);
}

/** Returns `count` distinct codes. */
export function createSampleCodes(count) {
  const random = createRandom('sample-codes');
  const codes = new Set();
  while (codes.size < count) {
    const characters = Array.from({ length: SEED_BODY_LENGTH }, () =>
      random.nextElement(SEED_ALPHABET),
    );
    codes.add(SEED_PREFIX + characters.join(''));
  }
  return [...codes];
}
