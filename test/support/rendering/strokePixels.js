/** Strokes for rendering tests, and measurements of their pixels. */
import { DEFAULT_TOOL_SIZES, TOOLS } from '../../../src/drawing/tools';
import { renderStrokes } from '../../../src/rendering/renderStrokes';
import { readBitmap } from './bitmaps';

export const MARKING_TOOLS = TOOLS.filter((tool) => tool !== 'eraser');

/** `positions` are `[x, y]` pairs. The size is the tool's default. */
export function createStroke({
  tool,
  positions,
  pressure = 0.6,
  tilt = 0,
  intervalMs = 16,
  ...style
}) {
  const points = positions.map(([x, y], index) => ({
    x,
    y,
    pressure,
    tilt,
    t: index * intervalMs,
  }));
  return { tool, colour: '#c62f2f', size: DEFAULT_TOOL_SIZES[tool], opacity: 1, points, ...style };
}

/** Returns 45 points that loop twice across several tiles, with changing pressure and tilt. */
export function createLoopingStroke({ x = 130, y = 170, ...style }) {
  const positions = Array.from({ length: 45 }, (_, index) => [
    x + 3 * index + 45 * Math.cos(index / 3),
    y + 45 * Math.sin(index / 3),
  ]);
  const stroke = createStroke({ ...style, positions });
  const points = stroke.points.map((point, index) => ({
    ...point,
    pressure: 0.55 + 0.4 * Math.sin(index / 5),
    tilt: 15 + index,
  }));
  return { ...stroke, points };
}

/** Renders the page's top left 200 units, at one pixel a unit unless `zoom` says otherwise. */
export function renderBitmap(strokes, zoom = 1) {
  return readBitmap(
    renderStrokes(strokes, { width: 200 * zoom, height: 200 * zoom, pixelsPerUnit: zoom }),
  );
}

/** Returns the alphas (0-255) within `rect`, row by row. */
export function getAlphas(bitmap, { x = 0, y = 0, width, height } = bitmap) {
  return Array.from({ length: width * height }, (_, index) => {
    const pixelIndex = (y + Math.floor(index / width)) * bitmap.width + x + (index % width);
    return bitmap.pixels[pixelIndex * 4 + 3];
  });
}

export function getMeanAlpha(bitmap, rect) {
  const alphas = getAlphas(bitmap, rect);
  return alphas.reduce((sum, alpha) => sum + alpha, 0) / alphas.length;
}

export function countMarkedPixels(bitmap, rect) {
  return getAlphas(bitmap, rect).filter((alpha) => alpha > 12).length;
}

/** Returns the largest difference (0-255) in any channel of any pixel. */
export function getMaxDifference({ pixels: firstPixels }, { pixels: secondPixels }) {
  const { abs, max } = Math;
  let maxDifference = 0;
  for (let index = 0; index < firstPixels.length; index++) {
    maxDifference = max(maxDifference, abs(firstPixels[index] - secondPixels[index]));
  }
  return maxDifference;
}
