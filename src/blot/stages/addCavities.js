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
  maxAttemptCount: 24,
  depth: [32, 85],
  radius: [7, 27],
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

function addHoles(context) {
  const { field, outline, random } = context;
  const holeCount = random.nextInteger(HOLE.count);
  const centres = [];
  for (let attempt = 0; attempt < HOLE.maxAttemptCount && centres.length < holeCount; attempt++) {
    const origin = random.nextElement(outline);
    const centre = movePoint(origin, origin.normal, -random.nextFloat(HOLE.depth));
    const radius = random.nextSkewed(HOLE.radius);
    const isEnclosed = readDistance(field, centre) >= radius + HOLE.minWallWidth;
    if (isEnclosed && centres.every((other) => getDistance(other, centre) >= HOLE.minSpacing)) {
      addHole(context, { centre, direction: rotateDirection(origin.normal, 90), radius });
      centres.push(centre);
    }
  }
}

export function addCavities(context) {
  const inletAttemptCount = context.random.nextInteger(INLET.attemptCount);
  for (let attempt = 0; attempt < inletAttemptCount; attempt++) addInlet(context);
  addHoles(context);
}
