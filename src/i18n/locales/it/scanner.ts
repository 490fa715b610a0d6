import type { scanner as english } from '../en/scanner';

export const scanner: typeof english = {
  title: 'Scansiona un apparecchio',
  hint: 'Inquadra il codice QR o il codice a barre dell’apparecchio.',
  denied: 'Per la scansione serve la fotocamera',
  useList: 'Puoi anche tornare indietro e scegliere l’apparecchio dall’elenco.',
  otherVenue: {
    title: '{{code}} risulta presso {{venueName}}',
    message: 'Se si trova qui, chiedi all’ufficio di spostarlo in questo locale.',
  },
  warehouse: {
    title: '{{code}} risulta in magazzino',
    message: 'Per installarlo qui, torna indietro e aggiungi un movimento.',
  },
  removed: {
    title: '{{code}} è stato rimosso dall’ufficio',
    message: 'Se è ancora in uso, chiama l’ufficio.',
  },
  ambiguous: {
    title: 'Più apparecchi del locale corrispondono a {{code}}',
    message: 'Torna indietro e scegli l’apparecchio dall’elenco.',
  },
  unknown: {
    title: 'Nessun apparecchio ha questo codice',
    message:
      'Prova un altro codice o scegli dall’elenco. Un apparecchio nuovo compare dopo la sincronizzazione.',
  },
};
