/** A `network` whose connection is a switch. */
import { createStore } from 'zustand/vanilla';

export function createFakeNetwork() {
  const connectionStore = createStore(() => true);
  return {
    addConnectionListener(listener) {
      // NetInfo also reports the current state to a new listener.
      listener(connectionStore.getState());
      return connectionStore.subscribe((isConnected) => listener(isConnected));
    },
    isConnected: connectionStore.getState,
    setConnected: (isConnected) => connectionStore.setState(isConnected),
  };
}
