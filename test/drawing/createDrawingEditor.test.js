import { createDrawingEditor } from '../../src/drawing/createDrawingEditor';
import { createStrokeDrag } from '../../src/drawing/createStrokeDrag';
import { applyRotation, toggleBlotLayer } from '../../src/drawing/edits';
import { TEST_DATE, createDrawingFixture } from '../support/fixtures/drawingFixtures';

function rotateOneDegree(drawing) {
  return applyRotation(drawing, 1);
}

function repeatCall(count, callback) {
  for (let index = 0; index < count; index += 1) callback();
}

test('undoes at most 100 steps', () => {
  const editor = createDrawingEditor(createDrawingFixture());
  repeatCall(120, () => editor.applyEdit(rotateOneDegree));

  repeatCall(120, editor.undoEdit);

  expect(editor.getDrawing().rotationDeg).toBe(20);
});

test('redoes all 100 undone steps', () => {
  const editor = createDrawingEditor(createDrawingFixture());
  repeatCall(100, () => editor.applyEdit(rotateOneDegree));
  repeatCall(100, editor.undoEdit);

  repeatCall(120, editor.redoEdit);

  expect(editor.getDrawing().rotationDeg).toBe(100);
});

test('drops the redo steps at a new edit', () => {
  const editor = createDrawingEditor(createDrawingFixture());
  editor.applyEdit(rotateOneDegree);
  editor.undoEdit();

  editor.applyEdit(toggleBlotLayer);
  editor.redoEdit();

  expect(editor.getDrawing()).toMatchObject({ rotationDeg: 0, blotLayer: 'above' });
});

test('records no step for an edit that changes nothing', () => {
  const editor = createDrawingEditor(createDrawingFixture());

  editor.applyEdit((drawing) => applyRotation(drawing, 360));

  expect(editor.getState().history.past).toEqual([]);
});

test('keeps the stroke in progress when a button applies an edit', () => {
  const editor = createDrawingEditor(createDrawingFixture({ strokeCount: 0 }));
  const style = { tool: 'pen', colour: '#171516', size: 10, opacity: 1 };
  editor.startDrag((drawing) =>
    createStrokeDrag(drawing, { style, pageUnitsPerDp: 1, startDate: TEST_DATE }),
  );
  editor.extendDrag([{ x: 10, y: 10, timeMs: 0 }]);

  editor.applyEdit(toggleBlotLayer);

  expect(editor.getDrawing()).toMatchObject({ blotLayer: 'above', strokes: [style] });
});
