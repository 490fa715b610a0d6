import { describeBothServers } from './fixture';
import type { CashOp, Payment } from '../../src/domain/types';
import { buildCashPayment, buildTestDayReport } from '../testing/submissions';

const CONFIRMATION = { receivedCashCents: 28_000, receivedChequeCents: 0, note: 'One note is torn' };

describeBothServers((createFixture) => {
  /** An unsent visit paid with 300.00 in cash, and its unsent report with a float of 50.00. */
  async function createReportFixture() {
    const fixture = await createFixture();
    const visit = fixture.buildVisit({ payments: [buildCashPayment(30_000)] });
    return { ...fixture, visit, report: buildTestDayReport(visit.userId, [visit], 5_000) };
  }

  test('a report is stored once', async () => {
    const { collector, report } = await createReportFixture();

    expect(await collector.submitDayReport(report)).toEqual({
      id: report.id,
      confirmation: null,
      status: 201,
    });
    expect(await collector.submitDayReport(report)).toEqual({
      id: report.id,
      confirmation: null,
      status: 200,
    });
  });

  test('the same id with another count is a conflict, and the first count stands', async () => {
    const { collector, office, report } = await createReportFixture();
    await collector.submitDayReport(report);

    await expect(collector.submitDayReport({ ...report, countedCashCents: 1 })).rejects.toMatchObject({
      status: 409,
    });

    expect((await office.getDayReport(report.id)).countedCashCents).toBe(35_000);
  });

  test("a report with another collector's userId gets 403", async () => {
    const { otherCollector, report } = await createReportFixture();

    await expect(otherCollector.submitDayReport(report)).rejects.toMatchObject({ status: 403 });
  });

  test("the id of another collector's report gets 403", async () => {
    const { collector, otherCollector, report } = await createReportFixture();
    await collector.submitDayReport(report);

    const result = otherCollector.submitDayReport({ ...report, userId: otherCollector.login.user.id });

    await expect(result).rejects.toMatchObject({ status: 403 });
  });

  test.each(['totals', 'cashInHandCents'] as const)('a wrong %s is refused', async (field) => {
    const { collector, report } = await createReportFixture();
    const wrongValues = { totals: { ...report.totals, chequeCents: 1 }, cashInHandCents: 35_001 };

    const result = collector.submitDayReport({ ...report, [field]: wrongValues[field] });

    await expect(result).rejects.toMatchObject({ status: 422, code: 'totals_mismatch', field });
  });

  test('a report that precedes its visit is stored, and matches once the visit arrives', async () => {
    const { collector, office, visit, report } = await createReportFixture();
    await collector.submitDayReport(report);
    expect(await office.getDayReport(report.id)).toMatchObject({
      checks: [{ result: 'missing' }],
      officeCashInHandCents: 5_000,
    });

    await collector.submitVisit(visit);

    expect(await office.getDayReport(report.id)).toMatchObject({
      checks: [{ result: 'matched' }],
      officeCashInHandCents: 35_000,
    });
  });

  test.each([
    { keepCashEntries: true, result: 'matched', officeCashInHandCents: 35_000 },
    { keepCashEntries: false, result: 'different', officeCashInHandCents: 5_000 },
  ])(
    'a void with keepCashEntries=$keepCashEntries leaves the entry $result',
    async ({ keepCashEntries, result, officeCashInHandCents }) => {
      const { collector, office, visit, report } = await createReportFixture();
      await collector.submitVisit(visit);
      await collector.submitDayReport(report);

      await office.voidVisit(visit.id, { revision: 1, reason: 'Wrong venue', keepCashEntries });

      expect(await office.getDayReport(report.id)).toMatchObject({
        checks: [{ result }],
        officeCashInHandCents,
      });
    },
  );

  test('the phone and the server put every kind of payment and entry in the same total', async () => {
    const { collector, office, storeVisit, machineId } = await createFixture();
    const payments: Omit<Payment, 'id'>[] = [
      { method: 'cash', amountCents: 100_000 },
      { method: 'repayment', amountCents: 20_000 },
      { method: 'cheque', amountCents: 1 },
      { method: 'transfer', amountCents: 2 },
      { method: 'cash', direction: 'toVenue', amountCents: 4 },
      { method: 'repayment', direction: 'toVenue', amountCents: 8 },
      { method: 'cheque', direction: 'toVenue', amountCents: 16 },
      { method: 'transfer', direction: 'toVenue', amountCents: 32 },
    ];
    const cashOps: Omit<CashOp, 'id'>[] = [
      { type: 'loan', amountCents: 64 },
      { type: 'refill', machineId, fundingSource: 'operator', amountCents: 128 },
      { type: 'expense', category: 'fuel', amountCents: 256 },
      { type: 'refill', machineId, amountCents: 512 },
      { type: 'advance', amountCents: 1024 },
    ];
    const visit = await storeVisit({
      payments: payments.map((payment) => ({ ...payment, id: crypto.randomUUID() })),
      cashOps: cashOps.map((cashOp) => ({ ...cashOp, id: crypto.randomUUID() })),
    });

    const { id } = await collector.submitDayReport(buildTestDayReport(visit.userId, [visit], 5_000));

    const totals = {
      cashCents: 100_000,
      repaymentCents: 20_000,
      chequeCents: 1,
      transferCents: 2,
      cashToVenuesCents: 12,
      nonCashToVenuesCents: 48,
      loansCents: 64,
      operatorRefillsCents: 128,
      expensesCents: 256,
    };
    expect(await office.getDayReport(id)).toMatchObject({
      totals,
      officeTotals: totals,
      cashInHandCents: 124_540,
      officeCashInHandCents: 124_540,
    });
  });

  test("a confirmation reaches the report's collector alone", async () => {
    const { collector, otherCollector, office, report } = await createReportFixture();
    await collector.submitDayReport(report);
    const { nextSince } = await collector.getVisitChanges();

    await office.confirmDayReport(report.id, CONFIRMATION);

    expect((await collector.getVisitChanges(nextSince)).dayReports).toContainEqual({
      id: report.id,
      confirmation: expect.objectContaining(CONFIRMATION),
    });
    expect((await otherCollector.getVisitChanges()).dayReports).toEqual([]);
  });
});
