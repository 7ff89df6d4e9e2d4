/** A drawing's revision list, which tells an update from a concurrent edit. */
import { getThumbnailPath } from './createDrawing';

/** The last instant that an ISO 8601 timestamp with a four-digit year can hold. */
const MAX_TIMESTAMP_MS = Date.UTC(9999, 11, 31, 23, 59, 59, 999);

export function getHeadRevisionId({ revisionIds }) {
  return revisionIds[revisionIds.length - 1];
}

/**
 * Returns `drawing` as a new revision. Its `updatedAt` follows both its own previous value and
 * that of `storedDrawing`, the record it replaces if there is one, however wrong `nowMs` is.
 */
export function appendRevision(drawing, { revisionId, nowMs, storedDrawing = drawing }) {
  const previousMs = Math.max(Date.parse(drawing.updatedAt), Date.parse(storedDrawing.updatedAt));
  const updatedMs = Math.min(Math.max(nowMs, previousMs + 1), MAX_TIMESTAMP_MS);
  return {
    ...drawing,
    updatedAt: new Date(updatedMs).toISOString(),
    syncState: drawing.syncState === 'conflict' ? 'conflict' : 'local',
    revisionIds: [...drawing.revisionIds, revisionId],
  };
}

/** The id is the head revision's, so every device makes the same copy of the same version. */
export function createConflictCopy(drawing) {
  const id = getHeadRevisionId(drawing);
  return { ...drawing, id, thumbnailPath: getThumbnailPath(id), syncState: 'conflict' };
}

/** Returns `drawing` as the cloud holds it. A conflict copy stays marked on every device. */
export function toSyncedDrawing(drawing) {
  return drawing.syncState === 'local' ? { ...drawing, syncState: 'synced' } : drawing;
}

/**
 * Whether `summary` is a conflict copy of a version that `drawing`, another record, has continued
 * or still holds. It still holds it after a kill between storing the copy and the winner.
 */
export function isSupersededBy({ id, syncState, headRevisionId }, drawing) {
  if (syncState !== 'conflict') return false;
  // Of two records with one head, the copy is the one named after that head.
  if (headRevisionId === getHeadRevisionId(drawing)) return id === headRevisionId;
  return drawing.revisionIds.includes(headRevisionId);
}
