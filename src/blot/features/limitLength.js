/** Keeps features inside the distance field, whose border would cut them off. */
import { getDotProduct } from '../geometry/vectors';

/** Distance from the origin at which features stop. The rest of the field is for bends and beads. */
export const MAX_FEATURE_REACH = 510;
/** For a feature that starts at the limit of the reach. */
const MIN_LENGTH = 10;

/** Shortens `length` so that a line from `start` in `direction` ends within the reach. */
export function limitLength(start, direction, length) {
  const projection = getDotProduct(start, direction);
  const squaredOffset = getDotProduct(start, start) - projection * projection;
  const halfChord = Math.sqrt(Math.max(0, MAX_FEATURE_REACH * MAX_FEATURE_REACH - squaredOffset));
  return Math.max(MIN_LENGTH, Math.min(length, halfChord - projection));
}
