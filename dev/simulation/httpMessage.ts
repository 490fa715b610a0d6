import type { SubmissionKey } from './model/model';

/** Only its path and query are used, because the server's port can change at a restart. */
export const API_URL = 'http://127.0.0.1';

/** A request that can be sent any number of times. */
export interface RequestMessage {
  method: string;
  path: string;
  headers: Record<string, string>;
  body: Buffer;
}

export interface ResponseMessage {
  status: number;
  body: string;
}

export async function readRequest(request: Request): Promise<RequestMessage> {
  const headers: RequestMessage['headers'] = {};
  request.headers.forEach((value, name) => (headers[name] = value));
  const body = Buffer.from(await request.arrayBuffer());
  return { method: request.method, path: request.url.slice(API_URL.length), headers, body };
}

export function buildResponse({ status, body }: ResponseMessage): Response {
  return new Response(body || null, { status });
}

/** The `visit` part is the first line of the multipart body that holds a JSON object. */
export function findSubmission({ path, body }: RequestMessage): SubmissionKey | null {
  if (path !== '/visits') return null;
  const startIndex = body.indexOf('\n{');
  return JSON.parse(body.toString('utf8', startIndex, body.indexOf('\r', startIndex))) as SubmissionKey;
}
