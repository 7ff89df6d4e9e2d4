/** Wet ink dragged by a dry brush: bands of curved streaks that thin out and break up. */
import { createSpatter } from '../features/droplets';
import { limitLength } from '../features/limitLength';
import { selectOrigins } from '../features/selectOrigins';
import { createCurve, sampleProfile } from '../geometry/curves';
import { readDistance } from '../geometry/distanceField';
import { stampCurve } from '../geometry/stampCurve';
import { interpolateDirection, movePoint, rotateDirection } from '../geometry/vectors';
import { createSkeleton } from '../stages/createSkeleton';

const SKELETON = { radius: 390, nodeCount: [2, 4], branchCount: [2, 4] };
const BAND = {
  maxCount: 4,
  /** No further band is added once the blot has this many streaks. */
  targetStreakCount: 20,
  minSpacing: 190,
  /** 0 follows the flow; 1 follows the outline's normal. */
  normalRatio: 0.25,
  halfWidth: [70, 130],
  length: [220, 340],
  bendDeg: [20, 65],
  /** Extra bend of the outermost streaks, away from the middle of the band. */
  fanDeg: [2, 22],
  /** Length lost by the outermost streaks, relative to the band's length. */
  edgeShorteningRatio: 0.4,
};
const STREAK = {
  spacing: [9, 18],
  stepLength: 24,
  radii: [11, 7.2, 5.2, 3.9, 2.9, 1.4],
  radiusNoise: { wavelength: 48, amplitude: 2.1 },
  lengthRatio: [0.62, 1.1],
  widthRatio: [0.7, 1.25],
};
/** Where a streak's start is searched for, along the band's direction from its origin. */
const START_SEARCH = { firstOffset: 60, lastOffset: -130, stepLength: 8, minDepth: 9 };

/** Returns the offset from `point` along `direction` at which the body begins, or null. */
function findBodyOffset(field, point, direction) {
  const { firstOffset, lastOffset, stepLength, minDepth } = START_SEARCH;
  for (let offset = firstOffset; offset >= lastOffset; offset -= stepLength) {
    if (readDistance(field, movePoint(point, direction, offset)) >= minDepth) return offset;
  }
  return null;
}

function createStreak({ random, sampleNoise }, { start, direction, maxLength, getBendDeg }) {
  const length = limitLength(start, direction, maxLength) * random.nextFloat(STREAK.lengthRatio);
  const widthRatio = random.nextFloat(STREAK.widthRatio);
  const { wavelength, amplitude } = STREAK.radiusNoise;
  return createCurve({
    start,
    direction,
    length,
    stepLength: STREAK.stepLength,
    getHeadingDeg: (progress) => getBendDeg(progress * length),
    getRadius: (progress) =>
      widthRatio * sampleProfile(STREAK.radii, progress) +
      amplitude * sampleNoise((progress * length) / wavelength, start.x + start.y),
  });
}

/** Returns the band's streaks. */
function createBand(context, origin, bendDeg) {
  const { field, random } = context;
  const { direction } = origin;
  const across = rotateDirection(direction, 90);
  const halfWidth = random.nextFloat(BAND.halfWidth);
  const length = random.nextFloat(BAND.length);
  const fanDeg = random.nextFloat(BAND.fanDeg);
  const streaks = [];
  for (let offset = -halfWidth; offset <= halfWidth; offset += random.nextFloat(STREAK.spacing)) {
    const baselinePoint = movePoint(origin, across, offset);
    const bodyOffset = findBodyOffset(field, baselinePoint, direction);
    if (bodyOffset === null) continue;
    const side = offset / halfWidth;
    streaks.push(
      createStreak(context, {
        start: movePoint(baselinePoint, direction, bodyOffset),
        direction,
        maxLength: length * (1 - BAND.edgeShorteningRatio * side * side),
        getBendDeg: (distance) => ((bendDeg + fanDeg * side) * (distance + bodyOffset)) / length,
      }),
    );
  }
  return streaks;
}

function addFeatures(context) {
  const { field, random, flow } = context;
  const bendDeg = random.nextSign() * random.nextFloat(BAND.bendDeg);
  const origins = selectOrigins(context, {
    count: BAND.maxCount,
    minSpacing: BAND.minSpacing,
    getDirection: (point) => interpolateDirection(flow, point.normal, BAND.normalRatio),
  });
  const streaks = [];
  for (const origin of origins) {
    if (streaks.length < BAND.targetStreakCount)
      streaks.push(...createBand(context, origin, bendDeg));
  }
  streaks.forEach((streak) => stampCurve(field, streak));
  return createSpatter(context);
}

export const smeared = {
  name: 'smeared',
  minEdgeLength: 6500,
  createSkeleton: (random, axis) => createSkeleton(random, { ...SKELETON, axis }),
  addFeatures,
};
