import type { Schemas } from '../types';
import { calculateNetCashCents, sumCashFlows } from './cashFlows';

/** One hand-over, as the server receives it. It never changes. */
export type DayReportSubmission = Schemas['DayReport'];
export type DayReportEntry = Schemas['DayReportEntry'];
type Confirmation = NonNullable<Schemas['NullableConfirmation']>;
export type DayReportFigures = Pick<
  DayReportSubmission,
  'openingFloatCents' | 'entries' | 'totals' | 'cashInHandCents'
>;

export type DayReportState = 'unsent' | 'sent' | 'confirmed';

export interface DayReport {
  /** The company's currency at the time of the hand-over. */
  currency: string;
  state: DayReportState;
  submission: DayReportSubmission;
  confirmation: Confirmation | null;
}

export function calculateDayReportFigures(
  entries: DayReportEntry[],
  openingFloatCents: number,
): DayReportFigures {
  const totals = sumCashFlows(entries.map(({ flows }) => flows));
  return {
    openingFloatCents,
    entries,
    totals,
    cashInHandCents: openingFloatCents + calculateNetCashCents(totals),
  };
}
