import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { SetupError } from '../setupError';

// Loopback and VPN interfaces report this.
const NO_HARDWARE_ADDRESS = '00:00:00:00:00:00';

/** The address at which a phone on the same network reaches this computer. */
export function getLanAddress(interfaces = networkInterfaces()): string {
  const entry = Object.values(interfaces)
    .flatMap((entries) => entries ?? [])
    .find(({ family, mac }) => family === 'IPv4' && mac !== NO_HARDWARE_ADDRESS);
  return entry?.address ?? 'localhost';
}

export function findFreePort(): Promise<number> {
  return bindAndReleasePort(0);
}

export async function assertPortIsFree(port: number, optionName: string): Promise<void> {
  await bindAndReleasePort(port).catch(({ code }: NodeJS.ErrnoException) => {
    const reason = code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${code})`;
    throw new SetupError(
      `Port ${port} ${reason}: free it, or choose another with "-- --${optionName} PORT".`,
    );
  });
}

async function bindAndReleasePort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
