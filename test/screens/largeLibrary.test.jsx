/** The cost of the screens with ten years of drawings. */
import { fireEvent, screen } from '@testing-library/react-native';
import { LAUNCH_DAY_KEY } from '../../src/blot/getBlotNumber';
import * as statisticsModule from '../../src/calendar/computeStatistics';
import { addDays, getDayStart } from '../../src/calendar/dayKeys';
import * as weeksModule from '../../src/calendar/getCalendarWeeks';
import { drawStroke } from '../support/app/canvasInput';
import { advanceTime, pressButton, renderApp } from '../support/app/renderApp';
import { readStoredDrawings } from '../support/fixtures/drawingStoreFixtures';
import { createDayDrawing, storeLibrary } from '../support/fixtures/libraryFixtures';
import { createTestServices } from '../support/services/createTestServices';

const DRAWING_COUNT = 3650;
const MAX_MOUNTED_ROW_COUNT = 20;
const DAY_KEYS = Array.from({ length: DRAWING_COUNT }, (_, index) =>
  addDays(LAUNCH_DAY_KEY, index),
);

const services = createTestServices();
const date = getDayStart(DAY_KEYS.at(-1));

beforeAll(async () => {
  // A first upload reads every drawing; test/sync counts the reads of sync.
  services.cloudStorage.switches.setState({ isSignedOut: true });
  await storeLibrary(
    services,
    DAY_KEYS.map((dayKey) => createDayDrawing(dayKey)),
  );
});

test('launch, Today, Calendar and Gallery read no drawing file', async () => {
  const readText = jest.spyOn(services.fileStorage.documents, 'readText');
  const readBytes = jest.spyOn(services.fileStorage.documents, 'readBytes');

  await renderApp({ services, date });
  expect(screen.getByLabelText('Day streak: 3650')).toBeOnTheScreen();
  await pressButton('Calendar');
  await pressButton('Previous month');
  await advanceTime(500);
  await pressButton('Back');
  await pressButton('Gallery');
  await advanceTime(500);

  const readPaths = [...readText.mock.calls, ...readBytes.mock.calls].map(([path]) => path);
  expect(readPaths).toContain('index/summaries.json');
  expect(readPaths.filter((path) => path.startsWith('drawings/'))).toEqual([]);
});

test('the Gallery mounts only the rows near the top when it opens', async () => {
  await renderApp({ services, date });

  await pressButton('Gallery');
  await advanceTime(500);

  expect(screen.getByText('No. 3650')).toBeOnTheScreen();
  expect(screen.getAllByText(/^No\. \d+$/).length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('the Gallery unmounts the rows that have scrolled away', async () => {
  await renderApp({ services, date });
  await pressButton('Gallery');
  await advanceTime(500);

  fireEvent.scroll(screen.getByTestId('gallery-list'), {
    nativeEvent: { contentOffset: { x: 0, y: 200_000 } },
  });
  await advanceTime(500);

  expect(screen.queryByText('No. 3650')).toBeNull();
  expect(screen.getAllByText(/^No\. \d+$/).length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('an autosave recomputes neither the streak nor the Calendar under the Canvas', async () => {
  const computeStatistics = jest.spyOn(statisticsModule, 'computeStatistics');
  const getCalendarWeeks = jest.spyOn(weeksModule, 'getCalendarWeeks');
  const freshServices = await renderApp();
  await pressButton('Calendar');
  await pressButton('7 January, today');

  await drawStroke();
  await advanceTime(6000);

  expect(await readStoredDrawings(freshServices)).toHaveLength(1);
  expect(computeStatistics).toHaveBeenCalledTimes(1);
  expect(getCalendarWeeks).toHaveBeenCalledTimes(1);
});
