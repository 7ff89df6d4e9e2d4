/** Renders a drawing's strokes to one image, in time slices. */
import { PAGE_SIZE } from '../drawing/constants';
import { throwIfAborted, yieldToEventLoop } from '../scheduling/yieldToEventLoop';
import { SLICE_DURATION_MS, STROKE_LAYER_SIZE } from './constants';
import { PAGE_RECT } from './geometry/rects';
import { createTileLayer } from './tiles/createTileLayer';
import { limitUndoMemory } from './tiles/limitUndoMemory';

/**
 * Resolves to a transparent image of the page, `pixelSize` pixels square, which the caller disposes.
 * `onProgress` receives a fraction from 0 to 1 after each slice.
 */
export async function renderStrokeLayer(
  strokes,
  { pixelSize = STROKE_LAYER_SIZE, onProgress, signal } = {},
) {
  const layer = createTileLayer({ pageRect: PAGE_RECT, pixelsPerUnit: pixelSize / PAGE_SIZE });
  try {
    layer.setStrokes(strokes);
    while (true) {
      throwIfAborted(signal);
      layer.renderUntil(performance.now() + SLICE_DURATION_MS);
      limitUndoMemory(layer.tiles, 0);
      onProgress?.(layer.getProgress());
      if (layer.isComplete()) return layer.createImage({ width: pixelSize, height: pixelSize });
      await yieldToEventLoop();
    }
  } finally {
    layer.dispose();
  }
}
