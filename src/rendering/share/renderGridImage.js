/** Renders a week or month of drawings as one image. */
import { MipmapMode, Skia } from '@shopify/react-native-skia';
import { formatBlotLabel } from '../../blot/blotReference';
import { PAPER_COLOUR } from '../../drawing/constants';
import { drawScaledImage } from '../drawScaledImage';
import { createSurface } from '../renderImage';
import { drawShape } from './drawShape';
import { drawWatermark } from './drawWatermark';
import { drawText } from './paragraphs';
import { DETAIL_STYLE, HEADING_STYLE, LABEL_STYLE, SHARE_COLOURS } from './shareTheme';

const GRID_HEADING_STYLE = { ...HEADING_STYLE, fontSize: 140 };
const GRID_DETAIL_STYLE = { ...DETAIL_STYLE, fontSize: 52 };
const COLUMN_HEADING_STYLE = {
  ...LABEL_STYLE,
  colour: SHARE_COLOURS.accent,
  fontSize: 30,
  letterSpacing: 4,
};
/** Relative to the height of a cell's label. */
const LABEL_FONT_SIZE_RATIO = 0.5;
const LABEL_GAP = 18;

function drawHeadings(canvas, layout, caption) {
  drawText(canvas, caption.heading, GRID_HEADING_STYLE, layout.headingRect);
  drawText(canvas, caption.detail, GRID_DETAIL_STYLE, layout.detailRect);
  for (const { label, rect } of layout.columnHeadings) {
    drawText(canvas, label, COLUMN_HEADING_STYLE, rect);
  }
}

/** The blot follows the day closely, or it would read as part of the next cell's label. */
function drawCellLabel(canvas, { label, labelRect }, summary) {
  const fontSize = labelRect.height * LABEL_FONT_SIZE_RATIO;
  const dayWidth = drawText(canvas, label, { ...LABEL_STYLE, fontSize }, labelRect);
  if (!summary) return;
  const blotRect = { ...labelRect, x: labelRect.x + dayWidth + LABEL_GAP };
  drawText(canvas, formatBlotLabel(summary), { ...DETAIL_STYLE, fontSize }, blotRect);
}

/**
 * `summariesByDay` maps a day key to its cell's summary. `loadCellImage(summary)` is awaited for
 * one cell at a time, and its image is disposed before the next. The caller disposes the result.
 */
export async function renderGridImage({
  layout,
  caption,
  summariesByDay,
  hasWatermark,
  loadCellImage,
}) {
  const surface = createSurface(layout.width, layout.height);
  try {
    const canvas = surface.getCanvas();
    canvas.drawColor(Skia.Color(SHARE_COLOURS.gridBackground));
    drawHeadings(canvas, layout, caption);
    for (const cell of layout.cells) {
      const summary = summariesByDay.get(cell.dayKey);
      drawCellLabel(canvas, cell, summary);
      if (summary) {
        const image = await loadCellImage(summary);
        drawScaledImage(canvas, image, cell.rect, MipmapMode.Nearest);
        image.dispose();
      } else {
        drawShape({ colour: PAPER_COLOUR }, (paint) => canvas.drawRect(cell.rect, paint));
      }
    }
    if (hasWatermark) drawWatermark(canvas, layout.watermarkRect);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
