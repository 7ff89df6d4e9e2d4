/** Operations on `{ x, y, width, height }` rectangles. */
import { PAGE_SIZE } from '../../drawing/constants';

export const PAGE_RECT = { x: 0, y: 0, width: PAGE_SIZE, height: PAGE_SIZE };

function createRect(left, top, right, bottom) {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function hasOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function getBoundingRect(points) {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return createRect(left, top, right, bottom);
}

/** Converts page units to whole pixels, rounding outwards. */
export function toPixelRect({ x, y, width, height }, pixelsPerUnit) {
  return createRect(
    Math.floor(x * pixelsPerUnit),
    Math.floor(y * pixelsPerUnit),
    Math.ceil((x + width) * pixelsPerUnit),
    Math.ceil((y + height) * pixelsPerUnit),
  );
}

export function expandRect({ x, y, width, height }, margin) {
  return createRect(x - margin, y - margin, x + width + margin, y + height + margin);
}

/** The rectangles must overlap. */
export function intersectRects(first, second) {
  return createRect(
    Math.max(first.x, second.x),
    Math.max(first.y, second.y),
    Math.min(first.x + first.width, second.x + second.width),
    Math.min(first.y + first.height, second.y + second.height),
  );
}

export function containsRect(outer, inner) {
  return (
    outer.x <= inner.x &&
    outer.y <= inner.y &&
    outer.x + outer.width >= inner.x + inner.width &&
    outer.y + outer.height >= inner.y + inner.height
  );
}
