/** What needs a real layout or a real GPU surface: the browser preview in Chromium. */
import {
  captureWhenStable,
  clickControl,
  drawWithStylus,
  hideDevPanel,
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
const SMALLEST_VIEWPORT = { width: 320, height: 568 };
const MONTH_TITLE_PATTERN = /^[A-Z][a-z]+ \d{4}$/;
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = '[role=button], [role=radio], [role=switch], [role=tab], input';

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

function captureDrawingPage(page) {
  return captureWhenStable(page.getByLabel('Drawing page', { exact: true }));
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

test('a sheet stays on screen when its window becomes shorter than its content', async () => {
  const { page } = await openPreview(browser, server.url, {
    reducedMotion: 'reduce',
  });
  await clickControl(page, 'Calendar');
  await clickControl(page, MONTH_TITLE_PATTERN);
  await captureWhenStable(page);

  for (const height of [760, 400]) {
    await page.setViewportSize({ width: 390, height });
    await captureWhenStable(page);
  }

  const { y } = await page.getByRole('button', { name: 'Close' }).boundingBox();
  expect(y).toBeGreaterThan(0);
  expect(y).toBeLessThan(50);
});

describe('on the smallest phone', () => {
  /** Presses `buttonNames` in order, and resolves to the label and bounds of each visible control. */
  async function measureControls(buttonNames) {
    const { page } = await openPreview(browser, server.url, {
      viewport: SMALLEST_VIEWPORT,
      reducedMotion: 'reduce',
    });
    await hideDevPanel(page);
    await page.evaluate(() => globalThis.devServices.billing.shareFromFamily());
    await page.getByRole('button', { name: 'Palettes', exact: true }).waitFor();
    for (const buttonName of buttonNames) await clickControl(page, buttonName);
    await captureWhenStable(page);
    const controls = await page
      .locator(CONTROL_SELECTOR)
      .filter({ visible: true })
      .evaluateAll((elements) =>
        elements.map((element) => ({
          label: element.ariaLabel,
          bounds: element.getBoundingClientRect().toJSON(),
        })),
      );
    await page.close();
    return controls;
  }

  test.each([
    [[]],
    [['Draw', 'Blot style']],
    [['Calendar', MONTH_TITLE_PATTERN]],
    [['Settings']],
    [['Palettes', 'New palette']],
  ])('after pressing %p every target is at least 44 px', async (buttonNames) => {
    const controls = await measureControls(buttonNames);

    expect(controls).not.toHaveLength(0);
    expect(
      controls.filter(
        ({ bounds }) => Math.round(Math.min(bounds.width, bounds.height)) < MIN_TARGET_SIZE,
      ),
    ).toEqual([]);
  });

  test('every control of the Canvas shows without scrolling', async () => {
    const controls = await measureControls(['Draw']);

    const { width, height } = SMALLEST_VIEWPORT;
    expect(controls.map(({ label }) => label)).toEqual(expect.arrayContaining(['Crayon', 'Pink']));
    expect(controls.filter(({ bounds }) => bounds.right > width || bounds.bottom > height)).toEqual(
      [],
    );
  });
});
