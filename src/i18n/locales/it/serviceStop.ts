import type { serviceStop as english } from '../en/serviceStop';

export const serviceStop: typeof english = {
  name: 'Intervento tecnico',
  start: 'Intervento',
  resume: 'Riprendi intervento',
  hint: 'Leggi solo gli apparecchi che sposti. Per registrare un pagamento, tocca Chiudi visita.',
  closed: 'Intervento chiuso',
};
