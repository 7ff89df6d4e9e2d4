/** Draws a page's blot as ink, without the paper under it. */
import { PaintStyle, Skia, StrokeJoin } from '@shopify/react-native-skia';
import QuickLRU from 'quick-lru';
import { getBlotSeed } from '../../blot/blotReference';
import { generateBlot } from '../../blot/generateBlot';
import { PAGE_CENTRE } from '../../drawing/constants';
import { createBlotPath } from './createBlotPath';
import { createInkColourFilter } from './createInkColourFilter';
import { createLightnessShader } from './createLightnessShader';

/** In page units. */
const OUTLINE_WIDTH = 4;
/** Relative to the style's opacity. */
const FAINT_OPACITY_RATIO = 0.26;

// Each entry holds about 1 MB. A recorded picture keeps its own references, so eviction is safe.
const resourceCache = new QuickLRU({
  maxSize: 4,
  onEviction(seed, { path, shader }) {
    path.dispose();
    shader.dispose();
  },
});

function getBlotResources(seed) {
  if (!resourceCache.has(seed)) {
    const path = createBlotPath(generateBlot(seed).contours);
    resourceCache.set(seed, { path, shader: createLightnessShader(path, seed) });
  }
  return resourceCache.get(seed);
}

function createInkPaint(shader, { colour, opacity, mode }) {
  const paint = Skia.Paint();
  const colourFilter = createInkColourFilter(colour);
  paint.setShader(shader);
  paint.setColorFilter(colourFilter);
  colourFilter.dispose();
  paint.setAlphaf(mode === 'faint' ? opacity * FAINT_OPACITY_RATIO : opacity);
  if (mode === 'outline') {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(OUTLINE_WIDTH);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  return paint;
}

/** `canvas` is in page units. `page` is a drawing or its summary. Needs `loadBlotAssets()`. */
export function renderBlot(canvas, page) {
  const { path, shader } = getBlotResources(getBlotSeed(page));
  const paint = createInkPaint(shader, page.blotStyle);

  canvas.save();
  canvas.translate(PAGE_CENTRE, PAGE_CENTRE);
  canvas.rotate(page.rotationDeg, 0, 0);
  canvas.scale(page.flipH ? -1 : 1, page.flipV ? -1 : 1);
  canvas.translate(-PAGE_CENTRE, -PAGE_CENTRE);
  canvas.drawPath(path, paint);
  canvas.restore();
  paint.dispose();
}
