import { createBlotNumbers, createSampleCodes } from '../../dev/createSampleSeeds';
import { computeMaxOverlaps, measureBlot } from '../../dev/measureBlots';
import { generateBlot } from '../../src/blot/generateBlot';

describe.each([
  ['numbers 1 to 1,000', createBlotNumbers(1000)],
  ['200 codes', createSampleCodes(200)],
])('%s', (_, seeds) => {
  let blots;

  function findSeeds(predicate) {
    return blots.filter(predicate).map(({ seed }) => seed);
  }

  beforeAll(() => {
    blots = seeds.map((seed) => {
      const { contours, family } = generateBlot(seed);
      return { seed, family, ...measureBlot(contours) };
    });
  });

  test('keep all ink within radius 480 of the page centre', () => {
    expect(findSeeds(({ radius }) => radius <= 480)).toEqual(seeds);
  });

  test('cover at least 10% of the page', () => {
    expect(findSeeds(({ coverage }) => coverage >= 0.1)).toEqual(seeds);
  });

  test('have a solidity of at most 0.8', () => {
    expect(findSeeds(({ solidity }) => solidity <= 0.8)).toEqual(seeds);
  });

  test('overlap each other by an IoU of at most 0.7', () => {
    const masks = blots.map(({ mask }) => mask);

    expect(Math.max(...computeMaxOverlaps(masks, masks.length))).toBeLessThanOrEqual(0.7);
  });

  test('include all seven families', () => {
    expect(new Set(blots.map(({ family }) => family))).toEqual(
      new Set(['pooled', 'blown', 'splashed', 'dripped', 'trailed', 'smeared', 'folded']),
    );
  });
});

test('returns the same blot whatever was generated before', () => {
  const expectedBlot = generateBlot(372);
  generateBlot('R-7K2Q9');

  expect(generateBlot(372)).toEqual(expectedBlot);
});

test('rounds coordinates to 1/16 unit', () => {
  const coordinates = generateBlot(372)
    .contours.flat()
    .flatMap(({ x, y }) => [x, y]);

  expect(coordinates.filter((coordinate) => !Number.isInteger(coordinate * 16))).toEqual([]);
});
