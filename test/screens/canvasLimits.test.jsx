/** The point meter and "Canvas full". */
import { screen } from '@testing-library/react-native';
import { MAX_POINT_COUNT } from '../../src/drawing/constants';
import { drawStroke, readAutosavedDrawing, renderCanvas } from '../support/app/canvasInput';
import { createDrawingFixture, createStrokeFixture } from '../support/fixtures/drawingFixtures';
import { pressButton } from '../support/app/renderApp';

const ZIGZAG_POINTS = Array.from({ length: 10 }, (_, index) => ({
  x: 100 + index * 80,
  y: index % 2 === 0 ? 300 : 600,
}));

/** Opens a drawing of `pointCount` points in two strokes; the last stroke has 10. */
function renderCanvasWithPoints(pointCount) {
  const strokes = [
    createStrokeFixture({ tool: 'monoline', pointCount: pointCount - 10, end: { x: 110, y: 100 } }),
    createStrokeFixture({ pointCount: 10 }),
  ];
  return renderCanvas({ drawings: [createDrawingFixture({ strokes })] });
}

test('shows the meter from 80% of the points', async () => {
  await renderCanvasWithPoints(MAX_POINT_COUNT * 0.8 - 1);
  expect(screen.queryByLabelText('Canvas used')).toBeNull();

  await drawStroke([{ x: 500, y: 500 }]);

  expect(screen.getByLabelText('Canvas used')).toHaveAccessibilityValue({ now: 80 });
});

test('says "Canvas full" when a stroke reaches the limit', async () => {
  await renderCanvasWithPoints(MAX_POINT_COUNT - 4);

  await drawStroke(ZIGZAG_POINTS);

  expect(screen.getByText('Canvas full')).toBeOnTheScreen();
});

test('keeps the part of a stroke that fits', async () => {
  const services = await renderCanvasWithPoints(MAX_POINT_COUNT - 4);

  await drawStroke(ZIGZAG_POINTS);

  expect((await readAutosavedDrawing(services)).strokes.at(-1).points).toHaveLength(4);
});

test('adds no stroke to a full canvas', async () => {
  const services = await renderCanvasWithPoints(MAX_POINT_COUNT);

  await drawStroke();

  expect((await readAutosavedDrawing(services)).strokes).toHaveLength(2);
});

test('undo clears "Canvas full"', async () => {
  await renderCanvasWithPoints(MAX_POINT_COUNT - 4);
  await drawStroke(ZIGZAG_POINTS);

  await pressButton('Undo');

  expect(screen.queryByText('Canvas full')).toBeNull();
});

test('removes the last stroke of a reopened full drawing', async () => {
  const services = await renderCanvasWithPoints(MAX_POINT_COUNT);

  await pressButton('Remove last stroke');

  expect((await readAutosavedDrawing(services)).strokes).toMatchObject([{ tool: 'monoline' }]);
});

test('still offers removal after removing a stroke frees only 10 points', async () => {
  await renderCanvasWithPoints(MAX_POINT_COUNT);

  await pressButton('Remove last stroke');

  expect(screen.getByLabelText('Remove last stroke')).toBeEnabled();
});

test('"Done" works on a full canvas', async () => {
  await renderCanvasWithPoints(MAX_POINT_COUNT - 4);
  await drawStroke(ZIGZAG_POINTS);

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
});
