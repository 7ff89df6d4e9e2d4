/**
 * Shows a stroke in progress over a layer's tiles. Chunks that can no longer move are kept in a
 * coverage mask, so an update costs the same however long the stroke is.
 */
import { toPixelRect } from '../geometry/rects';
import { createSpan, getFirstAffectedIndex, splitIntoChunks } from '../geometry/strokeChunks';
import { countSharedPoints } from './compareStrokes';
import { createFootprintPath } from './createFootprintPath';
import { createMeshCache } from './createMeshCache';

function createTailSpan(stroke, startIndex) {
  return createSpan(stroke, startIndex, stroke.points.length - 1);
}

export function createLiveOverlay({ grid, surface, painter }) {
  /** Maps a tile to `{ stableMask, image, backdropImage, change }`; the tile owns `backdropImage`. */
  const entriesByTile = new Map();
  let stroke = null;
  let stableChunkCount = 0;
  let stableEndIndex = 0;
  let tailChunks = [];

  function getEntry(tile) {
    if (!entriesByTile.has(tile)) {
      entriesByTile.set(tile, { stableMask: null, image: null, backdropImage: null, change: null });
    }
    return entriesByTile.get(tile);
  }

  function addStableChunks(chunks, meshCache) {
    for (const [tile, tileChunks] of grid.groupSpansByTile(chunks)) {
      const entry = getEntry(tile);
      const mask = painter.renderMask(
        tile.rect,
        entry.stableMask,
        tileChunks.map(meshCache.getMesh),
      );
      entry.stableMask?.dispose();
      entry.stableMask = mask;
    }
    stableChunkCount += chunks.length;
    stableEndIndex = chunks[chunks.length - 1]?.endIndex ?? stableEndIndex;
  }

  /** Shades the stroke again near `spans`, on `tiles`. */
  function renderTiles(tiles, spans, meshCache) {
    const tailChunksByTile = grid.groupSpansByTile(tailChunks);
    const footprint = createFootprintPath(spans, grid.pixelsPerUnit);
    const dirtyRect = toPixelRect(footprint.getBounds(), 1);
    for (const tile of tiles) {
      const entry = getEntry(tile);
      const meshes = (tailChunksByTile.get(tile) ?? []).map(meshCache.getMesh);
      const maskImage = painter.renderMask(tile.rect, entry.stableMask, meshes, dirtyRect);
      const backdropImage = tile.getDisplayedImage();
      const previousImage = entry.image ?? backdropImage;
      const image = painter.renderStroke(tile.rect, {
        stroke,
        footprint,
        maskImage,
        backdropImage,
        previousImage,
      });
      maskImage.dispose();
      entry.image?.dispose();
      Object.assign(entry, { image, backdropImage, change: { previousImage, dirtyRect } });
    }
    footprint.dispose();
  }

  function clearStroke() {
    for (const { stableMask, image } of entriesByTile.values()) {
      stableMask?.dispose();
      image?.dispose();
    }
    entriesByTile.clear();
    stroke = null;
    stableChunkCount = 0;
    stableEndIndex = 0;
  }

  /** Redraws the part of `nextStroke` that differs from the previous call's stroke. */
  function setStroke(nextStroke) {
    const sharedCount = countSharedPoints(stroke, nextStroke);
    const pointCount = nextStroke.points.length;
    if (sharedCount === pointCount && sharedCount === stroke.points.length) return;
    const affectedIndex = getFirstAffectedIndex(nextStroke, sharedCount);
    if (sharedCount === 0 || affectedIndex < stableEndIndex) clearStroke();
    const dirtySpans = stroke
      ? [createTailSpan(stroke, sharedCount - 1), createTailSpan(nextStroke, affectedIndex)]
      : splitIntoChunks(nextStroke, 0);
    stroke = nextStroke;

    // The sampler may still replace the last point.
    const maxStableIndex = getFirstAffectedIndex(stroke, pointCount - 1);
    const isStable = (chunk) => chunk.endIndex < maxStableIndex;
    const chunks = splitIntoChunks(stroke, stableChunkCount);
    const meshCache = createMeshCache(stroke, grid.pixelsPerUnit);
    addStableChunks(chunks.filter(isStable), meshCache);
    tailChunks = chunks.filter((chunk) => !isStable(chunk));
    renderTiles(grid.findTiles(dirtySpans), dirtySpans, meshCache);
    meshCache.dispose();
  }

  /** Redraws the stroke on the tiles whose committed pixels have changed under it. */
  function refreshBackdrops() {
    const changedEntries = [...entriesByTile].filter(
      ([tile, entry]) => entry.image && entry.backdropImage !== tile.getDisplayedImage(),
    );
    if (changedEntries.length === 0) return;
    for (const [, entry] of changedEntries) {
      entry.image.dispose();
      entry.image = null;
    }
    const changedTiles = changedEntries.map(([tile]) => tile);
    const meshCache = createMeshCache(stroke, grid.pixelsPerUnit);
    renderTiles(changedTiles, splitIntoChunks(stroke, 0), meshCache);
    meshCache.dispose();
  }

  /** Ends the stroke and transfers its images to `tiles`, which its final version crosses. */
  function commitStroke(tiles) {
    for (const tile of tiles) {
      const entry = getEntry(tile);
      // A chunk's bounds can reach a tile that the shorter dirty spans never did.
      tile.adoptImage(
        entry.image ?? surface.copyImage(tile.rect, tile.getDisplayedImage(), tile.rect),
      );
      entry.image = null;
    }
    clearStroke();
  }

  return {
    setStroke,
    getStroke: () => stroke,
    getImage: (tile) => entriesByTile.get(tile)?.image,
    /** Returns the `dirtyRect` in which the tile's image differs from its `previousImage`. */
    getChange: (tile) => entriesByTile.get(tile)?.change,
    refreshBackdrops,
    commitStroke,
    clearStroke,
  };
}
