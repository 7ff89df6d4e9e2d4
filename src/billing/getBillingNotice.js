/** The user's wording for a purchase or restore that did not unlock the app. */

const NOTICES = {
  pending: {
    tone: 'info',
    message:
      'Your purchase is waiting for approval. Blotling unlocks by itself once it goes through.',
  },
  notOwned: {
    tone: 'info',
    message:
      "No purchase to restore. Check that you're signed in to the store account that bought it.",
  },
  offline: {
    tone: 'error',
    message: "Couldn't reach the store. Check your connection and try again.",
  },
  notAllowed: {
    tone: 'error',
    message:
      "This device can't make purchases. Check your store account and any parental controls.",
  },
  failed: {
    tone: 'error',
    message: "The store couldn't finish that. Please try again in a moment.",
  },
  cancelled: { tone: 'info', message: "Cancelled. You haven't been charged." },
};

/** Returns `{ tone, message }`, or null for a `status` that unlocks. */
export function getBillingNotice(status) {
  return NOTICES[status] ?? null;
}
