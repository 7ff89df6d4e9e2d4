import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { polygonContains } from 'd3-polygon';
import { createBlotNumbers } from '../../dev/createSampleSeeds';
import { generateBlot } from '../../src/blot/generateBlot';
import { PAGE_SIZE, PAPER_COLOUR } from '../../src/drawing/constants';
import { DEFAULT_BLOT_SETTINGS } from '../../src/drawing/createDrawing';
import { createBlotPath } from '../../src/rendering/blot/createBlotPath';
import { loadBlotAssets } from '../../src/rendering/blot/loadBlotAssets';
import { renderBlot } from '../../src/rendering/blot/renderBlot';
import { renderImage } from '../../src/rendering/renderImage';
import { TEST_BLOT_NUMBER } from '../support/fixtures/drawingFixtures';

const IMAGE_SIZE = { width: 500, height: 500 };
const PIXELS_PER_UNIT = IMAGE_SIZE.width / PAGE_SIZE;
const DEFAULT_PAGE = { ...DEFAULT_BLOT_SETTINGS, blotNumber: TEST_BLOT_NUMBER };
/** Pixel centres, 14 page units apart. */
const GRID_POINTS = Array.from({ length: 70 * 70 }, (_, index) => ({
  x: 11 + 14 * (index % 70),
  y: 11 + 14 * Math.floor(index / 70),
}));

/** Sorts the grid by the generator's polygons, without Skia. */
function classifyPoints(seed) {
  const polygons = generateBlot(seed).contours.map((contour) => contour.map(({ x, y }) => [x, y]));
  const isInk = ({ x, y }) =>
    polygons.filter((polygon) => polygonContains(polygon, [x, y])).length % 2 === 1;
  const getNeighbourhood = ({ x, y }, distance) =>
    [-distance, 0, distance].flatMap((offsetX) =>
      [-distance, 0, distance].map((offsetY) => ({ x: x + offsetX, y: y + offsetY })),
    );
  const inkPoints = GRID_POINTS.filter(isInk);
  return {
    interiorPoints: inkPoints.filter((point) => getNeighbourhood(point, 10).every(isInk)),
    rimPoints: inkPoints.filter((point) => !getNeighbourhood(point, 2).every(isInk)),
    paperPoints: GRID_POINTS.filter((point) => !getNeighbourhood(point, 2.5).some(isInk)),
  };
}

const { interiorPoints, rimPoints, paperPoints } = classifyPoints(TEST_BLOT_NUMBER);

