import { submitDayReports } from './dayReports';
import { buildDemoMachines } from './machines';
import { loadOfficeData } from './officeData';
import { ROUTE_VENUES } from './route';
import { type ScheduledVisit, scheduleVisits } from './schedule';
import { COLLECTOR_USER, SECOND_COLLECTOR_USER } from './users';
import { buildDemoVisit } from './visits';
import type { VisitSubmission } from '../../src/domain/types';
import { formatReceiptNumber } from '../../src/domain/visit/closing';
import { type CollectorClient, createCollectorClient } from '../api-client/collectorClient';
import type { OfficeClient } from '../api-client/officeClient';
import type { ServerConnection } from '../api-client/types';
import { buildVenue } from '../testing/builders';

/** Loads the demo route, its visits and their hand-overs into a server that has only its office user. */
export async function loadDemoData(server: ServerConnection): Promise<OfficeClient> {
  const venues = ROUTE_VENUES.map(({ id, name, town, managerName, terms }) =>
    buildVenue({ id, name, town, managerName, ...terms }),
  );
  const office = await loadOfficeData(server, { venues, machines: buildDemoMachines() });

  const visits = scheduleVisits(new Date());
  for (const user of [COLLECTOR_USER, SECOND_COLLECTOR_USER]) {
    const collector = await createCollectorClient(server, user);
    const submittedVisits = await submitVisits(
      collector,
      visits.filter(({ username }) => username === user.username),
    );
    await submitDayReports(collector, office, submittedVisits);
  }
  return office;
}

/** As on a phone, each visit starts from the rows of the venue's previous acknowledgement. */
async function submitVisits(collector: CollectorClient, visits: ScheduledVisit[]) {
  const { user, receiptSeries } = collector.login;
  const { venues, machines } = await collector.getMasterData();
  const rowsByVenueId = new Map(
    venues.map((venue) => [
      venue.id,
      { venue, machines: machines.filter(({ venueId }) => venueId === venue.id) },
    ]),
  );

  const submittedVisits: (VisitSubmission & { venueName: string })[] = [];
  for (const [index, scheduled] of visits.entries()) {
    const venueId = scheduled.routeVenue.id;
    const header = { userId: user.id, receiptNumber: formatReceiptNumber(receiptSeries, index + 1) };
    const visit = buildDemoVisit(scheduled, rowsByVenueId.get(venueId)!, header);
    rowsByVenueId.set(venueId, await collector.submitVisit(visit));
    submittedVisits.push({ ...visit, venueName: scheduled.routeVenue.name });
  }
  return submittedVisits;
}
