/** Renders committed strokes into the tiles that lack them, in steps short enough to interrupt. */
import { getStrokeChunks } from '../geometry/strokeChunks';
import { createFootprintPath } from './createFootprintPath';
import { createMeshCache } from './createMeshCache';

/** Splits the mask of a long stroke over several steps. */
const CHUNKS_PER_STEP = 6;

function* renderStrokeOnTile({ grid, painter }, tile, { stroke, chunks, meshCache }) {
  let maskImage = null;
  try {
    for (let index = 0; index < chunks.length; index += CHUNKS_PER_STEP) {
      const meshes = chunks.slice(index, index + CHUNKS_PER_STEP).map(meshCache.getMesh);
      const previousMask = maskImage;
      maskImage = painter.renderMask(tile.rect, previousMask, meshes);
      previousMask?.dispose();
      yield;
    }
    const footprint = createFootprintPath(chunks, grid.pixelsPerUnit);
    const image = painter.renderStroke(tile.rect, {
      stroke,
      maskImage,
      footprint,
      backdropImage: tile.getRenderedImage(),
      previousImage: tile.getRenderedImage(),
    });
    footprint.dispose();
    tile.addCheckpoint(image);
  } finally {
    maskImage?.dispose();
  }
}

/** Returns the index of the first stroke that some tile lacks, or Infinity. */
export function getFirstPendingIndex(tiles) {
  return tiles.reduce((index, tile) => Math.min(index, tile.getNextStrokeIndex()), Infinity);
}

/** Yields between steps. Calling `return()` on the generator abandons only the current tile. */
export function* renderPendingStrokes({ grid, painter }, strokes) {
  let index = getFirstPendingIndex(grid.tiles);
  while (index < strokes.length) {
    const stroke = strokes[index];
    const meshCache = createMeshCache(stroke, grid.pixelsPerUnit);
    try {
      for (const [tile, chunks] of grid.groupSpansByTile(getStrokeChunks(stroke))) {
        if (tile.getNextStrokeIndex() !== index) continue;
        yield* renderStrokeOnTile({ grid, painter }, tile, { stroke, chunks, meshCache });
      }
    } finally {
      meshCache.dispose();
    }
    index = getFirstPendingIndex(grid.tiles);
  }
}
