/** A `billing` over one in-memory store account. Devices that share the object share the account. */
import { createStore } from 'zustand/vanilla';
import { isOwnedStatus } from '../src/billing/billingStatus';

export const FAKE_PRICE = '£7.99';
export const PURCHASE_OUTCOMES = [
  'purchased',
  'cancelled',
  'pending',
  'offline',
  'notAllowed',
  'failed',
];

export function createFakeBilling({ accountStatus = 'notOwned' } = {}) {
  const accountStore = createStore(() => accountStatus);
  let outcome = 'purchased';

  async function getStatus() {
    return outcome === 'offline' ? 'offline' : accountStore.getState();
  }

  async function buyForever() {
    const status = await getStatus();
    if (isOwnedStatus(status)) return status;
    if (outcome === 'purchased' || outcome === 'pending') accountStore.setState(outcome);
    return outcome;
  }

  return {
    buyForever,
    restorePurchases: getStatus,
    getStatus,
    getPrice: async () => (outcome === 'offline' ? null : FAKE_PRICE),
    addStatusListener: (listener) =>
      accountStore.subscribe((status) => {
        if (outcome !== 'offline') listener(status);
      }),

    getOutcome: () => outcome,
    /** Sets the result of the next purchases. 'offline' applies to every request. */
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    approvePurchase() {
      if (accountStore.getState() === 'pending') accountStore.setState('purchased');
    },
    shareFromFamily: () => accountStore.setState('familyShared'),
    refundPurchase: () => accountStore.setState('notOwned'),
  };
}
