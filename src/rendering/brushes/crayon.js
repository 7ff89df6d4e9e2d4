/** Crayon: opaque wax on the paper's coarse grain. Pressure fills it in; tilt rubs wide and open. */
import { BlendMode } from '@shopify/react-native-skia';
import { interpolate } from '../../drawing/interpolation';
import { getSpeedFraction, getTiltFraction } from './responses';

// Widths are fractions of the stroke's size.
const LIGHT_WIDTH = 0.85;
const HEAVY_WIDTH = 1.2;
const TILTED_WIDTH_SCALE = 1.9;
/** A fraction of the radius. */
const SOFTNESS = 0.6;
const LIGHT_FLOW = 0.36;
const TILTED_FLOW = 0.62;
const FAST_FLOW = 0.88;

function getNib({ pressure, tilt, speed }, size) {
  const tiltFraction = getTiltFraction(tilt);
  const tipWidth = size * interpolate(LIGHT_WIDTH, HEAVY_WIDTH, pressure);
  const radius = (tipWidth * interpolate(1, TILTED_WIDTH_SCALE, tiltFraction)) / 2;
  return {
    radius,
    softness: radius * SOFTNESS,
    flow:
      interpolate(LIGHT_FLOW, 1, pressure) *
      interpolate(1, TILTED_FLOW, tiltFraction) *
      interpolate(1, FAST_FLOW, getSpeedFraction(speed)),
  };
}

const shaderSource = `
  // The deposit at which wax reaches the deepest grain.
  const float GRAIN_DEPTH = 0.88;
  const float GRAIN_GAIN = 7;
  // Wax is this opaque where it barely touches, and thickens from there.
  const float THIN_ALPHA = 0.72;
  const float THICKENING_GAIN = 2.2;
  const float SMEAR_ALPHA = 0.16;

  float getAlpha(float coverage, float deposit, float2 position) {
    float thickness = deposit - getPaperGrain(position).g * GRAIN_DEPTH;
    float wax = mix(THIN_ALPHA, 1, saturate(thickness * THICKENING_GAIN));
    return mix(deposit * SMEAR_ALPHA, wax, saturate(thickness * GRAIN_GAIN));
  }
`;

export const crayon = { getNib, shaderSource, blendMode: BlendMode.SrcOver };
