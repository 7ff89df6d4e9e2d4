/** The observable library of drawings: the only reader and writer of their files. */
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createSummary } from '../drawing/createSummary';
import { DrawingError } from '../drawing/DrawingError';
import { hasUnsavedChanges } from '../drawing/hasUnsavedChanges';
import {
  appendRevision,
  createConflictCopy,
  getHeadRevisionId,
  isSupersededBy,
  toSyncedDrawing,
} from '../drawing/revisions';
import { forEachTimeSliced } from '../scheduling/forEachTimeSliced';
import { decideSyncAction } from '../sync/decideSyncAction';
import { createDrawingRecords } from './createDrawingRecords';
import { createSummaryIndex } from './createSummaryIndex';

/** A kill during a long index rebuild repeats at most this many reads. */
const DRAWINGS_PER_CHECKPOINT = 250;
const DELETED_FIELDS = { deleted: true, title: '', strokes: [] };

export function createDrawingStore({ fileStorage, createUuid }) {
  const summaryIndex = createSummaryIndex();
  const records = createDrawingRecords({ documents: fileStorage.documents, summaryIndex });
  // One lock covers a drawing together with its conflict copies and the index. It is held only
  // for local file access, never across a cloud call.
  const mutex = new Mutex();
  const { getState, getInitialState, setState, subscribe } = createStore(() => ({
    status: 'loading',
    loadProgress: null,
    summaries: summaryIndex.getListedSummaries(),
    unreadableFiles: records.getUnreadableFiles(),
    // A new `{ drawingId }` after each change that the user makes on this device.
    lastEdit: null,
  }));

  function publishState(changes) {
    const state = {
      ...getState(),
      summaries: summaryIndex.getListedSummaries(),
      unreadableFiles: records.getUnreadableFiles(),
      ...changes,
    };
    if (!shallow(state, getState())) setState(state);
  }

  /** Returns `operation` run under the lock, publishing what it changed even if it fails. */
  function withLock(operation) {
    return (...args) => mutex.runExclusive(() => operation(...args).finally(() => publishState()));
  }

  const reindexDrawing = withLock(records.readRecord);
  const writeIndex = withLock(records.writeIndex);

  /** Reads the index, and only the drawings that it lacks or that were saved after it. */
  async function loadLibrary() {
    const staleIds = await mutex.runExclusive(records.loadIndex);
    await forEachTimeSliced(staleIds, async (drawingId, index) => {
      setState({ loadProgress: { completedCount: index, totalCount: staleIds.length } });
      await mutex.runExclusive(() => records.readRecord(drawingId));
      if ((index + 1) % DRAWINGS_PER_CHECKPOINT === 0) await mutex.runExclusive(records.writeIndex);
    });
    await writeIndex();
    publishState({ status: 'ready', loadProgress: null });
  }

  /**
   * Rereads files that changed outside the app, as after a restored backup. This reads every
   * file's metadata, so it runs after launch. Like `writeIndex`, it rejects for no file error.
   */
  async function verifyIndex() {
    await forEachTimeSliced(summaryIndex.getAllSummaries(), async (summary) => {
      if (await records.isSummaryStale(summary)) await reindexDrawing(summary.id);
    });
  }

  /** Returns undefined when there is no record, and throws when its file is unreadable. */
  async function findRecord(drawingId) {
    const { drawing, error } = await records.readRecord(drawingId);
    if (error) throw error;
    return drawing;
  }

  async function readDrawing(drawingId) {
    const drawing = await findRecord(drawingId);
    if (!drawing || drawing.deleted) {
      throw new DrawingError('missing', `drawing ${drawingId} is deleted or was never stored`);
    }
    return drawing;
  }

  async function storeConflictCopy(conflictCopy) {
    const existingDrawing = await findRecord(conflictCopy.id);
    if (!existingDrawing) {
      await records.writeRecord(conflictCopy);
    } else if (!existingDrawing.revisionIds.includes(conflictCopy.id)) {
      throw new DrawingError('damaged', `revision id ${conflictCopy.id} names another drawing`);
    }
  }

  /** Saves on top of `drawing.revisionIds`. Returns the revision that the next save builds on. */
  async function saveDrawing(drawing) {
    const { drawing: storedDrawing, error } = await records.readRecord(drawing.id);
    if (error && !(error instanceof DrawingError)) throw error;
    if (storedDrawing && !hasUnsavedChanges(drawing, storedDrawing)) return storedDrawing;

    const revisionId = createUuid();
    const revision = appendRevision(drawing, { revisionId, nowMs: Date.now(), storedDrawing });
    // An unreadable file stays untouched, so the new revision is stored beside it.
    const { action, conflictCopy } = error
      ? { action: 'none', conflictCopy: createConflictCopy(revision) }
      : decideSyncAction(revision, storedDrawing);
    if (conflictCopy) await storeConflictCopy(conflictCopy);
    if (action === 'upload') await records.writeRecord(revision, { isNewRevision: true });
    publishState({ lastEdit: { drawingId: drawing.id } });
    return revision;
  }

  async function updateDrawing(drawingId, changes) {
    return saveDrawing({ ...(await readDrawing(drawingId)), ...changes });
  }

  async function deleteDrawing(drawingId) {
    const drawing = await findRecord(drawingId);
    if (!drawing) return;
    // Hidden copies go first: if the app is killed meanwhile, the user can still delete again.
    for (const summary of summaryIndex.getRelatedSummaries(summaryIndex.getSummary(drawingId))) {
      if (!isSupersededBy(summary, drawing)) continue;
      const { drawing: hiddenCopy } = await records.readRecord(summary.id);
      if (hiddenCopy) await saveDrawing({ ...hiddenCopy, ...DELETED_FIELDS });
    }
    await saveDrawing({ ...drawing, ...DELETED_FIELDS });
  }

  /** Stores `remoteDrawing` as a conflict copy beside its damaged file, which stays untouched. */
  async function restoreRemoteDrawing(remoteDrawing) {
    const copy = createConflictCopy(remoteDrawing);
    if (copy.id !== remoteDrawing.id) return storeConflictCopy(copy);
    // The damaged file is itself that copy, so only a new revision has a free id.
    if (!(await records.isCopySuperseded(createSummary(copy)))) await saveDrawing(copy);
  }

  /**
   * Applies the sync decision for `remoteDrawing`, which is undefined when the cloud has none.
   * Returns the decision and the `drawing` that is stored afterwards, or `{ isRestored: true }`.
   */
  async function mergeRemoteDrawing(drawingId, remoteDrawing) {
    const { drawing: localDrawing, error } = await records.readRecord(drawingId);
    if (error?.code === 'damaged' && remoteDrawing) {
      await restoreRemoteDrawing(remoteDrawing);
      return { isRestored: true };
    }
    if (error) throw error;

    const decision = decideSyncAction(localDrawing, remoteDrawing);
    if (decision.conflictCopy) await storeConflictCopy(decision.conflictCopy);
    if (decision.action !== 'download') return { ...decision, drawing: localDrawing };
    await records.writeRecord(toSyncedDrawing(remoteDrawing));
    return { ...decision, drawing: remoteDrawing };
  }

  /** Sets `syncState` without a new revision, unless `headRevisionId` is no longer the head. */
  async function markDrawingSynced(drawingId, headRevisionId) {
    const drawing = await findRecord(drawingId);
    if (drawing?.syncState === 'local' && getHeadRevisionId(drawing) === headRevisionId) {
      await records.writeRecord(toSyncedDrawing(drawing));
    }
  }

  return {
    getState,
    getInitialState,
    subscribe,
    loadLibrary,
    verifyIndex,
    writeIndex,
    // Unlike `summaries`, these two include deleted, empty and superseded records.
    getSummary: summaryIndex.getSummary,
    getAllSummaries: summaryIndex.getAllSummaries,
    readDrawing: withLock(readDrawing),
    saveDrawing: withLock(saveDrawing),
    updateDrawing: withLock(updateDrawing),
    deleteDrawing: withLock(deleteDrawing),
    mergeRemoteDrawing: withLock(mergeRemoteDrawing),
    markDrawingSynced: withLock(markDrawingSynced),
  };
}
