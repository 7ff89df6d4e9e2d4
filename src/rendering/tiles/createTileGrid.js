/** Covers a rectangle of the page with tiles, and finds the tiles that a stroke crosses. */
import { TILE_SIZE } from '../constants';
import { expandRect, toPixelRect } from '../geometry/rects';
import { EDGE_MARGIN_PX } from './createFootprintPath';
import { createTile } from './createTile';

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

  function findTilesInBounds(bounds) {
    const { x, y, width, height } = expandRect(toPixelRect(bounds, pixelsPerUnit), EDGE_MARGIN_PX);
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

  /** Returns a Map from each tile that `spans` cross to the spans that cross it. */
  function groupSpansByTile(spans) {
    const spansByTile = new Map();
    for (const span of spans) {
      for (const tile of findTilesInBounds(span.bounds)) {
        if (!spansByTile.has(tile)) spansByTile.set(tile, []);
        spansByTile.get(tile).push(span);
      }
    }
    return spansByTile;
  }

  const findTiles = (spans) => [...groupSpansByTile(spans).keys()];

  return { tiles, pixelsPerUnit, groupSpansByTile, findTiles };
}
