import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  appName: 'Tallyroute',
  tagline: 'Accedi per iniziare il giro',
  username: 'Nome utente',
  password: 'Password',
  showPassword: 'Mostra password',
  hidePassword: 'Nascondi password',
  submit: 'Accedi',
  continueOffline: 'Continua offline come {{name}}',
  continueAsGuest: 'Continua senza account',
  office: {
    label: 'Indirizzo dell’ufficio',
    placeholder: 'ufficio.example.com',
    current: 'Ufficio: {{address}}',
    change: 'Cambia',
  },
  noConnection: 'Nessuna connessione – per accedere serve la rete',
  noConnectionWithSession: 'Nessuna connessione – l’ultimo utente può continuare offline',
  notice: {
    invalid_credentials: 'Credenziali errate',
    rate_limited: 'Troppi tentativi. Attendi qualche minuto e riprova.',
    device_revoked:
      'L’ufficio ha bloccato questo telefono. Chiama l’ufficio: le tue visite restano salvate qui.',
    user_deactivated:
      'L’ufficio ha disattivato questo account. Chiama l’ufficio: le tue visite restano salvate qui.',
    office_role:
      'Questo è un account d’ufficio. Usalo nella console dell’ufficio, oppure accedi come esattore.',
    wrong_address: 'A questo indirizzo non c’è un ufficio Tallyroute. Controllalo e riprova.',
    server_error: 'Il gestionale dell’ufficio ha un problema. Riprova tra qualche minuto.',
    unreachable: 'Controlla il segnale e l’indirizzo dell’ufficio.',
    timeout: 'L’ufficio non ha risposto in tempo.',
    invalid_response: 'Forse questo WiFi richiede un accesso, oppure l’indirizzo dell’ufficio è sbagliato.',
    token_invalid: 'La sessione è scaduta. Accedi di nuovo: le tue visite restano salvate qui.',
    sync_requested: 'Accedi per sincronizzare con l’ufficio.',
  },
};
