/** Adds runs of small rounded bumps, where spreading ink advanced unevenly. */
import { createCircle } from '../geometry/curves';
import { readDistance } from '../geometry/distanceField';
import { stampCurve } from '../geometry/stampCurve';
import { movePoint, rotateDirection } from '../geometry/vectors';

const RUN_COUNT = [4, 8];
const SCALLOPS_PER_RUN = [1, 5];
const RADIUS = [7, 23];
const LEAN_DEVIATION_DEG = 28;
const FILLET_WIDTH = 7;
/** Thinner parts keep their clean silhouette. */
const MIN_BODY_DEPTH = 24;
const DEPTH_PROBE_DISTANCE = 36;
// Relative to the scallop's radius.
const PROTRUSION_RATIO = [-0.35, 1.7];
const TIP_RADIUS_RATIO = [0.65, 1];
const OUTLINE_STEP_RATIO = [0.25, 0.5];

function addScallop(field, random, origin, radius) {
  if (
    readDistance(field, movePoint(origin, origin.normal, -DEPTH_PROBE_DISTANCE)) < MIN_BODY_DEPTH
  ) {
    return;
  }
  const direction = rotateDirection(origin.normal, random.nextDeviation(LEAN_DEVIATION_DEG));
  const tip = movePoint(origin, direction, radius * random.nextSkewed(PROTRUSION_RATIO));
  const curve = [
    createCircle(movePoint(origin, origin.normal, -radius), radius),
    createCircle(tip, radius * random.nextFloat(TIP_RADIUS_RATIO)),
  ];
  stampCurve(field, curve, FILLET_WIDTH);
}

export function addScallops({ field, outline, random }) {
  const runCount = random.nextInteger(RUN_COUNT);
  for (let runIndex = 0; runIndex < runCount; runIndex++) {
    let outlineIndex = random.nextInteger([0, outline.length - 1]);
    const scallopCount = random.nextInteger(SCALLOPS_PER_RUN);
    for (let scallopIndex = 0; scallopIndex < scallopCount; scallopIndex++) {
      const radius = random.nextSkewed(RADIUS);
      addScallop(field, random, outline[outlineIndex % outline.length], radius);
      outlineIndex += Math.ceil(radius * random.nextFloat(OUTLINE_STEP_RATIO));
    }
  }
}
