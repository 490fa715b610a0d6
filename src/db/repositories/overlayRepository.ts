// An overlay is a closed visit, of any user, that master data does not include yet.
import type { Database } from '../../adapters/types';
import type { Movement, VisitSubmission } from '../../domain/types';
import type { Visit } from '../../domain/visit/types';
import { selectDocument } from '../database';

export interface MachineOverlay {
  /** Its movements have their current states, and its superseded readings are omitted. */
  submission: VisitSubmission;
  /** The requested machines that the submission applies to. */
  machineIds: string[];
}

// The correction of a visit that the server holds counts only while it is the venue's last visit.
const IS_OVERLAY = `visit.revision IS NOT visit.acknowledged_revision
  AND (visit.acknowledged_revision IS NULL
       OR visit.id = (SELECT data ->> 'lastVisitId' FROM venues WHERE id = visit.venue_id))`;

// A correction keeps its visit's position in the meter history, so a later entry stays the machine's last.
const IS_READING_SUPERSEDED = `visit.acknowledged_revision IS NOT NULL
  AND (SELECT julianday(data ->> 'lastReadAt') FROM machines WHERE id = link.machine_id)
    > (SELECT julianday(data ->> 'lastVisitAt') FROM venues WHERE id = visit.venue_id)`;

/** Call it in the transaction that stores a new revision. */
export function indexSubmissionMachines(
  db: Database,
  submission: VisitSubmission,
  receiptSequence: Visit['receiptSequence'],
): void {
  const { id, readings, breakdowns, movements } = submission;
  const readIds = new Set(readings.map(({ machineId }) => machineId));
  const movedIds = new Set(movements.map(({ machineId }) => machineId));
  const machineIds = new Set([...readIds, ...movedIds, ...breakdowns.map(({ machineId }) => machineId)]);
  const rows = [...machineIds].map((machineId) => [
    machineId,
    readIds.has(machineId),
    movedIds.has(machineId),
  ]);

  db.runSync('DELETE FROM visit_machines WHERE visit_id = ?', [id]);
  db.runSync(
    `INSERT INTO visit_machines (visit_id, receipt_sequence, machine_id, has_reading, has_movement)
     SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [id, receiptSequence, JSON.stringify(rows)],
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
  const rows = db.getAllSync<{
    submission: string;
    movements: string;
    machine_ids: string;
    superseded_machine_ids: string;
  }>(
    `SELECT visit.data -> 'submission' AS submission, visit.data -> '$.records.movements' AS movements,
            json_group_array(link.machine_id) AS machine_ids,
            json_group_array(link.machine_id) FILTER (WHERE ${IS_READING_SUPERSEDED}) AS superseded_machine_ids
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
  return rows.map((row) => ({
    submission: mergeMovementStates(
      omitReadings(
        JSON.parse(row.submission) as VisitSubmission,
        JSON.parse(row.superseded_machine_ids) as string[],
      ),
      JSON.parse(row.movements) as Movement[],
    ),
    machineIds: JSON.parse(row.machine_ids) as string[],
  }));
}

export function listMovedMachineIds(db: Database, companyId: string): string[] {
  const rows = db.getAllSync<{ machine_id: string }>(
    `SELECT DISTINCT link.machine_id
     FROM visits AS visit INDEXED BY visits_unacknowledged
     CROSS JOIN visit_machines AS link ON link.visit_id = visit.id
     WHERE visit.company_id = ? AND ${IS_OVERLAY} AND link.has_movement`,
    [companyId],
  );
  return rows.map((row) => row.machine_id);
}

function omitReadings(submission: VisitSubmission, machineIds: string[]): VisitSubmission {
  const readings = submission.readings.filter(({ machineId }) => !machineIds.includes(machineId));
  return { ...submission, readings };
}

function mergeMovementStates(submission: VisitSubmission, recordedMovements: Movement[]): VisitSubmission {
  const movements = submission.movements.map((movement) => ({
    ...movement,
    state: recordedMovements.find(({ id }) => id === movement.id)?.state ?? movement.state,
  }));
  return { ...submission, movements };
}
