/** The strokes of the brush sheets. Each passes through the sampler at 60 Hz, as on the Canvas. */
import { MAX_POINT_COUNT } from '../../src/drawing/constants';
import { createStrokeSampler } from '../../src/drawing/createStrokeSampler';

const { cos, PI, sin } = Math;

const SAMPLE_INTERVAL_MS = 1000 / 60;
const PAGE_UNITS_PER_DP = 1.5;
export const BLACK = '#171516';

// A gesture maps the fraction of its duration to a pointer sample. One without pressure is a finger.
const easeInOut = (fraction) => (1 - cos(fraction * PI)) / 2;
const traceWave = (fraction) => ({ x: 35 + 220 * fraction, y: 100 - 50 * sin(2 * PI * fraction) });
const traceRisingPressure = (fraction) => ({ ...traceWave(fraction), pressure: fraction });
const traceRisingTilt = (fraction) => ({
  x: 35 + 180 * fraction,
  y: 100 - 25 * sin(2 * PI * fraction),
  pressure: 0.6,
  tilt: 25 + 50 * fraction,
});
const traceLoop = (fraction) => {
  const angle = (easeInOut(fraction) - 0.5) * 2 * PI;
  return { x: 130 + 31 * angle - 80 * sin(angle), y: 100 - 58 * cos(angle) };
};
const traceFall = (fraction) => ({
  x: 35 + 160 * fraction,
  y: 45 + 115 * fraction ** 1.5,
  pressure: 0.6,
});
const traceRise = (fraction) => ({
  x: 35 + 160 * fraction,
  y: 155 - 100 * fraction ** 2,
  pressure: 0.6,
});
const traceHatching = (fraction) => {
  const swing = cos(fraction * 15 * PI);
  return {
    x: 55 + 150 * fraction - 14 * swing,
    y: 100 + 56 * swing,
    pressure: 0.85 - 0.6 * fraction,
  };
};
const traceDot = () => ({ x: 45, y: 100 });
const traceColumn = (x) => (fraction) => ({
  x: x + 8 * sin(2 * PI * fraction),
  y: 50 + 100 * fraction,
});
const traceSmallLoop = (fraction) => {
  const { x, y } = traceLoop(fraction);
  return { x: x / 4, y: y / 8, pressure: 0.3 + 0.5 * fraction };
};

function sampleGesture(style, traceGesture, durationMs, pageUnitsPerDp = PAGE_UNITS_PER_DP) {
  const sampler = createStrokeSampler({ style, maxPointCount: MAX_POINT_COUNT, pageUnitsPerDp });
  const intervalCount = Math.round(durationMs / SAMPLE_INTERVAL_MS);
  for (let index = 0; index <= intervalCount; index++) {
    sampler.addSample({
      ...traceGesture(index / intervalCount),
      timeMs: index * SAMPLE_INTERVAL_MS,
    });
  }
  return sampler.finishStroke();
}

export const SHEET_COLUMNS = [
  {
    label: 'Pressure',
    width: 310,
    getStrokes: (style) => [sampleGesture(style, traceRisingPressure, 800)],
  },
  {
    label: 'Tilt',
    width: 270,
    getStrokes: (style) => [sampleGesture(style, traceRisingTilt, 600)],
  },
  {
    label: 'Fast finger',
    width: 260,
    getStrokes: (style) => [sampleGesture(style, traceLoop, 380)],
  },
  {
    label: 'Two strokes',
    width: 230,
    getStrokes: (style, colour) => [
      sampleGesture(style, traceFall, 300),
      sampleGesture({ ...style, colour }, traceRise, 300),
    ],
  },
  {
    label: 'Hatching',
    width: 260,
    getStrokes: (style) => [sampleGesture(style, traceHatching, 2000)],
  },
  { label: 'Tap', width: 90, getStrokes: (style) => [sampleGesture(style, traceDot, 50)] },
  {
    label: 'Over the blot and a black line',
    width: 300,
    inkRect: { x: 70, y: 25, width: 110, height: 150 },
    getStrokes: (style, colour) => [
      sampleGesture({ ...style, tool: 'monoline', colour: BLACK, size: 8 }, traceColumn(210), 400),
      sampleGesture({ ...style, colour }, traceWave, 800),
    ],
  },
];

const POSITIONS_BY_SIZE = { 1: 25, 2: 55, 4: 85, 10: 120, 25: 170, 50: 245, 80: 360 };

export const DETAIL_COLUMNS = [
  {
    label: 'Sizes 1 to 80',
    width: 440,
    getStrokes: (style) =>
      Object.entries(POSITIONS_BY_SIZE).map(([size, x]) =>
        sampleGesture({ ...style, size: Number(size) }, traceColumn(x), 400),
      ),
  },
  {
    label: 'Half opacity',
    width: 270,
    getStrokes: (style) => [sampleGesture({ ...style, opacity: 0.5 }, traceLoop, 2000)],
  },
  {
    label: 'Size 4 at 8× zoom',
    width: 520,
    zoom: 8,
    getStrokes: (style) => [
      sampleGesture({ ...style, size: 4 }, traceSmallLoop, 800, PAGE_UNITS_PER_DP / 8),
    ],
  },
  {
    label: 'Default size at 8× zoom',
    width: 400,
    zoom: 8,
    getStrokes: (style) => [
      sampleGesture(
        style,
        (fraction) => ({ x: 70 * sin(PI * fraction) - 55, y: 200 * fraction - 80 }),
        300,
      ),
    ],
  },
];
