/** The `network` service, on NetInfo. */
import NetInfo from '@react-native-community/netinfo';

export function createNativeNetwork() {
  // By default NetInfo polls a Google URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not block sync.
    addConnectionListener: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
