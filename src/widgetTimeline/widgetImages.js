/** Renders the square page images that the widgets show. The caller disposes each image. */
import { MipmapMode } from '@shopify/react-native-skia';
import { DEFAULT_BLOT_SETTINGS } from '../drawing/createDrawing';
import { drawScaledImage } from '../rendering/drawScaledImage';
import { renderImage } from '../rendering/renderImage';
import { renderPageImage } from '../rendering/renderPage';

/** In pixels: three for each dp of the page in a widget. WidgetKit refuses large images. */
export const WIDGET_IMAGE_SIZE = 420;

const IMAGE_RECT = { x: 0, y: 0, width: WIDGET_IMAGE_SIZE, height: WIDGET_IMAGE_SIZE };

export function renderBlotImage(blotNumber) {
  const page = { ...DEFAULT_BLOT_SETTINGS, blotNumber };
  return renderPageImage({ page, strokeLayer: null }, WIDGET_IMAGE_SIZE);
}

export function resizeThumbnail(thumbnail) {
  return renderImage(IMAGE_RECT, (canvas) =>
    drawScaledImage(canvas, thumbnail, IMAGE_RECT, MipmapMode.Linear),
  );
}
