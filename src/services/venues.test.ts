import { findVenueDetail, getRouteSize, listVenues } from './venues';
import { saveRecord } from './visit/editing';
import { startVisit } from './visit/opening';
import { buildMachine, buildVenue } from '../../dev/testing/builders';
import { createOfflinePhone, storeMasterRows } from '../../dev/testing/phone';

function listVenueNames(runtime, query = '') {
  return listVenues(runtime, { query, filter: 'all', today: new Date(), limit: 50 }).map(
    ({ venue }) => venue.name,
  );
}

test.each([
  ['caffe forli', ['Caffè Forlì']],
  ['100%_', ['Bar 100%_']],
  ['l’angolo', ["L'Angolo"]],
  ['', ['Bar 100%_', 'Bar 1000', 'Caffè Forlì', "L'Angolo"]],
])('a search for %j finds %j', async (query, expectedNames) => {
  const names = ['Caffè Forlì', "L'Angolo", 'Bar 1000', 'Bar 100%_'];
  const { runtime } = await createOfflinePhone({
    venues: names.map((name) => buildVenue({ id: name, name, town: 'Imola' })),
  });

  expect(listVenueNames(runtime, query)).toEqual(expectedNames);
});

test('an inactive venue is not listed', async () => {
  const { runtime } = await createOfflinePhone({ venues: [buildVenue({ active: false })] });

  expect(listVenueNames(runtime)).toEqual([]);
});

test('an inactive venue stays listed while it has an open visit', async () => {
  const { runtime } = await createOfflinePhone();
  startVisit(runtime, 'V001');

  storeMasterRows(runtime, { venues: [buildVenue({ active: false })] });

  expect(listVenueNames(runtime)).toEqual(['Bar Centrale']);
});

test('a row with an older updatedAt does not overwrite a venue', async () => {
  const { runtime } = await createOfflinePhone({
    venues: [buildVenue({ name: 'Newer', updatedAt: '2027-01-02T00:00:00.5Z' })],
  });

  storeMasterRows(runtime, { venues: [buildVenue({ name: 'Older', updatedAt: '2027-01-02T00:00:00Z' })] });

  expect(listVenueNames(runtime)).toEqual(['Newer']);
});

test("the debt shown includes the open visit's loan", async () => {
  const { runtime } = await createOfflinePhone({ venues: [buildVenue({ residualDebtCents: 12000 })] });

  saveRecord(runtime, startVisit(runtime, 'V001'), 'cashOps', {
    id: 'loan',
    type: 'loan',
    amountCents: 10000,
  });

  expect(findVenueDetail(runtime, 'V001').debtCents).toBe(22000);
});

test('the route size counts only the unremoved machines at active venues', async () => {
  const { runtime } = await createOfflinePhone({
    venues: [buildVenue({ id: 'V001' }), buildVenue({ id: 'V002', active: false })],
    machines: [
      buildMachine({ id: 'M001', venueId: 'V001' }),
      buildMachine({ id: 'M002', venueId: 'V001', status: 'removed' }),
      buildMachine({ id: 'M003', venueId: 'V002' }),
      buildMachine({ id: 'M004', venueId: 'V002', status: 'removed' }),
      buildMachine({ id: 'M005', venueId: null }),
    ],
  });

  expect(getRouteSize(runtime)).toEqual({ venueCount: 1, machineCount: 1 });
});
