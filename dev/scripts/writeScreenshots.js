/** Writes the README's screenshots from the browser preview. */
import { randomUUID } from 'node:crypto';
import { getBlotNumber } from '../../src/blot/getBlotNumber';
import { getDayKey } from '../../src/calendar/getDayKey';
import {
  captureWhenStable,
  clickControl,
  hideDevPanel,
  launchChromium,
  openPreview,
} from '../chromium/preview';
import { startDevServer } from '../chromium/startDevServer';
import { createSampleDrawing } from '../sampleDrawings/createSampleDrawing';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const SCREENSHOT_DATE = new Date(2027, 0, 31, 10);
const TODAY_NUMBER = getBlotNumber(getDayKey(SCREENSHOT_DATE));
const PAST_DAY_COUNT = 30;
/** In days before SCREENSHOT_DATE. */
const UNDRAWN_DAY_OFFSETS = [12, 21, 22];
const PHONE_VIEWPORT = { width: 390, height: 844 };
const TABLET_VIEWPORT = { width: 1180, height: 820 };
const SAFE_AREA_INSETS = { top: 24, bottom: 20 };
const RENDER_TIMEOUT_MS = 300_000;
const COMPOSITION_CSS = `
  body { display: flex; gap: 16px; width: max-content; margin: 0; }
  img { border: 4px solid #3e3638; border-radius: 36px; }`;

/** Stores a sample drawing for each of `blotNumbers`, then restarts the app. */
async function addSampleDrawings(page, blotNumbers) {
  await page.getByRole('heading', { name: 'Blotling' }).waitFor();
  for (const blotNumber of blotNumbers) {
    const drawing = createSampleDrawing({ id: randomUUID(), blotNumber });
    await page.evaluate(
      (file) => globalThis.devServices.fileStorage.documents.writeFile(file.path, file.text),
      { path: `drawings/${drawing.id}.json`, text: JSON.stringify(drawing) },
    );
  }
  await page.reload();
  await hideDevPanel(page);
}

async function openDevice(browser, url, viewport) {
  const { page } = await openPreview(browser, url, {
    date: SCREENSHOT_DATE,
    viewport,
    colorScheme: 'dark',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(RENDER_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  return page;
}

async function capturePhoneScreens(page) {
  const pastNumbers = Array.from({ length: PAST_DAY_COUNT }, (_, index) => index + 1)
    .filter((dayOffset) => !UNDRAWN_DAY_OFFSETS.includes(dayOffset))
    .map((dayOffset) => TODAY_NUMBER - dayOffset);
  await addSampleDrawings(page, pastNumbers);
  await page.getByText(`${pastNumbers.length} drawings`).waitFor();
  const today = await captureWhenStable(page);

  await addSampleDrawings(page, [TODAY_NUMBER]);
  await clickControl(page, 'Continue');
  const canvas = await captureWhenStable(page);

  await clickControl(page, 'Done');
  await clickControl(page, 'Share');
  // A click before the sheet has risen would scroll its container.
  await captureWhenStable(page);
  await clickControl(page, 'Feed', 'radio');
  await page.getByLabel('Preview', { exact: true }).waitFor();
  const share = await captureWhenStable(page);

  await page.emulateMedia({ colorScheme: 'light' });
  for (const buttonName of ['Close', 'Back', 'Calendar']) await clickControl(page, buttonName);
  await page.getByTestId('drawing-thumbnail').nth(pastNumbers.length).waitFor();
  const calendar = await captureWhenStable(page);

  for (const buttonName of ['Back', 'Gallery']) await clickControl(page, buttonName);
  return [today, canvas, share, calendar, await captureWhenStable(page)];
}

async function captureTabletCanvas(page) {
  await addSampleDrawings(page, [TODAY_NUMBER]);
  await clickControl(page, 'Continue');
  return captureWhenStable(page);
}

/** Writes `screenshots` (PNG buffers) side by side, each in a frame, on a transparent background. */
async function writeComposition(browser, screenshots, fileName) {
  const page = await browser.newPage();
  const images = screenshots.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(`<!doctype html><style>${COMPOSITION_CSS}</style>${images.join('')}`);
  await page
    .locator('body')
    .screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}`, omitBackground: true });
}

async function writeScreenshots(url) {
  const browser = await launchChromium();
  try {
    const phoneScreens = await capturePhoneScreens(await openDevice(browser, url, PHONE_VIEWPORT));
    await writeComposition(browser, phoneScreens, 'phone.png');
    const tabletCanvas = await captureTabletCanvas(await openDevice(browser, url, TABLET_VIEWPORT));
    await writeComposition(browser, [tabletCanvas], 'tablet.png');
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${OUTPUT_DIRECTORY}/`);
}

/** Without `url` it starts a server of its own. */
export async function main([url]) {
  if (url) return writeScreenshots(url);
  const server = await startDevServer();
  return writeScreenshots(server.url).finally(server.stopServer);
}
