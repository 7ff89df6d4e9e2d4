/** The one surface on which a layer renders each of its tile images. */
import { BlendMode, Skia } from '@shopify/react-native-skia';
import { TILE_SIZE } from '../constants';
import { createSurface } from '../renderImage';

const TRANSPARENT = Float32Array.of(0, 0, 0, 0);

/** A `rect` is a tile's rectangle in pixels from the page's top left corner. */
export function createTileSurface() {
  const surface = createSurface(TILE_SIZE, TILE_SIZE);
  const canvas = surface.getCanvas();
  const copyPaint = Skia.Paint();
  copyPaint.setBlendMode(BlendMode.Src);

  /**
   * Returns an image that the caller disposes. `drawContent(canvas)` draws in page pixels and must
   * replace every pixel of the tile.
   */
  function renderTile(rect, drawContent) {
    canvas.save();
    canvas.translate(-rect.x, -rect.y);
    drawContent(canvas);
    canvas.restore();
    return surface.makeImageSnapshot();
  }

  /** Within `renderTile`, replaces the clip with `image` at `position`, or clears it for null. */
  function replacePixels(position, image) {
    if (image) canvas.drawImage(image, position.x, position.y, copyPaint);
    else canvas.clear(TRANSPARENT);
  }

  /** Returns the part of `image`, placed at `position`, that lies under `rect`. */
  function copyImage(rect, image, position) {
    return renderTile(rect, () => replacePixels(position, image));
  }

  function dispose() {
    copyPaint.dispose();
    surface.dispose();
  }

  return { renderTile, replacePixels, copyImage, dispose };
}
