// Compares PostgreSQL's tables with the model.
import type { SimulationContext } from '../context';
import { assertEqualRows } from '../difference';
import { calculateCollectedAmounts, hasCashEntries } from '../model/cash';
import { calculateExpectedDebts, calculateVisitEffectCents } from '../model/debt';
import { buildHistories, listExpectedFlags } from '../model/meterHistory';
import { getStoredRevision, listRevisionPhotoIds } from '../model/model';
import type { ModelRevision, ModelVisit } from '../model/types';

export async function checkServer(context: SimulationContext): Promise<void> {
  for (const runCheck of [
    checkVisits,
    checkDebts,
    checkMachineRecords,
    checkCashRecords,
    checkDayReports,
    checkPhotos,
    checkMeters,
  ]) {
    await runCheck(context);
  }
}

/** A correction that arrives after its visit is voided must be kept as a failed submission. */
async function checkVisits(context: SimulationContext): Promise<void> {
  const expectedVisits = [...context.model.visits.values()].map((visit) => {
    const closedRevisions = visit.revisions.map((_, index) => index + 1);
    const revision = visit.state === 'voided' ? visit.storedRevision : closedRevisions.length;
    return {
      id: visit.id,
      kind: context.model.visitKinds.get(visit.id),
      venueId: visit.venueId,
      username: visit.username,
      state: visit.state === 'voided' ? 'voided' : 'accepted',
      revision,
      storedRevisions: closedRevisions.slice(0, revision),
      failedRevisions: closedRevisions.slice(revision),
      effectiveTimeMs: visit.position?.timeMs,
    };
  });
  await compareRows(
    context,
    'visits',
    expectedVisits,
    `SELECT v.id, kind, venue_id AS "venueId", username, state, revision,
            ARRAY(SELECT revision FROM visit_revisions WHERE visit_id = v.id ORDER BY 1) AS "storedRevisions",
            ARRAY(SELECT revision FROM failed_submissions WHERE visit_id = v.id ORDER BY 1) AS "failedRevisions",
            extract(epoch FROM effective_at) * 1000 AS "effectiveTimeMs"
     FROM visits v JOIN users ON users.id = user_id`,
  );
}

async function checkDebts(context: SimulationContext): Promise<void> {
  const { model, route } = context;
  await compareRows(
    context,
    'ledger sum by visit',
    model.arrivedVisits.map((visit) => ({ id: visit.id, amountCents: calculateVisitEffectCents(visit) })),
    `SELECT visit_id AS id, sum(amount_cents) AS "amountCents"
     FROM ledger_entries WHERE visit_id IS NOT NULL GROUP BY visit_id`,
  );
  const debts = calculateExpectedDebts(model);
  await compareRows(
    context,
    'venues',
    route.venues.map(({ id }) => ({ id, debtCents: debts.get(id) ?? 0, ledgerCents: debts.get(id) ?? 0 })),
    `SELECT id, residual_debt_cents AS "debtCents",
            (SELECT coalesce(sum(amount_cents), 0) FROM ledger_entries WHERE venue_id = venues.id) AS "ledgerCents"
     FROM venues`,
  );
}

async function checkMachineRecords(context: SimulationContext): Promise<void> {
  const { arrivedVisits, movementStates } = context.model;
  const visits = arrivedVisits.filter(({ state }) => state !== 'voided');
  await compareRows(
    context,
    'readings',
    listRecords(visits, ({ readings }) => readings).map((reading) => ({
      id: `${reading.visitId}/${reading.machineId}`,
      meters: [reading.prevIn, reading.prevOut, reading.in, reading.out],
      countedCashCents: reading.countedCashCents,
      photoId: reading.photoId,
    })),
    `SELECT visit_id || '/' || machine_id AS id, ARRAY[prev_in, prev_out, meter_in, meter_out] AS meters,
            counted_cash_cents AS "countedCashCents", photo_id AS "photoId"
     FROM readings`,
  );
  await compareRows(
    context,
    'breakdowns',
    listRecords(visits, ({ breakdowns }) => breakdowns).map(({ id, visitId, machineId, status }) => ({
      id,
      visitId,
      machineId,
      status,
    })),
    'SELECT id, visit_id AS "visitId", machine_id AS "machineId", status FROM breakdowns',
  );
  await compareRows(
    context,
    'movements',
    [...movementStates].map(([id, state]) => ({ id, state })),
    'SELECT id, state FROM movements',
  );
}

