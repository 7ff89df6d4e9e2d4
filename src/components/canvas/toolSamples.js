/** Each tool's sample stroke. dev/scripts/writeToolSamples.js draws them with the real brushes. */
import crayon from '../../../assets/tools/crayon.png';
import eraser from '../../../assets/tools/eraser.png';
import fountain from '../../../assets/tools/fountain.png';
import marker from '../../../assets/tools/marker.png';
import monoline from '../../../assets/tools/monoline.png';
import pen from '../../../assets/tools/pen.png';
import pencil from '../../../assets/tools/pencil.png';
import watercolour from '../../../assets/tools/watercolour.png';

export const TOOL_SAMPLES = {
  pen,
  pencil,
  marker,
  monoline,
  fountain,
  watercolour,
  crayon,
  eraser,
};
