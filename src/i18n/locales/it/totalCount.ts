import type { totalCount as english } from '../en/totalCount';

export const totalCount: typeof english = {
  title: 'Conteggio totale',
  discount: 'Sconto o abbuono',
  dueToVenue: 'Dovuto al locale',
  confirm: 'Conferma',
  sharedLoss: 'La perdita si ripartisce alle stesse condizioni dell’utile.',
  machineNets: { title: 'Netto per apparecchio', show: 'Mostra {{machineCount}} apparecchi' },
  suggestion: {
    fromVenue: 'Incassa {{amount}} in contanti',
    toVenue: 'Versa {{amount}} in contanti',
    loansExcluded: 'Il prestito di {{amount}} resta a debito',
  },
  payment: {
    add: 'Aggiungi pagamento',
    title: 'Pagamento {{position}}',
    remove: 'Elimina pagamento {{position}}',
    none: 'Ancora nessun pagamento',
    noneHint: 'Il non pagato passa alla prossima visita',
    direction: 'Direzione',
    method: 'Modalità',
    methods: { cash: 'Contanti', cheque: 'Assegno', transfer: 'Bonifico', repayment: 'Rientro' },
    amount: 'Importo',
    reference: 'Riferimento',
    optional: 'Facoltativo',
  },
  debt: {
    label: { debt: 'Nuovo debito residuo', credit: 'Nuovo credito del locale' },
    edit: 'Modifica il saldo',
    type: 'Debito o credito',
    types: { debt: 'Locale a debito', credit: 'Locale a credito' },
    reason: 'Motivo della rettifica',
    reasonHint: 'Compare sulla ricevuta',
    reset: 'Ripristina l’importo calcolato',
    carried: 'Passa alla prossima visita',
  },
  noPayment: {
    title: 'Chiudere senza pagamento?',
    debt: 'Un debito di {{amount}} passerà alla prossima visita. Una visita chiusa non si può modificare.',
    credit: 'Un credito di {{amount}} passerà alla prossima visita. Una visita chiusa non si può modificare.',
    confirm: 'Chiudi senza pagamento',
  },
};
