/** Renders a changing drawing incrementally, as pictures, for the Canvas and Replay. */
import { AlphaType, ColorType } from '@shopify/react-native-skia';
import { colord } from 'colord';
import { PAGE_SIZE } from '../drawing/constants';
import { getBlotKey } from '../drawing/getBlotKey';
import { clamp } from '../drawing/interpolation';
import { roundProgress } from '../scheduling/roundProgress';
import { SLICE_DURATION_MS, STROKE_LAYER_SIZE } from './constants';
import { recordPicture } from './recordPicture';
import { renderImage } from './renderImage';
import { createLayerStack } from './tiles/createLayerStack';

/** A blot that has not changed for this long is no longer being dragged, and is worth caching. */
const BLOT_DEBOUNCE_MS = 150;
const SINGLE_PIXEL = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
};

/**
 * `onPicture(picture)` receives the whole page in page units, and must dispose it.
 * `onProgress(fraction)` reports on a first drawing that takes several slices, and ends with null.
 */
export function createCanvasRenderer({ onPicture, onProgress }) {
  const layers = createLayerStack();
  let page = null;
  let sliceTimeoutId = null;
  let isInitialRender = true;
  let reportedProgress = null;

  function drawPage(canvas) {
    layers.drawPage(canvas, page);
  }

  /** Returns the rendered fraction of the strokes, rounded down to a step; null when complete. */
  function getProgress() {
    const fraction = layers.getPageLayer().getProgress();
    return fraction < 1 ? roundProgress(fraction) : null;
  }

  function reportProgress() {
    const progress = getProgress();
    isInitialRender = progress !== null;
    if (progress !== reportedProgress) onProgress?.(progress);
    reportedProgress = progress;
  }

  function scheduleSlice() {
    if (sliceTimeoutId === null && layers.hasPendingWork())
      sliceTimeoutId = setTimeout(renderSlice, 0);
  }

  function publishPage() {
    if (!page) return;
    onPicture(recordPicture(drawPage));
    if (isInitialRender) reportProgress();
    scheduleSlice();
  }

  function renderSlice() {
    sliceTimeoutId = null;
    const deadlineMs = performance.now() + SLICE_DURATION_MS;
    const hasChanged =
      layers.renderDisplayedLayers(deadlineMs) || layers.renderIdleWork(page, deadlineMs);
    // Each picture costs tile uploads, so the initial render is shown once for each progress step.
    const isThrottled = isInitialRender && getProgress() === reportedProgress;
    if (hasChanged && !isThrottled) publishPage();
    else scheduleSlice();
  }

  function invalidateBlot() {
    layers.clearComposites();
    clearTimeout(sliceTimeoutId);
    sliceTimeoutId = setTimeout(renderSlice, BLOT_DEBOUNCE_MS);
  }

  /**
   * Compares `drawing.strokes` with the previous ones by identity. Appending the finished live
   * stroke commits it. `strokeLayer`, a cached image of the strokes, is copied on the first call.
   */
  function setDrawing(drawing, { strokeLayer } = {}) {
    layers.setStrokes(drawing.strokes);
    if (strokeLayer && !page) layers.loadImage(strokeLayer);
    if (page && getBlotKey(page) !== getBlotKey(drawing)) invalidateBlot();
    page = drawing;
    layers.renderDisplayedLayers(performance.now() + SLICE_DURATION_MS);
    publishPage();
  }

  /** Shows the stroke in progress; null discards it. */
  function setLiveStroke(stroke) {
    if (stroke === layers.getPageLayer().getLiveStroke()) return;
    layers.setLiveStroke(stroke);
    publishPage();
  }

  /** `viewport` is the visible `{ x, y, width, height }` in page units, and its `pixelsPerUnit`. */
  function setViewport(viewport) {
    layers.setViewport(viewport);
    publishPage();
  }

  /** Returns the page's `#rrggbb` colour at a position in page units. */
  function readColour({ x, y }) {
    const pixelsPerUnit = layers.getPixelsPerUnit();
    const toPixelIndex = (value) =>
      Math.floor(clamp(value * pixelsPerUnit, 0, PAGE_SIZE * pixelsPerUnit - 1));
    const image = renderImage(SINGLE_PIXEL, (canvas) => {
      canvas.translate(-toPixelIndex(x), -toPixelIndex(y));
      canvas.scale(pixelsPerUnit, pixelsPerUnit);
      drawPage(canvas);
    });
    const [r, g, b] = image.readPixels(0, 0, SINGLE_PIXEL);
    image.dispose();
    return colord({ r, g, b }).toHex();
  }

  /** Returns the committed strokes as an image that the caller disposes; null while they render. */
  function snapshotStrokeLayer() {
    const pageLayer = layers.getPageLayer();
    if (!pageLayer.isComplete()) return null;
    return pageLayer.createImage({ width: STROKE_LAYER_SIZE, height: STROKE_LAYER_SIZE });
  }

  function dispose() {
    clearTimeout(sliceTimeoutId);
    layers.dispose();
  }

  return {
    setDrawing,
    setLiveStroke,
    setViewport,
    readColour,
    snapshotStrokeLayer,
    isRendering: layers.hasPendingWork,
    dispose,
  };
}
