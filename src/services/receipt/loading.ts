import { findVisit } from '../../db/repositories/visitRepository';
import { buildStatement, type Statement } from '../../domain/statement';
import type { VisitSubmission } from '../../domain/types';
import type { Visit } from '../../domain/visit/types';
import type { Runtime } from '../runtime';

/** It uses no master data, so it never changes after closing. */
export interface Receipt {
  visit: Visit;
  submission: VisitSubmission;
  statement: Statement;
}

/** Null for a visit that was never closed. */
export function findReceipt({ db }: Runtime, visitId: string): Receipt | null {
  const visit = findVisit(db, visitId);
  if (!visit?.submission) return null;
  return { visit, submission: visit.submission, statement: buildStatement(visit.submission) };
}
