import type { photo as english } from '../en/photo';

export const photo: typeof english = {
  view: 'Apri la foto: {{caption}}',
  missing: 'Foto non presente sul telefono',
  zoomHint: 'Allarga le dita o tocca due volte per ingrandire',
};
