import {
  clickControl,
  drawWithStylus,
  launchChromium,
  openPreview,
} from '../../dev/chromium/preview';
import { startDevServer } from '../../dev/chromium/startDevServer';

// Metro bundles the whole app for the first request.
jest.setTimeout(900_000);

const STROKE_POINTS = Array.from({ length: 30 }, (_, index) => ({
  x: 150 + index * 24,
  y: 500 + 200 * Math.sin(index / 4),
}));
const SCREENSHOT_INTERVAL_MS = 1000;

let server;
let browser;

beforeAll(async () => {
  browser = await launchChromium();
  server = await startDevServer();
});

afterAll(async () => {
  server?.stopServer();
  await browser?.close();
});

/** Resolves to a PNG of the drawing page once two consecutive screenshots are equal. */
async function captureDrawingPage(page, previousScreenshot) {
  await page.waitForTimeout(SCREENSHOT_INTERVAL_MS);
  const screenshot = await page.getByLabel('Drawing page', { exact: true }).screenshot();
  return previousScreenshot?.equals(screenshot) ? screenshot : captureDrawingPage(page, screenshot);
}

test('after a reload, Continue opens the finished drawing pixel for pixel', async () => {
  const { page, errorMessages } = await openPreview(browser, server.url);
  await clickControl(page, 'Draw');
  const emptyScreenshot = await captureDrawingPage(page);
  await drawWithStylus(page, STROKE_POINTS);
  const drawnScreenshot = await captureDrawingPage(page);
  await clickControl(page, 'Done');
  await page.getByRole('button', { name: 'Share', exact: true }).waitFor();

  await page.reload();
  await clickControl(page, 'Continue');
  const reopenedScreenshot = await captureDrawingPage(page);

  expect(drawnScreenshot.equals(emptyScreenshot)).toBe(false);
  expect(reopenedScreenshot.equals(drawnScreenshot)).toBe(true);
  expect(errorMessages).toEqual([]);
});
