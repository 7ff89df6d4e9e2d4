/** Converts a platform's stylus reading to the sample that the stroke sampler takes. */

/** A stylus without a pressure sensor draws at medium pressure. */
const DEFAULT_PRESSURE = 0.5;

/** `altitudeAngle` is in radians from the screen's plane; `tilt` is in degrees from upright. */
export function toStylusSample({ x, y, timeMs, pressure = DEFAULT_PRESSURE, altitudeAngle }) {
  return { x, y, timeMs, pressure, tilt: 90 - (altitudeAngle * 180) / Math.PI };
}
