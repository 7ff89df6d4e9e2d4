/** Rasterizes strokes one tile at a time: meshes into a coverage mask, then the mask into colour. */
import { BlendMode, ClipOp, Skia } from '@shopify/react-native-skia';
import QuickLRU from 'quick-lru';
import { BRUSHES } from '../brushes';
import { drawBrushTexture } from '../brushTextures';
import { TILE_SIZE } from '../constants';
import { hasSameStyle } from './compareStrokes';
import { createBrushPaint } from './createBrushPaint';

const EMPTY_MASK_COLOUR = Float32Array.of(0, 0, 0, 1);
/** A narrower stroke covers too little of a tile to justify sampling the tile's whole texture. */
const MIN_CACHED_TEXTURE_SIZE_PX = TILE_SIZE / 3;
/** In tiles. QuickLRU holds up to twice this many, 14 MB. */
const TEXTURE_CACHE_SIZE = 54;

/** The caller disposes every image that a method returns. A null image is read as blank. */
export function createStrokePainter({ renderTile, replacePixels }, pixelsPerUnit) {
  // Lighten keeps the larger value, so overlapping parts of one stroke never add up.
  const meshPaint = Skia.Paint();
  meshPaint.setBlendMode(BlendMode.Lighten);
  const averagingPaint = Skia.Paint();
  averagingPaint.setAlphaf(0.5);
  const textureImages = new QuickLRU({
    maxSize: TEXTURE_CACHE_SIZE,
    onEviction: (key, image) => image.dispose(),
  });
  let cachedBrush = null;

  function getBrushPaint(stroke) {
    if (!cachedBrush || !hasSameStyle(cachedBrush.stroke, stroke)) {
      cachedBrush?.paint.dispose();
      cachedBrush = { stroke, paint: createBrushPaint(stroke, pixelsPerUnit) };
    }
    return cachedBrush.paint;
  }

  /** Returns `maskImage` with `meshes` added inside `clipRect`. */
  function renderMask(rect, maskImage, meshes, clipRect = rect) {
    return renderTile(rect, (canvas) => {
      if (maskImage) replacePixels(rect, maskImage);
      else canvas.clear(EMPTY_MASK_COLOUR);
      canvas.clipRect(clipRect, ClipOp.Intersect, false);
      canvas.scale(pixelsPerUnit, pixelsPerUnit);
      // Dst selects the vertex colours and ignores the paint's.
      for (const mesh of meshes) canvas.drawVertices(mesh, BlendMode.Dst, meshPaint);
    });
  }

  function renderTexture(rect, textureName, clipPath) {
    return renderTile(rect, (canvas) => {
      if (clipPath) canvas.clipPath(clipPath, ClipOp.Intersect, false);
      drawBrushTexture(canvas, textureName, rect, pixelsPerUnit);
    });
  }

  function getCachedTexture(rect, textureName) {
    const key = `${textureName}:${rect.x}:${rect.y}`;
    if (!textureImages.has(key)) textureImages.set(key, renderTexture(rect, textureName));
    return textureImages.get(key);
  }

  /** The returned image is valid only inside `footprint`. */
  function addTexture(rect, maskImage, { tool, size }, footprint) {
    const { texture } = BRUSHES[tool];
    const usesCache = size * pixelsPerUnit >= MIN_CACHED_TEXTURE_SIZE_PX;
    const textureImage = usesCache
      ? getCachedTexture(rect, texture)
      : renderTexture(rect, texture, footprint);
    const image = renderTile(rect, (canvas) => {
      replacePixels(rect, maskImage);
      canvas.drawImage(textureImage, rect.x, rect.y, averagingPaint);
    });
    if (!usesCache) textureImage.dispose();
    return image;
  }

  /**
   * Inside the `footprint` path, returns `stroke` shaded through `maskImage` over `backdropImage`.
   * The other pixels come from `previousImage`.
   */
  function renderStroke(rect, { stroke, footprint, maskImage, backdropImage, previousImage }) {
    const { texture } = BRUSHES[stroke.tool];
    const texturedMask = texture ? addTexture(rect, maskImage, stroke, footprint) : null;
    const image = renderTile(rect, (canvas) => {
      replacePixels(rect, previousImage);
      canvas.clipPath(footprint, ClipOp.Intersect, false);
      if (backdropImage !== previousImage) replacePixels(rect, backdropImage);
      canvas.drawImage(texturedMask ?? maskImage, rect.x, rect.y, getBrushPaint(stroke));
    });
    texturedMask?.dispose();
    return image;
  }

  function dispose() {
    for (const image of textureImages.values()) image.dispose();
    for (const paint of [meshPaint, averagingPaint, cachedBrush?.paint]) paint?.dispose();
  }

  return { renderMask, renderStroke, dispose };
}
