/** Grows the thick offshoots in which people see legs, tails, ears and beaks. */
import { createCurve, sampleProfile } from '../geometry/curves';
import {
  ANY_ANGLE_DEG,
  getDirectionAtAngle,
  getDistance,
  movePoint,
  rotateDirection,
} from '../geometry/vectors';

/** Profiles run from base to tip. `radiusRatios` are relative to the base radius. */
const BRANCH_SHAPES = {
  curled: {
    length: [210, 340],
    radiusRatios: [1.1, 0.7, 0.52, 0.42, 0.3, 0.22],
    headingsDeg: [0, -20, 0, 50, 120, 200],
    pairProbability: 0,
  },
  pointed: {
    length: [110, 200],
    radiusRatios: [1.25, 0.85, 0.45, 0.18],
    headingsDeg: [0, 0, 22, 55],
    pairProbability: 0.45,
  },
  bulbous: {
    length: [130, 230],
    radiusRatios: [1.1, 0.55, 0.3, 0.36, 0.85],
    headingsDeg: [0, 0, 15, 40, 55],
    pairProbability: 0.3,
  },
  elliptical: {
    length: [150, 240],
    radiusRatios: [0.7, 0.45, 0.8, 0.95, 0.7, 0.25],
    headingsDeg: [0, 0, 5, 15, 30, 45],
    pairProbability: 0.55,
  },
  jointed: {
    length: [180, 280],
    radiusRatios: [1.2, 0.8, 0.55, 0.42, 0.4, 0.6],
    headingsDeg: [15, 20, 15, -35, -30, 75],
    pairProbability: 0.6,
  },
};

const BASE_RADIUS = [20, 28];
/** Added to the base radius, relative to the node's radius. */
const BASE_RADIUS_GAIN = 0.12;
/** Distance of the base from the node's centre, relative to the node's radius. */
const BASE_OFFSET_RATIO = 0.68;
const BEND_RATIO = [0.5, 1.2];
const STEP_LENGTH = 20;
const ROOT_PROBABILITY = 0.35;
const PAIR_ANGLE_DEG = [42, 62];
const PAIR_LENGTH_RATIO = [0.75, 1];
const DIRECTION_CANDIDATE_COUNT = 4;
/** Distance beyond the node's edge at which a direction is tested for free space. */
const PROBE_DISTANCE = 90;

function measureClearance(point, obstacles) {
  return Math.min(...obstacles.map((circle) => getDistance(point, circle) - circle.radius));
}

function selectFreeDirection(random, node, obstacles) {
  const candidates = Array.from({ length: DIRECTION_CANDIDATE_COUNT }, () => {
    const direction = getDirectionAtAngle(random.nextFloat(ANY_ANGLE_DEG));
    const probe = movePoint(node, direction, node.radius + PROBE_DISTANCE);
    return { direction, clearance: measureClearance(probe, obstacles) };
  });
  return candidates.reduce((best, next) => (next.clearance > best.clearance ? next : best))
    .direction;
}

function createBranch(random, { node, shape, direction, length, bendSign }) {
  const baseRadius = random.nextFloat(BASE_RADIUS) + node.radius * BASE_RADIUS_GAIN;
  const bendRatio = bendSign * random.nextFloat(BEND_RATIO);
  return createCurve({
    start: movePoint(node, direction, node.radius * BASE_OFFSET_RATIO),
    direction,
    length,
    stepLength: STEP_LENGTH,
    getHeadingDeg: (progress) => bendRatio * sampleProfile(shape.headingsDeg, progress),
    getRadius: (progress) => baseRadius * sampleProfile(shape.radiusRatios, progress),
  });
}

/** Returns one curve, or two similar ones side by side. */
function createBranchGroup(random, node, obstacles) {
  const shape = random.nextElement(Object.values(BRANCH_SHAPES));
  const first = {
    node,
    shape,
    direction: selectFreeDirection(random, node, obstacles),
    length: random.nextFloat(shape.length),
    bendSign: random.nextSign(),
  };
  if (!random.nextBoolean(shape.pairProbability)) return [createBranch(random, first)];

  const second = {
    ...first,
    direction: rotateDirection(first.direction, first.bendSign * random.nextFloat(PAIR_ANGLE_DEG)),
    length: first.length * random.nextFloat(PAIR_LENGTH_RATIO),
  };
  return [createBranch(random, first), createBranch(random, second)];
}

/** Returns `branchCount` curves, or one more when the last two are a pair. */
export function createBranches(random, nodes, branchCount) {
  const branches = [];
  while (branches.length < branchCount) {
    const node = random.nextBoolean(ROOT_PROBABILITY) ? nodes[0] : random.nextElement(nodes);
    branches.push(...createBranchGroup(random, node, [...nodes, ...branches.flat()]));
  }
  return branches;
}
