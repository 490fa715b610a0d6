import type { visits as english } from '../en/visits';

export const visits: typeof english = {
  resume: 'Riprendi {{venue}}',
  startedAt: 'iniziata alle {{time}}',
  startedOn: 'inizio {{date}}',
  rejected: '{{venue}}: visita respinta',
  rejectedCount: '{{count}} da correggere',
  totals: { closed: 'Chiuse', collected: 'Incassato' },
  today: 'Oggi',
  yesterday: 'Ieri',
  state: { closed: 'Da inviare', synced: 'Inviata', voided: 'Annullata' },
  filter: {
    open: 'Filtra per data',
    apply: 'Mostra questo giorno',
    clear: 'Tocca per vedere tutti i giorni',
    empty: {
      title: 'Nessuna ricevuta in questo giorno',
      message: 'Scegli un’altra data o torna a tutti i giorni.',
    },
  },
  emptyToday: { title: 'Oggi nessuna ricevuta', message: 'Il fondo cassa va nel rendiconto' },
  empty: {
    title: 'Ancora nessuna visita',
    guest: 'Accedi per ricevere i locali dall’ufficio e iniziare il giro.',
    noVenues: 'Sincronizza con l’ufficio per ricevere i tuoi locali.',
    noVisits: 'Se hai un fondo cassa, inseriscilo nel rendiconto. Poi scegli un locale.',
    chooseVenue: 'Scegli un locale',
  },
};
