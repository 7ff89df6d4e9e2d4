/** Ink on a tilted page: parallel drips of unequal length with heavy ends. */
import { addJet } from '../features/addJet';
import { createDropletRow, createSpatter } from '../features/droplets';
import { selectOrigins } from '../features/selectOrigins';
import { createSkeleton } from '../stages/createSkeleton';

const SKELETON = { radius: 410, nodeCount: [3, 4], branchCount: [1, 3] };
const DRIP = {
  count: [6, 11],
  minSpacing: 44,
  longCount: 3,
  longLength: [160, 330],
  shortLength: [25, 240],
  bendDeviationDeg: 14,
  neckRadius: [4, 9.5],
  flareLength: 110,
  // Relative to the neck's radius.
  baseRadiusRatio: 3.4,
  beadRadiusRatio: [1.5, 2.1],
};
const FALLEN_DROPLETS = { count: [0, 2], elongation: 1.35 };

/** Returns the droplets that ran ahead of the drip. */
function addDrip(context, { origin, length, bendDeg }) {
  const { random } = context;
  const neckRadius = random.nextFloat(DRIP.neckRadius);
  const tip = addJet(context, {
    origin,
    length,
    bendDeg,
    baseRadius: neckRadius * DRIP.baseRadiusRatio,
    flareRatio: Math.min(1, DRIP.flareLength / length),
    neckRadius,
    beadRadius: neckRadius * random.nextFloat(DRIP.beadRadiusRatio),
  });
  return createDropletRow(random, {
    tip,
    count: random.nextInteger(FALLEN_DROPLETS.count),
    firstRadius: neckRadius,
    elongation: FALLEN_DROPLETS.elongation,
  });
}

function addFeatures(context) {
  const { random, flow } = context;
  const bendDeg = random.nextDeviation(DRIP.bendDeviationDeg);
  const origins = selectOrigins(context, {
    count: random.nextInteger(DRIP.count),
    minSpacing: DRIP.minSpacing,
    getDirection: () => flow,
  });
  const droplets = origins.flatMap((origin, index) => {
    const length =
      index < DRIP.longCount
        ? random.nextFloat(DRIP.longLength)
        : random.nextSkewed(DRIP.shortLength);
    return addDrip(context, { origin, length, bendDeg });
  });
  return [...droplets, ...createSpatter(context)];
}

export const dripped = {
  name: 'dripped',
  minEdgeLength: 5100,
  createSkeleton: (random, axis) => createSkeleton(random, { ...SKELETON, axis }),
  addFeatures,
};
