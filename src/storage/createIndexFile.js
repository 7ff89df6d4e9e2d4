/**
 * The stored summary index, and its journal: one empty file for each drawing written since. The
 * journal tells a launch what to reread without reading every file's metadata.
 */
import * as v from 'valibot';
import { readCacheFile, writeCacheFile } from './atomicFiles';
import { tryCacheUpdate } from './tryCacheUpdate';

const INDEX_PATH = 'index/summaries.json';
const JOURNAL_DIRECTORY = 'index/journal';
/** Increment when a summary's fields change: an index of another version is rebuilt. */
const INDEX_VERSION = 1;

// Summaries come from validated drawings, so launch checks only that each one is a summary.
const indexSchema = v.object({
  indexVersion: v.literal(INDEX_VERSION),
  summaries: v.array(v.custom((summary) => Boolean(summary?.id && summary.fileTag))),
});

export function createIndexFile(documents) {
  const journalIds = new Set();

  /** Returns no summaries when the index is missing or invalid. */
  async function readSummaries() {
    return (await readCacheFile(documents, INDEX_PATH, indexSchema))?.summaries ?? [];
  }

  async function readJournal() {
    const drawingIds = await documents.listFileNames(JOURNAL_DIRECTORY);
    drawingIds.forEach((drawingId) => journalIds.add(drawingId));
    return drawingIds;
  }

  /** Must complete before the drawing's file changes. */
  async function addToJournal(drawingId) {
    if (journalIds.has(drawingId)) return;
    await documents.writeFile(`${JOURNAL_DIRECTORY}/${drawingId}`, '');
    journalIds.add(drawingId);
  }

  /** Returns whether the index was written, and only then clears the journal. */
  async function writeSummaries(summaries) {
    const index = { indexVersion: INDEX_VERSION, summaries };
    if (!(await writeCacheFile(documents, INDEX_PATH, index))) return false;
    for (const drawingId of [...journalIds]) {
      journalIds.delete(drawingId);
      // An entry that remains only makes the next launch read that drawing.
      await tryCacheUpdate(() => documents.removeFile(`${JOURNAL_DIRECTORY}/${drawingId}`));
    }
    return true;
  }

  return { readSummaries, readJournal, addToJournal, writeSummaries };
}
