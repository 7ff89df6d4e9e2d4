/** Pencil: graphite on the paper's fine grain. Pressure darkens it; tilt shades wide and light. */
import { BlendMode } from '@shopify/react-native-skia';
import { interpolate } from '../../drawing/interpolation';
import { createGrainRamp, getSpeedFraction, getTiltFraction } from './responses';

// Widths are fractions of the stroke's size.
const LIGHT_WIDTH = 0.6;
const HEAVY_WIDTH = 1.15;
/** The side of the lead adds this many sizes of width, up to MAX_SIDE_WIDTH page units. */
const SIDE_WIDTH = 4.5;
const MAX_SIDE_WIDTH = 60;
// Softness is a fraction of the radius.
const UPRIGHT_SOFTNESS = 0.6;
const TILTED_SOFTNESS = 1.3;
const LIGHT_FLOW = 0.3;
const TILTED_FLOW = 0.5;
const FAST_FLOW = 0.92;

const DARK_SPECKS = { weight: 0.34, gain: 2.6, grainDepth: 0.95 };
const MID_TONE = { weight: 0.34, gain: 1.9, grainDepth: 0.42 };
const SMEAR = { weight: 0.3, deposit: 1 };

function getNib({ pressure, tilt, speed }, size) {
  const tiltFraction = getTiltFraction(tilt);
  const tipWidth = size * interpolate(LIGHT_WIDTH, HEAVY_WIDTH, pressure);
  const radius = (tipWidth + Math.min(size * SIDE_WIDTH, MAX_SIDE_WIDTH) * tiltFraction) / 2;
  return {
    radius,
    softness: radius * interpolate(UPRIGHT_SOFTNESS, TILTED_SOFTNESS, tiltFraction),
    flow:
      interpolate(LIGHT_FLOW, 1, pressure) *
      interpolate(1, TILTED_FLOW, tiltFraction) *
      interpolate(1, FAST_FLOW, getSpeedFraction(speed)),
  };
}

function getRamps() {
  return [createGrainRamp(DARK_SPECKS), createGrainRamp(MID_TONE), SMEAR];
}

export const pencil = { getNib, getRamps, texture: 'fineGrain', blendMode: BlendMode.SrcOver };
