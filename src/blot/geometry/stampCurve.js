/** Adds curves to a distance field, or removes them from it, with rounded joins. */
import { FIELD_EXTENT, getIndexRange } from './distanceField';

const { max, min, sqrt } = Math;

const UNION = 1;
const SUBTRACTION = -1;

/** Combines the field with the tapered capsule between two circles, within its bounding box. */
function combineCapsule(field, start, end, filletWidth, operationSign) {
  const { size, cellSize, margin, distances, firstColumns, lastColumns } = field;
  const { x: startX, y: startY, radius: startRadius } = start;
  const startReach = startRadius + max(filletWidth, margin);
  const endReach = end.radius + max(filletWidth, margin);
  const { first: firstRow, last: lastRow } = getIndexRange(
    field,
    min(startY - startReach, end.y - endReach),
    max(startY + startReach, end.y + endReach),
  );
  const { first: firstColumn, last: lastColumn } = getIndexRange(
    field,
    min(startX - startReach, end.x - endReach),
    max(startX + startReach, end.x + endReach),
  );

  const axisX = end.x - startX;
  const axisY = end.y - startY;
  const squaredLength = axisX * axisX + axisY * axisY || 1;
  const radiusChange = end.radius - startRadius;
  const gridStartX = startX + FIELD_EXTENT;
  const gridStartY = startY + FIELD_EXTENT;

  // The generator's hottest loop: it avoids helper calls, which Hermes does not inline.
  for (let row = firstRow; row <= lastRow; row++) {
    if (firstColumn < firstColumns[row]) firstColumns[row] = firstColumn;
    if (lastColumn > lastColumns[row]) lastColumns[row] = lastColumn;
    const y = row * cellSize - gridStartY;
    for (let column = firstColumn; column <= lastColumn; column++) {
      const x = column * cellSize - gridStartX;
      let progress = (x * axisX + y * axisY) / squaredLength;
      if (progress < 0) progress = 0;
      else if (progress > 1) progress = 1;
      const offsetX = x - axisX * progress;
      const offsetY = y - axisY * progress;
      const capsuleDistance =
        startRadius + radiusChange * progress - sqrt(offsetX * offsetX + offsetY * offsetY);

      // Quadratic smooth maximum. A subtraction is a union with the field's complement.
      const index = row * size + column;
      const fieldDistance = distances[index] * operationSign;
      const overlap = capsuleDistance - fieldDistance + filletWidth;
      if (overlap <= 0) continue;
      distances[index] =
        operationSign *
        (overlap >= 2 * filletWidth
          ? capsuleDistance
          : fieldDistance + (overlap * overlap) / (4 * filletWidth));
    }
  }
}

function combineCurve(field, curve, filletWidth, operationSign) {
  for (let index = 1; index < curve.length; index++) {
    combineCapsule(field, curve[index - 1], curve[index], filletWidth, operationSign);
  }
}

/** Adds ink. Corners against existing ink are rounded over `filletWidth` units. */
export function stampCurve(field, curve, filletWidth = 0) {
  combineCurve(field, curve, filletWidth, UNION);
}

/** Removes ink. */
export function subtractCurve(field, curve, filletWidth = 0) {
  combineCurve(field, curve, filletWidth, SUBTRACTION);
}
