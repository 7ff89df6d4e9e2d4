/** A drawing's thumbnail and stroke layer: read from their caches, or rendered when those miss. */
import { Mutex } from 'async-mutex';
import { createSummary } from '../drawing/createSummary';
import { renderImage } from '../rendering/renderImage';
import { renderPageImage } from '../rendering/renderPage';
import { renderStrokeLayer } from '../rendering/renderStrokeLayer';
import { yieldToEventLoop } from '../scheduling/yieldToEventLoop';
import { createStrokeLayerCache } from './images/createStrokeLayerCache';
import { createThumbnailCache } from './images/createThumbnailCache';
import { decodeImage } from './images/decodeImage';
import { encodeThumbnail, encodeThumbnailUri } from './images/thumbnailFormat';

/** In pixels: two for each dp of Today's card on a phone. */
export const THUMBNAIL_SIZE = 640;

function renderThumbnail(page, strokeLayer) {
  return renderPageImage({ page, strokeLayer }, THUMBNAIL_SIZE);
}

/**
 * The caller disposes every image that it receives. An aborted `signal` rejects the request with
 * an 'AbortError', and an unreadable drawing with the store's error.
 */
export function createDrawingImages({ fileStorage, drawingStore }) {
  const thumbnailCache = createThumbnailCache(fileStorage.documents);
  const layerCache = createStrokeLayerCache(fileStorage.cache);
  // One render of each kind runs at a time; a second request for an image then finds it cached.
  const thumbnailMutex = new Mutex();
  const layerMutex = new Mutex();
  const layerRequests = new Set();

  function isDeleted(drawingId) {
    return drawingStore.getSummary(drawingId)?.deleted ?? true;
  }

  // The pass at startup finishes a removal that a kill interrupted.
  drawingStore.subscribe((state, previousState) => {
    const hasDeletion =
      state.summaries !== previousState.summaries &&
      previousState.summaries.some(({ id }) => isDeleted(id));
    if (hasDeletion || state.status !== previousState.status) {
      thumbnailCache.removeThumbnails(isDeleted);
      layerCache.removeLayers(isDeleted);
    }
  });

  /**
   * Reads `strokeLayer` before it returns, and skips images that are already current. The thumbnail
   * waits for no timer, because a widget needs it once the app is in the background.
   */
  async function storeImages(drawing, strokeLayer) {
    const summary = createSummary(drawing);
    if (isDeleted(summary.id)) return;
    const writes = [layerCache.writeLayer(summary, strokeLayer)];
    if (!thumbnailCache.getUri(summary)) {
      const thumbnail = renderThumbnail(summary, strokeLayer);
      writes.push(thumbnailCache.writeBytes(summary, encodeThumbnail(thumbnail)));
      thumbnail.dispose();
    }
    await Promise.all(writes);
  }

  async function renderStoredStrokes(drawingId, options) {
    await yieldToEventLoop(options.signal);
    const drawing = await drawingStore.readDrawing(drawingId);
    return { drawing, strokeLayer: await renderStrokeLayer(drawing.strokes, options) };
  }

  async function readOrRenderLayer(summary, signal) {
    const cachedLayer = await layerCache.readLayer(summary);
    if (cachedLayer) return cachedLayer;
    function onProgress(fraction) {
      for (const request of layerRequests) {
        if (request.drawingId === summary.id) request.onProgress?.(fraction);
      }
    }
    const { drawing, strokeLayer } = await renderStoredStrokes(summary.id, { signal, onProgress });
    await storeImages(drawing, strokeLayer);
    return strokeLayer;
  }

  /** A request that waits for another's render of the same drawing receives its progress too. */
  function loadStrokeLayer(summary, { signal, onProgress } = {}) {
    const request = { drawingId: summary.id, onProgress };
    layerRequests.add(request);
    return layerMutex
      .runExclusive(() => readOrRenderLayer(summary, signal))
      .finally(() => layerRequests.delete(request));
  }

  /** The stored drawing can be newer than `summary`, so this returns the layer's summary. */
  async function loadThumbnailSource(summary, signal) {
    const cachedLayer = await layerCache.readLayer(summary);
    if (cachedLayer) return { summary, strokeLayer: cachedLayer };
    const options = { pixelSize: THUMBNAIL_SIZE, signal };
    const { drawing, strokeLayer } = await renderStoredStrokes(summary.id, options);
    return { summary: createSummary(drawing), strokeLayer };
  }

  async function rebuildThumbnail(requestedSummary, signal) {
    await yieldToEventLoop(signal);
    const { summary, strokeLayer } = await loadThumbnailSource(requestedSummary, signal);
    await yieldToEventLoop();
    const thumbnail = renderThumbnail(summary, strokeLayer);
    strokeLayer.dispose();
    if (!isDeleted(summary.id))
      await thumbnailCache.writeBytes(summary, encodeThumbnail(thumbnail));
    return thumbnail;
  }

  async function readThumbnail(summary) {
    const bytes = await thumbnailCache.readBytes(summary);
    return bytes && decodeImage(bytes);
  }

  async function loadThumbnail(summary, { signal } = {}) {
    return (
      (await readThumbnail(summary)) ??
      thumbnailMutex.runExclusive(
        async () => (await readThumbnail(summary)) ?? rebuildThumbnail(summary, signal),
      )
    );
  }

  /** Resolves to a data URI when the file cannot be written. */
  async function loadThumbnailUri(summary, options) {
    const thumbnail = await loadThumbnail(summary, options);
    const uri = thumbnailCache.getUri(summary) ?? encodeThumbnailUri(thumbnail);
    thumbnail.dispose();
    return uri;
  }

  return {
    loadThumbnails: thumbnailCache.loadKeys,
    /** Calls its listener after a thumbnail is written or removed. */
    subscribe: thumbnailCache.subscribe,
    // These three never render: they return null unless the cached image is current.
    getThumbnailUri: thumbnailCache.getUri,
    readThumbnailBytes: thumbnailCache.readBytes,
    readCachedStrokeLayer: layerCache.readLayer,
    loadThumbnail,
    loadThumbnailUri,
    loadStrokeLayer,
    storeImages,
    removeThumbnail: (drawingId) => thumbnailCache.removeThumbnails((id) => id === drawingId),
    createBlankThumbnailBytes() {
      const image = renderImage({ width: 1, height: 1 }, () => {});
      const bytes = encodeThumbnail(image);
      image.dispose();
      return bytes;
    },
  };
}
