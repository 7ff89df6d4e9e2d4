/** Converts between a drawing and its file: the name and the JSON text. */
import * as v from 'valibot';
import { FORMAT_VERSION } from './constants';
import { DrawingError } from './DrawingError';
import { drawingSchema } from './drawingSchema';

export const MAX_FILE_BYTE_COUNT = 8 * 1024 * 1024;

const FILE_EXTENSION = '.json';

// Strokes are immutable, so an autosave serializes only those that are new.
const strokeTexts = new WeakMap();

export function getDrawingFileName(drawingId) {
  return `${drawingId}${FILE_EXTENSION}`;
}

/** Returns the drawing id in `fileName`, or null unless it is `<uuid>.json`. */
export function parseDrawingFileName(fileName) {
  if (!fileName.endsWith(FILE_EXTENSION)) return null;
  const drawingId = fileName.slice(0, -FILE_EXTENSION.length);
  return v.UUID_REGEX.test(drawingId) ? drawingId : null;
}

export function assertFileSize(drawingId, byteCount) {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    const message = `drawing ${drawingId}: byteCount ${byteCount} exceeds ${MAX_FILE_BYTE_COUNT}`;
    throw new DrawingError('oversized', message);
  }
}

/** Returns `value` as the schema normalizes it, or throws a DrawingError. */
function validateDrawing(value) {
  const { success, output, issues } = v.safeParse(drawingSchema, value, { abortEarly: true });
  if (success) return output;
  const [issue] = issues;
  throw new DrawingError('damaged', `${v.getDotPath(issue) ?? 'drawing'}: ${issue.message}`);
}

function parseJson(drawingId, text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new DrawingError('damaged', `drawing ${drawingId}: text is not JSON`, error);
  }
}

/** Throws a DrawingError, whose `cause` is a SyntaxError when `text` is not JSON. */
export function parseDrawing(drawingId, text) {
  assertFileSize(drawingId, text.length);
  const value = parseJson(drawingId, text);
  if (value?.formatVersion > FORMAT_VERSION) {
    const message = `formatVersion ${value.formatVersion} exceeds ${FORMAT_VERSION}`;
    throw new DrawingError('newerFormat', message);
  }
  const drawing = validateDrawing(value);
  if (drawing.id !== drawingId) {
    throw new DrawingError('damaged', `id ${drawing.id} differs from file name id ${drawingId}`);
  }
  return drawing;
}

function serializeStroke(stroke) {
  if (!strokeTexts.has(stroke)) strokeTexts.set(stroke, JSON.stringify(stroke));
  return strokeTexts.get(stroke);
}

/** Throws a DrawingError instead of returning text that `parseDrawing` would refuse. */
export function serializeDrawing(drawing) {
  const { strokes, ...fields } = validateDrawing(drawing);
  const fieldsText = JSON.stringify(fields).slice(1, -1);
  const text = `{${fieldsText},"strokes":[${strokes.map(serializeStroke).join(',')}]}`;
  assertFileSize(drawing.id, text.length);
  return text;
}
