/** Crayon: opaque wax on the paper's coarse grain. Pressure fills it in; tilt rubs wide and open. */
import { BlendMode } from '@shopify/react-native-skia';
import { interpolate } from '../../drawing/interpolation';
import { createGrainRamp, getSpeedFraction, getTiltFraction } from './responses';

// Widths are fractions of the stroke's size.
const LIGHT_WIDTH = 0.85;
const HEAVY_WIDTH = 1.2;
const TILTED_WIDTH_SCALE = 1.9;
/** A fraction of the radius. */
const SOFTNESS = 0.45;
const LIGHT_FLOW = 0.42;
const TILTED_FLOW = 0.62;
const FAST_FLOW = 0.92;

const WAX_FLAKES = { weight: 0.52, gain: 12, grainDepth: 0.82 };
const THICK_WAX = { weight: 0.28, gain: 2.2, grainDepth: 0.82 };
const THIN_WAX = { weight: 0.2, gain: 3, grainDepth: 0.4 };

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

function getRamps() {
  return [WAX_FLAKES, THICK_WAX, THIN_WAX].map(createGrainRamp);
}

export const crayon = { getNib, getRamps, texture: 'coarseGrain', blendMode: BlendMode.SrcOver };
