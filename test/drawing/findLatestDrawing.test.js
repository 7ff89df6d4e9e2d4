import { findLatestDrawing } from '../../src/drawing/findLatestDrawing';
import { createDrawingFixture } from '../support/fixtures/drawingFixtures';

const blot = { blotNumber: 12 };

test('returns the first listed drawing of the blot', () => {
  const otherDrawing = createDrawingFixture({ blot: { blotNumber: 13 } });
  const newerDrawing = createDrawingFixture({ blot });
  const olderDrawing = createDrawingFixture({ blot });

  expect(findLatestDrawing([otherDrawing, newerDrawing, olderDrawing], blot)).toBe(newerDrawing);
});

test('prefers an older drawing to a conflict copy', () => {
  const conflictCopy = createDrawingFixture({ blot, syncState: 'conflict' });
  const olderDrawing = createDrawingFixture({ blot });

  expect(findLatestDrawing([conflictCopy, olderDrawing], blot)).toBe(olderDrawing);
});

test('returns a conflict copy when the blot has no other drawing', () => {
  const conflictCopy = createDrawingFixture({ blot, syncState: 'conflict' });

  expect(findLatestDrawing([conflictCopy], blot)).toBe(conflictCopy);
});

test('does not match two random blots by their null blotNumber', () => {
  const drawing = createDrawingFixture({ blot: { randomSeed: 'R-7K2Q9' } });

  expect(findLatestDrawing([drawing], { randomSeed: 'R-22222', blotNumber: null })).toBeUndefined();
});
