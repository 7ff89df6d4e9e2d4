/** Draws a grid's tile images as one continuous picture. */
import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { TILE_SIZE } from '../constants';

const SOURCE_RECT = { x: 0, y: 0, width: TILE_SIZE, height: TILE_SIZE };

/** `canvas` is in page units. `getImage(tile)` returns null for a blank tile. */
export function drawTiles(canvas, { tiles, pixelsPerUnit }, getImage, blendMode) {
  const paint = Skia.Paint();
  // Without antialiasing, tiles meet with no seam at any zoom.
  paint.setAntiAlias(false);
  paint.setBlendMode(blendMode);
  canvas.save();
  canvas.scale(1 / pixelsPerUnit, 1 / pixelsPerUnit);
  for (const tile of tiles) {
    const image = getImage(tile);
    if (!image) continue;
    canvas.drawImageRectOptions(
      image,
      SOURCE_RECT,
      tile.rect,
      FilterMode.Linear,
      MipmapMode.None,
      paint,
    );
  }
  canvas.restore();
  paint.dispose();
}
