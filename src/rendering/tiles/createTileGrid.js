/** Covers a rectangle of the page with tiles, and finds the tiles that a stroke crosses. */
import { expandRect, toPixelRect } from '../geometry/rects';
import { createTile } from './createTile';
import { TILE_SIZE } from './createTilePainter';

const ANTIALIASING_MARGIN_PX = 1;

/** `pageRect` and every `bounds` are in page units. */
export function createTileGrid(pageRect, pixelsPerUnit) {
  const { x: left, y: top } = toPixelRect(pageRect, pixelsPerUnit);
  const right = Math.round((pageRect.x + pageRect.width) * pixelsPerUnit);
  const bottom = Math.round((pageRect.y + pageRect.height) * pixelsPerUnit);
  const columnCount = Math.ceil((right - left) / TILE_SIZE);
  const rowCount = Math.ceil((bottom - top) / TILE_SIZE);
  const tiles = Array.from({ length: columnCount * rowCount }, (_, index) =>
    createTile({
      x: left + (index % columnCount) * TILE_SIZE,
      y: top + Math.floor(index / columnCount) * TILE_SIZE,
      width: TILE_SIZE,
      height: TILE_SIZE,
    }),
  );

  /** Returns the pixels that drawing within `bounds` can change. */
  function getDirtyRect(bounds) {
    return expandRect(toPixelRect(bounds, pixelsPerUnit), ANTIALIASING_MARGIN_PX);
  }

  function findTiles(bounds) {
    const { x, y, width, height } = getDirtyRect(bounds);
    const firstColumn = Math.max(0, Math.floor((x - left) / TILE_SIZE));
    const firstRow = Math.max(0, Math.floor((y - top) / TILE_SIZE));
    const endColumn = Math.min(columnCount, Math.ceil((x + width - left) / TILE_SIZE));
    const endRow = Math.min(rowCount, Math.ceil((y + height - top) / TILE_SIZE));
    const foundTiles = [];
    for (let row = firstRow; row < endRow; row++) {
      for (let column = firstColumn; column < endColumn; column++) {
        foundTiles.push(tiles[row * columnCount + column]);
      }
    }
    return foundTiles;
  }

  /** Returns a Map from each tile that `chunks` cross to the chunks that cross it. */
  function groupChunksByTile(chunks) {
    const chunksByTile = new Map();
    for (const chunk of chunks) {
      for (const tile of findTiles(chunk.bounds)) {
        if (!chunksByTile.has(tile)) chunksByTile.set(tile, []);
        chunksByTile.get(tile).push(chunk);
      }
    }
    return chunksByTile;
  }

  return { tiles, pixelsPerUnit, getDirtyRect, findTiles, groupChunksByTile };
}
