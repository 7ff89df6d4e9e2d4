/** Drawing, zooming and undoing with fingers. */
import { screen } from '@testing-library/react-native';
import { PAPER_COLOUR } from '../../src/drawing/constants';
import { TOOLS, TOOL_LABELS } from '../../src/drawing/tools';
import {
  DEFAULT_PEN_COLOUR,
  DEFAULT_POINTS,
  createPageInput,
  drawStroke,
  findPage,
  getDisplayedTransform,
  readAutosavedDrawing,
  readCanvasColour,
  readCanvasHash,
  renderCanvas,
  tapWithFingers,
} from '../support/app/canvasInput';
import { advanceTime, pressButton, pressControl } from '../support/app/renderApp';

/** Doubles the zoom about the page centre, with fingers that land 40 ms apart. */
async function pinchOut() {
  const [leftFinger, rightFinger] = (await createPageInput()).fingers;
  await leftFinger.pressAt({ x: 400, y: 500 });
  await advanceTime(24);
  await rightFinger.pressAt({ x: 600, y: 500 });
  await leftFinger.moveTo({ x: 300, y: 500 });
  await rightFinger.moveTo({ x: 700, y: 500 });
  await leftFinger.releaseAt({ x: 300, y: 500 });
  await rightFinger.releaseAt({ x: 700, y: 500 });
}

test('one tap changes the page, with each tool', async () => {
  await renderCanvas();
  const hashes = [await readCanvasHash()];

  for (const [index, tool] of TOOLS.entries()) {
    await pressControl('radio', TOOL_LABELS[tool]);
    await drawStroke([{ x: tool === 'eraser' ? 100 : 100 + index * 100, y: 50 }]);
    hashes.push(await readCanvasHash());
  }

  expect(new Set(hashes).size).toBe(TOOLS.length + 1);
});

test.each([
  ['a fast flick', { x: 900, y: 700 }],
  ['a stroke 3 dp long', { x: 107.7, y: 100 }],
])('%s runs from where the finger landed to where it lifted', async (_, end) => {
  const services = await renderCanvas();
  const [finger] = (await createPageInput()).fingers;

  await finger.pressAt({ x: 100, y: 100 });
  await finger.releaseAt(end);

  const [{ points }] = (await readAutosavedDrawing(services)).strokes;
  expect([points[0], points.at(-1)]).toMatchObject([{ x: 100, y: 100 }, end]);
});

test('shows the line before the finger lifts', async () => {
  await renderCanvas();
  const [finger] = (await createPageInput()).fingers;

  await finger.pressAt({ x: 30, y: 50 });
  await finger.moveTo({ x: 200, y: 50 });

  expect(await readCanvasColour({ x: 90, y: 50 })).toBe(DEFAULT_PEN_COLOUR);
});

test('does not render the page component during a stroke', async () => {
  await renderCanvas();
  const [finger] = (await createPageInput()).fingers;
  const page = await findPage();
  const initialProps = page.props;

  await finger.pressAt({ x: 30, y: 50 });
  await finger.moveTo({ x: 200, y: 50 });

  expect(page.props === initialProps).toBe(true);
});

test('keeps what was drawn when the system cancels the touch', async () => {
  const services = await renderCanvas();
  const [finger] = (await createPageInput()).fingers;
  await finger.pressAt({ x: 100, y: 100 });
  await finger.moveTo({ x: 300, y: 100 });

  await finger.cancelAt({ x: 300, y: 100 });

  const [{ points }] = (await readAutosavedDrawing(services)).strokes;
  expect(points.at(-1)).toMatchObject({ x: 300, y: 100 });
});

test('a pinch leaves no dot and no undo step', async () => {
  await renderCanvas();
  const blankHash = await readCanvasHash();

  await pinchOut();
  await pressButton('Reset zoom');

  expect(await readCanvasHash()).toBe(blankHash);
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});

test('a pinch zooms about the fingers', async () => {
  await renderCanvas();

  await pinchOut();

  expect(getDisplayedTransform(await findPage())).toEqual({
    translateX: -195,
    translateY: -195,
    scale: 0.78,
  });
});

test('"Reset zoom" fits the page again', async () => {
  await renderCanvas();
  await pinchOut();

  await pressButton('Reset zoom');
  await advanceTime(500);

  expect(getDisplayedTransform(await findPage())).toEqual({
    translateX: 0,
    translateY: 0,
    scale: 0.39,
  });
});

test('a stroke on a zoomed page lands under the finger', async () => {
  const services = await renderCanvas();
  await pinchOut();

  await drawStroke([{ x: 320, y: 640 }]);

  const [{ points }] = (await readAutosavedDrawing(services)).strokes;
  expect(points).toMatchObject([{ x: 320, y: 640 }]);
});

test('a two-finger tap undoes', async () => {
  await renderCanvas();
  await drawStroke();

  await tapWithFingers(2);

  expect(await readCanvasColour(DEFAULT_POINTS[1])).toBe(PAPER_COLOUR);
});

test('a three-finger tap redoes', async () => {
  await renderCanvas();
  await drawStroke();
  await pressButton('Undo');

  await tapWithFingers(3);

  expect(await readCanvasColour(DEFAULT_POINTS[1])).toBe(DEFAULT_PEN_COLOUR);
});

test('a tap on the page behind an open sheet leaves no dot', async () => {
  const services = await renderCanvas();
  const [finger] = (await createPageInput()).fingers;
  await pressButton('Tool palette');

  await finger.pressAt(DEFAULT_POINTS[0]);
  await finger.releaseAt(DEFAULT_POINTS[0]);

  expect(await readAutosavedDrawing(services)).toBeUndefined();
});
