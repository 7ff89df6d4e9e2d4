/**
 * Marching squares that follows each edge of the ink. A general contouring library visits every
 * cell of the grid, which takes longer on Hermes than all the other stages together.
 */
import { FIELD_EXTENT } from './distanceField';

/** Keeps vertices off the samples, so that neighbouring contours never touch. In cells. */
const MIN_SAMPLE_CLEARANCE = 0.06;

/** Returns the point of zero distance between two adjacent samples. */
function findCrossing({ size, cellSize, distances }, inkIndex, paperIndex) {
  const inkDistance = distances[inkIndex];
  let fraction = inkDistance / (inkDistance - distances[paperIndex]);
  if (fraction < MIN_SAMPLE_CLEARANCE) fraction = MIN_SAMPLE_CLEARANCE;
  if (fraction > 1 - MIN_SAMPLE_CLEARANCE) fraction = 1 - MIN_SAMPLE_CLEARANCE;

  const column = inkIndex % size;
  const row = (inkIndex - column) / size;
  const columnChange = (paperIndex % size) - column;
  const rowChange = (paperIndex - inkIndex - columnChange) / size;
  return {
    x: (column + columnChange * fraction) * cellSize - FIELD_EXTENT,
    y: (row + rowChange * fraction) * cellSize - FIELD_EXTENT,
  };
}

/** Walks with ink on the right, from an ink sample whose left neighbour is paper. */
function followEdge(field, startIndex, visitedStarts) {
  const { size, distances } = field;
  const contour = [];
  let inkIndex = startIndex;
  let paperIndex = startIndex - 1;
  let forwardStep = -size;
  do {
    if (paperIndex === inkIndex - 1) visitedStarts.add(inkIndex);
    contour.push(findCrossing(field, inkIndex, paperIndex));

    const aheadLeftIndex = paperIndex + forwardStep;
    const aheadRightIndex = inkIndex + forwardStep;
    if (distances[aheadLeftIndex] > 0) {
      forwardStep = paperIndex - inkIndex;
      inkIndex = aheadLeftIndex;
    } else if (distances[aheadRightIndex] > 0) {
      inkIndex = aheadRightIndex;
      paperIndex = aheadLeftIndex;
    } else {
      forwardStep = inkIndex - paperIndex;
      paperIndex = aheadRightIndex;
    }
  } while (inkIndex !== startIndex || paperIndex !== startIndex - 1);
  return contour;
}

/** Returns closed polygons: clockwise on screen around ink, anticlockwise around holes. */
export function traceContours(field) {
  const { size, distances, firstColumns, lastColumns } = field;
  const visitedStarts = new Set();
  const contours = [];
  for (let row = 0; row < size; row++) {
    const lastIndex = row * size + lastColumns[row];
    let wasInk = false;
    for (let index = row * size + firstColumns[row]; index <= lastIndex; index++) {
      const isInk = distances[index] > 0;
      if (isInk && !wasInk && !visitedStarts.has(index)) {
        contours.push(followEdge(field, index, visitedStarts));
      }
      wasInk = isInk;
    }
  }
  return contours;
}
