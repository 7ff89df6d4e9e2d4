/**
 * Derives the sync queue from the library and the remote index. No separate queue is stored, so a
 * kill between a save and its upload cannot drop an entry.
 */
import { parseDrawingFileName } from '../drawing/drawingFormat';

function sortIdsByRecency(changeTimesById) {
  return [...changeTimesById.keys()].sort(
    (firstId, secondId) => changeTimesById.get(secondId) - changeTimesById.get(firstId),
  );
}

/**
 * Returns `{ incomingIds, outgoingIds }`, each most recently changed first: drawings whose remote
 * file is new or changed, and the others that have something to upload or confirm.
 */
export function planSync({ remoteFiles, remoteIndex, drawingStore, hasThumbnail }) {
  const listedIds = new Set();
  const incomingTimesById = new Map();
  const outgoingTimesById = new Map();

  function hasLocalWork(summary, entry) {
    if (incomingTimesById.has(summary.id)) return false;
    if (!entry || !listedIds.has(summary.id)) return true;
    if (entry.errorCode) return false;
    return (
      summary.headRevisionId !== entry.headRevisionId ||
      summary.syncState === 'local' ||
      (summary.headRevisionId !== entry.thumbnailRevisionId && hasThumbnail(summary))
    );
  }

  // A damaged local file counts as missing, so that its cloud version is restored.
  const skippedNames = drawingStore
    .getState()
    .unreadableFiles.filter((file) => file.errorCode !== 'damaged')
    .map((file) => file.fileName);
  for (const { fileName, versionTag, modifiedAt } of remoteFiles) {
    const drawingId = parseDrawingFileName(fileName);
    if (!drawingId) continue;
    listedIds.add(drawingId);
    if (skippedNames.includes(fileName)) continue;
    const entry = remoteIndex.getEntry(drawingId);
    const isMissingLocally =
      !entry?.errorCode && !entry?.isRestored && !drawingStore.getSummary(drawingId);
    if (versionTag !== entry?.versionTag || isMissingLocally) {
      incomingTimesById.set(drawingId, modifiedAt);
    }
  }

  for (const summary of drawingStore.getAllSummaries()) {
    if (hasLocalWork(summary, remoteIndex.getEntry(summary.id))) {
      outgoingTimesById.set(summary.id, Date.parse(summary.updatedAt));
    }
  }

  // A skipped file that is no longer listed is read once more, which clears its entry.
  for (const drawingId of remoteIndex.getDrawingIds()) {
    const isUnplanned = !listedIds.has(drawingId) && !outgoingTimesById.has(drawingId);
    if (isUnplanned && remoteIndex.getEntry(drawingId).errorCode) {
      incomingTimesById.set(drawingId, 0);
    }
  }

  return {
    incomingIds: sortIdsByRecency(incomingTimesById),
    outgoingIds: sortIdsByRecency(outgoingTimesById),
  };
}
