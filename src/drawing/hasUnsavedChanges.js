/** Decides whether saving a drawing would change its stored record. */
import { getHeadRevisionId } from './revisions';

function listComparedValues(drawing) {
  const { blotStyle } = drawing;
  return [
    getHeadRevisionId(drawing),
    drawing.dayKey,
    drawing.title,
    drawing.rotationDeg,
    drawing.flipH,
    drawing.flipV,
    blotStyle.colour,
    blotStyle.opacity,
    blotStyle.mode,
    drawing.blotLayer,
    drawing.deleted,
    drawing.syncState === 'conflict',
    ...drawing.strokes,
  ];
}

/** Strokes are immutable and compared by identity. */
export function hasUnsavedChanges(drawing, storedDrawing) {
  if (drawing.strokes.length !== storedDrawing.strokes.length) return true;
  const storedValues = listComparedValues(storedDrawing);
  return listComparedValues(drawing).some((value, index) => value !== storedValues[index]);
}
