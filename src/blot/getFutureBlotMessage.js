/** The refusal of a blot whose day has not come. */

export const NOT_PRINTED_MESSAGE = "That blot hasn't been printed yet.";

/** Returns null for a random blot and for any number up to `todayNumber`. */
export function getFutureBlotMessage({ blotNumber, randomSeed }, todayNumber) {
  if (randomSeed || blotNumber <= todayNumber) return null;
  const isTomorrow = blotNumber === todayNumber + 1;
  return isTomorrow ? `${NOT_PRINTED_MESSAGE}\nIt arrives at midnight.` : NOT_PRINTED_MESSAGE;
}
