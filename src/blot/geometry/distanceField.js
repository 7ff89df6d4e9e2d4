/**
 * A square grid of approximate signed distances to the ink's edge, positive inside the ink and
 * centred on the origin. Its units become page units once the finished blot is scaled to fit.
 */

const { ceil, floor, max, min } = Math;

/** Distance from the origin to each side. A multiple of every cell size in use. */
export const FIELD_EXTENT = 648;
/** The value of a sample that no ink is near. */
const EMPTY_DISTANCE = -60;

/**
 * Distances are kept up to `margin` units outside the ink. `firstColumns` and `lastColumns` bound
 * the written samples of each row, so that loops skip the empty majority of the grid.
 */
export function createDistanceField({ cellSize, margin }) {
  const size = (2 * FIELD_EXTENT) / cellSize + 1;
  return {
    size,
    cellSize,
    margin,
    distances: new Float32Array(size * size).fill(EMPTY_DISTANCE),
    firstColumns: new Int16Array(size).fill(size),
    lastColumns: new Int16Array(size).fill(-1),
  };
}

/**
 * Returns the rows or columns between two coordinates. The border is excluded: it stays empty so
 * that every contour closes.
 */
export function getIndexRange({ size, cellSize }, minCoordinate, maxCoordinate) {
  return {
    first: max(1, ceil((minCoordinate + FIELD_EXTENT) / cellSize)),
    last: min(size - 2, floor((maxCoordinate + FIELD_EXTENT) / cellSize)),
  };
}

/** Returns the sample nearest to `point`. */
export function readDistance({ size, cellSize, distances }, point) {
  const column = floor((point.x + FIELD_EXTENT) / cellSize + 0.5);
  const row = floor((point.y + FIELD_EXTENT) / cellSize + 0.5);
  const isInField = column >= 0 && column < size && row >= 0 && row < size;
  return isInField ? distances[row * size + column] : EMPTY_DISTANCE;
}

export function hasInkWithin(field, centre, radius) {
  const { size, cellSize, distances } = field;
  const rows = getIndexRange(field, centre.y - radius, centre.y + radius);
  const columns = getIndexRange(field, centre.x - radius, centre.x + radius);
  for (let row = rows.first; row <= rows.last; row++) {
    for (let column = columns.first; column <= columns.last; column++) {
      if (distances[row * size + column] <= 0) continue;
      const deltaX = column * cellSize - FIELD_EXTENT - centre.x;
      const deltaY = row * cellSize - FIELD_EXTENT - centre.y;
      if (deltaX * deltaX + deltaY * deltaY <= radius * radius) return true;
    }
  }
  return false;
}

/** Moves the edge outwards by `getOffset(x, y)`. Only samples within `bandWidth` of it change. */
export function offsetEdge(field, bandWidth, getOffset) {
  const { size, cellSize, distances, firstColumns, lastColumns } = field;
  for (let row = 0; row < size; row++) {
    const y = row * cellSize - FIELD_EXTENT;
    const rowIndex = row * size;
    const lastIndex = rowIndex + lastColumns[row];
    for (let index = rowIndex + firstColumns[row]; index <= lastIndex; index++) {
      const distance = distances[index];
      if (distance < bandWidth && distance + bandWidth > 0) {
        distances[index] = distance + getOffset((index - rowIndex) * cellSize - FIELD_EXTENT, y);
      }
    }
  }
}

/** Overwrites the half at x < 0 with the mirror image of the half at x > 0. */
export function mirrorRightHalf({ size, distances, firstColumns, lastColumns }) {
  const axisColumn = (size - 1) / 2;
  for (let row = 0; row < size; row++) {
    const rowIndex = row * size;
    const halfWidth = max(lastColumns[row] - axisColumn, axisColumn - firstColumns[row]);
    for (let offset = 1; offset <= halfWidth; offset++) {
      distances[rowIndex + axisColumn - offset] = distances[rowIndex + axisColumn + offset];
    }
    firstColumns[row] = axisColumn - halfWidth;
    lastColumns[row] = axisColumn + halfWidth;
  }
}
