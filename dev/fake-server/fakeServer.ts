import { z } from 'zod';

import { createUser } from './accounts';
import { applyFault, consumeFault, type Fault, faultSchema } from './faults';
import { createProblemResponse, ProblemError } from './problem';
import { type ParsedRequest, parseRequest } from './request';
import { routeRequest } from './routes';
import { createServerState, type ServerState } from './state';
import { OFFICE_USER } from '../seed/users';

export const FAULTS_PATH = '/fake/faults';

/**
 * The office server in memory. It starts with OFFICE_USER and no other data.
 * It calculates no flags or medians, and does not validate requests against the contract's schemas.
 */
export class FakeServer {
  /** For in-process use: `fetch` ignores the origin. */
  readonly baseUrl = 'https://office.example.com';
  /** Every API request so far, oldest first, including those that a fault answered. */
  readonly requests: ParsedRequest[] = [];
  private state = createServerState();
  private faults: Fault[] = [];

  constructor() {
    createUser(this.state, OFFICE_USER);
  }

  /** Pass it as `adapters.fetch`. */
  readonly fetch: typeof fetch = async (input, init) => {
    const response = await this.handleRequest(new Request(input, init));
    if (response.type === 'error') throw new TypeError('fetch failed: the connection closed');
    return response;
  };

  /** Resolves to `Response.error()` when the connection must close with no response. */
  async handleRequest(request: Request): Promise<Response> {
    try {
      const parsed = await parseRequest(request);
      if (parsed.path === FAULTS_PATH) return this.handleFaultsRequest(parsed);

      request.signal.throwIfAborted();
      this.requests.push(parsed);
      const fault = consumeFault(this.faults, parsed);
      return fault
        ? await applyFault(fault, this.state, parsed, request.signal)
        : routeRequest(this.state, parsed);
    } catch (error) {
      if (request.signal.aborted) return Response.error();
      return createProblemResponse(
        error instanceof ProblemError ? error : new ProblemError('internal_error', String(error)),
      );
    }
  }

  addFault(fault: Fault): void {
    this.faults.push({ ...fault });
  }

  clearFaults(): void {
    this.faults = [];
  }

  /** Office clients stay signed in. */
  expireCollectorTokens(): void {
    for (const [token, userId] of this.state.userIdsByToken) {
      if (this.state.accounts.get(userId)?.user.role === 'collector') this.state.userIdsByToken.delete(token);
    }
  }

  createBackup(): ServerState {
    return createServerState(this.state);
  }

  restoreBackup(backup: ServerState): void {
    this.state = createServerState({ ...backup, lastTimestampMs: this.state.lastTimestampMs });
  }

  private handleFaultsRequest({ method, json }: ParsedRequest): Response {
    if (method === 'DELETE') this.clearFaults();
    if (method === 'POST') {
      const result = faultSchema.safeParse(json);
      if (!result.success) throw new ProblemError('validation_failed', z.prettifyError(result.error));
      this.addFault(result.data);
    }
    return Response.json(this.faults);
  }
}
