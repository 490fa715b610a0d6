import { createApiSession, getResponseData } from './session';
import type { ServerConnection } from './types';
import type { operations } from '../../src/domain/contract.gen';
import type { Schemas } from '../../src/domain/types';
import { OFFICE_USER } from '../seed/users';

export type OfficeClient = Awaited<ReturnType<typeof createOfficeClient>>;
export type VenueRow = Schemas['VenueInput'] & { id: string };
export type MachineRow = Schemas['MachineInput'] & { id: string };

/** Acts as the office's software. Each call rejects with a ResponseError unless it succeeds. */
export async function createOfficeClient(server: ServerConnection) {
  const session = await createApiSession(server, { ...OFFICE_USER, deviceId: 'office-software' });
  const { api } = session;

  return {
    ...session,
    createUser: (body: Schemas['UserInput']) => api.POST('/office/users', { body }).then(getResponseData),
    putCompany: (body: Schemas['CompanyInput']) => api.PUT('/office/company', { body }).then(getResponseData),
    putVenue: ({ id, ...body }: VenueRow) =>
      api.PUT('/office/venues/{id}', { params: { path: { id } }, body }).then(getResponseData),
    putMachine: ({ id, ...body }: MachineRow) =>
      api.PUT('/office/machines/{id}', { params: { path: { id } }, body }).then(getResponseData),
    /** The fake server lacks this route. */
    adjustDebt: (id: string, body: Schemas['DebtAdjustment']) =>
      api
        .POST('/office/venues/{id}/debt-adjustments', { params: { path: { id } }, body })
        .then(getResponseData),
    /** The fake server lacks this route. */
    correctMeters: (id: string, body: Schemas['MeterCorrection']) =>
      api
        .POST('/office/machines/{id}/meter-corrections', { params: { path: { id } }, body })
        .then(getResponseData),
    /** The fake server lacks this route. */
    listVisits: (query: operations['listVisits']['parameters']['query'] = {}) =>
      api.GET('/office/visits', { params: { query } }).then(getResponseData),
    getVisit: (id: string) =>
      api.GET('/office/visits/{id}', { params: { path: { id } } }).then(getResponseData),
    rejectVisit: (id: string, body: Schemas['RejectRequest']) =>
      api.POST('/office/visits/{id}/reject', { params: { path: { id } }, body }).then(getResponseData),
    voidVisit: (id: string, body: Schemas['VoidRequest']) =>
      api.POST('/office/visits/{id}/void', { params: { path: { id } }, body }).then(getResponseData),
    /** The fake server lacks this route. */
    listDayReports: (query: operations['listDayReports']['parameters']['query'] = {}) =>
      api.GET('/office/day-reports', { params: { query } }).then(getResponseData),
    getDayReport: (id: string) =>
      api.GET('/office/day-reports/{id}', { params: { path: { id } } }).then(getResponseData),
    confirmDayReport: (id: string, body: Schemas['ConfirmationInput']) =>
      api.POST('/office/day-reports/{id}/confirm', { params: { path: { id } }, body }).then(getResponseData),
    applyMovement: (id: string) =>
      api.POST('/office/movements/{id}/apply', { params: { path: { id } } }).then(getResponseData),
    cancelMovement: (id: string) =>
      api.POST('/office/movements/{id}/cancel', { params: { path: { id } } }).then(getResponseData),
  };
}
