import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor, NetworkState } from '../../adapters/platform';
import { ObservableValue } from '../../runtime/observable-value';

/**
 * Reports the link state only. A SIM without data fails every internet probe and still reaches
 * the zero-rated API, so the reachability check is off.
 */
export function createNetworkMonitor(apiBaseUrl: string): NetworkMonitor {
  configure({ reachabilityUrl: `${apiBaseUrl}/health`, reachabilityShouldRun: () => false });
  const state = new ObservableValue<NetworkState>({ isOnline: true, isWifi: false });
  addEventListener(({ isConnected, type }) => {
    const isOnline = isConnected !== false;
    const isWifi = String(type) === 'wifi';
    if (isOnline !== state.get().isOnline || isWifi !== state.get().isWifi) state.set({ isOnline, isWifi });
  });
  return { getState: state.get, subscribe: state.subscribe };
}
