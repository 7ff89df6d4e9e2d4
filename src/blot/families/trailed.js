/** Ink poured from a moving hand: threads that swell, thin out and loop. */
import { createDropletRow, createSpatter } from '../features/droplets';
import { MAX_FEATURE_REACH } from '../features/limitLength';
import { selectOrigins } from '../features/selectOrigins';
import { createCircle, createCurve, getCurveEnd, sampleProfile } from '../geometry/curves';
import { readDistance } from '../geometry/distanceField';
import { stampCurve } from '../geometry/stampCurve';
import { getDirectionBetween, getDistance, movePoint, ORIGIN } from '../geometry/vectors';
import { createSkeleton } from '../stages/createSkeleton';

const SKELETON = { radius: 385, nodeCount: [2, 3], branchCount: [1, 3] };

/** `headingsDeg` runs from base to tip. */
const THREAD_SHAPES = {
  loop: { length: [480, 760], headingsDeg: [0, -15, 10, 100, 230, 330, 365, 340] },
  doubleLoop: {
    length: [700, 950],
    headingsDeg: [0, 20, 110, 290, 410, 450, 490, 640, 790, 830],
  },
  spiral: { length: [420, 680], headingsDeg: [0, -25, 10, 80, 165, 275, 420, 600] },
  wave: { length: [340, 560], headingsDeg: [0, 40, 130, 90, -20, 30, 150, 190] },
  arc: { length: [460, 760], headingsDeg: [0, 20, 75, 115, 140, 175, 250] },
};
const THREAD = {
  count: [2, 4],
  candidateCount: 16,
  minSpacing: 50,
  stepLength: 11,
  headingNoise: { wavelength: 130, amplitudeDeg: 20 },
  minRadius: 3,
  swellRadius: [8, 15],
  swellWavelength: 85,
  baseRadius: 18,
  flareLength: 80,
  baseFilletWidth: 10,
  /** Fraction of a thread that may lie on other ink. More becomes a tangle. */
  maxOverlapRatio: 0.14,
};
const BEAD = { extraRadius: [2, 7], lengthRatio: 2.2 };
const TIP_DROPLETS = { count: [2, 5], firstRadius: [4.5, 8], elongation: 1.25 };

function createThread({ random, sampleNoise }, origin) {
  const shape = random.nextElement(Object.values(THREAD_SHAPES));
  const length = random.nextFloat(shape.length);
  const handedness = random.nextSign();
  const swellRadius = random.nextFloat(THREAD.swellRadius);
  const { wavelength, amplitudeDeg } = THREAD.headingNoise;
  return createCurve({
    start: movePoint(origin, origin.direction, -THREAD.baseRadius),
    direction: origin.direction,
    length,
    stepLength: THREAD.stepLength,
    getHeadingDeg: (progress) =>
      handedness * sampleProfile(shape.headingsDeg, progress) +
      amplitudeDeg * sampleNoise((progress * length) / wavelength, origin.x),
    getRadius(progress) {
      const distance = progress * length;
      const swell = (1 + sampleNoise(distance / THREAD.swellWavelength, origin.y)) / 2;
      const flare = Math.max(0, 1 - distance / THREAD.flareLength);
      return (
        THREAD.minRadius + swellRadius * swell * swell * swell + THREAD.baseRadius * flare * flare
      );
    },
  });
}

function canPlaceThread(field, thread) {
  const overlapCount = thread.filter(
    (circle) => readDistance(field, circle) > -circle.radius,
  ).length;
  return (
    overlapCount <= thread.length * THREAD.maxOverlapRatio &&
    thread.every((circle) => getDistance(ORIGIN, circle) <= MAX_FEATURE_REACH)
  );
}

/** Returns the droplets into which the thread breaks up. */
function addThread({ field, random }, thread) {
  const end = getCurveEnd(thread);
  const direction = getDirectionBetween(thread[thread.length - 2], end);
  const beadRadius = end.radius + random.nextFloat(BEAD.extraRadius);
  const bead = createCircle(movePoint(end, direction, beadRadius * BEAD.lengthRatio), beadRadius);
  stampCurve(field, thread.slice(0, 2), THREAD.baseFilletWidth);
  stampCurve(field, [...thread.slice(1), bead]);
  return createDropletRow(random, {
    tip: { ...bead, direction },
    count: random.nextInteger(TIP_DROPLETS.count),
    firstRadius: random.nextFloat(TIP_DROPLETS.firstRadius),
    elongation: TIP_DROPLETS.elongation,
  });
}

function addFeatures(context) {
  const origins = selectOrigins(context, {
    count: THREAD.candidateCount,
    minSpacing: THREAD.minSpacing,
    getDirection: (point) => point.normal,
  });
  const droplets = [];
  let remainingCount = context.random.nextInteger(THREAD.count);
  for (const origin of origins) {
    if (remainingCount === 0) break;
    const thread = createThread(context, origin);
    if (canPlaceThread(context.field, thread)) {
      droplets.push(...addThread(context, thread));
      remainingCount--;
    }
  }
  return [...droplets, ...createSpatter(context)];
}

export const trailed = {
  name: 'trailed',
  minEdgeLength: 5300,
  createSkeleton: (random, axis) => createSkeleton(random, { ...SKELETON, axis }),
  addFeatures,
};
