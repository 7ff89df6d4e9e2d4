/** Poured ink: a large branching body with short beaded jets and small pools beside it. */
import { addJet } from '../features/addJet';
import { createSpatter } from '../features/droplets';
import { selectOrigins } from '../features/selectOrigins';
import { createCircle } from '../geometry/curves';
import { stampCurve } from '../geometry/stampCurve';
import { ANY_ANGLE_DEG, getDirectionAtAngle, movePoint } from '../geometry/vectors';
import { createSkeleton } from '../stages/createSkeleton';

const SKELETON = { radius: 440, nodeCount: [2, 5], branchCount: [5, 7] };
const SIDE_POOL = {
  count: [1, 3],
  minSpacing: 140,
  radius: [13, 34],
  gap: [2, 55],
  lengthRatio: [0.3, 1],
  endRadiusRatio: 0.65,
  filletWidth: 12,
};
const JET = {
  count: [3, 7],
  minSpacing: 45,
  length: [14, 80],
  bendDeviationDeg: 40,
  baseRadius: [12, 20],
  neckRadius: [3.2, 5],
  beadRadius: [6, 12],
};

function selectOutwardOrigins(context, { count, minSpacing }) {
  return selectOrigins(context, {
    count: context.random.nextInteger(count),
    minSpacing,
    getDirection: (point) => point.normal,
  });
}

function addSidePool({ field, random }, origin) {
  const radius = random.nextSkewed(SIDE_POOL.radius);
  const centre = movePoint(origin, origin.direction, radius + random.nextSkewed(SIDE_POOL.gap));
  const axis = getDirectionAtAngle(random.nextFloat(ANY_ANGLE_DEG));
  const end = movePoint(centre, axis, radius * random.nextFloat(SIDE_POOL.lengthRatio));
  const curve = [
    createCircle(centre, radius),
    createCircle(end, radius * SIDE_POOL.endRadiusRatio),
  ];
  stampCurve(field, curve, SIDE_POOL.filletWidth);
}

function addFeatures(context) {
  const { random } = context;
  for (const origin of selectOutwardOrigins(context, SIDE_POOL)) addSidePool(context, origin);
  for (const origin of selectOutwardOrigins(context, JET)) {
    addJet(context, {
      origin,
      length: random.nextSkewed(JET.length),
      bendDeg: random.nextDeviation(JET.bendDeviationDeg),
      baseRadius: random.nextFloat(JET.baseRadius),
      flareRatio: 1,
      neckRadius: random.nextFloat(JET.neckRadius),
      beadRadius: random.nextFloat(JET.beadRadius),
    });
  }
  return createSpatter(context);
}

export const pooled = {
  name: 'pooled',
  minEdgeLength: 4400,
  createSkeleton: (random, axis) => createSkeleton(random, { ...SKELETON, axis }),
  addFeatures,
};
