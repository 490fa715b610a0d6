import type { machine as english } from '../en/machine';

export const machine: typeof english = {
  count_one: '{{count}} apparecchio',
  count_other: '{{count}} apparecchi',
  kind: { slot: 'Slot', vlt: 'VLT', changeMachine: 'Cambiamonete' },
  status: {
    active: 'Attivo',
    outOfService: 'Fuori servizio',
    removedByOffice: 'Rimosso dall’ufficio',
    takenAway: 'Ritirato',
    breakdown: 'Guasto',
  },
  balanced: 'In pareggio',
};
