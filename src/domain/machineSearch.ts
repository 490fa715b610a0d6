import { normalizeSearchText, splitSearchTerms } from './text';
import type { Machine } from './types';

/** Returns a function that lists the machines whose code or serial contains every word of a query. */
export function createMachineSearch(machines: Machine[]): (query: string) => Machine[] {
  const index = machines.map((machine) => ({
    machine,
    // The code also matches without its punctuation, so "sl014" finds SL-014.
    text: normalizeSearchText(`${machine.code} ${machine.code.replace(/[-_./ ]/g, '')} ${machine.serial}`),
  }));
  return (query) => {
    const terms = splitSearchTerms(query);
    return index
      .filter(({ text }) => terms.every((term) => text.includes(term)))
      .map(({ machine }) => machine);
  };
}
