import * as NetInfo from '@react-native-community/netinfo';
import { createNativeNetwork } from '../../src/native/createNativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('turns reachability polling off', () => {
  createNativeNetwork();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as %p, whatever the reachability', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createNativeNetwork().addConnectionListener(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedValue);
});
