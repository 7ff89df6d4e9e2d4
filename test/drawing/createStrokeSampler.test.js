import { createStrokeSampler } from '../../src/drawing/createStrokeSampler';

const STYLE = { tool: 'pen', colour: '#171516', size: 10, opacity: 1 };

function createSampler(samples, options) {
  const sampler = createStrokeSampler({
    style: STYLE,
    maxPointCount: 1000,
    pageUnitsPerDp: 2,
    ...options,
  });
  samples.forEach((sample, index) => sampler.addSample({ timeMs: 5000 + index * 16, ...sample }));
  return sampler;
}

const samplePoints = (samples, options) => createSampler(samples, options).finishStroke().points;
const createSamples = (length, getSample) => Array.from({ length }, (_, index) => getSample(index));
const createCircle = () =>
  createSamples(120, (index) => ({
    x: 500 + 60 * Math.cos(index / 20),
    y: 500 + 60 * Math.sin(index / 20),
  }));

test('records a tap as one point in the given style', () => {
  const stroke = createSampler([
    { x: 10, y: 20 },
    { x: 10, y: 20 },
  ]).finishStroke();

  expect(stroke).toEqual({ ...STYLE, points: [{ x: 10, y: 20, pressure: 0.55, tilt: 0, t: 0 }] });
});

test.each([
  ['a flick', [100, 400, 900]],
  ['a stroke 3 px long', [100, 101, 102, 103]],
  ['a stroke that slows to rest', [100, 140, 160, 165, 166, 166.4]],
])('keeps where %s landed and lifted', (name, positionsX) => {
  const points = samplePoints(positionsX.map((x) => ({ x, y: 50 })));

  expect([points[0].x, points.at(-1).x]).toEqual([positionsX[0], positionsX.at(-1)]);
});

test('drops most samples of a straight line', () => {
  expect(samplePoints(createSamples(200, (index) => ({ x: index, y: 50 }))).length).toBeLessThan(
    10,
  );
});

test('adds no points while a stationary finger jitters', () => {
  const samples = createSamples(600, (index) => ({
    x: 100 + 0.5 * Math.sin(index * 2),
    y: 100 + 0.5 * Math.sin(index * 3),
  }));

  expect(samplePoints(samples).length).toBeLessThanOrEqual(3);
});

test('keeps the point where a line turns back on itself', () => {
  const points = samplePoints([0, 15, 30, 15, 5].map((x) => ({ x, y: 50 })));

  expect(points.map(({ x }) => x)).toContain(30);
});

test.each([
  ['pressure', 1, 0.9],
  ['tilt', 80, 70],
])('keeps a peak of %s on a straight line', (field, peakValue, minValue) => {
  const samples = createSamples(30, (index) => ({
    x: index,
    y: 50,
    pressure: 0.2,
    tilt: 10,
    ...(index >= 12 && index < 18 && { [field]: peakValue }),
  }));

  expect(Math.max(...samplePoints(samples).map((point) => point[field]))).toBeGreaterThan(minValue);
});

test('keeps the highest pressure of a stylus tap', () => {
  const points = samplePoints(
    [0.05, 0.9, 0.9, 0.9, 0].map((pressure) => ({ x: 10, y: 20, pressure })),
  );

  expect(points).toHaveLength(1);
  expect(points[0].pressure).toBeGreaterThan(0.8);
});

test('keeps more of a curve when zoomed in', () => {
  expect(samplePoints(createCircle(), { pageUnitsPerDp: 0.25 }).length).toBeGreaterThan(
    2 * samplePoints(createCircle()).length,
  );
});

test('gives a fast finger less pressure than a slow one', () => {
  const getFinalPressure = (step) =>
    samplePoints(createSamples(25, (index) => ({ x: index * step, y: 0 }))).at(-1).pressure;

  expect(getFinalPressure(40)).toBeLessThan(getFinalPressure(4) - 0.25);
});

test('ignores samples once maxPointCount is reached', () => {
  const sampler = createSampler(createCircle(), { maxPointCount: 5 });

  expect(sampler.isFull()).toBe(true);
  expect(sampler.finishStroke().points).toHaveLength(5);
});

test.each([
  [
    { x: 1.26, y: -0.01, pressure: 0.456, tilt: 12.6 },
    { x: 1.3, y: 0, pressure: 0.46, tilt: 13 },
  ],
  [
    { x: -900, y: 4000, pressure: 4.2, tilt: 120 },
    { x: -500, y: 1500, pressure: 1, tilt: 90 },
  ],
])('rounds and clamps %j', (sample, expectedPoint) => {
  expect(samplePoints([sample])).toEqual([{ ...expectedPoint, t: 0 }]);
});

test('never lets t fall when the clock is set back', () => {
  const points = samplePoints([
    { x: 0, y: 0 },
    { x: 90, y: 0 },
    { x: 90, y: 90, timeMs: 0 },
  ]);

  expect(points.map(({ t }) => t)).toEqual([0, 16, 16]);
});

test('keeps the identity of all points but the last as the stroke grows', () => {
  const sampler = createSampler(createCircle());
  const earlierPoints = sampler.getStroke().points.slice(0, -1);

  sampler.addSample({ x: 561, y: 482, timeMs: 7000 });

  const { points } = sampler.finishStroke();
  expect(earlierPoints.every((point, index) => point === points[index])).toBe(true);
});
