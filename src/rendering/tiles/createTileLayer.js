/** The strokes of a drawing on one rectangle of the page, at one resolution, held as tiles. */
import { BlendMode } from '@shopify/react-native-skia';
import { renderBlot } from '../blot/renderBlot';
import { getStrokeChunks } from '../geometry/strokeChunks';
import { renderImage } from '../renderImage';
import { composePage } from '../renderPage';
import { createCompositeCache } from './createCompositeCache';
import { countSharedPoints, createLiveOverlay } from './createLiveOverlay';
import { createTileGrid } from './createTileGrid';
import { createTilePainter } from './createTilePainter';
import { getFirstPendingIndex, renderPendingStrokes } from './renderPendingStrokes';

function countSharedStrokes(first, second) {
  const index = first.findIndex((stroke, strokeIndex) => stroke !== second[strokeIndex]);
  return index === -1 ? first.length : index;
}

/** `pageRect` is in page units. */
export function createTileLayer({ pageRect, pixelsPerUnit }) {
  const grid = createTileGrid(pageRect, pixelsPerUnit);
  const { tiles } = grid;
  const painter = createTilePainter(pixelsPerUnit);
  const liveOverlay = createLiveOverlay({ grid, painter });
  const composites = createCompositeCache({ grid, painter });
  let strokes = [];
  let renderingSteps = null;

  function stopRendering() {
    renderingSteps?.return();
    renderingSteps = null;
  }

  function addStroke(stroke, strokeIndex) {
    const crossedTiles = [...grid.groupSpansByTile(getStrokeChunks(stroke)).keys()];
    for (const tile of crossedTiles) tile.addStroke(strokeIndex);
    if (countSharedPoints(liveOverlay.getStroke(), stroke) > 0) {
      liveOverlay.setStroke(stroke);
      liveOverlay.commitStroke(crossedTiles);
    }
  }

  /** Compares strokes by identity. A new stroke that completes the live one takes over its pixels. */
  function setStrokes(nextStrokes) {
    if (nextStrokes === strokes) return;
    stopRendering();
    const sharedCount = countSharedStrokes(strokes, nextStrokes);
    strokes = nextStrokes;
    for (const tile of tiles) tile.removeStrokesFrom(sharedCount);
    liveOverlay.refreshBackdrops();
    for (let index = sharedCount; index < strokes.length; index++) addStroke(strokes[index], index);
  }

  /** Takes the pixels of all current strokes from `layerImage`, which has this layer's resolution. */
  function loadImage(layerImage) {
    for (const tile of tiles) {
      if (tile.getNextStrokeIndex() === Infinity) continue;
      tile.setCompleteImage(painter.copyImage(tile.rect, layerImage, { x: 0, y: 0 }));
    }
  }

  function isComplete() {
    return getFirstPendingIndex(tiles) === Infinity;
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

  const getStrokeImage = (tile) => liveOverlay.getImage(tile) ?? tile.getDisplayedImage();

  /** Draws `page` with the committed strokes and the live one, in page units. */
  function drawPage(canvas, page) {
    if (composites.isReady()) {
      const getImage = (tile) => composites.getImage(tile, page, getStrokeImage(tile));
      painter.drawTiles(canvas, { tiles, getImage, blendMode: BlendMode.Src });
    } else {
      composePage(canvas, page, {
        drawBlot: () => renderBlot(canvas, page),
        drawStrokes: () =>
          painter.drawTiles(canvas, {
            tiles,
            getImage: getStrokeImage,
            blendMode: BlendMode.SrcOver,
          }),
      });
    }
  }

  /** Returns the committed strokes as one image of `size` pixels, which the caller disposes. */
  function createImage(size) {
    return renderImage(size, (canvas) => {
      for (const tile of tiles) {
        const image = tile.getRenderedImage();
        if (image) canvas.drawImage(image, tile.rect.x, tile.rect.y);
      }
    });
  }

  function dispose() {
    stopRendering();
    liveOverlay.clear();
    composites.clear();
    for (const tile of tiles) tile.dispose();
    painter.dispose();
  }

  return {
    pageRect,
    pixelsPerUnit,
    tiles,
    composites,
    setStrokes,
    loadImage,
    setLiveStroke: (stroke) => (stroke ? liveOverlay.setStroke(stroke) : liveOverlay.clear()),
    getLiveStroke: liveOverlay.getStroke,
    isComplete,
    getProgress: () => Math.min(1, getFirstPendingIndex(tiles) / strokes.length),
    renderUntil,
    drawPage,
    createImage,
    dispose,
  };
}
