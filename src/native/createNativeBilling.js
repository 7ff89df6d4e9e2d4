/** The real `billing`: converts the store's purchases and errors to billing statuses. */
import { Platform } from 'react-native';
import { storeBillingModule } from '../../modules/store-billing';
import { isOwnedStatus } from '../billing/billingStatus';

const PRODUCT_ID = 'app.blotling.forever';

const STATUSES_BY_ERROR_CODE = {
  ERR_CANCELLED: 'cancelled',
  ERR_OFFLINE: 'offline',
  ERR_NOT_ALLOWED: 'notAllowed',
};

function getErrorStatus(error) {
  return STATUSES_BY_ERROR_CODE[error.code] ?? 'failed';
}

function getOwnershipStatus(purchases) {
  const paidPurchases = purchases.filter(({ state }) => state === 'purchased');
  if (paidPurchases.some(({ isFamilyShared }) => !isFamilyShared)) return 'purchased';
  if (paidPurchases.length > 0) return 'familyShared';
  if (purchases.some(({ state }) => state === 'pending')) return 'pending';
  // An unverified purchase proves neither a payment nor a refund.
  if (purchases.some(({ state }) => state === 'unverified')) return 'failed';
  return 'notOwned';
}

/** Google Play refunds a purchase that is not acknowledged within three days. */
function acknowledgeIfNeeded({ state, isAcknowledged, token }) {
  if (Platform.OS !== 'android' || state !== 'purchased' || isAcknowledged) return;
  storeBillingModule
    .acknowledgePurchase(token)
    .catch((error) => console.warn('acknowledgePurchase failed; getStatus retries it', error));
}

function processPurchases(allPurchases) {
  const purchases = allPurchases.filter(({ productId }) => productId === PRODUCT_ID);
  purchases.forEach(acknowledgeIfNeeded);
  return getOwnershipStatus(purchases);
}

async function readStatus() {
  return processPurchases(await storeBillingModule.getPurchases());
}

async function buyForever() {
  try {
    return processPurchases(await storeBillingModule.purchaseProduct(PRODUCT_ID));
  } catch (error) {
    if (error.code === 'ERR_ALREADY_OWNED') return readStatus();
    throw error;
  }
}

async function restorePurchases() {
  const cachedStatus = await readStatus();
  if (isOwnedStatus(cachedStatus)) return cachedStatus;

  // Detects a missing connection, which AppStore.sync() can report as a cancellation and
  // Google Play's cache as an empty list.
  await storeBillingModule.getPrice(PRODUCT_ID);
  if (Platform.OS === 'ios') await storeBillingModule.syncPurchases();
  return readStatus();
}

export function createNativeBilling() {
  return {
    buyForever: () => buyForever().catch(getErrorStatus),
    restorePurchases: () => restorePurchases().catch(getErrorStatus),
    getStatus: () => readStatus().catch(getErrorStatus),
    getPrice: () => storeBillingModule.getPrice(PRODUCT_ID).catch(() => null),
    addStatusListener(listener) {
      const subscription = storeBillingModule.addListener('onPurchasesChanged', ({ purchases }) =>
        listener(processPurchases(purchases)),
      );
      return () => subscription.remove();
    },
  };
}
