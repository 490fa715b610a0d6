import { getCashInHandCents, loadHandOverDraft, saveHandOverDraft } from './handOver';
import { listPastDayReports, listUnreportedEntries } from './loading';
import { SECOND_COLLECTOR_USER } from '../../../dev/seed/users';
import { createConnectedPhone, signInTestUser } from '../../../dev/testing/connectedPhone';
import { createHandOver } from '../../../dev/testing/dayReports';
import { createOfflinePhone } from '../../../dev/testing/phone';
import { buildCashPayment } from '../../../dev/testing/submissions';
import {
  closeTestVisit,
  createCashVisit,
  createCashVisitAt,
  createClosedVisit,
  createOpenVisit,
  markVisitRejected,
  markVisitVoided,
} from '../../../dev/testing/visits';
import { EMPTY_HAND_OVER_FORM } from '../../domain/dayReport/handOverForm';

/** A visit paid with 300.00 in cash, which has been handed over. */
async function createReportedVisit() {
  const { runtime } = await createOfflinePhone();
  const visitId = createCashVisit(runtime, 30_000);
  createHandOver(runtime);
  return { runtime, visitId };
}

test('a report covers the visits of an unreported earlier day', async () => {
  const phone = await createOfflinePhone();
  createCashVisitAt(phone, '2027-01-11T10:00:00Z', 10_000);
  createCashVisitAt(phone, '2027-01-12T10:00:00Z', 2_500);

  expect(createHandOver(phone.runtime, { openingFloatCents: 5_000 }).cashInHandCents).toBe(17_500);
});

test('a second report covers only the visit that closed after the first', async () => {
  const { runtime } = await createReportedVisit();
  const visitId = createCashVisit(runtime, 2_500);

  expect(createHandOver(runtime)).toMatchObject({
    cashInHandCents: 2_500,
    entries: [{ visitId, isCorrection: false }],
  });
});

test('a report omits an open visit', async () => {
  const { runtime } = await createOfflinePhone();
  createOpenVisit(runtime);

  expect(createHandOver(runtime).entries).toEqual([]);
});

test('a visit that was open during a hand-over is in the next report', async () => {
  const { runtime } = await createOfflinePhone();
  const visitId = createOpenVisit(runtime);
  createHandOver(runtime);

  closeTestVisit(runtime, visitId, { payments: [buildCashPayment(30_000)] });

  expect(getCashInHandCents(runtime)).toBe(30_000);
});

test('an unpaid visit is listed once', async () => {
  const { runtime } = await createOfflinePhone();
  const visitId = createClosedVisit(runtime);

  expect(createHandOver(runtime).entries).toMatchObject([{ visitId }]);
  expect(listUnreportedEntries(runtime)).toEqual([]);
});

test('a rejected visit still counts', async () => {
  const { runtime } = await createOfflinePhone();

  markVisitRejected(runtime, createCashVisit(runtime, 30_000));

  expect(getCashInHandCents(runtime)).toBe(30_000);
});

test.each([
  { keepCashEntries: true, entryCount: 1 },
  { keepCashEntries: false, entryCount: 0 },
])(
  'a void with keepCashEntries=$keepCashEntries before the hand-over leaves $entryCount entries',
  async ({ keepCashEntries, entryCount }) => {
    const { runtime } = await createOfflinePhone();

    markVisitVoided(runtime, createCashVisit(runtime, 30_000), { keepCashEntries });

    expect(listUnreportedEntries(runtime)).toHaveLength(entryCount);
  },
);

describe('after 300.00 in cash is handed over', () => {
  test('a correction to 350.00 puts 50.00 in the next report, once', async () => {
    const { runtime, visitId } = await createReportedVisit();
    markVisitRejected(runtime, visitId);
    closeTestVisit(runtime, visitId, { payments: [buildCashPayment(35_000)] });

    expect(createHandOver(runtime).entries).toMatchObject([
      { visitId, revision: 2, isCorrection: true, flows: { cashCents: 5_000 } },
    ]);
    expect(listUnreportedEntries(runtime)).toEqual([]);
  });

  test('a correction that keeps the amount adds nothing', async () => {
    const { runtime, visitId } = await createReportedVisit();
    markVisitRejected(runtime, visitId);

    closeTestVisit(runtime, visitId, { payments: [buildCashPayment(30_000)] });

    expect(listUnreportedEntries(runtime)).toEqual([]);
  });

  test('a void that keeps the cash adds nothing', async () => {
    const { runtime, visitId } = await createReportedVisit();

    markVisitVoided(runtime, visitId, { keepCashEntries: true });

    expect(listUnreportedEntries(runtime)).toEqual([]);
  });

  test('a void without the cash takes it back in the next report, once', async () => {
    const { runtime, visitId } = await createReportedVisit();

    markVisitVoided(runtime, visitId, { keepCashEntries: false });

    expect(createHandOver(runtime).cashInHandCents).toBe(-30_000);
    expect(listUnreportedEntries(runtime)).toEqual([]);
  });
});

test('a repeated id stores one report', async () => {
  const { runtime } = await createOfflinePhone();
  createCashVisit(runtime, 30_000);
  const { id } = createHandOver(runtime);

  createHandOver(runtime, { id });

  expect(listPastDayReports(runtime, 10)).toMatchObject([{ id, countedCashCents: 30_000 }]);
});

test('nothing is handed over when the cash in hand is not the one that the collector saw', async () => {
  const { runtime } = await createOfflinePhone();
  createCashVisit(runtime, 30_000);

  expect(() => createHandOver(runtime, { expectedCashInHandCents: 45_000 })).toThrow(
    expect.objectContaining({ code: 'day_report_figures_changed' }),
  );
  expect(getCashInHandCents(runtime)).toBe(30_000);
});

test("the draft's float counts as cash in hand", async () => {
  const { runtime } = await createOfflinePhone();
  saveHandOverDraft(runtime, { ...EMPTY_HAND_OVER_FORM, openingFloat: '50' });

  expect(getCashInHandCents(runtime)).toBe(5_000);
});

test('a hand-over clears the draft', async () => {
  const { runtime } = await createOfflinePhone();
  saveHandOverDraft(runtime, { ...EMPTY_HAND_OVER_FORM, openingFloat: '50' });

  createHandOver(runtime, { openingFloatCents: 5_000 });

  expect(loadHandOverDraft(runtime)).toEqual(EMPTY_HAND_OVER_FORM);
});

test("one user's cash and float are not in another's cash in hand", async () => {
  const { runtime } = await createConnectedPhone();
  createCashVisit(runtime, 30_000);
  saveHandOverDraft(runtime, { ...EMPTY_HAND_OVER_FORM, openingFloat: '50' });

  await signInTestUser(runtime, SECOND_COLLECTOR_USER);

  expect(getCashInHandCents(runtime)).toBe(0);
});
