/** Syncs a list of drawings a few at a time, so that a failing one blocks no other. */
import pLimit from 'p-limit';

export const MAX_CONCURRENT_TRANSFER_COUNT = 3;
/** This many failures in a row indicate an outage, so the rest of the list waits for a retry. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 6;

export function createTransferQueue(syncDrawing) {
  const concurrencyLimit = pLimit(MAX_CONCURRENT_TRANSFER_COUNT);
  // In order of their latest failure.
  const failedIds = new Set();

  function moveFailedIdsLast(drawingIds) {
    const queuedIds = new Set(drawingIds);
    const retriedIds = [...failedIds].filter((id) => queuedIds.has(id));
    return drawingIds.filter((id) => !failedIds.has(id)).concat(retriedIds);
  }

  /** Returns the errors. Starts no transfer once `isCancelled()` is true. */
  async function transferDrawings(drawingIds, { isCancelled, onTransferred }) {
    const errors = [];
    let consecutiveFailureCount = 0;
    await concurrencyLimit.map(moveFailedIdsLast(drawingIds), async (drawingId) => {
      if (isCancelled() || consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) return;
      failedIds.delete(drawingId);
      try {
        await syncDrawing(drawingId);
        consecutiveFailureCount = 0;
        await onTransferred();
      } catch (error) {
        failedIds.add(drawingId);
        consecutiveFailureCount += 1;
        errors.push(error);
      }
    });
    return errors;
  }

  return { transferDrawings };
}
