/** The edits of a drawing. Each returns a new drawing, or its argument when nothing changes. */
import { shallow } from 'zustand/vanilla/shallow';
import { getDayKey } from '../calendar/getDayKey';
import { flipBlotHorizontally, flipBlotVertically, rotateBlot } from './blotTransform';

export function countPoints({ strokes }) {
  return strokes.reduce((pointCount, stroke) => pointCount + stroke.points.length, 0);
}

/** The first stroke dates the drawing with `date`. An eraser cannot be the first stroke. */
export function appendStroke(drawing, stroke, date) {
  if (drawing.strokes.length > 0) return { ...drawing, strokes: [...drawing.strokes, stroke] };
  if (stroke.tool === 'eraser') return drawing;
  return { ...drawing, dayKey: getDayKey(date), createdAt: date.toISOString(), strokes: [stroke] };
}

export function removeLastStroke(drawing) {
  if (drawing.strokes.length === 0) return drawing;
  return { ...drawing, strokes: drawing.strokes.slice(0, -1) };
}

export function applyRotation(drawing, deltaDeg) {
  const { rotationDeg } = rotateBlot(drawing, deltaDeg);
  return rotationDeg === drawing.rotationDeg ? drawing : { ...drawing, rotationDeg };
}

export function applyHorizontalFlip(drawing) {
  return { ...drawing, ...flipBlotHorizontally(drawing) };
}

export function applyVerticalFlip(drawing) {
  return { ...drawing, ...flipBlotVertically(drawing) };
}

export function updateBlotStyle(drawing, changes) {
  const blotStyle = { ...drawing.blotStyle, ...changes };
  return shallow(blotStyle, drawing.blotStyle) ? drawing : { ...drawing, blotStyle };
}

export function toggleBlotLayer(drawing) {
  return { ...drawing, blotLayer: drawing.blotLayer === 'below' ? 'above' : 'below' };
}
