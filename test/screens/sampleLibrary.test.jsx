/** The dev panel's sample library. */
import { screen } from '@testing-library/react-native';
import { createSampleDrawing } from '../../dev/sampleDrawings/createSampleDrawing';
import { clearLibrary, fillLibrary } from '../../dev/sampleDrawings/sampleLibrary';
import { SCENES } from '../../dev/sampleDrawings/scenes';
import { parseDrawing } from '../../src/drawing/drawingFormat';
import { advanceTime, renderApp, restartApp } from '../support/app/renderApp';
import { renderLibrary } from '../support/app/renderScreens';
import { TEST_DATE } from '../support/fixtures/drawingFixtures';
import { createDayDrawing } from '../support/fixtures/libraryFixtures';
import { createTestServices } from '../support/services/createTestServices';
import { createTestUuid } from '../support/uuids';

test.each(SCENES.map((_, index) => index + 1))(
  'the sample of No. %d passes the schema',
  (blotNumber) => {
    const drawing = createSampleDrawing({ id: createTestUuid(), blotNumber });

    expect(parseDrawing(drawing.id, JSON.stringify(drawing)).strokes).not.toEqual([]);
  },
);

test('a fill of three days gives a streak of 3', async () => {
  const services = createTestServices();
  jest.useFakeTimers({ now: TEST_DATE });

  await fillLibrary(services, { dayCount: 3, onProgress: jest.fn() });
  await renderApp({ services });

  expect(screen.getByLabelText('Day streak: 3')).toBeOnTheScreen();
});

test('a cleared library stays empty after sync', async () => {
  const services = await renderLibrary([createDayDrawing('2027-01-06')]);
  await advanceTime(1000);

  await clearLibrary(services);
  await restartApp(services);
  await advanceTime(1000);

  expect(screen.getByLabelText('Days drawn: 0')).toBeOnTheScreen();
});
