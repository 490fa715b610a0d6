import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import type { SimulationContext } from './context';
import { DifferenceError } from './difference';
import {
  buildResponse,
  findSubmission,
  readRequest,
  type RequestMessage,
  type ResponseMessage,
} from './httpMessage';
import { REQUEST_TIMEOUT_MS } from '../../src/api/request';

// No fault justifies a 409, a 422 or a 5xx: a phone sends only valid visits, and never changes a revision.
const EXPECTED_STATUSES = [200, 201, 204, 401];

/** One call of a phone's `fetch`. */
interface Exchange {
  request: Promise<RequestMessage>;
  deliverResponse(response: ResponseMessage): Promise<void>;
  resetConnection(): void;
}

/** Carries the phones' requests to the server in virtual time, with faults. */
export class FaultyNetwork {
  private serverDowntimeEndMs = 0;

  constructor(private readonly context: SimulationContext) {}

  /** The `fetch` adapter of one phone. As on a real network, a request still arrives after its abort. */
  createFetch(): typeof fetch {
    const { clock, faults } = this.context;
    let lastAcknowledgement: { visitId: string; response: ResponseMessage } | undefined;

    // HTTP has one response for each request, so a duplicate replaces the next visit's acknowledgement.
    function selectResponse(request: RequestMessage, response: ResponseMessage): ResponseMessage {
      const visitId = findSubmission(request)?.id;
      if (!visitId || response.status === 401) return response;
      const previous = lastAcknowledgement;
      lastAcknowledgement = { visitId, response };
      const isDuplicated =
        previous && previous.visitId !== visitId && faults.injectFault('responseDuplicated');
      return isDuplicated ? previous.response : response;
    }

    return (input, init) =>
      new Promise((resolve, reject) => {
        const request = readRequest(input instanceof Request ? input : new Request(input, init));
        const exchange = {
          request,
          deliverResponse: async (response: ResponseMessage) =>
            resolve(buildResponse(selectResponse(await request, response))),
          resetConnection: () => reject(new TypeError('fetch failed: connection reset')),
        };
        request.catch((error: unknown) => clock.reportError(error));
        this.transmitRequest(exchange);
      });
  }

  private transmitRequest(exchange: Exchange): void {
    const { clock, faults, random } = this.context;
    if (faults.injectFault('requestDropped')) return this.dropExchange(exchange);
    if (faults.injectFault('captivePortal')) {
      const page = { status: random.selectItem([200, 302, 401]), body: '<html>WiFi login</html>' };
      return this.transmitResponse(exchange, page);
    }
    if (faults.injectFault('requestDuplicatedLater')) {
      const delayMs = random.getInteger(
        1,
        random.selectItem([millisecondsInSecond, millisecondsInMinute, millisecondsInHour]),
      );
      clock.startTimer(async () => this.executeRequest(await exchange.request), delayMs);
    }
    clock.startTimer(async () => {
      const response = await this.receiveRequest(await exchange.request);
      if (response) this.transmitResponse(exchange, response);
      else this.dropExchange(exchange);
    }, this.getLatencyMs('requestDelayed'));
  }

  private transmitResponse(exchange: Exchange, { status, body }: ResponseMessage): void {
    const { clock, faults, random } = this.context;
    if (faults.injectFault('responseDropped')) return this.dropExchange(exchange);

    const isTruncated = body !== '' && faults.injectFault('responseTruncated');
    const response = {
      status,
      body: isTruncated ? body.slice(0, random.getInteger(0, body.length - 1)) : body,
    };
    clock.startTimer(() => exchange.deliverResponse(response), this.getLatencyMs('responseDelayed'));
  }

  /** The phone sees either a reset connection or its own timeout. */
  private dropExchange(exchange: Exchange): void {
    const { clock, random } = this.context;
    if (random.getBoolean(0.5))
      clock.startTimer(exchange.resetConnection, random.getInteger(1, millisecondsInSecond));
  }

  /** About half of the delays exceed the phone's timeout. */
  private getLatencyMs(faultName: 'requestDelayed' | 'responseDelayed'): number {
    const { faults, random } = this.context;
    return faults.injectFault(faultName)
      ? random.getInteger(2 * millisecondsInSecond, 2 * REQUEST_TIMEOUT_MS)
      : random.getInteger(20, 800);
  }

  /** Returns null when the server is down, or is killed before it answers. */
  private async receiveRequest(request: RequestMessage): Promise<ResponseMessage | null> {
    const { clock, faults, model, random, server } = this.context;
    if (clock.timeMs < this.serverDowntimeEndMs) return null;

    const submission = findSubmission(request);
    const isNewRevision = submission && model.isNewRevision(submission);
    if (isNewRevision && faults.injectFault('serverKilledBeforeCommit')) {
      await server.restartDuringTransaction(request);
    } else if (isNewRevision && faults.injectFault('serverKilledAfterCommit')) {
      await this.executeRequest(request);
      await server.restartProcess();
    } else {
      return faults.injectFault('requestDuplicatedConcurrently')
        ? this.executeConcurrentCopies(request)
        : this.executeRequest(request);
    }
    this.serverDowntimeEndMs =
      clock.timeMs + random.getInteger(millisecondsInSecond, 2 * millisecondsInMinute);
    return null;
  }

  /** Returns the response of the copy that took effect, so that the result does not depend on their order. */
  private async executeConcurrentCopies(request: RequestMessage): Promise<ResponseMessage> {
    const [first, second] = await Promise.all([this.executeRequest(request), this.executeRequest(request)]);
    return second.status === 201 || first.status === 401 ? second : first;
  }

  private async executeRequest(request: RequestMessage): Promise<ResponseMessage> {
    const { clock, model, server } = this.context;
    const response = await server.sendRequest(request);
    const submission = findSubmission(request);
    if (!EXPECTED_STATUSES.includes(response.status)) {
      const content = submission ? ` with visitId=${submission.id} revision=${submission.revision}` : '';
      throw new DifferenceError(
        `status of ${request.method} ${request.path}${content}`,
        EXPECTED_STATUSES,
        response,
      );
    }
    if (submission && response.status !== 401) {
      model.recordArrival(submission, clock.timeMs, Date.parse(request.headers['x-device-time'] ?? ''));
    }
    return response;
  }
}
