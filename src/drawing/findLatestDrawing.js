/** Chooses the drawing that opening a blot continues. */
import { isSameBlot } from '../blot/blotReference';

/**
 * `summaries` is ordered newest first. A conflict copy counts only when the blot has no other
 * drawing. Returns undefined when the blot has none.
 */
export function findLatestDrawing(summaries, blot) {
  const blotSummaries = summaries.filter((summary) => isSameBlot(summary, blot));
  return blotSummaries.find((summary) => summary.syncState !== 'conflict') ?? blotSummaries[0];
}
