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
const SOFTNESS = 0.32;
const TILTED_WIDTH_SCALE = 1.5;
/** In page units; keeps the finest line visible. */
const MIN_RADIUS = 0.8;
const LIGHT_FLOW = 0.64;
const HEAVY_FLOW = 0.85;
const FAST_FLOW = 0.86;

/** The coverage at the wash's outline: the bleed lies outside it and the rim inside. */
const OUTLINE_LEVEL = 0.72;
const OUTLINE_ROUGHNESS = 0.35;
const RIM_ALPHA = 0.6;
const BLEED = { weight: 0.2, deposit: 4.5 };
/** Thins the wash from its rim inwards: more on high grain, and less where the deposit is heavy. */
const DILUTION = { weight: -1, coverage: 1.5, deposit: -0.25, grain: 1.5, offset: -2.15 };

function getNib({ pressure, tilt, speed }, size) {
  const width =
    size *
    interpolate(LIGHT_WIDTH, HEAVY_WIDTH, pressure) *
    interpolate(1, TILTED_WIDTH_SCALE, getTiltFraction(tilt));
  return {
    radius: Math.max(MIN_RADIUS, width / 2),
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
  return [wash, DILUTION, BLEED];
}

export const watercolour = { getNib, getRamps, texture: 'wash', blendMode: BlendMode.Multiply };
