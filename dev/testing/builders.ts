import type { Machine, Schemas, Venue } from '../../src/domain/types';
import { COMPANY } from '../seed/officeData';

const UPDATED_AT = '2027-01-01T00:00:00Z';

/** Venue V001: a 50% share, 20% tax and no debt. */
export function buildVenue(overrides: Partial<Venue> = {}): Venue {
  return {
    id: 'V001',
    name: 'Bar Centrale',
    town: 'Forlì',
    managerName: 'Marta Rossi',
    managerSharePct: 50,
    taxRatePct: 20,
    taxBasis: 'net',
    taxRemitter: 'venue',
    visitIntervalDays: 7,
    active: true,
    residualDebtCents: 0,
    lastVisitId: null,
    lastVisitAt: null,
    recentNets: [],
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

/** Machine M001: a slot at venue V001, last read at in 1000 and out 400. */
export function buildMachine(overrides: Partial<Machine> = {}): Machine {
  return {
    id: 'M001',
    venueId: 'V001',
    code: 'SL-001',
    kind: 'slot',
    serial: 'GD0481927',
    meterMultiplier: 1,
    meterDigits: 8,
    status: 'active',
    taxRatePct: null,
    managerSharePct: null,
    lastIn: 1000,
    lastOut: 400,
    lastReadAt: null,
    openBreakdowns: [],
    pendingMovements: [],
    medianDailyInCents: null,
    medianPayoutPct: null,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

/** Machines M001, M002 and so on at venue V001, with the codes SL-001, SL-002 and so on. */
export function buildMachines(machineCount: number): Machine[] {
  return listIdSuffixes(machineCount).map((suffix) =>
    buildMachine({ id: `M${suffix}`, code: `SL-${suffix}` }),
  );
}

/** V001 with M001, V002 with M002, and so on. */
export function buildRoute(venueCount: number): { venues: Venue[]; machines: Machine[] } {
  const suffixes = listIdSuffixes(venueCount);
  return {
    venues: suffixes.map((suffix) => buildVenue({ id: `V${suffix}` })),
    machines: suffixes.map((suffix) => buildMachine({ id: `M${suffix}`, venueId: `V${suffix}` })),
  };
}

export function buildLoginResult(overrides: Partial<Schemas['LoginResult']> = {}): Schemas['LoginResult'] {
  return {
    token: 'test-token',
    expiresAt: '2099-01-01T00:00:00Z',
    receiptSeries: '07',
    user: {
      id: '7c2e4a90-1b3d-4e6f-8a5c-9d0b2f4e6a81',
      username: 'l.conti',
      displayName: 'Luca Conti',
      role: 'collector',
      active: true,
    },
    company: { id: 'c0a80101-0000-4000-8000-000000000001', ...COMPANY },
    ...overrides,
  };
}

function listIdSuffixes(rowCount: number): string[] {
  return Array.from({ length: rowCount }, (_, index) => String(index + 1).padStart(3, '0'));
}
