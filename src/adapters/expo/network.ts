import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { NetworkType } from '../../domain/types';
import type { NetworkAdapter } from '../types';

export const network: NetworkAdapter = {
  getNetworkType: async () => convertNetworkState(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(convertNetworkState(state)));
    return () => subscription.remove();
  },
};

// isInternetReachable is ignored: Android reports false on an office LAN that has no internet access.
// So is isConnected: Android reports false for a connection of type UNKNOWN, such as USB tethering.
function convertNetworkState({ type }: NetworkState): NetworkType {
  if (type === NetworkStateType.NONE) return 'none';
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'mobile';
}
