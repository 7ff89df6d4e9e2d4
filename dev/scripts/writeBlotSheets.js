/**
 * Writes contact sheets of daily blots to output/blots/.
 * Usage: npm run script dev/scripts/writeBlotSheets.js [firstNumber] [sheetCount]
 */
import labelFontAsset from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import { Skia } from '@shopify/react-native-skia';
import { selectFamily } from '../../src/blot/stages/selectFamily';
import { PAGE_SIZE, PAPER_COLOUR } from '../../src/drawing/constants';
import { DEFAULT_BLOT_SETTINGS } from '../../src/drawing/createDrawing';
import { loadBlotAssets } from '../../src/rendering/blot/loadBlotAssets';
import { renderBlot } from '../../src/rendering/blot/renderBlot';
import { renderImage } from '../../src/rendering/renderImage';
import { loadTypeface } from '../node/skiaResources';
import { writeOutputFile } from '../node/writeOutputFile';

const OUTPUT_DIRECTORY = 'output/blots';
const COLUMN_COUNT = 8;
const ROW_COUNT = 6;
const BLOTS_PER_SHEET = COLUMN_COUNT * ROW_COUNT;
const CELL_SIZE_PX = 250;
/** In page units. */
const LABEL = { fontSize: 48, x: 20, y: 980 };

function renderContactSheet(firstNumber, font) {
  const size = { width: COLUMN_COUNT * CELL_SIZE_PX, height: ROW_COUNT * CELL_SIZE_PX };
  return renderImage(size, (canvas) => {
    const labelPaint = Skia.Paint();
    canvas.clear(Skia.Color(PAPER_COLOUR));
    canvas.scale(CELL_SIZE_PX / PAGE_SIZE, CELL_SIZE_PX / PAGE_SIZE);
    for (let index = 0; index < BLOTS_PER_SHEET; index++) {
      const blotNumber = firstNumber + index;
      const label = `${blotNumber} ${selectFamily(blotNumber).name}`;
      canvas.save();
      canvas.translate(
        (index % COLUMN_COUNT) * PAGE_SIZE,
        Math.floor(index / COLUMN_COUNT) * PAGE_SIZE,
      );
      renderBlot(canvas, { ...DEFAULT_BLOT_SETTINGS, blotNumber });
      canvas.drawText(label, LABEL.x, LABEL.y, labelPaint, font);
      canvas.restore();
    }
    labelPaint.dispose();
  });
}

export async function main(args) {
  const [firstNumber = 1, sheetCount = 8] = args.map(Number);
  await loadBlotAssets();
  const typeface = await loadTypeface(labelFontAsset);
  const font = Skia.Font(typeface, LABEL.fontSize);

  for (let sheetIndex = 0; sheetIndex < sheetCount; sheetIndex++) {
    const sheetFirstNumber = firstNumber + sheetIndex * BLOTS_PER_SHEET;
    const filePath = `${OUTPUT_DIRECTORY}/from-${sheetFirstNumber}.png`;
    const image = renderContactSheet(sheetFirstNumber, font);
    writeOutputFile(filePath, image.encodeToBytes());
    image.dispose();
  }
}
