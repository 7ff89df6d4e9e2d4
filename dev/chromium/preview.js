/** Drives the browser preview in Chromium. */
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { chromium } from 'playwright-core';
import which from 'which';
import { PAGE_SIZE } from '../../src/drawing/constants';

// The first request waits for Metro to bundle the app.
const FIRST_LOAD_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 120_000;
const SCREENSHOT_INTERVAL_MS = 1500;
// Noon, so that no run crosses midnight.
const DEFAULT_DATE = new Date(2027, 0, 7, 12);

/** Uses the executable in CHROMIUM_PATH, or `chromium` on PATH. */
export function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    // Skia needs WebGL, also on a machine without a GPU.
    args: ['--enable-unsafe-swiftshader'],
  });
}

/**
 * Opens the app at `url` on `date`, with empty storage. Other options are Playwright's. Resolves to
 * the page and `errorMessages`, which collects its uncaught errors and console errors.
 */
export async function openPreview(browser, url, { date = DEFAULT_DATE, ...contextOptions } = {}) {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, ...contextOptions });
  const errorMessages = [];
  page.on('pageerror', (error) => errorMessages.push(error.stack));
  page.on('console', (message) => message.type() === 'error' && errorMessages.push(message.text()));
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.clock.setSystemTime(date);
  await page.goto(url, { timeout: FIRST_LOAD_TIMEOUT_MS });
  return { page, errorMessages };
}

export function clickControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

/** Draws `points` (`{ x, y, pressure }` in page units) on the unzoomed page with a stylus. */
export async function drawWithStylus(page, points) {
  const bounds = await page.getByLabel('Drawing page', { exact: true }).boundingBox();
  const pageLength = Math.min(bounds.width, bounds.height);
  const session = await page.context().newCDPSession(page);
  const dispatchEvent = (type, { x, y, pressure = 0.5 }) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      x: bounds.x + bounds.width / 2 + (x / PAGE_SIZE - 0.5) * pageLength,
      y: bounds.y + bounds.height / 2 + (y / PAGE_SIZE - 0.5) * pageLength,
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      pointerType: 'pen',
      force: pressure,
    });
  await dispatchEvent('mousePressed', points[0]);
  for (const point of points.slice(1)) await dispatchEvent('mouseMoved', point);
  await dispatchEvent('mouseReleased', points.at(-1));
  await session.detach();
}

/** Resolves to a PNG of `target`, a page or a locator, once two consecutive screenshots are equal. */
export async function captureWhenStable(target, previousScreenshot) {
  await waitForTimeout(SCREENSHOT_INTERVAL_MS);
  const screenshot = await target.screenshot();
  return previousScreenshot?.equals(screenshot)
    ? screenshot
    : captureWhenStable(target, screenshot);
}

/** Hides the dev panel's tab until the next reload. */
export function hideDevPanel(page) {
  return page.getByRole('button', { name: 'Dev panel' }).evaluate((tab) => {
    tab.style.display = 'none';
  });
}
