/** The watermark's switch, and the Square export around the watermark. */
import { screen } from '@testing-library/react-native';
import { containsRect, expandRect } from '../../src/rendering/geometry/rects';
import { getFormatLayout } from '../../src/rendering/share/getFormatLayout';
import { drawStroke } from '../support/app/canvasInput';
import {
  advanceTime,
  findHeading,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../support/app/renderApp';
import { renderShareSheet } from '../support/app/renderScreens';
import {
  hasWatermark,
  openResult,
  readDisplayedPage,
  shareImage,
} from '../support/app/shareActions';
import { createDotDrawing } from '../support/fixtures/imageFixtures';
import { decodeBitmap } from '../support/rendering/bitmaps';
import { createUnlockedServices } from '../support/services/createUnlockedServices';

const SQUARE_LAYOUT = getFormatLayout('square');
const BORDER_OVERHANG = 2;
const WATERMARK_BOUNDS = expandRect(SQUARE_LAYOUT.watermarkRect, BORDER_OVERHANG);
// Of 255. The Canvas draws the blot tile by tile, which rounds and anti-aliases it differently.
const ROUNDING_TOLERANCE = 2;
const EDGE_TOLERANCE = 96;
const MAX_EDGE_FRACTION = 0.005;

async function isSharedWithWatermark(services) {
  return hasWatermark(decodeBitmap(await shareImage(services)), SQUARE_LAYOUT);
}

/** Returns the fraction of channel values outside the watermark that differ by over `tolerance`. */
function measureDifference({ width, pixels }, otherBitmap, tolerance) {
  const differentValues = pixels.filter((value, offset) => {
    const difference = value - otherBitmap.pixels[offset];
    if (difference >= -tolerance && difference <= tolerance) return false;
    const pixelRect = { x: (offset / 4) % width, y: offset / 4 / width, width: 0, height: 0 };
    return !containsRect(WATERMARK_BOUNDS, pixelRect);
  });
  return differentValues.length / pixels.length;
}

test('the Square export matches the Canvas outside the watermark', async () => {
  const services = await renderApp();
  await pressButton('Draw');
  await pressButton('Turn');
  for (const [index, tool] of ['Pen', 'Watercolour', 'Crayon', 'Marker', 'Eraser'].entries()) {
    await pressControl('radio', tool);
    await drawStroke([
      { x: 100, y: 300 + index * 100 },
      { x: 500, y: 500 },
      { x: 900, y: 700 - index * 100 },
    ]);
  }
  await advanceTime(200);
  const canvasBitmap = readDisplayedPage(SQUARE_LAYOUT.width);

  await pressButton('Done');
  await pressButton('Share');
  const exportedBitmap = decodeBitmap(await shareImage(services));

  expect(measureDifference(exportedBitmap, canvasBitmap, EDGE_TOLERANCE)).toBe(0);
  expect(measureDifference(exportedBitmap, canvasBitmap, ROUNDING_TOLERANCE)).toBeLessThan(
    MAX_EDGE_FRACTION,
  );
});

test('the locked switch is on', async () => {
  await renderShareSheet();

  expect(screen.getByRole('switch', { name: 'Watermark, locked' })).toBeChecked();
});

test('the locked switch opens Unlock', async () => {
  await renderShareSheet();

  await pressControl('switch', 'Watermark, locked');

  expect(await findHeading('Unlock')).toBeOnTheScreen();
});

test('a purchase from the switch returns to the sheet and removes the watermark', async () => {
  const services = await renderShareSheet();
  await pressControl('switch', 'Watermark, locked');
  await pressButton('Buy');
  expect(await isSharedWithWatermark(services)).toBe(false);
});

test('the watermark starts off when the app is unlocked', async () => {
  await renderShareSheet(createDotDrawing(), { services: createUnlockedServices() });
  expect(screen.getByRole('switch', { name: 'Watermark' })).not.toBeChecked();
});

test('a watermark that was switched on stays on after a restart', async () => {
  const services = await renderShareSheet(createDotDrawing(), {
    services: createUnlockedServices(),
  });
  await pressControl('switch', 'Watermark');

  await restartApp(services);
  await openResult();
  await pressButton('Share');

  expect(await isSharedWithWatermark(services)).toBe(true);
});
