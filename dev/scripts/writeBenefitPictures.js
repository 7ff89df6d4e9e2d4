/**
 * Writes the Unlock screen's five pictures to assets/benefits, with the app's blots and brushes.
 * Usage: npm run script dev/scripts/writeBenefitPictures.js
 */
import { randomUUID } from 'node:crypto';
import { ClipOp, ImageFormat, Skia } from '@shopify/react-native-skia';
import { formatBlotLabel } from '../../src/blot/blotReference';
import { PAGE_CENTRE, PAGE_SIZE, PAPER_COLOUR } from '../../src/drawing/constants';
import { DEFAULT_BLOT_SETTINGS } from '../../src/drawing/createDrawing';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { renderImage } from '../../src/rendering/renderImage';
import { renderPage } from '../../src/rendering/renderPage';
import { renderStrokeLayer } from '../../src/rendering/renderStrokeLayer';
import { drawShape } from '../../src/rendering/share/drawShape';
import { loadShareFonts } from '../../src/rendering/share/loadShareFonts';
import { drawText } from '../../src/rendering/share/paragraphs';
import { HEADING_STYLE, SHARE_COLOURS } from '../../src/rendering/share/shareTheme';
import { writeOutputFile } from '../node/writeOutputFile';
import { createSampleDrawing } from '../sampleDrawings/createSampleDrawing';

const OUTPUT_DIRECTORY = 'assets/benefits';
const PIXEL_SIZE = 560;
const JPEG_QUALITY = 90;

// A picture is laid out in page units: a square of PAGE_SIZE.
const CARD_RADIUS = 70;
const BLEED = 8;
const LABEL_HEIGHT = 180;
const LABEL_Y = 770;
const LABEL_CENTRE_Y = LABEL_Y + LABEL_HEIGHT / 2;
const GRID_BLOT_NUMBERS = [11, 12, 13, 14, 15, 16, 17, 18, 19];
const SPECTRUM = ['#dd1f82', '#e8503f', '#f58236', '#f8b13f', '#23bd86', '#12a9e0', '#7142b8'];

/** A renderer is a function that draws one page on the canvas that it receives. */
async function createDrawingRenderer(blotNumber) {
  const page = createSampleDrawing({ id: randomUUID(), blotNumber });
  const strokeLayer = await renderStrokeLayer(page.strokes);
  return (canvas) => renderPage(canvas, { page, strokeLayer });
}

function createBlotRenderer(blot, colour) {
  const blotStyle = { colour, opacity: 1, mode: 'filled' };
  const page = { ...blot, ...DEFAULT_BLOT_SETTINGS, blotStyle };
  return (canvas) => renderPage(canvas, { page, strokeLayer: null });
}

/** Draws the page of `renderContent` as a card of side `size` whose centre is at `x`, `y`. */
function drawPageCard(canvas, renderContent, { x, y, size, angleDeg = 0 }) {
  const outline = Skia.RRectXY(Skia.XYWHRect(0, 0, PAGE_SIZE, PAGE_SIZE), CARD_RADIUS, CARD_RADIUS);
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(angleDeg, 0, 0);
  canvas.scale(size / PAGE_SIZE, size / PAGE_SIZE);
  canvas.translate(-PAGE_CENTRE, -PAGE_CENTRE);
  drawShape({ colour: SHARE_COLOURS.shadow, blurSigma: 26 }, (paint) =>
    canvas.drawRRect(outline, paint),
  );
  canvas.clipRRect(outline, ClipOp.Intersect, true);
  // The page overlaps the outline, because its own clip is not anti-aliased.
  canvas.translate(-BLEED, -BLEED);
  canvas.scale(1 + (2 * BLEED) / PAGE_SIZE, 1 + (2 * BLEED) / PAGE_SIZE);
  renderContent(canvas);
  canvas.restore();
}

function drawLabel(canvas, text, width) {
  const rect = { x: PAGE_CENTRE - width / 2, y: LABEL_Y, width, height: LABEL_HEIGHT };
  drawShape({ colour: SHARE_COLOURS.text }, (paint) =>
    canvas.drawRRect(Skia.RRectXY(rect, LABEL_HEIGHT / 2, LABEL_HEIGHT / 2), paint),
  );
  drawText(
    canvas,
    text,
    { ...HEADING_STYLE, colour: PAPER_COLOUR, fontSize: 112, align: 'centre' },
    rect,
  );
}

