/** Chooses between two versions of one drawing. */
import { createConflictCopy, getHeadRevisionId } from '../drawing/revisions';

function isNewer(drawing, otherDrawing) {
  const differenceMs = Date.parse(drawing.updatedAt) - Date.parse(otherDrawing.updatedAt);
  if (differenceMs !== 0) return differenceMs > 0;
  return getHeadRevisionId(drawing) > getHeadRevisionId(otherDrawing);
}

/**
 * Either argument may be undefined. Returns `{ action, conflictCopy }`: `action` is 'none',
 * 'upload' or 'download', and `conflictCopy` is the losing version unless the winner contains it.
 */
export function decideSyncAction(localDrawing, remoteDrawing) {
  if (!remoteDrawing) return { action: localDrawing ? 'upload' : 'none' };
  if (!localDrawing) return { action: 'download' };
  if (getHeadRevisionId(localDrawing) === getHeadRevisionId(remoteDrawing)) {
    return { action: 'none' };
  }

  const [action, winner, loser] = isNewer(localDrawing, remoteDrawing)
    ? ['upload', localDrawing, remoteDrawing]
    : ['download', remoteDrawing, localDrawing];
  if (winner.revisionIds.includes(getHeadRevisionId(loser))) return { action };
  return { action, conflictCopy: createConflictCopy(loser) };
}
