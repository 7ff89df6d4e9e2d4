/** A stylus service for hosts without the native module: Expo Go, the browser and tests. */
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { toStylusSample } from '../src/drawing/toStylusSample';

/** Pan gives pressure and tilt, but unlike the native view it misses a stylus after a palm. */
function createStylusGesture({ stylusId, stylusData, onInput }) {
  function emitInput(phase, reading) {
    onInput({ phase, samples: [toStylusSample(reading)] });
  }

  function storeStylusData(event) {
    'worklet';
    if (event.stylusData) stylusData.set(event.stylusData);
  }

  function handleTouches(phase, event) {
    'worklet';
    const touch = event.changedTouches.find(({ id }) => id === stylusId.get());
    if (!touch) return;
    if (phase === 'end' || phase === 'cancel') stylusId.set(null);
    scheduleOnRN(emitInput, phase, { ...stylusData.get(), ...touch, timeMs: Date.now() });
  }

  return Gesture.Pan()
    .manualActivation(true)
    .onBegin(storeStylusData)
    .onUpdate(storeStylusData)
    .onTouchesDown((event) => {
      if (event.pointerType !== PointerType.STYLUS || event.numberOfTouches > 1) return;
      stylusId.set(event.changedTouches[0].id);
      handleTouches('start', event);
    })
    .onTouchesMove((event, stateManager) => {
      if (stylusId.get() !== null) stateManager.activate();
      handleTouches('move', event);
    })
    .onTouchesUp((event) => handleTouches('end', event))
    .onTouchesCancelled((event) => handleTouches('cancel', event));
}

function InputView({ onInput, ...viewProps }) {
  const stylusId = useSharedValue(null);
  const stylusData = useSharedValue({ altitudeAngle: Math.PI / 2 });
  return (
    <GestureDetector gesture={createStylusGesture({ stylusId, stylusData, onInput })}>
      <View {...viewProps} />
    </GestureDetector>
  );
}

export function createFakeStylus() {
  const listeners = new Set();
  return {
    InputView,
    addGestureListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** `gestureName` is 'doubleTap' or 'squeeze'. */
    emitGesture: (gestureName) => listeners.forEach((listener) => listener(gestureName)),
  };
}
