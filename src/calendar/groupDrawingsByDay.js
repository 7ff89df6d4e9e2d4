/** Groups drawings by the day on which they were made. */
import { getBlotNumber } from '../blot/getBlotNumber';
import { findLatestDrawing } from '../drawing/findLatestDrawing';

/** The drawing of the day's own blot, else the latest. An original precedes its conflict copy. */
function selectCellDrawing(dayKey, daySummaries) {
  return (
    findLatestDrawing(daySummaries, { blotNumber: getBlotNumber(dayKey) }) ??
    findLatestDrawing(daySummaries, daySummaries[0])
  );
}

/**
 * `summaries` is ordered newest first. Returns a Map from day key to that day's summaries: first
 * the one that its calendar cell shows, then the others, newest first.
 */
export function groupDrawingsByDay(summaries) {
  const summariesByDay = new Map();
  for (const summary of summaries) {
    if (!summariesByDay.has(summary.dayKey)) summariesByDay.set(summary.dayKey, []);
    summariesByDay.get(summary.dayKey).push(summary);
  }
  summariesByDay.forEach((daySummaries, dayKey) => {
    if (daySummaries.length === 1) return;
    const cellSummary = selectCellDrawing(dayKey, daySummaries);
    const otherSummaries = daySummaries.filter((summary) => summary !== cellSummary);
    summariesByDay.set(dayKey, [cellSummary, ...otherSummaries]);
  });
  return summariesByDay;
}
