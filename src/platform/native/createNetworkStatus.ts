import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import type { NetworkStatus } from '../NetworkStatus';

/** Ignores internet reachability: a school's LAN may reach the server without the internet. */
export function createNetworkStatus(): NetworkStatus {
  // By default the library polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.type !== NetInfoStateType.none)),
  };
}
