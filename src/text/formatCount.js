/** The user's wording for a number of things. */

/** `singularNoun` must form its plural with "s". */
export function formatCount(count, singularNoun) {
  return count === 1 ? `1 ${singularNoun}` : `${count} ${singularNoun}s`;
}
