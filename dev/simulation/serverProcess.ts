import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { Agent, type IncomingMessage, request as createHttpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import { Client } from 'pg';

import type { VirtualClock } from './clock';
import {
  API_URL,
  buildResponse,
  readRequest,
  type RequestMessage,
  type ResponseMessage,
} from './httpMessage';
import type { ServerConnection } from '../api-client/types';
import { waitForExit } from '../childProcess';
import { createTestDatabaseName, dropDatabase, getDatabaseUrl } from '../go-server/database';
import { type GoServer, initializeDatabase, startGoServer } from '../go-server/goServer';

const REAL_TIMEOUT_MS = 60_000;

/** The Go server on its own database and on the virtual clock. */
export class ServerProcess {
  requestCount = 0;
  /** Reaches the server with no faults. */
  readonly connection: ServerConnection = {
    baseUrl: API_URL,
    fetch: async (input, init) =>
      buildResponse(await this.sendRequest(await readRequest(new Request(input, init)))),
  };

  private readonly databaseName = createTestDatabaseName();
  private readonly clockDirectory = mkdtempSync(path.join(tmpdir(), 'tallyroute-simulation-'));
  private readonly clockPath = path.join(this.clockDirectory, 'clock');
  private readonly agent = new Agent({ keepAlive: true });
  private database?: Client;
  private goServer?: GoServer;

  constructor(
    private readonly clock: VirtualClock,
    private readonly port?: number,
  ) {}

  async start(): Promise<void> {
    writeFileSync(this.clockPath, '');
    await initializeDatabase(this.databaseName);
    this.database = new Client(getDatabaseUrl(this.databaseName));
    await this.database.connect();
    // PostgreSQL is never killed here, so waiting for the disk would change no result.
    await this.queryRows(`ALTER DATABASE ${this.databaseName} SET synchronous_commit = off`);
    await this.startProcess();
  }

  /** Also drops the database. */
  async stop(): Promise<void> {
    this.agent.destroy();
    await this.goServer?.stop();
    await this.database?.end();
    rmSync(this.clockDirectory, { recursive: true });
    await dropDatabase(this.databaseName);
  }

  async queryRows<Row>(statement: string, values: unknown[] = []): Promise<Row[]> {
    return (await this.database!.query(statement, values)).rows as Row[];
  }

  async sendRequest({ body, ...options }: RequestMessage): Promise<ResponseMessage> {
    this.requestCount++;
    // The file is overwritten without truncation, so a concurrent request never reads it empty.
    writeFileSync(this.clockPath, new Date(this.clock.timeMs).toISOString(), { flag: 'r+' });
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const request = createHttpRequest(this.goServer!.baseUrl, { ...options, agent: this.agent }, resolve);
      request.setTimeout(REAL_TIMEOUT_MS, () =>
        request.destroy(new Error(`path=${options.path} has no response after ${REAL_TIMEOUT_MS} ms`)),
      );
      request.on('error', reject).end(body);
    });
    return { status: response.statusCode!, body: await readText(response) };
  }

  async restartProcess(): Promise<void> {
    this.goServer!.process.kill('SIGKILL');
    await waitForExit(this.goServer!.process);
    this.agent.destroy();
    await this.startProcess();
  }

  /**
   * Kills the server inside the transaction of `request`, which has a new revision, before its ledger entry.
   * A request with an expired token starts no transaction, so the server is killed after its 401.
   */
  async restartDuringTransaction(request: RequestMessage): Promise<void> {
    await this.queryRows('BEGIN; LOCK TABLE ledger_entries IN SHARE MODE');
    let status: number | undefined;
    const outcome = Promise.allSettled([
      this.sendRequest(request).then((response) => (status = response.status)),
    ]);
    const deadlineMs = Date.now() + REAL_TIMEOUT_MS;
    while (status !== 401 && !(await this.hasBlockedLedgerWrite())) {
      if (status !== undefined || Date.now() > deadlineMs) {
        throw new Error(`a new revision caused no write to ledger_entries: status=${status}`);
      }
      await waitForDelay(2);
    }
    await this.restartProcess();
    await outcome;
    await this.queryRows('ROLLBACK');
    // This lock waits for the killed transaction's rollback, whose timing would otherwise affect `nextSince`.
    await this.queryRows('BEGIN; LOCK TABLE ledger_entries IN SHARE MODE; ROLLBACK');
  }

  private async startProcess(): Promise<void> {
    this.goServer = await startGoServer(this.databaseName, {
      mainPackage: './dev/simulation',
      port: this.port,
      env: { CLOCK_FILE: this.clockPath },
    });
  }

  private async hasBlockedLedgerWrite(): Promise<boolean> {
    const blockedLocks = await this.queryRows(
      `SELECT FROM pg_locks
       WHERE NOT granted AND mode = 'RowExclusiveLock' AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`,
    );
    return blockedLocks.length > 0;
  }
}
