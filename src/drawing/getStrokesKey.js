/** A short hash of a drawing's strokes, which tells whether a rendered image is current. */

const HASH_SEED = 0x811c9dc5;
const HASH_MULTIPLIER = 0x5bd1e995;
/** Numbers are hashed to three decimals, one more than any sampled value has. */
const NUMBER_SCALE = 1000;

// Strokes are immutable, so an autosave hashes only those that are new.
const strokeHashes = new WeakMap();

/** `value` is truncated to a 32-bit integer. */
function mixHash(hash, value) {
  const product = Math.imul(hash ^ value, HASH_MULTIPLIER);
  return product ^ (product >>> 15);
}

function computeStrokeHash({ tool, colour, size, opacity, points }) {
  let hash = HASH_SEED;
  for (const character of `${tool} ${colour} ${size} ${opacity}`) {
    hash = mixHash(hash, character.charCodeAt(0));
  }
  for (const { x, y, pressure, tilt, t } of points) {
    hash = mixHash(hash, x * NUMBER_SCALE);
    hash = mixHash(hash, y * NUMBER_SCALE);
    hash = mixHash(hash, pressure * NUMBER_SCALE);
    hash = mixHash(hash, tilt * NUMBER_SCALE);
    hash = mixHash(hash, t);
  }
  return hash;
}

function getStrokeHash(stroke) {
  if (!strokeHashes.has(stroke)) strokeHashes.set(stroke, computeStrokeHash(stroke));
  return strokeHashes.get(stroke);
}

/** Returns lowercase letters and digits, the same on every device for equal `strokes`. */
export function getStrokesKey(strokes) {
  const hash = strokes.map(getStrokeHash).reduce(mixHash, HASH_SEED);
  return `${strokes.length}x${(hash >>> 0).toString(16)}`;
}
