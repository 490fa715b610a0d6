import type { venues as english } from '../en/venues';

export const venues: typeof english = {
  count_one: '{{count}} locale',
  count_other: '{{count}} locali',
  search: 'Cerca un locale',
  lastVisit: 'ultima visita {{date}}',
  lastVisitToday: 'visitato oggi',
  neverVisited: 'mai visitato',
  neverCollected: 'ancora nessun incasso',
  due: 'Da visitare',
  openVisit: 'Visita aperta',
  rejected: 'Respinta',
  empty: {
    title: 'Ancora nessun locale – sincronizza con l’ufficio',
    message: 'Compariranno qui dopo la prima sincronizzazione.',
  },
  loading: 'Caricamento dei locali dall’ufficio',
  noResults: { title: 'Nessun locale trovato', message: 'Nessun nome o comune contiene “{{query}}”.' },
  filter: {
    label: 'Filtra i locali',
    options: { all: 'Tutti', due: 'Da visitare', debt: 'Debiti', breakdowns: 'Guasti' },
    empty: {
      due: {
        title: 'Nessun locale da visitare',
        message: 'Un locale compare qui dal giorno previsto per il prossimo incasso.',
      },
      debt: {
        title: 'Nessun locale a debito',
        message: 'Un locale compare qui finché ha un importo da saldare.',
      },
      breakdowns: {
        title: 'Nessun guasto aperto',
        message: 'Un locale compare qui finché ha un apparecchio da riparare.',
      },
    },
    noResults: 'In “{{filter}}” nessun nome o comune contiene “{{query}}”.',
    showAll: 'Mostra tutti i locali',
    searchAll: 'Cerca in tutti i locali',
  },
  nets: {
    title_one: 'Netto, ultima visita',
    title_other: 'Netto, ultime {{count}} visite',
    average: 'media',
    latest: 'ultima, {{date}}',
    summary: 'Netto di ogni visita, dalla meno recente: {{entries}}',
    none: 'Ancora nessun incasso',
    noneHint: 'Qui comparirà il netto di ogni visita',
  },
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
