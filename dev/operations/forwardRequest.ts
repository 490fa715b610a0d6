import type { ServerConnection } from '../api-client/types';

/** Sends `request` to `server`, whatever its own address is, as a proxy does. */
export async function forwardRequest(request: Request, server: ServerConnection): Promise<Response> {
  const { pathname, search } = new URL(request.url);
  const { method, headers } = request;
  const body = request.body && (await request.arrayBuffer());
  return server.fetch(server.baseUrl + pathname + search, { method, headers, body });
}
