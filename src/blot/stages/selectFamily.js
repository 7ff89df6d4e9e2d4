/** Assigns a family to each blot number and random code. */
import { FAMILIES } from '../families';
import { createRandom } from '../random/createRandom';

/** Any run of this many consecutive numbers has no family twice. */
const DISTINCT_RUN_LENGTH = 3;

function selectRandomFamily(families, seed) {
  return createRandom(`family:${seed}`).nextElement(families);
}

/**
 * Numbers within a run have different remainders modulo its length. Each avoids the families of
 * its neighbours with a lower remainder, so the recursion is shallow and needs no history.
 */
function selectDailyFamily(blotNumber) {
  const remainder = blotNumber % DISTINCT_RUN_LENGTH;
  const excludedFamilies = [];
  for (let offset = 1; offset <= remainder; offset++) {
    excludedFamilies.push(
      selectDailyFamily(blotNumber - offset),
      selectDailyFamily(blotNumber - offset + DISTINCT_RUN_LENGTH),
    );
  }
  const allowedFamilies = FAMILIES.filter((family) => !excludedFamilies.includes(family));
  return selectRandomFamily(allowedFamilies, blotNumber);
}

export function selectFamily(seed) {
  return typeof seed === 'number' ? selectDailyFamily(seed) : selectRandomFamily(FAMILIES, seed);
}
