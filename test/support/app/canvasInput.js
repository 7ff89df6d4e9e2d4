/** Touches the Canvas through its real gesture callbacks, and reads the pixels that it shows. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector, PointerType } from 'react-native-gesture-handler';
import { DOUBLE_PRESS_TIMEOUT_MS } from '../../../src/hooks/useEarlyTapGuard';
import { AUTOSAVE_INTERVAL_MS } from '../../../src/storage/createAutosave';
import { readStoredDrawings } from '../fixtures/drawingStoreFixtures';
import { getColour, hashBitmap, rasterizePicture } from '../rendering/bitmaps';
import { FIND_OPTIONS, advanceTime, pressButton, renderApp } from './renderApp';

const FRAME_MS = 16;
/** Fake milliseconds, enough for the renderer's pending slices. */
const RENDER_TIME_MS = 200;

export const DEFAULT_PEN_COLOUR = '#171516';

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

/** Leaves the Canvas with "Back" and resolves to the only stored drawing. */
export async function closeAndReadDrawing(services) {
  await pressButton('Back');
  const [drawing] = await readStoredDrawings(services);
  return drawing;
}

/** Returns the gesture of the nearest detector around `element`. */
function getGesture(element) {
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

/** Calls the open eyedropper's gesture callback `callbackName` at a point in page units. */
export async function sendEyedropperEvent(callbackName, { x, y }) {
  await advanceTime(RENDER_TIME_MS);
  const { translateX, translateY, scale } = getDisplayedTransform(await findPage());
  const { handlers } = getGesture(screen.getByLabelText('Pick a colour from the page'));
  const touch = { x: translateX + x * scale, y: translateY + y * scale };
  await act(async () => handlers[callbackName]({ ...touch, changedTouches: [touch] }));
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

/** Resolves to the page's bitmap, one pixel a page unit. */
async function readCanvasBitmap(app = screen) {
  // An open sheet hides the page from accessibility queries, but not from view.
  const page = await app.findByLabelText(
    'Drawing page',
    { includeHiddenElements: true },
    FIND_OPTIONS,
  );
  await advanceTime(RENDER_TIME_MS);
  return rasterizePicture(page.findByType('skPicture').props.picture.get());
}

export async function readCanvasHash(app) {
  return hashBitmap(await readCanvasBitmap(app));
}

/** Resolves to the '#rrggbb' colour at `point`, in page units. */
export async function readCanvasColour(point) {
  return getColour(await readCanvasBitmap(), point);
}
