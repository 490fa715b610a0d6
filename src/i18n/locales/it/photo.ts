import type { photo as english } from '../en/photo';

export const photo: typeof english = {
  view: 'Apri la foto: {{caption}}',
  attached: 'Foto allegata',
  missing: 'Foto non presente sul telefono',
  zoomHint: 'Allarga le dita o tocca due volte per ingrandire',
  retake: 'Rifai la foto',
  remove: 'Rimuovi la foto',
  denied: { title: 'Abilita la fotocamera nelle impostazioni', message: 'La foto è facoltativa' },
  camera: {
    shutter: 'Scatta la foto',
    torch: 'Torcia',
    review: 'La foto appena scattata',
    retake: 'Rifai',
    accept: 'Usa la foto',
    captureFailed: 'La foto non è stata salvata. Controlla che il telefono abbia spazio libero e riprova.',
    startFailed: 'La fotocamera non si è avviata',
    startFailedHint: 'Forse la sta usando un’altra app. Puoi salvare anche senza foto.',
  },
};
