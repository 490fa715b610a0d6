import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  required: 'Compila questo campo',
  tooLong: 'Il testo è troppo lungo',
  adjustmentReasonRequired: 'Indica il motivo della modifica al debito residuo',
  officeAddress: {
    invalid: 'Inserisci un indirizzo come ufficio.example.com',
    insecure: 'Usa un indirizzo sicuro, che inizi con https://',
  },
  machineRequired: 'Scegli un apparecchio',
  venueRequired: 'Scegli un locale',
  faultRequired: 'Descrivi il guasto',
  quantitiesRequired: 'Inserisci i pezzi per taglio, oppure scegli Totale per tenere l’importo digitato',
  amount: {
    required: 'Inserisci un importo',
    invalid: 'Usa solo cifre, come 18,50',
    negative: 'Inserisci 0 o più',
    ambiguous: 'Usa al massimo 2 decimali, come 18,50, e scrivi le migliaia come 1000',
    tooManyDecimals: 'Usa al massimo 2 decimali, come 18,50',
    tooLarge: 'L’importo massimo è 999.999.999,99',
  },
};
