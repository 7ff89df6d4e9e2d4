/** The corner mark: the app's name and a blot's label, on paper so that it reads over any ink. */
import { Skia } from '@shopify/react-native-skia';
import { PAPER_COLOUR } from '../../drawing/constants';
import { drawShape } from './drawShape';
import { createParagraph } from './paragraphs';
import { BORDER_STYLE, HEADING_STYLE, SHARE_COLOURS } from './shareTheme';

const APP_NAME = 'BLOTLING';
// Each is relative to the mark's height.
const FONT_SIZE_RATIO = 0.46;
const LETTER_SPACING_RATIO = 0.08;
const PADDING_RATIO = 0.4;

/** Draws against the right edge of `rect`. A grid shows many blots and passes no `blotLabel`. */
export function drawWatermark(canvas, rect, blotLabel) {
  const text = blotLabel ? `${APP_NAME} · ${blotLabel}` : APP_NAME;
  const style = {
    ...HEADING_STYLE,
    colour: SHARE_COLOURS.accent,
    fontSize: rect.height * FONT_SIZE_RATIO,
    letterSpacing: rect.height * LETTER_SPACING_RATIO,
  };
  const paragraph = createParagraph(text, style, rect.width);
  const padding = rect.height * PADDING_RATIO;
  const width = paragraph.getLongestLine() + 2 * padding;
  const x = rect.x + rect.width - width;
  const radius = rect.height / 2;
  const outline = Skia.RRectXY({ ...rect, x, width }, radius, radius);
  drawShape({ colour: PAPER_COLOUR }, (paint) => canvas.drawRRect(outline, paint));
  drawShape(BORDER_STYLE, (paint) => canvas.drawRRect(outline, paint));
  paragraph.paint(canvas, x + padding, rect.y + (rect.height - paragraph.getHeight()) / 2);
  paragraph.dispose();
}
