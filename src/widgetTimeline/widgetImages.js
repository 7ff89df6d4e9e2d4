/** Renders the square page images that the widgets show. The caller disposes each image. */
import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { PAGE_SIZE } from '../drawing/constants';
import { DEFAULT_BLOT_SETTINGS } from '../drawing/createDrawing';
import { renderImage } from '../rendering/renderImage';
import { renderPage } from '../rendering/renderPage';

/** In pixels: three for each point of the page in a widget. WidgetKit refuses large images. */
export const WIDGET_IMAGE_SIZE = 420;

const IMAGE_DIMENSIONS = { width: WIDGET_IMAGE_SIZE, height: WIDGET_IMAGE_SIZE };

export function renderBlotImage(blotNumber) {
  return renderImage(IMAGE_DIMENSIONS, (canvas) => {
    canvas.scale(WIDGET_IMAGE_SIZE / PAGE_SIZE, WIDGET_IMAGE_SIZE / PAGE_SIZE);
    renderPage(canvas, { page: { ...DEFAULT_BLOT_SETTINGS, blotNumber }, strokeLayer: null });
  });
}

export function resizeThumbnail(thumbnail) {
  return renderImage(IMAGE_DIMENSIONS, (canvas) => {
    canvas.drawImageRectOptions(
      thumbnail,
      Skia.XYWHRect(0, 0, thumbnail.width(), thumbnail.height()),
      Skia.XYWHRect(0, 0, WIDGET_IMAGE_SIZE, WIDGET_IMAGE_SIZE),
      FilterMode.Linear,
      MipmapMode.Linear,
    );
  });
}
