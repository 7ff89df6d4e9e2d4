/** Rasterizes strokes one tile at a time: meshes into a coverage mask, then the mask into colour. */
import { BlendMode, ClipOp, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import QuickLRU from 'quick-lru';
import { BRUSHES } from '../brushes';
import { drawBrushTexture } from '../brushTextures';
import { TILE_SIZE } from '../constants';
import { createSurface } from '../renderImage';
import { createBrushPaint } from './createBrushPaint';
import { createFootprintPath } from './createFootprintPath';

const TILE_IMAGE_RECT = { x: 0, y: 0, width: TILE_SIZE, height: TILE_SIZE };
const TRANSPARENT = Float32Array.of(0, 0, 0, 0);
const EMPTY_MASK_COLOUR = Float32Array.of(0, 0, 0, 1);
/** QuickLRU holds up to twice this: the three textures of a whole page layer, 14 MB. */
const TEXTURE_CACHE_SIZE = 54;

function createBlendPaint(blendMode, alpha) {
  const paint = Skia.Paint();
  // Without antialiasing, tiles meet with no seam at any zoom.
  paint.setAntiAlias(false);
  paint.setBlendMode(blendMode);
  paint.setAlphaf(alpha);
  return paint;
}

/**
 * The caller disposes every image that a method returns. A null image is read as blank.
 * `rect` is the tile's rectangle in pixels from the page's top left corner.
 */
export function createTilePainter(pixelsPerUnit) {
  const surface = createSurface(TILE_SIZE, TILE_SIZE);
  const canvas = surface.getCanvas();
  const copyPaint = createBlendPaint(BlendMode.Src, 1);
  // Lighten keeps the larger value, so overlapping parts of one stroke never add up.
  const meshPaint = createBlendPaint(BlendMode.Lighten, 1);
  const averagingPaint = createBlendPaint(BlendMode.SrcOver, 0.5);
  const textureImages = new QuickLRU({
    maxSize: TEXTURE_CACHE_SIZE,
    onEviction: (key, image) => image.dispose(),
  });

  /** `drawContent(canvas)` draws in page pixels, and must replace every pixel of the tile. */
  function renderTile(rect, drawContent) {
    canvas.save();
    canvas.translate(-rect.x, -rect.y);
    drawContent(canvas);
    canvas.restore();
    return surface.makeImageSnapshot();
  }

  function replacePixels(rect, image, blankColour = TRANSPARENT) {
    if (image) canvas.drawImage(image, rect.x, rect.y, copyPaint);
    else canvas.clear(blankColour);
  }

  /** Returns the part of `image`, whose top left corner is at `origin`, that lies under `rect`. */
  function copyImage(rect, image, origin) {
    return renderTile(rect, () => replacePixels(origin, image));
  }

  /** `drawContent(canvas)` draws in page units on a transparent tile. */
  function renderPageContent(rect, drawContent) {
    return renderTile(rect, () => {
      canvas.clear(TRANSPARENT);
      canvas.scale(pixelsPerUnit, pixelsPerUnit);
      drawContent(canvas);
    });
  }

  /** Returns `maskImage` with `meshes` added. */
  function renderMask(rect, maskImage, meshes) {
    return renderTile(rect, () => {
      replacePixels(rect, maskImage, EMPTY_MASK_COLOUR);
      canvas.scale(pixelsPerUnit, pixelsPerUnit);
      // Dst selects the vertex colours and ignores the paint's.
      for (const mesh of meshes) canvas.drawVertices(mesh, BlendMode.Dst, meshPaint);
    });
  }

  function addTexture(rect, maskImage, textureName) {
    const key = `${textureName}:${rect.x}:${rect.y}`;
    if (!textureImages.has(key)) {
      textureImages.set(
        key,
        renderTile(rect, () => drawBrushTexture(canvas, textureName, rect, pixelsPerUnit)),
      );
    }
    return renderTile(rect, () => {
      replacePixels(rect, maskImage);
      canvas.drawImage(textureImages.get(key), rect.x, rect.y, averagingPaint);
    });
  }

  /**
   * Near `spans`, returns `stroke` shaded through `maskImage` over `backdropImage`. The other
   * pixels come from `previousImage`.
   */
  function renderStroke(rect, { stroke, spans, maskImage, backdropImage, previousImage }) {
    const { texture } = BRUSHES[stroke.tool];
    const texturedMask = texture ? addTexture(rect, maskImage, texture) : null;
    const footprint = createFootprintPath(spans, pixelsPerUnit);
    const paint = createBrushPaint(stroke, pixelsPerUnit);
    const image = renderTile(rect, () => {
      replacePixels(rect, previousImage);
      canvas.clipPath(footprint, ClipOp.Intersect, false);
      if (backdropImage !== previousImage) replacePixels(rect, backdropImage);
      canvas.drawImage(texturedMask ?? maskImage, rect.x, rect.y, paint);
    });
    for (const resource of [texturedMask, footprint, paint]) resource?.dispose();
    return image;
  }

  /** Draws `getImage(tile)` for each tile on `targetCanvas`, which is in page units. */
  function drawTiles(targetCanvas, { tiles, getImage, blendMode }) {
    const paint = createBlendPaint(blendMode, 1);
    targetCanvas.save();
    targetCanvas.scale(1 / pixelsPerUnit, 1 / pixelsPerUnit);
    for (const tile of tiles) {
      const image = getImage(tile);
      if (image)
        targetCanvas.drawImageRectOptions(
          image,
          TILE_IMAGE_RECT,
          tile.rect,
          FilterMode.Linear,
          MipmapMode.None,
          paint,
        );
    }
    targetCanvas.restore();
    paint.dispose();
  }

  function dispose() {
    for (const image of textureImages.values()) image.dispose();
    for (const resource of [surface, copyPaint, meshPaint, averagingPaint]) resource.dispose();
  }

  return { renderTile, renderPageContent, copyImage, renderMask, renderStroke, drawTiles, dispose };
}
