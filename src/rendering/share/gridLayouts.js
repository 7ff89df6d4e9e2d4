/**
 * Where each part of a week or month grid goes, in pixels. A layout is `{ width, height,
 * headingRect, detailRect, columnHeadings, cells, watermarkRect }`.
 */
import { formatDayKey } from '../../calendar/dayKeys';
import { getMonthWeeks } from '../../calendar/getMonthWeeks';
import { DAYS_PER_WEEK, getWeekDayKeys } from '../../calendar/getWeekDayKeys';

const WIDTH = 2160;
const MARGIN = 110;
const HEADING_HEIGHT = 170;
const DETAIL_HEIGHT = 70;
const COLUMN_HEADING_HEIGHT = 80;
const FOOTER_HEIGHT = 160;
const WATERMARK_SIZE = { width: 400, height: 80 };

// The week's heading takes the first two positions of a 3×3 grid.
const WEEK_GRID = { columnCount: 3, top: MARGIN, cellSize: 620, gap: 40, labelHeight: 76 };
const WEEK_HEADING_SPAN = 2;
const MONTH_GRID = {
  columnCount: DAYS_PER_WEEK,
  top: 470,
  cellSize: 260,
  gap: 20,
  labelHeight: 56,
};

function createCell({ columnCount, top, cellSize, gap, labelHeight }, positionIndex) {
  const x = MARGIN + (positionIndex % columnCount) * (cellSize + gap);
  const y = top + Math.floor(positionIndex / columnCount) * (cellSize + labelHeight + gap);
  return {
    rect: { x, y, width: cellSize, height: cellSize },
    labelRect: { x, y: y + cellSize, width: cellSize, height: labelHeight },
  };
}

function createLayout({ headingRect, columnHeadings, cells }) {
  const { labelRect } = cells[cells.length - 1];
  const footerY = labelRect.y + labelRect.height;
  return {
    width: WIDTH,
    height: footerY + FOOTER_HEIGHT,
    headingRect,
    detailRect: { ...headingRect, y: headingRect.y + HEADING_HEIGHT, height: DETAIL_HEIGHT },
    columnHeadings,
    cells,
    watermarkRect: {
      x: WIDTH - MARGIN - WATERMARK_SIZE.width,
      y: footerY + (FOOTER_HEIGHT - WATERMARK_SIZE.height) / 4,
      ...WATERMARK_SIZE,
    },
  };
}

export function getWeekLayout(dayKey) {
  const cells = getWeekDayKeys(dayKey).map((cellDayKey, index) => ({
    dayKey: cellDayKey,
    label: formatDayKey(cellDayKey, 'dddd D'),
    ...createCell(WEEK_GRID, WEEK_HEADING_SPAN + index),
  }));
  const headingRect = {
    x: MARGIN,
    y: MARGIN + (WEEK_GRID.cellSize - HEADING_HEIGHT - DETAIL_HEIGHT) / 2,
    width: WEEK_HEADING_SPAN * WEEK_GRID.cellSize,
    height: HEADING_HEIGHT,
  };
  return createLayout({ headingRect, columnHeadings: [], cells });
}

export function getMonthLayout(dayKey) {
  const cells = getMonthWeeks(dayKey)
    .flat()
    .map((cellDayKey, index) => ({ dayKey: cellDayKey, ...createCell(MONTH_GRID, index) }))
    .filter((cell) => cell.dayKey)
    .map((cell) => ({ ...cell, label: formatDayKey(cell.dayKey, 'D') }));
  const columnHeadings = getWeekDayKeys(dayKey).map((weekdayKey, index) => ({
    label: formatDayKey(weekdayKey, 'ddd').toUpperCase(),
    rect: {
      ...createCell(MONTH_GRID, index).rect,
      y: MONTH_GRID.top - COLUMN_HEADING_HEIGHT,
      height: COLUMN_HEADING_HEIGHT,
    },
  }));
  const headingRect = { x: MARGIN, y: MARGIN, width: WIDTH - 2 * MARGIN, height: HEADING_HEIGHT };
  return createLayout({ headingRect, columnHeadings, cells });
}
