import type {
  HistoryPosition,
  ModelCorrection,
  ModelHandOver,
  ModelRevision,
  ModelVisit,
  TypedRecords,
} from './types';
import type { VisitKind } from '../../../src/domain/types';

export interface SubmissionKey {
  id: string;
  revision: number;
}

type VisitHeader = Pick<ModelVisit, 'id' | 'venueId' | 'username' | 'phoneName' | 'closedTimeMs'>;

/** What the collectors and the office did, and which requests arrived. It reads no response body and no table. */
export class Model {
  /** The visits that were closed at least once. */
  readonly visits = new Map<string, ModelVisit>();
  /** In order of first arrival. */
  readonly arrivedVisits: ModelVisit[] = [];
  /** By visit id. */
  readonly visitKinds = new Map<string, VisitKind>();
  readonly handOvers: ModelHandOver[] = [];
  readonly debtAdjustments: { venueId: string; amountCents: number }[] = [];
  readonly meterCorrections: ModelCorrection[] = [];
  readonly movementStates = new Map<string, 'pending' | 'applied' | 'cancelled'>();
  /** The MD5 of each photo's content, by photo id. */
  readonly photoHashes = new Map<string, string>();
  /** Lets a collector go where another one is. */
  lastStartedVenueId: string | null = null;
  /** For the summary. */
  readonly actionCounts = new Map<string, number>();

  private readonly typedRecords = new Map<string, TypedRecords>();
  private arrivalCount = 0;

  countAction(name: string): void {
    this.actionCounts.set(name, (this.actionCounts.get(name) ?? 0) + 1);
  }

  getTypedRecords(visitId: string): TypedRecords {
    const records = this.typedRecords.get(visitId) ?? {
      readings: new Map(),
      cashOps: new Map(),
      breakdowns: new Map(),
      movements: new Map(),
    };
    this.typedRecords.set(visitId, records);
    return records;
  }

  recordClosing(header: VisitHeader, revision: ModelRevision): void {
    const visit: ModelVisit = this.visits.get(header.id) ?? {
      ...header,
      revisions: [],
      storedRevision: 0,
      state: 'accepted',
      keepCashEntries: false,
      position: null,
      handOverId: null,
    };
    visit.revisions.push(revision);
    this.visits.set(visit.id, visit);
  }

  recordHandOver(handOver: ModelHandOver, phoneName: string): void {
    this.handOvers.push(handOver);
    for (const visit of this.visits.values()) {
      if (visit.phoneName === phoneName && visit.username === handOver.username)
        visit.handOverId ??= handOver.id;
    }
  }

  isNewRevision({ id, revision }: SubmissionKey): boolean {
    const visit = this.visits.get(id);
    if (!visit?.revisions[revision - 1]) {
      throw new Error(`a phone sent visitId=${id} revision=${revision}, which no collector closed`);
    }
    return visit.state !== 'voided' && revision > visit.storedRevision;
  }

  /** `deviceTimeMs` is the phone's time when it sent the request. */
  recordArrival(submission: SubmissionKey, arrivalTimeMs: number, deviceTimeMs: number): void {
    if (!this.isNewRevision(submission)) return;
    const visit = this.visits.get(submission.id)!;
    if (!visit.position) {
      visit.position = this.createPosition(arrivalTimeMs - Math.max(deviceTimeMs - visit.closedTimeMs, 0));
      this.arrivedVisits.push(visit);
    }
    visit.storedRevision = submission.revision;
    visit.state = 'accepted';
    this.replaceMovements(visit, getStoredRevision(visit).movements);
  }

  recordVoid(visit: ModelVisit, keepCashEntries: boolean): void {
    visit.state = 'voided';
    visit.keepCashEntries = keepCashEntries;
    this.replaceMovements(visit, []);
  }

  createPosition(timeMs: number): HistoryPosition {
    return { timeMs, arrivalNumber: this.arrivalCount++ };
  }

  private replaceMovements(visit: ModelVisit, movements: ModelRevision['movements']): void {
    for (const { id } of visit.revisions.flatMap((revision) => revision.movements)) {
      const state = this.movementStates.get(id);
      if (movements.some((movement) => movement.id === id)) this.movementStates.set(id, state ?? 'pending');
      else if (state === 'pending') this.movementStates.set(id, 'cancelled');
    }
  }
}

export function getStoredRevision({ id, revisions, storedRevision }: ModelVisit): ModelRevision {
  const revision = revisions[storedRevision - 1];
  if (!revision) throw new Error(`visitId=${id} has not arrived`);
  return revision;
}

export function listRevisionPhotoIds({ readings, cashOps }: ModelRevision): string[] {
  return [...readings, ...cashOps].flatMap(({ photoId }) => photoId ?? []);
}
