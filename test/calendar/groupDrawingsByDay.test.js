/** Which of a day's drawings its cell shows. */
import { groupDrawingsByDay } from '../../src/calendar/groupDrawingsByDay';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';

const OWN_BLOT = { blotNumber: 372 };
const PAST_BLOT = { blotNumber: 100 };
const RANDOM_BLOT = { randomSeed: 'R-7K2Q9' };

test('keeps each drawing under its dayKey', () => {
  const drawings = ['2027-01-07', '2027-01-05'].map((dayKey) => createDrawingFixture({ dayKey }));

  expect([...groupDrawingsByDay(drawings)]).toEqual([
    ['2027-01-07', [drawings[0]]],
    ['2027-01-05', [drawings[1]]],
  ]);
});

test.each([
  ["the day's own blot", [{ blot: RANDOM_BLOT }, { blot: OWN_BLOT }], [1, 0]],
  [
    'the latest drawing when none is of its own blot',
    [{ blot: RANDOM_BLOT }, { blot: PAST_BLOT }],
    [0, 1],
  ],
  [
    'the original of a conflict copy',
    [{ blot: PAST_BLOT, syncState: 'conflict' }, { blot: PAST_BLOT }],
    [1, 0],
  ],
])('puts first %s', (_, drawingOptions, expectedOrder) => {
  const drawings = drawingOptions.map(createDrawingFixture);

  const dayDrawings = groupDrawingsByDay(drawings).get('2027-01-07');

  expect(dayDrawings.map((drawing) => drawings.indexOf(drawing))).toEqual(expectedOrder);
});
