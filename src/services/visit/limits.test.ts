import { saveRecord } from './editing';
import { createOfflinePhone } from '../../../dev/testing/phone';
import { buildCashPayment, buildTestDayReport, buildTestSubmission } from '../../../dev/testing/submissions';
import {
  closeTestVisit,
  createOpenVisit,
  getStoredVisit,
  saveTestReading,
} from '../../../dev/testing/visits';
import { saveVisit } from '../../db/repositories/visitRepository';
import { noteSchema } from '../../domain/fieldSchemas';
import { MAX_AMOUNT_CENTS, MAX_DAY_REPORT_ENTRIES } from '../../domain/limits';
import { buildSubmission, calculateVisitSettlement } from '../../domain/visit/closing';

const MEBIBYTE = 2 ** 20;
// JSON escapes it as 6 bytes, the most that one character can take.
const CONTROL_CHARACTER = '\u0001';

const buildRecords = (recordCount, buildRecord) =>
  Array.from({ length: recordCount }, (_, index) => ({ id: crypto.randomUUID(), ...buildRecord(index) }));

const countJsonBytes = (value) => Buffer.byteLength(JSON.stringify(value));

/** 1,000 readings, cash entries and breakdowns, each with a text of 2,000 `character`s. */
async function buildLargestSubmission(character) {
  const { runtime } = await createOfflinePhone();
  const visit = getStoredVisit(runtime, createOpenVisit(runtime));
  const note = character.repeat(2000);
  const machines = buildRecords(1000, (index) => ({ ...visit.snapshot.machines[0], id: `M${index}` }));
  const records = {
    meterEntries: buildRecords(1000, (index) => ({
      machineId: `M${index}`,
      in: 2500,
      out: 900,
      rolloverMeters: [],
      note,
    })),
    cashOps: buildRecords(1000, () => ({ type: 'expense', amountCents: 1, note })),
    breakdowns: buildRecords(1000, () => ({ machineId: 'M0', status: 'fixed', description: note })),
    movements: [],
  };
  const largestVisit = { ...visit, records, snapshot: { ...visit.snapshot, machines } };
  const closing = { discountCents: 0, payments: [], newResidualDebtCents: 0, debtAdjustmentReason: note };
  return buildSubmission(largestVisit, calculateVisitSettlement(largestVisit, closing), {
    revision: 1,
    receiptNumber: '07-000001',
    closedAt: visit.startedAt,
  });
}

test('a note is limited to 2,000 characters', () => {
  const results = [2000, 2001].map((length) => noteSchema.safeParse('a'.repeat(length)).success);

  expect(results).toEqual([true, false]);
});

test('a 1,001st entry is refused', async () => {
  const { runtime } = await createOfflinePhone();
  const visit = getStoredVisit(runtime, createOpenVisit(runtime));
  const [loan, ...cashOps] = buildRecords(1001, () => ({ type: 'loan', amountCents: 1 }));
  saveVisit(runtime.db, { ...visit, records: { ...visit.records, cashOps } });

  expect(() => saveRecord(runtime, visit.id, 'cashOps', loan)).toThrow('cashOps.length=1001 exceeds 1000');
});

test('a 1,001st reading is refused', async () => {
  const { runtime } = await createOfflinePhone();
  const visit = getStoredVisit(runtime, createOpenVisit(runtime));
  const meterEntries = buildRecords(1000, (index) => ({ machineId: `HALL-${index}` }));
  saveVisit(runtime.db, { ...visit, records: { ...visit.records, meterEntries } });

  expect(() => saveTestReading(runtime, visit.id)).toThrow('meterEntries.length=1001 exceeds 1000');
});

test('a visit with 1,001 payments cannot close', async () => {
  const { runtime } = await createOfflinePhone();
  const visitId = createOpenVisit(runtime);
  const payments = buildRecords(1001, () => buildCashPayment(1));

  expect(() => closeTestVisit(runtime, visitId, { payments })).toThrow('payments.length=1001 exceeds 1000');
});

test('the largest visit of printable text fits in a 32 MiB request with a 5 MiB photo', async () => {
  expect(countJsonBytes(await buildLargestSubmission('€'))).toBeLessThan((32 - 5) * MEBIBYTE);
});

test('a visit that would exceed the request limit cannot close', async () => {
  await expect(buildLargestSubmission(CONTROL_CHARACTER)).rejects.toMatchObject({ code: 'visit_too_large' });
});

test('the largest day report fits in a 1 MiB request', () => {
  const visit = buildTestSubmission({
    userId: crypto.randomUUID(),
    payments: [buildCashPayment(MAX_AMOUNT_CENTS)],
  });
  const visits = Array(MAX_DAY_REPORT_ENTRIES).fill({ ...visit, venueName: CONTROL_CHARACTER.repeat(200) });

  expect(countJsonBytes(buildTestDayReport(visit.userId, visits))).toBeLessThan(MEBIBYTE);
});
