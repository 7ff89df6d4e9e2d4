/** Fades and raises its content on mount. Reanimated skips the animation under Reduce Motion. */
import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 300;
const DELAY_PER_INDEX_MS = 80;
const RISE_DISTANCE = 20;

/** `index` is the view's position in a staggered group. */
export function FadeInView({ index = 0, style, ...viewProps }) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withDelay(index * DELAY_PER_INDEX_MS, withTiming(1, { duration: DURATION_MS })));
  }, [progress, index]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
