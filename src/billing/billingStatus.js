/**
 * The statuses that `billing` reports. `buyForever`, `restorePurchases` and `getStatus` resolve to
 * one and never reject; a status listener receives one when ownership changes.
 *
 * Ownership: 'purchased', 'familyShared', 'pending' (awaits approval or payment) or 'notOwned'.
 * No answer about ownership: 'cancelled', 'offline', 'notAllowed' or 'failed'.
 */

export function isOwnedStatus(status) {
  return status === 'purchased' || status === 'familyShared';
}
