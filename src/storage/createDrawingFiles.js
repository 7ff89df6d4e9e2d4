/** Reads and writes `drawings/<id>.json`, and recovers a write that was interrupted. */
import QuickLRU from 'quick-lru';
import { DrawingError } from '../drawing/DrawingError';
import {
  assertFileSize,
  getDrawingFileName,
  parseDrawing,
  parseDrawingFileName,
  serializeDrawing,
} from '../drawing/drawingFormat';
import { TEMPORARY_SUFFIX, writeFileAtomically } from './atomicFiles';

const DRAWINGS_DIRECTORY = 'drawings';
/** Enough for the open drawing and those that sync is transferring. */
const CACHED_DRAWING_COUNT = 4;

function getDrawingPath(drawingId) {
  return `${DRAWINGS_DIRECTORY}/${getDrawingFileName(drawingId)}`;
}

/** A `fileTag` changes whenever the file does. */
function getFileTag({ byteCount, modifiedAt }) {
  return `${modifiedAt}-${byteCount}`;
}

export function createDrawingFiles(documents) {
  const recentFiles = new QuickLRU({ maxSize: CACHED_DRAWING_COUNT });

  async function parseFile(drawingId, path) {
    const text = await documents.readText(path).catch((error) => {
      // iOS rejects bytes that are not valid text.
      throw new DrawingError('damaged', `${path} is not readable as text`, error);
    });
    return parseDrawing(drawingId, text ?? '');
  }

  /** Promotes a complete temporary file whose target is missing, and removes any other. */
  async function recoverFile(drawingId) {
    const path = getDrawingPath(drawingId);
    const temporaryPath = `${path}${TEMPORARY_SUFFIX}`;
    if (!(await documents.getFileInfo(temporaryPath))) return;
    if (await documents.getFileInfo(path)) return documents.removeFile(temporaryPath);

    const isComplete = await parseFile(drawingId, temporaryPath).then(
      () => true,
      (error) => !(error.cause instanceof SyntaxError),
    );
    return isComplete
      ? documents.moveFile(temporaryPath, path)
      : documents.removeFile(temporaryPath);
  }

  /** Returns `{ drawing, fileTag }`, or null when there is no file. Throws a DrawingError. */
  async function readFile(drawingId) {
    await recoverFile(drawingId);
    const path = getDrawingPath(drawingId);
    const fileInfo = await documents.getFileInfo(path);
    if (!fileInfo) return null;

    const fileTag = getFileTag(fileInfo);
    if (recentFiles.get(drawingId)?.fileTag !== fileTag) {
      assertFileSize(drawingId, fileInfo.byteCount);
      recentFiles.set(drawingId, { drawing: await parseFile(drawingId, path), fileTag });
    }
    return recentFiles.get(drawingId);
  }

  /** Returns `{ drawing, fileTag }`. */
  async function writeFile(drawing) {
    const path = getDrawingPath(drawing.id);
    await writeFileAtomically(documents, path, serializeDrawing(drawing));
    const file = { drawing, fileTag: getFileTag(await documents.getFileInfo(path)) };
    recentFiles.set(drawing.id, file);
    return file;
  }

  /** Returns a Set that also has the ids with only a temporary file. Reads no file's metadata. */
  async function listDrawingIds() {
    const fileNames = await documents.listFileNames(DRAWINGS_DIRECTORY);
    const drawingIds = fileNames.map((name) =>
      parseDrawingFileName(name.replace(TEMPORARY_SUFFIX, '')),
    );
    return new Set(drawingIds.filter(Boolean));
  }

  async function readFileTag(drawingId) {
    const fileInfo = await documents.getFileInfo(getDrawingPath(drawingId));
    return fileInfo && getFileTag(fileInfo);
  }

  return { readFile, writeFile, listDrawingIds, readFileTag };
}
