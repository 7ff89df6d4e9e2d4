/** One contract for the fake stylus service and for the real one over a mocked native view. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureDetector, PointerType } from 'react-native-gesture-handler';
import { createFakeStylus } from '../../dev/fakeStylus';
import { createNativeStylus } from '../../src/native/createNativeStylus';

jest.mock('../../modules/stylus', () => ({ StylusView: 'StylusView' }));

const TOUCH_CALLBACK_NAMES = {
  start: 'onTouchesDown',
  move: 'onTouchesMove',
  end: 'onTouchesUp',
  cancel: 'onTouchesCancelled',
};
const READING = { x: 12, y: 34, pressure: 0.7, altitudeAngle: Math.PI / 4 };

const fakePlatform = {
  name: 'fake',
  createStylus: createFakeStylus,
  sendGesture: (stylus, gestureName) => stylus.emitGesture(gestureName),
  sendReading(phase, { x, y, ...stylusData }) {
    const { handlers } = screen.UNSAFE_getByType(GestureDetector).props.gesture;
    handlers.onUpdate({ stylusData });
    handlers[TOUCH_CALLBACK_NAMES[phase]](
      { pointerType: PointerType.STYLUS, numberOfTouches: 1, changedTouches: [{ id: 0, x, y }] },
      { activate: jest.fn() },
    );
  },
};

const nativePlatform = {
  name: 'native',
  createStylus: createNativeStylus,
  sendGesture: (_, gestureName) =>
    fireEvent(screen.getByText('Page'), 'stylusGesture', { nativeEvent: { gestureName } }),
  sendReading(phase, reading) {
    const nativeEvent = { phase, readings: [{ ...reading, timeMs: Date.now() }] };
    fireEvent(screen.getByText('Page'), 'stylusInput', { nativeEvent });
  },
};

function renderInputView(platform) {
  const stylus = platform.createStylus();
  const events = [];
  render(
    <stylus.InputView onInput={(event) => events.push(event)}>
      <Text>Page</Text>
    </stylus.InputView>,
  );
  return { stylus, events };
}

describe.each([fakePlatform, nativePlatform])('$name stylus', (platform) => {
  function sendReading(phase, reading = READING) {
    return act(async () => platform.sendReading(phase, reading));
  }

  test('reports position, time, pressure, and tilt in degrees from upright', async () => {
    const { events } = renderInputView(platform);

    await sendReading('start', { ...READING, altitudeAngle: Math.PI / 6 });

    expect(events[0].samples).toEqual([
      { x: 12, y: 34, timeMs: expect.any(Number), pressure: 0.7, tilt: expect.closeTo(60) },
    ]);
  });

  test.each(['end', 'cancel'])('reports a contact from start to %s', async (lastPhase) => {
    const { events } = renderInputView(platform);

    for (const phase of ['start', 'move', lastPhase]) await sendReading(phase);

    expect(events.map(({ phase }) => phase)).toEqual(['start', 'move', lastPhase]);
  });

  test('gives medium pressure to a stylus without a sensor', async () => {
    const { events } = renderInputView(platform);

    await sendReading('start', { ...READING, pressure: undefined });

    expect(events[0].samples[0].pressure).toBe(0.5);
  });

  test.each(['doubleTap', 'squeeze'])('passes %s to a listener', (gestureName) => {
    const { stylus } = renderInputView(platform);
    const listener = jest.fn();
    stylus.addGestureListener(listener);

    platform.sendGesture(stylus, gestureName);

    expect(listener.mock.calls).toEqual([[gestureName]]);
  });

  test('does not call a listener after it unsubscribes', () => {
    const { stylus } = renderInputView(platform);
    const listener = jest.fn();
    const unsubscribe = stylus.addGestureListener(listener);

    unsubscribe();
    platform.sendGesture(stylus, 'doubleTap');

    expect(listener).not.toHaveBeenCalled();
  });
});

test('the native stylus reports a contact with its eraser end', () => {
  const { events } = renderInputView(nativePlatform);
  const nativeEvent = { phase: 'start', readings: [READING], isEraser: true };

  fireEvent(screen.getByText('Page'), 'stylusInput', { nativeEvent });

  expect(events).toMatchObject([{ isEraser: true }]);
});
