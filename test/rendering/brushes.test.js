import * as fc from 'fast-check';
import { TOOLS } from '../../src/drawing/tools';
import { loadRenderingAssets } from '../../src/rendering/loadRenderingAssets';
import { getColour } from '../support/rendering/bitmaps';
import {
  countMarkedPixels,
  createStroke,
  getAlphas,
  getMaxDifference,
  getMeanAlpha,
  MARKING_TOOLS,
  renderBitmap,
} from '../support/rendering/strokePixels';

const HORIZONTAL = [
  [20, 100],
  [180, 100],
];
const VERTICAL = [
  [100, 20],
  [100, 180],
];
const CENTRE = { x: 98, y: 98, width: 4, height: 4 };

const getColumn = (x) => ({ x, y: 90, width: 1, height: 20 });
const createRange = (start, end, step = 1) =>
  Array.from({ length: (end - start) / step }, (_, index) => start + index * step);

beforeAll(loadRenderingAssets);

describe.each(MARKING_TOOLS)('%s', (tool) => {
  test.each([1, 12, 80])('draws a dot for one tap at size %i', (size) => {
    const bitmap = renderBitmap([createStroke({ tool, size, positions: [[100, 100]] })]);

    const reach = size + 1;
    const dotRect = { x: 100 - reach, y: 100 - reach, width: 2 * reach, height: 2 * reach };
    expect(countMarkedPixels(bitmap, CENTRE)).toBeGreaterThan(0);
    expect(countMarkedPixels(bitmap, dotRect)).toBe(countMarkedPixels(bitmap));
  });

  test.each([
    ['a flick of two samples', 20, 180],
    ['a stroke 3 px long', 100, 103],
  ])('draws %s from end to end', (name, startX, endX) => {
    const bitmap = renderBitmap([
      createStroke({
        tool,
        size: 3,
        positions: [
          [startX, 100],
          [endX, 100],
        ],
      }),
    ]);

    const blankColumns = createRange(startX, endX).filter(
      (x) => countMarkedPixels(bitmap, getColumn(x)) === 0,
    );
    expect(blankColumns).toEqual([]);
  });

  test('is no darker where a half-opaque stroke crosses itself', () => {
    const style = { tool, opacity: 0.5, intervalMs: 10_000 };
    const positions = [
      [-200, 100],
      ...HORIZONTAL,
      [400, 100],
      [100, -200],
      ...VERTICAL,
      [100, 400],
    ];

    const crossingAlpha = getMeanAlpha(
      renderBitmap([createStroke({ ...style, positions })]),
      CENTRE,
    );

    const lineAlpha = getMeanAlpha(
      renderBitmap([createStroke({ ...style, positions: HORIZONTAL })]),
      CENTRE,
    );
    expect(Math.abs(crossingAlpha - lineAlpha)).toBeLessThanOrEqual(1);
  });

  test('leaves no beads at the samples of a half-opaque stroke', () => {
    const style = { tool, opacity: 0.5, intervalMs: 10_000 };
    const denseStroke = createStroke({
      ...style,
      positions: createRange(-100, 305, 5).map((x) => [x, 100.3]),
    });
    const sparseStroke = createStroke({
      ...style,
      positions: [
        [-100, 100.3],
        [300, 100.3],
      ],
    });

    expect(
      getMaxDifference(renderBitmap([denseStroke]), renderBitmap([sparseStroke])),
    ).toBeLessThanOrEqual(1);
  });

  test('darkens where a second half-opaque stroke crosses the first', () => {
    const [first, second] = [HORIZONTAL, VERTICAL].map((positions) =>
      createStroke({ tool, opacity: 0.5, positions }),
    );

    const crossingAlpha = getMeanAlpha(renderBitmap([first, second]), CENTRE);

    expect(crossingAlpha).toBeGreaterThan(1.3 * getMeanAlpha(renderBitmap([first]), CENTRE));
  });

  test('draws nothing at opacity 0', () => {
    expect(
      getMeanAlpha(renderBitmap([createStroke({ tool, opacity: 0, positions: HORIZONTAL })])),
    ).toBe(0);
  });

  test('draws repeated points as one dot', () => {
    const [dot, repeatedDot] = [1, 25].map((pointCount) =>
      renderBitmap([createStroke({ tool, positions: Array(pointCount).fill([100, 100]) })]),
    );

    expect(getMeanAlpha(repeatedDot) / getMeanAlpha(dot)).toBeCloseTo(1, 1);
  });
});

test('erases a dot for one tap', () => {
  const line = createStroke({ tool: 'monoline', positions: HORIZONTAL });

  const bitmap = renderBitmap([
    line,
    createStroke({ tool: 'eraser', size: 20, positions: [[100, 100]] }),
  ]);

  expect(countMarkedPixels(bitmap, { x: 50, y: 100, width: 100, height: 1 })).toBeCloseTo(80, -1);
  expect(getMeanAlpha(bitmap, CENTRE)).toBe(0);
});

test.each(['watercolour', 'marker'])('keeps a black line black under %s', (tool) => {
  const line = createStroke({ tool: 'monoline', colour: '#000000', positions: HORIZONTAL });

  const bitmap = renderBitmap([
    line,
    createStroke({ tool, colour: '#f7c81e', positions: VERTICAL }),
  ]);

  expect(getColour(bitmap, { x: 100, y: 100 })).toBe('#000000');
});

test('draws each tool differently', () => {
  const marks = TOOLS.map((tool) =>
    getAlphas(renderBitmap([createStroke({ tool, size: 20, positions: HORIZONTAL })])).join(),
  );

  expect(new Set(marks).size).toBe(TOOLS.length);
});

test.each([1, 2, 8, 80])('draws a monoline of size %i that wide', (size) => {
  const bitmap = renderBitmap([
    createStroke({
      tool: 'monoline',
      size,
      positions: [
        [20, 100.3],
        [180, 100.3],
      ],
    }),
  ]);

  const coveredFraction = getMeanAlpha(bitmap, { x: 100, y: 0, width: 1, height: 200 }) / 255;
  expect(coveredFraction * 200).toBeCloseTo(size, 1);
});

test('leaves no hole around any point of a wide, jagged stroke', () => {
  const coordinate = fc.integer({ min: 70, max: 130 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(coordinate, coordinate), { minLength: 1, maxLength: 25, size: 'max' }),
      (positions) => {
        const bitmap = renderBitmap([createStroke({ tool: 'monoline', size: 80, positions })]);

        // The square fits inside the nib's circle.
        const alphas = positions.map(([x, y]) =>
          getMeanAlpha(bitmap, { x: x - 27, y: y - 27, width: 54, height: 54 }),
        );
        expect(Math.min(...alphas)).toBe(255);
      },
    ),
    { numRuns: 30, seed: 1 },
  );
});
