import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Sincronizzazione',
  syncNow: 'Sincronizza ora',
  pendingCount: '{{count}} da inviare',
  summary: {
    signedOut: 'Non viene inviato nulla finché non accedi',
    pending: 'Tutto resta sul telefono finché l’ufficio non lo riceve',
    rejected: 'Una visita respinta viene inviata quando la correggi',
    complete: 'L’ufficio ha tutte le tue visite chiuse',
  },
  lastSync: 'Aggiornato',
  never: 'Mai',
  network: 'Rete',
  networkType: { wifi: 'WiFi', mobile: 'Dati mobili', none: 'Assente' },
  banner: {
    offline: 'Sei offline',
    waitingForWifi: 'In attesa del WiFi – i dati mobili sono esclusi nelle Impostazioni',
    signedOut: 'Accedi per sincronizzare con l’ufficio',
  },
  blocked: {
    offline: 'Nessuna rete. La sincronizzazione parte da sola appena torna.',
    waitingForWifi: 'Collegati a un WiFi, oppure consenti i dati mobili nelle Impostazioni.',
  },
  runFailed: 'Sincronizzazione non completata',
  otherUser_one:
    '{{name}} ha {{count}} visita non inviata su questo telefono. Partirà al suo prossimo accesso.',
  otherUser_other:
    '{{name}} ha {{count}} visite non inviate su questo telefono. Partiranno al suo prossimo accesso.',
  section: { waiting: 'In attesa', errors: 'Errori', lostPhotos: 'Foto perse' },
  dismissLostPhotos: 'Nascondi le foto perse',
  row: {
    closed: 'Chiusura: {{date}}',
    photosLeft: 'Visita inviata · ancora {{count}} foto su {{total}}',
    attempts_one: '{{count}} tentativo',
    attempts_other: '{{count}} tentativi',
    retryInSeconds: 'il prossimo tra {{seconds}}\u00a0s',
    retryInMinutes: 'il prossimo tra {{minutes}}\u00a0min',
    rejected: 'Respinta. Correggi la visita e chiudila di nuovo.',
    lostPhotos_one: 'L’ufficio ha la visita, ma {{count}} foto non è stata inviata.',
    lostPhotos_other: 'L’ufficio ha la visita, ma {{count}} foto non sono state inviate.',
  },
  error: {
    unreachable: 'L’ufficio non è raggiungibile.',
    timeout: 'L’ufficio non ha risposto in tempo.',
    invalid_response: 'La risposta non arriva dall’ufficio. Forse questo WiFi richiede un accesso.',
    conflict: 'L’ufficio ha un’altra versione di questa visita. Chiama e chiedi di respingerla.',
    refused: 'L’ufficio ha rifiutato la richiesta. Se succede ancora, telefona in sede.',
    server_error: 'Il gestionale dell’ufficio ha un problema.',
    phone_error: 'Il telefono non ha potuto salvare l’esito. Controlla che abbia spazio libero.',
  },
};
