/** The user's wording for a number of drawings. */
import { formatCount } from '../text/formatCount';

export function formatDrawingCount(drawingCount) {
  if (drawingCount === 0) return 'No drawings';
  return formatCount(drawingCount, 'drawing');
}
