/** Marker: a felt chisel of translucent dye. Tilt lays it flat; speed lets the paper show. */
import { BlendMode } from '@shopify/react-native-skia';
import { interpolate } from '../../drawing/interpolation';
import { createOutlineRamp, getNibAxis, getSpeedFraction, getTiltFraction } from './responses';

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

const RIM_ALPHA = 0.9;
const INTERIOR_ALPHA = 0.8;
/** How far the dye spreads along paper fibres, as a fraction of the nib's edge. */
const FEATHERING = 0.14;
const FIBRE_CONTRAST = 0.5;
const FIBRE_DEPTH = 0.3;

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

function getRamps(sizePx) {
  const outline = createOutlineRamp({
    weight: RIM_ALPHA,
    level: 0.5,
    softnessPx: sizePx * SOFTNESS,
    roughness: FEATHERING,
  });
  const interior = { weight: INTERIOR_ALPHA - RIM_ALPHA, coverage: 2, offset: -1 };
  // Coverage minus deposit is the missing flow: the less dye, the more fibres stay pale.
  const paleFibres = {
    weight: -FIBRE_CONTRAST,
    coverage: 1,
    deposit: -1,
    grain: FIBRE_DEPTH,
    offset: -FIBRE_DEPTH,
  };
  return [outline, interior, paleFibres];
}

export const marker = { getNib, getRamps, texture: 'fineGrain', blendMode: BlendMode.Multiply };
