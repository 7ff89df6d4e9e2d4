/**
 * The tile layers behind the Canvas. The page layer covers the page at export resolution; a detail
 * layer covers the viewport when the screen shows more pixels than that. Either can have a
 * replacement that renders offscreen and is swapped in once complete.
 */
import { ClipOp } from '@shopify/react-native-skia';
import { PAGE_SIZE } from '../../drawing/constants';
import { STROKE_LAYER_SIZE } from '../constants';
import { containsRect, hasOverlap, intersectRects, PAGE_RECT } from '../geometry/rects';
import { createTileLayer } from './createTileLayer';
import { limitUndoMemory } from './limitUndoMemory';

const PAGE_AREA = { pageRect: PAGE_RECT, pixelsPerUnit: STROKE_LAYER_SIZE / PAGE_SIZE };
/** The page layer still looks sharp when enlarged this much, as it is on a large phone. */
const MAX_PAGE_MAGNIFICATION = 1.2;
const MAX_UNDO_BYTE_COUNT = 32_000_000;

export function createLayerStack() {
  const displayed = { page: createTileLayer(PAGE_AREA), detail: null };
  const replacements = { page: null, detail: null };
  let strokes = [];

  const getLayers = () =>
    [displayed.page, displayed.detail, replacements.page, replacements.detail].filter(Boolean);

  function setLayer(layers, role, layer) {
    layers[role]?.dispose();
    layers[role] = layer;
  }

  function startReplacement(role, area) {
    setLayer(replacements, role, createTileLayer(area));
    replacements[role].setStrokes(strokes);
  }

  function setStrokes(nextStrokes) {
    strokes = nextStrokes;
    for (const layer of getLayers()) layer.setStrokes(strokes);
  }

  /** Shows a cached image of the strokes. It has no undo checkpoints, so a replacement makes them. */
  function loadImage(strokeLayer) {
    displayed.page.loadImage(strokeLayer);
    startReplacement('page', PAGE_AREA);
  }

  function setLiveStroke(stroke) {
    const { page, detail } = displayed;
    page.setLiveStroke(stroke);
    detail?.setLiveStroke(detail.deferredTiles.deferWideStroke(stroke) ? null : stroke);
  }

  function setViewport({ pixelsPerUnit, ...visibleRect }) {
    const isMagnified = pixelsPerUnit > PAGE_AREA.pixelsPerUnit * MAX_PAGE_MAGNIFICATION;
    if (!isMagnified || !hasOverlap(visibleRect, PAGE_RECT)) {
      setLayer(displayed, 'detail', null);
      setLayer(replacements, 'detail', null);
      return;
    }
    const pageRect = intersectRects(visibleRect, PAGE_RECT);
    const coversViewport = (layer) =>
      layer?.pixelsPerUnit === pixelsPerUnit && containsRect(layer.pageRect, pageRect);
    if (coversViewport(displayed.detail)) {
      setLayer(replacements, 'detail', null);
    } else if (!coversViewport(replacements.detail)) {
      startReplacement('detail', { pageRect, pixelsPerUnit });
    }
  }

  const getIncompleteLayers = () =>
    [displayed.detail, displayed.page].filter((layer) => layer && !layer.isComplete());

  const getReplacementRole = () => ['detail', 'page'].find((role) => replacements[role]);
  const getTopLayer = () => displayed.detail ?? displayed.page;

  /** Caches and replacements wait while a stroke is in progress. */
  function hasIdleWork() {
    if (displayed.page.getLiveStroke()) return false;
    return Boolean(getReplacementRole()) || !getTopLayer().composites.isReady();
  }

  function limitMemory() {
    limitUndoMemory(
      getLayers().flatMap((layer) => layer.tiles),
      MAX_UNDO_BYTE_COUNT,
    );
  }

  /** Renders the strokes that the displayed layers lack. Returns whether there were any. */
  function renderDisplayedLayers(deadlineMs) {
    const layers = getIncompleteLayers();
    for (const layer of layers) layer.renderUntil(deadlineMs);
    limitMemory();
    return layers.length > 0;
  }

  function renderReplacement(role, deadlineMs) {
    replacements[role].renderUntil(deadlineMs);
    limitMemory();
    if (!replacements[role].isComplete()) return false;
    setLayer(displayed, role, replacements[role]);
    replacements[role] = null;
    return true;
  }

  /**
   * Renders, in order of priority: the detail layer, the composites, then the page layer with its
   * undo checkpoints. Returns whether the display changed.
   */
  function renderIdleWork(page, deadlineMs) {
    if (!hasIdleWork()) return false;
    const { composites } = getTopLayer();
    if (replacements.detail || composites.isReady()) {
      return renderReplacement(getReplacementRole(), deadlineMs);
    }
    composites.renderUntil(page, deadlineMs);
    return composites.isReady();
  }

  function drawDeferredArea(canvas, page) {
    const { deferredTiles } = displayed.detail;
    if (!displayed.page.getLiveStroke()) deferredTiles.removeRenderedTiles();
    const areaPath = deferredTiles.createAreaPath();
    if (!areaPath) return;
    canvas.save();
    canvas.clipRect(PAGE_RECT, ClipOp.Intersect, false);
    canvas.clipPath(areaPath, ClipOp.Intersect, false);
    displayed.page.drawPage(canvas, page);
    canvas.restore();
    areaPath.dispose();
  }

  function drawPage(canvas, page) {
    const topLayer = getTopLayer();
    const layers = containsRect(topLayer.pageRect, PAGE_RECT)
      ? [topLayer]
      : [displayed.page, topLayer];
    for (const layer of layers) {
      canvas.save();
      canvas.clipRect(layer.pageRect, ClipOp.Intersect, false);
      if (layer !== topLayer) canvas.clipRect(topLayer.pageRect, ClipOp.Difference, false);
      layer.drawPage(canvas, page);
      canvas.restore();
    }
    if (displayed.detail) drawDeferredArea(canvas, page);
  }

  return {
    getPageLayer: () => displayed.page,
    getPixelsPerUnit: () => getTopLayer().pixelsPerUnit,
    setStrokes,
    loadImage,
    setLiveStroke,
    setViewport,
    hasPendingWork: () => getIncompleteLayers().length > 0 || hasIdleWork(),
    renderDisplayedLayers,
    renderIdleWork,
    clearComposites: () => getLayers().forEach((layer) => layer.composites.clearImages()),
    drawPage,
    dispose: () => getLayers().forEach((layer) => layer.dispose()),
  };
}
