/** Updates the summary index for every drawing file read or written. Callers hold a lock. */
import { createSummary } from '../drawing/createSummary';
import { DrawingError } from '../drawing/DrawingError';
import { getDrawingFileName } from '../drawing/drawingFormat';
import { isSupersededBy } from '../drawing/revisions';
import { createDrawingFiles } from './createDrawingFiles';
import { createIndexFile } from './createIndexFile';

function getErrorCode(error) {
  return error instanceof DrawingError ? error.code : 'inaccessible';
}

export function createDrawingRecords({ documents, summaryIndex }) {
  const drawingFiles = createDrawingFiles(documents);
  const indexFile = createIndexFile(documents);
  let unreadableFiles = [];
  let isIndexFileStale = false;

  /** An undefined `errorCode` marks the file as readable. */
  function setReadError(drawingId, errorCode) {
    const fileName = getDrawingFileName(drawingId);
    if (unreadableFiles.find((file) => file.fileName === fileName)?.errorCode === errorCode) return;
    unreadableFiles = unreadableFiles.filter((file) => file.fileName !== fileName);
    if (errorCode) unreadableFiles.push({ fileName, errorCode });
  }

  /** Returns `{ drawing, fileTag }`, `{ error }` for an unreadable file, or `{}` for none. */
  async function readFile(drawingId) {
    const result = await drawingFiles.readFile(drawingId).catch((error) => ({ error }));
    setReadError(drawingId, result?.error && getErrorCode(result.error));
    if (!result?.drawing && summaryIndex.getSummary(drawingId)) {
      summaryIndex.removeSummary(drawingId);
      isIndexFileStale = true;
    }
    return result ?? {};
  }

  async function isCopySuperseded(summary) {
    if (summary.syncState !== 'conflict') return false;
    for (const { id } of summaryIndex.getRelatedSummaries(summary)) {
      const { drawing } = await readFile(id);
      if (drawing && isSupersededBy(summary, drawing)) return true;
    }
    return false;
  }

  async function indexDrawing({ drawing, fileTag }, { isNewRevision = false } = {}) {
    const summary = createSummary(drawing);
    const replacedHeadId = summaryIndex.getSummary(drawing.id)?.headRevisionId;
    // No other record can contain a new revision, so an autosave reads none of them.
    const isSuperseded = !isNewRevision && (await isCopySuperseded(summary));
    summaryIndex.setSummary({ ...summary, fileTag, isSuperseded });
    for (const relatedSummary of summaryIndex.getRelatedSummaries(summary)) {
      if (isSupersededBy(relatedSummary, drawing)) {
        summaryIndex.setSummary({ ...relatedSummary, isSuperseded: true });
      }
    }
    // A copy that was hidden as a duplicate of the replaced version may now be its only record.
    const copySummary = summaryIndex.getSummary(replacedHeadId);
    if (copySummary?.isSuperseded && !drawing.revisionIds.includes(replacedHeadId)) {
      summaryIndex.setSummary({
        ...copySummary,
        isSuperseded: await isCopySuperseded(copySummary),
      });
    }
    isIndexFileStale = true;
  }

  return {
    getUnreadableFiles: () => unreadableFiles,
    isCopySuperseded,

    /** Returns `{ drawing }`, `{ error }` for an unreadable file, or `{}` for none. */
    async readRecord(drawingId) {
      const file = await readFile(drawingId);
      if (file.drawing && file.fileTag !== summaryIndex.getSummary(drawingId)?.fileTag) {
        await indexDrawing(file);
      }
      return file;
    },

    async writeRecord(drawing, options) {
      await indexFile.addToJournal(drawing.id);
      await indexDrawing(await drawingFiles.writeFile(drawing), options);
    },

    /** Loads the stored index. Returns the ids written, added or removed since it was stored. */
    async loadIndex() {
      const [journalIds, summaries, fileIds] = await Promise.all([
        indexFile.readJournal(),
        indexFile.readSummaries(),
        drawingFiles.listDrawingIds(),
      ]);
      summaries.forEach(summaryIndex.setSummary);
      isIndexFileStale = journalIds.length > 0;
      const addedIds = [...fileIds].filter((id) => !summaryIndex.getSummary(id));
      const removedIds = summaries.map(({ id }) => id).filter((id) => !fileIds.has(id));
      return [...new Set([...journalIds, ...addedIds, ...removedIds])];
    },

    /** An inaccessible file counts as stale: reading it again reports the error. */
    async isSummaryStale({ id, fileTag }) {
      return (await drawingFiles.readFileTag(id).catch(() => null)) !== fileTag;
    },

    async writeIndex() {
      if (!isIndexFileStale) return;
      isIndexFileStale = !(await indexFile.writeSummaries(summaryIndex.getAllSummaries()));
    },
  };
}
