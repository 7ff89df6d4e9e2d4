/** Outlines droplets directly, since the smallest are finer than the distance field's grid. */
import { hasInkWithin } from '../geometry/distanceField';
import { getDirectionAtAngle, getDistance } from '../geometry/vectors';

const MIN_VERTEX_COUNT = 14;
const VERTICES_PER_RADIUS_UNIT = 1.2;
/** More than a cell's diagonal, because the ink's edge lies between samples. */
const INK_CLEARANCE = 5;
const DROPLET_CLEARANCE = 2;
/** Farther droplets would shrink the blot when it is fitted. Relative to the ink's radius. */
const MAX_REACH_RATIO = 1.04;
/** Departure from a perfect ellipse, relative to the radius. */
const IRREGULARITY_RATIO = 0.11;
const TAPER_PER_ELONGATION = 0.4;
const MAX_TAPER = 0.5;

function createDropletContour({ centre, direction, radius, elongation }, sampleNoise) {
  const vertexCount = MIN_VERTEX_COUNT + Math.floor(radius * elongation * VERTICES_PER_RADIUS_UNIT);
  const taper = Math.min(MAX_TAPER, (elongation - 1) * TAPER_PER_ELONGATION);
  return Array.from({ length: vertexCount }, (_, index) => {
    const { x: cosine, y: sine } = getDirectionAtAngle((360 * index) / vertexCount);
    const distance =
      radius * (1 + IRREGULARITY_RATIO * sampleNoise(centre.x + cosine, centre.y + sine));
    const along = distance * cosine * elongation;
    const across = distance * sine * (1 + taper * cosine);
    return {
      x: centre.x + direction.x * along - direction.y * across,
      y: centre.y + direction.y * along + direction.x * across,
    };
  });
}

function getExtent({ radius, elongation }) {
  return radius * elongation * (1 + IRREGULARITY_RATIO);
}

/**
 * `droplets` is `[{ centre, direction, radius, elongation }]`; `inkBounds` is the circle around the
 * other ink. A droplet that touches anything is dropped: even-odd fill would invert the overlap.
 */
export function createDropletContours({ field, sampleNoise }, droplets, inkBounds) {
  const occupiedCircles = [];
  const contours = [];
  for (const droplet of droplets) {
    const { centre } = droplet;
    const extent = getExtent(droplet);
    const isFree =
      getDistance(inkBounds, centre) + extent <= inkBounds.radius * MAX_REACH_RATIO &&
      !hasInkWithin(field, centre, extent + INK_CLEARANCE) &&
      occupiedCircles.every((circle) => getDistance(circle, centre) > circle.radius + extent);
    if (isFree) {
      occupiedCircles.push({ x: centre.x, y: centre.y, radius: extent + DROPLET_CLEARANCE });
      contours.push(createDropletContour(droplet, sampleNoise));
    }
  }
  return contours;
}
