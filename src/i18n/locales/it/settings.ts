import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  guest: 'Nessun account',
  deviceId: 'ID dispositivo',
  mobileData: { title: 'Sincronizza con dati mobili', hint: 'Se disattivato, le visite attendono il WiFi' },
  display: 'Aspetto',
  language: 'Lingua',
  theme: 'Tema',
  themeMode: { dark: 'Scuro', light: 'Chiaro', system: 'Di sistema' },
  switchUser: {
    action: 'Cambia utente',
    hint: 'Le tue visite restano su questo telefono',
    question: 'Cambiare utente?',
    consequence: 'Finché non accede qualcun altro, puoi ancora continuare offline.',
    confirm: 'Sì, cambia utente',
  },
  signOut: {
    action: 'Esci',
    question: 'Uscire dall’account?',
    consequence: 'Per accedere di nuovo serve una connessione.',
    confirm: 'Sì, esci',
  },
  unsentVisits_one:
    '{{count}} visita è ancora da inviare. Resta su questo telefono fino al tuo prossimo accesso.',
  unsentVisits_other:
    '{{count}} visite sono ancora da inviare. Restano su questo telefono fino al tuo prossimo accesso.',
  unfinishedVisits_one: '{{count}} visita è ancora da chiudere. La ritroverai qui.',
  unfinishedVisits_other: '{{count}} visite sono ancora da chiudere. Le ritroverai qui.',
};
