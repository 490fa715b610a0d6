import type { route as english } from '../en/route';

export const route: typeof english = {
  filterLabel: 'Filtra i locali',
  filter: { all: 'Tutti', due: 'Da visitare', debt: 'A debito', breakdowns: 'Guasti' },
  due: 'Da visitare',
  neverCollected: 'ancora nessun incasso',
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
  nets: {
    title_one: 'Netto, ultima visita',
    title_other: 'Netto, ultime {{count}} visite',
    average: 'media',
    latest: 'ultima, {{date}}',
    summary: 'Netto di ogni visita, dalla meno recente: {{entries}}',
    none: 'Ancora nessun incasso',
    noneHint: 'Qui comparirà il netto di ogni visita',
  },
};
