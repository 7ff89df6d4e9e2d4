/** The stylus: pressure and tilt, palm rejection, double-tap and squeeze. */
import { act, screen } from '@testing-library/react-native';
import { DEFAULT_TOOL_SIZES } from '../../src/drawing/tools';
import {
  DEFAULT_POINTS,
  createPageInput,
  drawStroke,
  findPage,
  getDisplayedTransform,
  readAutosavedDrawing,
  renderCanvas,
} from '../support/app/canvasInput';
import { pressControl } from '../support/app/renderApp';

const STYLUS_LINE = { start: { x: 30, y: 50 }, end: { x: 150, y: 50 } };

async function readStrokeEnds(services) {
  const { strokes } = await readAutosavedDrawing(services);
  return strokes.map(({ points }) => ({ start: points[0], end: points.at(-1) }));
}

function emitGesture({ stylus }, gestureName) {
  return act(async () => stylus.emitGesture(gestureName));
}

test('stores pressure and tilt', async () => {
  const services = await renderCanvas();

  await drawStroke([{ x: 100, y: 100, pressure: 0.8, tilt: 40 }], { isStylus: true });

  expect(await readStrokeEnds(services)).toMatchObject([{ start: { pressure: 0.8, tilt: 40 } }]);
});

test('a palm that lands before the first stylus stroke leaves no mark', async () => {
  const services = await renderCanvas();
  const [palm] = (await createPageInput()).fingers;
  await palm.pressAt({ x: 700, y: 800 });
  await palm.moveTo({ x: 780, y: 850 });

  await drawStroke(DEFAULT_POINTS, { isStylus: true });
  await palm.releaseAt({ x: 800, y: 900 });

  expect(await readStrokeEnds(services)).toMatchObject([STYLUS_LINE]);
});

test('a palm that the system cancels as the stylus nears leaves no mark', async () => {
  const services = await renderCanvas();
  const [palm] = (await createPageInput()).fingers;
  await palm.pressAt({ x: 700, y: 800 });
  await palm.cancelAt({ x: 700, y: 800 });

  await drawStroke(DEFAULT_POINTS, { isStylus: true });

  expect(await readStrokeEnds(services)).toMatchObject([STYLUS_LINE]);
});

test('a palm that lands during a stroke neither marks, zooms nor breaks it', async () => {
  const services = await renderCanvas({ settings: { fingerDrawing: 'on' } });
  const { stylus, fingers } = await createPageInput();
  const fittedTransform = getDisplayedTransform(await findPage());
  await stylus.pressAt(STYLUS_LINE.start);

  await fingers[0].pressAt({ x: 700, y: 800 });
  await fingers[1].pressAt({ x: 750, y: 800 });
  await fingers[1].moveTo({ x: 950, y: 800 });
  await stylus.releaseAt(STYLUS_LINE.end);
  await fingers[0].releaseAt({ x: 700, y: 800 });
  await fingers[1].releaseAt({ x: 950, y: 800 });

  expect(await readStrokeEnds(services)).toMatchObject([STYLUS_LINE]);
  expect(getDisplayedTransform(await findPage())).toEqual(fittedTransform);
});

test('fingers stop drawing once a stylus is used', async () => {
  const services = await renderCanvas();
  await drawStroke(DEFAULT_POINTS, { isStylus: true });

  await drawStroke([{ x: 700, y: 800 }]);

  expect(await readStrokeEnds(services)).toMatchObject([STYLUS_LINE]);
});

test('the switch enables finger drawing again, also after another stylus stroke', async () => {
  const services = await renderCanvas();
  await drawStroke(DEFAULT_POINTS, { isStylus: true });

  await pressControl('switch', 'Draw with finger');
  await drawStroke(DEFAULT_POINTS, { isStylus: true });
  await drawStroke([{ x: 700, y: 800 }]);

  expect(await readStrokeEnds(services)).toHaveLength(3);
});

test('double-tap selects the eraser, and then the previous tool', async () => {
  const services = await renderCanvas();
  await pressControl('radio', 'Crayon');
  await drawStroke();

  await emitGesture(services, 'doubleTap');
  await drawStroke();
  await emitGesture(services, 'doubleTap');
  await drawStroke();

  const { strokes } = await readAutosavedDrawing(services);
  expect(strokes.map(({ tool }) => tool)).toEqual(['crayon', 'eraser', 'crayon']);
});

test('squeeze opens the tool palette', async () => {
  const services = await renderCanvas();

  await emitGesture(services, 'squeeze');

  expect(screen.getByRole('heading', { name: 'Tool palette' })).toBeOnTheScreen();
});

test("the eraser end erases at the eraser's size, and the tip keeps its tool", async () => {
  const services = await renderCanvas();
  await drawStroke();

  await drawStroke([{ ...STYLUS_LINE.start, isEraser: true }], { isStylus: true });
  await drawStroke(DEFAULT_POINTS, { isStylus: true });

  const { strokes } = await readAutosavedDrawing(services);
  expect(strokes.slice(1)).toMatchObject([
    { tool: 'eraser', size: DEFAULT_TOOL_SIZES.eraser },
    { tool: 'pen' },
  ]);
});
