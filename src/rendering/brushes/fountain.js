/** Fountain pen: a thin angled nib that spreads with pressure. Its ink is paler where it is fast. */
import { BlendMode } from '@shopify/react-native-skia';
import { interpolate } from '../../drawing/interpolation';
import { getNibAxis, getSpeedFraction } from './responses';

const NIB_AXIS = getNibAxis(42);
// Lengths are fractions of the stroke's size.
const LIGHT_LENGTH = 0.35;
const HEAVY_LENGTH = 1.3;
const LIGHT_THICKNESS = 0.1;
const HEAVY_THICKNESS = 0.2;
/** In page units; keeps the finest hairline visible. */
const MIN_RADIUS = 0.3;
/** The ink's alpha at full speed. */
const FAST_ALPHA = 0.74;

function getNib({ pressure, speed }, size) {
  const thickness = size * interpolate(LIGHT_THICKNESS, HEAVY_THICKNESS, pressure);
  return {
    axis: NIB_AXIS,
    halfLength: (size * interpolate(LIGHT_LENGTH, HEAVY_LENGTH, pressure)) / 2,
    radius: Math.max(MIN_RADIUS, thickness / 2),
    flow: 1 - getSpeedFraction(speed),
  };
}

function getRamps() {
  return [
    { weight: FAST_ALPHA, coverage: 1 },
    { weight: 1 - FAST_ALPHA, deposit: 1 },
  ];
}

export const fountain = { getNib, getRamps, blendMode: BlendMode.SrcOver };
