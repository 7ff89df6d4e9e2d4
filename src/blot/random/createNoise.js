/** Two-dimensional value noise. */

const { floor } = Math;

/**
 * Returns `sampleNoise(x, y)`: a smooth value in [-1, 1] whose features are about 1 wide. It
 * repeats after `period`, which must be a power of two.
 */
export function createNoise(random, period) {
  const indexMask = period - 1;
  const lattice = new Float64Array(period * period);
  for (let index = 0; index < lattice.length; index++) {
    lattice[index] = random.nextFraction() * 2 - 1;
  }

  return function sampleNoise(x, y) {
    const column = floor(x);
    const row = floor(y);
    const fractionX = x - column;
    const fractionY = y - row;
    const weightX = fractionX * fractionX * (3 - 2 * fractionX);
    const weightY = fractionY * fractionY * (3 - 2 * fractionY);

    const left = column & indexMask;
    const right = (column + 1) & indexMask;
    const top = (row & indexMask) * period;
    const bottom = ((row + 1) & indexMask) * period;
    const topValue = lattice[top + left] * (1 - weightX) + lattice[top + right] * weightX;
    const bottomValue = lattice[bottom + left] * (1 - weightX) + lattice[bottom + right] * weightX;
    return topValue * (1 - weightY) + bottomValue * weightY;
  };
}
