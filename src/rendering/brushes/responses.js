/** Input ranges and ramps that several brushes share. */
import { clamp, getFraction } from '../../drawing/interpolation';

/** A writing grip leans up to about this far, and must not count as shading. */
const WRITING_TILT_DEG = 35;
const SHADING_TILT_DEG = 68;

const SLOW_UNITS_PER_MS = 0.1;
const FAST_UNITS_PER_MS = 2.2;

/** A lower gain shows texture outside the nib; a higher one shows the 8-bit mask's banding. */
const MIN_OUTLINE_GAIN = 1.5;
const MAX_OUTLINE_GAIN = 28;

/** Returns 0 for a writing grip or a finger, rising to 1 for a stylus on its side. */
export function getTiltFraction(tilt) {
  return getFraction(WRITING_TILT_DEG, SHADING_TILT_DEG, tilt);
}

/** Maps `speed`, in page units per millisecond, to the range 0 to 1. */
export function getSpeedFraction(speed) {
  return getFraction(SLOW_UNITS_PER_MS, FAST_UNITS_PER_MS, speed);
}

/** Returns the unit vector of a chisel edge that rises to the right by `angleDeg`. */
export function getNibAxis(angleDeg) {
  const angle = (angleDeg * Math.PI) / 180;
  return { x: Math.cos(angle), y: -Math.sin(angle) };
}

/**
 * Returns the ramp that sharpens a nib edge `softnessPx` wide into an antialiased outline where
 * coverage equals `level`. Grain moves the outline by `roughness` of the edge's width.
 */
export function createOutlineRamp({ weight, level, softnessPx, roughness = 0 }) {
  const gain = clamp(softnessPx, MIN_OUTLINE_GAIN, MAX_OUTLINE_GAIN);
  return {
    weight,
    coverage: gain,
    grain: gain * roughness,
    offset: 0.5 - gain * (level + roughness / 2),
  };
}

/** Returns the ramp of a dry medium: it covers the grain that is shallower than its deposit. */
export function createGrainRamp({ weight, gain, grainDepth }) {
  return { weight, deposit: gain, grain: -gain * grainDepth };
}
