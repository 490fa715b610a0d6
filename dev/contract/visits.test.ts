import { describeBothServers } from './fixture';
import { buildCashPayment } from '../testing/submissions';

const REJECTION = { revision: 1, reason: 'Check the in meter' };

describeBothServers((createFixture) => {
  describe('submission', () => {
    test('a visit with 300 paid of 400 due sets the debt and the meters', async () => {
      const { collector, buildVisit } = await createFixture();
      const visit = buildVisit({ payments: [buildCashPayment(30_000)] }, { in: 2500, out: 900 });

      expect(await collector.submitVisit(visit)).toMatchObject({
        status: 201,
        id: visit.id,
        state: 'accepted',
        venue: { residualDebtCents: 10_000, lastVisitId: visit.id, recentNets: [{ netCents: 100_000 }] },
        machines: [{ lastIn: 2500, lastOut: 900 }],
      });
    });

    test('the office reads a stored visit', async () => {
      const { office, storeVisit } = await createFixture();
      const { id, readings, totals } = await storeVisit();

      expect(await office.getVisit(id)).toMatchObject({
        venueName: 'Bar Centrale',
        userDisplayName: 'Luca Conti',
        readings,
        totals,
      });
    });

    test('a repeated visit counts once', async () => {
      const { collector, storeVisit } = await createFixture();
      const visit = await storeVisit();

      expect(await collector.submitVisit(visit)).toMatchObject({
        status: 200,
        venue: { residualDebtCents: 40_000 },
      });
    });

    test.each([
      ['different content', { receiptNumber: '07-000002' }],
      ['a higher revision', { revision: 2 }],
    ])('%s for an accepted visit gets 409', async (_, changes) => {
      const { collector, storeVisit } = await createFixture();

      const request = collector.submitVisit({ ...(await storeVisit()), ...changes });

      await expect(request).rejects.toMatchObject({ status: 409, code: 'revision_conflict' });
    });

    test('a wrong total gets 422 with its field', async () => {
      const { collector, buildVisit } = await createFixture();
      const visit = buildVisit();

      const request = collector.submitVisit({ ...visit, totals: { ...visit.totals, taxCents: 1 } });

      await expect(request).rejects.toMatchObject({
        status: 422,
        code: 'totals_mismatch',
        field: 'totals.taxCents',
      });
    });

    test('an unconfirmed rollover gets 422 with its field', async () => {
      const { collector, buildVisit } = await createFixture();
      const visit = buildVisit({}, { prevIn: 1000, in: 900, rollover: true });
      const readings = visit.readings.map((reading) => ({ ...reading, rollover: false }));

      await expect(collector.submitVisit({ ...visit, readings })).rejects.toMatchObject({
        code: 'reading_below_previous',
        field: 'readings[0].in',
      });
    });

    test("another collector's visit gets 403", async () => {
      const { otherCollector, buildVisit } = await createFixture();

      await expect(otherCollector.submitVisit(buildVisit())).rejects.toMatchObject({ status: 403 });
    });

    test('two visits from the same old debt both count', async () => {
      const { office, venueId, storeVisit } = await createFixture();

      await storeVisit({ oldResidualDebtCents: 0, payments: [buildCashPayment(35_000)] });
      await storeVisit({ oldResidualDebtCents: 0, payments: [buildCashPayment(37_000)] });

      expect((await office.getVenue(venueId)).residualDebtCents).toBe(5_000 + 3_000);
    });

    test('the last reading follows closing order, not arrival order', async () => {
      const { office, machineId, storeVisit } = await createFixture();

      await storeVisit({ closedAt: '2020-01-02T10:00:00Z' }, { prevIn: 1500, in: 1900 });
      await storeVisit({ closedAt: '2020-01-01T10:00:00Z' }, { prevIn: 1000, in: 1500 });

      expect((await office.getMachine(machineId)).lastIn).toBe(1900);
    });
  });

  describe('rejection', () => {
    test('reaches its collector only, with the previous readings', async () => {
      const { office, collector, otherCollector, machineId, storeVisit } = await createFixture();
      await storeVisit({}, { in: 1500, out: 600 });
      const { id } = await storeVisit({}, { prevIn: 1400, in: 1900 });
      const { nextSince } = await collector.getVisitChanges();

      await office.rejectVisit(id, REJECTION);

      expect((await collector.getVisitChanges(nextSince)).visits).toContainEqual({
        id,
        revision: 1,
        state: 'rejected',
        rejectReason: 'Check the in meter',
        previousReadings: [{ machineId, prevIn: 1500, prevOut: 600 }],
        missingPhotoIds: [],
        keepCashEntries: false,
      });
      expect((await otherCollector.getVisitChanges()).visits).toEqual([]);
    });

    test('of a revision that is not current gets 409', async () => {
      const { office, storeVisit } = await createFixture();

      const request = office.rejectVisit((await storeVisit()).id, { ...REJECTION, revision: 2 });

      await expect(request).rejects.toMatchObject({ status: 409, code: 'revision_conflict' });
    });

    test("lets the next revision replace the first one's effects", async () => {
      const { office, collector, buildVisit, storeVisit } = await createFixture();
      const { id } = await storeVisit({}, { in: 2500, out: 900 });
      await office.rejectVisit(id, REJECTION);

      expect(
        await collector.submitVisit(buildVisit({ id, revision: 2 }, { in: 1500, out: 600 })),
      ).toMatchObject({
        status: 201,
        state: 'accepted',
        venue: { residualDebtCents: 12_000 },
        machines: [{ lastIn: 1500 }],
      });
    });

    test('a replaced revision gets the current state', async () => {
      const { office, collector, storeVisit } = await createFixture();
      const visit = await storeVisit();
      await office.rejectVisit(visit.id, REJECTION);
      await storeVisit({ id: visit.id, revision: 2 });

      expect(await collector.submitVisit(visit)).toMatchObject({ status: 200, revision: 2 });
    });
  });

  describe('voiding', () => {
    test.each([
      { keepCashEntries: false, expectedDebtCents: 0 },
      { keepCashEntries: true, expectedDebtCents: -30_000 },
    ])('with keepCashEntries=$keepCashEntries leaves a debt of $expectedDebtCents', async (testCase) => {
      const { office, collector, storeVisit } = await createFixture();
      const visit = await storeVisit({ payments: [buildCashPayment(30_000)] });

      await office.voidVisit(visit.id, { ...REJECTION, keepCashEntries: testCase.keepCashEntries });

      expect(await collector.submitVisit({ ...visit, revision: 2 })).toMatchObject({
        status: 200,
        state: 'voided',
        venue: { residualDebtCents: testCase.expectedDebtCents, lastVisitId: null },
        machines: [{ lastIn: 1000, lastOut: 400 }],
      });
    });

    test('prevents a later rejection', async () => {
      const { office, storeVisit } = await createFixture();
      const { id } = await storeVisit();

      await office.voidVisit(id, { ...REJECTION, keepCashEntries: false });

      await expect(office.rejectVisit(id, REJECTION)).rejects.toMatchObject({ code: 'state_conflict' });
    });
  });
});
