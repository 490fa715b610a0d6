import type { dayReport as english } from '../en/dayReport';

export const dayReport: typeof english = {
  title: 'Rendiconto',
  subtitle: 'Tutto ciò che resta da consegnare',
  cashInHand: 'In cassa',
  openingFloat: 'Fondo cassa',
  openingFloatHint: 'I contanti con cui inizi il giro. L’importo si salva da solo.',
  openVisits_one:
    '{{count}} visita è ancora aperta. I suoi contanti entrano nel conto solo quando la chiudi.',
  openVisits_other:
    '{{count}} visite sono ancora aperte. I loro contanti entrano nel conto solo quando le chiudi.',
  entryLimit: 'Un rendiconto contiene al massimo 500 visite. Le altre passano al successivo.',
  section: {
    cash: 'Contanti',
    nonCash: 'Altri pagamenti',
    count: 'Il tuo conteggio',
    office: 'Conteggio dell’ufficio',
  },
  flow: {
    cashCents: 'Contanti dai locali',
    repaymentCents: 'Rientri',
    chequeCents: 'Assegni',
    transferCents: 'Bonifici',
    cashToVenuesCents: 'Contanti versati ai locali',
    nonCashToVenuesCents: 'Assegni e bonifici ai locali',
    loansCents: 'Prestiti',
    operatorRefillsCents: 'Ricariche dal fondo cassa',
    expensesCents: 'Spese',
  },
  countedCash: 'Importo contato',
  difference: {
    label: 'Differenza',
    none: 'In pari',
    shortage: 'Mancano {{amount}}',
    surplus: '{{amount}} in più',
  },
  visitCount_one: '{{count}} visita',
  visitCount_other: '{{count}} visite',
  noVisits: 'Ogni visita che chiudi viene aggiunta qui.',
  correction: 'Modificata dopo una consegna precedente',
  handOver: 'Consegna',
  confirm: {
    title: 'Consegnare {{amount}}?',
    message:
      'Dopo, il rendiconto non si può più modificare. Le visite che chiudi in seguito vanno nel prossimo.',
    cheques: 'Consegna anche gli assegni: {{amount}}.',
    action: 'Sì, consegna',
  },
  handedOver: 'Consegnati {{amount}}',
  state: { unsent: 'Da inviare', sent: 'Da confermare', confirmed: 'Confermato' },
  office: {
    unsent: 'Il rendiconto è salvato su questo telefono e parte con la prossima sincronizzazione.',
    sent: 'L’ufficio ha il rendiconto, ma deve ancora confermare quanto ha ricevuto.',
    confirmedBy: 'Confermato da {{name}}',
    cash: 'Contanti ricevuti',
    cheques: 'Assegni ricevuti',
  },
  history: {
    title: 'Consegne precedenti',
    emptyTitle: 'Ancora nessuna consegna',
    emptyMessage: 'Ogni rendiconto che consegni resta qui, con la conferma dell’ufficio.',
  },
  sync: {
    conflict: 'L’ufficio ha un’altra versione di questo rendiconto. Chiama per confrontare gli importi.',
    unsent_one:
      '{{count}} rendiconto è ancora da inviare. Resta su questo telefono fino al tuo prossimo accesso.',
    unsent_other:
      '{{count}} rendiconti sono ancora da inviare. Restano su questo telefono fino al tuo prossimo accesso.',
    otherUser:
      '{{name}} ha un rendiconto non inviato su questo telefono ({{date}}). Partirà al suo prossimo accesso.',
  },
};
