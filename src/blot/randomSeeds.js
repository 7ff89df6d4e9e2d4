/** The format of a random blot's code, and its generator. */

export const SEED_PREFIX = 'R-';
/** Omits 0, 1, I, L, O and U, which are mistaken for other characters. */
export const SEED_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SEED_BODY_LENGTH = 5;

/** Returns a code such as "R-7K2Q9". */
export function createRandomSeed() {
  const characters = Array.from(
    { length: SEED_BODY_LENGTH },
    () => SEED_ALPHABET[Math.floor(Math.random() * SEED_ALPHABET.length)],
  );
  return SEED_PREFIX + characters.join('');
}
