/** The pure layouts of the four formats and the two grids. */
import { formatDayKey } from '../../src/calendar/dayKeys';
import { containsRect, hasOverlap } from '../../src/rendering/geometry/rects';
import {
  SHARE_FORMATS,
  STORY_COVERED_BANDS,
  getFormatLayout,
} from '../../src/rendering/share/getFormatLayout';
import { getMonthLayout, getWeekLayout } from '../../src/rendering/share/gridLayouts';
import { THUMBNAIL_SIZE } from '../../src/storage/createDrawingImages';

const MONTHS = [
  { dayKey: '2027-02-10', rowCount: 4, dayCount: 28 },
  { dayKey: '2027-01-31', rowCount: 5, dayCount: 31 },
  { dayKey: '2028-02-01', rowCount: 5, dayCount: 29 },
  { dayKey: '2026-08-15', rowCount: 6, dayCount: 31 },
];
const LAYOUTS = [
  ...['feed', 'story', 'pair'].map((format) => [format, getFormatLayout(format)]),
  ['week', getWeekLayout('2027-01-07')],
  ...MONTHS.map(({ dayKey }) => [`month of ${dayKey}`, getMonthLayout(dayKey)]),
];

function listContentRects(layout) {
  const { cells = [], columnHeadings = [] } = layout;
  return [
    layout.pageRect,
    layout.blotRect,
    layout.captionRect,
    layout.headingRect,
    layout.detailRect,
    layout.watermarkRect,
    ...cells.flatMap(({ rect, labelRect }) => [rect, labelRect]),
    ...columnHeadings.map(({ rect }) => rect),
  ].filter(Boolean);
}

test.each(LAYOUTS)('the %s layout stays inside its image', (_, layout) => {
  const imageRect = { x: 0, y: 0, width: layout.width, height: layout.height };
  expect(listContentRects(layout).filter((rect) => !containsRect(imageRect, rect))).toEqual([]);
});

test.each(LAYOUTS)('no two parts of the %s layout overlap', (_, layout) => {
  const rects = listContentRects(layout);
  const overlappingRects = rects.filter((rect, index) =>
    rects.slice(index + 1).some((otherRect) => hasOverlap(rect, otherRect)),
  );
  expect(overlappingRects).toEqual([]);
});

test.each(Object.keys(SHARE_FORMATS))('the page of the %s format is square', (format) => {
  const { pageRect } = getFormatLayout(format);
  expect(pageRect.width).toBe(pageRect.height);
});

test('the Story format keeps clear of the bands that story apps cover', () => {
  const layout = getFormatLayout('story');
  const { top, bottom } = STORY_COVERED_BANDS;
  const safeRect = { x: 0, y: top, width: layout.width, height: layout.height - top - bottom };
  const rects = [layout.cardRect, ...listContentRects(layout)];
  expect(rects.filter((rect) => !containsRect(safeRect, rect))).toEqual([]);
});

test('a week across New Year reads from Monday to Sunday', () => {
  const cells = [...getWeekLayout('2027-01-03').cells];
  cells.sort((first, second) => first.rect.y - second.rect.y || first.rect.x - second.rect.x);
  expect(cells.map(({ dayKey }) => dayKey)).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test.each(MONTHS)('$dayKey has $dayCount cells in $rowCount rows', ({ dayKey, ...expected }) => {
  const { cells } = getMonthLayout(dayKey);
  const rowCount = new Set(cells.map(({ rect }) => rect.y)).size;
  expect({ rowCount, dayCount: cells.length }).toEqual(expected);
});

test.each(MONTHS)('every cell of $dayKey is under its weekday', ({ dayKey }) => {
  const { cells, columnHeadings } = getMonthLayout(dayKey);
  const findColumnLabel = (cell) => columnHeadings.find(({ rect }) => rect.x === cell.rect.x).label;
  const expectedHeadings = cells.map((cell) => formatDayKey(cell.dayKey, 'ddd').toUpperCase());
  expect(cells.map(findColumnLabel)).toEqual(expectedHeadings);
});

test('the largest grid cell does not enlarge a thumbnail', () => {
  expect(getWeekLayout('2027-01-07').cells[0].rect.width).toBeLessThanOrEqual(THUMBNAIL_SIZE);
});
