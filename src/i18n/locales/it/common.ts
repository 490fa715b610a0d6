import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Indietro',
  cancel: 'Annulla',
  close: 'Chiudi',
  delete: 'Elimina',
  done: 'Fatto',
  next: 'Avanti',
  save: 'Salva',
  retry: 'Riprova',
  clearSearch: 'Cancella ricerca',
  noResults: {
    title: 'Nessun risultato',
    message: 'Nessuna corrispondenza per “{{query}}”. Controlla il testo.',
  },
  noteOptional: 'Nota (facoltativa)',
  loading: 'Caricamento',
  tabs: { visits: 'Visite', venues: 'Locali', sync: 'Sincronizza', settings: 'Impostazioni' },
  leave: {
    title: 'Uscire senza salvare?',
    message: 'Quello che hai inserito qui andrà perso.',
    stay: 'Continua a modificare',
    discard: 'Scarta le modifiche',
  },
  recovery: {
    title: 'Qualcosa è andato storto',
    message:
      'I tuoi dati sono al sicuro su questo telefono. Se succede ancora, libera spazio o chiama l’ufficio. Non disinstallare l’app.',
  },
};
