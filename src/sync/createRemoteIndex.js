/**
 * What this device last saw of each remote drawing file, by drawing id. An entry is
 * `{ versionTag, headRevisionId, thumbnailRevisionId }`; `{ versionTag, errorCode }` for a skipped
 * file; or `{ versionTag, isRestored }` for one that is stored beside a damaged local file.
 * A null `versionTag` makes the next pass read the file again.
 */
import * as v from 'valibot';
import { FORMAT_VERSION } from '../drawing/constants';
import { getDrawingFileName } from '../drawing/drawingFormat';
import { readCacheFile, writeCacheFile } from '../storage/atomicFiles';

const REMOTE_INDEX_PATH = 'index/remote.json';

const remoteIndexSchema = v.object({
  // After an app update, files skipped as 'newerFormat' must be read again.
  formatVersion: v.literal(FORMAT_VERSION),
  locationId: v.string(),
  entries: v.array(v.custom((pair) => pair?.[1]?.versionTag !== undefined)),
});

export function createRemoteIndex(documents) {
  let locationId = null;
  let entries = new Map();
  let hasUnsavedEntries = false;

  return {
    getEntry: (drawingId) => entries.get(drawingId),
    getDrawingIds: () => [...entries.keys()],

    setEntry(drawingId, entry) {
      hasUnsavedEntries ||= JSON.stringify(entry) !== JSON.stringify(entries.get(drawingId));
      entries.set(drawingId, entry);
    },

    removeEntry(drawingId) {
      if (entries.delete(drawingId)) hasUnsavedEntries = true;
    },

    listSkippedFiles() {
      const skippedFiles = [];
      entries.forEach(({ errorCode }, drawingId) => {
        if (errorCode) skippedFiles.push({ fileName: getDrawingFileName(drawingId), errorCode });
      });
      return skippedFiles;
    },

    /** Loads the stored entries, or none if they describe another account or directory. */
    async selectLocation(newLocationId) {
      if (newLocationId === locationId) return;
      const storedIndex = await readCacheFile(documents, REMOTE_INDEX_PATH, remoteIndexSchema);
      locationId = newLocationId;
      entries = new Map(storedIndex?.locationId === locationId ? storedIndex.entries : []);
    },

    async saveEntries() {
      if (!hasUnsavedEntries) return;
      hasUnsavedEntries = false;
      const index = { formatVersion: FORMAT_VERSION, locationId, entries: [...entries] };
      if (!(await writeCacheFile(documents, REMOTE_INDEX_PATH, index))) hasUnsavedEntries = true;
    },
  };
}
