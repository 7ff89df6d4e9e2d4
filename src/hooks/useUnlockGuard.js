/** The one lock rule: a locked feature opens Unlock, and proceeds after a purchase. */
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useEntitlement } from './useEntitlement';

/**
 * While locked, `runWhenUnlocked(action)` defers `action` until Unlock closes. The action is
 * discarded if the app is still locked then, or if the calling component has unmounted.
 */
export function useUnlockGuard() {
  const navigation = useNavigation();
  const { entitlementStore } = useRuntime();
  const { isUnlocked } = useEntitlement();
  const deferredActionRef = useRef(null);

  useEffect(
    () =>
      navigation.addListener('state', () => {
        if (navigation.getState().routes.some((route) => route.name === 'Unlock')) return;
        const deferredAction = deferredActionRef.current;
        deferredActionRef.current = null;
        if (entitlementStore.getState().unlocked) deferredAction?.();
      }),
    [navigation, entitlementStore],
  );

  const runWhenUnlocked = useCallback(
    (action) => {
      if (entitlementStore.getState().unlocked) {
        action();
      } else {
        deferredActionRef.current = action;
        navigation.navigate('Unlock');
      }
    },
    [navigation, entitlementStore],
  );

  return { isLocked: !isUnlocked, runWhenUnlocked };
}
