/** The timing of a replay. */
import * as fc from 'fast-check';
import { createReplayTimeline, getReplayPosition } from '../../src/sharing/replayTimeline';

const createTimedStroke = (timesMs) => ({ points: timesMs.map((t) => ({ t })) });
const strokesArbitrary = fc.array(fc.array(fc.nat(), { minLength: 1 }).map(createTimedStroke), {
  minLength: 1,
  maxLength: 200,
  size: 'max',
});

function assertForAnyStrokes(assertTimeline) {
  const property = fc.property(strokesArbitrary, (strokes) => {
    assertTimeline(createReplayTimeline(strokes), strokes);
  });
  fc.assert(property, { seed: 1 });
}

test('starts on the bare blot', () => {
  assertForAnyStrokes((timeline) => {
    expect(getReplayPosition(timeline, 0)).toEqual({ strokeCount: 0, pointCount: 0 });
  });
});

test('ends with every stroke complete', () => {
  assertForAnyStrokes((timeline, strokes) => {
    expect(getReplayPosition(timeline, timeline.durationMs).strokeCount).toBe(strokes.length);
  });
});

test('lasts less than 10 s', () => {
  assertForAnyStrokes((timeline) => expect(timeline.durationMs).toBeLessThan(10_000));
});

test('plays a short drawing at its recorded speed', () => {
  const timeline = createReplayTimeline([
    createTimedStroke([0]),
    createTimedStroke([0, 50, 100, 150]),
  ]);
  const [strokeStartMs] = timeline.pointTimesMs[1];
  expect(getReplayPosition(timeline, strokeStartMs + 75)).toEqual({
    strokeCount: 1,
    pointCount: 2,
  });
});

test('skips a long pause in the middle of a stroke', () => {
  expect(createReplayTimeline([createTimedStroke([0, 16, 60_000])]).durationMs).toBeLessThan(1000);
});
