/** Builds a finished drawing of a creature, fitted to the ink of a daily blot. */
import { generateBlot } from '../../src/blot/generateBlot';
import { LAUNCH_DAY_KEY } from '../../src/blot/getBlotNumber';
import { createRandom } from '../../src/blot/random/createRandom';
import { addDays, getDayStart } from '../../src/calendar/dayKeys';
import { createDrawing } from '../../src/drawing/createDrawing';
import { COLOURS, createSketch } from './createSketch';
import { fitCreature } from './fitCreature';
import { SCENES } from './scenes';

// Nine schemes and eight scenes give 72 days without a repeated pair.
const COLOUR_SCHEMES = [
  { ink: COLOURS.green, accent: COLOURS.yellow, secondAccent: COLOURS.red },
  { ink: COLOURS.red, accent: COLOURS.yellow, secondAccent: COLOURS.turquoise },
  { ink: '#1f8a99', accent: COLOURS.yellow, secondAccent: COLOURS.red },
  { ink: COLOURS.blue, accent: COLOURS.yellow, secondAccent: COLOURS.red },
  { ink: COLOURS.orange, accent: COLOURS.turquoise, secondAccent: COLOURS.purple },
  { ink: COLOURS.purple, accent: COLOURS.yellow, secondAccent: COLOURS.orange },
  { ink: '#d69a1e', accent: COLOURS.red, secondAccent: COLOURS.turquoise },
  { ink: COLOURS.blue, accent: COLOURS.pink, secondAccent: COLOURS.orange },
  { ink: '#c94f86', accent: COLOURS.yellow, secondAccent: COLOURS.turquoise },
];

/** The drawing is dated on the blot's own day, and depends only on `id` and `blotNumber`. */
export function createSampleDrawing({ id, blotNumber }) {
  const scene = SCENES[blotNumber % SCENES.length];
  const colourScheme = COLOUR_SCHEMES[blotNumber % COLOUR_SCHEMES.length];
  const creature = fitCreature(generateBlot(blotNumber).contours, scene.headingDeg);
  const sketch = createSketch(createRandom(`sample:${blotNumber}`));
  scene.addScene(sketch, creature, colourScheme);

  const creationDate = getDayStart(addDays(LAUNCH_DAY_KEY, blotNumber - 1));
  const drawing = createDrawing({ id, blot: { blotNumber }, creationDate });
  return {
    ...drawing,
    title: scene.titles[blotNumber % scene.titles.length],
    rotationDeg: creature.rotationDeg,
    blotStyle: { ...drawing.blotStyle, colour: colourScheme.ink },
    strokes: sketch.strokes,
    revisionIds: [id],
  };
}
