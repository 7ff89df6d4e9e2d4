/** What the next launch shows after a kill, which gives the app no event and no further write. */
import { act, screen } from '@testing-library/react-native';
import {
  DEFAULT_PEN_COLOUR,
  createPageInput,
  drawStroke,
  readCanvasColour,
} from '../support/app/canvasInput';
import { advanceTime, pressButton, renderApp, restartApp } from '../support/app/renderApp';
import { createKillableFileStorage } from '../support/services/createKillableFileStorage';
import { createTestServices } from '../support/services/createTestServices';

const FIRST_STROKE_POINT = { x: 90, y: 50 };

/** `killAndRelaunch` ends on Today. `killAfterSteps` is that of createKillableFileStorage. */
async function openKillableCanvas() {
  const services = createTestServices();
  const { documents, killAfterSteps } = createKillableFileStorage(services.fileStorage);
  await renderApp({
    services: { ...services, fileStorage: { ...services.fileStorage, documents } },
  });
  await pressButton('Draw');

  function killAndRelaunch() {
    killAfterSteps(0);
    // A fresh cloud, so that only the device's own files can restore the drawing.
    return restartApp(createTestServices({ fileStorage: services.fileStorage }));
  }
  return { killAfterSteps, killAndRelaunch };
}

test('a kill right after the first stroke keeps the stroke', async () => {
  const { killAndRelaunch } = await openKillableCanvas();
  await drawStroke();

  await killAndRelaunch();

  await pressButton('Continue');
  expect(await readCanvasColour(FIRST_STROKE_POINT)).toBe(DEFAULT_PEN_COLOUR);
});

test('a kill right after the first stroke keeps the day in the streak', async () => {
  const { killAndRelaunch } = await openKillableCanvas();
  await drawStroke();

  await killAndRelaunch();

  expect(screen.getByLabelText('Day streak: 1')).toBeOnTheScreen();
});

test('a kill during one long stroke keeps what was drawn 5 s before', async () => {
  const { killAndRelaunch } = await openKillableCanvas();
  const [finger] = (await createPageInput()).fingers;
  await finger.pressAt({ x: 30, y: 50 });
  for (const x of [60, 90, 120, 150, 180]) await finger.moveTo({ x, y: 50 });
  await advanceTime(5000);
  await finger.moveTo({ x: 210, y: 50 });

  await killAndRelaunch();

  await pressButton('Continue');
  expect(await readCanvasColour(FIRST_STROKE_POINT)).toBe(DEFAULT_PEN_COLOUR);
});

test.each([
  ['with the new file half written', 1, 'Blot below the drawing'],
  ['with the new file written', 2, 'Blot below the drawing'],
  ['with the old file removed', 3, 'Blot above the drawing'],
])('a kill during a save, %s, leaves one whole version', async (_, stepCount, expectedLabel) => {
  const { killAfterSteps, killAndRelaunch } = await openKillableCanvas();
  await drawStroke();
  await pressButton('Blot below the drawing');
  const killPromise = killAfterSteps(stepCount);
  await advanceTime(5000);
  await act(() => killPromise);

  await killAndRelaunch();

  await pressButton('Continue');
  expect(await readCanvasColour(FIRST_STROKE_POINT)).toBe(DEFAULT_PEN_COLOUR);
  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});
