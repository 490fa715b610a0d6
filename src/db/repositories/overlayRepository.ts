// An overlay is a closed visit, of any user, that master data does not include yet.
import type { Database } from '../../adapters/types';
import type { MachineOverlay } from '../../domain/machineOverlay';
import type { VisitSubmission } from '../../domain/types';
import type { SubmittedVisit, Visit } from '../../domain/visit/types';
import { getWithdrawnRecords, type MachineRecords } from '../../domain/visit/withdrawnRecords';
import { selectDocument, selectDocuments, selectIds } from '../database';

// The correction of a visit that the server holds counts only while it is the venue's last visit.
const IS_OVERLAY = `visit.revision IS NOT visit.acknowledged_revision
  AND (visit.acknowledged_revision IS NULL
       OR visit.id = (SELECT data ->> 'lastVisitId' FROM venues WHERE id = visit.venue_id))`;

// A correction keeps its visit's position in the meter history, so a later entry stays the machine's last.
const IS_READING_SUPERSEDED = `visit.acknowledged_revision IS NOT NULL
  AND (SELECT julianday(data ->> 'lastReadAt') FROM machines WHERE id = link.machine_id)
    > (SELECT julianday(data ->> 'lastVisitAt') FROM venues WHERE id = visit.venue_id)`;

/** Call it in the transaction that stores a new revision. */
export function indexVisitMachines(db: Database, visit: SubmittedVisit): void {
  const withdrawnRecords = getWithdrawnRecords(visit);
  const getMachineIds = (type: keyof MachineRecords) =>
    new Set([...visit.submission[type], ...withdrawnRecords[type]].map(({ machineId }) => machineId));
  const readIds = new Set(visit.submission.readings.map(({ machineId }) => machineId));
  const breakdownIds = getMachineIds('breakdowns');
  const movedIds = getMachineIds('movements');
  const machineIds = new Set([...getMachineIds('readings'), ...breakdownIds, ...movedIds]);
  const rows = [...machineIds].map((id) => [id, readIds.has(id), breakdownIds.has(id), movedIds.has(id)]);

  db.runSync('DELETE FROM visit_machines WHERE visit_id = ?', [visit.id]);
  db.runSync(
    `INSERT INTO visit_machines (visit_id, receipt_sequence, machine_id, has_reading, has_breakdown, has_movement)
     SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [visit.id, visit.receiptSequence, JSON.stringify(rows)],
  );
}

/** The venue's newest closed visit, if it is an overlay. */
export function findVenueOverlay(db: Database, companyId: string, venueId: string): VisitSubmission | null {
  return selectDocument(
    db,
    `SELECT visit.data -> 'submission' AS data
     FROM (SELECT * FROM visits WHERE company_id = ? AND venue_id = ? ORDER BY receipt_sequence DESC LIMIT 1) AS visit
     WHERE ${IS_OVERLAY}`,
    [companyId, venueId],
  );
}

/** Oldest first. An overlay stops applying to a machine once the server holds a later reading from this phone. */
export function listMachineOverlays(db: Database, companyId: string, machineIds: string[]): MachineOverlay[] {
  const rows = selectDocuments<Omit<MachineOverlay, 'correction'> & { correctedVisit: Visit | null }>(
    db,
    `SELECT json_object(
              'submission', visit.data -> 'submission',
              'recordedMovements', visit.data -> '$.records.movements',
              'machineIds', json(json_group_array(link.machine_id)),
              'supersededMachineIds', json(json_group_array(link.machine_id) FILTER (WHERE ${IS_READING_SUPERSEDED})),
              'correctedVisit', json(iif(visit.acknowledged_revision IS NULL, NULL, visit.data))) AS data
     FROM visits AS visit INDEXED BY visits_unacknowledged
     CROSS JOIN visit_machines AS link ON link.visit_id = visit.id
     WHERE visit.company_id = ?1 AND ${IS_OVERLAY}
       -- The unary + makes this a filter, instead of one index lookup for each visit and machine id.
       AND +link.machine_id IN (SELECT value FROM json_each(?2))
       AND NOT EXISTS (
         SELECT 1 FROM visit_machines AS later_link CROSS JOIN visits AS later ON later.id = later_link.visit_id
         WHERE later_link.machine_id = link.machine_id AND later_link.receipt_sequence > link.receipt_sequence
           AND later_link.has_reading AND later.company_id = ?1 AND later.acknowledged_revision IS NOT NULL)
     GROUP BY visit.receipt_sequence ORDER BY visit.receipt_sequence`,
    [companyId, JSON.stringify(machineIds)],
  );
  return rows.map(({ correctedVisit: visit, ...overlay }) => ({
    ...overlay,
    correction: visit && {
      withdrawnRecords: getWithdrawnRecords(visit),
      originalMachines: visit.snapshot.machines,
    },
  }));
}

export function listMovedMachineIds(db: Database, companyId: string): string[] {
  return listOverlayMachineIds(db, companyId, 'has_movement');
}

export function listMachineIdsWithUnsentBreakdowns(db: Database, companyId: string): string[] {
  return listOverlayMachineIds(db, companyId, 'has_breakdown');
}

function listOverlayMachineIds(
  db: Database,
  companyId: string,
  column: 'has_movement' | 'has_breakdown',
): string[] {
  return selectIds(
    db,
    `SELECT DISTINCT link.machine_id AS id
     FROM visits AS visit INDEXED BY visits_unacknowledged
     CROSS JOIN visit_machines AS link ON link.visit_id = visit.id
     WHERE visit.company_id = ? AND ${IS_OVERLAY} AND link.${column}`,
    [companyId],
  );
}
