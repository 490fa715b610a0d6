export type ReadingErrorCode = 'reading_below_previous' | 'reading_out_of_range' | 'amount_out_of_range';

type RuleErrorCode =
  | ReadingErrorCode
  | 'venue_unavailable'
  | 'machine_already_moved'
  | 'visit_not_editable'
  | 'visit_has_unread_machines'
  | 'visit_figures_changed'
  | 'visit_too_large'
  | 'day_report_figures_changed'
  | 'adjustment_reason_required'
  | 'record_limit_exceeded';

/** A broken business rule. The user sees the translation of `code`, never `message`. */
export class RuleError extends Error {
  constructor(
    readonly code: RuleErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'RuleError';
  }
}
