/**
 * Writes the repeating noise tiles that the brushes use. Saved drawings are rendered from
 * them, so changing a value here changes how every drawing looks.
 * Usage: npm run script dev/scripts/writeBrushTextures.js
 */
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { createRandom } from '../../src/blot/random/createRandom';
import { clamp, getFraction } from '../../src/drawing/interpolation';
import { writeOutputFile } from '../node/writeOutputFile';

const OUTPUT_DIRECTORY = 'assets/textures';
const TEXTURE_SIZE = 512;
const TEXEL_COUNT = TEXTURE_SIZE * TEXTURE_SIZE;
const BYTES_PER_TEXEL = 4;

// An octave is [sigmaX, sigmaY, weight], with the sigmas in texels.
const FINE_GRAIN_OCTAVES = [
  [0.6, 0.6, 0.6],
  [1, 1.6, 1],
  [3, 4, 0.3],
];
const COARSE_GRAIN_OCTAVES = [
  [0.7, 0.7, 0.55],
  [1.6, 2.8, 1],
  [5, 7, 0.25],
];
const WASH_GRAIN_OCTAVES = [
  [0.6, 0.6, 0.6],
  [2, 2, 0.28],
  [36, 36, 1],
];
const WAVINESS_OCTAVES = [
  [2.5, 2.5, 0.35],
  [10, 10, 1],
];
const WETNESS_OCTAVES = [
  [1, 1, 0.2],
  [3, 3, 0.22],
  [18, 18, 1],
];

// The wash's three signals must fit in 0-1 together.
const MEAN_WASH_GRAIN = 0.72;
const WASH_GRAIN_AMPLITUDE = 0.11;
const WAVINESS_AMPLITUDE = 0.22;
/** Waviness also mottles the inside of a wash; this much of it in the grain cancels most of that. */
const WAVINESS_COMPENSATION = 0.75;
const MAX_DRYNESS = 0.5;
// In standard deviations.
const NOISE_LIMIT = 2.2;
const WET_THRESHOLD = 1.5;
const DRY_THRESHOLD = -0.2;

/** Spreads values evenly over 0-1, so that a threshold at `t` covers the fraction `t` of the paper. */
function equalizeValues(values) {
  const sortedIndices = [...values.keys()].sort((first, second) => values[first] - values[second]);
  const ranks = new Float64Array(values.length);
  sortedIndices.forEach((index, rank) => {
    ranks[index] = rank / (values.length - 1);
  });
  return ranks;
}

/** Applies a wrapping Gaussian blur to each row and transposes, so two calls blur both axes. */
function blurAndTranspose(values, sigma) {
  const result = new Float64Array(TEXEL_COUNT);
  const radius = Math.ceil(sigma * 3);
  for (let offset = -radius; offset <= radius; offset++) {
    const weight = Math.exp((-offset * offset) / (2 * sigma * sigma));
    for (let row = 0; row < TEXTURE_SIZE; row++) {
      for (let column = 0; column < TEXTURE_SIZE; column++) {
        const sourceColumn = (column + offset + TEXTURE_SIZE) % TEXTURE_SIZE;
        result[column * TEXTURE_SIZE + row] += weight * values[row * TEXTURE_SIZE + sourceColumn];
      }
    }
  }
  return result;
}

/** Shifts and scales to a mean of 0 and a standard deviation of 1. */
function standardizeValues(values) {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  const variance = values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length;
  return values.map((value) => (value - mean) / Math.sqrt(variance));
}

// Blurred white noise has no lattice, which value noise shows at high zoom.
function createBlurredNoise(octaves) {
  const random = createRandom(octaves.join());
  const sums = new Float64Array(TEXEL_COUNT);
  for (const [sigmaX, sigmaY, weight] of octaves) {
    const whiteNoise = sums.map(() => random.nextFraction());
    const noise = standardizeValues(blurAndTranspose(blurAndTranspose(whiteNoise, sigmaX), sigmaY));
    noise.forEach((value, index) => {
      sums[index] += value * weight;
    });
  }
  return standardizeValues(sums);
}

function createGrainChannels(octaves) {
  const grain = equalizeValues(createBlurredNoise(octaves));
  return [grain, grain, grain];
}

/** Blue is the grain. A brush adds red minus blue to coverage, and green minus blue to deposit. */
function createWashChannels() {
  const limitNoise = (value) => clamp(value / NOISE_LIMIT, -1, 1);
  const waviness = createBlurredNoise(WAVINESS_OCTAVES).map(
    (value) => WAVINESS_AMPLITUDE * limitNoise(value),
  );
  const blue = createBlurredNoise(WASH_GRAIN_OCTAVES).map(
    (value, index) =>
      MEAN_WASH_GRAIN +
      WASH_GRAIN_AMPLITUDE * limitNoise(value) -
      WAVINESS_COMPENSATION * waviness[index],
  );
  const red = blue.map((value, index) => value + waviness[index]);
  const green = createBlurredNoise(WETNESS_OCTAVES).map(
    (value, index) => blue[index] - MAX_DRYNESS * getFraction(WET_THRESHOLD, DRY_THRESHOLD, value),
  );
  return [red, green, blue];
}

function encodeTexture(channels) {
  const bytes = new Uint8Array(TEXEL_COUNT * BYTES_PER_TEXEL).fill(255);
  channels.forEach((values, channelIndex) => {
    values.forEach((value, index) => {
      bytes[index * BYTES_PER_TEXEL + channelIndex] = Math.round(clamp(value, 0, 1) * 255);
    });
  });
  const imageInfo = {
    width: TEXTURE_SIZE,
    height: TEXTURE_SIZE,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Opaque,
  };
  const data = Skia.Data.fromBytes(bytes);
  return Skia.Image.MakeImage(imageInfo, data, TEXTURE_SIZE * BYTES_PER_TEXEL).encodeToBytes();
}

export function main() {
  const channelsByName = {
    fineGrain: createGrainChannels(FINE_GRAIN_OCTAVES),
    coarseGrain: createGrainChannels(COARSE_GRAIN_OCTAVES),
    wash: createWashChannels(),
  };
  for (const [name, channels] of Object.entries(channelsByName)) {
    writeOutputFile(`${OUTPUT_DIRECTORY}/${name}.png`, encodeTexture(channels));
  }
}
