/** Bounds the memory of undo checkpoints. */
import { TILE_SIZE } from '../constants';

const BYTES_PER_PIXEL = 4;
const TILE_BYTE_COUNT = TILE_SIZE * TILE_SIZE * BYTES_PER_PIXEL;

/** Removes checkpoints from the tiles with the most until all fit in `maxByteCount`. */
export function limitUndoMemory(tiles, maxByteCount) {
  const imageCounts = tiles.map((tile) => tile.getUndoImageCount());
  const getByteCount = (countPerTile) =>
    imageCounts.reduce((sum, count) => sum + Math.min(count, countPerTile), 0) * TILE_BYTE_COUNT;
  let maxCountPerTile = Math.max(...imageCounts);
  while (getByteCount(maxCountPerTile) > maxByteCount) maxCountPerTile--;
  for (const tile of tiles) tile.limitUndoImages(maxCountPerTile);
}
