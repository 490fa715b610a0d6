import type { meter as english } from '../en/meter';

export const meter: typeof english = {
  in: 'In',
  out: 'Out',
  previous: 'era',
  unitValue: '{{amount}} per unità',
  position: '{{position}} di {{total}}',
  delta: {
    slot: { in: '+{{delta}} in entrata', out: '+{{delta}} in uscita' },
    vlt: { in: '+{{delta}} giocato', out: '+{{delta}} vinto' },
    changeMachine: { in: '+{{delta}} incassato', out: '+{{delta}} erogato' },
  },
  hint: {
    slot: { in: 'Entrate', out: 'Uscite' },
    vlt: { in: 'Contatore del giocato', out: 'Contatore del vinto' },
    changeMachine: { in: 'Denaro incassato', out: 'Monete erogate' },
  },
  notice: {
    outOfService: 'Fuori servizio. La lettura è facoltativa.',
    removedByOffice: 'Rimosso dall’ufficio. La lettura è facoltativa.',
    takenAway: 'Ritirato in una visita precedente. La lettura è facoltativa.',
    openingReading: 'Lettura iniziale: stai installando questo apparecchio.',
    closingReading: 'Lettura finale: l’apparecchio lascia il locale.',
  },
  photo: 'Foto dei contatori',
  net: 'Netto',
  difference: 'Differenza',
  payout: 'Payout {{percent}}',
  enterBoth: 'Inserisci entrambe le letture',
  shouldBalance: 'In e out dovrebbero coincidere',
  baseline: 'Prima lettura: fissa il punto di partenza e non conta nulla',
  errors: {
    required: 'Inserisci la lettura',
    notInteger: 'Usa solo numeri interi',
    reading_below_previous: 'Inferiore alla lettura precedente',
    reading_out_of_range: 'Questo contatore ha {{meterDigits}} cifre',
    amount_out_of_range: 'L’importo risulterebbe troppo alto',
  },
  rollover: {
    title: 'Il contatore ha fatto il giro?',
    in: 'In è <value>{{current}}</value>, meno del precedente <value>{{previous}}</value>. Con il giro conterebbe <amount>{{amount}}</amount> in entrata.',
    out: 'Out è <value>{{current}}</value>, meno del precedente <value>{{previous}}</value>. Con il giro conterebbe <amount>{{amount}}</amount> in uscita.',
    decline: 'No, correggo la lettura',
    confirm: 'Sì, ha fatto il giro',
    confirmed: 'giro del contatore',
  },
  delete: { action: 'Elimina lettura', title: 'Eliminare la lettura di {{code}}?' },
};
