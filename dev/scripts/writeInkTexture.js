/**
 * Writes assets/ink-texture.png: a tiling greyscale map of dried ink, light where it lies thin.
 * Usage: node dev/node/runWithSkia.js dev/scripts/writeInkTexture.js
 */
import { writeFileSync } from 'node:fs';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { createNoise } from '../../src/blot/random/createNoise';
import { createRandom } from '../../src/blot/random/createRandom';

const OUTPUT_PATH = 'assets/ink-texture.png';
/** In pixels, each of which covers one page unit. */
const TEXTURE_SIZE = 1024;
const MEAN_LIGHTNESS = 0.56;
/** Steps of this many grey levels are invisible in the ink and shrink the file. */
const QUANTIZATION_STEP = 5;

// Each noise is a list of octaves: [cells across the texture, amplitude].
const WARP_OCTAVES = [
  [4, 0.07],
  [16, 0.014],
];
const CLOUD_OCTAVES = [
  [4, 0.2],
  [8, 0.11],
  [16, 0.05],
  [64, 0.025],
];
const BLOOM_OCTAVES = [
  [4, 0.75],
  [8, 0.45],
  [32, 0.11],
  [64, 0.06],
  [128, 0.045],
  [256, 0.025],
];
const GRAIN_OCTAVES = [
  [128, 0.03],
  [256, 0.06],
  [512, 0.07],
];

/** A bloom is a pale patch with a frilled dark border, left where wet ink ran back into damp. */
const BLOOM = {
  threshold: 0.22,
  paleness: 0.15,
  paleWidth: 0.07,
  borderDarkness: 0.11,
  borderWidth: 0.05,
};

/** Returns a function of coordinates in which the texture spans 0 to 1. */
function createFractalNoise(random, octaves) {
  const layers = octaves.map(([cellCount, amplitude]) => {
    const sampleNoise = createNoise(random, cellCount);
    const phase = random.nextFraction();
    return (x, y) => amplitude * sampleNoise(x * cellCount + phase, y * cellCount + phase);
  });
  return (x, y) => layers.reduce((sum, sampleLayer) => sum + sampleLayer(x, y), 0);
}

function getBloomLightness(wetness) {
  const depth = wetness - BLOOM.threshold;
  const paleness = depth > 0 ? BLOOM.paleness * (1 - Math.exp(-depth / BLOOM.paleWidth)) : 0;
  return paleness - BLOOM.borderDarkness * Math.exp(-Math.abs(depth) / BLOOM.borderWidth);
}

function createPixels() {
  const random = createRandom('ink-texture');
  const sampleWarpX = createFractalNoise(random, WARP_OCTAVES);
  const sampleWarpY = createFractalNoise(random, WARP_OCTAVES);
  const sampleCloud = createFractalNoise(random, CLOUD_OCTAVES);
  const sampleWetness = createFractalNoise(random, BLOOM_OCTAVES);
  const sampleGrain = createFractalNoise(random, GRAIN_OCTAVES);

  return Uint8ClampedArray.from({ length: TEXTURE_SIZE * TEXTURE_SIZE }, (_, index) => {
    const x = (index % TEXTURE_SIZE) / TEXTURE_SIZE;
    const y = Math.floor(index / TEXTURE_SIZE) / TEXTURE_SIZE;
    const warpedX = x + sampleWarpX(x, y);
    const warpedY = y + sampleWarpY(x, y);
    const lightness =
      MEAN_LIGHTNESS +
      sampleCloud(warpedX, warpedY) +
      getBloomLightness(sampleWetness(warpedX, warpedY)) +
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
  writeFileSync(OUTPUT_PATH, image.encodeToBytes());
  console.log(`Wrote ${OUTPUT_PATH}`);
}
