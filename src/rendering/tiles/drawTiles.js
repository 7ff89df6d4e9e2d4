/** Draws a grid's tile images as one continuous picture. */
import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';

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
    const { x, y } = tile.rect;
    // A small page shows the tiles at under half size, where thin lines alias without mipmaps.
    canvas.drawImageOptions(image, x, y, FilterMode.Linear, MipmapMode.Linear, paint);
  }
  canvas.restore();
  paint.dispose();
}
