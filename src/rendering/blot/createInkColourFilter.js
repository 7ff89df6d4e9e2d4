/** Maps the grey of the lightness shader to darker and lighter shades of an ink colour. */
import { Skia } from '@shopify/react-native-skia';

/** The grey level, from 0 to 1, that maps to exactly the ink colour. */
const NEUTRAL_LIGHTNESS = 0.51;
/** Change in the thickness of the ink, relative to neutral, per unit of lightness. */
const THICKNESS_CONTRAST = 1.35;
/** Shift towards white per unit of lightness. It gives black ink a texture too. */
const WHITE_CONTRAST = 0.16;

/**
 * A layer of ink transmits `channel ** thickness` (Beer-Lambert). This is its slope, so that
 * thick ink deepens in hue, yellow towards amber, instead of turning grey.
 */
function getChannelSlope(channel) {
  const absorptionSlope = channel > 0 ? -channel * Math.log(channel) : 0;
  return THICKNESS_CONTRAST * absorptionSlope + WHITE_CONTRAST * (1 - channel);
}

function createMatrixRow(channel) {
  const slope = getChannelSlope(channel);
  return [slope, 0, 0, 0, channel - slope * NEUTRAL_LIGHTNESS];
}

/** Leaves alpha unchanged. The caller disposes of the returned filter. */
export function createInkColourFilter(colour) {
  const [red, green, blue] = Skia.Color(colour);
  const alphaRow = [0, 0, 0, 1, 0];
  return Skia.ColorFilter.MakeMatrix([...[red, green, blue].flatMap(createMatrixRow), ...alphaRow]);
}
