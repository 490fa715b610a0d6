import type { signature as english } from '../en/signature';

export const signature: typeof english = {
  status: { unsigned: 'Facoltativa', signed: 'Acquisita', cleared: 'Cancellata. Tocca per firmare di nuovo' },
  pad: 'Riquadro per la firma',
  signHere: 'Firma qui per accettare il conteggio',
  clear: 'Cancella',
  signedByManager: 'Firmata dall’esercente',
  notice: {
    cleared: 'Conteggio cambiato: firma cancellata.',
    full: 'Il riquadro è pieno. Salva la firma, oppure cancellala e firma di nuovo.',
    unsaved: 'Salva o cancella la firma prima di tornare indietro.',
  },
};
