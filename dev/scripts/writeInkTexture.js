/**
 * Writes assets/ink-texture.png: a greyscale map of dried ink, light where the ink lies thin.
 * Usage: npm run script dev/scripts/writeInkTexture.js
 */
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { ANY_ANGLE_DEG, getDirectionAtAngle } from '../../src/blot/geometry/vectors';
import { createNoise } from '../../src/blot/random/createNoise';
import { createRandom } from '../../src/blot/random/createRandom';
import { writeOutputFile } from '../node/writeOutputFile';

const OUTPUT_PATH = 'assets/ink-texture.png';
/** In pixels of one page unit. Larger than the page, so that blots can use different parts. */
const TEXTURE_SIZE = 1200;
const NOISE_PERIOD = 256;
const MEAN_LIGHTNESS = 0.53;
/** Steps of this many grey levels are invisible in the ink and shrink the file. */
const QUANTIZATION_STEP = 6;

// Each noise is a list of octaves: [wavelength in pixels, amplitude].
const WARP_OCTAVES = [
  [230, 36],
  [60, 7],
];
const CLOUD_OCTAVES = [
  [210, 0.15],
  [105, 0.11],
  [48, 0.05],
  [17, 0.025],
];
const WETNESS_OCTAVES = [
  [190, 0.75],
  [100, 0.4],
  [30, 0.12],
  [14, 0.07],
  [7, 0.05],
  [3.5, 0.025],
];
const GRAIN_OCTAVES = [
  [8, 0.025],
  [3.6, 0.055],
  [1.7, 0.07],
];

/** A bloom is a pale patch with a frilled dark border, left where wet ink ran back into damp. */
const BLOOM = {
  minWetness: 0.16,
  paleness: 0.17,
  paleWidth: 0.07,
  borderDarkness: 0.13,
  borderWidth: 0.06,
};

function createFractalNoise(random, octaves) {
  const layers = octaves.map(([wavelength, amplitude]) => {
    const sampleNoise = createNoise(random, NOISE_PERIOD);
    // Each octave is rotated to hide its lattice.
    const { x: cosine, y: sine } = getDirectionAtAngle(random.nextFloat(ANY_ANGLE_DEG));
    return (x, y) =>
      amplitude *
      sampleNoise((x * cosine - y * sine) / wavelength, (x * sine + y * cosine) / wavelength);
  });
  return (x, y) => layers.reduce((sum, sampleLayer) => sum + sampleLayer(x, y), 0);
}

function getBloomLightness(wetness) {
  const depth = wetness - BLOOM.minWetness;
  const paleness = depth > 0 ? BLOOM.paleness * (1 - Math.exp(-depth / BLOOM.paleWidth)) : 0;
  return paleness - BLOOM.borderDarkness * Math.exp(-Math.abs(depth) / BLOOM.borderWidth);
}

function createPixels() {
  const random = createRandom('ink-texture');
  const sampleWarpX = createFractalNoise(random, WARP_OCTAVES);
  const sampleWarpY = createFractalNoise(random, WARP_OCTAVES);
  const sampleCloud = createFractalNoise(random, CLOUD_OCTAVES);
  const sampleWetness = createFractalNoise(random, WETNESS_OCTAVES);
  const sampleGrain = createFractalNoise(random, GRAIN_OCTAVES);

  return Uint8ClampedArray.from({ length: TEXTURE_SIZE * TEXTURE_SIZE }, (_, index) => {
    const x = index % TEXTURE_SIZE;
    const y = Math.floor(index / TEXTURE_SIZE);
    const warpedX = x + sampleWarpX(x, y);
    const warpedY = y + sampleWarpY(x, y);
    const lightness =
      MEAN_LIGHTNESS +
      sampleCloud(warpedX, warpedY) +
      getBloomLightness(sampleWetness(x, y)) +
      sampleGrain(x, y);
    return Math.round((lightness * 255) / QUANTIZATION_STEP) * QUANTIZATION_STEP;
  });
}

export function main() {
  const image = Skia.Image.MakeImage(
    {
      width: TEXTURE_SIZE,
      height: TEXTURE_SIZE,
      colorType: ColorType.Gray_8,
      alphaType: AlphaType.Opaque,
    },
    Skia.Data.fromBytes(new Uint8Array(createPixels())),
    TEXTURE_SIZE,
  );
  writeOutputFile(OUTPUT_PATH, image.encodeToBytes());
}
