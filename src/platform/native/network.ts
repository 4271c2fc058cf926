import type NetInfo from '@react-native-community/netinfo';

import type { Network } from '../types';

export function createNetwork(netInfo: typeof NetInfo, apiBaseUrl: string): Network {
  // The default configuration polls a Google host on iOS.
  netInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
  });

  return {
    // Both fields are null until they are known, which must not show the offline banner.
    subscribe: listener =>
      netInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
