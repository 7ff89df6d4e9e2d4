/** Whether the app is unlocked, and how it became so. */
import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';

/** `source` is 'purchase', 'family', 'restore', or null while locked. */
export function useEntitlement() {
  const { entitlementStore } = useRuntime();
  return {
    isUnlocked: useStore(entitlementStore, (entitlement) => entitlement.unlocked),
    source: useStore(entitlementStore, (entitlement) => entitlement.source),
  };
}
