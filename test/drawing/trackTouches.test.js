import * as fc from 'fast-check';
import { IDLE_TOUCH_STATE, trackTouches } from '../../src/drawing/trackTouches';

/** Each event is `[timeMs, type, pointerId, x]`, on the line y = 0. */
function collectActions(events) {
  let state = IDLE_TOUCH_STATE;
  return events.flatMap(([timeMs, type, id, x]) => {
    const touch = id === undefined ? undefined : { id, x, y: 0 };
    const result = trackTouches(state, { type, touch, timeMs });
    state = result.state;
    return result.action ?? [];
  });
}

function collectActionNames(events) {
  return collectActions(events).map((action) => action.phase ?? action.type);
}

test('discards the drag when a second finger lands 40 ms after a moving first one', () => {
  const names = collectActionNames([
    [0, 'down', 0, 100],
    [20, 'move', 0, 70],
    [40, 'down', 1, 200],
    [60, 'move', 1, 260],
    [80, 'up', 0, 70],
    [90, 'up', 1, 260],
  ]);

  expect(names).toEqual(['start', 'move', 'discard', 'pinch', 'pinchEnd']);
});

test('ignores a second touch during an established drag', () => {
  const names = collectActionNames([
    [0, 'down', 0, 0],
    [300, 'move', 0, 100],
    [400, 'down', 1, 200],
    [420, 'move', 1, 260],
    [440, 'up', 1, 260],
    [500, 'up', 0, 150],
  ]);

  expect(names).toEqual(['start', 'move', 'end']);
});

test('starts a pinch from a finger that has rested without moving', () => {
  const names = collectActionNames([
    [0, 'down', 0, 100],
    [900, 'down', 1, 200],
    [920, 'move', 1, 260],
  ]);

  expect(names).toEqual(['start', 'discard', 'pinch']);
});

test('measures a pinch from where both fingers were when the second landed', () => {
  const actions = collectActions([
    [0, 'down', 0, 80],
    [10, 'move', 0, 100],
    [20, 'down', 1, 200],
    [40, 'move', 1, 400],
  ]);

  expect(actions.at(-1)).toEqual({
    type: 'pinch',
    startFocus: { x: 150, y: 0 },
    focus: { x: 250, y: 0 },
    scale: 3,
  });
});

test('does not draw with the finger that remains after a pinch', () => {
  const names = collectActionNames([
    [0, 'down', 0, 100],
    [0, 'down', 1, 200],
    [20, 'move', 1, 300],
    [40, 'up', 1, 300],
    [60, 'move', 0, 20],
    [80, 'up', 0, 20],
  ]);

  expect(names.at(-1)).toBe('pinchEnd');
});

test('reports a two-finger tap although a finger slips a little', () => {
  const actions = collectActions([
    [0, 'down', 0, 100],
    [30, 'down', 1, 200],
    [60, 'move', 1, 205],
    [120, 'up', 0, 100],
    [140, 'up', 1, 205],
  ]);

  expect(actions.at(-1)).toEqual({ type: 'tap', pointerCount: 2 });
});

test('reports no tap for two fingers that rest', () => {
  const names = collectActionNames([
    [0, 'down', 0, 100],
    [30, 'down', 1, 200],
    [900, 'up', 0, 100],
    [900, 'up', 1, 200],
  ]);

  expect(names).toEqual(['start', 'discard']);
});

test('reports no tap for a palm that overlaps a stylus contact', () => {
  const names = collectActionNames([
    [0, 'down', 0, 100],
    [10, 'down', 1, 130],
    [50, 'stylusDown'],
    [100, 'stylusUp'],
    [150, 'up', 0, 100],
    [150, 'up', 1, 130],
  ]);

  expect(names).toEqual(['start', 'discard']);
});

test('pinches with the other hand while the palm still rests', () => {
  const names = collectActionNames([
    [0, 'stylusDown'],
    [10, 'down', 0, 600],
    [100, 'stylusUp'],
    [500, 'down', 1, 100],
    [510, 'down', 2, 200],
    [530, 'move', 2, 300],
  ]);

  expect(names.at(-1)).toBe('pinch');
});

test('closes every drag and pinch that it opens, for any order of events', () => {
  const touchEvent = fc.tuple(fc.constantFrom('down', 'move', 'up'), fc.nat(2), fc.nat(40));
  const otherEvent = fc.tuple(fc.constantFrom('cancel', 'stylusDown', 'stylusUp'));
  const anyEvent = fc.oneof(
    { arbitrary: touchEvent, weight: 9 },
    { arbitrary: otherEvent, weight: 1 },
  );
  const closedSequence = /^(start,(move,)*(end|cancel|discard),|(pinch,)+pinchEnd,|tap,)*$/;

  fc.assert(
    fc.property(fc.array(anyEvent, { minLength: 20, maxLength: 40 }), (events) => {
      const timedEvents = [...events, ['cancel']].map((event, index) => [index * 60, ...event]);
      const names = collectActionNames(timedEvents);
      expect(names.map((name) => `${name},`).join('')).toMatch(closedSequence);
    }),
    { seed: 1, numRuns: 500 },
  );
});
