import { createFakeWidget } from '../../dev/fakeWidget';
import { PAGE_SIZE, PAPER_COLOUR } from '../../src/drawing/constants';
import { WIDGET_IMAGE_SIZE } from '../../src/widgetTimeline/widgetImages';
import { decodeBitmap, findDifferenceRect, getColour } from '../support/rendering/bitmaps';
import { DEFAULT_POINTS, drawStroke } from '../support/app/canvasInput';
import { createTestServices } from '../support/services/createTestServices';
import { advanceTime, pressButton, renderApp, setAppState } from '../support/app/renderApp';

const IMAGE_SCALE = WIDGET_IMAGE_SIZE / PAGE_SIZE;
const STROKE_PIXEL = { x: DEFAULT_POINTS[1].x * IMAGE_SCALE, y: DEFAULT_POINTS[1].y * IMAGE_SCALE };

function renderAppWithWidget() {
  return renderApp({ services: createTestServices({ widget: createFakeWidget() }) });
}

async function leaveApp() {
  await setAppState('background');
  await advanceTime(0);
}

async function readVisibleBitmap(widget) {
  return decodeBitmap(await widget.directory.readBytes(widget.getVisibleEntry().imagePath));
}

test('the widget shows another blot on paper three days after the app was left', async () => {
  const { widget } = await renderAppWithWidget();
  await leaveApp();
  const firstBitmap = await readVisibleBitmap(widget);

  jest.setSystemTime(new Date(2027, 0, 10));

  const laterBitmap = await readVisibleBitmap(widget);
  expect(widget.getVisibleEntry().title).toBe('No. 375');
  expect(getColour(laterBitmap, STROKE_PIXEL)).toBe(PAPER_COLOUR);
  expect(findDifferenceRect(firstBitmap, laterBitmap)).not.toBeNull();
});

test('the widget shows the strokes when the app is left from the Canvas', async () => {
  const { widget } = await renderAppWithWidget();
  await pressButton('Draw');
  await drawStroke();

  await leaveApp();

  expect(widget.getVisibleEntry().heading).toBe('Your drawing');
  expect(getColour(await readVisibleBitmap(widget), STROKE_PIXEL)).not.toBe(PAPER_COLOUR);
});
