/** Marker: a felt chisel of translucent dye. Tilt lays it flat; speed lets the paper show. */
import { BlendMode } from '@shopify/react-native-skia';
import { interpolate } from '../../drawing/interpolation';
import { getNibAxis, getSpeedFraction, getTiltFraction } from './responses';

const NIB_AXIS = getNibAxis(60);
// Lengths are fractions of the stroke's size.
const UPRIGHT_LENGTH = 0.9;
const TILTED_LENGTH = 1.4;
const UPRIGHT_WIDTH = 0.16;
const TILTED_WIDTH = 0.7;
const CORNER_RADIUS = 0.07;
const SOFTNESS = 0.1;
const LIGHT_FLOW = 0.7;
const FAST_FLOW = 0.5;

function getNib({ pressure, tilt, speed }, size) {
  const tiltFraction = getTiltFraction(tilt);
  return {
    axis: NIB_AXIS,
    halfLength: (size * interpolate(UPRIGHT_LENGTH, TILTED_LENGTH, tiltFraction)) / 2,
    halfWidth: (size * interpolate(UPRIGHT_WIDTH, TILTED_WIDTH, tiltFraction)) / 2,
    radius: size * CORNER_RADIUS,
    softness: size * SOFTNESS,
    flow: interpolate(LIGHT_FLOW, 1, pressure) * interpolate(1, FAST_FLOW, getSpeedFraction(speed)),
  };
}

const shaderSource = `
  const float DRY_ALPHA = 0.6;
  const float WET_ALPHA = 0.84;
  const float FIBRE_CONTRAST = 0.3;
  const float RIM_ALPHA = 0.16;
  // How far the dye creeps along paper fibres, as a fraction of the nib's edge.
  const float FEATHERING = 0.16;

  float getAlpha(float coverage, float deposit, float2 position) {
    float fibre = getPaperGrain(position).r - 0.5;
    float flow = deposit / coverage;
    float dye = mix(DRY_ALPHA + fibre * FIBRE_CONTRAST, WET_ALPHA, flow);
    float shape = getEdgeAlpha(coverage + fibre * FEATHERING, size * ${SOFTNESS});
    return shape * (dye + RIM_ALPHA * (1 - coverage));
  }
`;

export const marker = { getNib, shaderSource, blendMode: BlendMode.Multiply };
