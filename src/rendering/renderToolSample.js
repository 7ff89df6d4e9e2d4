/** Renders the sample stroke that previews a tool's size, colour and opacity. */
import { interpolate } from '../drawing/interpolation';
import { renderStrokes } from './renderStrokes';

const POINT_COUNT = 25;
const DURATION_MS = 600;
const END_PRESSURE = 0.3;
const PEAK_PRESSURE = 0.75;
/** Room kept around the line, in stroke sizes, unless that leaves less than half of the width. */
const MARGIN_PER_SIZE = 0.8;
const MIN_MARGIN_RATIO = 0.06;
const MAX_AMPLITUDE_RATIO = 0.26;
const ERASED_BAND_COLOUR = '#b9b2a6';
const ERASED_BAND_HEIGHT_RATIO = 0.8;

function createWavePoints(width, height, size) {
  const margin = size * MARGIN_PER_SIZE;
  const marginX = Math.min(margin + width * MIN_MARGIN_RATIO, width / 4);
  const amplitude = Math.max(0, Math.min(height * MAX_AMPLITUDE_RATIO, height / 2 - margin));
  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const fraction = index / (POINT_COUNT - 1);
    return {
      x: interpolate(marginX, width - marginX, fraction),
      y: height / 2 - amplitude * Math.sin(fraction * 2 * Math.PI),
      pressure: interpolate(END_PRESSURE, PEAK_PRESSURE, Math.sin(fraction * Math.PI)),
      tilt: 0,
      t: fraction * DURATION_MS,
    };
  });
}

/** An eraser shows only against something to erase. */
function createErasedBand(width, height) {
  const points = [height / 2, width - height / 2].map((x) => ({
    x,
    y: height / 2,
    pressure: 1,
    tilt: 0,
    t: 0,
  }));
  const size = height * ERASED_BAND_HEIGHT_RATIO;
  return { tool: 'monoline', colour: ERASED_BAND_COLOUR, size, opacity: 1, points };
}

/** Returns a transparent image of `width` by `height` pixels, which the caller disposes. */
export function renderToolSample({ width, height, pixelsPerUnit = 1, ...style }) {
  const unitWidth = width / pixelsPerUnit;
  const unitHeight = height / pixelsPerUnit;
  const stroke = { ...style, points: createWavePoints(unitWidth, unitHeight, style.size) };
  const strokes =
    style.tool === 'eraser' ? [createErasedBand(unitWidth, unitHeight), stroke] : [stroke];
  return renderStrokes(strokes, {
    width: Math.round(width),
    height: Math.round(height),
    pixelsPerUnit,
  });
}
