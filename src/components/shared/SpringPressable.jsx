/** The base of every control: a press scales it down and gives a light haptic. */
import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useHaptics } from '../../hooks/useHaptics';

const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.4;
const SPRING_CONFIG = { duration: 160, dampingRatio: 0.8 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** `label` is the accessibility label; `isLocked` appends ", locked" to it. */
export function SpringPressable({ label, isLocked, disabled, onPress, style, ...pressableProps }) {
  const navigation = useContext(NavigationContext);
  const playHaptic = useHaptics();
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  function handlePress() {
    // A screen that a first press has left can still receive a second one.
    if (navigation && !navigation.isFocused()) return;
    playHaptic();
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      aria-label={isLocked ? `${label}, locked` : label}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
