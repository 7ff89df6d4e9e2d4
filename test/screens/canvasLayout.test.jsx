/** The Canvas at different window sizes. */
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PAGE_SIZE } from '../../src/drawing/constants';
import {
  drawStroke,
  findPage,
  getDisplayedTransform,
  readAutosavedDrawing,
  readCanvasHash,
  renderCanvas,
} from '../support/app/canvasInput';
import { PHONE_WINDOW, TABLET_WINDOW, pressButton, restartApp } from '../support/app/renderApp';

const POINTS_ACROSS_BLOT = [
  { x: 100, y: 400 },
  { x: 900, y: 600 },
];

test.each([
  [320, 568, 272],
  [375, 667, 371],
  [390, 844, 390],
  [844, 390, 390],
  [820, 1180, 672],
  [1180, 820, 820],
])('a %d by %d window has a page of %d dp', async (width, height, expectedSide) => {
  await renderCanvas({ windowSize: { ...PHONE_WINDOW, width, height } });

  expect(getDisplayedTransform(await findPage()).scale * PAGE_SIZE).toBeCloseTo(expectedSide);
});

test('a touch on the same part of the blot stores the same point after a rotation', async () => {
  const services = await renderCanvas({ windowSize: TABLET_WINDOW });
  await drawStroke([{ x: 250, y: 700 }]);

  const portraitWindow = { ...TABLET_WINDOW, width: 820, height: 1180 };
  await act(async () => Dimensions.set({ window: portraitWindow, screen: portraitWindow }));
  await drawStroke([{ x: 250, y: 700 }]);

  const expectedStroke = { points: [{ x: 250, y: 700 }] };
  expect((await readAutosavedDrawing(services)).strokes).toMatchObject([
    expectedStroke,
    expectedStroke,
  ]);
});

test("a tablet's drawing has the same pixels on a phone", async () => {
  const services = await renderCanvas({ windowSize: TABLET_WINDOW });
  await drawStroke(POINTS_ACROSS_BLOT);
  const tabletHash = await readCanvasHash();

  await restartApp(services, { windowSize: PHONE_WINDOW });
  await pressButton('Continue');

  expect(await readCanvasHash()).toBe(tabletHash);
});

test('the left-handed setting moves the rail to the left', async () => {
  await renderCanvas({ windowSize: TABLET_WINDOW, settings: { leftHanded: true } });

  expect(screen.getByTestId('canvas-body')).toHaveStyle({ flexDirection: 'row-reverse' });
});
