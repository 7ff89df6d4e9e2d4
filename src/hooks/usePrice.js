/** The store's localized price of the unlock. */
import { useEffect, useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';

const RETRY_DELAY_MS = 5000;

/** `price` is null until the store answers; the request repeats until it does. */
export function usePrice() {
  const { entitlementStore } = useRuntime();
  const [priceState, setPriceState] = useState({ price: null, isLoading: true });

  useEffect(() => {
    let isMounted = true;
    let timeoutId;
    async function loadPrice() {
      const price = await entitlementStore.loadPrice();
      if (!isMounted) return;
      setPriceState({ price, isLoading: false });
      if (price === null) timeoutId = setTimeout(loadPrice, RETRY_DELAY_MS);
    }
    loadPrice();

    return () => {
      isMounted = false;
      clearTimeout(timeoutId);
    };
  }, [entitlementStore]);

  return priceState;
}
