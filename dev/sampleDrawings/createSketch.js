/** Collects strokes along paths, with the pressure and wobble of a hand. */
import { polygonCentroid } from 'd3-polygon';
import { getDistance, interpolateLinear } from '../../src/blot/geometry/vectors';
import { BASE_COLOURS } from '../../src/colour/baseColours';
import { MAX_STROKE_SIZE } from '../../src/drawing/constants';
import { transformToPage } from './sketchGeometry';

export const COLOURS = Object.fromEntries(
  BASE_COLOURS.map(({ name, hex }) => [name.toLowerCase(), hex]),
);

const DEFAULT_STYLE = { tool: 'pen', colour: COLOURS.black, size: 10, opacity: 1 };
const SAMPLE_INTERVAL_MS = 24;

// In page units.
const SAMPLE_SPACING = 22;
const WOBBLE_AMPLITUDE = 1.6;
const WOBBLE_WAVELENGTH = 170;
const FILL_STROKE_SIZE = 18;
const FILL_RING_SPACING = 12;
const OUTLINE_SIZE = 8;

function interpolatePoint(start, end, fraction) {
  return {
    x: interpolateLinear(start.x, end.x, fraction),
    y: interpolateLinear(start.y, end.y, fraction),
  };
}

function subdivideSegments(vertices) {
  return vertices.flatMap((end, index) => {
    if (index === 0) return [end];
    const start = vertices[index - 1];
    const stepCount = Math.ceil(getDistance(start, end) / SAMPLE_SPACING);
    return Array.from({ length: stepCount }, (_, step) =>
      interpolatePoint(start, end, (step + 1) / stepCount),
    );
  });
}

function createStrokePoints(vertices, phase) {
  let distance = 0;
  return subdivideSegments(vertices).map((point, index, points) => {
    distance += index === 0 ? 0 : getDistance(points[index - 1], point);
    const angle = phase + (distance / WOBBLE_WAVELENGTH) * 2 * Math.PI;
    const swell = Math.sin(((index + 0.5) / points.length) * Math.PI);
    return {
      x: Number((point.x + Math.sin(angle) * WOBBLE_AMPLITUDE).toFixed(1)),
      y: Number((point.y + Math.cos(angle * 0.7) * WOBBLE_AMPLITUDE).toFixed(1)),
      pressure: Number((0.42 + 0.32 * swell + 0.1 * Math.sin(angle * 0.6)).toFixed(2)),
      tilt: 0,
      t: index * SAMPLE_INTERVAL_MS,
    };
  });
}

/** Returns rings that shrink towards the centroid, which must see the whole `outline`. */
function createFillVertices(outline) {
  const [x, y] = polygonCentroid(outline.map((point) => [point.x, point.y]));
  const distances = outline.map((point) => getDistance(point, { x, y }));
  const vertices = [];
  for (
    let inset = FILL_STROKE_SIZE / 2;
    inset < Math.max(...distances);
    inset += FILL_RING_SPACING
  ) {
    const ring = outline.map((point, index) =>
      interpolatePoint(point, { x, y }, Math.min(1, inset / distances[index])),
    );
    vertices.push(...ring, ring[0]);
  }
  return [...vertices, { x, y }];
}

/** `frame` and `path` are described in sketchGeometry.js. `style` overrides DEFAULT_STYLE. */
export function createSketch(random) {
  const strokes = [];

  function addStroke(vertices, style) {
    const points = createStrokePoints(vertices, random.nextFloat([0, 2 * Math.PI]));
    strokes.push({ ...DEFAULT_STYLE, ...style, points });
  }

  function addLine(frame, path, style) {
    addStroke(
      path.map((point) => transformToPage(frame, point)),
      style,
    );
  }

  function addFill(frame, path, style) {
    const vertices = createFillVertices(path.map((point) => transformToPage(frame, point)));
    addStroke(vertices, { tool: 'monoline', size: FILL_STROKE_SIZE, ...style });
  }

  function addOutlinedFill(frame, path, style) {
    addFill(frame, path, style);
    addLine(frame, [...path, path[0], path[1]], { size: OUTLINE_SIZE });
  }

  /** The dot has the radius of `frame`. */
  function addDot(frame, style) {
    const size = Math.min(MAX_STROKE_SIZE, Math.round(frame.radius * 2));
    addStroke([frame], { tool: 'monoline', size, ...style });
  }

  return { strokes, random, addLine, addFill, addOutlinedFill, addDot };
}
