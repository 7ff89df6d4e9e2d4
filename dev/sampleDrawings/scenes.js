/** The kinds of sample drawing. `headingDeg` is where the head points, clockwise from up. */
import { colord } from 'colord';
import { PAGE_SIZE } from '../../src/drawing/constants';
import * as body from './bodyParts';
import { COLOURS } from './createSketch';
import * as face from './faceParts';
import * as scenery from './sceneryParts';
import { createChildFrame } from './sketchGeometry';

// In page units.
const PROP_RADIUS = 100;
const ARM_REACH = 85;
const HAND_MARGIN = 70;

function createPropFrame(corner, radius = PROP_RADIUS) {
  return { ...corner, radius, side: corner.x < PAGE_SIZE / 2 ? 1 : -1 };
}

function getHandPosition({ shoulder, side }) {
  const x = Math.min(Math.max(shoulder.x + side * ARM_REACH, HAND_MARGIN), PAGE_SIZE - HAND_MARGIN);
  return { x, y: shoulder.y - ARM_REACH };
}

function addMeadow(sketch, groundY) {
  scenery.addGround(sketch, groundY, COLOURS.green);
  for (const x of [150, 850]) scenery.addGrass(sketch, { x, y: groundY, radius: 60 });
}

function addPartyScene(sketch, creature, { accent, secondAccent }) {
  const hand = getHandPosition(creature);
  addMeadow(sketch, creature.groundY);
  body.addLegsWithShoes(sketch, creature, secondAccent);
  body.addPartyHat(sketch, { ...creature.headTop, angleDeg: -8 * creature.side }, accent);
  face.addEyes(sketch, creature.face, [0.3 * creature.side, -0.25]);
  face.addOpenSmile(sketch, creature.face);
  body.addBowTie(sketch, creature.face, accent);
  scenery.addBalloon(sketch, { ...creature.nearCorner, radius: 92 }, hand, secondAccent);
  body.addArm(sketch, creature.shoulder, hand);
  scenery.addConfetti(sketch, createPropFrame(creature.farCorner));
}

function addSeaScene(sketch, creature) {
  scenery.addWash(sketch, 60, COLOURS.turquoise);
  scenery.addWash(sketch, 925, COLOURS.yellow);
  scenery.addSeaweed(sketch, { x: 110, y: 940, radius: 250 });
  scenery.addSeaweed(sketch, { x: 890, y: 940, radius: 200 });
  face.addCheeks(sketch, creature.face);
  face.addEyes(sketch, creature.face, [0.35, 0]);
  face.addRoundMouth(sketch, creature.face);
  scenery.addBubbles(sketch, { x: 850, y: 150, radius: PROP_RADIUS });
}

function addRoyalScene(sketch, creature, { secondAccent }) {
  addMeadow(sketch, creature.groundY);
  scenery.addSun(sketch, createPropFrame(creature.nearCorner));
  scenery.addCloud(sketch, createPropFrame(creature.farCorner, 85), COLOURS.turquoise);
  body.addLegsWithBoots(sketch, creature, secondAccent);
  body.addCrown(sketch, { ...creature.headTop, angleDeg: 6 * creature.side });
  face.addEyes(sketch, creature.face, [-0.3 * creature.side, 0.1]);
  face.addMoustache(sketch, creature.face);
}

function addBirdScene(sketch, creature, { secondAccent }) {
  const beak = { ...createChildFrame(creature.head, [0.85, 0], 1), radius: PROP_RADIUS };
  addMeadow(sketch, creature.groundY);
  scenery.addSun(sketch, createPropFrame({ x: 140, y: 140 }));
  body.addLegsWithToes(sketch, creature);
  body.addCrest(sketch, creature.headTop, secondAccent);
  face.addBeak(sketch, beak);
  face.addEye(sketch, createChildFrame(creature.face, [0.05, -0.15], 0.5), [0.3, -0.1]);
  scenery.addNotes(sketch, { x: 860, y: 120, radius: PROP_RADIUS });
}

