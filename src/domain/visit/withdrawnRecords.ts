import { hasSameJson } from '../json';
import type { VisitSubmission } from '../types';
import type { Visit } from './types';

/** The records of a revision that change machines. */
export type MachineRecords = Pick<VisitSubmission, 'readings' | 'breakdowns' | 'movements'>;

/** The records that the server holds, and that the visit's unsent correction deleted or changed. */
export function getWithdrawnRecords({
  submission,
  replacedSubmission,
  acknowledgedRevision,
}: Visit): MachineRecords {
  if (!submission || replacedSubmission?.revision !== acknowledgedRevision) {
    return { readings: [], breakdowns: [], movements: [] };
  }
  return {
    readings: subtractRecords(replacedSubmission.readings, submission.readings),
    breakdowns: subtractRecords(replacedSubmission.breakdowns, submission.breakdowns),
    movements: subtractRecords(replacedSubmission.movements, submission.movements),
  };
}

/** The value of `replacedSubmission` for the visit's next revision. A refused revision replaced nothing. */
export function findAcknowledgedSubmission(visit: Visit): VisitSubmission | null {
  return visit.submission?.revision === visit.acknowledgedRevision
    ? visit.submission
    : visit.replacedSubmission;
}

function subtractRecords<Item extends { id: string }>(records: Item[], keptRecords: Item[]): Item[] {
  const keptById = new Map(keptRecords.map((record) => [record.id, record]));
  return records.filter((record) => !hasSameJson(record, keptById.get(record.id)));
}
