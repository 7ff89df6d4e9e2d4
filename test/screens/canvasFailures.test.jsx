/** The Canvas on a full disk, and with a drawing that loads slowly or not at all. */
import { screen } from '@testing-library/react-native';
import { AUTOSAVE_INTERVAL_MS } from '../../src/storage/createAutosave';
import {
  DEFAULT_PEN_COLOUR,
  DEFAULT_POINTS,
  drawStroke,
  readAutosavedDrawing,
  readCanvasColour,
  renderCanvas,
} from '../support/app/canvasInput';
import { advanceTime, pressButton, renderApp, waitForToday } from '../support/app/renderApp';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';

describe('on a full disk', () => {
  async function drawUnsavedStroke() {
    const services = await renderCanvas({ drawings: [createDrawingFixture()] });
    services.fileStorage.setDiskFull(true);
    await drawStroke();
    await advanceTime(AUTOSAVE_INTERVAL_MS);
    return services;
  }

  test('says that it could not save', async () => {
    await drawUnsavedStroke();

    expect(screen.getByText(/Couldn't save\./)).toBeOnTheScreen();
  });

  test('keeps the stroke on screen', async () => {
    await drawUnsavedStroke();

    expect(await readCanvasColour(DEFAULT_POINTS[1])).toBe(DEFAULT_PEN_COLOUR);
  });

  test('keeps the last saved file', async () => {
    const services = await drawUnsavedStroke();

    expect((await readAutosavedDrawing(services)).strokes).toHaveLength(1);
  });

  test('saves by itself once there is space', async () => {
    const services = await drawUnsavedStroke();

    services.fileStorage.setDiskFull(false);

    expect((await readAutosavedDrawing(services)).strokes).toHaveLength(2);
    expect(screen.queryByText(/Couldn't save\./)).toBeNull();
  });

  test.each(['Back', 'Done'])('asks on %s, and keeps the stroke on Cancel', async (buttonName) => {
    await drawUnsavedStroke();

    await pressButton(buttonName);
    await pressButton('Cancel');

    expect(await readCanvasColour(DEFAULT_POINTS[1])).toBe(DEFAULT_PEN_COLOUR);
  });

  test('drops the stroke when the user leaves anyway', async () => {
    const services = await drawUnsavedStroke();

    await pressButton('Done');
    await pressButton('Leave anyway');
    await waitForToday();
    services.fileStorage.setDiskFull(false);

    expect((await readAutosavedDrawing(services)).strokes).toHaveLength(1);
  });

  test('keeps retrying after an unmount', async () => {
    const services = await drawUnsavedStroke();
    screen.unmount();
    await advanceTime(0);

    services.fileStorage.setDiskFull(false);

    expect((await readAutosavedDrawing(services)).strokes).toHaveLength(2);
  });
});

describe('opening a stored drawing', () => {
  test('leaves the drawing unchanged when the user goes back before it has loaded', async () => {
    const drawing = createDrawingFixture({ strokeCount: 3 });
    const services = await renderApp({ drawings: [drawing] });
    const { getFileInfo } = services.fileStorage.documents;
    const readDelay = new Promise((resolve) => setTimeout(resolve, 2000));
    jest
      .spyOn(services.fileStorage.documents, 'getFileInfo')
      .mockImplementation((path) => readDelay.then(() => getFileInfo(path)));
    await pressButton('Continue');
    expect(screen.getByText('Opening your drawing')).toBeOnTheScreen();

    await pressButton('Back');

    const { strokes, revisionIds } = drawing;
    expect(await readAutosavedDrawing(services)).toMatchObject({ strokes, revisionIds });
  });

  test.each([
    ['truncated', (text) => text.slice(0, 200), /damaged/],
    ['empty', () => '', /damaged/],
    ['newer', (text) => text.replace('"formatVersion":1', '"formatVersion":2'), /newer Blotling/],
  ])('explains a file that is %s and leaves it as it is', async (_, changeText, message) => {
    const drawing = createDrawingFixture();
    const { documents } = (await renderApp({ drawings: [drawing] })).fileStorage;
    const path = `drawings/${drawing.id}.json`;
    const text = changeText(JSON.stringify(drawing));
    await documents.writeFile(path, text);

    await pressButton('Continue');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    await pressButton('Back');
    expect(await documents.readText(path)).toBe(text);
  });
});
