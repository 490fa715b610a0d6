import type { CashCount } from '../cashCount';
import type { MeterName } from '../meter';
import type {
  Breakdown,
  CashOp,
  Company,
  Machine,
  Movement,
  Position,
  PreviousReading,
  Reading,
  Terms,
  Venue,
  VisitKind,
  VisitSubmission,
} from '../types';

/** `closed` lasts until the server has the visit and its photos. Only `open` and `rejected` are editable. */
export type VisitState = 'open' | 'closed' | 'synced' | 'rejected' | 'voided';

/** What the collector entered for one machine. `buildReading` adds the machine's values. */
export interface MeterEntry extends Pick<
  Reading,
  'id' | 'machineId' | 'in' | 'out' | 'meterReset' | 'countedCashCents' | 'photoId' | 'note'
> {
  /** The meters whose rollover the collector confirmed. */
  rolloverMeters: MeterName[];
  /** The notes and coins behind `countedCashCents`. They stay on this phone. */
  cashQuantities?: CashCount['quantities'];
}

export interface SavedMeterEntry extends MeterEntry {
  /** The previous readings that the collector saw when saving. */
  previousValues: Record<MeterName, number | null>;
}

export type MeterValues = Pick<MeterEntry, 'in' | 'out' | 'meterReset'>;

export interface VisitRecords {
  meterEntries: SavedMeterEntry[];
  cashOps: CashOp[];
  breakdowns: Breakdown[];
  /** Sync sets each `state` here, never in `submission`. An absent state is pending. */
  movements: Movement[];
}

/** Everything that a visit's figures and receipt take from outside the visit. */
export interface VisitSnapshot {
  company: Company;
  collectorName: string;
  venue: Pick<Venue, 'name' | 'town' | 'managerName'>;
  terms: Terms;
  oldResidualDebtCents: number;
  /** As they were before this visit. */
  machines: Machine[];
  /** Machines that a rejection added. They can have arrived after the visit, so they need no reading. */
  optionalMachineIds: string[];
}

export interface Rejection {
  /** The office's own words. Null when the server refused the visit by itself. */
  reason: string | null;
  /** The problem code of that refusal. */
  problemCode: string | null;
  previousReadings: PreviousReading[];
  /** True when the office voided the visit and kept its cash entries. */
  keepCashEntries: boolean;
}

export interface Visit {
  id: string;
  companyId: string;
  userId: string;
  venueId: string;
  kind: VisitKind;
  state: VisitState;
  startedAt: string;
  position: Position | null;
  snapshot: VisitSnapshot;
  records: VisitRecords;
  /** The latest closed revision. Editing a rejected visit leaves it unchanged. */
  submission: VisitSubmission | null;
  /** The revision that the server held when `submission`, its correction, closed. */
  replacedSubmission: VisitSubmission | null;
  /** The sequence of the receipt number. It orders this phone's visits whatever its clock did. */
  receiptSequence: number | null;
  /** The latest revision that the server confirmed it holds. */
  acknowledgedRevision: number | null;
  /** Set while the state is `rejected` or `voided`. */
  rejection: Rejection | null;
  /** Photos that the server has yet to receive. */
  missingPhotoIds: string[];
  /** Photos whose file is gone, or that the server refused. */
  lostPhotoIds: string[];
  /** True until the collector dismisses the Sync tab's notice of `lostPhotoIds`. */
  hasPhotoLossNotice: boolean;
  /** The server has held the visit for over 90 days, and its photos have left this phone. */
  isArchived: boolean;
}

/** A visit that has been closed at least once. */
export type SubmittedVisit = Visit & { submission: VisitSubmission };
