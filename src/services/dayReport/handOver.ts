import { listUnreportedEntries } from './loading';
import { findDayReport, insertDayReport } from '../../db/repositories/dayReportRepository';
import { deleteMetadata, getMetadata, setMetadata } from '../../db/repositories/metadataRepository';
import { markVisitsReported } from '../../db/repositories/visitCashRepository';
import { calculateDayReportFigures } from '../../domain/dayReport/dayReport';
import {
  EMPTY_HAND_OVER_FORM,
  type HandOverFormValues,
  type HandOverInput,
} from '../../domain/dayReport/handOverForm';
import { RuleError } from '../../domain/errors';
import { parseValidCents } from '../../domain/money';
import {
  findSession,
  requireSession,
  runConditionalTransaction,
  runTransaction,
  type Runtime,
} from '../runtime';

export interface HandOverRequest extends HandOverInput {
  id: string;
  /** The cash in hand that the collector saw. A sync can void a visit just before the tap. */
  expectedCashInHandCents: number;
}

/** Stores a report of everything that no earlier one covers. Repeating an `id` does nothing. */
export function recordHandOver(runtime: Runtime, request: HandOverRequest): void {
  const { adapters, db } = runtime;
  const { expectedCashInHandCents, ...input } = request;
  const session = requireSession(runtime);
  if (findDayReport(db, input.id)) return;

  runTransaction(runtime, () => {
    const figures = calculateDayReportFigures(listUnreportedEntries(runtime), input.openingFloatCents);
    if (figures.cashInHandCents !== expectedCashInHandCents) {
      throw new RuleError(
        'day_report_figures_changed',
        `cashInHandCents=${figures.cashInHandCents} differs from expectedCashInHandCents=${expectedCashInHandCents}`,
      );
    }
    const handedOverAt = adapters.getCurrentTime().toISOString();
    const visitIds = figures.entries.map(({ visitId }) => visitId);
    insertDayReport(db, session, { ...input, ...figures, userId: session.user.id, handedOverAt });
    markVisitsReported(db, visitIds);
    deleteMetadata(db, getDraftKey(runtime));
  });
}

export function loadHandOverDraft(runtime: Runtime): HandOverFormValues {
  return { ...EMPTY_HAND_OVER_FORM, ...getMetadata(runtime.db, getDraftKey(runtime)) };
}

/** Only a new opening float refreshes the screens, because the Visits tab includes it. */
export function saveHandOverDraft(runtime: Runtime, values: HandOverFormValues): void {
  runConditionalTransaction(runtime, () => {
    const { openingFloat } = loadHandOverDraft(runtime);
    setMetadata(runtime.db, getDraftKey(runtime), values);
    return values.openingFloat !== openingFloat;
  });
}

/** The cash that the collector should hold now, with the draft's opening float. */
export function getCashInHandCents(runtime: Runtime): number {
  if (!findSession(runtime)) return 0;
  const openingFloatCents = parseValidCents(loadHandOverDraft(runtime).openingFloat) ?? 0;
  return calculateDayReportFigures(listUnreportedEntries(runtime), openingFloatCents).cashInHandCents;
}

function getDraftKey(runtime: Runtime) {
  return `handOverDraft/${requireSession(runtime).user.id}` as const;
}
