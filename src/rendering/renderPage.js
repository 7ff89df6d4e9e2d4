/** Composes a page for the Canvas, thumbnails, Replay and every export. */
import { ClipOp, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { PAPER_COLOUR } from '../drawing/constants';
import { renderBlot } from './blot/renderBlot';
import { PAGE_RECT } from './geometry/rects';

/** Draws the paper, then the blot and `drawStrokeLayer()` in the page's order, in page units. */
export function composePage(canvas, page, drawStrokeLayer) {
  canvas.save();
  canvas.clipRect(PAGE_RECT, ClipOp.Intersect, false);
  canvas.drawColor(Skia.Color(PAPER_COLOUR));
  if (page.blotLayer === 'above') {
    drawStrokeLayer();
    renderBlot(canvas, page);
  } else {
    renderBlot(canvas, page);
    drawStrokeLayer();
  }
  canvas.restore();
}

/** `strokeLayer` is an image of any size that covers the page, or null for the bare blot. */
export function renderPage(canvas, { page, strokeLayer }) {
  composePage(canvas, page, () => {
    if (!strokeLayer) return;
    const sourceRect = { x: 0, y: 0, width: strokeLayer.width(), height: strokeLayer.height() };
    canvas.drawImageRectOptions(
      strokeLayer,
      sourceRect,
      PAGE_RECT,
      FilterMode.Linear,
      MipmapMode.Linear,
    );
  });
}
