/** Result: the drawing, Replay, the menu, and what sync can do to an open drawing. */
import { screen } from '@testing-library/react-native';
import { PAPER_COLOUR } from '../../src/drawing/constants';
import { appendRevision } from '../../src/drawing/revisions';
import { drawStroke } from '../support/app/canvasInput';
import { advanceTime, pressButton } from '../support/app/renderApp';
import { renderResult } from '../support/app/renderScreens';
import { findDrawingPicture, readDisplayedPage } from '../support/app/shareActions';
import { readStoredDrawings } from '../support/fixtures/drawingStoreFixtures';
import {
  DOT_COLOUR,
  createDotDrawing,
  createDotStroke,
  getDotPixel,
} from '../support/fixtures/imageFixtures';
import { getColour } from '../support/rendering/bitmaps';
import { setRemoteDrawing } from '../support/sync/syncDevices';
import { createTestUuid } from '../support/uuids';

const BLUE = '#0000ff';
const SYNC_WAIT_MS = 30_000;

function readDisplayedDotColour() {
  const bitmap = readDisplayedPage(100);
  return getColour(bitmap, getDotPixel(bitmap));
}

async function changeOnOtherDevice({ cloudStorage }, changedDrawing) {
  const revision = appendRevision(changedDrawing, {
    revisionId: createTestUuid(),
    nowMs: Date.now(),
  });
  setRemoteDrawing(cloudStorage, revision);
  await advanceTime(SYNC_WAIT_MS);
}

describe('Replay', () => {
  test('plays from the bare blot, stroke by stroke', async () => {
    await renderResult(createDotDrawing({ strokes: [createDotStroke(BLUE), createDotStroke()] }));
    await pressButton('Replay');

    const displayedColours = new Set();
    for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 50) {
      displayedColours.add(readDisplayedDotColour());
      await advanceTime(50);
    }

    expect([...displayedColours]).toEqual([PAPER_COLOUR, BLUE, DOT_COLOUR]);
  });

  test('ends within 10 s for a drawing that took longer', async () => {
    const strokes = Array.from({ length: 150 }, () => createDotStroke());
    await renderResult(createDotDrawing({ strokes }));
    await pressButton('Replay');

    await advanceTime(9000);
    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Replay' })).toBeOnTheScreen();
  });

  test('"Skip" shows the finished drawing at once', async () => {
    await renderResult();
    await pressButton('Replay');
    await pressButton('Skip');
    expect(readDisplayedDotColour()).toBe(DOT_COLOUR);
  });
});

test('counts the strokes beside the original blot', async () => {
  await renderResult();

  expect(screen.getByText('You added 1 stroke.')).toBeOnTheScreen();
});

describe('the menu', () => {
  test('"Draw it again" starts another drawing of the blot and keeps the first', async () => {
    const drawing = createDotDrawing();
    const services = await renderResult(drawing);

    await pressButton('More');
    await pressButton('Draw it again');
    await drawStroke();
    await pressButton('Done');
    await findDrawingPicture();

    const storedDrawings = await readStoredDrawings(services);
    expect(storedDrawings.map(({ blotNumber }) => blotNumber)).toEqual([372, 372]);
    expect(storedDrawings.find(({ id }) => id === drawing.id).strokes).toEqual(drawing.strokes);
  });

  test('"Draw it again" is locked for a past number', async () => {
    await renderResult(createDotDrawing({ blot: { blotNumber: 300 } }));
    await pressButton('More');
    await pressButton('Draw it again, locked');
    expect(await screen.findByRole('heading', { name: 'Unlock' })).toBeOnTheScreen();
  });

  test('"Delete" asks, then returns to a Gallery without the drawing', async () => {
    await renderResult();
    await pressButton('More');
    await pressButton('Delete');
    expect(screen.getByText('Delete this drawing?')).toBeOnTheScreen();

    await pressButton('Delete');

    expect(await screen.findByText('Your drawings will appear here.')).toBeOnTheScreen();
  });

  test('"Delete" does not report the drawing as missing while its dialog is open', async () => {
    const drawing = createDotDrawing();
    const services = await renderResult(drawing);
    await pressButton('More');
    await pressButton('Delete');

    // The state between the store's delete and the screen closing, which act() would skip.
    await changeOnOtherDevice(services, { ...drawing, strokes: [], deleted: true });

    expect(screen.queryByText('This drawing is no longer here')).not.toBeOnTheScreen();
  });
});

describe('sync', () => {
  test('"Keep copy" turns a conflict copy into an ordinary drawing', async () => {
    const services = await renderResult(createDotDrawing({ syncState: 'conflict' }));
    expect(screen.getByText('Conflict copy')).toBeOnTheScreen();

    await pressButton('Keep copy');

    expect(screen.queryByText('Conflict copy')).toBeNull();
    expect((await readStoredDrawings(services))[0].syncState).not.toBe('conflict');
  });

  test('an edit on another device updates the open picture and title', async () => {
    const drawing = createDotDrawing();
    const services = await renderResult(drawing);

    const strokes = [createDotStroke(BLUE)];
    await changeOnOtherDevice(services, { ...drawing, strokes, title: 'Heron' });
    await findDrawingPicture();

    expect(readDisplayedDotColour()).toBe(BLUE);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Heron');
  });

  test('a delete on another device closes the Share sheet and says what happened', async () => {
    const drawing = createDotDrawing();
    const services = await renderResult(drawing);
    await pressButton('Share');

    await changeOnOtherDevice(services, { ...drawing, strokes: [], deleted: true });

    expect(screen.getByText('This drawing is no longer here')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share image' })).toBeNull();
  });
});
