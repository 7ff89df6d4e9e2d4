/** The stylus service on the local native module; modules/stylus/README.md says why it exists. */
import { StylusView } from '../../modules/stylus';
import { toStylusSample } from '../drawing/toStylusSample';

export function createNativeStylus() {
  const listeners = new Set();

  /**
   * Calls `onInput({ phase, samples })` for a stylus contact on its children. `phase` is 'start',
   * 'move', 'end' or 'cancel'; a sample is `{ x, y, timeMs, pressure, tilt }` with x and y in dp.
   * The event also has `isEraser`, true for a contact with the stylus's eraser end.
   */
  function InputView({ onInput, ...viewProps }) {
    return (
      <StylusView
        {...viewProps}
        onStylusInput={({ nativeEvent: { phase, readings, isEraser } }) =>
          onInput({ phase, samples: readings.map(toStylusSample), isEraser })
        }
        onStylusGesture={({ nativeEvent: { gestureName } }) =>
          listeners.forEach((listener) => listener(gestureName))
        }
      />
    );
  }

  return {
    InputView,
    /** `listener` receives 'doubleTap' or 'squeeze' while an InputView is mounted. */
    addGestureListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
