/** The drag that draws one stroke. createDrawingEditor describes a drag's interface. */
import { MAX_POINT_COUNT } from './constants';
import { createStrokeSampler } from './createStrokeSampler';
import { appendStroke, countPoints } from './edits';

/** `style` is `{ tool, colour, size, opacity }`. Returns null when `drawing` has no points left. */
export function createStrokeDrag(drawing, { style, pageUnitsPerDp, startDate }) {
  const maxPointCount = MAX_POINT_COUNT - countPoints(drawing);
  if (maxPointCount <= 0) return null;
  const sampler = createStrokeSampler({ style, maxPointCount, pageUnitsPerDp });
  return {
    addSample: sampler.addSample,
    isComplete: sampler.isFull,
    getPreview: () => ({ liveStroke: sampler.getStroke() }),
    getResult: () => appendStroke(drawing, sampler.finishStroke(), startDate),
  };
}
