/**
 * Arithmetic on `{ x, y }` points and unit directions, without platform trigonometry. It shares
 * nothing with src/drawing/interpolation.js, so that a change there cannot alter a released blot.
 */

const { floor, sqrt } = Math;

export const ORIGIN = { x: 0, y: 0 };
export const ANY_ANGLE_DEG = [0, 360];

export function interpolateLinear(start, end, fraction) {
  return start + (end - start) * fraction;
}

export function getDistance(start, end) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  return sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function getDotProduct(first, second) {
  return first.x * second.x + first.y * second.y;
}

function createUnitVector(x, y) {
  const length = sqrt(x * x + y * y);
  return length === 0 ? { x: 1, y: 0 } : { x: x / length, y: y / length };
}

/** Bhaskara's rational approximation, accurate to 0.002. Math.sin differs between engines. */
function computeSine(angleDeg) {
  const halfTurnCount = floor(angleDeg / 180);
  const remainderDeg = angleDeg - halfTurnCount * 180;
  const product = remainderDeg * (180 - remainderDeg);
  const magnitude = (4 * product) / (40500 - product);
  return halfTurnCount % 2 === 0 ? magnitude : -magnitude;
}

/** 0 points right and 90 points down. */
export function getDirectionAtAngle(angleDeg) {
  return createUnitVector(computeSine(angleDeg + 90), computeSine(angleDeg));
}

export function getDirectionBetween(start, end) {
  return createUnitVector(end.x - start.x, end.y - start.y);
}

/** Rotates clockwise as seen on screen. */
export function rotateDirection({ x, y }, angleDeg) {
  const { x: cosine, y: sine } = getDirectionAtAngle(angleDeg);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function interpolateDirection(start, end, fraction) {
  return createUnitVector(
    interpolateLinear(start.x, end.x, fraction),
    interpolateLinear(start.y, end.y, fraction),
  );
}

export function movePoint(point, direction, distance) {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}
