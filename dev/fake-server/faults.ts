import { z } from 'zod';

import {
  createProblemResponse,
  getDefaultProblemCode,
  type ProblemCode,
  ProblemError,
  STATUS_BY_PROBLEM_CODE,
} from './problem';
import type { ParsedRequest } from './request';
import { routeRequest } from './routes';
import type { ServerState } from './state';
import { reviewVisit } from './visits';

const PORTAL_HTML = '<!doctype html><title>Free WiFi</title><h1>Accept the terms to continue</h1>';

const scopeSchema = z.strictObject({
  /** Only requests for exactly this path. */
  path: z.string().optional(),
  /** Only submissions of this venue's visits. */
  venueId: z.string().optional(),
  /** The number of requests to affect. The default is all of them. */
  count: z.int().positive().optional(),
});

export const faultSchema = z.discriminatedUnion('type', [
  // Handles the request after delayMs, unless the client aborts it first.
  scopeSchema.extend({ type: z.literal('delay'), delayMs: z.int().nonnegative() }),
  // Answers with the API's problem JSON.
  scopeSchema.extend({
    type: z.literal('status'),
    status: z.int().min(400).max(599),
    code: z.enum(Object.keys(STATUS_BY_PROBLEM_CODE) as ProblemCode[]).optional(),
  }),
  // Answers with a page, as a WiFi portal does. The default status is 200.
  scopeSchema.extend({ type: z.literal('html'), status: z.int().min(200).max(599).optional() }),
  // Closes the connection without handling the request.
  scopeSchema.extend({ type: z.literal('dropRequest') }),
  // Handles the request, then closes the connection.
  scopeSchema.extend({ type: z.literal('dropResponse') }),
  // Acknowledges a new revision, then rejects it as the office does.
  scopeSchema.extend({ type: z.literal('reject'), reason: z.string().min(1) }),
]);

export type Fault = z.infer<typeof faultSchema>;

/** Returns the first fault whose scope includes `request`, and decrements its count. */
export function consumeFault(faults: Fault[], request: ParsedRequest): Fault | undefined {
  const fault = faults.find(
    ({ type, path, venueId, count }) =>
      count !== 0 &&
      (!path || path === request.path) &&
      (!venueId || venueId === request.visit?.venueId) &&
      (type !== 'reject' || request.visit),
  );
  if (fault?.count) fault.count -= 1;
  return fault;
}

export async function applyFault(
  fault: Fault,
  state: ServerState,
  request: ParsedRequest,
  signal: AbortSignal,
): Promise<Response> {
  switch (fault.type) {
    case 'delay':
      await waitForDelay(fault.delayMs, signal);
      return routeRequest(state, request);
    case 'status': {
      const code = fault.code ?? getDefaultProblemCode(fault.status);
      return createProblemResponse(new ProblemError(code, `fault.status=${fault.status}`), fault.status);
    }
    case 'html':
      return new Response(PORTAL_HTML, { status: fault.status, headers: { 'Content-Type': 'text/html' } });
    case 'dropRequest':
      return Response.error();
    case 'dropResponse':
      routeRequest(state, request);
      return Response.error();
    case 'reject': {
      const response = routeRequest(state, request);
      if (request.visit && response.status === 201) {
        reviewVisit(state, request.visit.id, 'rejected', {
          revision: request.visit.revision,
          reason: fault.reason,
        });
      }
      return response;
    }
  }
}

// Uses the global setTimeout, which Jest's fake timers control.
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(signal.reason);
    });
  });
}
