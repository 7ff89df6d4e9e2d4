/**
 * Watercolour: a granulated wash with a darker rim and patchy bleed. Pressure and tilt spread the
 * brush; speed dilutes it. The nib's wide edge makes coverage a distance field, so no blur is needed.
 */
import { BlendMode } from '@shopify/react-native-skia';
import { interpolate } from '../../drawing/interpolation';
import { createOutlineRamp, getSpeedFraction, getTiltFraction } from './responses';

// Widths are fractions of the stroke's size.
const LIGHT_WIDTH = 0.4;
const HEAVY_WIDTH = 1.15;
const SOFTNESS = 0.3;
const TILTED_WIDTH_SCALE = 1.5;
const LIGHT_FLOW = 0.5;
const HEAVY_FLOW = 0.8;
const FAST_FLOW = 0.75;

/** The coverage at the wash's outline: the bleed lies outside it and the rim inside. */
const OUTLINE_LEVEL = 0.68;
const OUTLINE_ROUGHNESS = 0.2;
const RIM_ALPHA = 0.6;
const INTERIOR_ALPHA = 0.28;
const BLEED_ALPHA = 0.62;
/** Alpha lost for each unit by which the grain exceeds its mean. */
const GRANULATION = 1.2;
export const MEAN_WASH_GRAIN = 0.66;

function getNib({ pressure, tilt, speed }, size) {
  const width =
    size *
    interpolate(LIGHT_WIDTH, HEAVY_WIDTH, pressure) *
    interpolate(1, TILTED_WIDTH_SCALE, getTiltFraction(tilt));
  return {
    radius: width / 2,
    softness: size * SOFTNESS,
    flow:
      interpolate(LIGHT_FLOW, HEAVY_FLOW, pressure) *
      interpolate(1, FAST_FLOW, getSpeedFraction(speed)),
  };
}

// The wash texture also displaces coverage, which makes the outline wavy, and lowers the deposit
// where the paper is dry, which confines the bleed to patches.
function getRamps(sizePx) {
  const wash = createOutlineRamp({
    weight: RIM_ALPHA,
    level: OUTLINE_LEVEL,
    softnessPx: sizePx * SOFTNESS,
    roughness: OUTLINE_ROUGHNESS,
  });
  const rimSlope = (RIM_ALPHA - INTERIOR_ALPHA) / (1 - OUTLINE_LEVEL);
  const dilution = {
    weight: -1,
    coverage: rimSlope,
    grain: GRANULATION,
    offset: -rimSlope * OUTLINE_LEVEL - GRANULATION * MEAN_WASH_GRAIN,
  };
  const bleed = { weight: BLEED_ALPHA, deposit: 1 };
  return [wash, dilution, bleed];
}

export const watercolour = { getNib, getRamps, texture: 'wash', blendMode: BlendMode.Multiply };
