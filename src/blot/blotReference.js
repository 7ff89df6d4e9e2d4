/**
 * Functions on a blot reference: any object with a `blotNumber` or a `randomSeed`, such as a
 * drawing, its summary or parsed input.
 */

/** Returns the argument that `generateBlot` takes. */
export function getBlotSeed({ blotNumber, randomSeed }) {
  return randomSeed ?? blotNumber;
}

export function isSameBlot(firstBlot, secondBlot) {
  return getBlotSeed(firstBlot) === getBlotSeed(secondBlot);
}

/** Returns "No. 372" or "R-7K2Q9". */
export function formatBlotLabel({ blotNumber, randomSeed }) {
  return randomSeed ?? `No. ${blotNumber}`;
}
