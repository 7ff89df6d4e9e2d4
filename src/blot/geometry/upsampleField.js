/** Resamples a distance field at a finer resolution. */
import { createDistanceField } from './distanceField';

const FINE_MARGIN_CELLS = 1.5;

/** Returns a bilinear copy of `coarseField` with `factor` times as many cells a side. */
export function upsampleField(coarseField, factor) {
  const { size: coarseSize, distances: coarseDistances, firstColumns, lastColumns } = coarseField;
  const cellSize = coarseField.cellSize / factor;
  const fineField = createDistanceField({ cellSize, margin: cellSize * FINE_MARGIN_CELLS });
  const { size: fineSize, distances: fineDistances } = fineField;
  const minCornerSum = -4 * coarseField.margin;

  function fillCell(row, column) {
    const index = row * coarseSize + column;
    const topLeft = coarseDistances[index];
    const topRight = coarseDistances[index + 1];
    const bottomLeft = coarseDistances[index + coarseSize];
    const bottomRight = coarseDistances[index + coarseSize + 1];
    if (topLeft + topRight + bottomLeft + bottomRight < minCornerSum) return;

    const fineColumn = column * factor;
    for (let stepY = 0; stepY < factor; stepY++) {
      const fineRow = row * factor + stepY;
      const left = topLeft + ((bottomLeft - topLeft) * stepY) / factor;
      const right = topRight + ((bottomRight - topRight) * stepY) / factor;
      const slope = (right - left) / factor;
      const fineIndex = fineRow * fineSize + fineColumn;
      for (let stepX = 0; stepX < factor; stepX++) {
        fineDistances[fineIndex + stepX] = left + slope * stepX;
      }
    }
  }

  for (let row = 1; row < coarseSize - 1; row++) {
    const firstColumn = Math.min(firstColumns[row], firstColumns[row + 1]);
    const lastColumn = Math.max(lastColumns[row], lastColumns[row + 1]);
    for (let column = firstColumn; column <= lastColumn; column++) fillCell(row, column);
    fineField.firstColumns.fill(firstColumn * factor, row * factor, (row + 1) * factor);
    fineField.lastColumns.fill((lastColumn + 1) * factor - 1, row * factor, (row + 1) * factor);
  }
  return fineField;
}
