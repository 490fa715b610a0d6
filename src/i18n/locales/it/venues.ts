import type { venues as english } from '../en/venues';

export const venues: typeof english = {
  count_one: '{{count}} locale',
  count_other: '{{count}} locali',
  search: 'Cerca un locale',
  lastVisit: 'ultima visita {{date}}',
  lastVisitToday: 'visitato oggi',
  neverVisited: 'mai visitato',
  openVisit: 'Visita aperta',
  rejected: 'Respinta',
  empty: {
    title: 'Ancora nessun locale – sincronizza con l’ufficio',
    message: 'Compariranno qui dopo la prima sincronizzazione.',
  },
  loading: 'Caricamento dei locali dall’ufficio',
  noResults: { title: 'Nessun locale trovato', message: 'Nessun nome o comune contiene “{{query}}”.' },
  detail: {
    manager: 'Esercente',
    noManager: 'Nome non indicato',
    share: 'Quota',
    tax: 'Imposta',
    debt: 'Debito residuo',
    credit: 'Credito del locale',
    noMachines: 'Nessun apparecchio in questo locale',
    noMachinesHint: 'Inizia una visita per installarne uno o per incassare un pagamento.',
    startVisit: 'Inizia visita',
    resumeVisit: 'Riprendi visita',
    fixRejectedVisit: 'Correggi visita respinta',
    missing: 'L’ufficio non ha più questo locale in elenco',
  },
};
