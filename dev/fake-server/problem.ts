import { STATUS_CODES } from 'node:http';

import type { Schemas } from '../../src/domain/types';

export type ProblemCode = Schemas['ProblemCode'];

// The first code of each status is that status's default.
export const STATUS_BY_PROBLEM_CODE: Record<ProblemCode, number> = {
  malformed_request: 400,
  token_invalid: 401,
  invalid_credentials: 401,
  device_revoked: 401,
  user_deactivated: 401,
  forbidden: 403,
  not_found: 404,
  method_not_allowed: 405,
  revision_conflict: 409,
  state_conflict: 409,
  already_exists: 409,
  request_too_large: 413,
  validation_failed: 422,
  reading_below_previous: 422,
  reading_out_of_range: 422,
  amount_out_of_range: 422,
  totals_mismatch: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly field?: string,
  ) {
    super(detail);
  }
}

export function createProblemResponse(
  { code, message, field }: ProblemError,
  status = STATUS_BY_PROBLEM_CODE[code],
): Response {
  const title = STATUS_CODES[status] ?? 'Error';
  const problem: Schemas['ProblemDetails'] = { title, status, code, detail: message, field };
  return Response.json(problem, { status, headers: { 'Content-Type': 'application/problem+json' } });
}

export function getDefaultProblemCode(status: number): ProblemCode {
  const codes = Object.keys(STATUS_BY_PROBLEM_CODE) as ProblemCode[];
  return codes.find((code) => STATUS_BY_PROBLEM_CODE[code] === status) ?? 'internal_error';
}
