/** Arrangements of droplets. A droplet is `{ centre, direction, radius, elongation }`. */
import { interpolateLinear, movePoint, rotateDirection } from '../geometry/vectors';

const MIN_RADIUS = 1.6;
/** Size limit at the far end of a spray, relative to the limit at its start. */
const FAR_RADIUS_RATIO = 0.5;
const ROW = { gapRatio: [3.2, 6], shrinkRatio: [0.6, 0.9] };
const SPATTER = {
  sprayCount: [3, 6],
  dropletCount: [3, 10],
  distance: [12, 150],
  spreadDeg: 70,
  maxRadius: 17,
  elongation: [1, 1.3],
};

/** A cone of droplets from `start`. `distance` and `elongation` are ranges. */
export function createSpray(
  random,
  { start, direction, count, spreadDeg, distance, maxRadius, elongation },
) {
  return Array.from({ length: count }, () => {
    const heading = rotateDirection(direction, random.nextDeviation(spreadDeg));
    const progress = random.nextFraction();
    const radiusLimit = maxRadius * interpolateLinear(1, FAR_RADIUS_RATIO, progress);
    return {
      centre: movePoint(start, heading, interpolateLinear(distance[0], distance[1], progress)),
      direction: heading,
      radius: random.nextSkewed([MIN_RADIUS, radiusLimit]),
      elongation: random.nextFloat(elongation),
    };
  });
}

/** A line of shrinking droplets that continues from `tip`, which is `{ x, y, direction }`. */
export function createDropletRow(random, { tip, count, firstRadius, elongation }) {
  const { direction } = tip;
  const droplets = [];
  let centre = tip;
  let radius = firstRadius;
  while (droplets.length < count && radius >= MIN_RADIUS) {
    centre = movePoint(centre, direction, radius * elongation * random.nextFloat(ROW.gapRatio));
    droplets.push({ centre, direction, radius, elongation });
    radius *= random.nextFloat(ROW.shrinkRatio);
  }
  return droplets;
}

/** A few loose clusters around the body. */
export function createSpatter({ outline, random }) {
  const { sprayCount, dropletCount, ...sprayShape } = SPATTER;
  return Array.from({ length: random.nextInteger(sprayCount) }, () => {
    const start = random.nextElement(outline);
    const count = random.nextInteger(dropletCount);
    return createSpray(random, { ...sprayShape, start, direction: start.normal, count });
  }).flat();
}
