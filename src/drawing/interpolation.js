/** Scalar helpers for stroke sampling and brush responses. */

export function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function interpolate(start, end, fraction) {
  return start + (end - start) * fraction;
}

/** Returns where `value` lies between `start` (0) and `end` (1), clamped to that range. */
export function getFraction(start, end, value) {
  return clamp((value - start) / (end - start), 0, 1);
}

export function getDistance(first, second) {
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}
