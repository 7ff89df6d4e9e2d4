/** Eyes, mouths and other parts of a sample creature's face. `face` is a frame on the head. */
import { COLOURS } from './createSketch';
import { createChildFrame, createEllipse, createSpline, parsePath } from './sketchGeometry';

export const SIDES = [-1, 1];

/** `gaze` is the pupil's position in the `eye` frame. */
export function addEye(sketch, eye, gaze) {
  sketch.addOutlinedFill(eye, createEllipse(1, 1.14), { colour: COLOURS.white });
  const pupil = createChildFrame(eye, gaze, 0.48);
  sketch.addDot(pupil);
  sketch.addDot(createChildFrame(pupil, [0.3, -0.36], 0.3), { colour: COLOURS.white });
}

export function addEyes(sketch, face, gaze) {
  for (const side of SIDES) {
    const scale = sketch.random.nextFloat([0.37, 0.46]);
    addEye(sketch, createChildFrame(face, [side * 0.43, 0.1 - scale], scale), gaze);
  }
}

export function addSleepyEyes(sketch, face, lidColour) {
  for (const side of SIDES) {
    const eye = createChildFrame(face, [side * 0.43, -0.2], 0.42);
    addEye(sketch, eye, [0, 0.2]);
    const lid = createSpline('-1,-0.05 -0.72,-0.8 0,-1.14 0.72,-0.8 1,-0.05');
    sketch.addOutlinedFill(eye, lid, { colour: lidColour });
  }
}

export function addCheeks(sketch, face) {
  for (const side of SIDES) {
    const cheek = createChildFrame(face, [side * 0.66, 0.3], 0.16);
    sketch.addDot(cheek, { colour: COLOURS.pink, opacity: 0.9 });
  }
}

export function addSmile(sketch, face) {
  sketch.addLine(face, createSpline('-0.4,0.34 -0.16,0.56 0.18,0.55 0.42,0.3'), { size: 13 });
}

export function addOpenSmile(sketch, face) {
  const mouth = createSpline('-0.42,0.28 0,0.32 0.42,0.25 0.24,0.68 -0.18,0.7 -0.42,0.28');
  sketch.addOutlinedFill(face, mouth);
  sketch.addFill(createChildFrame(face, [0.03, 0.6], 1), createEllipse(0.2, 0.1), {
    colour: COLOURS.pink,
  });
}

export function addToothyGrin(sketch, face) {
  const mouth = createSpline('-0.55,0.3 0,0.36 0.55,0.28 0.32,0.68 -0.3,0.7 -0.55,0.3');
  sketch.addOutlinedFill(face, mouth, { colour: COLOURS.white });
  for (const x of [-0.24, 0, 0.24]) {
    sketch.addLine(face, parsePath(`${x},0.36 ${x},0.7`), { size: 6 });
  }
}

export function addRoundMouth(sketch, face) {
  sketch.addOutlinedFill(createChildFrame(face, [0, 0.45], 0.14), createEllipse(1, 1.25));
}

export function addMoustache(sketch, face) {
  for (const side of SIDES) {
    const curl = createSpline('0,0.28 0.3,0.46 0.7,0.5 1,0.3 0.94,0.08 0.8,0.16');
    sketch.addLine({ ...face, side }, curl, { tool: 'fountain', size: 22 });
    sketch.addLine({ ...face, side }, createSpline('0.06,0.3 0.32,0.42 0.66,0.48'), { size: 26 });
  }
}

export function addMuzzle(sketch, face) {
  for (const side of SIDES) {
    const half = { ...face, side };
    sketch.addLine(half, createSpline('0,0.36 0.08,0.58 0.26,0.62 0.4,0.48'));
    for (const tipY of [0.02, 0.36, 0.7]) {
      const whisker = createSpline(`0.55,${0.3 + tipY / 5} 1.1,${0.12 + tipY / 2} 1.7,${tipY}`);
      sketch.addLine(half, whisker, { size: 6 });
    }
  }
  sketch.addOutlinedFill(face, parsePath('-0.19,0.16 0.19,0.16 0,0.4'), { colour: COLOURS.pink });
}

/** The beak points along the x axis of `frame`. */
export function addBeak(sketch, frame) {
  sketch.addOutlinedFill(frame, parsePath('0,0 0.95,0.38 -0.05,0.42'), { colour: COLOURS.orange });
  sketch.addOutlinedFill(frame, parsePath('-0.05,-0.42 1.3,-0.28 -0.05,0.14'), {
    colour: COLOURS.yellow,
  });
}
