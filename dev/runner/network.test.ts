import type { NetworkInterfaceInfo } from 'node:os';

import { assertPortIsFree, getLanAddress } from './network';
import { FakeServer } from '../fake-server/fakeServer';
import { serveFakeServer } from '../fake-server/httpServer';

function buildInterface(address: string, mac: string): NetworkInterfaceInfo[] {
  return [{ address, mac, family: 'IPv4', internal: false, netmask: '255.255.255.0', cidr: null }];
}

test('the LAN address is not that of loopback or a VPN tunnel', () => {
  const interfaces = {
    lo: buildInterface('127.0.0.1', '00:00:00:00:00:00'),
    tun0: buildInterface('198.51.100.7', '00:00:00:00:00:00'),
    wlan0: buildInterface('192.0.2.20', '02:42:ac:11:00:02'),
  };

  expect(getLanAddress(interfaces)).toBe('192.0.2.20');
});

test('a port in use is reported with the option that changes it', async () => {
  const server = await serveFakeServer(new FakeServer());
  const port = Number(new URL(server.baseUrl).port);

  await expect(assertPortIsFree(port, 'api-port').finally(server.stop)).rejects.toThrow(
    /is in use.*--api-port/,
  );
});
