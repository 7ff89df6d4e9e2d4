/** Content that follows a sideways drag, and slides in when its page changes. */
import { useLayoutEffect, useRef } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// In density-independent pixels.
const ACTIVATION_DISTANCE = 16;
const STEP_DISTANCE = 56;
const ENTRY_DISTANCE = 120;
const HALF_OPACITY_DISTANCE = 130;

/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_S = 0.1;
const SLIDE_TIMING = { duration: 220 };

/** `pageKey` values sort in page order. `onStep` receives -1 or 1, and may ignore the step. */
export function PageSwipeView({ pageKey, onStep, style, children }) {
  const offset = useSharedValue(0);
  const previousPageKeyRef = useRef(pageKey);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: HALF_OPACITY_DISTANCE / (HALF_OPACITY_DISTANCE + Math.abs(offset.get())),
    transform: [{ translateX: offset.get() }],
  }));

  useLayoutEffect(() => {
    if (pageKey === previousPageKeyRef.current) return;
    const entryOffset = pageKey > previousPageKeyRef.current ? ENTRY_DISTANCE : -ENTRY_DISTANCE;
    previousPageKeyRef.current = pageKey;
    offset.set(withSequence(withTiming(entryOffset, { duration: 0 }), withTiming(0, SLIDE_TIMING)));
  }, [pageKey, offset]);

  const panGesture = Gesture.Pan()
    .withTestId('page-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_PROJECTION_S;
      offset.set(withTiming(0, SLIDE_TIMING));
      if (isCompleted && Math.abs(distance) >= STEP_DISTANCE) {
        scheduleOnRN(onStep, -Math.sign(distance));
      }
    });

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
