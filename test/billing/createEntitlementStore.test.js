/** When the entitlement unlocks, is kept and locks. */
import { createFakeBilling } from '../../dev/fakeBilling';
import {
  PRICE_TIMEOUT_MS,
  RESTORE_TIMEOUT_MS,
  createEntitlementStore,
} from '../../src/billing/createEntitlementStore';
import { createLifecycleStore } from '../../src/runtime/createLifecycleStore';
import { flushTasks } from '../support/fakeClock';
import { TEST_DATE } from '../support/fixtures/drawingFixtures';
import { createFakePreferenceStorage } from '../support/services/createFakePreferenceStorage';

const STORED_PURCHASE = {
  unlocked: true,
  source: 'purchase',
  verifiedAt: '2026-06-01T09:00:00.000Z',
};

const createPendingPromise = () => new Promise(() => {});
const resolveAfter = (delayMs, value) =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));

async function startStore({ billing = createFakeBilling(), storedEntitlement } = {}) {
  const lifecycleStore = createLifecycleStore();
  const preferenceStorage = createFakePreferenceStorage({
    entitlement: JSON.stringify(storedEntitlement),
  });
  const store = createEntitlementStore({ billing, preferenceStorage, lifecycleStore });
  await store.loadState();
  const stopStore = store.startVerification();
  await flushTasks();
  return { store, billing, lifecycleStore, preferenceStorage, stopStore };
}

beforeEach(() => jest.useFakeTimers({ now: TEST_DATE }));

describe('unlocking', () => {
  test('stores a purchase with its source and verifiedAt', async () => {
    const { store, preferenceStorage } = await startStore();

    await store.buyForever();

    expect(JSON.parse(await preferenceStorage.getItem('entitlement'))).toEqual({
      unlocked: true,
      source: 'purchase',
      verifiedAt: TEST_DATE.toISOString(),
    });
  });

  test.each([
    ['purchased', 'restore'],
    ['familyShared', 'family'],
  ])('records status %s at launch with source %s', async (accountStatus, source) => {
    const { store } = await startStore({ billing: createFakeBilling({ accountStatus }) });

    expect(store.getState()).toMatchObject({ unlocked: true, source });
  });

  test('changes only verifiedAt when a purchase is verified again', async () => {
    const billing = createFakeBilling({ accountStatus: 'purchased' });

    const { store } = await startStore({ billing, storedEntitlement: STORED_PURCHASE });

    expect(store.getState()).toEqual({ ...STORED_PURCHASE, verifiedAt: TEST_DATE.toISOString() });
  });

  test('unlocks when the entitlement cannot be written', async () => {
    const { store, billing, preferenceStorage } = await startStore();
    preferenceStorage.setItem = () => Promise.reject(new Error('ENOSPC'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    billing.shareFromFamily();
    await flushTasks();

    expect(store.getState().unlocked).toBe(true);
  });

  test('ignores store events once stopped', async () => {
    const { store, billing, stopStore } = await startStore();

    stopStore();
    billing.shareFromFamily();

    expect(store.getState().unlocked).toBe(false);
  });
});

describe('the last verified entitlement', () => {
  test.each([
    ['is offline', { getStatus: async () => 'offline' }],
    ['fails', { getStatus: async () => 'failed' }],
    ['never responds', { getStatus: createPendingPromise }],
    ['returns notOwned from its offline cache', { getPrice: async () => null }],
  ])('is kept when the store %s', async (description, overrides) => {
    const billing = { ...createFakeBilling(), ...overrides };

    const { store } = await startStore({ billing, storedEntitlement: STORED_PURCHASE });

    expect(store.getState()).toEqual(STORED_PURCHASE);
  });

  test('is kept when a notOwned response predates the purchase', async () => {
    const billing = { ...createFakeBilling(), getStatus: () => resolveAfter(1000, 'notOwned') };
    const { store } = await startStore({ billing });

    await store.buyForever();
    await jest.advanceTimersByTimeAsync(1000);

    expect(store.getState().unlocked).toBe(true);
  });
});

describe('a refund', () => {
  test('locks at launch', async () => {
    const { store } = await startStore({ storedEntitlement: STORED_PURCHASE });

    expect(store.getState()).toMatchObject({ unlocked: false, source: null });
  });

  test('locks on return to the foreground when the store sent no event', async () => {
    const { store, billing, lifecycleStore } = await startStore();
    await store.buyForever();
    billing.getStatus = async () => 'notOwned';

    lifecycleStore.setState({ isForeground: false });
    lifecycleStore.setState({ isForeground: true });
    await flushTasks();

    expect(store.getState().unlocked).toBe(false);
  });
});

describe('timeouts', () => {
  test('loadPrice resolves to null', async () => {
    const { store } = await startStore({
      billing: { ...createFakeBilling(), getPrice: createPendingPromise },
    });

    const request = store.loadPrice();
    await jest.advanceTimersByTimeAsync(PRICE_TIMEOUT_MS);

    expect(await request).toBeNull();
  });

  test('restorePurchases resolves to offline', async () => {
    const billing = { ...createFakeBilling(), restorePurchases: createPendingPromise };
    const { store } = await startStore({ billing });

    const request = store.restorePurchases();
    await jest.advanceTimersByTimeAsync(RESTORE_TIMEOUT_MS);

    expect(await request).toBe('offline');
  });

  test('a restore that succeeds after its timeout unlocks', async () => {
    const restorePurchases = () => resolveAfter(2 * RESTORE_TIMEOUT_MS, 'purchased');
    const { store } = await startStore({ billing: { ...createFakeBilling(), restorePurchases } });

    store.restorePurchases();
    await jest.advanceTimersByTimeAsync(2 * RESTORE_TIMEOUT_MS);

    expect(store.getState().unlocked).toBe(true);
  });
});
