/** Reads and writes drawing files in the cloud, whose content is untrusted. */
import QuickLRU from 'quick-lru';
import { getDrawingFileName, parseDrawing, serializeDrawing } from '../drawing/drawingFormat';
import { toSyncedDrawing } from '../drawing/revisions';

/** Text that is not JSON may be a transfer in progress, so it is read this many times in a row. */
const MAX_PARSE_ATTEMPT_COUNT = 3;
const CACHED_UPLOAD_COUNT = 2;

export function createRemoteDrawings(cloudStorage) {
  // The read before each autosave's upload usually returns the previous upload. Comparing the two
  // strings saves parsing and validating the whole page.
  const recentUploads = new QuickLRU({ maxSize: CACHED_UPLOAD_COUNT });
  const parseFailureCounts = new Map();

  function parseContent(drawingId, content) {
    if (content === null) return { errorCode: 'oversized' };
    const upload = recentUploads.get(drawingId);
    if (upload?.content === content) return { drawing: upload.drawing };
    try {
      return { drawing: parseDrawing(drawingId, content) };
    } catch (error) {
      return { errorCode: error.code ?? 'damaged', isNotJson: error.cause instanceof SyntaxError };
    }
  }

  /**
   * Returns `{ drawing, versionTag, errorCode, canOverwrite }`. `drawing` is undefined when the
   * file is absent or has an `errorCode`.
   */
  async function readDrawing(drawingId) {
    const file = await cloudStorage.readFile(getDrawingFileName(drawingId));
    const { drawing, errorCode, isNotJson } = file ? parseContent(drawingId, file.content) : {};
    if (!isNotJson) {
      parseFailureCounts.delete(drawingId);
      return { drawing, versionTag: file?.versionTag, errorCode, canOverwrite: !errorCode };
    }
    const failureCount = (parseFailureCounts.get(drawingId) ?? 0) + 1;
    parseFailureCounts.set(drawingId, failureCount);
    // No versionTag: the read may have been cut short while the file itself is whole.
    return { versionTag: null, errorCode, canOverwrite: failureCount >= MAX_PARSE_ATTEMPT_COUNT };
  }

  /** Returns the content written. */
  async function writeDrawing(localDrawing) {
    const drawing = toSyncedDrawing(localDrawing);
    const content = serializeDrawing(drawing);
    await cloudStorage.writeFile(getDrawingFileName(drawing.id), content);
    recentUploads.set(drawing.id, { drawing, content });
    parseFailureCounts.delete(drawing.id);
    return content;
  }

  /** Returns null unless the file holds `expectedContent`: another device may have replaced it. */
  async function readVersionTag(drawingId, expectedContent) {
    const file = await cloudStorage.readFile(getDrawingFileName(drawingId));
    return file?.content === expectedContent ? file.versionTag : null;
  }

  return { readDrawing, writeDrawing, readVersionTag };
}
