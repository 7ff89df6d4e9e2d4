/**
 * Writes the two pictures that Android's widget picker shows.
 * Usage: npm run script dev/scripts/writeWidgetPreviews.js
 */
import { ClipOp, Skia } from '@shopify/react-native-skia';
import { addDays } from '../../src/calendar/dayKeys';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { renderImage } from '../../src/rendering/renderImage';
import { drawShape } from '../../src/rendering/share/drawShape';
import { loadShareFonts } from '../../src/rendering/share/loadShareFonts';
import { drawText } from '../../src/rendering/share/paragraphs';
import { planWidgetTimeline } from '../../src/widgetTimeline/planWidgetTimeline';
import { WIDGET_IMAGE_SIZE, renderBlotImage } from '../../src/widgetTimeline/widgetImages';
import { WIDGET_COLOURS, WIDGET_METRICS } from '../../widgets/widgetStyle';
import { writeOutputFile } from '../node/writeOutputFile';

const DAY_KEY = '2026-01-08';
const STREAK_DAY_OFFSETS = [-1, -2, -3];
const PIXELS_PER_DP = 3;
const SERIF = 'Fraunces_600SemiBold';
const SEMIBOLD = 'Inter_600SemiBold';

const colours = WIDGET_COLOURS.light;
const { padding, cornerRadius, detailsPadding, daySize, dayGap, fontSizes } = WIDGET_METRICS;
const pageSize = WIDGET_IMAGE_SIZE / PIXELS_PER_DP;

function createRoundedRect(inset, width, height) {
  const radius = cornerRadius - inset;
  return Skia.RRectXY(Skia.XYWHRect(inset, inset, width, height), radius, radius);
}

function drawBlotImage(canvas, { blotNumber }) {
  canvas.save();
  canvas.clipRRect(createRoundedRect(padding, pageSize, pageSize), ClipOp.Intersect, true);
  canvas.translate(padding, padding);
  canvas.scale(1 / PIXELS_PER_DP, 1 / PIXELS_PER_DP);
  canvas.drawImage(renderBlotImage(blotNumber), 0, 0);
  canvas.restore();
}

function drawFooter(canvas, { title }) {
  drawText(
    canvas,
    title,
    { fontFamily: SERIF, fontSize: fontSizes.footer, colour: colours.text, align: 'centre' },
    { x: padding, y: padding + pageSize, width: pageSize, height: 32 },
  );
}

function drawWeekDay(canvas, { initial, isMarked, isToday }, { x, y }) {
  const radius = daySize / 2;
  const drawCircle = (paint) => canvas.drawCircle(x + radius, y + radius, radius, paint);
  drawShape({ colour: isMarked ? colours.accent : colours.accentTint }, drawCircle);
  if (isToday) drawShape({ colour: colours.accent, strokeWidth: 1 }, drawCircle);
  const colour = isMarked || isToday ? colours.text : colours.secondaryText;
  drawText(
    canvas,
    initial,
    { fontFamily: SEMIBOLD, fontSize: fontSizes.day, colour, align: 'centre' },
    { x, y, width: daySize, height: daySize },
  );
}

function drawDetails(canvas, entry) {
  const x = padding + pageSize + detailsPadding.left;
  const drawLine = (text, y, style) =>
    drawText(
      canvas,
      text,
      { fontFamily: SEMIBOLD, fontSize: fontSizes.body, colour: colours.text, ...style },
      { x, y, width: 160, height: 36 },
    );
  drawLine(entry.heading.toUpperCase(), 4, {
    fontSize: fontSizes.heading,
    colour: colours.accentText,
    letterSpacing: WIDGET_METRICS.headingLetterSpacing,
  });
  drawLine(entry.title, 30, { fontFamily: SERIF, fontSize: fontSizes.title });
  drawLine(entry.caption, 58, { fontFamily: 'Inter_400Regular', colour: colours.secondaryText });
  drawLine(entry.streakText, 91);
  entry.weekDays.forEach((day, index) => {
    drawWeekDay(canvas, day, { x: x + index * (daySize + dayGap), y: 124 });
  });
}

const PREVIEWS = [
  { name: 'small', width: 156, height: 182, drawCaption: drawFooter },
  { name: 'medium', width: 328, height: 156, drawCaption: drawDetails },
];

export async function main() {
  await Promise.all([loadRenderingAssets(), loadShareFonts()]);
  const summaries = STREAK_DAY_OFFSETS.map((offset) => ({ dayKey: addDays(DAY_KEY, offset) }));
  const [entry] = planWidgetTimeline({ todayKey: DAY_KEY, summaries, hasThumbnail: () => false });
  for (const { name, width, height, drawCaption } of PREVIEWS) {
    const size = { width: width * PIXELS_PER_DP, height: height * PIXELS_PER_DP };
    const image = renderImage(size, (canvas) => {
      canvas.scale(PIXELS_PER_DP, PIXELS_PER_DP);
      const card = createRoundedRect(0, width, height);
      drawShape({ colour: colours.surface }, (paint) => canvas.drawRRect(card, paint));
      drawBlotImage(canvas, entry);
      drawCaption(canvas, entry);
    });
    writeOutputFile(`assets/widget-preview-${name}.png`, image.encodeToBytes());
  }
}
