import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { arrayBuffer } from 'node:stream/consumers';

import type { FakeServer } from './fakeServer';
import type { ListenOptions, RunningServer } from '../api-client/types';

export async function serveFakeServer(
  fakeServer: FakeServer,
  { host = '127.0.0.1', port = 0, allowedOrigins = [] }: ListenOptions = {},
): Promise<RunningServer> {
  const httpServer = createServer((incoming, outgoing) => {
    const { origin = '' } = incoming.headers;
    if (allowedOrigins.includes(origin)) {
      outgoing.setHeader('Access-Control-Allow-Origin', origin);
      outgoing.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type, X-Device-Time');
    }
    if (incoming.method === 'OPTIONS') outgoing.writeHead(204).end();
    else forwardRequest(fakeServer, incoming, outgoing).catch((error: Error) => outgoing.destroy(error));
  });
  await once(httpServer.listen(port, host), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    fetch,
    async stop() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

async function forwardRequest(fakeServer: FakeServer, incoming: IncomingMessage, outgoing: ServerResponse) {
  const disconnection = new AbortController();
  outgoing.on('close', () => disconnection.abort());
  const body = await arrayBuffer(incoming);
  const response = await fakeServer.handleRequest(
    new Request(fakeServer.baseUrl + incoming.url, {
      method: incoming.method,
      headers: incoming.headers as Record<string, string>,
      body: body.byteLength > 0 ? body : null,
      signal: disconnection.signal,
    }),
  );
  if (response.type === 'error') {
    outgoing.destroy();
  } else {
    outgoing.writeHead(response.status, {
      'Content-Type': response.headers.get('Content-Type') ?? 'text/plain',
    });
    outgoing.end(Buffer.from(await response.arrayBuffer()));
  }
}
