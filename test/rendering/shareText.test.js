/** The caption and the watermark. CanvasKit has no system fonts, so fallback is not covered. */
import { Skia } from '@shopify/react-native-skia';
import { containsRect, expandRect } from '../../src/rendering/geometry/rects';
import { renderImage } from '../../src/rendering/renderImage';
import { drawCaption, getCaption } from '../../src/rendering/share/drawCaption';
import { drawWatermark } from '../../src/rendering/share/drawWatermark';
import { getFormatLayout } from '../../src/rendering/share/getFormatLayout';
import { isRightToLeft } from '../../src/rendering/share/isRightToLeft';
import { loadShareFonts } from '../../src/rendering/share/loadShareFonts';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';
import { findDifferenceRect, getColour, readBitmap } from '../support/rendering/bitmaps';

const IMAGE_SIZE = { width: 1500, height: 400 };
const ORIGIN = { x: 50, y: 80 };
/** A serif or a border can overhang its box. */
const OVERHANG = 3;
const WATERMARK_RECT = { ...getFormatLayout('square').watermarkRect, ...ORIGIN };

beforeAll(loadShareFonts);

const renderContent = (drawContent) => readBitmap(renderImage(IMAGE_SIZE, drawContent));
const getCaptionRect = (format) => ({ ...getFormatLayout(format).captionRect, ...ORIGIN });

function findDrawnRect(drawContent) {
  const emptyBitmap = renderContent(() => {});
  return findDifferenceRect(renderContent(drawContent), emptyBitmap);
}

function findCaptionRect(rect, title) {
  return findDrawnRect((canvas) => drawCaption(canvas, rect, createDrawingFixture({ title })));
}

test.each([
  [{ title: 'Heron' }, 'Heron', 'Blot No. 372  ·  7 January 2027'],
  [{ title: 'Two\nlines' }, 'Two lines', 'Blot No. 372  ·  7 January 2027'],
  [{ title: '  ' }, 'Blot No. 372', '7 January 2027'],
  [{ blot: { randomSeed: 'R-7K2Q9' } }, 'Blot R-7K2Q9', '7 January 2027'],
])('captions %j', (fields, heading, detail) => {
  expect(getCaption(createDrawingFixture(fields))).toEqual({ heading, detail });
});

describe.each(['feed', 'story', 'pair'])('the caption of the %s format', (format) => {
  test.each([
    ['long', 'The very last creature to arrive at the party brought a cake'],
    ['unbroken', 'W'.repeat(60)],
    ['accented', 'Žluťoučký kůň úpěl ďábelské ódy, Tiếng Việt, Ångström'],
    ['emoji', '🦖'.repeat(60)],
    ['CJK', '墨'.repeat(60)],
    ['right-to-left', 'מפלצת '.repeat(10)],
  ])('fits a %s title', (_, title) => {
    const rect = getCaptionRect(format);
    expect(containsRect(expandRect(rect, OVERHANG), findCaptionRect(rect, title))).toBe(true);
  });
});

test('aligns a right-to-left caption with the right edge', () => {
  const rect = getCaptionRect('pair');
  const { x, width } = findCaptionRect(rect, 'מפלצת');
  expect(x + width).toBeGreaterThanOrEqual(rect.x + rect.width - OVERHANG);
});

test.each([
  ['וחש', true],
  ['3 🦖 وحوش and more', true],
  ['Élan מפלצת', false],
  ['墨 وحش', false],
  ['123', false],
])('isRightToLeft(%j) is %s', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

test.each(['No. 1', 'No. 99999', 'R-WWWWW'])('the watermark fits %s', (blotLabel) => {
  const drawnRect = findDrawnRect((canvas) => drawWatermark(canvas, WATERMARK_RECT, blotLabel));
  expect(containsRect(expandRect(WATERMARK_RECT, OVERHANG), drawnRect)).toBe(true);
});

test("the watermark's text has the same pixels over black and over white", () => {
  const { x, y, width, height } = WATERMARK_RECT;
  const [overBlack, overWhite] = ['black', 'white'].map((colour) => {
    const bitmap = renderContent((canvas) => {
      canvas.drawColor(Skia.Color(colour));
      drawWatermark(canvas, WATERMARK_RECT, 'No. 372');
    });
    return Array.from({ length: 280 }, (_, index) =>
      getColour(bitmap, { x: x + width - height / 4 - index, y: y + height / 2 }),
    );
  });
  expect(new Set(overBlack).size).toBeGreaterThan(2);
  expect(overBlack).toEqual(overWhite);
});
