import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import { Platform } from 'react-native';

import type { NetworkType } from '../../domain/types';
import type { NetworkAdapter } from '../types';

const ANDROID_10_API_LEVEL = 29;

export const network: NetworkAdapter = {
  getNetworkType: async () => convertNetworkState(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(convertNetworkState(state)));
    return () => subscription.remove();
  },
};

function convertNetworkState(state: NetworkState): NetworkType {
  if (isOffline(state)) return 'none';
  return state.type === NetworkStateType.WIFI || state.type === NetworkStateType.ETHERNET ? 'wifi' : 'mobile';
}

// On Android, isInternetReachable is also false on an office LAN that has no internet access, and
// isConnected is also false for a connection of type UNKNOWN, such as USB tethering.
function isOffline({ type, isInternetReachable }: NetworkState): boolean {
  if (type !== NetworkStateType.UNKNOWN) return type === NetworkStateType.NONE;
  // Before Android 10, getNetworkStateAsync reports the absence of a network as UNKNOWN.
  return Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL && !isInternetReachable;
}
