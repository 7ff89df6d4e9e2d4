/** Ink blown through a straw: meandering rivulets that fork and end in beads. */
import { createSpatter } from '../features/droplets';
import { MAX_FEATURE_REACH } from '../features/limitLength';
import { selectOrigins } from '../features/selectOrigins';
import { createCircle } from '../geometry/curves';
import { hasInkWithin } from '../geometry/distanceField';
import { stampCurve } from '../geometry/stampCurve';
import {
  getDirectionBetween,
  getDistance,
  interpolateDirection,
  interpolateLinear,
  movePoint,
  ORIGIN,
  rotateDirection,
} from '../geometry/vectors';
import { createSkeleton } from '../stages/createSkeleton';

const SKELETON = { radius: 345, nodeCount: [2, 3], branchCount: [1, 2] };
const TRUNK = {
  count: [7, 10],
  minSpacing: 62,
  longCount: 3,
  longLength: [220, 330],
  shortLength: [70, 220],
  radius: [6.5, 11],
  /** 0 follows the flow; 1 radiates from the centre. */
  fanRatio: [0.3, 0.52],
  baseRadiusRatio: 2.6,
  baseFilletWidth: 10,
};
const RIVULET = {
  stepLength: 12,
  tipRadius: 2.7,
  /** Fraction of the gap to the target radius that each step closes. */
  taperRate: 0.38,
  radiusVariationRatio: [0.65, 1.4],
  turnDeviationDeg: 27,
  turnRetention: 0.55,
  steeringRatio: 0.18,
  clearance: 7,
  /** The first steps overlap the parent, so they skip the collision test. */
  uncheckedStepCount: 2,
};
const FORK = {
  probability: 0.27,
  firstStep: 4,
  maxDepth: 2,
  angleDeg: [32, 58],
  lengthRatio: [0.45, 0.85],
  minLength: 34,
  radiusRatio: 0.8,
};
const BEAD = { extraRadius: [2, 9], lengthRatio: 1.8 };

function isBlocked(field, tip, direction) {
  const probeRadius = tip.radius + RIVULET.clearance;
  const probe = movePoint(tip, direction, tip.radius + probeRadius + RIVULET.clearance);
  return getDistance(ORIGIN, probe) > MAX_FEATURE_REACH || hasInkWithin(field, probe, probeRadius);
}

function addBead({ field, random }, tip, direction) {
  const radius = tip.radius + random.nextSkewed(BEAD.extraRadius);
  const centre = movePoint(tip, direction, radius * BEAD.lengthRatio);
  stampCurve(field, [tip, createCircle(centre, radius)]);
}

function createFork(random, { tip, direction, remainingLength, depth }) {
  return {
    start: tip,
    heading: rotateDirection(direction, random.nextSign() * random.nextFloat(FORK.angleDeg)),
    radius: Math.max(RIVULET.tipRadius, tip.radius * FORK.radiusRatio),
    length: Math.max(FORK.minLength, remainingLength * random.nextFloat(FORK.lengthRatio)),
    depth: depth + 1,
  };
}

/** A random walk from the circle `start` towards `heading`. It ends after `length`, or at ink. */
function addRivulet(context, { start, heading, radius, length, depth }) {
  const { field, random } = context;
  const stepCount = Math.ceil(length / RIVULET.stepLength);
  const forks = [];
  let tip = start;
  let direction = heading;
  let turnDeg = 0;

  for (let step = 1; step <= stepCount; step++) {
    turnDeg = turnDeg * RIVULET.turnRetention + random.nextDeviation(RIVULET.turnDeviationDeg);
    direction = rotateDirection(direction, turnDeg);
    direction = interpolateDirection(direction, heading, RIVULET.steeringRatio);
    if (step > RIVULET.uncheckedStepCount && isBlocked(field, tip, direction)) break;

    const targetRadius =
      interpolateLinear(radius, RIVULET.tipRadius, step / stepCount) *
      random.nextFloat(RIVULET.radiusVariationRatio);
    const nextTip = createCircle(
      movePoint(tip, direction, RIVULET.stepLength),
      interpolateLinear(tip.radius, targetRadius, RIVULET.taperRate),
    );
    stampCurve(field, [tip, nextTip], depth === 0 && step === 1 ? TRUNK.baseFilletWidth : 0);
    tip = nextTip;

    const remainingLength = (stepCount - step) * RIVULET.stepLength;
    const canFork =
      depth < FORK.maxDepth && step >= FORK.firstStep && remainingLength > FORK.minLength;
    if (canFork && random.nextBoolean(FORK.probability)) {
      forks.push(createFork(random, { tip, direction, remainingLength, depth }));
    }
  }
  addBead(context, tip, direction);

  for (const fork of forks) {
    const probe = movePoint(fork.start, fork.heading, FORK.minLength);
    if (!hasInkWithin(field, probe, fork.radius + RIVULET.clearance)) addRivulet(context, fork);
  }
}

function addFeatures(context) {
  const { random, flow } = context;
  const fanRatio = random.nextFloat(TRUNK.fanRatio);
  const origins = selectOrigins(context, {
    count: random.nextInteger(TRUNK.count),
    minSpacing: TRUNK.minSpacing,
    getDirection: (point) =>
      interpolateDirection(flow, getDirectionBetween(ORIGIN, point), fanRatio),
  });
  origins.forEach((origin, index) => {
    const radius = random.nextFloat(TRUNK.radius);
    const baseRadius = radius * TRUNK.baseRadiusRatio;
    addRivulet(context, {
      start: createCircle(movePoint(origin, origin.normal, -baseRadius / 2), baseRadius),
      heading: origin.direction,
      radius,
      length: random.nextFloat(index < TRUNK.longCount ? TRUNK.longLength : TRUNK.shortLength),
      depth: 0,
    });
  });
  return createSpatter(context);
}

export const blown = {
  name: 'blown',
  minEdgeLength: 5700,
  createSkeleton: (random, axis) => createSkeleton(random, { ...SKELETON, axis }),
  addFeatures,
};
