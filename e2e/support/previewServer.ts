import { once } from 'node:events';
import { createServer, get, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer as readBuffer } from 'node:stream/consumers';

import { stopProcess } from '../../dev/childProcess';
import { startExpoCli, waitForPreview } from '../../dev/runner/expo';
import { findFreePort } from '../../dev/runner/network';

/** The script of preview.html. */
const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web';
/** React's production build renders several times faster. Minifying takes longer than it saves. */
const PRODUCTION_BUNDLE_PATH = `${BUNDLE_PATH}&dev=false&minify=false`;

interface PreviewServer {
  origin: string;
  stop(): Promise<void>;
}

interface BufferedResponse {
  status: number;
  contentType: string;
  body: Buffer;
}

/** Serves the preview through a cache, because Metro serializes the bundle again for each request. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const metro = await startMetro();
  // Compiling here keeps it out of the first test's timeout.
  const responsesByPath = new Map([[BUNDLE_PATH, await compileBundle(metro.origin)]]);

  async function getCachedResponse(path: string): Promise<BufferedResponse> {
    const response = responsesByPath.get(path) ?? (await fetchResponse(metro.origin + path));
    responsesByPath.set(path, response);
    return response;
  }

  const server = createServer((request, response) => {
    getCachedResponse(request.url!).then(
      ({ status, contentType, body }) =>
        response
          .writeHead(status, { 'Content-Type': contentType, 'Cache-Control': 'max-age=3600' })
          .end(body),
      (error: Error) => response.writeHead(502).end(error.message),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      await metro.stop();
    },
  };
}

async function startMetro(): Promise<PreviewServer> {
  const port = await findFreePort();
  const origin = `http://localhost:${port}`;
  // CI=1 turns off file watching.
  const expo = await startExpoCli(['start', '--localhost', '--port', String(port)], { CI: '1' }, [
    'ignore',
    'ignore',
    'inherit',
  ]);
  await waitForPreview(expo, `${origin}/preview.html`);
  return { origin, stop: () => stopProcess(expo) };
}

async function compileBundle(metroOrigin: string): Promise<BufferedResponse> {
  const url = metroOrigin + PRODUCTION_BUNDLE_PATH;
  const response = await fetchResponse(url);
  if (response.status !== 200) throw new Error(`status=${response.status} from ${url}: ${response.body}`);
  return response;
}

/** Uses node:http, because the first compilation can outlast the 5-minute limit of `fetch`. */
async function fetchResponse(url: string): Promise<BufferedResponse> {
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    get(url, { agent: false }, resolve).on('error', reject),
  );
  return {
    status: response.statusCode!,
    contentType: response.headers['content-type'] ?? 'application/octet-stream',
    body: await readBuffer(response),
  };
}
