/** Rasterizes strokes one tile at a time: meshes into a coverage mask, then the mask into colour. */
import { BlendMode, ClipOp, Skia } from '@shopify/react-native-skia';
import { createBrushPaint } from '../brushShaders';
import { createSurface } from '../renderImage';

/**
 * Side of a tile in pixels. A smaller tile is cheaper to copy, upload and redraw, but every frame
 * records one command for each tile.
 */
export const TILE_SIZE = 180;

const TRANSPARENT = Float32Array.of(0, 0, 0, 0);

/**
 * Every method returns a new image that the caller disposes, and reads a null image as transparent.
 * Rectangles are in pixels from the page's top left corner.
 */
export function createTilePainter(pixelsPerUnit) {
  const surface = createSurface(TILE_SIZE, TILE_SIZE);
  const canvas = surface.getCanvas();
  const copyPaint = Skia.Paint();
  copyPaint.setBlendMode(BlendMode.Src);
  // Lighten keeps the larger value, so overlapping parts of one stroke never add up.
  const meshPaint = Skia.Paint();
  meshPaint.setBlendMode(BlendMode.Lighten);

  function replacePixels(image) {
    if (image) canvas.drawImage(image, 0, 0, copyPaint);
    else canvas.clear(TRANSPARENT);
  }

  function renderTile(initialImage, drawContent) {
    replacePixels(initialImage);
    canvas.save();
    drawContent();
    canvas.restore();
    return surface.makeImageSnapshot();
  }

  function clipToRects(rects, tileRect) {
    const builder = Skia.PathBuilder.Make();
    for (const { x, y, width, height } of rects) {
      builder.addRect({ x: x - tileRect.x, y: y - tileRect.y, width, height });
    }
    const path = builder.detach();
    canvas.clipPath(path, ClipOp.Intersect, false);
    path.dispose();
    builder.dispose();
  }

  function copyImage(image) {
    replacePixels(image);
    return surface.makeImageSnapshot();
  }

  /** Returns the part of `layerImage` that lies under `tileRect`. */
  function cropImage(tileRect, layerImage) {
    return renderTile(null, () =>
      canvas.drawImage(layerImage, -tileRect.x, -tileRect.y, copyPaint),
    );
  }

  /** Returns `maskImage` with `meshes` added. */
  function renderMask(tileRect, maskImage, meshes) {
    return renderTile(maskImage, () => {
      canvas.translate(-tileRect.x, -tileRect.y);
      canvas.scale(pixelsPerUnit, pixelsPerUnit);
      // Dst selects the vertex colours and ignores the paint's.
      for (const mesh of meshes) canvas.drawVertices(mesh, BlendMode.Dst, meshPaint);
    });
  }

  /**
   * Inside `dirtyRects`, returns `stroke` shaded through `maskImage` over `backdropImage`. The other
   * pixels come from `previousImage`.
   */
  function renderStroke(tileRect, { stroke, maskImage, dirtyRects, backdropImage, previousImage }) {
    return renderTile(previousImage, () => {
      clipToRects(dirtyRects, tileRect);
      if (backdropImage !== previousImage) replacePixels(backdropImage);
      const paint = createBrushPaint(stroke, { maskImage, maskOrigin: tileRect, pixelsPerUnit });
      canvas.drawPaint(paint);
      paint.dispose();
    });
  }

  function dispose() {
    for (const resource of [surface, copyPaint, meshPaint]) resource.dispose();
  }

  return { copyImage, cropImage, renderMask, renderStroke, dispose };
}
