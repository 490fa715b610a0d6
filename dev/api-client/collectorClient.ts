import { createApiSession, getResponseData } from './session';
import type { ServerConnection } from './types';
import type { Schemas, VisitSubmission } from '../../src/domain/types';
import { COLLECTOR_USER } from '../seed/users';

export type CollectorClient = Awaited<ReturnType<typeof createCollectorClient>>;

/** Acts as a collector's phone, without the app. Each call rejects with a ResponseError unless it succeeds. */
export async function createCollectorClient(
  server: ServerConnection,
  user: Schemas['UserInput'] = COLLECTOR_USER,
) {
  const session = await createApiSession(server, { ...user, deviceId: `phone-${user.username}` });
  const { api } = session;

  return {
    ...session,
    getVisitChanges: (since?: string) =>
      api.GET('/visits/changes', { params: { query: { since } } }).then(getResponseData),

    /** Returns the report's status with the HTTP `status`. */
    async submitDayReport(body: Schemas['DayReport']) {
      const result = await api.POST('/day-reports', { body });
      return { ...getResponseData(result), status: result.response.status };
    },

    /** Returns the acknowledgement with the HTTP `status`. */
    async submitVisit(visit: VisitSubmission, photosById: Record<string, BlobPart> = {}) {
      const body = { visit: JSON.stringify(visit) };
      const form = new FormData();
      form.append('visit', body.visit);
      for (const [id, content] of Object.entries(photosById)) {
        form.append('photos', new Blob([content], { type: 'image/jpeg' }), `${id}.jpg`);
      }
      const result = await api.POST('/visits', { body, bodySerializer: () => form });
      return { ...getResponseData(result), status: result.response.status };
    },
  };
}
