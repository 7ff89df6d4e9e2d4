/** Thrown ink: sharp jets and a spray of droplets that radiate from the point of impact. */
import { addJet } from '../features/addJet';
import { createDropletRow, createSpatter, createSpray } from '../features/droplets';
import { selectOrigins } from '../features/selectOrigins';
import { getDirectionBetween, interpolateDirection, movePoint, ORIGIN } from '../geometry/vectors';
import { createSkeleton } from '../stages/createSkeleton';

const SKELETON = { radius: 405, nodeCount: [2, 3], branchCount: [1, 3] };
/** Distance of the impact behind the centre: near gives a burst, far gives a one-sided fan. */
const IMPACT_OFFSET = [60, 460];
const JET = {
  count: [14, 24],
  minSpacing: 26,
  /** 0 points away from the impact; 1 follows the outline's normal. */
  normalRatio: 0.25,
  longCount: 4,
  longLength: [110, 220],
  shortLength: [22, 170],
  bendDeviationDeg: 16,
  minBaseRadius: 11,
  baseRadiusPerLength: [0.08, 0.15],
  neckRadius: 2.8,
  beadRadius: [4.2, 13],
};
const TIP_DROPLETS = { count: [0, 3], radiusRatio: 0.85, elongation: [1.2, 2] };
const SPRAY = { count: 3, spreadDeg: 22, distance: [40, 250], maxRadius: 9, elongation: [1, 2.3] };

/** Returns the droplets thrown with the jet. */
function addSplashJet(context, origin, length) {
  const { random } = context;
  const beadRadius = random.nextSkewed(JET.beadRadius);
  const tip = addJet(context, {
    origin,
    length,
    bendDeg: random.nextDeviation(JET.bendDeviationDeg),
    baseRadius: JET.minBaseRadius + length * random.nextFloat(JET.baseRadiusPerLength),
    flareRatio: 1,
    neckRadius: JET.neckRadius,
    beadRadius,
  });
  return [
    ...createDropletRow(random, {
      tip,
      count: random.nextInteger(TIP_DROPLETS.count),
      firstRadius: beadRadius * TIP_DROPLETS.radiusRatio,
      elongation: random.nextFloat(TIP_DROPLETS.elongation),
    }),
    ...createSpray(random, { ...SPRAY, start: origin, direction: origin.direction }),
  ];
}

function addFeatures(context) {
  const { random, flow } = context;
  const impact = movePoint(ORIGIN, flow, -random.nextFloat(IMPACT_OFFSET));
  const origins = selectOrigins(context, {
    count: random.nextInteger(JET.count),
    minSpacing: JET.minSpacing,
    getDirection: (point) =>
      interpolateDirection(getDirectionBetween(impact, point), point.normal, JET.normalRatio),
  });
  const droplets = origins.flatMap((origin, index) => {
    const length =
      index < JET.longCount ? random.nextFloat(JET.longLength) : random.nextSkewed(JET.shortLength);
    return addSplashJet(context, origin, length);
  });
  return [...droplets, ...createSpatter(context)];
}

export const splashed = {
  name: 'splashed',
  minEdgeLength: 5100,
  createSkeleton: (random, axis) => createSkeleton(random, { ...SKELETON, axis }),
  addFeatures,
};
