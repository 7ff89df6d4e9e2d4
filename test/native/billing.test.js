/** The `billing` contract on the fake and the real adapter, then the real adapter's own rules. */
import { Platform } from 'react-native';
import { createFakeBilling } from '../../dev/fakeBilling';
import { isOwnedStatus } from '../../src/billing/billingStatus';
import { createNativeBilling } from '../../src/native/createNativeBilling';
import {
  createNativePurchase,
  resetStoreBillingModule,
  storeBillingModule,
} from '../support/native/mockStoreBilling';

jest.mock('../../modules/store-billing', () => require('../support/native/mockStoreBilling'));

function createFakeSubject() {
  const billing = createFakeBilling();
  return { billing, store: billing };
}

function createNativeSubject() {
  return { store: resetStoreBillingModule(), billing: createNativeBilling() };
}

function createBillingWithPurchases(...purchaseOverrides) {
  const { billing } = createNativeSubject();
  storeBillingModule.getPurchases.mockResolvedValue(purchaseOverrides.map(createNativePurchase));
  return billing;
}

describe.each([
  ['fake', createFakeSubject],
  ['native', createNativeSubject],
])('%s billing', (adapterName, createSubject) => {
  test('getStatus returns notOwned for a new account', async () => {
    expect(await createSubject().billing.getStatus()).toBe('notOwned');
  });

  test.each(['purchased', 'cancelled', 'pending', 'offline', 'notAllowed', 'failed'])(
    'buyForever resolves to %s',
    async (outcome) => {
      const { billing, store } = createSubject();
      store.setOutcome(outcome);

      expect(await billing.buyForever()).toBe(outcome);
    },
  );

  test.each(['cancelled', 'pending', 'offline', 'failed'])(
    'a purchase with outcome %s is not owned',
    async (outcome) => {
      const { billing, store } = createSubject();
      store.setOutcome(outcome);

      await billing.buyForever();

      expect(isOwnedStatus(await billing.getStatus())).toBe(false);
    },
  );

  test.each(['getStatus', 'restorePurchases', 'buyForever'])(
    '%s returns purchased after a purchase',
    async (methodName) => {
      const { billing } = createSubject();
      await billing.buyForever();

      expect(await billing[methodName]()).toBe('purchased');
    },
  );

  test('restorePurchases returns notOwned without a purchase', async () => {
    expect(await createSubject().billing.restorePurchases()).toBe('notOwned');
  });

  test('restorePurchases returns offline without a connection', async () => {
    const { billing, store } = createSubject();
    store.setOutcome('offline');

    expect(await billing.restorePurchases()).toBe('offline');
  });

  test('getPrice returns a formatted price', async () => {
    expect(await createSubject().billing.getPrice()).toMatch(/\d[.,]\d\d/);
  });

  test('getPrice returns null without a connection', async () => {
    const { billing, store } = createSubject();
    store.setOutcome('offline');

    expect(await billing.getPrice()).toBeNull();
  });

  test('getStatus returns notOwned after a refund', async () => {
    const { billing, store } = createSubject();
    await billing.buyForever();

    store.refundPurchase();

    expect(await billing.getStatus()).toBe('notOwned');
  });

  describe('with a pending purchase', () => {
    async function createPendingSubject() {
      const subject = createSubject();
      subject.store.setOutcome('pending');
      await subject.billing.buyForever();
      return subject;
    }

    test('a listener receives the approval', async () => {
      const { billing, store } = await createPendingSubject();
      const listener = jest.fn();
      billing.addStatusListener(listener);

      store.approvePurchase();

      expect(listener.mock.calls).toEqual([['purchased']]);
    });

    test('a removed listener receives nothing', async () => {
      const { billing, store } = await createPendingSubject();
      const listener = jest.fn();
      const removeListener = billing.addStatusListener(listener);

      removeListener();
      store.approvePurchase();

      expect(listener).not.toHaveBeenCalled();
    });
  });
});

describe('native billing rules', () => {
  test('ignores a purchase of another product', async () => {
    const billing = createBillingWithPurchases({ productId: 'app.blotling.other' });

    expect(await billing.getStatus()).toBe('notOwned');
  });

  test('reports an unverified purchase as failed', async () => {
    expect(await createBillingWithPurchases({ state: 'unverified' }).getStatus()).toBe('failed');
  });
});

if (Platform.OS === 'ios') {
  describe('StoreKit', () => {
    test.each([
      ['shareFromFamily', 'familyShared'],
      ['refundPurchase', 'notOwned'],
    ])('%s reaches a listener as %s', (switchName, expectedStatus) => {
      const { billing, store } = createNativeSubject();
      const listener = jest.fn();
      billing.addStatusListener(listener);

      store[switchName]();

      expect(listener.mock.calls).toEqual([[expectedStatus]]);
    });

    test('prefers an own purchase to a family share', async () => {
      const billing = createBillingWithPurchases(
        { isFamilyShared: true },
        { isFamilyShared: false },
      );

      expect(await billing.getStatus()).toBe('purchased');
    });

    test.each([
      ['restorePurchases', 1],
      ['getStatus', 0],
      ['buyForever', 0],
    ])('%s calls syncPurchases %d times', async (methodName, expectedCount) => {
      await createNativeSubject().billing[methodName]();

      expect(storeBillingModule.syncPurchases).toHaveBeenCalledTimes(expectedCount);
    });
  });
}

if (Platform.OS === 'android') {
  describe('Play Billing', () => {
    test('acknowledges a new purchase', async () => {
      await createNativeSubject().billing.buyForever();

      expect(storeBillingModule.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
    });

    test.each([
      [{ isAcknowledged: false }, 1],
      [{ isAcknowledged: true }, 0],
      [{ state: 'pending' }, 0],
    ])('getStatus acknowledges a purchase with %j %d times', async (overrides, expectedCount) => {
      await createBillingWithPurchases(overrides).getStatus();

      expect(storeBillingModule.acknowledgePurchase).toHaveBeenCalledTimes(expectedCount);
    });

    test('reports a paid purchase whose acknowledgement fails', async () => {
      const { billing } = createNativeSubject();
      storeBillingModule.acknowledgePurchase.mockRejectedValue(new Error('responseCode 12'));
      jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

      expect(await billing.buyForever()).toBe('purchased');
    });
  });
}
