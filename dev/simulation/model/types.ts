// The model imports only types from the app, so that it shares no logic with the code that it checks.
import type { Breakdown, CashOp, Movement, Payment, Reading, Terms } from '../../../src/domain/types';

/** What the collector typed for one machine. */
export type TypedReading = Pick<
  Reading,
  'machineId' | 'in' | 'out' | 'meterReset' | 'countedCashCents' | 'photoId'
>;

/** Adds the values that the screen showed for the machine. */
export type ModelReading = Omit<Reading, 'id' | 'rollover'>;

/** The saves that the app confirmed, by machine id for readings and otherwise by record id. */
export interface TypedRecords {
  readings: Map<string, TypedReading>;
  cashOps: Map<string, CashOp>;
  breakdowns: Map<string, Breakdown>;
  movements: Map<string, Movement>;
}

export interface ModelRevision {
  terms: Terms;
  readings: ModelReading[];
  cashOps: CashOp[];
  breakdowns: Breakdown[];
  movements: Movement[];
  payments: Payment[];
  discountCents: number;
  adjustmentCents: number;
}

export interface ModelVisit {
  id: string;
  venueId: string;
  username: string;
  phoneName: string;
  /** By the phone's clock. */
  closedTimeMs: number;
  /** Every closed revision. Revision N is at index N − 1. */
  revisions: ModelRevision[];
  /** The revision that the server must hold, or 0 before the first arrival. */
  storedRevision: number;
  state: 'accepted' | 'rejected' | 'voided';
  keepCashEntries: boolean;
  position: HistoryPosition | null;
  /** The collector's first hand-over on that phone after the visit closed. */
  handOverId: string | null;
}

export interface ModelHandOver {
  id: string;
  username: string;
  openingFloatCents: number;
  countedCashCents: number;
}

export interface HistoryPosition {
  timeMs: number;
  arrivalNumber: number;
}

export interface ModelCorrection {
  machineId: string;
  in: number;
  out: number;
  position: HistoryPosition;
}
