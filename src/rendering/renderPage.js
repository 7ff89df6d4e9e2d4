/** Composes a page for the Canvas, thumbnails, Replay and every export. */
import { ClipOp, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { PAPER_COLOUR } from '../drawing/constants';
import { renderBlot } from './blot/renderBlot';
import { PAGE_RECT } from './geometry/rects';

/** Fills the clip with paper, then draws the blot and the strokes in the page's order. */
export function composePage(canvas, page, { drawBlot, drawStrokes }) {
  canvas.drawColor(Skia.Color(PAPER_COLOUR));
  if (page.blotLayer === 'above') {
    drawStrokes();
    drawBlot();
  } else {
    drawBlot();
    drawStrokes();
  }
}

function drawStrokeLayer(canvas, image) {
  const sourceRect = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(image, sourceRect, PAGE_RECT, FilterMode.Linear, MipmapMode.Linear);
}

/**
 * Draws in page units. `strokeLayer` is an image of any size that covers the page, or null for the
 * bare blot.
 */
export function renderPage(canvas, { page, strokeLayer }) {
  canvas.save();
  canvas.clipRect(PAGE_RECT, ClipOp.Intersect, false);
  composePage(canvas, page, {
    drawBlot: () => renderBlot(canvas, page),
    drawStrokes: () => strokeLayer && drawStrokeLayer(canvas, strokeLayer),
  });
  canvas.restore();
}
