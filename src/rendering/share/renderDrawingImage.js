/** Renders one drawing in a share format. */
import { Skia } from '@shopify/react-native-skia';
import { colord } from 'colord';
import { formatBlotLabel } from '../../blot/blotReference';
import { PAGE_SIZE, PAPER_COLOUR } from '../../drawing/constants';
import { DEFAULT_BLOT_SETTINGS } from '../../drawing/createDrawing';
import { renderImage } from '../renderImage';
import { renderPage } from '../renderPage';
import { drawCaption } from './drawCaption';
import { drawShape } from './drawShape';
import { drawWatermark } from './drawWatermark';
import { getFormatLayout } from './getFormatLayout';
import { BORDER_STYLE, SHARE_COLOURS } from './shareTheme';

// In pixels.
const SHADOW_OFFSET = 18;
const SHADOW_SIGMA = 24;
const ARROW = { halfLength: 30, headLength: 16, strokeWidth: 4 };
// In HSL percentages: dark enough for a story app's white controls.
const BACKDROP_LIGHTNESS = 24;
const MAX_BACKDROP_SATURATION = 48;

/** Draws a sheet of paper on a deep shade of the blot's ink. */
function drawCard(canvas, rect, inkColour) {
  const { h: hue, s: saturation } = colord(inkColour).toHsl();
  const backdrop = colord({
    h: hue,
    s: Math.min(saturation, MAX_BACKDROP_SATURATION),
    l: BACKDROP_LIGHTNESS,
  });
  canvas.drawColor(Skia.Color(backdrop.toHex()));
  drawShape({ colour: SHARE_COLOURS.shadow, blurSigma: SHADOW_SIGMA }, (paint) =>
    canvas.drawRect({ ...rect, y: rect.y + SHADOW_OFFSET }, paint),
  );
  drawShape({ colour: PAPER_COLOUR }, (paint) => canvas.drawRect(rect, paint));
}

function drawPage(canvas, rect, content) {
  canvas.save();
  canvas.translate(rect.x, rect.y);
  canvas.scale(rect.width / PAGE_SIZE, rect.height / PAGE_SIZE);
  renderPage(canvas, content);
  canvas.restore();
}

function drawBorder(canvas, rect) {
  drawShape(BORDER_STYLE, (paint) => canvas.drawRect(rect, paint));
}

function drawArrow(canvas, { x, y }) {
  const tipX = x + ARROW.halfLength;
  drawShape({ colour: SHARE_COLOURS.accent, strokeWidth: ARROW.strokeWidth }, (paint) => {
    canvas.drawLine(x - ARROW.halfLength, y, tipX, y, paint);
    canvas.drawLine(tipX - ARROW.headLength, y - ARROW.headLength, tipX, y, paint);
    canvas.drawLine(tipX - ARROW.headLength, y + ARROW.headLength, tipX, y, paint);
  });
}

// A blot that was faded or outlined under the drawing would leave the "before" page almost blank.
function getBareBlotPage(summary) {
  const blotStyle = { ...DEFAULT_BLOT_SETTINGS.blotStyle, colour: summary.blotStyle.colour };
  return { ...summary, blotStyle };
}

/** Returns an opaque image, which the caller disposes. Needs `loadShareFonts()`. */
export function renderDrawingImage({ summary, strokeLayer, format, hasWatermark }) {
  const layout = getFormatLayout(format);
  return renderImage(layout, (canvas) => {
    canvas.drawColor(Skia.Color(PAPER_COLOUR));
    if (layout.cardRect) drawCard(canvas, layout.cardRect, summary.blotStyle.colour);
    if (layout.blotRect) {
      drawPage(canvas, layout.blotRect, { page: getBareBlotPage(summary), strokeLayer: null });
      drawBorder(canvas, layout.blotRect);
      drawArrow(canvas, layout.arrowCentre);
    }
    drawPage(canvas, layout.pageRect, { page: summary, strokeLayer });
    if (layout.captionRect) {
      drawBorder(canvas, layout.pageRect);
      drawCaption(canvas, layout.captionRect, summary);
    }
    if (hasWatermark) drawWatermark(canvas, layout.watermarkRect, formatBlotLabel(summary));
  });
}