function drawBackCalendar(canvas, renderers) {
  drawPageCard(canvas, createBlotRenderer({ blotNumber: 3 }, '#c23a3a'), {
    x: 330,
    y: 470,
    size: 520,
    angleDeg: -15,
  });
  drawPageCard(canvas, createBlotRenderer({ blotNumber: 2 }, '#0f7a8a'), {
    x: 670,
    y: 470,
    size: 520,
    angleDeg: 15,
  });
  drawPageCard(canvas, renderers.first, { x: 500, y: 460, size: 660 });
  drawLabel(canvas, formatBlotLabel({ blotNumber: 1 }), 440);
}

function drawRandomBlots(canvas) {
  const blot = { randomSeed: 'R-7K2Q9' };
  drawPageCard(canvas, createBlotRenderer({ randomSeed: 'R-M4XW8' }, '#ee7f33'), {
    x: 280,
    y: 280,
    size: 400,
    angleDeg: -12,
  });
  drawPageCard(canvas, createBlotRenderer({ randomSeed: 'R-9HT3B' }, '#2f7d55'), {
    x: 725,
    y: 275,
    size: 400,
    angleDeg: 11,
  });
  drawPageCard(canvas, createBlotRenderer(blot, '#cf3a6b'), {
    x: 500,
    y: 580,
    size: 520,
    angleDeg: -3,
  });
  drawLabel(canvas, formatBlotLabel(blot), 620);
}

function drawSpectrumBlot(canvas) {
  const bandWidth = 84;
  const firstBandLeft = PAGE_CENTRE - (bandWidth * SPECTRUM.length) / 2;
  SPECTRUM.forEach((colour, index) => {
    const left = index === 0 ? 0 : firstBandLeft + index * bandWidth;
    canvas.clipRect(Skia.XYWHRect(left, 0, PAGE_SIZE, PAGE_SIZE), ClipOp.Intersect, true);
    createBlotRenderer({ blotNumber: 14 }, colour)(canvas);
  });
}

function drawEveryColour(canvas) {
  drawPageCard(canvas, drawSpectrumBlot, { x: 500, y: 440, size: 740, angleDeg: -3 });
  drawLabel(canvas, '', 820);
  SPECTRUM.forEach((colour, index) => {
    const x = PAGE_CENTRE + (index - (SPECTRUM.length - 1) / 2) * 106;
    drawShape({ colour }, (paint) => canvas.drawCircle(x, LABEL_CENTRE_Y, 44, paint));
  });
}

function drawGridShare(canvas, renderers) {
  const cellPitch = 312;
  renderers.grid.forEach((renderContent, index) => {
    const x = PAGE_CENTRE + ((index % 3) - 1) * cellPitch;
    const y = PAGE_CENTRE + (Math.floor(index / 3) - 1) * cellPitch;
    drawPageCard(canvas, renderContent, { x, y, size: 288 });
  });
}

function drawNoWatermark(canvas, renderers) {
  drawPageCard(canvas, renderers.shared, { x: 500, y: 440, size: 740, angleDeg: 3 });
  drawLabel(canvas, 'Watermark', 760);
  drawShape({ colour: '#f4b731', strokeWidth: 16 }, (paint) =>
    canvas.drawLine(170, LABEL_CENTRE_Y + 34, 830, LABEL_CENTRE_Y - 34, paint),
  );
}

const PICTURES = {
  'back-calendar': { background: '#2f4f9e', drawPicture: drawBackCalendar },
  'random-blots': { background: '#7b4a9b', drawPicture: drawRandomBlots },
  'every-colour': { background: '#e0a22e', drawPicture: drawEveryColour },
  'grid-share': { background: '#2f7d55', drawPicture: drawGridShare },
  'no-watermark': { background: '#c2513d', drawPicture: drawNoWatermark },
};

export async function main() {
  await Promise.all([loadRenderingAssets(), loadShareFonts()]);
  const renderers = {
    first: await createDrawingRenderer(1),
    shared: await createDrawingRenderer(48),
    grid: await Promise.all(GRID_BLOT_NUMBERS.map(createDrawingRenderer)),
  };

  for (const [name, { background, drawPicture }] of Object.entries(PICTURES)) {
    const image = renderImage({ width: PIXEL_SIZE, height: PIXEL_SIZE }, (canvas) => {
      canvas.drawColor(Skia.Color(background));
      canvas.scale(PIXEL_SIZE / PAGE_SIZE, PIXEL_SIZE / PAGE_SIZE);
      drawPicture(canvas, renderers);
    });
    writeOutputFile(
      `${OUTPUT_DIRECTORY}/${name}.jpg`,
      image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
    );
  }
}
