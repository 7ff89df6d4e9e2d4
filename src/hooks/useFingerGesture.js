/** Feeds Gesture Handler's per-pointer events to the touch tracker on the UI thread. */
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { IDLE_TOUCH_STATE, trackTouches } from '../drawing/trackTouches';

/**
 * Pan is of no use here, as it reports the average of all pointers. The callbacks must stay
 * worklets: on their way to the JS thread touch events are coalesced, downs and ups included.
 */
function createFingerGesture(touchState, { onDrag, onTap, onPinch, onPinchEnd }) {
  function reduceEvent(type, touch) {
    'worklet';
    const { state, action } = trackTouches(touchState.get(), { type, touch, timeMs: Date.now() });
    touchState.set(state);
    if (action?.type === 'drag') scheduleOnRN(onDrag, action);
    else if (action?.type === 'tap') scheduleOnRN(onTap, action.pointerCount);
    else if (action?.type === 'pinch') onPinch(action);
    else if (action?.type === 'pinchEnd') onPinchEnd();
  }

  // It never activates: on Android an active gesture takes all events from the stylus view.
  const gesture = Gesture.Manual()
    .onTouchesDown((event) => {
      if (event.pointerType === PointerType.STYLUS) return;
      for (const touch of event.changedTouches) reduceEvent('down', touch);
    })
    .onTouchesMove((event) => {
      for (const touch of event.changedTouches) reduceEvent('move', touch);
    })
    .onTouchesUp((event, stateManager) => {
      for (const touch of event.changedTouches) reduceEvent('up', touch);
      if (event.numberOfTouches === 0) stateManager.fail();
    })
    .onTouchesCancelled(() => reduceEvent('cancel'))
    .onFinalize(() => reduceEvent('cancel'));

  return {
    gesture,
    setStylusDown: (isDown) => scheduleOnUI(reduceEvent, isDown ? 'stylusDown' : 'stylusUp'),
  };
}

/** Of `handlers`, `onPinch` and `onPinchEnd` are worklets; `onDrag` and `onTap` are not. */
export function useFingerGesture(handlers) {
  return createFingerGesture(useSharedValue(IDLE_TOUCH_STATE), handlers);
}
