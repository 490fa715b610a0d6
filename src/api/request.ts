import type { ZodType } from 'zod/v3';

import { ConnectionError, ProblemError } from './errors';
import { problemSchema } from './responseSchemas';
import type { Adapters } from '../adapters/types';
import type { Schemas } from '../domain/types';

export const REQUEST_TIMEOUT_MS = 20_000;

interface FetchResult<Body> {
  data?: Body;
  error?: Schemas['ProblemDetails'];
  response: Response;
}

interface RequestContext extends Pick<Adapters, 'startTimer'> {
  cancelSignal?: AbortSignal;
}

type SendRequest<Body> = (options: Pick<RequestInit, 'signal' | 'redirect'>) => Promise<FetchResult<Body>>;

/** Returns a body that matches `bodySchema`, or throws a ProblemError or a ConnectionError. */
export async function executeRequest<Body>(
  sendRequest: SendRequest<Body>,
  bodySchema: ZodType,
  context: RequestContext,
): Promise<Body> {
  const { data, error, response } = await sendWithTimeout(sendRequest, context);
  if (response.ok && bodySchema.safeParse(data).success) return data as Body;
  if (error && problemSchema.safeParse(error).success && error.status === response.status) {
    throw new ProblemError(error.status, error.code, error.detail);
  }
  throw new ConnectionError(
    'invalid_response',
    `the body with status=${response.status} is not the API's JSON`,
  );
}

async function sendWithTimeout<Body>(
  sendRequest: SendRequest<Body>,
  { startTimer, cancelSignal }: RequestContext,
): Promise<FetchResult<Body>> {
  if (cancelSignal?.aborted) throw createAbortError(cancelSignal);

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const cancelTimer = startTimer(abortRequest, REQUEST_TIMEOUT_MS);
  cancelSignal?.addEventListener('abort', abortRequest);
  // On Android, Expo's response.text() never settles after an abort, so the abort must end the wait itself.
  const abortRejection = new Promise<never>((_, reject) =>
    controller.signal.addEventListener('abort', reject),
  );

  try {
    // Following a redirect would send the token or the password to another address.
    return await Promise.race([
      sendRequest({ signal: controller.signal, redirect: 'manual' }),
      abortRejection,
    ]);
  } catch (cause) {
    if (controller.signal.aborted) throw createAbortError(cancelSignal);
    // The name is compared because the parser's SyntaxError can belong to another realm.
    if ((cause as Error).name === 'SyntaxError') {
      throw new ConnectionError('invalid_response', 'the response body is not JSON', { cause });
    }
    throw new ConnectionError('unreachable', 'fetch failed', { cause });
  } finally {
    cancelTimer();
    cancelSignal?.removeEventListener('abort', abortRequest);
  }
}

function createAbortError(cancelSignal?: AbortSignal): ConnectionError {
  return cancelSignal?.aborted
    ? new ConnectionError('unreachable', 'cancelSignal is aborted')
    : new ConnectionError('timeout', `no complete response within timeoutMs=${REQUEST_TIMEOUT_MS}`);
}
