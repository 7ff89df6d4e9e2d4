/** Input ranges and shader code that several brushes share. */
import { getFraction } from '../../drawing/interpolation';

/** A writing grip leans up to about this far, and must not count as shading. */
const WRITING_TILT_DEG = 35;
const SHADING_TILT_DEG = 68;

const SLOW_UNITS_PER_MS = 0.1;
const FAST_UNITS_PER_MS = 2.2;

/** Returns 0 for a writing grip or a finger, rising to 1 for a stylus on its side. */
export function getTiltFraction(tilt) {
  return getFraction(WRITING_TILT_DEG, SHADING_TILT_DEG, tilt);
}

/** Returns 0 for a careful line, rising to 1 for a flick. */
export function getSpeedFraction(speed) {
  return getFraction(SLOW_UNITS_PER_MS, FAST_UNITS_PER_MS, speed);
}

/** Returns the unit vector of a chisel edge that rises to the right by `angleDeg`. */
export function getNibAxis(angleDeg) {
  const angle = (angleDeg * Math.PI) / 180;
  return { x: Math.cos(angle), y: -Math.sin(angle) };
}

export const SOLID_SHADER_SOURCE = `
  float getAlpha(float coverage, float deposit, float2 position) {
    return coverage;
  }
`;
