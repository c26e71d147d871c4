import { createNetworkStatus } from './createNetworkStatus';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const { addEventListener } = jest.requireMock('@react-native-community/netinfo');

it.each([
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, true],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
])('maps %j to isConnected %p', (state, expectedIsConnected) => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);

  addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expectedIsConnected);
});
