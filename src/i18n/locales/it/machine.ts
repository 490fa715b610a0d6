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
  picker: {
    label: 'Apparecchio',
    optionalLabel: 'Apparecchio (facoltativo)',
    placeholder: 'Scegli un apparecchio',
    clear: 'Togli l’apparecchio',
    search: 'Cerca codice o matricola',
    title: { venue: 'Apparecchi del locale', warehouse: 'Apparecchi in magazzino' },
    empty: 'Nessun apparecchio da scegliere',
    emptyHint: {
      venue: 'Il locale non ne ha, oppure hanno già tutti un movimento.',
      warehouse: 'Il magazzino è vuoto. Chiedi all’ufficio di aggiungere l’apparecchio, poi sincronizza.',
    },
  },
  missing: {
    title: 'Questo apparecchio non fa più parte della visita',
    message: 'L’ufficio lo ha spostato o rimosso, quindi la lettura non serve.',
    back: 'Torna alla visita',
  },
  balanced: 'In pareggio',
};
