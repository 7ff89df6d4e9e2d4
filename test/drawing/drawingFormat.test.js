import {
  parseDrawing,
  parseDrawingFileName,
  serializeDrawing,
} from '../../src/drawing/drawingFormat';
import { createDrawingFixture, createStrokeFixture } from '../support/fixtures/drawingFixtures';
import { createTestUuid } from '../support/uuids';

const DAMAGED_ERROR = expect.objectContaining({ code: 'damaged' });
const VALID_POINT = { x: 1, y: 2, pressure: 0.5, tilt: 0, t: 0 };

function parseWithFields(fields) {
  const drawing = createDrawingFixture();
  return parseDrawing(drawing.id, JSON.stringify({ ...drawing, ...fields }));
}

test.each([
  ['a daily drawing', { strokeCount: 3 }],
  ['a random drawing', { blot: { randomSeed: 'R-7K2Q9' } }],
  ['a deleted drawing', { strokeCount: 0, deleted: true }],
  ['a title of 60 emoji', { title: '🐦'.repeat(60) }],
  ['a full page', { strokes: [createStrokeFixture({ pointCount: 20_000 })] }],
])('%s survives serializing and parsing', (_description, overrides) => {
  const drawing = createDrawingFixture(overrides);

  expect(parseDrawing(drawing.id, serializeDrawing(drawing))).toEqual(drawing);
});

test('a parsed drawing with a stroke undone is written as ordinary JSON', () => {
  const drawing = createDrawingFixture({ strokeCount: 3 });
  const { strokes } = parseDrawing(drawing.id, serializeDrawing(drawing));

  const text = serializeDrawing({ ...drawing, strokes: strokes.slice(0, 2) });

  expect(JSON.parse(text)).toEqual({ ...drawing, strokes: drawing.strokes.slice(0, 2) });
});

test.each([
  ['a line break inside a stroke', (text) => text.replace(',"points"', ',\n"points"')],
  ['a byte order mark', (text) => `\ufeff${text}`],
  ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['a final line break', (text) => `${text}\n`],
  ['indentation', (text) => JSON.stringify(JSON.parse(text), null, 4)],
])('accepts a file saved again with %s', (_description, rewriteText) => {
  const drawing = createDrawingFixture({ strokeCount: 2 });

  const text = rewriteText(serializeDrawing(drawing));

  expect(parseDrawing(drawing.id, text)).toEqual(drawing);
});

test('refuses a file truncated at any length', () => {
  const drawing = createDrawingFixture({ strokeCount: 2 });
  const text = serializeDrawing(drawing);

  for (let length = 0; length < text.length; length += 1) {
    expect(() => parseDrawing(drawing.id, text.slice(0, length))).toThrow('not JSON');
  }
});

test.each(['', 'null', '[]', '7', '{"id":'])('refuses the text %p', (text) => {
  expect(() => parseDrawing(createTestUuid(), text)).toThrow(DAMAGED_ERROR);
});

test.each([
  { id: '../settings' },
  { id: '9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d' },
  { formatVersion: 0 },
  { blotNumber: 0 },
  { blotNumber: 1e21 },
  { blotNumber: null },
  { randomSeed: 'R-7K2Q9' },
  { blotKind: 'random', blotNumber: null, randomSeed: 'R-7K2QO' },
  { dayKey: '2027-02-30' },
  { title: 'x'.repeat(61) },
  { updatedAt: 'yesterday' },
  { updatedAt: '2027-01-07T12:00:00.000+01:00' },
  { revisionIds: [] },
  { revisionIds: ['../settings'] },
  { strokes: [null] },
])('refuses the fields %j', (fields) => {
  expect(() => parseWithFields(fields)).toThrow(DAMAGED_ERROR);
});

test.each([
  { tool: 'airbrush' },
  { colour: 'red' },
  { size: 81 },
  { opacity: 1.1 },
  { points: [] },
  { points: [null] },
  { points: [{ ...VALID_POINT, x: 1e9 }] },
  { points: [{ ...VALID_POINT, y: '2' }] },
  { points: [{ ...VALID_POINT, pressure: 2 }] },
  { points: [{ ...VALID_POINT, t: -1 }] },
])('refuses a stroke with %j', (strokeFields) => {
  const strokes = [createStrokeFixture(strokeFields)];

  expect(() => parseWithFields({ strokes })).toThrow(DAMAGED_ERROR);
});

test('refuses one point more than a full page', () => {
  const strokes = [20_000, 1].map((pointCount) => createStrokeFixture({ pointCount }));

  expect(() => parseWithFields({ strokes })).toThrow(DAMAGED_ERROR);
});

test('reports a newer formatVersion whatever its other fields are', () => {
  expect(() => parseDrawing(createTestUuid(), '{"formatVersion":2}')).toThrow(
    expect.objectContaining({ code: 'newerFormat' }),
  );
});

test('derives thumbnailPath from the id', () => {
  const drawing = parseWithFields({ thumbnailPath: '../index/summaries.json' });

  expect(drawing.thumbnailPath).toBe(`thumbnails/${drawing.id}.jpg`);
});

test.each([
  'notes.json',
  '9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d.jpg',
  '9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d (1).json',
  '../9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d.json',
])('%s is not the name of a drawing file', (fileName) => {
  expect(parseDrawingFileName(fileName)).toBeNull();
});
