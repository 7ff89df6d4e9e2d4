/** Hats and limbs of a sample creature. `headTop` is a frame on the top edge of the head. */
import { COLOURS } from './createSketch';
import { SIDES } from './faceParts';
import {
  PAGE_FRAME,
  createChildFrame,
  createEllipse,
  createSpline,
  parsePath,
} from './sketchGeometry';

const LIMB_STYLE = { size: 13 };

export function addPartyHat(sketch, headTop, colour) {
  sketch.addOutlinedFill(headTop, parsePath('-0.62,0.05 0,-1.4 0.62,0.05 0,0.14'), { colour });
  for (const position of parsePath('-0.22,-0.16 0.2,-0.32 -0.04,-0.7')) {
    sketch.addDot(createChildFrame(headTop, position, 0.09), { colour: COLOURS.white });
  }
  const pompom = createChildFrame(headTop, [0, -1.45], 0.2);
  sketch.addOutlinedFill(pompom, createEllipse(1), { colour: COLOURS.pink });
}

export function addCrown(sketch, headTop) {
  const crown = parsePath(
    '-0.65,0.08 -0.88,-0.95 -0.38,-0.55 0,-1.15 0.38,-0.55 0.88,-0.95 0.65,0.08',
  );
  sketch.addOutlinedFill(headTop, crown, { colour: COLOURS.yellow });
  for (const x of [-0.38, 0, 0.38]) {
    sketch.addDot(createChildFrame(headTop, [x, -0.2], 0.1), { colour: COLOURS.red });
  }
}

export function addNightcap(sketch, headTop, colour) {
  const cap = createSpline('-0.72,0 -0.5,-0.75 0.3,-1.1 1.3,-0.65 0.7,-0.5 0.72,0');
  sketch.addOutlinedFill(headTop, cap, { colour });
  const brim = parsePath('-0.82,-0.14 0,-0.2 0.82,-0.14 0.82,0.2 0,0.14 -0.82,0.2');
  sketch.addOutlinedFill(headTop, brim, { colour: COLOURS.white });
  const pompom = createChildFrame(headTop, [1.38, -0.55], 0.22);
  sketch.addOutlinedFill(pompom, createEllipse(1), { colour: COLOURS.white });
}

export function addEars(sketch, headTop, colour) {
  for (const side of SIDES) {
    const ear = createChildFrame({ ...headTop, side, angleDeg: 14 }, [0.42, -0.72], 1);
    sketch.addOutlinedFill(ear, createEllipse(0.32, 0.8), { colour });
    sketch.addFill(ear, createEllipse(0.13, 0.52), { colour: COLOURS.pink });
  }
}

export function addAntennae(sketch, headTop, colour) {
  for (const side of SIDES) {
    const half = { ...headTop, side };
    sketch.addLine(half, createSpline('0.3,0.15 0.36,-0.5 0.8,-1'), LIMB_STYLE);
    sketch.addOutlinedFill(createChildFrame(half, [0.86, -1.08], 0.25), createEllipse(1), {
      colour,
    });
  }
}

export function addCrest(sketch, headTop, colour) {
  for (const angleDeg of [-55, -22, 12]) {
    const feather = createChildFrame({ ...headTop, angleDeg }, [0, -0.45], 1);
    sketch.addOutlinedFill(feather, createEllipse(0.18, 0.5), { colour });
  }
}

export function addBowTie(sketch, face, colour) {
  const knot = createChildFrame(face, [0, 1.2], 1);
  for (const side of SIDES) {
    sketch.addOutlinedFill({ ...knot, side }, parsePath('0,0 0.66,-0.34 0.66,0.34'), { colour });
  }
  sketch.addOutlinedFill(knot, createEllipse(0.15), { colour });
}

/** Draws a leg from each hip and returns a frame at each foot, which points away from the other. */
function addLegs(sketch, { hips, groundY }) {
  return hips.map(({ x, y }, index) => {
    const side = SIDES[index];
    const leg = createSpline(
      `${x},${y} ${x + side * 20},${(y + groundY) / 2} ${x},${groundY - 20}`,
    );
    sketch.addLine(PAGE_FRAME, leg, LIMB_STYLE);
    return { x, y: groundY, radius: 50, side };
  });
}

export function addLegsWithBoots(sketch, creature, colour) {
  const boot = parsePath('-0.45,0 -0.45,-1.25 0.45,-1.25 0.48,-0.72 1.1,-0.62 1.42,-0.35 1.42,0');
  for (const foot of addLegs(sketch, creature)) sketch.addOutlinedFill(foot, boot, { colour });
}

export function addLegsWithShoes(sketch, creature, colour) {
  const shoe = createSpline('-0.4,0 -0.25,-0.65 0.4,-0.66 1.2,-0.7 1.55,0');
  for (const foot of addLegs(sketch, creature)) sketch.addOutlinedFill(foot, shoe, { colour });
}

export function addLegsWithToes(sketch, creature) {
  for (const foot of addLegs(sketch, creature)) {
    for (const toeX of [-0.9, 0.1, 1]) {
      sketch.addLine(foot, parsePath(`0,-0.5 ${toeX},0.15`), LIMB_STYLE);
    }
  }
}

export function addArm(sketch, shoulder, hand) {
  const elbow = `${(shoulder.x + 2 * hand.x) / 3},${(2 * shoulder.y + hand.y) / 3 + 14}`;
  const arm = createSpline(`${shoulder.x},${shoulder.y} ${elbow} ${hand.x},${hand.y}`);
  sketch.addLine(PAGE_FRAME, arm, LIMB_STYLE);
  sketch.addOutlinedFill({ ...hand, radius: 20 }, createEllipse(1), { colour: COLOURS.white });
}
