/**
 * Writes the repeating noise tiles that the brush shaders sample. Saved drawings are rendered from
 * them, so changing a value here changes how every drawing looks.
 * Usage: npm run script dev/scripts/writeBrushTextures.js
 */
import { writeFileSync } from 'node:fs';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { createRandom } from '../../src/blot/random/createRandom';
import { getFraction } from '../../src/drawing/interpolation';

const OUTPUT_DIRECTORY = 'assets/textures';
const TEXTURE_SIZE = 512;
const TEXEL_COUNT = TEXTURE_SIZE * TEXTURE_SIZE;
const BYTES_PER_TEXEL = 4;

/** Spreads values evenly over 0-1, so that a threshold at `t` covers the fraction `t` of the paper. */
function equalizeValues(values) {
  const sortedIndices = [...values.keys()].sort((first, second) => values[first] - values[second]);
  const ranks = new Float64Array(values.length);
  sortedIndices.forEach((index, rank) => {
    ranks[index] = rank / (values.length - 1);
  });
  return ranks;
}

/** Maps `min` to 0 and `max` to 1; both are in standard deviations. */
const createRangeMapper = (min, max) => (values) =>
  values.map((value) => getFraction(min, max, value));

// One entry for each of red, green and blue. An octave is [sigmaX, sigmaY, weight], in texels.
const CHANNELS_BY_TEXTURE = {
  paperGrain: [
    {
      name: 'fine grain',
      octaves: [
        [0.7, 1, 1],
        [1.8, 2.4, 0.4],
        [6, 6, 0.12],
      ],
      mapValues: equalizeValues,
    },
    {
      name: 'coarse grain',
      octaves: [
        [0.8, 0.8, 0.5],
        [1.5, 2.6, 1],
        [5, 6, 0.28],
      ],
      mapValues: equalizeValues,
    },
    {
      name: 'granulation',
      octaves: [
        [1, 1, 0.7],
        [2.2, 2.2, 1],
        [5, 5, 0.55],
      ],
      mapValues: createRangeMapper(-2.6, 2.6),
    },
  ],
  washNoise: [
    {
      name: 'outline',
      octaves: [
        [2.5, 2.5, 0.3],
        [9, 9, 1],
      ],
      mapValues: createRangeMapper(-2.8, 2.8),
    },
    {
      name: 'density',
      octaves: [
        [3, 3, 0.16],
        [9, 9, 0.4],
        [28, 28, 1],
      ],
      mapValues: createRangeMapper(-2.2, 2.2),
    },
    {
      name: 'wetness',
      octaves: [
        [1.5, 1.5, 0.14],
        [4, 4, 0.25],
        [15, 15, 1],
      ],
      mapValues: createRangeMapper(0.1, 1.7),
    },
  ],
};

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
function createChannel({ name, octaves, mapValues }) {
  const random = createRandom(name);
  const sums = new Float64Array(TEXEL_COUNT);
  for (const [sigmaX, sigmaY, weight] of octaves) {
    const whiteNoise = sums.map(() => random.nextFraction());
    const noise = standardizeValues(blurAndTranspose(blurAndTranspose(whiteNoise, sigmaX), sigmaY));
    noise.forEach((value, index) => {
      sums[index] += value * weight;
    });
  }
  return mapValues(standardizeValues(sums));
}

function encodeTexture(channels) {
  const bytes = new Uint8Array(TEXEL_COUNT * BYTES_PER_TEXEL).fill(255);
  channels.map(createChannel).forEach((values, channelIndex) => {
    values.forEach((value, index) => {
      bytes[index * BYTES_PER_TEXEL + channelIndex] = Math.round(value * 255);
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
  for (const [name, channels] of Object.entries(CHANNELS_BY_TEXTURE)) {
    const filePath = `${OUTPUT_DIRECTORY}/${name}.png`;
    writeFileSync(filePath, encodeTexture(channels));
    console.log(`Wrote ${filePath}`);
  }
}
