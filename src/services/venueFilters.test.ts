import { findVenueDetail, listVenues } from './venues';
import { saveRecord } from './visit/editing';
import { startVisit } from './visit/opening';
import { buildMachine, buildVenue } from '../../dev/testing/builders';
import { createOfflinePhone, storeMasterRows } from '../../dev/testing/phone';
import { buildCashPayment } from '../../dev/testing/submissions';
import {
  closeCorrection,
  closeTestVisit,
  createClosedVisit,
  markVisitRejected,
  saveTestReading,
} from '../../dev/testing/visits';

const OPEN_BREAKDOWN = {
  id: 'jam',
  description: 'Hopper jam',
  outOfService: false,
  reportedAt: '2024-01-01T10:00:00Z',
};

function listVenueIds(runtime, filter, { query = '', today = new Date(), limit = 50 } = {}) {
  return listVenues(runtime, { query, filter, today, limit }).map(({ venue }) => venue.id);
}

function listNetCents(runtime) {
  return findVenueDetail(runtime, 'V001').venue.recentNets.map(({ netCents }) => netCents);
}

function buildNet(closedAt, netCents = 100, visitId = closedAt) {
  return { visitId, closedAt, netCents };
}

function closeBreakdownStop(runtime, breakdown) {
  const visitId = startVisit(runtime, 'V001', 'service');
  saveRecord(runtime, visitId, 'breakdowns', {
    id: 'report',
    machineId: 'M001',
    description: 'Hopper',
    ...breakdown,
  });
  closeTestVisit(runtime, visitId);
}

describe('the due filter', () => {
  test.each([
    ['2024-03-25T23:59:00+01:00', true],
    ['2024-03-26T00:00:00+01:00', false],
  ])(
    'counts calendar days over a clock change: collected at %s, due on 1 April is %s',
    async (closedAt, isDue) => {
      const { runtime } = await createOfflinePhone({
        venues: [buildVenue({ visitIntervalDays: 7, recentNets: [buildNet(closedAt)] })],
      });
      const today = new Date('2024-04-01T00:00:00+02:00');

      expect(listVenueIds(runtime, 'due', { today }).includes('V001')).toBe(isDue);
      expect(listVenues(runtime, { query: '', filter: 'all', today, limit: 1 })).toMatchObject([{ isDue }]);
    },
  );

  test('drops a venue with an unsent collection, and still fills the page', async () => {
    const { runtime } = await createOfflinePhone({
      venues: [buildVenue(), buildVenue({ id: 'V002', name: 'Bar Luna' })],
    });

    createClosedVisit(runtime);

    expect(listVenueIds(runtime, 'due', { limit: 1 })).toEqual(['V002']);
  });

  test('keeps a venue with an unsent service stop', async () => {
    const { runtime } = await createOfflinePhone();

    closeTestVisit(runtime, startVisit(runtime, 'V001', 'service'));

    expect(listVenueIds(runtime, 'due')).toEqual(['V001']);
  });

  test('drops a venue whose unsent collection is followed by a service stop', async () => {
    const { runtime } = await createOfflinePhone();
    createClosedVisit(runtime);

    closeTestVisit(runtime, startVisit(runtime, 'V001', 'service'));

    expect(listVenueIds(runtime, 'due')).toEqual([]);
  });
});

describe('the debt filter', () => {
  test('combines with the search and leaves out a credit', async () => {
    const { runtime } = await createOfflinePhone({
      venues: [
        buildVenue({ id: 'V001', town: 'Imola', residualDebtCents: 1 }),
        buildVenue({ id: 'V002', town: 'Imola', residualDebtCents: -500 }),
        buildVenue({ id: 'V003', town: 'Lugo', residualDebtCents: 500 }),
      ],
    });

    expect(listVenueIds(runtime, 'debt', { query: 'bar imola' })).toEqual(['V001']);
  });

  test('drops a venue that paid on an unsent service stop', async () => {
    const { runtime } = await createOfflinePhone({ venues: [buildVenue({ residualDebtCents: 500 })] });

    closeTestVisit(runtime, startVisit(runtime, 'V001', 'service'), { payments: [buildCashPayment(500)] });

    expect(listVenueIds(runtime, 'debt')).toEqual([]);
  });

  test("counts an open visit's loan", async () => {
    const { runtime } = await createOfflinePhone();

    saveRecord(runtime, startVisit(runtime, 'V001'), 'cashOps', {
      id: 'loan',
      type: 'loan',
      amountCents: 100,
    });

    expect(listVenueIds(runtime, 'debt')).toEqual(['V001']);
  });
});

describe('the breakdowns filter', () => {
  test('adds a venue with an unsent breakdown', async () => {
    const { runtime } = await createOfflinePhone();

    closeBreakdownStop(runtime, { status: 'open' });

    expect(listVenueIds(runtime, 'breakdowns')).toEqual(['V001']);
  });

  test('drops a venue with an unsent repair', async () => {
    const { runtime } = await createOfflinePhone({
      machines: [buildMachine({ openBreakdowns: [OPEN_BREAKDOWN] })],
    });

    closeBreakdownStop(runtime, { status: 'fixed', fixedBreakdownId: OPEN_BREAKDOWN.id });

    expect(listVenueIds(runtime, 'breakdowns')).toEqual([]);
  });

  test('follows a machine through an unsent transfer', async () => {
    const { runtime } = await createOfflinePhone({
      venues: [buildVenue(), buildVenue({ id: 'V002' })],
      machines: [buildMachine({ openBreakdowns: [OPEN_BREAKDOWN] })],
    });
    const visitId = startVisit(runtime, 'V001', 'service');
    saveRecord(runtime, visitId, 'movements', {
      id: 'transfer',
      machineId: 'M001',
      action: 'transfer',
      targetVenueId: 'V002',
    });
    saveTestReading(runtime, visitId);

    closeTestVisit(runtime, visitId);

    expect(listVenueIds(runtime, 'breakdowns')).toEqual(['V002']);
  });
});

describe('the recent nets', () => {
  test("keep the last ten of the server's and the unsent collections", async () => {
    const recentNets = Array.from({ length: 10 }, (_, index) =>
      buildNet(`2024-01-1${index}T10:00:00Z`, index),
    );
    const { runtime } = await createOfflinePhone({ venues: [buildVenue({ recentNets })] });

    createClosedVisit(runtime, { in: 2500, out: 900 });
    createClosedVisit(runtime, { in: 2500, out: 950 });

    expect(listNetCents(runtime)).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 100_000, -5000]);
  });

  test('leave out a service stop that has a reading', async () => {
    const { runtime } = await createOfflinePhone();
    const visitId = startVisit(runtime, 'V001', 'service');
    saveTestReading(runtime, visitId);

    closeTestVisit(runtime, visitId);

    expect(listNetCents(runtime)).toEqual([]);
  });

  test("take an unsent correction in place of its visit's net", async () => {
    const { runtime } = await createOfflinePhone();
    const visitId = createClosedVisit(runtime);
    markVisitRejected(runtime, visitId);
    const recentNets = [
      buildNet('2024-01-01T10:00:00Z', 100_000, visitId),
      buildNet('2024-01-08T10:00:00Z', 700),
    ];
    storeMasterRows(runtime, { venues: [buildVenue({ recentNets })] });

    closeCorrection(runtime, visitId, { in: 2400 });

    expect(listNetCents(runtime)).toEqual([90_000, 700]);
  });
});
