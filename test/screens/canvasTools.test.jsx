/** Tools, colours, size and opacity on the Canvas. */
import { screen } from '@testing-library/react-native';
import { colord } from 'colord';
import { impactAsync } from 'expo-haptics';
import { DEFAULT_TOOL_SIZES } from '../../src/drawing/tools';
import {
  DEFAULT_POINTS,
  dragSlider,
  drawStroke,
  readAutosavedDrawing,
  readCanvasColour,
  renderCanvas,
  setSlider,
} from '../support/app/canvasInput';
import {
  advanceTime,
  pressButton,
  pressControl,
  restartApp,
  sendAccessibilityAction,
} from '../support/app/renderApp';
import { rasterizePicture } from '../support/rendering/bitmaps';
import { countMarkedPixels } from '../support/rendering/strokePixels';

jest.mock('expo-haptics');

const RED = '#d9483b';

async function readBrightness(point) {
  return colord(await readCanvasColour(point)).brightness();
}

async function countPreviewPixels() {
  await advanceTime(100);
  const { picture } = screen.getByLabelText('Brush preview').findByType('skPicture').props;
  return countMarkedPixels(rasterizePicture(picture.get()));
}

test('starts with the default tool from the settings', async () => {
  const services = await renderCanvas({ settings: { defaultTool: 'pencil' } });

  await drawStroke();

  expect((await readAutosavedDrawing(services)).strokes).toMatchObject([{ tool: 'pencil' }]);
});

test('a tool change gives a light haptic', async () => {
  await renderCanvas();
  impactAsync.mockClear();

  await pressControl('radio', 'Crayon');

  expect(impactAsync.mock.calls).toEqual([['light']]);
});

test('a colour chosen while erasing draws with the previous tool', async () => {
  await renderCanvas();
  await pressControl('radio', 'Eraser');

  await pressControl('radio', 'Red');
  await drawStroke();

  expect(await readCanvasColour(DEFAULT_POINTS[1])).toBe(RED);
});

test('the pen has its own size again after the eraser is set to 60', async () => {
  const services = await renderCanvas();
  await pressControl('radio', 'Eraser');
  await setSlider('Size', 60);

  await pressControl('radio', 'Pen');
  await drawStroke();
  await pressControl('radio', 'Eraser');
  await drawStroke();

  const { strokes } = await readAutosavedDrawing(services);
  expect(strokes.map(({ size }) => size)).toEqual([DEFAULT_TOOL_SIZES.pen, 60]);
});

test("remembers a tool's opacity after a restart", async () => {
  const services = await renderCanvas();
  await setSlider('Opacity', 35);

  await restartApp(services);
  await pressButton('Draw');
  await drawStroke();

  expect((await readAutosavedDrawing(services)).strokes).toMatchObject([{ opacity: 0.35 }]);
});

test('the brush preview grows while the size slider is dragged', async () => {
  await renderCanvas();
  await dragSlider('Size', 20);
  const smallPixelCount = await countPreviewPixels();

  await dragSlider('Size', 70);

  expect(await countPreviewPixels()).toBeGreaterThan(smallPixelCount);
});

test('releasing a slider hides the brush preview', async () => {
  await renderCanvas();
  const releaseSlider = await dragSlider('Size', 70);

  await releaseSlider();

  expect(screen.queryByLabelText('Brush preview')).toBeNull();
});

test('a screen reader adjusts the size', async () => {
  await renderCanvas();

  await sendAccessibilityAction(screen.getByLabelText('Size'), 'increment');

  expect(screen.getByLabelText('Size')).toHaveAccessibilityValue({
    text: `${DEFAULT_TOOL_SIZES.pen + 1}`,
  });
});

test('the tool palette sets the tool, size and colour', async () => {
  const services = await renderCanvas();

  await pressButton('Tool palette');
  await pressControl('radio', 'Marker');
  await setSlider('Size', 44);
  await pressControl('radio', 'Red');
  await pressButton('Close');
  await drawStroke();

  expect((await readAutosavedDrawing(services)).strokes).toMatchObject([
    { tool: 'marker', size: 44, colour: RED },
  ]);
});

describe('a half-opaque stroke', () => {
  const settings = {
    defaultTool: 'monoline',
    toolSettings: { monoline: { size: 30, opacity: 0.5 } },
  };

  test('is even where it crosses itself', async () => {
    await renderCanvas({ settings });

    await drawStroke([...DEFAULT_POINTS, { x: 90, y: 130 }, { x: 90, y: 90 }, { x: 90, y: 10 }]);

    expect(await readCanvasColour({ x: 90, y: 50 })).toBe(await readCanvasColour({ x: 45, y: 50 }));
  });

  test('darkens under a second stroke', async () => {
    await renderCanvas({ settings });
    await drawStroke();
    const singleBrightness = await readBrightness(DEFAULT_POINTS[1]);

    await drawStroke();

    expect(await readBrightness(DEFAULT_POINTS[1])).toBeLessThan(singleBrightness);
  });
});

test.each(['Watercolour', 'Marker'])('a black line stays black under %s', async (toolLabel) => {
  await renderCanvas();
  await drawStroke();
  const lineBrightness = await readBrightness(DEFAULT_POINTS[1]);

  await pressControl('radio', toolLabel);
  await pressControl('radio', 'Yellow');
  await drawStroke();

  expect(await readBrightness(DEFAULT_POINTS[1])).toBeLessThanOrEqual(lineBrightness);
});
