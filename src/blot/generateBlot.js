/**
 * Generates the blot of a daily number or a random code. A released shape must never change, and
 * every constant and every call to `random` in these stages is part of it: see docs/blots.md.
 */
import { findEnclosingCircle } from './geometry/findEnclosingCircle';
import { ANY_ANGLE_DEG, getDirectionAtAngle, rotateDirection } from './geometry/vectors';
import { createNoise } from './random/createNoise';
import { createRandom } from './random/createRandom';
import { addCavities } from './stages/addCavities';
import { addScallops } from './stages/addScallops';
import { createBody } from './stages/createBody';
import { createDropletContours } from './stages/createDropletContours';
import { extractContours } from './stages/extractContours';
import { fitToPage } from './stages/fitToPage';
import { isAcceptableShape } from './stages/isAcceptableShape';
import { roughenEdges } from './stages/roughenEdges';
import { selectFamily } from './stages/selectFamily';

const NOISE_PERIOD = 32;

function generateCandidate(family, random) {
  const sampleNoise = createNoise(random, NOISE_PERIOD);
  // Features travel in the `flow` direction. The body lies across it, which leaves them room.
  const flow = getDirectionAtAngle(random.nextFloat(ANY_ANGLE_DEG));
  const skeleton = family.createSkeleton(random, rotateDirection(flow, random.nextSign() * 90));
  const { field, outline } = createBody(skeleton, sampleNoise);

  // The next four stages edit `field`, which belongs to this candidate alone.
  const context = { field, outline, flow, random, sampleNoise };
  addScallops(context);
  addCavities(context);
  roughenEdges(context);
  const droplets = family.addFeatures(context);

  const inkContours = extractContours(field);
  const inkBounds = findEnclosingCircle(inkContours);
  return fitToPage([...inkContours, ...createDropletContours(context, droplets, inkBounds)]);
}

/**
 * `seed` is a blot number such as 372 or a code such as 'R-7K2Q9'. Returns `contours`, closed
 * polygons of `{ x, y }` in page units for even-odd fill, and the name of the `family`.
 */
export function generateBlot(seed) {
  const family = selectFamily(seed);
  // About four candidates in five are accepted, so the loop needs no limit.
  for (let attempt = 0; ; attempt++) {
    const contours = generateCandidate(family, createRandom(`shape:${seed}:${attempt}`));
    if (isAcceptableShape(contours, family.minEdgeLength)) return { contours, family: family.name };
  }
}
