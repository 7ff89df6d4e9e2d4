/** Selects the drawings, layout and caption of a week or month grid. */
import { formatDayKey } from '../calendar/dayKeys';
import { groupDrawingsByDay } from '../calendar/groupDrawingsByDay';
import { getMonthLayout, getWeekLayout } from '../rendering/share/gridLayouts';
import { formatCount } from '../text/formatCount';

function describeWeek(cells) {
  const firstKey = cells[0].dayKey;
  const lastKey = cells[cells.length - 1].dayKey;
  const formatFirstAndLast = (pattern) =>
    [firstKey, lastKey].map((key) => formatDayKey(key, pattern));
  const [firstMonth, lastMonth] = formatFirstAndLast('MMMM');
  return {
    heading:
      firstMonth === lastMonth
        ? `${formatFirstAndLast('D').join('–')} ${lastMonth}`
        : formatFirstAndLast('D MMM').join(' – '),
    years: [...new Set(formatFirstAndLast('YYYY'))].join('–'),
  };
}

function describeMonth(dayKey) {
  return { heading: formatDayKey(dayKey, 'MMMM'), years: formatDayKey(dayKey, 'YYYY') };
}

function formatDetail(years, drawnDayCount) {
  if (drawnDayCount === 0) return years;
  return `${years}  ·  ${formatCount(drawnDayCount, 'day')} drawn`;
}

/** `kind` is 'week' or 'month', and `dayKey` any day in it. `summaries` is the whole library. */
export function describeGrid({ kind, dayKey }, summaries) {
  const layout = kind === 'week' ? getWeekLayout(dayKey) : getMonthLayout(dayKey);
  const dayKeys = new Set(layout.cells.map((cell) => cell.dayKey));
  const drawingsByDay = groupDrawingsByDay(
    summaries.filter((summary) => dayKeys.has(summary.dayKey)),
  );
  const summariesByDay = new Map([...drawingsByDay].map(([key, [summary]]) => [key, summary]));
  const { heading, years } = kind === 'week' ? describeWeek(layout.cells) : describeMonth(dayKey);
  const caption = { heading, detail: formatDetail(years, summariesByDay.size) };
  return { layout, caption, summariesByDay };
}
