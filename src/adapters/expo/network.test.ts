import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { network } from './network';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  NetworkStateType: { NONE: 'NONE', WIFI: 'WIFI', ETHERNET: 'ETHERNET', UNKNOWN: 'UNKNOWN' },
}));
jest.mock('react-native', () => ({ Platform: {} }));

beforeEach(() => Object.assign(Platform, { OS: 'android', Version: 29 }));

test.each([
  ['NONE', false, 'none'],
  ['WIFI', true, 'wifi'],
  ['ETHERNET', true, 'wifi'],
  ['CELLULAR', true, 'mobile'],
  ['VPN', true, 'mobile'],
  ['UNKNOWN', false, 'mobile'],
])('type=%s with isConnected=%s and no internet access is %s', async (type, isConnected, expectedType) => {
  getNetworkStateAsync.mockResolvedValue({ type, isConnected, isInternetReachable: false });

  expect(await network.getNetworkType()).toBe(expectedType);
});

test.each([
  ['android', 28, false, 'none'],
  ['android', 28, true, 'mobile'],
  ['ios', '18.0', false, 'mobile'],
])(
  'on %s %s, type=UNKNOWN with isInternetReachable=%s is %s',
  async (OS, Version, isInternetReachable, expectedType) => {
    Object.assign(Platform, { OS, Version });
    getNetworkStateAsync.mockResolvedValue({ type: 'UNKNOWN', isConnected: false, isInternetReachable });

    expect(await network.getNetworkType()).toBe(expectedType);
  },
);
