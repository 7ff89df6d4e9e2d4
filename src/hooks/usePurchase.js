/** Runs a purchase or a restore, and holds its result. */
import { useState } from 'react';
import { getBillingNotice } from '../billing/getBillingNotice';
import { useRuntime } from '../context/RuntimeContext';

/** `activeRequest` is 'buy', 'restore' or null. `notice` is `{ tone, message }` or null. */
export function usePurchase() {
  const { entitlementStore } = useRuntime();
  const [activeRequest, setActiveRequest] = useState(null);
  const [notice, setNotice] = useState(null);

  async function runRequest(requestName, sendRequest) {
    setActiveRequest(requestName);
    setNotice(null);
    const status = await sendRequest();
    setNotice(getBillingNotice(status));
    setActiveRequest(null);
  }

  return {
    activeRequest,
    notice,
    buyForever: () => runRequest('buy', entitlementStore.buyForever),
    restorePurchases: () => runRequest('restore', entitlementStore.restorePurchases),
  };
}
