import type { Schemas } from '../domain/types';

/** The API gave no answer. `invalid_response` is an answer from something else, such as a captive portal. */
export type ConnectionErrorCode = 'unreachable' | 'timeout' | 'invalid_response';

export class ConnectionError extends Error {
  constructor(
    readonly code: ConnectionErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ConnectionError';
  }
}

/** The API refused the request in its own problem JSON. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ProblemCode'],
    detail: string,
  ) {
    super(`status=${status} code=${code}: ${detail}`);
    this.name = 'ProblemError';
  }
}

export function hasProblemStatus(error: unknown, ...statuses: number[]): error is ProblemError {
  return error instanceof ProblemError && statuses.includes(error.status);
}
