/** The eyedropper and its magnifier. */
import { screen } from '@testing-library/react-native';
import {
  DEFAULT_POINTS,
  closeAndReadDrawing,
  drawStroke,
  readCanvasColour,
  sendEyedropperEvent,
} from '../support/app/canvasInput';
import { pressButton, pressControl, renderApp } from '../support/app/renderApp';
import { createUnlockedServices } from '../support/services/createUnlockedServices';

const STROKE_POINT = DEFAULT_POINTS[1];
const PAPER_POINT = { x: 990, y: 990 };

/** Leaves a red stroke through STROKE_POINT, and green as the brush colour. */
async function renderRedStroke(settings) {
  const services = await renderApp({ services: createUnlockedServices(), settings });
  await pressButton('Draw');
  await pressControl('radio', 'Red');
  await drawStroke();
  await pressControl('radio', 'Green');
  return services;
}

async function pickColourAt(point) {
  await pressButton('Eyedropper');
  await sendEyedropperEvent('onBegin', point);
  await sendEyedropperEvent('onTouchesUp', point);
}

test('picks the colour on screen, not the stored colour of a half-opaque stroke', async () => {
  const services = await renderRedStroke({ toolSettings: { pen: { size: 40, opacity: 0.5 } } });
  const displayedColour = await readCanvasColour(STROKE_POINT);

  await pickColourAt(STROKE_POINT);
  await drawStroke();

  const { strokes } = await closeAndReadDrawing(services);
  expect(displayedColour).not.toBe(strokes[0].colour);
  expect(strokes[1].colour).toBe(displayedColour);
});

test("picks the blot's ink from the Blot style sheet", async () => {
  const services = await renderRedStroke();
  await pressButton('Blot style');

  await pickColourAt(STROKE_POINT);

  const { blotStyle, strokes } = await closeAndReadDrawing(services);
  expect(blotStyle.colour).toBe(strokes[0].colour);
});

test('picks where the finger lifts', async () => {
  await renderRedStroke();
  await pressButton('Eyedropper');

  await sendEyedropperEvent('onBegin', PAPER_POINT);
  await sendEyedropperEvent('onUpdate', STROKE_POINT);
  await sendEyedropperEvent('onTouchesUp', STROKE_POINT);

  expect(screen.getByRole('radio', { name: 'Red' })).toBeChecked();
});

test('names the colour under the finger before it lifts', async () => {
  await renderRedStroke();
  await pressButton('Eyedropper');

  await sendEyedropperEvent('onBegin', PAPER_POINT);

  expect(screen.getByText('Paper')).toBeOnTheScreen();
});

test('picks the nearest edge for a touch outside the page', async () => {
  await renderRedStroke();

  await pickColourAt({ x: 1200, y: 1200 });

  expect(screen.getByRole('radio', { name: 'Paper' })).toBeChecked();
});

test('cancelling keeps the brush colour', async () => {
  await renderRedStroke();
  await pressButton('Eyedropper');

  await pressButton('Cancel eyedropper');

  expect(screen.queryByLabelText('Pick a colour from the page')).toBeNull();
  expect(screen.getByRole('radio', { name: 'Green' })).toBeChecked();
});

test('a touch that the system cancels picks nothing', async () => {
  await renderRedStroke();
  await pressButton('Eyedropper');

  await sendEyedropperEvent('onBegin', STROKE_POINT);
  await sendEyedropperEvent('onFinalize', STROKE_POINT);

  expect(screen.getByText('Touch the page to pick a colour')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Green' })).toBeChecked();
});
