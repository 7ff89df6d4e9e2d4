/** One pass of sync: find what differs between the library and the cloud, and transfer it. */
import { CloudError } from './CloudError';
import { createDrawingSync } from './createDrawingSync';
import { createRemoteIndex } from './createRemoteIndex';
import { createTransferQueue } from './createTransferQueue';
import { planSync } from './planSync';

/** A kill during a long first sync repeats at most this many transfers. */
const TRANSFERS_PER_CHECKPOINT = 50;
/** Per pass and direction while the Canvas is open: few enough to finish between two strokes. */
export const MAX_CANVAS_TRANSFER_COUNT = 3;

export function createSyncPass({
  cloudStorage,
  fileStorage,
  drawingStore,
  drawingImages,
  lifecycleStore,
}) {
  const remoteIndex = createRemoteIndex(fileStorage.documents);
  // Written since the last listing. An optimization: `planSync` finds these drawings too.
  const changedIds = new Set();
  let hasNewConflictCopy = false;

  const { syncDrawing, hasThumbnail } = createDrawingSync({
    cloudStorage,
    remoteIndex,
    drawingStore,
    drawingImages,
    lifecycleStore,
    onConflictCopy(drawingId) {
      changedIds.add(drawingId);
      hasNewConflictCopy ||= !remoteIndex.getEntry(drawingId);
    },
  });
  const { transferDrawings } = createTransferQueue(syncDrawing);
  const isCanvasOpen = () => lifecycleStore.getState().isCanvasOpen;

  function needsUpload(drawingId) {
    const remoteHeadId = remoteIndex.getEntry(drawingId)?.headRevisionId;
    return drawingStore.getSummary(drawingId)?.headRevisionId !== remoteHeadId;
  }

  async function planWholeLibrary() {
    const remoteFiles = await cloudStorage.listFiles();
    if (!isCanvasOpen()) changedIds.clear();
    return planSync({ remoteFiles, remoteIndex, drawingStore, hasThumbnail });
  }

  /** Listing and downloads cost frames, so they wait for a pass that has no autosave to upload. */
  async function planForOpenCanvas() {
    const autosavedIds = [...changedIds].filter(needsUpload);
    if (autosavedIds.length > 0) return { incomingIds: [], outgoingIds: autosavedIds };
    const { incomingIds, outgoingIds } = await planWholeLibrary();
    return {
      incomingIds: incomingIds.slice(0, MAX_CANVAS_TRANSFER_COUNT),
      outgoingIds: outgoingIds.filter(needsUpload).slice(0, MAX_CANVAS_TRANSFER_COUNT),
    };
  }

  /** Resolves to `{ isComplete, skippedFiles }` and rejects with the first failure. */
  async function runPass({ location, isCancelled, onProgress }) {
    await remoteIndex.selectLocation(location.id);
    hasNewConflictCopy = false;
    const isWholeLibrary = !isCanvasOpen();
    const { incomingIds, outgoingIds } = isWholeLibrary
      ? await planWholeLibrary()
      : await planForOpenCanvas();

    const totalCount = incomingIds.length + outgoingIds.length;
    let completedCount = 0;
    const callbacks = {
      isCancelled: () => isCancelled() || (isWholeLibrary && isCanvasOpen()),
      async onTransferred() {
        completedCount += 1;
        onProgress({ completedCount, totalCount });
        if (completedCount % TRANSFERS_PER_CHECKPOINT > 0) return;
        await drawingStore.writeIndex();
        await remoteIndex.saveEntries();
      },
    };
    if (totalCount > 0) onProgress({ completedCount, totalCount });

    // Two lists, so that uploads refused by a full cloud do not stop downloads.
    const errors = [
      ...(await transferDrawings(incomingIds, callbacks)),
      ...(await transferDrawings(outgoingIds, callbacks)),
    ];
    if (isWholeLibrary) await remoteIndex.saveEntries();
    if (errors.length > 0) throw errors[0];
    if (location.isFull) throw new CloudError('quotaExceeded', 'the provider refused an upload');
    return {
      isComplete: completedCount === totalCount && !hasNewConflictCopy,
      skippedFiles: isWholeLibrary ? remoteIndex.listSkippedFiles() : [],
    };
  }

  return { runPass, markDrawingChanged: (drawingId) => changedIds.add(drawingId) };
}
