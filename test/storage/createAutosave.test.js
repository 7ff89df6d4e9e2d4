import { randomUUID } from 'node:crypto';
import { createFakeFileStorage } from '../../dev/fakeFileStorage';
import { createDrawingEditor } from '../../src/drawing/createDrawingEditor';
import { applyRotation, toggleBlotLayer } from '../../src/drawing/edits';
import { AUTOSAVE_INTERVAL_MS, createAutosave } from '../../src/storage/createAutosave';
import { createDrawingStore } from '../../src/storage/createDrawingStore';
import { TEST_DATE, createDrawingFixture } from '../support/fixtures';

beforeEach(() => jest.useFakeTimers({ now: TEST_DATE }));

async function openStoredDrawing() {
  const drawingStore = createDrawingStore({
    fileStorage: createFakeFileStorage(),
    createUuid: randomUUID,
  });
  await drawingStore.loadLibrary();
  const drawing = await drawingStore.saveDrawing(createDrawingFixture({ revisionIds: [] }));
  const editor = createDrawingEditor(drawing);
  return { drawing, drawingStore, editor, autosave: createAutosave({ editor, drawingStore }) };
}

test('makes no revision for an edit that is undone before the save', async () => {
  const { drawing, drawingStore, editor } = await openStoredDrawing();

  editor.applyEdit(toggleBlotLayer);
  editor.undoEdit();
  await jest.advanceTimersByTimeAsync(AUTOSAVE_INTERVAL_MS);

  expect((await drawingStore.readDrawing(drawing.id)).revisionIds).toHaveLength(1);
});

test('saves an undo on top of the last saved revision', async () => {
  const { editor, autosave } = await openStoredDrawing();
  editor.applyEdit(toggleBlotLayer);
  const { revisionIds } = await autosave.saveChanges();

  editor.undoEdit();

  expect(await autosave.saveChanges()).toMatchObject({
    blotLayer: 'below',
    revisionIds: [...revisionIds, expect.any(String)],
  });
});

test('makes no conflict copy when a save starts during another', async () => {
  const { drawingStore, editor, autosave } = await openStoredDrawing();
  editor.applyEdit(toggleBlotLayer);
  const firstSave = autosave.saveChanges();

  editor.applyEdit((drawing) => applyRotation(drawing, 90));
  await Promise.all([firstSave, autosave.saveChanges()]);

  expect(drawingStore.getState().summaries).toMatchObject([
    { blotLayer: 'above', rotationDeg: 90 },
  ]);
});

test('keeps a version that was stored meanwhile as a conflict copy', async () => {
  const { drawing, drawingStore, editor, autosave } = await openStoredDrawing();
  await drawingStore.updateDrawing(drawing.id, { title: 'From the tablet' });

  editor.applyEdit(toggleBlotLayer);
  await autosave.saveChanges();

  expect(drawingStore.getState().summaries).toContainEqual(
    expect.objectContaining({ title: 'From the tablet', syncState: 'conflict' }),
  );
});

test('leaves a version that was stored meanwhile alone when nothing was edited', async () => {
  const { drawing, drawingStore, autosave } = await openStoredDrawing();
  await drawingStore.updateDrawing(drawing.id, { title: 'From the tablet' });

  await autosave.saveChanges();

  expect(drawingStore.getState().summaries).toMatchObject([{ title: 'From the tablet' }]);
});
