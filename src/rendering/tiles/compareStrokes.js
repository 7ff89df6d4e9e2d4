/** Finds what changed between two versions of a drawing. Strokes and points are immutable. */

const STYLE_FIELDS = ['tool', 'colour', 'size', 'opacity'];

export function hasSameStyle(first, second) {
  return STYLE_FIELDS.every((field) => first[field] === second[field]);
}

/** Counts the leading points that two versions of a stroke share; 0 for unrelated strokes or null. */
export function countSharedPoints(first, second) {
  if (!first || first.points[0] !== second.points[0] || !hasSameStyle(first, second)) return 0;
  let count = Math.min(first.points.length, second.points.length);
  while (first.points[count - 1] !== second.points[count - 1]) count--;
  return count;
}

/** Counts the leading strokes that two lists share. */
export function countSharedStrokes(first, second) {
  const index = first.findIndex((stroke, strokeIndex) => stroke !== second[strokeIndex]);
  return index === -1 ? first.length : index;
}
