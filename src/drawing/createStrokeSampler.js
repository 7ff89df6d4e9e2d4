/** Turns pointer samples into a stroke, dropping those that add nothing to the line. */
import { MAX_COORDINATE, MAX_TILT_DEG, MIN_COORDINATE } from './drawingSchema';
import { clamp, getDistance } from './interpolation';
import { isRedundantPoint } from './isRedundantPoint';
import { smoothSample } from './smoothSample';

/** A dropped sample is at most this far from the line on screen: under one physical pixel. */
const POSITION_TOLERANCE_DP = 0.3;
/** A curve through points further apart would bend visibly when the next point arrives. */
const MAX_SPACING_DP = 20;
/** Bounds the work per sample while the pointer rests. */
const MAX_CHECKED_POINT_COUNT = 60;
const STEPS_PER_PAGE_UNIT = 10;
const PRESSURE_STEP_COUNT = 100;

function roundCoordinate(value) {
  const coordinate = clamp(value, MIN_COORDINATE, MAX_COORDINATE);
  // Adding 0 turns -0 into 0, which is what JSON stores.
  return Math.round(coordinate * STEPS_PER_PAGE_UNIT) / STEPS_PER_PAGE_UNIT + 0;
}

/**
 * Samples one stroke of at most `maxPointCount` points. `style` is `{ tool, colour, size,
 * opacity }`; `pageUnitsPerDp` scales the tolerances to the zoom. Only the last point is ever
 * replaced, and the others keep their identity, which the live renderer relies on.
 */
export function createStrokeSampler({ style, maxPointCount, pageUnitsPerDp }) {
  const points = [];
  let droppedPoints = [];
  let startTimeMs = null;
  let rawSample = null;
  let smoothedSample = null;

  function createPoint({ x, y, pressure, tilt, timeMs }) {
    return {
      x: roundCoordinate(x),
      y: roundCoordinate(y),
      pressure: Math.round(clamp(pressure, 0, 1) * PRESSURE_STEP_COUNT) / PRESSURE_STEP_COUNT,
      tilt: Math.round(clamp(tilt, 0, MAX_TILT_DEG)),
      // The clock can be set back during a stroke.
      t: Math.max(points[points.length - 1]?.t ?? 0, Math.round(timeMs - startTimeMs)),
    };
  }

  function canDropLastPoint(nextPoint) {
    if (points.length < 2) return false;
    const keptPoint = points[points.length - 2];
    if (getDistance(keptPoint, nextPoint) > MAX_SPACING_DP * pageUnitsPerDp) return false;
    return [...droppedPoints, points[points.length - 1]].every((point) =>
      isRedundantPoint(point, keptPoint, nextPoint, POSITION_TOLERANCE_DP * pageUnitsPerDp),
    );
  }

  function addPoint(point) {
    const lastIndex = points.length - 1;
    const lastPoint = points[lastIndex];
    if (lastPoint && getDistance(lastPoint, point) === 0) {
      // A stationary pointer keeps its maximum pressure, because a mark cannot shrink.
      if (point.pressure > lastPoint.pressure) {
        points[lastIndex] = { ...lastPoint, pressure: point.pressure };
      }
    } else if (canDropLastPoint(point)) {
      droppedPoints = [...droppedPoints, lastPoint].slice(-MAX_CHECKED_POINT_COUNT);
      points[lastIndex] = point;
    } else {
      droppedPoints = [];
      points.push(point);
    }
  }

  function isFull() {
    return points.length >= maxPointCount;
  }

  /** `sample` is `{ x, y, timeMs }` in page units, plus `pressure` and `tilt` from a stylus. */
  function addSample(sample) {
    if (isFull()) return;
    startTimeMs ??= sample.timeMs;
    smoothedSample = smoothSample(sample, smoothedSample, pageUnitsPerDp);
    rawSample = sample;
    addPoint(createPoint(smoothedSample));
  }

  function getStroke() {
    return { ...style, points: points.slice() };
  }

  /** Returns the stroke extended to where the pointer lifted, which smoothing trails. */
  function finishStroke() {
    if (!isFull()) {
      addPoint(createPoint({ ...smoothedSample, x: rawSample.x, y: rawSample.y }));
    }
    return getStroke();
  }

  return { addSample, getStroke, isFull, finishStroke };
}
