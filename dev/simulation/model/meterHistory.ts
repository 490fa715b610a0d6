// The server updates the flags around each change. This oracle sorts each whole history once, at the end.
import { countUnits } from './debt';
import { getStoredRevision, type Model } from './model';
import type { HistoryPosition, ModelReading } from './types';
import type { MachineRow } from '../../api-client/officeClient';

const OPENING_POSITION: HistoryPosition = { timeMs: -Infinity, arrivalNumber: 0 };

/** Only a visit's entry has `visitId` and `reading`. */
interface HistoryEntry {
  in: number;
  out: number;
  position: HistoryPosition;
  visitId?: string;
  reading?: ModelReading;
}

interface ContinuityFlag {
  /** `<visitId>/<machineId>` */
  id: string;
  code: 'meter_gap' | 'meter_overlap';
  amountCents: number;
  relatedVisitId: string | null;
}

/** By machine id, oldest entry first. */
export function buildHistories(model: Model, machines: MachineRow[]): Map<string, HistoryEntry[]> {
  const histories = new Map<string, HistoryEntry[]>();
  for (const { id, lastIn, lastOut } of machines) {
    const hasOpeningValues = lastIn != null && lastOut != null;
    histories.set(id, hasOpeningValues ? [{ in: lastIn, out: lastOut, position: OPENING_POSITION }] : []);
  }
  for (const correction of model.meterCorrections) histories.get(correction.machineId)!.push(correction);
  for (const visit of model.arrivedVisits.filter(({ state }) => state !== 'voided')) {
    for (const reading of getStoredRevision(visit).readings) {
      const entry = {
        in: reading.in,
        out: reading.out,
        position: visit.position!,
        visitId: visit.id,
        reading,
      };
      histories.get(reading.machineId)!.push(entry);
    }
  }
  for (const history of histories.values()) {
    history.sort(
      ({ position: a }, { position: b }) => a.timeMs - b.timeMs || a.arrivalNumber - b.arrivalNumber,
    );
  }
  return histories;
}

/** One flag for each reading that does not start where the entry before it ends. */
export function listExpectedFlags(history: HistoryEntry[]): ContinuityFlag[] {
  return history.flatMap(({ visitId, reading }, index) => {
    const previous = history[index - 1];
    if (!previous || !reading) return [];

    const inUnits = countSkippedUnits(previous, reading, 'In');
    const outUnits = countSkippedUnits(previous, reading, 'Out');
    if (inUnits === 0 && outUnits === 0) return [];
    const isGap = (inUnits || outUnits) > 0;
    return {
      id: `${visitId}/${reading.machineId}`,
      code: isGap ? 'meter_gap' : 'meter_overlap',
      amountCents:
        (isGap ? inUnits - outUnits : outUnits - inUnits) * Math.round(reading.meterMultiplier * 100),
      relatedVisitId: previous.visitId ?? null,
    };
  });
}

/** Negative for an overlap. */
function countSkippedUnits(previous: HistoryEntry, reading: ModelReading, meterName: 'In' | 'Out'): number {
  const valueName = meterName === 'In' ? 'in' : 'out';
  const start = reading[`prev${meterName}`] ?? reading[valueName];
  const distance = start - previous[valueName];
  if (distance === 0) return 0;
  // Two readings from one start value overlap by all that the first one charged for.
  if (previous.reading?.[`prev${meterName}`] === start) return -countUnits(previous.reading, meterName);

  const wrappedDistance = distance - Math.sign(distance) * 10 ** reading.meterDigits;
  return Math.abs(wrappedDistance) < Math.abs(distance) ? wrappedDistance : distance;
}
