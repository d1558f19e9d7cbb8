import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services/adapters';

/** Online means that the Topoff server answers. Left alone, netinfo would ask a Google host. */
export function createNetwork(apiUrl: string): Network {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
  });

  return {
    // Null means "not known yet", and a request is worth trying then.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
