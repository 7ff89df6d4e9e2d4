/** The user's wording for a number of drawings. */

export function formatDrawingCount(drawingCount) {
  if (drawingCount === 0) return 'No drawings';
  return drawingCount === 1 ? '1 drawing' : `${drawingCount} drawings`;
}
