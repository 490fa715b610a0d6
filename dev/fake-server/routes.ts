import { authorizeToken, createUser, logIn } from './accounts';
import { confirmDayReport, getDayReportDetail, submitDayReport } from './dayReports';
import { getMasterData, putCompany, putMachine, putVenue } from './masterData';
import { decideMovement } from './movements';
import { ProblemError } from './problem';
import type { ParsedRequest } from './request';
import type { ServerState } from './state';
import { submitVisit } from './submission';
import { getPhoto, getVisitChanges, getVisitDetail, reviewVisit } from './visits';
import type { paths } from '../../src/domain/contract.gen';
import type { Schemas, User } from '../../src/domain/types';

type Route = `${'GET' | 'POST' | 'PUT'} ${keyof paths}`;

const PATH_ID_PATTERN = /(?<=^\/photos\/|^\/office\/[\w-]+\/)[^/]+/;

/** Throws a ProblemError for a request that the API refuses. */
export function routeRequest(state: ServerState, request: ParsedRequest): Response {
  const { method, path, token, since, json } = request;
  const route = `${method} ${path.replace(PATH_ID_PATTERN, '{id}')}` as Route;
  const id = decodeURIComponent(PATH_ID_PATTERN.exec(path)?.[0] ?? '');

  switch (route) {
    case 'GET /healthz':
      return Response.json({ status: 'ok' });
    case 'POST /auth/login':
      return Response.json(logIn(state, json as Schemas['Credentials']));
    case 'POST /auth/logout':
      authorizeToken(state, token);
      state.userIdsByToken.delete(token);
      return new Response(null, { status: 204 });
    case 'GET /master':
      authorizeToken(state, token);
      return Response.json(getMasterData(state, since));
    case 'POST /visits':
      return submitVisit(state, authorizeToken(state, token, 'collector'), request);
    case 'GET /visits/changes':
      return Response.json(getVisitChanges(state, authorizeToken(state, token, 'collector'), since));
    case 'POST /day-reports':
      return submitDayReport(state, authorizeToken(state, token, 'collector'), json as Schemas['DayReport']);
    case 'GET /photos/{id}':
      return getPhoto(state, authorizeToken(state, token), id);
    default:
      if (!path.startsWith('/office/')) throw createUnknownRouteError(route);
      return routeOfficeRequest(state, authorizeToken(state, token, 'office'), route, id, json);
  }
}

function routeOfficeRequest(
  state: ServerState,
  user: User,
  route: Route,
  id: string,
  json: unknown,
): Response {
  switch (route) {
    case 'POST /office/users':
      return Response.json(createUser(state, json as Schemas['UserInput']), { status: 201 });
    case 'PUT /office/company':
      return Response.json(putCompany(state, json as Schemas['CompanyInput']));
    case 'PUT /office/venues/{id}':
      return Response.json(putVenue(state, id, json as Schemas['VenueInput']));
    case 'PUT /office/machines/{id}':
      return Response.json(putMachine(state, id, json as Schemas['MachineInput']));
    case 'GET /office/visits/{id}':
      return Response.json(getVisitDetail(state, id));
    case 'POST /office/visits/{id}/reject':
      return Response.json(reviewVisit(state, id, 'rejected', json as Schemas['RejectRequest']));
    case 'POST /office/visits/{id}/void':
      return Response.json(reviewVisit(state, id, 'voided', json as Schemas['VoidRequest']));
    case 'GET /office/day-reports/{id}':
      return Response.json(getDayReportDetail(state, id));
    case 'POST /office/day-reports/{id}/confirm':
      return Response.json(confirmDayReport(state, user, id, json as Schemas['ConfirmationInput']));
    case 'POST /office/movements/{id}/apply':
      return Response.json(decideMovement(state, id, 'applied'));
    case 'POST /office/movements/{id}/cancel':
      return Response.json(decideMovement(state, id, 'cancelled'));
    default:
      throw createUnknownRouteError(route);
  }
}

function createUnknownRouteError(route: Route): ProblemError {
  return new ProblemError('not_found', `the fake server has no route "${route}"`);
}
