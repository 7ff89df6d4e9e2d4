/**
 * Watercolour: a granulated wash with a darker rim and patchy bleed. Pressure and tilt spread the
 * brush; speed dilutes it. The nib's wide edge makes coverage a distance field, so no blur is needed.
 */
import { BlendMode } from '@shopify/react-native-skia';
import { interpolate } from '../../drawing/interpolation';
import { getSpeedFraction, getTiltFraction } from './responses';

// Widths are fractions of the stroke's size.
const LIGHT_WIDTH = 0.5;
const HEAVY_WIDTH = 1.35;
const SOFTNESS = 0.5;
const TILTED_WIDTH_SCALE = 1.35;
const LIGHT_FLOW = 0.8;
const FAST_FLOW = 0.7;

function getNib({ pressure, tilt, speed }, size) {
  const width =
    size *
    interpolate(LIGHT_WIDTH, HEAVY_WIDTH, pressure) *
    interpolate(1, TILTED_WIDTH_SCALE, getTiltFraction(tilt));
  return {
    radius: width / 2,
    softness: size * SOFTNESS,
    flow: interpolate(LIGHT_FLOW, 1, pressure) * interpolate(1, FAST_FLOW, getSpeedFraction(speed)),
  };
}

const shaderSource = `
  // Distances are fractions of the nib's edge, whose middle (0.5) is the outline of the wash.
  const float OUTLINE_WAVINESS = 0.34;
  const float OUTLINE_ROUGHNESS = 0.05;
  const float RIM_WIDTH = 0.07;
  const float PALE_ALPHA = 0.26;
  const float DENSE_ALPHA = 0.66;
  const float RIM_ALPHA = 0.36;
  const float GRANULATION = 0.24;
  const float BLEED_ALPHA = 0.36;

  float getAlpha(float coverage, float deposit, float2 position) {
    float grain = getPaperGrain(position).b - 0.5;
    float3 noise = getWashNoise(position);
    float wetness = noise.b;
    float level = coverage + (noise.r - 0.5) * OUTLINE_WAVINESS + grain * OUTLINE_ROUGHNESS;

    // Pigment collects at a dry outline, and escapes across a wet one.
    float rim = RIM_WIDTH / (RIM_WIDTH + abs(level - 0.5));
    float wash = mix(PALE_ALPHA, DENSE_ALPHA, noise.g) + RIM_ALPHA * rim * (1 - wetness);
    float bleed = BLEED_ALPHA * saturate(2 * coverage * (1 + grain) + wetness - 1) * sqrt(wetness);

    float pigment = mix(bleed, wash, getEdgeAlpha(level, size * ${SOFTNESS}));
    return pigment * (deposit / coverage) * (1 + grain * GRANULATION);
  }
`;

export const watercolour = { getNib, shaderSource, blendMode: BlendMode.Multiply };
