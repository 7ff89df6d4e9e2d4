/** The props and backgrounds around a sample creature. */
import { COLOURS } from './createSketch';
import {
  PAGE_FRAME,
  createChildFrame,
  createEllipse,
  createSpline,
  createStar,
  parsePath,
} from './sketchGeometry';

const WASH_STYLE = { tool: 'watercolour', size: 80, opacity: 0.7 };

/** A band of watercolour across the page. */
export function addWash(sketch, y, colour) {
  const band = createSpline('70,0 300,-8 620,6 930,-4 700,30 400,34 130,28');
  sketch.addLine({ ...PAGE_FRAME, y }, band, { ...WASH_STYLE, colour });
}

/** A round patch of watercolour. */
function addWashPatch(sketch, frame, colour) {
  const zigzag = createSpline(
    '-0.5,-0.7 0.6,-0.72 -0.9,-0.2 0.95,-0.2 -0.9,0.3 0.85,0.3 -0.4,0.75',
  );
  sketch.addLine(frame, zigzag, { ...WASH_STYLE, colour });
}

export function addGround(sketch, groundY, colour) {
  addWash(sketch, groundY + 18, colour);
  sketch.addLine({ ...PAGE_FRAME, y: groundY }, createSpline('110,6 350,0 640,5 890,-2'), {
    size: 8,
  });
}

export function addGrass(sketch, frame) {
  for (const blade of [
    '-0.2,0 -0.35,-0.4 -0.65,-0.7',
    '0,0 0,-0.5 0.1,-1',
    '0.2,0 0.4,-0.4 0.7,-0.6',
  ]) {
    sketch.addLine(frame, createSpline(blade), {
      tool: 'fountain',
      colour: COLOURS.green,
      size: 14,
    });
  }
}

export function addFlower(sketch, frame, colour) {
  sketch.addLine(frame, createSpline('0,0 0.08,-0.5 0,-1'), { colour: COLOURS.green });
  addGrass(sketch, createChildFrame(frame, [0, 0], 0.45));
  const centre = createChildFrame(frame, [0, -1.1], 0.15);
  for (let angleDeg = 0; angleDeg < 360; angleDeg += 72) {
    sketch.addDot(createChildFrame({ ...centre, angleDeg }, [0, -1.5], 1.05), { colour });
  }
  sketch.addDot(centre, { colour: COLOURS.yellow });
}

export function addSun(sketch, frame) {
  sketch.addFill(frame, createEllipse(0.6), { tool: 'crayon', colour: COLOURS.yellow, size: 34 });
  for (let angleDeg = 10; angleDeg < 360; angleDeg += 40) {
    sketch.addLine({ ...frame, angleDeg }, parsePath('0,0.78 0,1.08'), {
      tool: 'crayon',
      colour: COLOURS.orange,
      size: 18,
    });
  }
}

export function addCloud(sketch, frame, skyColour) {
  addWashPatch(sketch, createChildFrame(frame, [0, 0], 1.05), skyColour);
  const cloud = [
    '-0.7,0.4 -1,0.12 -0.85,-0.16 -0.55,-0.2',
    '-0.55,-0.2 -0.3,-0.58 0.15,-0.6 0.4,-0.25',
    '0.4,-0.25 0.8,-0.26 1,0.1 0.7,0.4',
  ].flatMap(createSpline);
  sketch.addFill(frame, cloud, { colour: COLOURS.white });
  sketch.addLine(frame, [...cloud, cloud[0]], { tool: 'pencil', size: 9 });
}

export function addRain(sketch, frame) {
  for (const position of parsePath('-0.6,1.2 0,1.35 0.6,1.15 -0.8,2 -0.2,2.2 0.4,2 -0.55,2.9')) {
    sketch.addLine(createChildFrame(frame, position, 1), parsePath('0,0 -0.08,0.3'), {
      tool: 'marker',
      colour: COLOURS.turquoise,
      size: 13,
    });
  }
}

export function addBalloon(sketch, frame, hand, colour) {
  const knotY = frame.y + frame.radius * 1.15;
  const bend = `${(frame.x + hand.x) / 2 + 18},${(knotY + hand.y) / 2}`;
  const string = `${frame.x},${knotY} ${bend} ${hand.x},${hand.y} ${hand.x + 12},${hand.y + 70}`;
  sketch.addLine(PAGE_FRAME, createSpline(string), { size: 6 });
  const balloon = createSpline('0,1.15 -0.75,0.5 -0.88,-0.45 0,-1.05 0.88,-0.45 0.75,0.5 0,1.15');
  sketch.addOutlinedFill(frame, balloon, { colour });
  sketch.addLine(frame, createSpline('-0.56,-0.1 -0.5,-0.46 -0.2,-0.7'), {
    colour: COLOURS.white,
    size: 14,
  });
}

