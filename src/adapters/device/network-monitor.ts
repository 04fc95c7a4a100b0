import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../../ports/network-monitor';

/** `isInternetReachable` is not used: it is false on networks that block Android's own probe. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  onChange(listener) {
    // Android also reports every change of signal strength and bandwidth.
    let wasOnline: boolean | null = null;
    const subscription = addNetworkStateListener((state) => {
      if (isConnected(state) !== wasOnline) {
        wasOnline = isConnected(state);
        listener(wasOnline);
      }
    });
    return () => subscription.remove();
  },
};
