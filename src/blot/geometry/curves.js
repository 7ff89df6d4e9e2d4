/** A curve is a line of varying width: an array of `{ x, y, radius }` circles. */
import { movePoint, rotateDirection } from './vectors';

export function createCircle({ x, y }, radius) {
  return { x, y, radius };
}

/**
 * Walks `length` units from `start` in steps of at most `stepLength`. Both callbacks receive the
 * progress from 0 to 1; `getHeadingDeg` returns the heading relative to `direction`.
 */
export function createCurve({ start, direction, length, stepLength, getHeadingDeg, getRadius }) {
  const stepCount = Math.ceil(length / stepLength);
  const curve = [createCircle(start, getRadius(0))];
  for (let step = 1; step <= stepCount; step++) {
    const progress = step / stepCount;
    const heading = rotateDirection(direction, getHeadingDeg(progress));
    const centre = movePoint(curve[step - 1], heading, length / stepCount);
    curve.push(createCircle(centre, getRadius(progress)));
  }
  return curve;
}

export function getCurveEnd(curve) {
  return curve[curve.length - 1];
}

/** Reads `profile`, an array of evenly spaced values, at `progress` from 0 to 1. */
export function sampleProfile(profile, progress) {
  const position = progress * (profile.length - 1);
  const index = Math.min(Math.floor(position), profile.length - 2);
  return profile[index] + (profile[index + 1] - profile[index]) * (position - index);
}
