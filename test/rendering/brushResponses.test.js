import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import {
  countMarkedPixels,
  createStroke,
  getMaxDifference,
  getMeanAlpha,
  renderBitmap,
} from '../support/rendering/strokePixels';

const SLOW = { intervalMs: 2000 };
const FAST = { intervalMs: 30 };

function renderLine(options) {
  return renderBitmap([
    createStroke({
      positions: [
        [10, 100],
        [100, 100],
        [190, 100],
      ],
      ...SLOW,
      ...options,
    }),
  ]);
}

const measureWidth = (options, x = 100) =>
  countMarkedPixels(renderLine(options), { x, y: 0, width: 1, height: 200 });
const measureAlpha = (options) =>
  getMeanAlpha(renderLine(options), { x: 60, y: 99, width: 80, height: 2 });

beforeAll(loadRenderingAssets);

test.each(['pen', 'fountain', 'watercolour'])('widens %s with pressure', (tool) => {
  expect(measureWidth({ tool, pressure: 1 })).toBeGreaterThan(
    1.8 * measureWidth({ tool, pressure: 0.1 }),
  );
});

test.each(['pencil', 'crayon', 'marker'])('darkens %s with pressure', (tool) => {
  expect(measureAlpha({ tool, pressure: 1 })).toBeGreaterThan(
    measureAlpha({ tool, pressure: 0.1 }) + 10,
  );
});

test.each(['pencil', 'crayon', 'marker', 'watercolour'])('widens %s with tilt', (tool) => {
  expect(measureWidth({ tool, tilt: 70 })).toBeGreaterThan(1.3 * measureWidth({ tool, tilt: 0 }));
});

test.each(['pencil', 'crayon'])('lightens %s with tilt', (tool) => {
  expect(measureAlpha({ tool, tilt: 70 })).toBeLessThan(0.8 * measureAlpha({ tool, tilt: 0 }));
});

test('does not shade with a pencil at the tilt of a writing grip', () => {
  expect(
    getMaxDifference(renderLine({ tool: 'pencil', tilt: 35 }), renderLine({ tool: 'pencil' })),
  ).toBe(0);
});

test.each(['pencil', 'crayon', 'marker', 'fountain', 'watercolour'])(
  'lightens %s with speed',
  (tool) => {
    expect(measureAlpha({ tool, ...FAST })).toBeLessThan(measureAlpha({ tool, ...SLOW }) - 5);
  },
);

test('thins the pen with speed', () => {
  expect(measureWidth({ tool: 'pen', size: 20, ...FAST })).toBeLessThan(
    measureWidth({ tool: 'pen', size: 20 }),
  );
});

test.each([12, 187])('tapers the pen at its end near x = %i', (x) => {
  expect(measureWidth({ tool: 'pen' }, x)).toBeLessThan(0.5 * measureWidth({ tool: 'pen' }));
});

test('draws a hairline along the fountain nib and a broad line across it', () => {
  const alongWidth = measureWidth({
    tool: 'fountain',
    positions: [
      [30, 165],
      [170, 35],
    ],
  });
  const acrossWidth = measureWidth({
    tool: 'fountain',
    positions: [
      [30, 35],
      [170, 165],
    ],
  });

  expect(acrossWidth).toBeGreaterThan(3 * alongWidth);
});

test('draws the same monoline whatever the pressure, tilt and speed', () => {
  const variedLine = renderLine({ tool: 'monoline', pressure: 0.1, tilt: 70, ...FAST });

  expect(getMaxDifference(variedLine, renderLine({ tool: 'monoline' }))).toBe(0);
});
