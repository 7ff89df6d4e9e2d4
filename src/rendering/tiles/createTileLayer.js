/** The strokes of a drawing on one rectangle of the page, at one resolution, held as tiles. */
import { BlendMode } from '@shopify/react-native-skia';
import { renderBlot } from '../blot/renderBlot';
import { getStrokeChunks } from '../geometry/strokeChunks';
import { renderImage } from '../renderImage';
import { composePage } from '../renderPage';
import { countSharedPoints, countSharedStrokes } from './compareStrokes';
import { createCompositeCache } from './createCompositeCache';
import { createDeferredTiles } from './createDeferredTiles';
import { createLiveOverlay } from './createLiveOverlay';
import { createStrokePainter } from './createStrokePainter';
import { createTileGrid } from './createTileGrid';
import { createTileSurface } from './createTileSurface';
import { drawTiles } from './drawTiles';
import { getFirstPendingIndex, renderPendingStrokes } from './renderPendingStrokes';

/** `pageRect` is in page units. */
export function createTileLayer({ pageRect, pixelsPerUnit }) {
  const grid = createTileGrid(pageRect, pixelsPerUnit);
  const { tiles } = grid;
  const surface = createTileSurface();
  const painter = createStrokePainter(surface, pixelsPerUnit);
  const liveOverlay = createLiveOverlay({ grid, surface, painter });
  const composites = createCompositeCache({ grid, surface });
  let strokes = [];
  let renderingSteps = null;

  function stopRendering() {
    renderingSteps?.return();
    renderingSteps = null;
  }

  function addStroke(stroke, strokeIndex) {
    const crossedTiles = grid.findTiles(getStrokeChunks(stroke));
    for (const tile of crossedTiles) tile.addStroke(strokeIndex);
    if (countSharedPoints(liveOverlay.getStroke(), stroke) > 0) {
      liveOverlay.setStroke(stroke);
      liveOverlay.commitStroke(crossedTiles);
    }
  }

  /** Compares strokes by identity. A new stroke that completes the live one reuses its pixels. */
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
      tile.setCompleteImage(surface.copyImage(tile.rect, layerImage, { x: 0, y: 0 }));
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
      const getComposite = (tile) =>
        composites.getImage(tile, page, getStrokeImage(tile), liveOverlay.getChange(tile));
      drawTiles(canvas, grid, getComposite, BlendMode.Src);
    } else {
      composePage(canvas, page, {
        drawBlot: () => renderBlot(canvas, page),
        drawStrokes: () => drawTiles(canvas, grid, getStrokeImage, BlendMode.SrcOver),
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
    liveOverlay.clearStroke();
    composites.clearImages();
    for (const tile of tiles) tile.dispose();
    painter.dispose();
    surface.dispose();
  }

  return {
    pageRect,
    pixelsPerUnit,
    tiles,
    composites,
    deferredTiles: createDeferredTiles(grid),
    setStrokes,
    loadImage,
    setLiveStroke: (stroke) => (stroke ? liveOverlay.setStroke(stroke) : liveOverlay.clearStroke()),
    getLiveStroke: liveOverlay.getStroke,
    isComplete,
    getProgress: () => Math.min(1, getFirstPendingIndex(tiles) / strokes.length),
    renderUntil,
    drawPage,
    createImage,
    dispose,
  };
}
