/** The native StoreBilling module of the current platform, with the fake billing's switches. */
import { Platform } from 'react-native';

const PRODUCT_ID = 'app.blotling.forever';

const ERROR_CODES = {
  cancelled: 'ERR_CANCELLED',
  offline: 'ERR_OFFLINE',
  notAllowed: 'ERR_NOT_ALLOWED',
  failed: 'ERR_STORE',
};

export const storeBillingModule = {};

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

export function createNativePurchase(overrides) {
  const platformFields = Platform.select({
    ios: { isFamilyShared: false },
    android: { token: 'purchase-token', isAcknowledged: false },
  });
  return { productId: PRODUCT_ID, state: 'purchased', ...platformFields, ...overrides };
}

/** Gives `storeBillingModule` an account without purchases, and returns its switches. */
export function resetStoreBillingModule() {
  const listeners = new Set();
  let outcome = 'purchased';
  let purchases = [];

  function emitPurchase(overrides) {
    const purchase = createNativePurchase(overrides);
    purchases = purchase.state === 'revoked' ? [] : [purchase];
    listeners.forEach((listener) => listener({ purchases: [purchase] }));
  }

  async function getPrice(productId) {
    if (outcome === 'offline') throw createCodedError('ERR_OFFLINE');
    if (productId !== PRODUCT_ID) throw createCodedError('ERR_STORE');
    return '8,99 €';
  }

  async function purchaseProduct(productId) {
    await getPrice(productId);
    if (Platform.OS === 'android' && purchases.length > 0)
      throw createCodedError('ERR_ALREADY_OWNED');
    if (ERROR_CODES[outcome]) throw createCodedError(ERROR_CODES[outcome]);
    const purchase = createNativePurchase({ state: outcome });
    // StoreKit does not list a pending purchase among the entitlements.
    if (Platform.OS === 'android' || outcome === 'purchased') purchases = [purchase];
    return [purchase];
  }

  async function syncPurchases() {
    if (outcome === 'offline') throw createCodedError('ERR_CANCELLED');
  }

  Object.assign(storeBillingModule, {
    getPrice,
    purchaseProduct,
    // Both stores answer this from a cache, also offline.
    getPurchases: jest.fn(async () => purchases),
    addListener(eventName, listener) {
      if (eventName === 'onPurchasesChanged') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    ...Platform.select({
      ios: { syncPurchases: jest.fn(syncPurchases) },
      android: { acknowledgePurchase: jest.fn().mockResolvedValue() },
    }),
  });

  return {
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    approvePurchase: () => emitPurchase({ state: 'purchased' }),
    shareFromFamily: () => emitPurchase({ isFamilyShared: true }),
    refundPurchase() {
      // Google Play sends the app no event for a refund.
      if (Platform.OS === 'ios') emitPurchase({ state: 'revoked' });
      else purchases = [];
    },
  };
}
