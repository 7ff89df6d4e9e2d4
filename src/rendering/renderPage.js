/** Composes a page for the Canvas, thumbnails, Replay and every export. */
import { ClipOp, MipmapMode, Skia } from '@shopify/react-native-skia';
import { PAGE_SIZE, PAPER_COLOUR } from '../drawing/constants';
import { renderBlot } from './blot/renderBlot';
import { drawScaledImage } from './drawScaledImage';
import { PAGE_RECT } from './geometry/rects';
import { renderImage } from './renderImage';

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

/**
 * Draws in page units. `strokeLayer` is an image of any size that covers the page, or null for the
 * bare blot.
 */
export function renderPage(canvas, { page, strokeLayer }) {
  canvas.save();
  canvas.clipRect(PAGE_RECT, ClipOp.Intersect, false);
  composePage(canvas, page, {
    drawBlot: () => renderBlot(canvas, page),
    drawStrokes: () =>
      strokeLayer && drawScaledImage(canvas, strokeLayer, PAGE_RECT, MipmapMode.Nearest),
  });
  canvas.restore();
}

/** Returns `renderPage`'s output as an image `pixelSize` square, which the caller disposes. */
export function renderPageImage({ page, strokeLayer }, pixelSize) {
  return renderImage({ width: pixelSize, height: pixelSize }, (canvas) => {
    canvas.scale(pixelSize / PAGE_SIZE, pixelSize / PAGE_SIZE);
    renderPage(canvas, { page, strokeLayer });
  });
}