async function checkCashRecords(context: SimulationContext): Promise<void> {
  const visits = context.model.arrivedVisits.filter(hasCashEntries);
  const cashOps = listRecords(visits, (revision) => revision.cashOps);
  await compareRows(
    context,
    'cash_ops',
    cashOps.map(({ id, visitId, type, amountCents }) => ({ id, visitId, type, amountCents })),
    'SELECT id, visit_id AS "visitId", type, amount_cents AS "amountCents" FROM cash_ops',
  );
  await compareRows(
    context,
    'payments',
    listRecords(visits, ({ payments }) => payments),
    'SELECT id, visit_id AS "visitId", method, direction, amount_cents AS "amountCents" FROM payments',
  );
}

async function checkDayReports(context: SimulationContext): Promise<void> {
  const { arrivedVisits, handOvers } = context.model;
  await compareRows(
    context,
    'day_reports',
    handOvers,
    `SELECT r.id, username, content -> 'openingFloatCents' AS "openingFloatCents",
            content -> 'countedCashCents' AS "countedCashCents"
     FROM day_reports r JOIN users ON users.id = user_id`,
  );
  // Whether a visit that was voided without its cash is in a hand-over depends on when the phone fetched the void.
  const visits = arrivedVisits.filter(hasCashEntries).map(({ id, handOverId }) => ({ id, handOverId }));
  await compareRows(
    context,
    'hand-over by visit',
    visits,
    `SELECT entry ->> 'visitId' AS id, id AS "handOverId"
     FROM day_reports, json_array_elements(content -> 'entries') entry
     WHERE entry ->> 'isCorrection' = 'false' AND entry ->> 'visitId' = ANY ($1)`,
    [visits.map(({ id }) => id)],
  );
  await compareRows(
    context,
    'day report sum by visit',
    arrivedVisits.map((visit) => ({ id: visit.id, ...calculateCollectedAmounts(visit) })),
    `WITH amounts AS (
       SELECT visit_id, key IN ('chequeCents', 'transferCents', 'nonCashToVenuesCents') AS is_non_cash,
              CASE WHEN key IN ('cashCents', 'repaymentCents', 'chequeCents', 'transferCents')
                   THEN value::bigint ELSE -value::bigint END AS cents
       FROM day_report_entries, jsonb_each_text(flows))
     SELECT id, coalesce(sum(cents) FILTER (WHERE NOT is_non_cash), 0) AS "cashCents",
            coalesce(sum(cents) FILTER (WHERE is_non_cash), 0) AS "nonCashCents"
     FROM visits LEFT JOIN amounts ON visit_id = id GROUP BY id`,
  );
}

/** A photo that only a replaced revision has can be absent, so it is not compared. */
async function checkPhotos(context: SimulationContext): Promise<void> {
  const { arrivedVisits, photoHashes } = context.model;
  const photos = listRecords(arrivedVisits, (revision) =>
    listRevisionPhotoIds(revision).map((id) => ({ id, hash: photoHashes.get(id) })),
  );
  await compareRows(
    context,
    'photos',
    photos,
    'SELECT id, visit_id AS "visitId", md5(content) AS hash FROM photos WHERE id = ANY ($1)',
    [photos.map(({ id }) => id)],
  );
  await compareRows(
    context,
    'flags',
    [],
    "SELECT visit_id AS id, code FROM flags WHERE code IN ('missing_photo', 'duplicate_receipt_number')",
  );
}

async function checkMeters(context: SimulationContext): Promise<void> {
  const machines = [...context.route.machines.values()].map(({ row }) => row);
  const histories = buildHistories(context.model, machines);
  await compareRows(
    context,
    'gap and overlap flags',
    [...histories.values()].flatMap(listExpectedFlags),
    `SELECT visit_id || '/' || machine_id AS id, code, amount_cents AS "amountCents",
            related_visit_id AS "relatedVisitId"
     FROM flags WHERE code IN ('meter_gap', 'meter_overlap')`,
  );
  await compareRows(
    context,
    'machines',
    [...histories].map(([id, history]) => ({
      id,
      lastIn: history.at(-1)?.in ?? null,
      lastOut: history.at(-1)?.out ?? null,
    })),
    'SELECT id, last_in AS "lastIn", last_out AS "lastOut" FROM machines',
  );
}

function listRecords<Row>(visits: ModelVisit[], selectRecords: (revision: ModelRevision) => Row[]) {
  return visits.flatMap((visit) =>
    selectRecords(getStoredRevision(visit)).map((record) => ({ ...record, visitId: visit.id })),
  );
}

/** Reads the rows as JSON, in which a bigint is a number. */
async function compareRows<Row extends { id: string }>(
  { server }: SimulationContext,
  subject: string,
  expectedRows: Row[],
  query: string,
  values?: unknown[],
): Promise<void> {
  const results = await server.queryRows<{ data: Row }>(
    `SELECT to_json(result) AS data FROM (${query}) result`,
    values,
  );
  assertEqualRows(
    `server > ${subject}`,
    expectedRows,
    results.map(({ data }) => data),
  );
}
