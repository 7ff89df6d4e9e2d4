/** Builds the paint that turns a stroke's coverage mask into its colour, one pixel at a time. */
import { Skia } from '@shopify/react-native-skia';
import { BRUSHES } from '../brushes';

const UNUSED_RAMP = { weight: 0 };
const OPAQUE_ALPHA_ROW = [0, 0, 0, 0, 1];

/**
 * A plain mask has coverage in red and deposit in green. A textured one is the mean of that and the
 * texture, so blue is half the grain, and subtracting it recovers the other two.
 */
function getMatrixRow({ coverage = 0, deposit = 0, grain = 0, offset = 0 }, isTextured) {
  if (!isTextured) return [coverage, deposit, 0, 0, offset];
  return [2 * coverage, 2 * deposit, 2 * (grain - coverage - deposit), 0, offset];
}

/** Returns a filter that outputs `colour`, with the alpha that the matrix row `alphaRow` gives. */
function createColourFilter(colour, alphaRow) {
  const [red, green, blue] = Skia.Color(colour);
  const colourRows = [red, green, blue].map((channel) => [0, 0, 0, 0, channel]);
  return Skia.ColorFilter.MakeMatrix([...colourRows, alphaRow].flat());
}

/** The first matrix evaluates one ramp in each colour channel; the second adds them up as alpha. */
function createRampFilter({ colour, opacity }, brushRamps, isTextured) {
  const [first, second = UNUSED_RAMP, third = UNUSED_RAMP] = brushRamps;
  const ramps = [first, second, third];
  const rampRows = [...ramps.map((ramp) => getMatrixRow(ramp, isTextured)), OPAQUE_ALPHA_ROW];
  const rampFilter = Skia.ColorFilter.MakeMatrix(rampRows.flat());
  const sumRow = [...ramps.map(({ weight }) => weight * opacity), 0, 0];
  const sumFilter = createColourFilter(colour, sumRow);
  const composedFilter = Skia.ColorFilter.MakeCompose(sumFilter, rampFilter);
  rampFilter.dispose();
  sumFilter.dispose();
  return composedFilter;
}

/** The caller disposes the paint. */
export function createBrushPaint(stroke, pixelsPerUnit) {
  const { getRamps, texture, blendMode } = BRUSHES[stroke.tool];
  // Solid ink needs one matrix, which shades a third faster than two.
  const filter = getRamps
    ? createRampFilter(stroke, getRamps(stroke.size * pixelsPerUnit), Boolean(texture))
    : createColourFilter(stroke.colour, [stroke.opacity, 0, 0, 0, 0]);
  const paint = Skia.Paint();
  paint.setColorFilter(filter);
  paint.setBlendMode(blendMode);
  filter.dispose();
  return paint;
}
