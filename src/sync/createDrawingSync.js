/** Brings one drawing's local record, remote file and remote thumbnail into agreement. */
import { DrawingError } from '../drawing/DrawingError';
import { getHeadRevisionId } from '../drawing/revisions';
import { createRemoteDrawings } from './createRemoteDrawings';

export function createDrawingSync({
  cloudStorage,
  remoteIndex,
  drawingStore,
  drawingImages,
  lifecycleStore,
  onConflictCopy,
}) {
  const remoteDrawings = createRemoteDrawings(cloudStorage);

  /** Sync never renders: a thumbnail is uploaded once the Canvas or a list has produced it. */
  function hasThumbnail(summary) {
    return summary.strokeCount === 0 || drawingImages.getThumbnailUri(summary) !== null;
  }

  async function uploadThumbnail(drawingId) {
    const entry = remoteIndex.getEntry(drawingId);
    const summary = drawingStore.getSummary(drawingId);
    if (entry.headRevisionId === entry.thumbnailRevisionId) return;
    if (entry.headRevisionId !== summary?.headRevisionId) return;

    const bytes = await (summary.strokeCount === 0
      ? drawingImages.createBlankThumbnailBytes()
      : drawingImages.readThumbnailBytes(summary));
    if (!bytes) return;
    await cloudStorage.writeFile(`${drawingId}.jpg`, bytes);
    remoteIndex.setEntry(drawingId, { ...entry, thumbnailRevisionId: entry.headRevisionId });
  }

  async function applyDecision({ action, drawing }, remoteVersionTag) {
    const previousEntry = remoteIndex.getEntry(drawing.id);
    const headRevisionId = getHeadRevisionId(drawing);
    const { isCanvasOpen } = lifecycleStore.getState();

    let versionTag = remoteVersionTag;
    if (action === 'upload') {
      const content = await remoteDrawings.writeDrawing(drawing);
      versionTag = isCanvasOpen ? null : await remoteDrawings.readVersionTag(drawing.id, content);
    }

    // A revision's author uploads its thumbnail. A delete is the exception: this device's older
    // thumbnail may have landed after the author's blank one.
    const ownsThumbnail = action !== 'download' || (drawing.deleted && previousEntry);
    const thumbnailRevisionId = ownsThumbnail ? previousEntry?.thumbnailRevisionId : headRevisionId;
    remoteIndex.setEntry(drawing.id, { versionTag, headRevisionId, thumbnailRevisionId });

    // The next autosave would outdate the rest, so the pass after the Canvas closes does it.
    if (isCanvasOpen) return;
    await drawingStore.markDrawingSynced(drawing.id, headRevisionId);
    await uploadThumbnail(drawing.id);
  }

  /** Rejects when the cloud or the disk fails. An invalid file is recorded as skipped instead. */
  async function syncDrawing(drawingId) {
    const remoteFile = await remoteDrawings.readDrawing(drawingId);
    const { versionTag, errorCode } = remoteFile;
    if (errorCode) remoteIndex.setEntry(drawingId, { versionTag, errorCode });
    if (!remoteFile.canOverwrite) return;

    try {
      const decision = await drawingStore.mergeRemoteDrawing(drawingId, remoteFile.drawing);
      if (decision.conflictCopy) onConflictCopy(decision.conflictCopy.id);
      if (decision.drawing) await applyDecision(decision, versionTag);
      else if (decision.isRestored)
        remoteIndex.setEntry(drawingId, { versionTag, isRestored: true });
      else if (!errorCode) remoteIndex.removeEntry(drawingId);
    } catch (error) {
      if (!(error instanceof DrawingError)) throw error;
      remoteIndex.setEntry(drawingId, { versionTag: null, errorCode: error.code });
    }
  }

  return { syncDrawing, hasThumbnail };
}
