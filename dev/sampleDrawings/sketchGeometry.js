/**
 * Paths for sample drawings. A path is an array of `[x, y]` in the units of a frame. A frame is
 * `{ x, y, radius, angleDeg?, side? }`: its origin and unit length on the page, a clockwise
 * rotation, and -1 to mirror it.
 */

const ELLIPSE_VERTEX_COUNT = 18;
const SPLINE_FRACTIONS = [0, 0.25, 0.5, 0.75];

export const PAGE_FRAME = { x: 0, y: 0, radius: 1 };

export function transformToPage({ x, y, radius, angleDeg = 0, side = 1 }, [pathX, pathY]) {
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  return {
    x: x + (pathX * cosine - pathY * sine) * radius * side,
    y: y + (pathX * sine + pathY * cosine) * radius,
  };
}

/** Returns a frame at `position` inside `frame`, `scale` times its size. */
export function createChildFrame(frame, position, scale) {
  return { ...frame, ...transformToPage(frame, position), radius: frame.radius * scale };
}

/** Parses the notation of SVG's `points` attribute: '0,0 1,0.5'. */
export function parsePath(text) {
  return text.split(' ').map((pair) => pair.split(',').map(Number));
}

/** Returns a Catmull-Rom spline through the points of `text`. */
export function createSpline(text) {
  const points = parsePath(text);
  const getPoint = (index) => points[Math.min(Math.max(index, 0), points.length - 1)];
  const interpolateAxis = (index, t, axis) => {
    const [a, b, c, d] = [-1, 0, 1, 2].map((offset) => getPoint(index + offset)[axis]);
    return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;
  };
  return points
    .slice(1)
    .flatMap((_, index) =>
      SPLINE_FRACTIONS.map((t) => [interpolateAxis(index, t, 0), interpolateAxis(index, t, 1)]),
    )
    .concat(points.slice(-1));
}

function createRadialPath(vertexCount, getRadii) {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (index / vertexCount) * 2 * Math.PI;
    const [radiusX, radiusY] = getRadii(index);
    return [Math.sin(angle) * radiusX, -Math.cos(angle) * radiusY];
  });
}

export function createEllipse(radiusX, radiusY = radiusX) {
  return createRadialPath(ELLIPSE_VERTEX_COUNT, () => [radiusX, radiusY]);
}

export function createStar() {
  return createRadialPath(10, (index) => (index % 2 === 0 ? [1, 1] : [0.46, 0.46]));
}
