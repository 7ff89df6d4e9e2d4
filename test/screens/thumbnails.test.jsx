/** When the screens render a thumbnail, and when they must not. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AUTOSAVE_INTERVAL_MS } from '../../src/storage/createAutosave';
import { drawStroke } from '../support/app/canvasInput';
import { advanceTime, pressButton, renderApp } from '../support/app/renderApp';
import { renderResult } from '../support/app/renderScreens';
import { readStoredDrawings } from '../support/fixtures/drawingStoreFixtures';
import { createDotDrawing } from '../support/fixtures/imageFixtures';

const findThumbnail = () => screen.findByTestId('drawing-thumbnail');

test('the screens under the Canvas render no image for an autosave', async () => {
  const services = await renderResult();
  await pressButton('Edit');
  const { documents, cache } = services.fileStorage;
  const writeSpies = [documents, cache].map((directory) => jest.spyOn(directory, 'writeFile'));

  await drawStroke();
  await advanceTime(AUTOSAVE_INTERVAL_MS);
  await advanceTime(1000);

  const writtenPaths = writeSpies.flatMap((spy) => spy.mock.calls.map(([path]) => path));
  expect((await readStoredDrawings(services))[0].strokes).toHaveLength(2);
  expect(writtenPaths.filter((path) => /thumbnails|stroke-layers/.test(path))).toEqual([]);
});

test("the Gallery shows an edited drawing's thumbnail under a new URI", async () => {
  await renderApp({ drawings: [createDotDrawing()] });
  await pressButton(/^Gallery/);
  const oldUri = (await findThumbnail()).props.source.uri;

  await pressButton(/January 2027/);
  await pressButton('Edit');
  await drawStroke();
  await pressButton('Back');

  expect((await findThumbnail()).props.source.uri).not.toBe(oldUri);
});

test('a thumbnail that fails to load is rebuilt', async () => {
  const drawing = createDotDrawing();
  const { fileStorage } = await renderApp({ drawings: [drawing] });
  await pressButton(/^Gallery/);
  const thumbnail = await findThumbnail();
  await fileStorage.documents.removeFile(drawing.thumbnailPath);

  await act(async () => fireEvent(thumbnail, 'error'));
  await findThumbnail();

  expect(await fileStorage.documents.getFileInfo(drawing.thumbnailPath)).not.toBeNull();
});

test('a placeholder shows only until a missing thumbnail is rendered', async () => {
  await renderApp({ drawings: [createDotDrawing({ creationDate: new Date(2026, 5, 1) })] });
  await pressButton(/^Gallery/);
  expect(screen.getByTestId('thumbnail-placeholder')).toBeOnTheScreen();

  await findThumbnail();

  expect(screen.queryByTestId('thumbnail-placeholder')).toBeNull();
});
