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

/**
 * The first colour matrix evaluates one of the brush's ramps in each colour channel, and the second
 * adds them up as alpha. The caller disposes the paint.
 */
export function createBrushPaint({ tool, colour, size, opacity }, pixelsPerUnit) {
  const { getRamps, texture, blendMode } = BRUSHES[tool];
  const [first, second = UNUSED_RAMP, third = UNUSED_RAMP] = getRamps(size * pixelsPerUnit);
  const ramps = [first, second, third];
  const [red, green, blue] = Skia.Color(colour);
  const rampRows = [...ramps.map((ramp) => getMatrixRow(ramp, Boolean(texture))), OPAQUE_ALPHA_ROW];
  const sumRows = [
    [0, 0, 0, 0, red],
    [0, 0, 0, 0, green],
    [0, 0, 0, 0, blue],
    [...ramps.map(({ weight }) => weight * opacity), 0, 0],
  ];
  const rampFilter = Skia.ColorFilter.MakeMatrix(rampRows.flat());
  const sumFilter = Skia.ColorFilter.MakeMatrix(sumRows.flat());
  const composedFilter = Skia.ColorFilter.MakeCompose(sumFilter, rampFilter);

  const paint = Skia.Paint();
  paint.setColorFilter(composedFilter);
  paint.setBlendMode(blendMode);
  for (const filter of [rampFilter, sumFilter, composedFilter]) filter.dispose();
  return paint;
}
