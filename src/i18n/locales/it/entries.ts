import type { entries as english } from '../en/entries';

export const entries: typeof english = {
  kind: {
    refill: 'Ricarica/Acconto',
    loan: 'Prestito',
    expense: 'Spesa',
    breakdown: 'Guasto',
    movement: 'Movimento',
  },
  cashOp: { refill: 'Ricarica', advance: 'Acconto', loan: 'Prestito', expense: 'Spesa' },
  recorded: 'Registrato in questa visita',
  amount: 'Importo',
  delete: { action: 'Elimina voce', title: 'Eliminare questa voce?' },
  refill: {
    type: 'Tipo',
    fundingQuestion: 'Chi ha messo i soldi?',
    funding: { venue: 'Soldi del locale', operator: 'Mio fondo cassa' },
    hint: {
      venue: 'Li ha anticipati il locale, quindi si detraggono dal totale dovuto.',
      operator: 'Sono soldi del gestore, quindi il totale dovuto non cambia.',
      advance: 'Incasso che il locale ha già consegnato. Si detrae dal totale dovuto.',
    },
  },
  loan: {
    debtAfter: 'Debito con questo prestito',
    creditAfter: 'Credito del locale dopo il prestito',
    hint: 'Denaro che presti oggi al locale. Si aggiunge al suo debito.',
  },
  expense: {
    categoryLabel: 'Categoria',
    category: { fuel: 'Carburante', parts: 'Ricambi', other: 'Altro' },
    photo: 'Foto dello scontrino',
    hint: 'Le spese sono a carico del gestore. Il locale non le paga.',
  },
  breakdown: {
    description: 'Descrizione del guasto',
    descriptionExample: 'Ad esempio: gettoniera inceppata',
    repairNote: 'Nota sulla riparazione (facoltativa)',
    statusLabel: 'Stato',
    status: { open: 'Aperto', fixed: 'Riparato' },
    outOfServiceHint: 'Nessuna lettura finché non è riparato',
    earlier: 'Guasti aperti da visite precedenti',
    choice: 'Che cosa registri?',
    markFixed: 'Segna come riparato',
    markMachineFixed: 'Segna {{code}} come riparato',
    reportNew: 'Segnala un nuovo guasto',
    reported: 'segnalato: {{date}}',
    returnsToService: 'L’apparecchio torna in servizio e va di nuovo letto.',
  },
  movement: {
    actionLabel: 'Operazione',
    action: { install: 'Installa', remove: 'Ritira', transfer: 'Trasferisci' },
    title: { install: 'Installazione', remove: 'Ritiro', transfer: 'Trasferimento' },
    direction: { install: 'dal magazzino', remove: 'in magazzino', transfer: 'verso {{venueName}}' },
    state: { pending: 'In attesa', applied: 'Applicato', cancelled: 'Annullato' },
    target: 'Locale di destinazione',
    hint: {
      install: 'Porta qui un apparecchio dal magazzino. Serve la lettura iniziale.',
      remove: 'Riporta l’apparecchio in magazzino. Serve la lettura finale, se non è fuori servizio.',
      transfer: 'Sposta l’apparecchio in un altro locale. Serve la lettura finale, se non è fuori servizio.',
    },
    applied: {
      title: 'L’ufficio ha applicato questo movimento',
      message: 'Per tornare indietro, registra un nuovo movimento in una visita successiva.',
    },
    cancelled: {
      title: 'L’ufficio ha annullato questo movimento',
      message: 'Eliminalo se devi registrarne un altro per questo apparecchio.',
    },
    withdrawal:
      '{{code}} uscirà da questa visita, e verranno eliminati anche la sua lettura e i suoi guasti.',
  },
  venuePicker: {
    title: 'Scegli un locale',
    empty: 'Nessun altro locale',
    emptyHint: 'Sincronizza con l’ufficio, oppure ritira l’apparecchio in magazzino.',
  },
};
