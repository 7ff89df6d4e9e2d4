/** Measures blots independently of the generator's own checks, for tests and the survey script. */
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { polygonArea, polygonHull } from 'd3-polygon';
import { PAGE_CENTRE, PAGE_SIZE } from '../src/drawing/constants';
import { createBlotPath } from '../src/rendering/blot/createBlotPath';
import { renderImage } from '../src/rendering/renderImage';

const MASK_SIZE = { width: 64, height: 64 };
const BITS_PER_WORD = 32;

function renderAlphas(contours) {
  const path = createBlotPath(contours);
  const paint = Skia.Paint();
  const image = renderImage(MASK_SIZE, (canvas) => {
    canvas.scale(MASK_SIZE.width / PAGE_SIZE, MASK_SIZE.height / PAGE_SIZE);
    canvas.drawPath(path, paint);
  });
  const pixels = image.readPixels(0, 0, {
    ...MASK_SIZE,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  [path, paint, image].forEach((resource) => resource.dispose());
  return pixels.filter((_, index) => index % 4 === 3);
}

function createBitMask(alphas) {
  const mask = new Int32Array(alphas.length / BITS_PER_WORD);
  alphas.forEach((alpha, index) => {
    if (alpha >= 128) mask[Math.floor(index / BITS_PER_WORD)] |= 1 << (index % BITS_PER_WORD);
  });
  return mask;
}

/** Returns `{ radius, coverage, solidity, mask }`. `mask` has one bit a pixel at 64×64. */
export function measureBlot(contours) {
  const alphas = renderAlphas(contours);
  const polygons = contours.map((contour) => contour.map(({ x, y }) => [x, y]));
  const areas = polygons.map((polygon) => Math.abs(polygonArea(polygon)));
  const largestArea = Math.max(...areas);
  const squaredRadii = contours
    .flat()
    .map(({ x, y }) => (x - PAGE_CENTRE) ** 2 + (y - PAGE_CENTRE) ** 2);
  return {
    radius: Math.sqrt(Math.max(...squaredRadii)),
    coverage: alphas.reduce((sum, alpha) => sum + alpha, 0) / (255 * alphas.length),
    solidity: largestArea / polygonArea(polygonHull(polygons[areas.indexOf(largestArea)])),
    mask: createBitMask(alphas),
  };
}

/** Population count, summing bits in pairs, then nibbles, then bytes. */
function countBits(word) {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return (((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f) * 0x01010101) >>> 24;
}

/** Returns the intersection over union of two masks from `measureBlot`. */
function computeOverlap(firstMask, secondMask) {
  let intersectionCount = 0;
  let unionCount = 0;
  for (let index = 0; index < firstMask.length; index++) {
    intersectionCount += countBits(firstMask[index] & secondMask[index]);
    unionCount += countBits(firstMask[index] | secondMask[index]);
  }
  return intersectionCount / unionCount;
}

/** Returns each mask's greatest overlap with any other that shares a run of `runLength` with it. */
export function computeMaxOverlaps(masks, runLength) {
  const maxOverlaps = masks.map(() => 0);
  masks.forEach((mask, index) => {
    for (let otherIndex = Math.max(0, index - runLength + 1); otherIndex < index; otherIndex++) {
      const overlap = computeOverlap(mask, masks[otherIndex]);
      if (overlap > maxOverlaps[index]) maxOverlaps[index] = overlap;
      if (overlap > maxOverlaps[otherIndex]) maxOverlaps[otherIndex] = overlap;
    }
  });
  return maxOverlaps;
}
