import { adoptCurrentTerms, deleteRecord, dismissAppliedChanges, saveRecord } from './editing';
import { startVisit } from './opening';
import { buildMachine, buildVenue } from '../../../dev/testing/builders';
import { createOfflinePhone, storeMasterRows } from '../../../dev/testing/phone';
import {
  createClosedVisit,
  createOpenVisit,
  getVisitDetail,
  markVisitRejected,
  saveTestReading,
} from '../../../dev/testing/visits';
import { deleteUnmatchedRows } from '../../db/repositories/masterRowRepository';

describe('an open visit', () => {
  test('follows a changed share', async () => {
    const { runtime } = await createOfflinePhone();
    const visitId = startVisit(runtime, 'V001');

    storeMasterRows(runtime, { venues: [buildVenue({ managerSharePct: 60 })] });

    expect(getVisitDetail(runtime, visitId)).toMatchObject({
      visit: { snapshot: { terms: { managerSharePct: 60 } } },
      appliedChanges: [{ type: 'term', field: 'managerSharePct' }],
    });
  });

  test('stops reporting a change once it is dismissed', async () => {
    const { runtime } = await createOfflinePhone();
    const visitId = startVisit(runtime, 'V001');
    storeMasterRows(runtime, { venues: [buildVenue({ managerSharePct: 60 })] });

    dismissAppliedChanges(runtime, visitId);

    expect(getVisitDetail(runtime, visitId).appliedChanges).toEqual([]);
  });

  test('recalculates a reading from a changed previous reading', async () => {
    const { runtime } = await createOfflinePhone();
    const visitId = createOpenVisit(runtime, { in: 1500, out: 400 });

    storeMasterRows(runtime, { machines: [buildMachine({ lastIn: 1200 })] });

    expect(getVisitDetail(runtime, visitId).progress.netCents).toBe(30000);
  });

  test('does not extend a confirmed rollover to the other meter', async () => {
    const { runtime } = await createOfflinePhone();
    const visitId = createOpenVisit(runtime, { in: 900, out: 600, rolloverMeters: ['in'] });

    storeMasterRows(runtime, { machines: [buildMachine({ lastOut: 700 })] });

    expect(getVisitDetail(runtime, visitId).progress).toEqual({ readCount: 0, machineCount: 1, netCents: 0 });
  });

  test('withdraws a confirmed rollover when its previous reading changes', async () => {
    const { runtime } = await createOfflinePhone({ machines: [buildMachine({ lastIn: 99_999_900 })] });
    const visitId = createOpenVisit(runtime, { in: 50, out: 400, rolloverMeters: ['in'] });

    storeMasterRows(runtime, { machines: [buildMachine({ lastIn: 60 })] });

    expect(getVisitDetail(runtime, visitId).progress).toEqual({ readCount: 0, machineCount: 1, netCents: 0 });
  });

  test.each([
    ['removed', (runtime) => storeMasterRows(runtime, { machines: [buildMachine({ status: 'removed' })] })],
    ['moved', (runtime) => storeMasterRows(runtime, { machines: [buildMachine({ venueId: 'V002' })] })],
    ['no longer lists', (runtime) => deleteUnmatchedRows(runtime.db, 'machines', [])],
  ])('keeps the reading of a machine that the office %s', async (_, changeMasterData) => {
    const { runtime } = await createOfflinePhone();
    const visitId = createOpenVisit(runtime, { in: 1500, out: 600 });

    changeMasterData(runtime);

    expect(getVisitDetail(runtime, visitId).machines).toMatchObject([
      { placement: 'removedByOffice', needsReading: false, amounts: { netCents: 30000 } },
    ]);
  });
});

describe('an install', () => {
  async function createVisitWithInstall() {
    const { runtime } = await createOfflinePhone({
      machines: [buildMachine({ venueId: null, lastIn: 1000 })],
    });
    const visitId = startVisit(runtime, 'V001');
    saveRecord(runtime, visitId, 'movements', { id: 'install', machineId: 'M001', action: 'install' });
    saveTestReading(runtime, visitId, { in: 1500 });
    return { runtime, visitId };
  }

  test('takes its opening reading as a baseline', async () => {
    const { runtime, visitId } = await createVisitWithInstall();

    expect(getVisitDetail(runtime, visitId).progress).toEqual({ readCount: 1, machineCount: 1, netCents: 0 });
  });

  test('takes its reading with it when it is deleted', async () => {
    const { runtime, visitId } = await createVisitWithInstall();

    deleteRecord(runtime, visitId, 'movements', 'install');

    expect(getVisitDetail(runtime, visitId)).toMatchObject({
      machines: [],
      visit: { records: { meterEntries: [] } },
    });
  });
});

describe('a rejected visit', () => {
  async function createRejectedVisit(rejection) {
    const { runtime } = await createOfflinePhone();
    const visitId = createClosedVisit(runtime, { in: 1900, out: 400 });
    markVisitRejected(runtime, visitId, rejection);
    storeMasterRows(runtime, {
      venues: [buildVenue({ managerSharePct: 60, residualDebtCents: 36000 })],
      machines: [buildMachine({ lastIn: 1900 }), buildMachine({ id: 'M002', lastIn: 8000 })],
    });
    return { runtime, visitId };
  }

  test('keeps its snapshot', async () => {
    const { runtime, visitId } = await createRejectedVisit();

    expect(getVisitDetail(runtime, visitId).visit.snapshot).toMatchObject({
      terms: { managerSharePct: 50 },
      oldResidualDebtCents: 0,
      machines: [{ lastIn: 1000 }],
    });
  });

  test("adopts the office's terms without its readings or debt", async () => {
    const { runtime, visitId } = await createRejectedVisit();

    adoptCurrentTerms(runtime, visitId);

    expect(getVisitDetail(runtime, visitId).visit.snapshot).toMatchObject({
      terms: { managerSharePct: 60 },
      oldResidualDebtCents: 0,
      machines: [{ lastIn: 1000 }],
    });
  });

  test("is rebased on the rejection's previous readings", async () => {
    const { runtime, visitId } = await createRejectedVisit({
      previousReadings: [{ machineId: 'M001', prevIn: 1500, prevOut: 400 }],
    });

    expect(getVisitDetail(runtime, visitId).progress.netCents).toBe(40000);
  });

  test.each([
    { prevIn: 1000, expectedLastReadAt: '2027-01-05T10:00:00Z' },
    { prevIn: 1500, expectedLastReadAt: null },
  ])(
    'has lastReadAt=$expectedLastReadAt when rebased from 1000 to $prevIn',
    async ({ prevIn, expectedLastReadAt }) => {
      const { runtime } = await createOfflinePhone({
        machines: [buildMachine({ lastReadAt: '2027-01-05T10:00:00Z' })],
      });
      const visitId = createClosedVisit(runtime);

      markVisitRejected(runtime, visitId, {
        previousReadings: [{ machineId: 'M001', prevIn, prevOut: 400 }],
      });

      expect(getVisitDetail(runtime, visitId).machines[0].machine.lastReadAt).toBe(expectedLastReadAt);
    },
  );

  test('offers a machine that the first revision omitted', async () => {
    const { runtime, visitId } = await createRejectedVisit({
      previousReadings: [{ machineId: 'M002', prevIn: 7000, prevOut: 0 }],
    });

    expect(getVisitDetail(runtime, visitId).machines[1]).toMatchObject({
      machine: { id: 'M002', lastIn: 7000 },
      needsReading: false,
    });
  });
});
