/** Touches the Canvas through its real gesture callbacks, and reads the pixels that it shows. */
import { AlphaType, ColorType } from '@shopify/react-native-skia';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { colord } from 'colord';
import { createHash } from 'node:crypto';
import { GestureDetector, PointerType } from 'react-native-gesture-handler';
import { PAGE_SIZE } from '../../src/drawing/constants';
import { DOUBLE_PRESS_TIMEOUT_MS } from '../../src/hooks/useEarlyTapGuard';
import { renderImage } from '../../src/rendering/renderImage';
import { AUTOSAVE_INTERVAL_MS } from '../../src/storage/createAutosave';
import { advanceTime, pressButton, readStoredDrawings, renderApp } from './renderApp';

const FRAME_MS = 16;
/** Fake milliseconds, enough for the renderer's pending slices. */
const RENDER_TIME_MS = 200;
const FIND_OPTIONS = { timeout: 3000 };

/** In the top left corner, which no blot reaches. */
export const DEFAULT_POINTS = [
  { x: 30, y: 50 },
  { x: 90, y: 50 },
  { x: 150, y: 50 },
];

export function findPage(app = screen) {
  return app.findByLabelText('Drawing page', {}, FIND_OPTIONS);
}

/** Starts the app with `renderApp`'s options, opens today's Canvas and resolves to the services. */
export async function renderCanvas(options = {}) {
  const services = await renderApp(options);
  await pressButton(options.drawings ? 'Continue' : 'Draw');
  await findPage();
  await advanceTime(DOUBLE_PRESS_TIMEOUT_MS);
  return services;
}

/** Waits for the next autosave and resolves to the only stored drawing, if there is one. */
export async function readAutosavedDrawing(services) {
  await advanceTime(AUTOSAVE_INTERVAL_MS);
  const [drawing] = await readStoredDrawings(services);
  return drawing;
}

/** Returns the gesture of the nearest detector around `element`. */
export function getGesture(element) {
  let ancestor = element;
  while (ancestor.type !== GestureDetector) ancestor = ancestor.parent;
  return ancestor.props.gesture;
}

/** Returns `{ translateX, translateY, scale }`, from page units to dp, as the page is displayed. */
export function getDisplayedTransform(page) {
  return Object.assign({}, ...page.findByType('skGroup').props.transform.get());
}

async function runInputFrame(sendEvent) {
  await act(async () => {
    sendEvent();
    await jest.advanceTimersByTimeAsync(FRAME_MS);
  });
}

/**
 * Resolves to the page's input devices. Every call takes one frame. A point is in page units as
 * the page was displayed when the devices were created.
 */
export async function createPageInput(app = screen) {
  const page = await findPage(app);
  await advanceTime(FRAME_MS);
  const { translateX, translateY, scale } = getDisplayedTransform(page);
  const toViewPoint = ({ x, y }) => ({ x: translateX + x * scale, y: translateY + y * scale });
  const activeIds = new Set();

  function sendTouch(callbackName, id, point) {
    if (callbackName === 'onTouchesDown') activeIds.add(id);
    if (callbackName === 'onTouchesUp') activeIds.delete(id);
    if (callbackName === 'onTouchesCancelled') activeIds.clear();
    const event = {
      pointerType: PointerType.TOUCH,
      numberOfTouches: activeIds.size,
      changedTouches: [{ id, ...toViewPoint(point) }],
    };
    return runInputFrame(() => {
      const { config, handlers } = getGesture(page);
      if (config.enabled !== false) handlers[callbackName](event, { fail: handlers.onFinalize });
    });
  }

  function sendStylusInput(phase, { pressure = 0.5, tilt = 0, isEraser, ...point }) {
    const sample = { ...toViewPoint(point), timeMs: Date.now(), pressure, tilt };
    return runInputFrame(() => fireEvent(page, 'input', { phase, samples: [sample], isEraser }));
  }

  return {
    fingers: [0, 1, 2].map((id) => ({
      pressAt: (point) => sendTouch('onTouchesDown', id, point),
      moveTo: (point) => sendTouch('onTouchesMove', id, point),
      releaseAt: (point) => sendTouch('onTouchesUp', id, point),
      cancelAt: (point) => sendTouch('onTouchesCancelled', id, point),
    })),
    stylus: {
      pressAt: (point) => sendStylusInput('start', point),
      moveTo: (point) => sendStylusInput('move', point),
      releaseAt: (point) => sendStylusInput('end', point),
      cancelAt: (point) => sendStylusInput('cancel', point),
    },
  };
}

/** `points` are in page units; with `isStylus` they may carry `pressure`, `tilt` and `isEraser`. */
export async function drawStroke(points = DEFAULT_POINTS, { app, isStylus } = {}) {
  const { fingers, stylus } = await createPageInput(app);
  const pointer = isStylus ? stylus : fingers[0];
  await pointer.pressAt(points[0]);
  for (const point of points.slice(1)) await pointer.moveTo(point);
  await pointer.releaseAt(points.at(-1));
}

export async function tapWithFingers(fingerCount) {
  const fingers = (await createPageInput()).fingers.slice(0, fingerCount);
  const getPoint = (index) => ({ x: 300 + index * 150, y: 500 });
  for (const [index, finger] of fingers.entries()) await finger.pressAt(getPoint(index));
  for (const [index, finger] of fingers.entries()) await finger.releaseAt(getPoint(index));
}

/** Drags the last slider named `label` to `value`, and resolves to a function that releases it. */
export async function dragSlider(label, value) {
  const slider = screen.getAllByLabelText(label).at(-1).findByProps({ tapToSeek: true });
  await runInputFrame(() => slider.props.onSlidingStart(slider.props.value));
  await runInputFrame(() => slider.props.onValueChange(value));
  return () => runInputFrame(() => slider.props.onSlidingComplete(value));
}

export async function setSlider(label, value) {
  const releaseSlider = await dragSlider(label, value);
  await releaseSlider();
}

/** Resolves to the page's RGBA bytes, one pixel a page unit. */
export async function readCanvasPixels(app = screen) {
  // An open sheet hides the page from accessibility queries, but not from view.
  const page = await app.findByLabelText(
    'Drawing page',
    { includeHiddenElements: true },
    FIND_OPTIONS,
  );
  await advanceTime(RENDER_TIME_MS);
  const picture = page.findByType('skPicture').props.picture.get();
  const size = { width: PAGE_SIZE, height: PAGE_SIZE };
  const image = renderImage(size, (canvas) => canvas.drawPicture(picture));
  const pixels = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  return pixels;
}

/** Resolves to a hash of every pixel, which compares faster and prints shorter than the bytes. */
export async function readCanvasHash(app) {
  return createHash('sha1')
    .update(await readCanvasPixels(app))
    .digest('hex');
}

/** Resolves to the '#rrggbb' colour at a point in whole page units. */
export async function readCanvasColour({ x, y }, app) {
  const offset = (y * PAGE_SIZE + x) * 4;
  const [r, g, b] = (await readCanvasPixels(app)).subarray(offset);
  return colord({ r, g, b }).toHex();
}
