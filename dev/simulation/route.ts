import type { SeededRandom } from './random';
import type { Schemas } from '../../src/domain/types';
import type { MachineRow, VenueRow } from '../api-client/officeClient';
import { COLLECTOR_USER } from '../seed/users';

const USER_COUNT = 4;
const VISITS_PER_VENUE = 40;
const MIN_VENUE_COUNT = 20;
const MACHINES_PER_VENUE = 2;

export interface MeterValues {
  in: number;
  out: number;
}

interface RouteMachine {
  /** As the office creates it. */
  row: MachineRow & { meterDigits: number };
  /** What the physical meters show now. */
  meters: MeterValues;
}

export interface Route {
  users: Schemas['UserInput'][];
  venues: VenueRow[];
  machines: Map<string, RouteMachine>;
}

export function generateRoute(random: SeededRandom, visitCount: number): Route {
  const venueCount = Math.max(MIN_VENUE_COUNT, Math.round(visitCount / VISITS_PER_VENUE));
  const venues = Array.from({ length: venueCount }, (_, index) => ({
    id: `V${index + 1}`,
    name: `Bar ${index + 1}`,
    town: 'Forlì',
    managerName: 'Marta Rossi',
    active: true,
    ...generateTerms(random),
  }));
  const machines = Array.from({ length: venueCount * MACHINES_PER_VENUE }, (_, index) =>
    generateMachine(random, `M${index + 1}`, selectLocation(random, venues)),
  );
  return {
    users: Array.from({ length: USER_COUNT }, (_, index) => ({
      ...COLLECTOR_USER,
      username: `collector${index + 1}`,
    })),
    venues,
    machines: new Map(machines.map((machine) => [machine.row.id, machine])),
  };
}

export function generateTerms(random: SeededRandom) {
  return {
    managerSharePct: random.selectItem([0, 33.3333, 45, 50, 62.5]),
    taxRatePct: random.selectItem([0, 8.6, 20, 24.8125]),
    taxBasis: random.selectItem(['net', 'grossIn']),
    taxRemitter: random.selectItem(['venue', 'operator']),
  };
}

/** A venue's id, or null for the warehouse. */
export function selectLocation(random: SeededRandom, venues: VenueRow[]): string | null {
  return random.getBoolean(0.1) ? null : random.selectItem(venues).id;
}

/** Adds the play since the last reading. A machine sometimes pays out more than it takes in. */
export function advanceMeters(random: SeededRandom, machine: RouteMachine): MeterValues {
  const modulus = 10 ** machine.row.meterDigits;
  const inUnits = random.getInteger(0, 1200);
  const outUnits = random.getInteger(0, Math.round(inUnits * 1.2));
  machine.meters = {
    in: (machine.meters.in + inUnits) % modulus,
    out: (machine.meters.out + outUnits) % modulus,
  };
  return machine.meters;
}

function generateMachine(random: SeededRandom, id: string, venueId: string | null): RouteMachine {
  const kind = random.selectItem(['slot', 'slot', 'vlt', 'changeMachine']);
  const meterDigits = random.selectItem([4, 5, 6, 8]);
  const meters = {
    in: random.getInteger(0, 10 ** meterDigits - 1),
    out: random.getInteger(0, 10 ** meterDigits - 1),
  };
  const row = {
    id,
    venueId,
    code: id,
    serial: `SN-${id}`,
    kind,
    status: 'active' as const,
    meterDigits,
    meterMultiplier: random.selectItem([0.01, 0.07, 0.5, 1, 2]),
    taxRatePct: kind === 'slot' ? null : random.selectItem([null, 0, 8.6]),
    managerSharePct: kind === 'slot' ? null : random.selectItem([null, 0, 40]),
    ...(random.getBoolean(0.9) && { lastIn: meters.in, lastOut: meters.out }),
  };
  return { row, meters };
}
