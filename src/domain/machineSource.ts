import { normalizeSearchText, splitSearchTerms } from './text';
import type { Machine } from './types';

/** The machines that a form offers. */
export interface MachineSource {
  location: 'venue' | 'warehouse';
  /** Null when the source does not offer the machine. */
  findMachine(machineId: string | null): Machine | null;
  /** The first `limit` machines whose code or serial contains every word of `query`. */
  searchMachines(query: string, limit: number): Machine[];
}

export function createVenueMachineSource(machines: Machine[]): MachineSource {
  return {
    location: 'venue',
    findMachine: (machineId) => machines.find(({ id }) => id === machineId) ?? null,
    searchMachines(query, limit) {
      const terms = splitSearchTerms(query);
      return machines
        .filter((machine) => terms.every((term) => getMachineSearchText(machine).includes(term)))
        .slice(0, limit);
    },
  };
}

/** The code also appears without its punctuation, so that "sl014" finds SL-014. */
export function getMachineSearchText({ code, serial }: Machine): string {
  return normalizeSearchText(`${code} ${code.replace(/[-_./ ]/g, '')} ${serial}`);
}
