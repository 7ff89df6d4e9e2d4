/**
 * Merges the paper, the blot and the strokes of each tile into one opaque image, so that a frame
 * only copies tiles: it neither shades the blot nor blends a layer.
 */
import { getBlotSeed } from '../../blot/blotReference';
import { renderBlot } from '../blot/renderBlot';
import { composePage } from '../renderPage';

/** Returns a string that changes whenever the page's blot looks different. */
export function getBlotKey(page) {
  const { rotationDeg, flipH, flipV, blotStyle, blotLayer } = page;
  return JSON.stringify([getBlotSeed(page), rotationDeg, flipH, flipV, blotStyle, blotLayer]);
}

export function createCompositeCache({ grid, painter }) {
  /** Maps a tile to `{ blotImage, strokeImage, image }`; the layer owns `strokeImage`. */
  const entriesByTile = new Map();

  const isReady = () => entriesByTile.size === grid.tiles.length;

  function clear() {
    for (const { blotImage, image } of entriesByTile.values()) {
      blotImage.dispose();
      image.dispose();
    }
    entriesByTile.clear();
  }

  /** Returns the tile's composite, which the cache owns. */
  function getImage(tile, page, strokeImage) {
    const entry = entriesByTile.get(tile);
    if (!entry.image || entry.strokeImage !== strokeImage) {
      const { rect } = tile;
      entry.image?.dispose();
      entry.strokeImage = strokeImage;
      entry.image = painter.renderTile(rect, (canvas) =>
        composePage(canvas, page, {
          drawBlot: () => canvas.drawImage(entry.blotImage, rect.x, rect.y),
          drawStrokes: () => strokeImage && canvas.drawImage(strokeImage, rect.x, rect.y),
        }),
      );
    }
    return entry.image;
  }

  /** Adds tiles until none is missing or `performance.now()` reaches `deadlineMs`. */
  function renderUntil(page, deadlineMs) {
    for (const tile of grid.tiles.slice(entriesByTile.size)) {
      const blotImage = painter.renderPageContent(tile.rect, (canvas) => renderBlot(canvas, page));
      entriesByTile.set(tile, { blotImage, strokeImage: null, image: null });
      getImage(tile, page, tile.getDisplayedImage());
      if (performance.now() >= deadlineMs) return;
    }
  }

  return { isReady, getImage, renderUntil, clear };
}
