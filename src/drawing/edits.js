/** The edits of a drawing. Each returns a new drawing, or its argument when nothing changes. */
import { shallow } from 'zustand/vanilla/shallow';
import { getDayKey } from '../calendar/getDayKey';
import { flipBlotHorizontally, flipBlotVertically, rotateBlot } from './blotTransform';
import { PAGE_SIZE } from './constants';

export function countPoints({ strokes }) {
  return strokes.reduce((pointCount, stroke) => pointCount + stroke.points.length, 0);
}

function isOutsidePage({ points, size }) {
  return ['x', 'y'].some(
    (axis) =>
      points.every((point) => point[axis] < -size) ||
      points.every((point) => point[axis] > PAGE_SIZE + size),
  );
}

/**
 * The first stroke dates the drawing with `date`. A stroke that can leave no mark is not recorded:
 * one beside the page, or an eraser on a page without strokes.
 */
export function appendStroke(drawing, stroke, date) {
  if (isOutsidePage(stroke)) return drawing;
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
