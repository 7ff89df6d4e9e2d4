/** Writes the tool buttons' sample strokes. Rendering all eight would delay opening the Canvas. */
import { BASE_COLOURS } from '../../src/colour/baseColours';
import { DEFAULT_TOOL_SIZES, TOOLS } from '../../src/drawing/tools';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { renderToolSample } from '../../src/rendering/renderToolSample';
import { writeOutputFile } from '../node/writeOutputFile';

const OUTPUT_DIRECTORY = 'assets/tools';
/** In pixels, one for each page unit. */
const IMAGE_SIZE = { width: 338, height: 130 };
/** Each tool has its own colour, so that it can be found at a glance. */
const COLOUR_NAMES = {
  pen: 'Black',
  pencil: 'Black',
  marker: 'Turquoise',
  monoline: 'Green',
  fountain: 'Purple',
  watercolour: 'Blue',
  crayon: 'Red',
  eraser: 'Black',
};

export async function main() {
  await loadRenderingAssets();
  for (const tool of TOOLS) {
    const colour = BASE_COLOURS.find(({ name }) => name === COLOUR_NAMES[tool]).hex;
    const size = DEFAULT_TOOL_SIZES[tool];
    const image = renderToolSample({ tool, colour, size, opacity: 1, ...IMAGE_SIZE });
    writeOutputFile(`${OUTPUT_DIRECTORY}/${tool}.png`, image.encodeToBytes());
  }
}
