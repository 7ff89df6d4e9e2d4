/**
 * Lays out text with Skia's paragraph API, which shapes every script and falls back to the phone's
 * fonts. A style is `{ fontFamily, fontSize, colour, letterSpacing?, align? }`, in pixels.
 */
import { Skia, TextAlign, TextDirection } from '@shopify/react-native-skia';
import { isRightToLeft } from './isRightToLeft';
import { getFontProvider } from './loadShareFonts';

const LINE_HEIGHT_RATIO = 1.2;
const SHRINK_STEP_RATIO = 0.94;
const MIN_FONT_SIZE = 8;
const EMOJI_PRESENTATION_SELECTOR = '\ufe0f';
const TEXT_ALIGNS = { left: TextAlign.Left, centre: TextAlign.Center, right: TextAlign.Right };

/** Inter adds Greek and Cyrillic, but its black heart or sun would also replace the emoji. */
function listFallbackFamilies(provider, text) {
  const families = Array.from({ length: provider.countFamilies() }, (_, index) =>
    provider.getFamilyName(index),
  );
  if (!text.includes(EMOJI_PRESENTATION_SELECTOR)) return families;
  return families.filter((family) => !family.startsWith('Inter'));
}

/** Returns a paragraph wrapped to `width`, which the caller disposes. */
export function createParagraph(text, style, width) {
  // The native binding throws on a style property that is present but undefined.
  const { fontFamily, fontSize, colour, letterSpacing = 0, align = 'left' } = style;
  const provider = getFontProvider();
  const textDirection = isRightToLeft(text) ? TextDirection.RTL : TextDirection.LTR;
  const builder = Skia.ParagraphBuilder.Make(
    { textAlign: TEXT_ALIGNS[align], textDirection },
    provider,
  );
  builder.pushStyle({
    color: Skia.Color(colour),
    fontFamilies: [fontFamily, ...listFallbackFamilies(provider, text)],
    fontSize,
    letterSpacing,
    heightMultiplier: LINE_HEIGHT_RATIO,
    halfLeading: true,
  });
  const paragraph = builder.addText(text).build();
  // The native builder has no dispose method, although its type declares one.
  builder.dispose?.();
  paragraph.layout(width);
  return paragraph;
}

/** Returns `text` wrapped, at the largest size up to the style's at which it fits `rect`. */
export function fitParagraph(text, style, rect) {
  const paragraph = createParagraph(text, style, rect.width);
  if (paragraph.getHeight() <= rect.height || style.fontSize <= MIN_FONT_SIZE) return paragraph;
  paragraph.dispose();
  const fontSize = Math.floor(style.fontSize * SHRINK_STEP_RATIO);
  return fitParagraph(text, { ...style, fontSize }, rect);
}

/** Draws `text` fitted into `rect` and centred in its height. Returns the text's width. */
export function drawText(canvas, text, style, rect) {
  const paragraph = fitParagraph(text, style, rect);
  paragraph.paint(canvas, rect.x, Math.round(rect.y + (rect.height - paragraph.getHeight()) / 2));
  const width = paragraph.getLongestLine();
  paragraph.dispose();
  return width;
}
