/** A render error while the Canvas holds an unsaved stroke. */
import { screen } from '@testing-library/react-native';
import { drawStroke, renderCanvas } from '../support/app/canvasInput';
import { waitForSync } from '../support/app/journeyActions';
import { pressButton } from '../support/app/renderApp';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';
import { readStrokeCounts } from '../support/fixtures/drawingStoreFixtures';
import { setRemoteDrawing } from '../support/sync/syncDevices';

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
  // The first stroke is saved at once; the second waits for the autosave.
  await drawStroke();
  await drawStroke();
  await pressButton('Blot style');
  await screen.findByText('Something went wrong');
  return services;
}

test('saves the unsaved stroke', async () => {
  const services = await crashCanvas();

  expect(await readStrokeCounts(services)).toEqual([2]);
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
  setRemoteDrawing(services.cloudStorage, remoteDrawing);
  await waitForSync();

  expect(screen.getByText('2 drawings')).toBeOnTheScreen();
});
