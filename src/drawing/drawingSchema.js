/** The schema that every drawing passes when it is read or written, locally or remotely. */
import * as v from 'valibot';
import { SEED_ALPHABET, SEED_BODY_LENGTH, SEED_PREFIX } from '../blot/randomSeeds';
import { addDays } from '../calendar/dayKeys';
import { hexColourSchema } from '../colour/hexColourSchema';
import { countCodePoints } from '../text/characters';
import {
  BLOT_LAYERS,
  BLOT_MODES,
  FORMAT_VERSION,
  MAX_POINT_COUNT,
  MAX_STROKE_SIZE,
  MAX_TITLE_LENGTH,
  MIN_STROKE_SIZE,
  PAGE_SIZE,
} from './constants';
import { getThumbnailPath } from './createDrawing';
import { countPoints } from './edits';
import { TOOLS } from './tools';

/** A stroke may leave the page by half its side. */
export const MIN_COORDINATE = -PAGE_SIZE / 2;
export const MAX_COORDINATE = PAGE_SIZE * 1.5;
export const MAX_TILT_DEG = 90;
/** Above the number of any day with a four-digit year. */
const MAX_BLOT_NUMBER = 3_000_000;
const SEED_PATTERN = new RegExp(`^${SEED_PREFIX}[${SEED_ALPHABET}]{${SEED_BODY_LENGTH}}$`);

function isInRange(value, minimum, maximum) {
  return typeof value === 'number' && value >= minimum && value <= maximum;
}

function isPoint(point) {
  return (
    isInRange(point?.x, MIN_COORDINATE, MAX_COORDINATE) &&
    isInRange(point.y, MIN_COORDINATE, MAX_COORDINATE) &&
    isInRange(point.pressure, 0, 1) &&
    isInRange(point.tilt, 0, MAX_TILT_DEG) &&
    isInRange(point.t, 0, Number.MAX_SAFE_INTEGER)
  );
}

export const strokeSizeSchema = v.pipe(
  v.number(),
  v.minValue(MIN_STROKE_SIZE),
  v.maxValue(MAX_STROKE_SIZE),
);
export const opacitySchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const uuidSchema = v.pipe(v.string(), v.uuid());

// Normalized to millisecond precision, so that timestamps sort as strings.
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.endsWith('Z'),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
  v.transform((timestamp) => new Date(timestamp).toISOString()),
);

const strokeSchema = v.object({
  tool: v.picklist(TOOLS),
  colour: hexColourSchema,
  size: strokeSizeSchema,
  opacity: opacitySchema,
  // A plain predicate: an object schema would allocate several objects for each of 20,000 points.
  points: v.custom((points) => Array.isArray(points) && points.length > 0 && points.every(isPoint)),
});

// Strokes are immutable, so an autosave validates only those that are new.
const validStrokes = new WeakSet();

function isStroke(stroke) {
  if (!validStrokes.has(stroke) && v.is(strokeSchema, stroke)) validStrokes.add(stroke);
  return validStrokes.has(stroke);
}

function isWithinPointLimit(strokes) {
  return countPoints({ strokes }) <= MAX_POINT_COUNT;
}

function hasConsistentBlot({ blotKind, blotNumber, randomSeed }) {
  return blotKind === 'daily'
    ? blotNumber !== null && randomSeed === null
    : blotNumber === null && randomSeed !== null;
}

export const drawingSchema = v.pipe(
  v.object({
    formatVersion: v.literal(FORMAT_VERSION),
    id: uuidSchema,
    blotKind: v.picklist(['daily', 'random']),
    blotNumber: v.nullable(
      v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_BLOT_NUMBER)),
    ),
    randomSeed: v.nullable(v.pipe(v.string(), v.regex(SEED_PATTERN))),
    dayKey: v.pipe(
      v.string(),
      v.isoDate(),
      v.check((dayKey) => addDays(dayKey, 0) === dayKey, 'not a calendar date'),
    ),
    title: v.pipe(
      v.string(),
      v.check(
        (title) => countCodePoints(title) <= MAX_TITLE_LENGTH,
        `length exceeds ${MAX_TITLE_LENGTH}`,
      ),
    ),
    rotationDeg: v.pipe(v.number(), v.finite()),
    flipH: v.boolean(),
    flipV: v.boolean(),
    blotStyle: v.object({
      colour: hexColourSchema,
      opacity: opacitySchema,
      mode: v.picklist(BLOT_MODES),
    }),
    blotLayer: v.picklist(BLOT_LAYERS),
    thumbnailPath: v.string(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deleted: v.boolean(),
    syncState: v.picklist(['local', 'synced', 'conflict']),
    revisionIds: v.pipe(v.array(uuidSchema), v.nonEmpty()),
    strokes: v.pipe(
      v.array(v.custom(isStroke, 'invalid stroke')),
      v.check(isWithinPointLimit, `point count exceeds ${MAX_POINT_COUNT}`),
    ),
  }),
  v.check(hasConsistentBlot, 'blotNumber and randomSeed do not match blotKind'),
  // A path from a file is untrusted.
  v.transform((drawing) => ({ ...drawing, thumbnailPath: getThumbnailPath(drawing.id) })),
);
