/** Splits a stroke into chunks: short spans of points that become one mesh each. */
import { getDistance } from '../../drawing/interpolation';
import { BRUSHES } from '../brushes';
import { expandRect, getBoundingRect } from './rects';
import { traversePoints } from './taper';

const SEGMENTS_PER_CHUNK = 8;
/** A centripetal Catmull-Rom segment stays within this fraction of its length of its chord. */
const MAX_BEND_RATIO = 0.25;

const chunksByStroke = new WeakMap();

/**
 * Returns the span of a stroke between two point indices: those indices, its `points`, the `extent`
 * that the mark can reach from their polyline, and the `bounds` of the mark, all in page units.
 */
export function createSpan({ tool, size, points: strokePoints }, startIndex, endIndex) {
  const points = strokePoints.slice(startIndex, endIndex + 1);
  let maxLength = 0;
  let maxPressure = 0;
  let maxTilt = 0;
  points.forEach((point, index) => {
    maxLength = Math.max(maxLength, getDistance(point, points[index + 1] ?? point));
    maxPressure = Math.max(maxPressure, point.pressure);
    maxTilt = Math.max(maxTilt, point.tilt);
  });
  const nib = BRUSHES[tool].getNib({ pressure: maxPressure, tilt: maxTilt, speed: 0 }, size, 1);
  const { radius, softness = 0, halfLength = 0, halfWidth = 0 } = nib;
  const extent =
    Math.hypot(halfLength, halfWidth) + radius + softness / 2 + maxLength * MAX_BEND_RATIO;
  const bounds = expandRect(getBoundingRect(points), extent);
  return { startIndex, endIndex, points, extent, bounds };
}

/**
 * Returns the span of every chunk from `firstChunkIndex` on. A chunk
 * repeats the last segment of the one before it, so that it contains the joint between them.
 */
export function splitIntoChunks(stroke, firstChunkIndex) {
  const lastIndex = stroke.points.length - 1;
  const chunkCount = Math.max(1, Math.ceil(lastIndex / SEGMENTS_PER_CHUNK));
  const chunks = [];
  for (let chunkIndex = firstChunkIndex; chunkIndex < chunkCount; chunkIndex++) {
    const startIndex = Math.max(0, chunkIndex * SEGMENTS_PER_CHUNK - 1);
    const endIndex = Math.min(lastIndex, (chunkIndex + 1) * SEGMENTS_PER_CHUNK);
    chunks.push(createSpan(stroke, startIndex, endIndex));
  }
  return chunks;
}

/** Returns all chunks of a committed stroke. */
export function getStrokeChunks(stroke) {
  if (!chunksByStroke.has(stroke)) chunksByStroke.set(stroke, splitIntoChunks(stroke, 0));
  return chunksByStroke.get(stroke);
}

/** Returns the first point from which the line moves when the points from `changedIndex` change. */
export function getFirstAffectedIndex({ tool, size, points }, changedIndex) {
  const taperLength = BRUSHES[tool].getTaperLength?.(size) ?? 0;
  const taperIndex = traversePoints(points, changedIndex - 1, -1, taperLength).index;
  // A point shapes the two curve segments before it.
  return Math.max(0, Math.min(taperIndex, changedIndex - 2));
}