export function addUmbrella(sketch, frame, hand, colour) {
  sketch.addLine(PAGE_FRAME, parsePath(`${frame.x},${frame.y} ${hand.x},${hand.y}`));
  const shaftAngleDeg = (Math.atan2(frame.x - hand.x, hand.y - frame.y) * 180) / Math.PI;
  const canopy = { ...frame, angleDeg: shaftAngleDeg / 2 };
  const dome = createSpline('-1,0.15 -0.7,-0.48 0,-0.75 0.7,-0.48 1,0.15');
  const hem = parsePath('0.68,0.03 0.35,0.17 0,0.03 -0.35,0.17 -0.68,0.03');
  sketch.addOutlinedFill(canopy, [...dome, ...hem], { colour });
  for (const side of [-1, 1]) {
    sketch.addLine({ ...canopy, side }, createSpline('0,-0.75 0.26,-0.36 0.35,0.15'), { size: 6 });
  }
}

export function addConfetti(sketch, frame) {
  const colours = [COLOURS.red, COLOURS.yellow, COLOURS.turquoise, COLOURS.pink];
  const positions = parsePath(
    '-0.7,-0.7 0.1,-0.8 0.9,-0.5 -0.3,-0.1 0.45,0.15 -0.8,0.6 0,0.8 -0.6,1.4',
  );
  positions.forEach((position, index) => {
    const piece = {
      ...createChildFrame(frame, position, 0.16),
      angleDeg: sketch.random.nextFloat([0, 180]),
    };
    sketch.addLine(piece, createSpline('-1,0 0,-0.4 1,0'), {
      tool: 'marker',
      colour: colours[index % colours.length],
      size: 18,
    });
  });
}

export function addStars(sketch, frame) {
  for (const [x, y, scale] of parsePath('-0.4,-0.4,0.46 0.65,0,0.3 -0.35,0.9,0.32')) {
    const star = {
      ...createChildFrame(frame, [x, y], scale),
      angleDeg: sketch.random.nextDeviation(30),
    };
    sketch.addOutlinedFill(star, createStar(), { colour: COLOURS.yellow, size: 12 });
  }
}

export function addMoon(sketch, frame) {
  addWashPatch(sketch, frame, COLOURS.blue);
  sketch.addOutlinedFill(frame, createEllipse(0.62), { colour: COLOURS.yellow });
  for (const [x, y, scale] of parsePath('-0.2,-0.2,0.13 0.24,0.05,0.09 -0.05,0.3,0.07')) {
    sketch.addDot(createChildFrame(frame, [x, y], scale), { colour: COLOURS.orange, opacity: 0.6 });
  }
}

export function addPlanet(sketch, frame, colour) {
  addWashPatch(sketch, frame, COLOURS.purple);
  sketch.addOutlinedFill(frame, createEllipse(0.58), { colour });
  const ring = createSpline('-0.58,-0.14 -1.02,0.06 -0.5,0.24 0.5,0.24 1.02,0.06 0.58,-0.14');
  sketch.addLine({ ...frame, angleDeg: -20 }, ring, { tool: 'fountain', size: 16 });
}

export function addSnores(sketch, frame) {
  for (const [x, y, scale] of parsePath('-0.6,0.7,0.18 0,0.2,0.25 0.6,-0.5,0.34')) {
    const letter = { ...createChildFrame(frame, [x, y], scale), side: 1, angleDeg: -10 };
    sketch.addLine(letter, parsePath('-0.8,-1 0.8,-1 -0.8,1 0.8,1'), { size: 11 });
  }
}

export function addNotes(sketch, frame) {
  for (const position of parsePath('-0.5,0.45 0.45,0')) {
    const note = { ...createChildFrame(frame, position, 0.2), side: 1, angleDeg: 8 };
    sketch.addDot(note);
    sketch.addLine(note, [[0.8, 0], ...createSpline('0.8,-4 1.6,-3.2 2.4,-2.8 2.3,-1.8')]);
  }
}

export function addBubbles(sketch, frame) {
  for (const [x, y, scale] of parsePath('0,1.7,0.17 0.45,1.1,0.24 -0.05,0.45,0.34')) {
    const bubble = createChildFrame(frame, [x, y], scale);
    sketch.addOutlinedFill(bubble, createEllipse(1), { colour: COLOURS.turquoise, opacity: 0.3 });
  }
}

export function addSeaweed(sketch, frame) {
  for (const [x, scale] of parsePath('-0.16,0.7 0,1 0.17,0.55')) {
    const frond = createSpline('0,0 0.06,-0.25 -0.05,-0.5 0.06,-0.75 0,-1');
    sketch.addLine(createChildFrame(frame, [x, 0], scale), frond, {
      tool: 'crayon',
      colour: COLOURS.green,
      size: 26,
    });
  }
}
