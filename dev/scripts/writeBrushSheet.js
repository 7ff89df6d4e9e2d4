/**
 * Writes output/brush-sheet.png and output/brush-details.png (sizes 1 to 80, and 8x zoom).
 * Usage: npm run script dev/scripts/writeBrushSheet.js
 */
import labelFontAsset from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import { ClipOp, Skia } from '@shopify/react-native-skia';
import { PAPER_COLOUR } from '../../src/drawing/constants';
import { DEFAULT_BLOT_SETTINGS } from '../../src/drawing/createDrawing';
import { DEFAULT_TOOL_SIZES, TOOL_LABELS } from '../../src/drawing/tools';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { renderImage } from '../../src/rendering/renderImage';
import { renderStrokes } from '../../src/rendering/renderStrokes';
import { createPaint, loadTypeface } from '../node/skiaResources';
import { writeOutputFile } from '../node/writeOutputFile';
import { BLACK, DETAIL_COLUMNS, SHEET_COLUMNS } from './brushSheetColumns';

const OUTPUT_DIRECTORY = 'output';
const ROW_HEIGHT = 200;
const LABEL_WIDTH = 130;
const HEADER_HEIGHT = 40;

const COLOUR_PAIRS = {
  pen: [BLACK, '#c62f2f'],
  pencil: ['#2b2a30', '#c62f2f'],
  marker: ['#14a3c7', '#f7c81e'],
  monoline: ['#1d6f58', '#ef7a30'],
  fountain: ['#1b2a80', '#8a1f2f'],
  watercolour: ['#2470b8', '#e8467c'],
  crayon: ['#dd3524', '#f2b21c'],
};

function translateStroke(stroke, offsetX, offsetY) {
  const points = stroke.points.map((point) => ({
    ...point,
    x: point.x + offsetX,
    y: point.y + offsetY,
  }));
  return { ...stroke, points };
}

// Textures are fixed to the page, so each cell's strokes move to its own part of it.
function drawCell(canvas, { width, zoom = 1, inkRect, getStrokes }, tool, { x, y }) {
  const [colour, secondColour] = COLOUR_PAIRS[tool];
  const style = { tool, colour, size: DEFAULT_TOOL_SIZES[tool], opacity: 1 };
  const strokes = getStrokes(style, secondColour).map((stroke) =>
    translateStroke(stroke, x / zoom, y / zoom),
  );
  const image = renderStrokes(strokes, {
    width: x + width,
    height: y + ROW_HEIGHT,
    pixelsPerUnit: zoom,
  });
  canvas.save();
  canvas.translate(x, y);
  canvas.clipRect({ x: 0, y: 0, width, height: ROW_HEIGHT }, ClipOp.Intersect, false);
  if (inkRect) canvas.drawRect(inkRect, createPaint(DEFAULT_BLOT_SETTINGS.blotStyle.colour));
  canvas.drawImage(image, -x, -y);
  canvas.restore();
  image.dispose();
}

function writeSheet(fileName, columns, font) {
  const tools = Object.keys(COLOUR_PAIRS);
  const width = columns.reduce((sum, column) => sum + column.width, LABEL_WIDTH);
  const textPaint = createPaint(BLACK);
  const image = renderImage(
    { width, height: HEADER_HEIGHT + tools.length * ROW_HEIGHT },
    (canvas) => {
      canvas.clear(Skia.Color(PAPER_COLOUR));
      tools.forEach((tool, rowIndex) => {
        const y = HEADER_HEIGHT + rowIndex * ROW_HEIGHT;
        canvas.drawText(TOOL_LABELS[tool], 16, y + ROW_HEIGHT / 2, textPaint, font);
        let x = LABEL_WIDTH;
        for (const column of columns) {
          if (rowIndex === 0) canvas.drawText(column.label, x + 30, y - 8, textPaint, font);
          drawCell(canvas, column, tool, { x, y });
          x += column.width;
        }
      });
    },
  );
  writeOutputFile(`${OUTPUT_DIRECTORY}/${fileName}`, image.encodeToBytes());
}

export async function main() {
  await loadRenderingAssets();
  const typeface = await loadTypeface(labelFontAsset);
  const font = Skia.Font(typeface, 16);
  writeSheet('brush-sheet.png', SHEET_COLUMNS, font);
  writeSheet('brush-details.png', DETAIL_COLUMNS, font);
}
