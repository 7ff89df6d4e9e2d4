/** The Gallery's list, deletion, conflict copies and unreadable files. */
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, sendAccessibilityAction } from '../support/app/renderApp';
import { renderLibrary } from '../support/app/renderScreens';
import { readStoredDrawings } from '../support/fixtures/drawingStoreFixtures';
import { createDayDrawing } from '../support/fixtures/libraryFixtures';

const TODAY_ROW_LABEL = 'No. 372, 7 January 2027';

async function renderGallery(drawings) {
  const services = await renderLibrary(drawings);
  await pressButton('Gallery');
  await advanceTime(100);
  return services;
}

function getRowLabels() {
  return screen.queryAllByLabelText(/January 2027/).map((row) => row.props.accessibilityLabel);
}

function requestDelete(rowLabel) {
  return sendAccessibilityAction(screen.getByLabelText(rowLabel), 'delete');
}

test('lists drawings newest first with title, number or code, and date', async () => {
  await renderGallery([
    createDayDrawing('2027-01-03', { title: 'Heron' }),
    createDayDrawing('2027-01-07'),
    createDayDrawing('2027-01-05', { blot: { randomSeed: 'R-7K2Q9' } }),
  ]);

  expect(getRowLabels()).toEqual([
    TODAY_ROW_LABEL,
    'R-7K2Q9, 5 January 2027',
    'Heron, No. 368, 3 January 2027',
  ]);
});

test('opens a drawing of a past number on Result while locked', async () => {
  await renderGallery([createDayDrawing('2027-01-03', { title: 'Heron' })]);

  await pressButton(/^Heron/);

  expect(await screen.findByDisplayValue('Heron')).toBeOnTheScreen();
});

test('asks for confirmation after a swipe to the left', async () => {
  await renderGallery([createDayDrawing('2027-01-07')]);

  // Swipeable cannot measure its actions under Jest, so the test sends its event.
  fireEvent(screen.getByLabelText(TODAY_ROW_LABEL), 'swipeableWillOpen', 'left');
  await advanceTime(100);

  expect(screen.getByText('Delete this drawing?')).toBeOnTheScreen();
});

test('offers Delete as an accessibility action', async () => {
  await renderGallery([createDayDrawing('2027-01-07')]);

  expect(screen.getByLabelText(TODAY_ROW_LABEL)).toHaveProp('accessibilityActions', [
    { name: 'delete', label: 'Delete' },
  ]);
});

test('keeps the drawing when the confirmation is cancelled', async () => {
  await renderGallery([createDayDrawing('2027-01-07')]);

  await requestDelete(TODAY_ROW_LABEL);
  await pressButton('Cancel');

  expect(getRowLabels()).toEqual([TODAY_ROW_LABEL]);
});

describe("deleting today's drawing", () => {
  async function deleteTodaysDrawing() {
    await renderGallery([createDayDrawing('2027-01-06'), createDayDrawing('2027-01-07')]);
    await requestDelete(TODAY_ROW_LABEL);
    await pressButton('Delete');
  }

  test('removes its row', async () => {
    await deleteTodaysDrawing();

    expect(getRowLabels()).toEqual(['No. 371, 6 January 2027']);
  });

  test('makes Today undrawn, with a shorter streak', async () => {
    await deleteTodaysDrawing();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Draw' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Day streak: 1')).toBeOnTheScreen();
  });

  test('unmarks its day in the Calendar', async () => {
    await deleteTodaysDrawing();

    await pressButton('Back');
    await pressButton('Calendar');

    expect(screen.getByLabelText('7 January, today')).toBeOnTheScreen();
  });
});

test('reports a delete that cannot be written, and keeps the drawing', async () => {
  const { fileStorage } = await renderGallery([createDayDrawing('2027-01-07')]);
  fileStorage.setDiskFull(true);

  await requestDelete(TODAY_ROW_LABEL);
  await pressButton('Delete');

  expect(screen.getByText(/Couldn't delete the drawing/)).toBeOnTheScreen();
  expect(getRowLabels()).toEqual([TODAY_ROW_LABEL]);
});

test('marks a conflict copy', async () => {
  await renderGallery([createDayDrawing('2027-01-07', { syncState: 'conflict' })]);

  expect(screen.getByText('Conflict copy')).toBeOnTheScreen();
});

test('keeps a conflict copy as an ordinary drawing', async () => {
  const services = await renderGallery([createDayDrawing('2027-01-07', { syncState: 'conflict' })]);

  await pressButton('Keep copy');

  const [storedDrawing] = await readStoredDrawings(services);
  expect(storedDrawing.syncState).not.toBe('conflict');
  expect(getRowLabels()).toEqual([TODAY_ROW_LABEL]);
});

test.each([
  ['above other drawings', [createDayDrawing('2027-01-07')]],
  ['in an otherwise empty library', []],
])('names each unreadable file with its reason %s', async (_, readableDrawings) => {
  const newerDrawing = createDayDrawing('2027-01-05', { formatVersion: 2 });
  const damagedDrawing = createDayDrawing('2027-01-06', { strokes: null });

  await renderGallery([newerDrawing, damagedDrawing, ...readableDrawings]);

  expect(screen.getByText(`${newerDrawing.id}.json`)).toBeOnTheScreen();
  expect(screen.getByText(/newer Blotling/)).toBeOnTheScreen();
  expect(screen.getByText(`${damagedDrawing.id}.json`)).toBeOnTheScreen();
  expect(screen.getByText(/is damaged/)).toBeOnTheScreen();
});
