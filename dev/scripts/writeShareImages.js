/**
 * Writes every share format, both grids and edge-case titles to output/share/.
 * Usage: npm run script dev/scripts/writeShareImages.js [font files]
 * CanvasKit has no system fonts, so pass font files to stand in for a phone's fallback fonts.
 */
import { randomUUID } from 'node:crypto';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { SHARE_FORMATS } from '../../src/rendering/share/getFormatLayout';
import { getFontProvider, loadShareFonts } from '../../src/rendering/share/loadShareFonts';
import { describeGrid } from '../../src/sharing/describeGrid';
import { renderExport } from '../../src/sharing/renderExport';
import { createImageLibrary } from '../../test/support/fixtures/imageFixtures';
import { loadTypeface } from '../node/skiaResources';
import { writeOutputFile } from '../node/writeOutputFile';
import { createSampleDrawing } from '../sampleDrawings/createSampleDrawing';

const OUTPUT_DIRECTORY = 'output/share';
/** Monday 28 December 2026 to Sunday 31 January 2027. */
const BLOT_NUMBERS = Array.from({ length: 35 }, (_, index) => 362 + index);
const SKIPPED_BLOT_NUMBERS = [364, 374, 381, 382, 393];
const GRID_DAY_KEY = '2027-01-01';
const CAPTIONED_FORMATS = ['feed', 'story', 'pair'];
const TITLES = {
  none: '',
  long: 'The very last creature to arrive at the party brought a cake',
  unbroken: 'W'.repeat(60),
  accented: 'Žluťoučký kůň, Tiếng Việt, Ångström, Чудо',
  emoji: 'Party time ❤️🎉🦖👩‍🎨',
  cjk: '墨のしみから生まれた小さな怪獣、誕生日会に遅れて到着する。',
  arabic: 'وحش صغير في حفلة عيد ميلاده 7!',
  hebrew: 'מפלצת קטנה מאחרת למסיבה!',
};

async function registerFallbackFonts(fontPaths) {
  await loadShareFonts();
  for (const fontPath of fontPaths) {
    const typeface = await loadTypeface(fontPath);
    getFontProvider().registerFont(typeface, fontPath);
  }
}

function createSampleDrawings() {
  const drawnNumbers = BLOT_NUMBERS.filter((number) => !SKIPPED_BLOT_NUMBERS.includes(number));
  return drawnNumbers.map((blotNumber) => createSampleDrawing({ id: randomUUID(), blotNumber }));
}

export async function main(fontPaths) {
  await loadRenderingAssets();
  await registerFallbackFonts(fontPaths);
  const { summaries, drawingImages } = await createImageLibrary(createSampleDrawings());

  async function writeImage(name, request) {
    const bytes = await renderExport({ ...request, hasWatermark: true }, drawingImages);
    writeOutputFile(`${OUTPUT_DIRECTORY}/${name}.png`, bytes);
  }

  for (const format of Object.keys(SHARE_FORMATS)) {
    await writeImage(format, { subject: { kind: 'drawing', summary: summaries[0] }, format });
  }
  for (const [index, [name, title]] of Object.entries(TITLES).entries()) {
    const subject = { kind: 'drawing', summary: { ...summaries[index + 1], title } };
    for (const format of CAPTIONED_FORMATS) {
      await writeImage(`${format}-title-${name}`, { subject, format });
    }
  }
  for (const kind of ['week', 'month']) {
    const subject = { kind, dayKey: GRID_DAY_KEY };
    await writeImage(kind, { subject, grid: describeGrid(subject, summaries) });
  }
}
