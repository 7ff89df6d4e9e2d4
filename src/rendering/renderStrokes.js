/** Renders a few strokes to an image at once. A whole drawing belongs in renderStrokeLayer. */
import { createTileLayer } from './tiles/createTileLayer';

/** Returns a transparent image, `width` by `height` pixels from the page's top left corner. */
export function renderStrokes(strokes, { width, height, pixelsPerUnit }) {
  const pageRect = { x: 0, y: 0, width: width / pixelsPerUnit, height: height / pixelsPerUnit };
  const layer = createTileLayer({ pageRect, pixelsPerUnit });
  layer.setStrokes(strokes);
  layer.renderUntil(Infinity);
  const image = layer.createImage({ width, height });
  layer.dispose();
  return image;
}
