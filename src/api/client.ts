import createClient from 'openapi-fetch';

import { executeRequest } from './request';
import {
  createAcknowledgementSchema,
  createDayReportStatusSchema,
  emptyBodySchema,
  loginResultSchema,
  masterDataSchema,
  visitChangesSchema,
} from './responseSchemas';
import type { Adapters } from '../adapters/types';
import type { paths } from '../domain/contract.gen';
import type { Schemas, VisitSubmission } from '../domain/types';

interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  /** Cancels the client's current request and every later one. */
  signal?: AbortSignal;
}

type Acknowledgement = Schemas['VisitAcknowledgement'] & { isNewRevision: boolean };
export type ApiClient = ReturnType<typeof createApiClient>;

/** The phone's routes, for one address and one token. */
export function createApiClient(adapters: Adapters, { apiUrl, token, signal }: ApiClientOptions) {
  const client = createClient<paths>({
    baseUrl: apiUrl,
    fetch: adapters.fetch,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  const context = { startTimer: adapters.startTimer, cancelSignal: signal };

  return {
    logIn: (body: Schemas['Credentials']) =>
      executeRequest(
        (options) => client.POST('/auth/login', { ...options, body }),
        loginResultSchema,
        context,
      ),

    logOut: () => executeRequest((options) => client.POST('/auth/logout', options), emptyBodySchema, context),

    fetchMasterData: (since?: string) =>
      executeRequest(
        (options) => client.GET('/master', { ...options, params: { query: { since } } }),
        masterDataSchema,
        context,
      ),

    fetchVisitChanges: (since?: string) =>
      executeRequest(
        (options) => client.GET('/visits/changes', { ...options, params: { query: { since } } }),
        visitChangesSchema,
        context,
      ),

    submitDayReport: (body: Schemas['DayReport']) =>
      executeRequest(
        (options) => client.POST('/day-reports', { ...options, body }),
        createDayReportStatusSchema(body.id),
        context,
      ),

    submitVisit: (submission: VisitSubmission, photo?: Blob): Promise<Acknowledgement> =>
      executeRequest(
        async (options) => {
          const { data, error, response } = await client.POST('/visits', {
            ...options,
            params: { header: { 'X-Device-Time': adapters.getCurrentTime().toISOString() } },
            body: { visit: JSON.stringify(submission) },
            bodySerializer: ({ visit }) => buildVisitForm(visit, photo),
          });
          return { data: data && { ...data, isNewRevision: response.status === 201 }, error, response };
        },
        createAcknowledgementSchema(submission.id, submission.revision),
        context,
      ),
  };
}

function buildVisitForm(visitJson: string, photo?: Blob): FormData {
  const form = new FormData();
  form.append('visit', visitJson);
  if (photo) form.append('photos', photo);
  return form;
}
