import { getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  NetworkStateType: { NONE: 'NONE', WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
}));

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
