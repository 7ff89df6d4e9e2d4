/** Keeps features inside the distance field, whose border would cut them off. */
import { getDotProduct } from '../geometry/vectors';

/** Distance from the origin that no feature's centre line exceeds. */
export const MAX_FEATURE_REACH = 530;

/** Shortens `length` so that a line from `start` in `direction` ends within the reach. */
export function limitLength(start, direction, length) {
  const projection = getDotProduct(start, direction);
  const squaredOffset = getDotProduct(start, start) - projection * projection;
  const halfChord = Math.sqrt(MAX_FEATURE_REACH * MAX_FEATURE_REACH - squaredOffset);
  return Math.min(length, halfChord - projection);
}
