/**
 * Shows a stroke in progress over a layer's tiles. Chunks that can no longer move are kept in a
 * coverage mask, so an update costs the same however long the stroke is.
 */
import { createSpan, getFirstAffectedIndex, splitIntoChunks } from '../geometry/strokeChunks';
import { createMeshCache } from './createMeshCache';

const STYLE_FIELDS = ['tool', 'colour', 'size', 'opacity'];

/** Counts the leading points that two versions of a stroke share; 0 for unrelated strokes. */
export function countSharedPoints(first, second) {
  if (!first || !second || first.points[0] !== second.points[0]) return 0;
  if (STYLE_FIELDS.some((field) => first[field] !== second[field])) return 0;
  let count = Math.min(first.points.length, second.points.length);
  while (first.points[count - 1] !== second.points[count - 1]) count--;
  return count;
}

export function createLiveOverlay({ grid, painter }) {
  /** Maps a tile to `{ stableMask, image, backdropImage }`; the tile owns `backdropImage`. */
  const entriesByTile = new Map();
  let stroke = null;
  let stableChunkCount = 0;
  let stableEndIndex = 0;
  let tailChunks = [];

  function getEntry(tile) {
    if (!entriesByTile.has(tile)) {
      entriesByTile.set(tile, { stableMask: null, image: null, backdropImage: null });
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

  /** Shades the stroke again near the spans that `spansByTile` gives for each tile. */
  function renderTiles(spansByTile, meshCache) {
    const tailChunksByTile = grid.groupSpansByTile(tailChunks);
    for (const [tile, spans] of spansByTile) {
      const entry = getEntry(tile);
      const meshes = (tailChunksByTile.get(tile) ?? []).map(meshCache.getMesh);
      const maskImage = painter.renderMask(tile.rect, entry.stableMask, meshes);
      const backdropImage = tile.getDisplayedImage();
      const image = painter.renderStroke(tile.rect, {
        stroke,
        maskImage,
        spans,
        backdropImage,
        previousImage: entry.image ?? backdropImage,
      });
      maskImage.dispose();
      entry.image?.dispose();
      Object.assign(entry, { image, backdropImage });
    }
  }

  function clear() {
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
    if (sharedCount === 0 || affectedIndex < stableEndIndex) clear();
    const dirtySpans = stroke
      ? [stroke, nextStroke].map((version) =>
          createSpan(version, affectedIndex, version.points.length - 1),
        )
      : splitIntoChunks(nextStroke, 0);
    stroke = nextStroke;

    // The sampler may still replace the last point.
    const maxStableIndex = getFirstAffectedIndex(stroke, pointCount - 1);
    const isStable = (chunk) => chunk.endIndex < maxStableIndex;
    const chunks = splitIntoChunks(stroke, stableChunkCount);
    const meshCache = createMeshCache(stroke, grid.pixelsPerUnit);
    addStableChunks(chunks.filter(isStable), meshCache);
    tailChunks = chunks.filter((chunk) => !isStable(chunk));
    renderTiles(grid.groupSpansByTile(dirtySpans), meshCache);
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
    const spansByTile = [...grid.groupSpansByTile(splitIntoChunks(stroke, 0))];
    const meshCache = createMeshCache(stroke, grid.pixelsPerUnit);
    renderTiles(
      spansByTile.filter(([tile]) => !getEntry(tile).image),
      meshCache,
    );
    meshCache.dispose();
  }

  /** Ends the stroke by handing its images to `tiles`, the ones that its final version crosses. */
  function commitStroke(tiles) {
    for (const tile of tiles) {
      const entry = getEntry(tile);
      // A chunk's bounds can reach a tile that the shorter dirty spans never did.
      tile.adoptImage(
        entry.image ?? painter.copyImage(tile.rect, tile.getDisplayedImage(), tile.rect),
      );
      entry.image = null;
    }
    clear();
  }

  return {
    setStroke,
    getStroke: () => stroke,
    getImage: (tile) => entriesByTile.get(tile)?.image,
    refreshBackdrops,
    commitStroke,
    clear,
  };
}
