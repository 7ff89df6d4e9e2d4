/** The strokes of a drawing on one rectangle of the page, at one resolution, held as tiles. */
import { FilterMode, MipmapMode } from '@shopify/react-native-skia';
import { getStrokeChunks } from '../geometry/strokeChunks';
import { renderImage } from '../renderImage';
import { countSharedPoints, createLiveOverlay } from './createLiveOverlay';
import { createTileGrid } from './createTileGrid';
import { createTilePainter, TILE_SIZE } from './createTilePainter';
import { getFirstPendingIndex, renderPendingStrokes } from './renderPendingStrokes';

const TILE_IMAGE_RECT = { x: 0, y: 0, width: TILE_SIZE, height: TILE_SIZE };

function countSharedStrokes(first, second) {
  const index = first.findIndex((stroke, strokeIndex) => stroke !== second[strokeIndex]);
  return index === -1 ? first.length : index;
}

/** `pageRect` is in page units. */
export function createTileLayer({ pageRect, pixelsPerUnit }) {
  const grid = createTileGrid(pageRect, pixelsPerUnit);
  const painter = createTilePainter(pixelsPerUnit);
  const liveOverlay = createLiveOverlay({ grid, painter });
  let strokes = [];
  let renderingSteps = null;

  function stopRendering() {
    renderingSteps?.return();
    renderingSteps = null;
  }

  function addStroke(stroke, strokeIndex) {
    const tiles = [...grid.groupChunksByTile(getStrokeChunks(stroke)).keys()];
    for (const tile of tiles) tile.addStroke(strokeIndex);
    if (countSharedPoints(liveOverlay.getStroke(), stroke) > 0) {
      liveOverlay.setStroke(stroke);
      liveOverlay.commitStroke(tiles);
    }
  }

  /** Compares strokes by identity. A new stroke that completes the live one takes over its pixels. */
  function setStrokes(nextStrokes) {
    if (nextStrokes === strokes) return;
    stopRendering();
    const sharedCount = countSharedStrokes(strokes, nextStrokes);
    strokes = nextStrokes;
    for (const tile of grid.tiles) tile.removeStrokesFrom(sharedCount);
    liveOverlay.refreshBackdrops();
    for (let index = sharedCount; index < strokes.length; index++) addStroke(strokes[index], index);
  }

  /** Takes the pixels of all current strokes from `layerImage`, which has this layer's resolution. */
  function loadImage(layerImage) {
    for (const tile of grid.tiles) {
      if (tile.getNextStrokeIndex() === Infinity) continue;
      tile.setCompleteImage(painter.cropImage(tile.rect, layerImage));
    }
  }

  function isComplete() {
    return getFirstPendingIndex(grid.tiles) === Infinity;
  }

  /** Renders pending strokes until none is left or `performance.now()` reaches `deadlineMs`. */
  function renderUntil(deadlineMs) {
    renderingSteps ??= renderPendingStrokes({ grid, painter }, strokes);
    let isDone;
    do {
      isDone = renderingSteps.next().done;
    } while (!isDone && performance.now() < deadlineMs);
    liveOverlay.refreshBackdrops();
  }

  /** Draws the committed strokes and the live one, in page units. */
  function draw(canvas) {
    canvas.save();
    canvas.scale(1 / pixelsPerUnit, 1 / pixelsPerUnit);
    for (const tile of grid.tiles) {
      const image = liveOverlay.getImage(tile) ?? tile.getDisplayedImage();
      if (!image) continue;
      // Without a paint the edges are not antialiased, so tiles meet with no seam at any zoom.
      canvas.drawImageRectOptions(
        image,
        TILE_IMAGE_RECT,
        tile.rect,
        FilterMode.Linear,
        MipmapMode.None,
      );
    }
    canvas.restore();
  }

  /** Returns the committed strokes as one image of `size` pixels, which the caller disposes. */
  function createImage(size) {
    return renderImage(size, (canvas) => {
      for (const tile of grid.tiles) {
        const image = tile.getRenderedImage();
        if (image) canvas.drawImage(image, tile.rect.x, tile.rect.y);
      }
    });
  }

  function dispose() {
    stopRendering();
    liveOverlay.clear();
    for (const tile of grid.tiles) tile.dispose();
    painter.dispose();
  }

  return {
    pageRect,
    pixelsPerUnit,
    tiles: grid.tiles,
    setStrokes,
    loadImage,
    setLiveStroke: (stroke) => (stroke ? liveOverlay.setStroke(stroke) : liveOverlay.clear()),
    getLiveStroke: liveOverlay.getStroke,
    isComplete,
    getProgress: () => Math.min(1, getFirstPendingIndex(grid.tiles) / strokes.length),
    renderUntil,
    draw,
    createImage,
    dispose,
  };
}
