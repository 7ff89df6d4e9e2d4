/** The blot controls on the Canvas. */
import { screen } from '@testing-library/react-native';
import {
  DEFAULT_PEN_COLOUR,
  DEFAULT_POINTS,
  dragSlider,
  drawStroke,
  readAutosavedDrawing,
  readCanvasColour,
  readCanvasHash,
  renderCanvas,
  setSlider,
} from '../support/app/canvasInput';
import { pressButton, pressControl } from '../support/app/renderApp';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';

const POINTS_ACROSS_BLOT = [
  { x: 100, y: 500 },
  { x: 900, y: 500 },
];

test.each(['Turn', 'Flip across', 'Flip down'])('"%s" is one undo step', async (buttonName) => {
  await renderCanvas();
  const initialHash = await readCanvasHash();

  await pressButton(buttonName);
  expect(await readCanvasHash()).not.toBe(initialHash);

  await pressButton('Undo');
  expect(await readCanvasHash()).toBe(initialHash);
});

test('turning the blot leaves the strokes where they are', async () => {
  await renderCanvas();
  await drawStroke();

  await pressButton('Turn');

  expect(await readCanvasColour(DEFAULT_POINTS[1])).toBe(DEFAULT_PEN_COLOUR);
});

test('"Free turn" makes a drag rotate the blot instead of drawing', async () => {
  const drawing = createDrawingFixture();
  const services = await renderCanvas({ drawings: [drawing] });

  await pressButton('Free turn');
  await drawStroke([
    { x: 900, y: 500 },
    { x: 800, y: 800 },
  ]);

  expect(await readAutosavedDrawing(services)).toMatchObject({
    rotationDeg: 45,
    strokes: drawing.strokes,
  });
});

test('choosing a tool ends free rotation', async () => {
  await renderCanvas();
  await pressButton('Free turn');

  await pressControl('radio', 'Pen');
  await drawStroke();

  expect(await readCanvasColour(DEFAULT_POINTS[1])).toBe(DEFAULT_PEN_COLOUR);
});

test('the style sheet sets the mode, opacity and colour of the ink', async () => {
  const services = await renderCanvas({ drawings: [createDrawingFixture()] });

  await pressButton('Blot style');
  await pressControl('radio', 'Outline');
  await setSlider('Ink opacity', 40);
  await pressControl('radio', 'Red');

  expect((await readAutosavedDrawing(services)).blotStyle).toEqual({
    mode: 'outline',
    opacity: 0.4,
    colour: '#d9483b',
  });
});

test('the page follows the ink opacity slider before the drag becomes an undo step', async () => {
  await renderCanvas();
  const initialHash = await readCanvasHash();
  const undoButton = screen.getByLabelText('Undo');
  await pressButton('Blot style');

  await dragSlider('Ink opacity', 30);

  expect(await readCanvasHash()).not.toBe(initialHash);
  expect(undoButton).toBeDisabled();
});

test.each(['below', 'above'])('erasing across a blot %s removes only strokes', async (layer) => {
  await renderCanvas();
  if (layer === 'above') await pressButton('Blot below the drawing');
  const blotOnlyHash = await readCanvasHash();
  await drawStroke(POINTS_ACROSS_BLOT);

  await pressControl('radio', 'Eraser');
  await drawStroke(POINTS_ACROSS_BLOT);

  expect(await readCanvasHash()).toBe(blotOnlyHash);
});
