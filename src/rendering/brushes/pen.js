/** Pen: solid ink that swells with pressure, thins with speed and tapers at both ends. */
import { BlendMode } from '@shopify/react-native-skia';
import { clamp, interpolate } from '../../drawing/interpolation';
import { getSpeedFraction } from './responses';

// Widths are fractions of the stroke's size.
const LIGHT_WIDTH = 0.25;
const HEAVY_WIDTH = 1.5;
const PRESSURE_EXPONENT = 1.15;
const FAST_WIDTH_SCALE = 0.85;
const TIP_WIDTH_SCALE = 0.12;
/** In page units; keeps the tip of the finest line visible. */
const MIN_RADIUS = 0.35;

const TAPER_LENGTH_PER_SIZE = 4;
const MIN_TAPER_LENGTH = 20;
const MAX_TAPER_LENGTH = 130;

function getNib({ pressure, speed }, size, taperScale) {
  const width =
    size *
    interpolate(LIGHT_WIDTH, HEAVY_WIDTH, pressure ** PRESSURE_EXPONENT) *
    interpolate(1, FAST_WIDTH_SCALE, getSpeedFraction(speed)) *
    interpolate(TIP_WIDTH_SCALE, 1, taperScale);
  return { radius: Math.max(MIN_RADIUS, width / 2) };
}

function getTaperLength(size) {
  return clamp(size * TAPER_LENGTH_PER_SIZE, MIN_TAPER_LENGTH, MAX_TAPER_LENGTH);
}

export const pen = {
  getNib,
  getTaperLength,
  blendMode: BlendMode.SrcOver,
};
