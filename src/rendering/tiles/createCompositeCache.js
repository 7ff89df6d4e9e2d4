/**
 * Merges the paper, the blot and the strokes of each tile into one opaque image, so that a frame
 * only copies tiles: it neither shades the blot nor blends a layer.
 */
import { ClipOp } from '@shopify/react-native-skia';
import { renderBlot } from '../blot/renderBlot';
import { composePage } from '../renderPage';

export function createCompositeCache({ grid, surface }) {
  /** Maps a tile to `{ blotImage, strokeImage, image }`; the layer owns `strokeImage`. */
  const entriesByTile = new Map();

  const isReady = () => entriesByTile.size === grid.tiles.length;

  function clearImages() {
    for (const { blotImage, image } of entriesByTile.values()) {
      blotImage.dispose();
      image.dispose();
    }
    entriesByTile.clear();
  }

  /**
   * Returns the tile's composite, which the cache owns. `change` optionally gives the `dirtyRect`
   * in which `strokeImage` differs from a `previousImage`.
   */
  function getImage(tile, page, strokeImage, change) {
    const { rect } = tile;
    const entry = entriesByTile.get(tile);
    if (entry.image && entry.strokeImage === strokeImage) return entry.image;
    const image = surface.renderTile(rect, (canvas) => {
      if (change && change.previousImage === entry.strokeImage) {
        surface.replacePixels(rect, entry.image);
        canvas.clipRect(change.dirtyRect, ClipOp.Intersect, false);
      }
      composePage(canvas, page, {
        drawBlot: () => canvas.drawImage(entry.blotImage, rect.x, rect.y),
        drawStrokes: () => strokeImage && canvas.drawImage(strokeImage, rect.x, rect.y),
      });
    });
    entry.image?.dispose();
    Object.assign(entry, { image, strokeImage });
    return image;
  }

  function renderBlotTile({ rect }, page) {
    return surface.renderTile(rect, (canvas) => {
      surface.replacePixels(rect, null);
      canvas.scale(grid.pixelsPerUnit, grid.pixelsPerUnit);
      renderBlot(canvas, page);
    });
  }

  /** Adds tiles until none is missing or `performance.now()` reaches `deadlineMs`. */
  function renderUntil(page, deadlineMs) {
    for (const tile of grid.tiles.slice(entriesByTile.size)) {
      const blotImage = renderBlotTile(tile, page);
      entriesByTile.set(tile, { blotImage, strokeImage: null, image: null });
      getImage(tile, page, tile.getDisplayedImage());
      if (performance.now() >= deadlineMs) return;
    }
  }

  return { isReady, getImage, renderUntil, clearImages };
}
