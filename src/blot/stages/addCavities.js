/** Leaves dry paper in the body: inlets, which read as mouths, and holes, which read as eyes. */
import { createCurve, sampleProfile } from '../geometry/curves';
import { readDistance } from '../geometry/distanceField';
import { subtractCurve } from '../geometry/stampCurve';
import { getDistance, interpolateLinear, movePoint, rotateDirection } from '../geometry/vectors';

const INLET = {
  attemptCount: [2, 4],
  depth: [40, 90],
  radius: [5, 11],
  radiusRatios: [2.2, 1, 0.7, 1.2],
  bendDeviationDeg: 80,
  minInkBeyondEnd: 34,
  stepLength: 14,
  filletWidth: 7,
};
const HOLE = {
  count: [1, 4],
  maxAttemptCount: 12,
  depth: [32, 85],
  radius: [8, 30],
  lengthRatio: [0.6, 2.8],
  endRadiusRatio: [0.35, 0.85],
  bendDeviationDeg: 130,
  minWallWidth: 17,
  minSpacing: 70,
  stepLength: 10,
  filletWidth: 3,
};

function addInlet({ field, outline, random }) {
  const origin = random.nextElement(outline);
  const depth = random.nextFloat(INLET.depth);
  if (readDistance(field, movePoint(origin, origin.normal, -depth)) < INLET.minInkBeyondEnd) return;

  const radius = random.nextFloat(INLET.radius);
  const bendDeg = random.nextDeviation(INLET.bendDeviationDeg);
  const curve = createCurve({
    start: movePoint(origin, origin.normal, radius),
    direction: rotateDirection(origin.normal, 180),
    length: depth,
    stepLength: INLET.stepLength,
    getHeadingDeg: (progress) => bendDeg * progress,
    getRadius: (progress) => radius * sampleProfile(INLET.radiusRatios, progress),
  });
  subtractCurve(field, curve, INLET.filletWidth);
}

function addHole({ field, random }, { centre, direction, radius }) {
  const endRadius = radius * random.nextFloat(HOLE.endRadiusRatio);
  const bendDeg = random.nextDeviation(HOLE.bendDeviationDeg);
  const curve = createCurve({
    start: centre,
    direction,
    length: radius * random.nextFloat(HOLE.lengthRatio),
    stepLength: HOLE.stepLength,
    getHeadingDeg: (progress) => bendDeg * progress,
    getRadius: (progress) => interpolateLinear(radius, endRadius, progress),
  });
  subtractCurve(field, curve, HOLE.filletWidth);
}

/** Returns `{ centre, direction }` with ink all around a hole of `radius`, or null. */
function findHolePosition({ field, outline, random }, radius, otherCentres) {
  for (let attempt = 0; attempt < HOLE.maxAttemptCount; attempt++) {
    const origin = random.nextElement(outline);
    const centre = movePoint(origin, origin.normal, -random.nextFloat(HOLE.depth));
    if (
      readDistance(field, centre) >= radius + HOLE.minWallWidth &&
      otherCentres.every((other) => getDistance(other, centre) >= HOLE.minSpacing)
    ) {
      return { centre, direction: rotateDirection(origin.normal, 90) };
    }
  }
  return null;
}

function addHoles(context) {
  const holeCount = context.random.nextInteger(HOLE.count);
  const centres = [];
  for (let index = 0; index < holeCount; index++) {
    const radius = context.random.nextSkewed(HOLE.radius);
    const position = findHolePosition(context, radius, centres);
    if (position) {
      addHole(context, { ...position, radius });
      centres.push(position.centre);
    }
  }
}

export function addCavities(context) {
  const inletAttemptCount = context.random.nextInteger(INLET.attemptCount);
  for (let attempt = 0; attempt < inletAttemptCount; attempt++) addInlet(context);
  addHoles(context);
}
