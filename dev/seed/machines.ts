import { deriveInteger } from './random';
import { ROUTE_VENUES, WAREHOUSE_MACHINE_COUNTS } from './route';
import type { Machine, MachineKind } from '../../src/domain/types';
import { buildMachine } from '../testing/builders';

type Range = [min: number, max: number];

interface KindProfile {
  codePrefix: string;
  serialPrefix: string;
  meterMultiplier: number;
  meterDigits: number;
  weeklyInEuros: Range;
  payoutPerMille: Range;
  ownTerms?: Pick<Machine, 'taxRatePct' | 'managerSharePct'>;
}

const PROFILES: Record<MachineKind, KindProfile> = {
  slot: {
    codePrefix: 'SL',
    serialPrefix: 'GD0',
    meterMultiplier: 1,
    meterDigits: 8,
    weeklyInEuros: [900, 2100],
    payoutPerMille: [630, 710],
  },
  vlt: {
    codePrefix: 'VL',
    serialPrefix: 'V7',
    meterMultiplier: 0.01,
    meterDigits: 10,
    weeklyInEuros: [4500, 8500],
    payoutPerMille: [820, 890],
  },
  changeMachine: {
    codePrefix: 'CH',
    serialPrefix: 'C',
    meterMultiplier: 1,
    meterDigits: 7,
    weeklyInEuros: [1200, 3000],
    payoutPerMille: [1000, 1000],
    ownTerms: { taxRatePct: 0, managerSharePct: 0 },
  },
};

const SMALLEST_BANKNOTE_EUROS = 5;

/** Every machine, with its meters as they were before the first demo visit. */
export function buildDemoMachines(): Machine[] {
  const warehouse = { id: null, machineCounts: WAREHOUSE_MACHINE_COUNTS, machineOverrides: undefined };
  const machines: Machine[] = [];
  for (const { id: venueId, machineCounts, machineOverrides } of [...ROUTE_VENUES, warehouse]) {
    for (const [kind, count] of Object.entries(machineCounts) as [MachineKind, number][]) {
      for (let index = 0; index < count; index++) {
        machines.push(buildNextMachine(machines, kind, { venueId, ...machineOverrides?.[kind] }));
      }
    }
  }
  return machines;
}

/** The meter units of `weekCount` weeks. Each machine has its own average, and `key` varies around it. */
export function deriveMeterDeltas(machine: Machine, key: string, weekCount = 1) {
  const profile = PROFILES[machine.kind];
  const averageEuros = deriveInteger(`${machine.id}/average`, ...profile.weeklyInEuros);
  const euros = (weekCount * averageEuros * deriveInteger(`${key}/activityPct`, 75, 125)) / 100;
  const step = machine.kind === 'changeMachine' ? SMALLEST_BANKNOTE_EUROS : 1;
  const inDelta = Math.round(euros / machine.meterMultiplier / step) * step;
  const outDelta = Math.round((inDelta * deriveInteger(`${key}/payout`, ...profile.payoutPerMille)) / 1000);
  return { inDelta, outDelta };
}

function buildNextMachine(existing: Machine[], kind: MachineKind, overrides: Partial<Machine>): Machine {
  const { codePrefix, serialPrefix, meterMultiplier, meterDigits, ownTerms } = PROFILES[kind];
  const id = `M${formatNextNumber(existing)}`;
  const machine = buildMachine({
    id,
    kind,
    code: `${codePrefix}-${formatNextNumber(existing.filter((other) => other.kind === kind))}`,
    serial: serialPrefix + deriveInteger(`${id}/serial`, 100_000, 999_999),
    meterMultiplier,
    meterDigits,
    ...ownTerms,
    ...overrides,
  });
  const { inDelta, outDelta } = deriveMeterDeltas(machine, id, deriveInteger(`${id}/ageWeeks`, 20, 200));
  return { ...machine, lastIn: inDelta, lastOut: outDelta, ...overrides };
}

function formatNextNumber(machines: Machine[]): string {
  return String(machines.length + 1).padStart(3, '0');
}
