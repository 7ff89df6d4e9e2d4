import { createDrawingEditor } from '../../src/drawing/createDrawingEditor';
import { createStrokeDrag } from '../../src/drawing/createStrokeDrag';
import { applyRotation, toggleBlotLayer } from '../../src/drawing/edits';
import { AUTOSAVE_INTERVAL_MS, createAutosave } from '../../src/storage/createAutosave';
import { TEST_DATE, createDrawingFixture } from '../support/fixtures/drawingFixtures';
import { loadDrawingStore } from '../support/fixtures/drawingStoreFixtures';

beforeEach(() => jest.useFakeTimers({ now: TEST_DATE }));

async function openStoredDrawing() {
  const drawingStore = await loadDrawingStore();
  const drawing = await drawingStore.saveDrawing(createDrawingFixture({ revisionIds: [] }));
  const editor = createDrawingEditor(drawing);
  return { drawing, drawingStore, editor, autosave: createAutosave({ editor, drawingStore }) };
}

function startStroke(editor) {
  const style = { tool: 'crayon', colour: '#171516', size: 10, opacity: 1 };
  editor.startDrag((drawing) =>
    createStrokeDrag(drawing, { style, pageUnitsPerDp: 1, startDate: new Date() }),
  );
  editor.extendDrag([{ x: 500, y: 500, timeMs: 0 }]);
}

test('saves an edit within 5 s', async () => {
  const { drawingStore, editor } = await openStoredDrawing();

  editor.applyEdit(toggleBlotLayer);
  await jest.advanceTimersByTimeAsync(5000);

  expect(drawingStore.getState().summaries).toMatchObject([{ blotLayer: 'above' }]);
});

describe('a stroke that outlasts the autosave interval', () => {
  test.each([
    ['is stored before the pointer lifts', () => {}, 2],
    ['is stored once after it is finished', (editor) => editor.finishDrag(), 2],
    ['is removed from the file after it is discarded', (editor) => editor.discardDrag(), 1],
  ])('%s', async (_, endStroke, expectedStrokeCount) => {
    const { drawingStore, editor } = await openStoredDrawing();
    startStroke(editor);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_INTERVAL_MS);

    endStroke(editor);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_INTERVAL_MS);

    expect(drawingStore.getState().summaries).toMatchObject([{ strokeCount: expectedStrokeCount }]);
  });
});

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

describe('loadNewerRevision', () => {
  test('makes the next save build on a revision that continues the saved one', async () => {
    const { drawing, drawingStore, editor, autosave } = await openStoredDrawing();
    await drawingStore.updateDrawing(drawing.id, { title: 'From the tablet' });

    await autosave.loadNewerRevision();
    editor.applyEdit(toggleBlotLayer);
    await autosave.saveChanges();

    expect(drawingStore.getState().summaries).toMatchObject([
      { title: 'From the tablet', blotLayer: 'above' },
    ]);
  });

  test.each([
    ['an unsaved edit', (editor) => editor.applyEdit(toggleBlotLayer)],
    ['a stroke in progress', startStroke],
  ])('leaves an editor with %s unchanged', async (_, editDrawing) => {
    const { drawing, drawingStore, editor, autosave } = await openStoredDrawing();
    await drawingStore.updateDrawing(drawing.id, { title: 'From the tablet' });
    editDrawing(editor);
    const expectedState = editor.getState();

    await autosave.loadNewerRevision();

    expect(editor.getState()).toBe(expectedState);
  });

  test("ignores a concurrent revision, which lacks the editor's saved edit", async () => {
    const { drawing, drawingStore, editor, autosave } = await openStoredDrawing();
    editor.applyEdit(toggleBlotLayer);
    await autosave.saveChanges();
    await drawingStore.saveDrawing({ ...drawing, title: 'From the tablet' });

    await autosave.loadNewerRevision();

    expect(editor.getDrawing()).toMatchObject({ title: '', blotLayer: 'above' });
  });
});
