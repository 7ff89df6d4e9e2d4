/** Light haptic feedback that follows the user's setting. */
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useCallback } from 'react';
import { useRuntime } from '../context/RuntimeContext';

/** Returns `playHaptic()`. */
export function useHaptics() {
  const { settingsStore } = useRuntime();
  return useCallback(() => {
    if (settingsStore.getState().hapticsOn) impactAsync(ImpactFeedbackStyle.Light);
  }, [settingsStore]);
}
