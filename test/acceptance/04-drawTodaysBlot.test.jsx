/** Acceptance check 4: a finished drawing reopens as it was left, and marks today. */
import { screen } from '@testing-library/react-native';
import { drawStroke, readCanvasHash } from '../support/app/canvasInput';
import { pressButton, renderApp, restartApp } from '../support/app/renderApp';
import { readStoredDrawings } from '../support/fixtures/drawingStoreFixtures';

const POINTS_ACROSS_BLOT = [
  { x: 100, y: 480 },
  { x: 500, y: 540 },
  { x: 900, y: 480 },
];

async function drawUnderTransformedBlot() {
  await pressButton('Draw');
  await pressButton('Blot below the drawing');
  await pressButton('Flip across');
  await pressButton('Turn');
  await drawStroke(POINTS_ACROSS_BLOT);
}

test('stores the strokes, rotation, flip and layer order on Done', async () => {
  const services = await renderApp();
  await drawUnderTransformedBlot();

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(await readStoredDrawings(services)).toMatchObject([
    { rotationDeg: 90, flipH: true, flipV: false, blotLayer: 'above', strokes: [{ tool: 'pen' }] },
  ]);
});

test('reopens the same pixels after a restart', async () => {
  const services = await renderApp();
  await drawUnderTransformedBlot();
  const expectedHash = await readCanvasHash();
  await pressButton('Done');

  await restartApp(services);
  await pressButton('Continue');

  expect(await readCanvasHash()).toBe(expectedHash);
});

test('marks today in the Calendar', async () => {
  await renderApp();
  await drawUnderTransformedBlot();
  await pressButton('Done');
  await screen.findByRole('button', { name: 'Edit' });

  await pressButton('Back');
  await pressButton('Calendar');

  expect(await screen.findByLabelText('7 January, today, 1 drawing')).toBeOnTheScreen();
});
