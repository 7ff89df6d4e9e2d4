/**
 * Turns an export request into PNG bytes. A request is `{ subject, format, hasWatermark }`, plus
 * the `grid` from `describeGrid` when its subject is a week or a month.
 */
import { loadShareFonts } from '../rendering/share/loadShareFonts';
import { renderDrawingImage } from '../rendering/share/renderDrawingImage';
import { renderGridImage } from '../rendering/share/renderGridImage';
import { yieldToEventLoop } from '../scheduling/yieldToEventLoop';
import { getPageKey } from '../storage/images/imageKeys';

async function renderDrawing({ subject, format, hasWatermark }, drawingImages, options) {
  const { summary } = subject;
  const strokeLayer = await drawingImages.loadStrokeLayer(summary, options);
  try {
    return renderDrawingImage({ summary, strokeLayer, format, hasWatermark });
  } finally {
    strokeLayer.dispose();
  }
}

// No cell is larger than a thumbnail, so a grid reads no strokes once those are stored.
function renderGrid({ grid, hasWatermark }, drawingImages, { signal, onProgress }) {
  let loadedCount = 0;
  async function loadCellImage(summary) {
    onProgress?.(loadedCount / grid.summariesByDay.size);
    loadedCount += 1;
    await yieldToEventLoop(signal);
    return drawingImages.loadThumbnail(summary, { signal });
  }
  return renderGridImage({ ...grid, hasWatermark, loadCellImage });
}

/** `options` are `{ signal, onProgress }`. An aborted signal rejects with an 'AbortError'. */
export async function renderExport(request, drawingImages, options = {}) {
  await loadShareFonts();
  await yieldToEventLoop(options.signal);
  const renderSubject = request.grid ? renderGrid : renderDrawing;
  const image = await renderSubject(request, drawingImages, options);
  try {
    await yieldToEventLoop(options.signal);
    return image.encodeToBytes();
  } finally {
    image.dispose();
  }
}

/** Returns a string that changes exactly when the request's image does. */
export function getExportKey({ subject, grid, format, hasWatermark }) {
  const summaries = grid ? [...grid.summariesByDay.values()] : [subject.summary];
  const pages = summaries.map((summary) => [summary.dayKey, getPageKey(summary)]);
  const text = grid ? grid.caption : subject.summary.title;
  return JSON.stringify([format, hasWatermark, text, pages]);
}
