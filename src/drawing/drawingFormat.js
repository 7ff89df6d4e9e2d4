/** Converts between a drawing and its file: the name and the JSON text. */
import * as v from 'valibot';
import { FORMAT_VERSION } from './constants';
import { DrawingError } from './DrawingError';
import { drawingSchema } from './drawingSchema';

export const MAX_FILE_BYTE_COUNT = 8 * 1024 * 1024;

const FILE_EXTENSION = '.json';
/** Some editors add it when they save a file, and JSON.parse refuses it. */
const BYTE_ORDER_MARK = /^\ufeff/;
// The file is ordinary JSON, written with each stroke on a line of its own.
const STROKES_PREFIX = ',"strokes":[\n';
const STROKE_SEPARATOR = ',\n';
const STROKES_SUFFIX = '\n]}';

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

function parseStroke(strokeText) {
  const stroke = JSON.parse(strokeText);
  strokeTexts.set(stroke, strokeText);
  return stroke;
}

/**
 * Parses line by line and keeps each stroke's text, so that the next write serializes none of
 * them. Returns undefined unless `text` has the layout that `serializeDrawing` writes.
 */
function parseStrokeLines(text) {
  const parts = text.split(STROKES_PREFIX);
  if (parts.length !== 2 || !text.endsWith(STROKES_SUFFIX)) return undefined;
  const lines = parts[1].slice(0, -STROKES_SUFFIX.length).split(STROKE_SEPARATOR);
  try {
    return { ...JSON.parse(`${parts[0]}}`), strokes: lines.map(parseStroke) };
  } catch {
    return undefined;
  }
}

function parseJson(drawingId, text) {
  try {
    return parseStrokeLines(text) ?? JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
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
  const unclosedFieldsText = JSON.stringify(fields).slice(0, -1);
  const strokesText = strokes.map(serializeStroke).join(STROKE_SEPARATOR);
  const text = `${unclosedFieldsText}${STROKES_PREFIX}${strokesText}${STROKES_SUFFIX}`;
  assertFileSize(drawing.id, text.length);
  return text;
}
