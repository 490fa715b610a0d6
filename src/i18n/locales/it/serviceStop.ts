import type { serviceStop as english } from '../en/serviceStop';

export const serviceStop: typeof english = {
  name: 'Intervento tecnico',
  start: 'Intervento',
  resume: 'Riprendi intervento',
  closed: 'Intervento chiuso',
};
