/** Runs a purchase or a restore, and holds its result. */
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { getBillingNotice } from '../billing/getBillingNotice';
import { useRuntime } from '../context/RuntimeContext';

/** `activeRequest` is 'buy', 'restore' or null. `notice` is `{ tone, message }` or null. */
export function usePurchase() {
  const { entitlementStore } = useRuntime();
  const [activeRequest, setActiveRequest] = useState(null);
  const [notice, setNotice] = useState(null);

  // iOS has no live regions, so VoiceOver would not read the notice by itself.
  useEffect(() => {
    if (notice && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice]);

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
