import { ProblemError } from './problem';
import type { VisitSubmission } from '../../src/domain/types';

export interface ParsedRequest {
  method: string;
  path: string;
  since: string | null;
  token: string;
  deviceTime: string | null;
  json: unknown;
  /** The `visit` part of a multipart body. */
  visit: VisitSubmission | null;
  /** The `photos` parts of a multipart body, by photo id. */
  photos: Map<string, ArrayBuffer>;
}

export async function parseRequest(request: Request): Promise<ParsedRequest> {
  const { pathname, searchParams } = new URL(request.url);
  const isMultipart = request.headers.get('Content-Type')?.startsWith('multipart/form-data');
  const parts = isMultipart ? await readFormParts(request) : [];

  const photos = new Map<string, ArrayBuffer>();
  let visitJson = '';
  for (const [name, value] of parts) {
    if (name === 'visit' && typeof value === 'string') visitJson = value;
    if (name === 'photos' && typeof value !== 'string') {
      photos.set(value.name.replace(/\.jpg$/, ''), await value.arrayBuffer());
    }
  }
  return {
    method: request.method,
    path: pathname,
    since: searchParams.get('since'),
    token: request.headers.get('Authorization')?.replace(/^Bearer /, '') ?? '',
    deviceTime: request.headers.get('X-Device-Time'),
    json: isMultipart ? null : parseJson(await request.text()),
    visit: parseJson(visitJson) as VisitSubmission | null,
    photos,
  };
}

async function readFormParts(request: Request): Promise<[string, string | File][]> {
  // React Native's global declaration of FormData hides the methods that Node's has.
  return [...((await request.formData()) as unknown as Iterable<[string, string | File]>)];
}

function parseJson(text: string): unknown {
  try {
    return text === '' ? null : JSON.parse(text);
  } catch (error) {
    throw new ProblemError('malformed_request', `the body is not JSON: ${String(error)}`);
  }
}
