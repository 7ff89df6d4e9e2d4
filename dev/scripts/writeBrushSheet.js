/**
 * Writes output/brush-sheet.png and output/brush-details.png (sizes 1 to 80, and 8x zoom). Every
 * stroke passes through the sampler at 60 Hz, as it does on the Canvas.
 * Usage: npm run script dev/scripts/writeBrushSheet.js
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import labelFontAsset from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import { loadData, Skia } from '@shopify/react-native-skia';
import { MAX_POINT_COUNT, PAPER_COLOUR } from '../../src/drawing/constants';
import { DEFAULT_BLOT_SETTINGS } from '../../src/drawing/createDrawing';
import { createStrokeSampler } from '../../src/drawing/createStrokeSampler';
import { DEFAULT_TOOL_SIZES, TOOL_LABELS } from '../../src/drawing/tools';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { renderImage } from '../../src/rendering/renderImage';
import { renderStrokes } from '../../src/rendering/renderStrokes';

const { cos, PI, sin } = Math;

const OUTPUT_DIRECTORY = 'output';
const ROW_HEIGHT = 200;
const LABEL_WIDTH = 130;
const HEADER_HEIGHT = 40;
const SAMPLE_INTERVAL_MS = 1000 / 60;
const PAGE_UNITS_PER_DP = 1.5;
const BLACK = '#171516';

const COLOUR_PAIRS = {
  pen: [BLACK, '#c62f2f'],
  pencil: ['#2b2a30', '#c62f2f'],
  marker: ['#14a3c7', '#f7c81e'],
  monoline: ['#1d6f58', '#ef7a30'],
  fountain: ['#1b2a80', '#8a1f2f'],
  watercolour: ['#2470b8', '#e8467c'],
  crayon: ['#dd3524', '#f2b21c'],
};

// A gesture maps the fraction of its duration to a pointer sample. One without pressure is a finger.
const easeInOut = (fraction) => (1 - cos(fraction * PI)) / 2;
const traceWave = (fraction) => ({ x: 35 + 220 * fraction, y: 100 - 50 * sin(2 * PI * fraction) });
const traceRisingPressure = (fraction) => ({ ...traceWave(fraction), pressure: fraction });
const traceRisingTilt = (fraction) => ({
  x: 35 + 180 * fraction,
  y: 100 - 25 * sin(2 * PI * fraction),
  pressure: 0.6,
  tilt: 25 + 50 * fraction,
});
const traceLoop = (fraction) => {
  const angle = (easeInOut(fraction) - 0.5) * 2 * PI;
  return { x: 130 + 31 * angle - 80 * sin(angle), y: 100 - 58 * cos(angle) };
};
const traceFall = (fraction) => ({
  x: 35 + 160 * fraction,
  y: 45 + 115 * fraction ** 1.5,
  pressure: 0.6,
});
const traceRise = (fraction) => ({
  x: 35 + 160 * fraction,
  y: 155 - 100 * fraction ** 2,
  pressure: 0.6,
});
const traceHatching = (fraction) => {
  const swing = cos(fraction * 15 * PI);
  return {
    x: 55 + 150 * fraction - 14 * swing,
    y: 100 + 56 * swing,
    pressure: 0.85 - 0.6 * fraction,
  };
};
const traceDot = () => ({ x: 45, y: 100 });
const traceColumn = (x) => (fraction) => ({
  x: x + 8 * sin(2 * PI * fraction),
  y: 50 + 100 * fraction,
});
const traceSmallLoop = (fraction) => {
  const { x, y } = traceLoop(fraction);
  return { x: x / 4, y: y / 8, pressure: 0.3 + 0.5 * fraction };
};

function sampleGesture(style, traceGesture, durationMs, pageUnitsPerDp = PAGE_UNITS_PER_DP) {
  const sampler = createStrokeSampler({ style, maxPointCount: MAX_POINT_COUNT, pageUnitsPerDp });
  const intervalCount = Math.round(durationMs / SAMPLE_INTERVAL_MS);
  for (let index = 0; index <= intervalCount; index++) {
    sampler.addSample({
      ...traceGesture(index / intervalCount),
      timeMs: index * SAMPLE_INTERVAL_MS,
    });
  }
  return sampler.finishStroke();
}

const SHEET_COLUMNS = [
  {
    label: 'Pressure',
    width: 310,
    getStrokes: (style) => [sampleGesture(style, traceRisingPressure, 800)],
  },
  {
    label: 'Tilt',
    width: 270,
    getStrokes: (style) => [sampleGesture(style, traceRisingTilt, 600)],
  },
  {
    label: 'Fast finger',
    width: 260,
    getStrokes: (style) => [sampleGesture(style, traceLoop, 380)],
  },
  {
    label: 'Two strokes',
    width: 230,
    getStrokes: (style, colour) => [
      sampleGesture(style, traceFall, 300),
      sampleGesture({ ...style, colour }, traceRise, 300),
    ],
  },
  {
    label: 'Hatching',
    width: 260,
    getStrokes: (style) => [sampleGesture(style, traceHatching, 2000)],
  },
  { label: 'Tap', width: 90, getStrokes: (style) => [sampleGesture(style, traceDot, 50)] },
  {
    label: 'Over the blot and a black line',
    width: 300,
    inkRect: { x: 70, y: 25, width: 110, height: 150 },
    getStrokes: (style, colour) => [
      sampleGesture({ ...style, tool: 'monoline', colour: BLACK, size: 8 }, traceColumn(210), 400),
      sampleGesture({ ...style, colour }, traceWave, 800),
    ],
  },
];

const POSITIONS_BY_SIZE = { 1: 25, 2: 55, 4: 85, 10: 120, 25: 170, 50: 245, 80: 360 };

const DETAIL_COLUMNS = [
  {
    label: 'Sizes 1 to 80',
    width: 440,
    getStrokes: (style) =>
      Object.entries(POSITIONS_BY_SIZE).map(([size, x]) =>
        sampleGesture({ ...style, size: Number(size) }, traceColumn(x), 400),
      ),
  },
  {
    label: 'Half opacity',
    width: 270,
    getStrokes: (style) => [sampleGesture({ ...style, opacity: 0.5 }, traceLoop, 2000)],
  },
  {
    label: 'Size 4 at 8× zoom',
    width: 520,
    zoom: 8,
    getStrokes: (style) => [
      sampleGesture({ ...style, size: 4 }, traceSmallLoop, 800, PAGE_UNITS_PER_DP / 8),
    ],
  },
  {
    label: 'Default size at 8× zoom',
    width: 400,
    zoom: 8,
    getStrokes: (style) => [
      sampleGesture(
        style,
        (fraction) => ({ x: 70 * sin(PI * fraction) - 55, y: 200 * fraction - 80 }),
        300,
      ),
    ],
  },
];

function createPaint(colour) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colour));
  return paint;
}

function drawCell(canvas, { width, zoom = 1, inkRect, getStrokes }, tool) {
  const [colour, secondColour] = COLOUR_PAIRS[tool];
  const strokes = getStrokes(
    { tool, colour, size: DEFAULT_TOOL_SIZES[tool], opacity: 1 },
    secondColour,
  );
  if (inkRect) canvas.drawRect(inkRect, createPaint(DEFAULT_BLOT_SETTINGS.blotStyle.colour));
  canvas.drawImage(
    renderStrokes(strokes, { width, height: ROW_HEIGHT, pixelsPerUnit: zoom }),
    0,
    0,
  );
}

function writeSheet(fileName, columns, font) {
  const tools = Object.keys(COLOUR_PAIRS);
  const width = columns.reduce((sum, column) => sum + column.width, LABEL_WIDTH);
  const textPaint = createPaint(BLACK);
  const image = renderImage(
    { width, height: HEADER_HEIGHT + tools.length * ROW_HEIGHT },
    (canvas) => {
      canvas.clear(Skia.Color(PAPER_COLOUR));
      canvas.translate(0, HEADER_HEIGHT);
      tools.forEach((tool, rowIndex) => {
        canvas.drawText(TOOL_LABELS[tool], 16, ROW_HEIGHT / 2, textPaint, font);
        canvas.save();
        canvas.translate(LABEL_WIDTH, 0);
        for (const column of columns) {
          if (rowIndex === 0) canvas.drawText(column.label, 30, -8, textPaint, font);
          drawCell(canvas, column, tool);
          canvas.translate(column.width, 0);
        }
        canvas.restore();
        canvas.translate(0, ROW_HEIGHT);
      });
    },
  );
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, image.encodeToBytes());
  console.log(`Wrote ${OUTPUT_DIRECTORY}/${fileName}`);
}

export async function main() {
  await loadRenderingAssets();
  const typeface = await loadData(labelFontAsset, (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  const font = Skia.Font(typeface, 16);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeSheet('brush-sheet.png', SHEET_COLUMNS, font);
  writeSheet('brush-details.png', DETAIL_COLUMNS, font);
}
