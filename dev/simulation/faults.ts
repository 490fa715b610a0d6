import type { SeededRandom } from './random';

/** The probability of each fault at each of its opportunities. */
const FAULT_PROBABILITIES = {
  // For each request.
  requestDropped: 0.02,
  requestDelayed: 0.02,
  requestDuplicatedConcurrently: 0.02,
  requestDuplicatedLater: 0.02,
  responseDropped: 0.03,
  responseDelayed: 0.02,
  responseTruncated: 0.005,
  responseDuplicated: 0.01,
  captivePortal: 0.005,
  // For each request that carries a new revision.
  serverKilledBeforeCommit: 0.006,
  serverKilledAfterCommit: 0.006,
  // For each write, or each request, of the app.
  appKilledAtSqliteWrite: 0.0007,
  appKilledAtSqliteCommit: 0.002,
  appKilledAtKeyValueWrite: 0.02,
  appKilledAtTokenWrite: 0.1,
  appKilledAtPhotoWrite: 0.02,
  appKilledDuringRequest: 0.005,
  // For each visit.
  networkLost: 0.03,
  clockChanged: 0.03,
  tokenExpired: 0.015,
  // For each debt adjustment and meter correction.
  officeRequestDuplicated: 0.3,
};

export type FaultName = keyof typeof FAULT_PROBABILITIES;

export class FaultInjector {
  isEnabled = true;
  readonly counts = new Map(Object.keys(FAULT_PROBABILITIES).map((name) => [name, 0]));

  constructor(private readonly random: Pick<SeededRandom, 'getBoolean'>) {}

  /** Decides and counts a fault that is certain to take effect. */
  injectFault(name: FaultName): boolean {
    const isSelected = this.selectFault(name);
    if (isSelected) this.countFault(name);
    return isSelected;
  }

  /** Decides a fault that can have no effect. Call `countFault` once it has one. */
  selectFault(name: FaultName): boolean {
    return this.isEnabled && this.random.getBoolean(FAULT_PROBABILITIES[name]);
  }

  countFault(name: FaultName): void {
    this.counts.set(name, (this.counts.get(name) ?? 0) + 1);
  }
}
