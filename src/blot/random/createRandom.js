/** A seeded pseudo-random generator that gives the same sequence on every JavaScript engine. */

const { floor, imul } = Math;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const SPLITMIX_INCREMENT = 0x9e3779b9;
const UINT32_COUNT = 0x100000000;

/** FNV-1a. */
function hashText(text) {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

/** A `range` is `[minimum, maximum]`. */
export function createRandom(seedText) {
  let state = hashText(seedText);

  /** SplitMix32, scaled to [0, 1). */
  function nextFraction() {
    state = (state + SPLITMIX_INCREMENT) | 0;
    let bits = imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / UINT32_COUNT;
  }

  return {
    nextFraction,
    nextFloat: (range) => range[0] + (range[1] - range[0]) * nextFraction(),
    /** Includes both ends of `range`. */
    nextInteger: (range) => range[0] + floor((range[1] - range[0] + 1) * nextFraction()),
    nextBoolean: (probability) => nextFraction() < probability,
    nextSign: () => (nextFraction() < 0.5 ? -1 : 1),
    nextElement: (elements) => elements[floor(elements.length * nextFraction())],
    /** Triangular distribution on (-limit, limit). */
    nextDeviation: (limit) => limit * (nextFraction() - nextFraction()),
    /** Cubic distribution: many values near the minimum and a few near the maximum. */
    nextSkewed(range) {
      const fraction = nextFraction();
      return range[0] + (range[1] - range[0]) * fraction * fraction * fraction;
    },
  };
}
