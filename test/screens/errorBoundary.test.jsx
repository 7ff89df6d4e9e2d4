/** A render error while the Canvas holds an unsaved stroke. */
import { screen } from '@testing-library/react-native';
import { drawStroke, renderCanvas } from '../support/canvasInput';
import { createDrawingFixture } from '../support/fixtures';
import { advanceTime, pressButton, readStoredDrawings } from '../support/renderApp';

const SYNC_WAIT_MS = 60_000;

jest.mock('../../src/components/canvas/BlotStyleSheet', () => ({
  BlotStyleSheet() {
    throw new Error('Simulated render error');
  },
}));

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

async function crashCanvas() {
  const services = await renderCanvas();
  await drawStroke();
  await pressButton('Blot style');
  await screen.findByText('Something went wrong');
  return services;
}

test('saves the open drawing', async () => {
  const services = await crashCanvas();

  const [drawing] = await readStoredDrawings(services);
  expect(drawing.strokes).toHaveLength(1);
});

test('"Back to Today" offers to continue the drawing', async () => {
  await crashCanvas();

  await pressButton('Back to Today');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('lists follow the library again after "Back to Today"', async () => {
  const services = await crashCanvas();
  await pressButton('Back to Today');

  const remoteDrawing = createDrawingFixture({ blot: { blotNumber: 1 } });
  services.cloudStorage.setFile(`${remoteDrawing.id}.json`, JSON.stringify(remoteDrawing));
  await advanceTime(SYNC_WAIT_MS);

  expect(screen.getByText('2 drawings')).toBeOnTheScreen();
});
