import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export function createNativeConnectivity(apiUrl: string): Connectivity {
  // NetInfo probes a Google address by default; the app talks to its own server alone.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });

  return {
    subscribe: listener =>
      // Both fields are null until they are known, which must not count as offline.
      NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
