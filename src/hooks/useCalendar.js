/** The month that the Calendar shows. */
import { useMemo, useState } from 'react';
import { getCalendarMonths } from '../calendar/getCalendarMonths';
import { getCalendarWeeks } from '../calendar/getCalendarWeeks';
import { clampMonthKey, getMonthKey } from '../calendar/monthKeys';
import { useDrawingSummaries } from './useDrawingSummaries';
import { useToday } from './useToday';

export function useCalendar() {
  const summaries = useDrawingSummaries();
  const { todayKey } = useToday();
  // null follows today, also across midnight.
  const [selectedMonthKey, setSelectedMonthKey] = useState(null);
  const months = useMemo(() => getCalendarMonths(summaries, todayKey), [summaries, todayKey]);
  const currentMonthKey = getMonthKey(todayKey);
  const monthKey = clampMonthKey(selectedMonthKey ?? currentMonthKey, months);
  const weeks = useMemo(
    () => getCalendarWeeks({ monthKey, summaries, todayKey }),
    [monthKey, summaries, todayKey],
  );

  return {
    months,
    monthKey,
    weeks,
    latestSummary: months.summariesByMonth.get(monthKey)?.[0],
    isLibraryEmpty: summaries.length === 0,
    isCurrentMonth: monthKey === currentMonthKey,
    selectMonth: setSelectedMonthKey,
    selectCurrentMonth: () => setSelectedMonthKey(null),
  };
}
