/** The last verified entitlement, synchronized with the app store. */
import pTimeout from 'p-timeout';
import * as v from 'valibot';
import { getLifecycleChanges } from '../scheduling/getLifecycleChanges';
import { createPreferenceStore } from '../storage/createPreferenceStore';
import { isOwnedStatus } from './billingStatus';

export const PRICE_TIMEOUT_MS = 15_000;
/** Includes the time that the user spends in the store's sign-in prompt. */
export const RESTORE_TIMEOUT_MS = 90_000;

const entitlementSchema = v.object({
  unlocked: v.fallback(v.boolean(), false),
  source: v.fallback(v.nullable(v.picklist(['purchase', 'family', 'restore'])), null),
  verifiedAt: v.fallback(v.nullable(v.pipe(v.string(), v.isoTimestamp())), null),
});

export function createEntitlementStore({ billing, preferenceStorage, lifecycleStore }) {
  const { getState, getInitialState, subscribe, loadState, updateState } = createPreferenceStore({
    preferenceStorage,
    key: 'entitlement',
    schema: entitlementSchema,
  });

  function saveEntitlement(entitlement) {
    // The state changes even if the write fails, and the next status check writes it again.
    return updateState({ ...entitlement, verifiedAt: new Date().toISOString() }).catch((error) =>
      console.warn('Writing the entitlement failed', error),
    );
  }

  /** Returns `status`. An own purchase keeps the source with which it was first recorded. */
  async function unlockIfOwned(status, newSource) {
    if (isOwnedStatus(status)) {
      const { source } = getState();
      const ownSource = source === null || source === 'family' ? newSource : source;
      await saveEntitlement({
        unlocked: true,
        source: status === 'familyShared' ? 'family' : ownSource,
      });
    }
    return status;
  }

  /** Resolves to the store's localized price, or null when the store does not answer. */
  function loadPrice() {
    return pTimeout(billing.getPrice(), { milliseconds: PRICE_TIMEOUT_MS, fallback: () => null });
  }

  async function verifyEntitlement() {
    const entitlement = getState();
    const status = await unlockIfOwned(await billing.getStatus(), 'restore');
    if (status !== 'notOwned' || !entitlement.unlocked) return;

    // Offline, both stores answer from a cache that can be empty; a price shows a connection.
    const isStoreReachable = (await loadPrice()) !== null;
    // A purchase that completed during these requests is newer than their response.
    const isStatusCurrent = getState() === entitlement;
    if (isStoreReachable && isStatusCurrent)
      await saveEntitlement({ unlocked: false, source: null });
  }

  async function buyForever() {
    return unlockIfOwned(await billing.buyForever(), 'purchase');
  }

  function restorePurchases() {
    const request = billing.restorePurchases().then((status) => unlockIfOwned(status, 'restore'));
    return pTimeout(request, { milliseconds: RESTORE_TIMEOUT_MS, fallback: () => 'offline' });
  }

  /** Verifies now, in the foreground and on a store event. Returns a function that stops it. */
  function startVerification() {
    // A refund is verified before it locks: the account may also hold a family share.
    const removeStatusListener = billing.addStatusListener((status) =>
      status === 'notOwned' ? verifyEntitlement() : unlockIfOwned(status, 'purchase'),
    );
    const unsubscribeLifecycle = lifecycleStore.subscribe((state, previousState) => {
      if (getLifecycleChanges(state, previousState).hasEnteredForeground) verifyEntitlement();
    });
    verifyEntitlement();

    return () => {
      removeStatusListener();
      unsubscribeLifecycle();
    };
  }

  return {
    getState,
    getInitialState,
    subscribe,
    loadState,
    startVerification,
    loadPrice,
    buyForever,
    restorePurchases,
  };
}
