/** A grid's caption and its choice of drawings. */
import { describeGrid } from '../../src/sharing/describeGrid';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';

test.each([
  ['week', '2027-01-07', '4–10 January', '2027  ·  1 day drawn'],
  ['week', '2027-03-31', '29 Mar – 4 Apr', '2027'],
  ['week', '2027-01-01', '28 Dec – 3 Jan', '2026–2027'],
  ['month', '2027-01-31', 'January', '2027  ·  2 days drawn'],
])('captions the %s of %s', (kind, dayKey, heading, detail) => {
  const summaries = [20, 7, 7].map((day) =>
    createDrawingFixture({ creationDate: new Date(2027, 0, day) }),
  );
  expect(describeGrid({ kind, dayKey }, summaries).caption).toEqual({ heading, detail });
});

test("selects the drawing of a day's own blot over a later one", () => {
  const ownDrawing = createDrawingFixture();
  const laterDrawing = createDrawingFixture({
    blot: { blotNumber: 5 },
    creationDate: new Date(2027, 0, 7, 20),
  });
  const grid = describeGrid({ kind: 'week', dayKey: '2027-01-07' }, [laterDrawing, ownDrawing]);
  expect([...grid.summariesByDay]).toEqual([['2027-01-07', ownDrawing]]);
});
