import { listMachineIdsByCodeOrSerial } from '../../db/repositories/machineRepository';
import { findVenue } from '../../db/repositories/venueRepository';
import { getMachineLocation } from '../../domain/machine';
import type { Machine } from '../../domain/types';
import { listCurrentMachines } from '../currentMasterData';
import type { Runtime } from '../runtime';

/** Precedes the machine id in the QR code of a label that the console prints. */
const LABEL_PREFIX = 'tallyroute:machine:';

export type ScanFailure =
  | { type: 'otherVenue'; code: string; venueName: string }
  | { type: 'warehouse' | 'removed' | 'ambiguous'; code: string }
  | { type: 'unknown' };

type ScanResult = { type: 'found'; machineId: string } | ScanFailure;

/** Finds the machine whose label, code or serial is `scannedText`, first among `visitMachines`. */
export function resolveScannedText(
  runtime: Runtime,
  visitMachines: Machine[],
  scannedText: string,
): ScanResult {
  const text = scannedText.trim();
  if (text === '') return { type: 'unknown' };

  const labelId = text.startsWith(LABEL_PREFIX) ? text.slice(LABEL_PREFIX.length) : null;
  const [match, ...otherMatches] = visitMachines.filter(({ id, code, serial }) =>
    labelId === null
      ? [code.toLowerCase(), serial.toLowerCase()].includes(text.toLowerCase())
      : id === labelId,
  );
  if (otherMatches.length > 0) return { type: 'ambiguous', code: text };
  if (match) return { type: 'found', machineId: match.id };

  const machineIds = labelId === null ? listMachineIdsByCodeOrSerial(runtime.db, text) : [labelId];
  const [machine] = listCurrentMachines(runtime, machineIds);
  return machine ? locateMachine(runtime, machine) : { type: 'unknown' };
}

function locateMachine({ db }: Runtime, machine: Machine): ScanFailure {
  const { code } = machine;
  if (machine.status === 'removed') return { type: 'removed', code };
  const venueId = getMachineLocation(machine);
  if (venueId === null) return { type: 'warehouse', code };
  return { type: 'otherVenue', code, venueName: findVenue(db, venueId)?.name ?? venueId };
}
