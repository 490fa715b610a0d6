import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  title: 'Privacy',
  subtitle: 'Che cosa registra questa app',
  summary:
    'L’app invia dati solo all’ufficio della tua azienda. Non contiene pubblicità né statistiche d’uso.',
  section: { recorded: 'Che cosa e perché', storage: 'Dove viene conservato' },
  location: {
    title: 'Posizione',
    text: 'Rilevata una volta all’inizio della visita, per mostrare che si è svolta nel locale. Non viene mai tracciata tra una visita e l’altra. Se neghi il permesso, la visita inizia comunque.',
  },
  identity: {
    title: 'Il tuo nome',
    text: 'Salvato con ogni visita e stampato sulla ricevuta, così l’ufficio e l’esercente sanno chi ha incassato.',
  },
  deviceId: {
    title: 'ID dispositivo',
    text: 'Un codice casuale creato dall’app e inviato all’accesso. Dà a questo telefono la sua numerazione delle ricevute e permette all’ufficio di bloccarlo se va perso.',
  },
  photos: {
    title: 'Foto',
    text: 'Quelle che scatti a contatori e spese, a prova di quanto hai inserito. L’app non vede la tua galleria.',
  },
  signature: {
    title: 'Firma dell’esercente',
    text: 'Solo se l’esercente firma sullo schermo. Viene salvata con la visita e stampata sulla ricevuta.',
  },
  phone: {
    title: 'Su questo telefono',
    text: 'Le visite restano qui, anche dopo l’uscita dall’account. Le foto vengono eliminate quando l’ufficio le ha da 90 giorni.',
  },
  office: {
    title: 'In ufficio',
    text: 'La tua azienda conserva le visite sul proprio server. Rivolgiti all’ufficio per vedere o correggere i dati che ti riguardano.',
  },
};
