/** The stylus service and the finger drawing setting that depends on it. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useHaptics } from './useHaptics';
import { useSetting } from './useSetting';

export function useStylus() {
  return useRuntime().services.stylus;
}

/** `handlers` maps 'doubleTap' and 'squeeze' to functions, called while the screen is focused. */
export function useStylusGestures(handlers) {
  const stylus = useStylus();
  const isFocused = useIsFocused();
  const playHaptic = useHaptics();
  const handleGesture = useEffectEvent((gestureName) => {
    playHaptic();
    handlers[gestureName]();
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    return stylus.addGestureListener((gestureName) => handleGesture(gestureName));
  }, [stylus, isFocused]);
}

/** Fingers draw until a stylus first touches the page. From then on the user's switch decides. */
export function useFingerDrawing() {
  const [setting, setSetting] = useSetting('fingerDrawing');
  return {
    isAutomatic: setting === 'auto',
    isEnabled: setting !== 'off',
    setEnabled: (isEnabled) => setSetting(isEnabled ? 'on' : 'off'),
  };
}
