/**
 * A reducer that classifies finger touches as a drag, a pinch or a multi-finger tap. It runs on
 * the UI thread, so every function is a worklet and is declared before the worklets that call it.
 */

/** In dp. A pointer that stays within this distance of where it landed has not moved. */
const TOUCH_SLOP = 10;
/** A second finger that lands this soon after the first belongs to the same gesture. */
const MULTI_TOUCH_WINDOW_MS = 150;
const MAX_TAP_DURATION_MS = 350;

/** `mode` is 'idle', 'drag', 'multiTouch' (not a pinch yet, or no longer), 'pinch' or 'stylus'. */
export const IDLE_TOUCH_STATE = {
  mode: 'idle',
  pointers: [],
  startTimeMs: 0,
  maxPointerCount: 0,
  hasMoved: false,
};

function getDistance(first, second) {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getMidpoint(first, second) {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function createPointer({ id, x, y }) {
  'worklet';
  return { id, x, y, start: { x, y } };
}

function createDragAction(phase, { x, y }, timeMs) {
  'worklet';
  return { type: 'drag', phase, samples: [{ x, y, timeMs }] };
}

function createPinchAction(first, second) {
  'worklet';
  return {
    type: 'pinch',
    startFocus: getMidpoint(first.start, second.start),
    focus: getMidpoint(first, second),
    scale: getDistance(first, second) / Math.max(getDistance(first.start, second.start), 1),
  };
}

function addPointer(state, touch, timeMs) {
  'worklet';
  const pointers = state.pointers.concat(touch).map(createPointer);
  if (state.mode === 'idle') {
    return {
      state: { ...state, mode: 'drag', pointers, startTimeMs: timeMs },
      action: createDragAction('start', touch, timeMs),
    };
  }
  const isDrag = state.mode === 'drag';
  const hasWindowExpired = state.hasMoved && timeMs - state.startTimeMs > MULTI_TOUCH_WINDOW_MS;
  if (state.mode === 'pinch' || (isDrag && hasWindowExpired)) return { state };

  const maxPointerCount = Math.max(state.maxPointerCount, pointers.length);
  return {
    state: { ...state, mode: 'multiTouch', pointers, maxPointerCount },
    action: isDrag ? { type: 'drag', phase: 'discard', samples: [] } : undefined,
  };
}

function movePointer(state, touch, timeMs) {
  'worklet';
  const pointers = state.pointers.map((pointer) =>
    pointer.id === touch.id ? { ...pointer, x: touch.x, y: touch.y } : pointer,
  );
  const exceedsSlop = pointers.some((pointer) => getDistance(pointer, pointer.start) > TOUCH_SLOP);
  const movedState = { ...state, pointers, hasMoved: state.hasMoved || exceedsSlop };
  if (state.mode === 'drag') {
    return { state: movedState, action: createDragAction('move', touch, timeMs) };
  }
  const isPinch = state.mode === 'pinch' || (exceedsSlop && pointers.length === 2);
  if (!isPinch) return { state: movedState };
  return {
    state: { ...movedState, mode: 'pinch' },
    action: createPinchAction(pointers[0], pointers[1]),
  };
}

function removePointer(state, touch, timeMs) {
  'worklet';
  if (state.mode === 'drag') {
    return { state: IDLE_TOUCH_STATE, action: createDragAction('end', touch, timeMs) };
  }
  const pointers = state.pointers.filter(({ id }) => id !== touch.id).map(createPointer);
  if (pointers.length > 0) {
    return {
      state: { ...state, mode: 'multiTouch', pointers },
      action: state.mode === 'pinch' ? { type: 'pinchEnd' } : undefined,
    };
  }
  const isTap = !state.hasMoved && timeMs - state.startTimeMs <= MAX_TAP_DURATION_MS;
  return {
    state: IDLE_TOUCH_STATE,
    action: isTap ? { type: 'tap', pointerCount: state.maxPointerCount } : undefined,
  };
}

function createCancelAction({ mode }) {
  'worklet';
  if (mode === 'drag') return { type: 'drag', phase: 'cancel', samples: [] };
  return mode === 'pinch' ? { type: 'pinchEnd' } : undefined;
}

/**
 * `type` is 'down', 'move' or 'up', each with a `touch` of `{ id, x, y }` in dp; or 'cancel',
 * 'stylusDown' or 'stylusUp'. Returns `{ state, action }`, where `action` may be undefined.
 * A touch that overlaps a stylus contact is a palm: it is left out of `pointers` until it lifts.
 */
export function trackTouches(state, { type, touch, timeMs }) {
  'worklet';
  if (type === 'stylusDown') {
    return { state: { ...IDLE_TOUCH_STATE, mode: 'stylus' }, action: createCancelAction(state) };
  }
  if (state.mode === 'stylus') return { state: type === 'stylusUp' ? IDLE_TOUCH_STATE : state };
  if (type === 'cancel') return { state: IDLE_TOUCH_STATE, action: createCancelAction(state) };

  const isTracked = state.pointers.some(({ id }) => id === touch?.id);
  if (type === 'down') return isTracked ? { state } : addPointer(state, touch, timeMs);
  if (!isTracked) return { state };
  return type === 'move' ? movePointer(state, touch, timeMs) : removePointer(state, touch, timeMs);
}