function addSpaceScene(sketch, creature, { accent, secondAccent }) {
  scenery.addGround(sketch, creature.groundY, COLOURS.purple);
  scenery.addPlanet(sketch, createPropFrame(creature.nearCorner), secondAccent);
  scenery.addStars(sketch, createPropFrame(creature.farCorner));
  body.addLegsWithBoots(sketch, creature, COLOURS.white);
  body.addAntennae(sketch, creature.headTop, accent);
  face.addEye(sketch, createChildFrame(creature.face, [0, -0.4], 0.56), [0.2 * creature.side, 0]);
  face.addToothyGrin(sketch, creature.face);
  body.addArm(sketch, creature.shoulder, getHandPosition(creature));
}

function addRainScene(sketch, creature, { accent, secondAccent }) {
  const hand = getHandPosition(creature);
  const cloud = createPropFrame(creature.farCorner, 90);
  const umbrella = { x: creature.nearCorner.x - creature.side * 70, y: 185, radius: 165 };
  scenery.addGround(sketch, creature.groundY, COLOURS.turquoise);
  scenery.addCloud(sketch, cloud, COLOURS.blue);
  scenery.addRain(sketch, cloud);
  body.addLegsWithBoots(sketch, creature, accent);
  scenery.addUmbrella(sketch, umbrella, hand, secondAccent);
  body.addArm(sketch, creature.shoulder, hand);
  face.addCheeks(sketch, creature.face);
  face.addEyes(sketch, creature.face, [-0.3 * creature.side, -0.3]);
  face.addSmile(sketch, creature.face);
}

function addGardenScene(sketch, creature, { ink, secondAccent }) {
  scenery.addGround(sketch, creature.groundY, COLOURS.green);
  scenery.addCloud(sketch, createPropFrame(creature.nearCorner, 90), COLOURS.turquoise);
  scenery.addFlower(sketch, { x: 105, y: creature.groundY, radius: 140 }, COLOURS.pink);
  scenery.addFlower(sketch, { x: 900, y: creature.groundY, radius: 115 }, secondAccent);
  body.addLegsWithShoes(sketch, creature, COLOURS.white);
  body.addEars(sketch, creature.headTop, ink);
  face.addEyes(sketch, creature.face, [0, 0.15]);
  face.addMuzzle(sketch, creature.face);
}

function addNightScene(sketch, creature, { ink, secondAccent }) {
  scenery.addGround(sketch, creature.groundY, COLOURS.blue);
  scenery.addMoon(sketch, createPropFrame(creature.nearCorner));
  scenery.addSnores(sketch, { ...createPropFrame(creature.farCorner), side: -creature.side });
  body.addLegsWithShoes(sketch, creature, COLOURS.pink);
  body.addNightcap(sketch, creature.headTop, secondAccent);
  face.addCheeks(sketch, creature.face);
  face.addSleepyEyes(sketch, creature.face, colord(ink).lighten(0.3).toHex());
  face.addRoundMouth(sketch, creature.face);
}

export const SCENES = [
  {
    addScene: addSpaceScene,
    headingDeg: 0,
    titles: ['Just visiting', 'One small step', 'Hello, Earth'],
  },
  {
    addScene: addSeaScene,
    headingDeg: 90,
    titles: ['Deep thinker', 'Something fishy', 'Low tide'],
  },
  {
    addScene: addRoyalScene,
    headingDeg: 0,
    titles: ['His Inkiness', 'King for a day', 'The royal stroll'],
  },
  {
    addScene: addBirdScene,
    headingDeg: 40,
    titles: ['Dawn chorus', 'The early bird', 'One more song'],
  },
  {
    addScene: addPartyScene,
    headingDeg: 0,
    titles: ['Late for the party', 'Birthday best', 'Is there cake?'],
  },
  {
    addScene: addGardenScene,
    headingDeg: 0,
    titles: ['All ears', 'Who ate the tulips?', 'Spring at last'],
  },
  {
    addScene: addRainScene,
    headingDeg: 0,
    titles: ['New wellies', 'Chance of showers', 'Puddle hunter'],
  },
  {
    addScene: addNightScene,
    headingDeg: 0,
    titles: ['Sleepwalker', 'Five more minutes', 'Past bedtime'],
  },
];
