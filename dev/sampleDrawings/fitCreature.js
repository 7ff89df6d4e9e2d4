/** Chooses a blot's rotation, and where a creature's parts attach to the rotated ink. */
import { getDirectionAtAngle, getDistance, getDotProduct } from '../../src/blot/geometry/vectors';
import { PAGE_CENTRE, PAGE_SIZE } from '../../src/drawing/constants';
import { findInkCircles } from './findInkCircles';
import { transformToPage } from './sketchGeometry';

const ROTATION_STEP_DEG = 15;

// In page units.
const HEAD_MARGIN = 245;
const MAX_HEAD_OFFSET = 90;
const MAX_HIP_Y = 810;
const MIN_HEAD_RADIUS = 62;
const FACE_RADIUS_RANGE = [92, 112];
const MIN_LIMB_RADIUS = 22;
const HIP_OFFSET = 85;
const LEG_LENGTH = 170;
const GROUND_Y_RANGE = [850, 905];
const PROP_MARGINS = [135, 165, 195];

// Weights in the scores that select an attachment point, relative to its distance along an axis.
const HEAD_WIDTH_WEIGHT = 12;
const HIP_ALIGNMENT_WEIGHT = 1 / 16;
const SHOULDER_ALIGNMENT_WEIGHT = 1.5;

function findMaximum(elements, getScore) {
  return elements.reduce((best, element) => (getScore(element) > getScore(best) ? element : best));
}

function clampToRange(value, [minimum, maximum]) {
  return Math.min(Math.max(value, minimum), maximum);
}

function getCentroid(circles) {
  const sumWeighted = (getValue) =>
    circles.reduce((sum, circle) => sum + getValue(circle) * circle.radius, 0);
  const totalWeight = sumWeighted(() => 1);
  return { x: sumWeighted(({ x }) => x) / totalWeight, y: sumWeighted(({ y }) => y) / totalWeight };
}

function rotateCircles(circles, angleDeg) {
  const frame = { x: PAGE_CENTRE, y: PAGE_CENTRE, radius: 1, angleDeg };
  return circles.map(({ x, y, radius }) => ({
    ...transformToPage(frame, [x - PAGE_CENTRE, y - PAGE_CENTRE]),
    radius,
  }));
}

/** `penalty` is lowest for a wide head that is clear of other ink and of the corners' props. */
function createPose(inkCircles, rotationDeg, heading) {
  const circles = rotateCircles(inkCircles, rotationDeg);
  const head = findMaximum(
    circles.filter(({ x, y }) => y >= HEAD_MARGIN && x <= PAGE_SIZE - HEAD_MARGIN),
    (circle) =>
      getDotProduct(circle, heading) +
      circle.radius +
      HEAD_WIDTH_WEIGHT * Math.min(circle.radius, MIN_HEAD_RADIUS),
  );
  const isBesideHead = (circle) =>
    getDotProduct(circle, heading) > getDotProduct(head, heading) &&
    getDistance(circle, head) > FACE_RADIUS_RANGE[0];
  const strayCircles = circles.filter((circle) => isBesideHead(circle) || circle.y > MAX_HIP_Y);
  const headOffset = Math.abs(head.x - PAGE_CENTRE - heading.x * HEAD_MARGIN);
  const penalty = strayCircles.length + Math.max(0, headOffset - MAX_HEAD_OFFSET) - head.radius;
  return { rotationDeg, circles, head, penalty };
}

/** Returns the point near a top corner that is farthest from ink. `side` is -1 for the left. */
function findFreeCorner(circles, side) {
  const candidates = PROP_MARGINS.flatMap((marginX) =>
    PROP_MARGINS.map((y) => {
      const point = { x: side < 0 ? marginX : PAGE_SIZE - marginX, y };
      return { point, clearance: Math.min(...circles.map((circle) => getDistance(circle, point))) };
    }),
  );
  return findMaximum(candidates, ({ clearance }) => clearance);
}

/**
 * Turns the blot so that a head stands out `headingDeg` clockwise from straight up. `side` is the
 * side with more free paper, -1 for the left; `shoulder` and `nearCorner` lie on that side.
 */
export function fitCreature(contours, headingDeg) {
  const inkCircles = findInkCircles(contours);
  const wideCircles = inkCircles.filter(({ radius }) => radius >= MIN_LIMB_RADIUS);
  const heading = getDirectionAtAngle(headingDeg - 90);
  const poses = Array.from({ length: 360 / ROTATION_STEP_DEG }, (_, index) =>
    createPose(wideCircles, index * ROTATION_STEP_DEG, heading),
  );
  const { rotationDeg, head, circles: limbCircles } = findMaximum(poses, ({ penalty }) => -penalty);
  const circles = rotateCircles(inkCircles, rotationDeg);
  const centroid = getCentroid(circles);

  const side = findMaximum([-1, 1], (sign) => findFreeCorner(circles, sign).clearance);
  const hips = [-HIP_OFFSET, HIP_OFFSET].map((offset) =>
    findMaximum(
      limbCircles,
      ({ x, y }) => y - (x - centroid.x - offset) ** 2 * HIP_ALIGNMENT_WEIGHT,
    ),
  );
  const lowestY = findMaximum(circles, ({ y }) => y).y;
  const faceRadius = clampToRange(head.radius, FACE_RADIUS_RANGE);
  return {
    rotationDeg,
    side,
    face: { x: head.x, y: head.y - Math.max(0, head.radius - faceRadius) / 2, radius: faceRadius },
    headTop: { x: head.x, y: head.y - Math.max(head.radius, faceRadius) * 0.9, radius: faceRadius },
    head,
    shoulder: findMaximum(
      limbCircles,
      ({ x, y }) => x * side - Math.abs(y - centroid.y) * SHOULDER_ALIGNMENT_WEIGHT,
    ),
    hips,
    groundY: clampToRange(
      Math.max(lowestY, ...hips.map(({ y }) => y + LEG_LENGTH)),
      GROUND_Y_RANGE,
    ),
    nearCorner: findFreeCorner(circles, side).point,
    farCorner: findFreeCorner(circles, -side).point,
  };
}
