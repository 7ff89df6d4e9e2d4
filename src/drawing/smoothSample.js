/** Removes sensor noise from pointer samples, and derives a finger's pressure from its speed. */
import { clamp, getDistance, getFraction, interpolate } from './interpolation';

/** Steps shorter than this are damped. The line trails the pointer by at most a quarter of it. */
const FINGER_SMOOTHING_DP = 5;
const STYLUS_SMOOTHING_DP = 2;
/** Weight of a new stylus pressure or tilt reading against the previous value. */
const STYLUS_READING_WEIGHT = 0.6;

const INITIAL_FINGER_PRESSURE = 0.55;
const SLOW_FINGER_PRESSURE = 0.72;
const FAST_FINGER_PRESSURE = 0.28;
const FAST_FINGER_DP_PER_MS = 1.1;
/** Finger pressure adapts over this distance, which hides the jitter in event times. */
const FINGER_ADAPTATION_DP = 30;
/** Events that queued behind other work arrive together, but were sampled a frame apart. */
const MIN_SAMPLE_INTERVAL_MS = 8;

function getFingerPressure(previousPressure, stepDp, intervalMs) {
  const speed = stepDp / Math.max(intervalMs, MIN_SAMPLE_INTERVAL_MS);
  const speedFraction = getFraction(0, FAST_FINGER_DP_PER_MS, speed);
  const targetPressure = interpolate(SLOW_FINGER_PRESSURE, FAST_FINGER_PRESSURE, speedFraction);
  return interpolate(previousPressure, targetPressure, stepDp / (stepDp + FINGER_ADAPTATION_DP));
}

/**
 * Returns `{ x, y, timeMs, pressure, tilt }`. `previous` is this function's last result, or null
 * for the first sample of a stroke. A `sample` without `pressure` comes from a finger.
 */
export function smoothSample(sample, previous, pageUnitsPerDp) {
  const { x, y, timeMs, tilt = 0 } = sample;
  const isStylus = sample.pressure !== undefined;
  const pressure = isStylus ? clamp(sample.pressure, 0, 1) : INITIAL_FINGER_PRESSURE;
  if (!previous) return { x, y, timeMs, pressure, tilt };

  const stepDp = getDistance(previous, sample) / pageUnitsPerDp;
  const weight = getFraction(0, isStylus ? STYLUS_SMOOTHING_DP : FINGER_SMOOTHING_DP, stepDp);
  return {
    x: interpolate(previous.x, x, weight),
    y: interpolate(previous.y, y, weight),
    timeMs,
    pressure: isStylus
      ? interpolate(previous.pressure, pressure, STYLUS_READING_WEIGHT)
      : getFingerPressure(previous.pressure, stepDp, timeMs - previous.timeMs),
    tilt: interpolate(previous.tilt, tilt, STYLUS_READING_WEIGHT),
  };
}
