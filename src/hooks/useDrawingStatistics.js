/** The streak and the number of days drawn. */
import { useMemo } from 'react';
import { computeStatistics } from '../calendar/computeStatistics';
import { useDrawingSummaries } from './useDrawingSummaries';
import { useToday } from './useToday';

/** Returns `{ current, longest, drawnDayCount }`. */
export function useDrawingStatistics() {
  const summaries = useDrawingSummaries();
  const { todayKey } = useToday();
  return useMemo(() => computeStatistics(summaries, todayKey), [summaries, todayKey]);
}