/** Returns `readColours(points)`, which gives `{ r, g, b, a }` at each point in page units. */
function renderPixels(drawContent) {
  const image = renderImage(IMAGE_SIZE, (canvas) => {
    canvas.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
    drawContent(canvas);
  });
  const bytes = image.readPixels(0, 0, {
    ...IMAGE_SIZE,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  return (points) =>
    points.map(({ x, y }) => {
      const pixelIndex =
        Math.floor(y * PIXELS_PER_UNIT) * IMAGE_SIZE.width + Math.floor(x * PIXELS_PER_UNIT);
      const [r, g, b, alpha] = bytes.subarray(pixelIndex * 4, pixelIndex * 4 + 4);
      return { r, g, b, a: alpha / 255 };
    });
}

function renderBlotPixels(pageOverrides) {
  return renderPixels((canvas) => renderBlot(canvas, { ...DEFAULT_PAGE, ...pageOverrides }));
}

function renderStyledPixels(styleOverrides) {
  return renderBlotPixels({ blotStyle: { ...DEFAULT_PAGE.blotStyle, ...styleOverrides } });
}

function computeMean(colours, channel) {
  return colours.reduce((sum, colour) => sum + colour[channel], 0) / colours.length;
}

function computeMeanDifference(firstColours, secondColours) {
  const differences = firstColours.map(({ g }, index) => ({
    g: Math.abs(g - secondColours[index].g),
  }));
  return computeMean(differences, 'g');
}

beforeAll(loadBlotAssets);

describe('shape', () => {
  test('leaves the paper and the holes transparent', () => {
    const colours = renderBlotPixels()(paperPoints);

    expect(colours.filter(({ a }) => a > 0)).toEqual([]);
  });

  test('draws the blot of a random code', () => {
    const readColours = renderBlotPixels({ blotNumber: null, randomSeed: 'R-7K2Q9' });

    expect(computeMean(readColours(classifyPoints('R-7K2Q9').interiorPoints), 'a')).toBeCloseTo(
      0.85,
    );
  });

  test('rounds the corners of the polygons', () => {
    const square = [
      { x: 0, y: 0 },
      { x: 8, y: 0 },
      { x: 8, y: 8 },
      { x: 0, y: 8 },
    ];

    const path = createBlotPath([square]);

    expect(path.contains(4, 0.5)).toBe(true);
    expect(path.contains(0.5, 0.5)).toBe(false);
  });
});

describe('style', () => {
  test.each([0, 0.4, 1])('fills at opacity %d', (opacity) => {
    expect(computeMean(renderStyledPixels({ opacity })(interiorPoints), 'a')).toBeCloseTo(opacity);
  });

  test.each(['#2f4f9e', '#d9483b', '#f2b632', '#000000', '#ffffff'])(
    'averages to the ink colour %s',
    (colour) => {
      const colours = renderStyledPixels({ colour })(interiorPoints);

      const expectedColour = colord(colour).toRgb();
      const errors = ['r', 'g', 'b'].map((channel) =>
        Math.abs(computeMean(colours, channel) - expectedColour[channel]),
      );
      expect(Math.max(...errors)).toBeLessThan(16);
    },
  );

  test('draws only the edge in outline mode', () => {
    const readColours = renderStyledPixels({ mode: 'outline' });

    expect(computeMean(readColours(rimPoints), 'a')).toBeGreaterThan(0.5);
    expect(computeMean(readColours(interiorPoints), 'a')).toBeCloseTo(0);
  });

  test('fills at about a quarter of the opacity in faint mode', () => {
    const colours = renderStyledPixels({ mode: 'faint', opacity: 0.8 })(interiorPoints);

    expect(computeMean(colours, 'a')).toBeCloseTo(0.2, 1);
  });
});

describe('texture', () => {
  test('is darker at the rim than in the interior', () => {
    const readColours = renderBlotPixels();

    expect(computeMean(readColours(rimPoints), 'g')).toBeLessThan(
      computeMean(readColours(interiorPoints), 'g') - 25,
    );
  });

  test('varies in density across the interior', () => {
    const greens = renderBlotPixels()(interiorPoints).map(({ g }) => g);

    expect(Math.max(...greens) - Math.min(...greens)).toBeGreaterThan(40);
  });

  test('has grain between adjacent pixels', () => {
    const readColours = renderBlotPixels();
    const adjacentPoints = interiorPoints.map(({ x, y }) => ({ x: x + 1 / PIXELS_PER_UNIT, y }));

    expect(
      computeMeanDifference(readColours(interiorPoints), readColours(adjacentPoints)),
    ).toBeGreaterThan(2);
  });

  test.each(['#000000', '#ffffff'])(
    'gives a %s pen a mean contrast of 3 on the default ink',
    (penColour) => {
      extend([a11yPlugin]);
      const readColours = renderPixels((canvas) => {
        canvas.clear(Skia.Color(PAPER_COLOUR));
        renderBlot(canvas, DEFAULT_PAGE);
      });

      const [r, g, b] = ['r', 'g', 'b'].map((channel) =>
        computeMean(readColours(interiorPoints), channel),
      );
      expect(colord({ r, g, b }).contrast(penColour)).toBeGreaterThanOrEqual(3);
    },
  );
});

test.each([
  [{ rotationDeg: 90 }, ({ x, y }) => ({ x: PAGE_SIZE - y, y: x })],
  [{ flipH: true }, ({ x, y }) => ({ x: PAGE_SIZE - x, y })],
  [{ flipV: true }, ({ x, y }) => ({ x, y: PAGE_SIZE - y })],
  [{ flipH: true, rotationDeg: 90 }, ({ x, y }) => ({ x: PAGE_SIZE - y, y: PAGE_SIZE - x })],
])('moves the shape and its texture together for %j', (transform, transformPoint) => {
  const expectedColours = renderBlotPixels()(interiorPoints);

  const actualColours = renderBlotPixels(transform)(interiorPoints.map(transformPoint));

  expect(computeMeanDifference(actualColours, expectedColours)).toBeLessThan(0.5);
});

describe('cache', () => {
  function evictCachedBlots() {
    renderImage({ width: 1, height: 1 }, (canvas) => {
      createBlotNumbers(10).forEach((blotNumber) =>
        renderBlot(canvas, { ...DEFAULT_PAGE, blotNumber }),
      );
    }).dispose();
  }

  test('renders the same pixels after an eviction', () => {
    const expectedColours = renderBlotPixels()(GRID_POINTS);

    evictCachedBlots();

    expect(renderBlotPixels()(GRID_POINTS)).toEqual(expectedColours);
  });

  test('keeps a recorded picture drawable after an eviction', () => {
    const recorder = Skia.PictureRecorder();
    renderBlot(recorder.beginRecording(Skia.XYWHRect(0, 0, PAGE_SIZE, PAGE_SIZE)), DEFAULT_PAGE);
    const picture = recorder.finishRecordingAsPicture();

    evictCachedBlots();

    const readColours = renderPixels((canvas) => canvas.drawPicture(picture));
    expect(readColours(GRID_POINTS)).toEqual(renderBlotPixels()(GRID_POINTS));
  });
});
