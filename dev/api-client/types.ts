/** How to reach the Go server or the fake. */
export interface ServerConnection {
  baseUrl: string;
  fetch: typeof fetch;
}

export interface RunningServer extends ServerConnection {
  stop(): Promise<void>;
}

/** The default is a free loopback port that no browser origin can call. */
export interface ListenOptions {
  host?: string;
  port?: number;
  allowedOrigins?: string[];
}
