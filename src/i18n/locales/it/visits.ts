import type { visits as english } from '../en/visits';

export const visits: typeof english = {
  resume: 'Riprendi {{venue}}',
  startedAt: 'iniziata alle {{time}}',
  startedOn: 'inizio {{date}}',
  rejected: '{{venue}}: visita respinta',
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
  empty: {
    title: 'Ancora nessuna visita',
    guest: 'Accedi per ricevere i locali dall’ufficio e iniziare il giro.',
    signIn: 'Accedi',
    noVenues: 'Sincronizza con l’ufficio per ricevere i tuoi locali.',
    noVisits: 'Scegli un locale per iniziare la prima visita. La ricevuta comparirà qui.',
    chooseVenue: 'Scegli un locale',
  },
};
