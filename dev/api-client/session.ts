import createClient from 'openapi-fetch';

import type { ServerConnection } from './types';
import type { paths } from '../../src/domain/contract.gen';
import type { Schemas } from '../../src/domain/types';

export class ResponseError extends Error {
  readonly status: number;
  readonly code?: Schemas['ProblemCode'];
  readonly field?: string;

  constructor(response: Response, problem?: Schemas['ProblemDetails']) {
    super(`status=${response.status} from ${response.url}: ${JSON.stringify(problem)}`);
    this.status = response.status;
    this.code = problem?.code;
    this.field = problem?.field;
  }
}

interface ApiResult<Data> {
  data?: Data;
  error?: Schemas['ProblemDetails'];
  response: Response;
}

/** Throws a ResponseError unless the status is 2xx. */
export function getResponseData<Data>({ data, error, response }: ApiResult<Data>): Data {
  if (!response.ok) throw new ResponseError(response, error);
  return data as Data;
}

/** Logs in, and returns the calls that both roles have. `api` reaches every other route. */
export async function createApiSession(server: ServerConnection, credentials: Schemas['Credentials']) {
  const { username, password, deviceId } = credentials;
  const options = { baseUrl: server.baseUrl, fetch: server.fetch };
  const login = await createClient<paths>(options)
    .POST('/auth/login', { body: { username, password, deviceId } })
    .then(getResponseData);
  const api = createClient<paths>({ ...options, headers: { Authorization: `Bearer ${login.token}` } });

  const getMasterData = (since?: string) =>
    api.GET('/master', { params: { query: { since } } }).then(getResponseData);

  return {
    api,
    login,
    getMasterData,
    getVenue: async (id: string) => getById((await getMasterData()).venues, id),
    getMachine: async (id: string) => getById((await getMasterData()).machines, id),
    async getPhoto(id: string): Promise<Uint8Array> {
      const result = await api.GET('/photos/{id}', { params: { path: { id } }, parseAs: 'arrayBuffer' });
      return new Uint8Array(getResponseData(result));
    },
    logOut: () => api.POST('/auth/logout').then(getResponseData),
  };
}

function getById<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new Error(`id=${id} is not in the master data`);
  return row;
}
