/** When the Canvas saves, and when it does not. */
import { screen } from '@testing-library/react-native';
import { AUTOSAVE_INTERVAL_MS } from '../../src/storage/createAutosave';
import {
  createPageInput,
  drawStroke,
  readAutosavedDrawing,
  renderCanvas,
} from '../support/app/canvasInput';
import { advanceTime, pressButton, setAppState, waitForToday } from '../support/app/renderApp';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';
import { readStoredDrawings, readStrokeCounts } from '../support/fixtures/drawingStoreFixtures';

test('stores a new drawing at its first stroke', async () => {
  const services = await renderCanvas();

  await drawStroke();

  expect(await readStrokeCounts(services)).toEqual([1]);
});

test('stores nothing for a blot that was only turned', async () => {
  const services = await renderCanvas();
  await pressButton('Turn');

  await pressButton('Done');

  await waitForToday();
  expect(await readStoredDrawings(services)).toEqual([]);
});

test('saves every 5 s while the user keeps drawing', async () => {
  const services = await renderCanvas({ drawings: [createDrawingFixture()] });

  await drawStroke();
  await advanceTime(AUTOSAVE_INTERVAL_MS - 1000);
  await drawStroke();
  await advanceTime(1000);

  expect(await readStrokeCounts(services)).toEqual([3]);
});

test.each([
  ['Back', () => pressButton('Back')],
  ['going to the background', () => setAppState('background')],
  ['unmount', () => screen.unmount()],
])('saves on %s within the autosave interval', async (_, leaveCanvas) => {
  const services = await renderCanvas({ drawings: [createDrawingFixture()] });
  await drawStroke();

  await leaveCanvas();
  await advanceTime(0);

  expect(await readStrokeCounts(services)).toEqual([2]);
});

test('saves the stroke in progress on going to the background', async () => {
  const services = await renderCanvas();
  const [finger] = (await createPageInput()).fingers;
  await finger.pressAt({ x: 100, y: 100 });
  await finger.moveTo({ x: 300, y: 100 });

  await setAppState('background');

  const [{ strokes }] = await readStoredDrawings(services);
  expect(strokes[0].points.at(-1)).toMatchObject({ x: 300, y: 100 });
});

test('makes no revision for a drawing that was only viewed', async () => {
  const drawing = createDrawingFixture();
  const services = await renderCanvas({ drawings: [drawing] });

  await pressButton('Back');

  expect((await readAutosavedDrawing(services)).revisionIds).toEqual(drawing.revisionIds);
});

test('stores the thumbnail on going to the background', async () => {
  const services = await renderCanvas();
  await drawStroke();

  await setAppState('background');

  const [{ thumbnailPath }] = await readStoredDrawings(services);
  expect(await services.fileStorage.documents.readBytes(thumbnailPath)).not.toBeNull();
});

test('caches the stroke layer on leaving', async () => {
  const services = await renderCanvas();
  await drawStroke();

  await pressButton('Back');

  expect(await services.fileStorage.cache.listFileNames('stroke-layers')).toHaveLength(1);
});

test('offers a new drawing on Today after every stroke is undone', async () => {
  await renderCanvas();
  await drawStroke();

  await pressButton('Undo');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Draw' })).toBeOnTheScreen();
});
