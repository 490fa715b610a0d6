import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  unexpected:
    'Operazione non riuscita, ma nulla è andato perso. Controlla che il telefono abbia spazio libero e riprova.',
  reading_below_previous: 'Una lettura è inferiore alla precedente.',
  reading_out_of_range: 'Una lettura ha più cifre del suo contatore.',
  amount_out_of_range: 'Un importo è troppo alto.',
  venue_unavailable: 'L’ufficio ha disattivato questo locale.',
  machine_already_moved: 'Questo apparecchio ha già un movimento in questa visita.',
  visit_not_editable: 'Questa visita non si può più modificare.',
  visit_has_unread_machines: 'Alcuni apparecchi sono ancora da leggere.',
  visit_figures_changed:
    'L’ufficio ha appena modificato questo locale. Controlla i nuovi importi e conferma di nuovo.',
  visit_too_large: 'Questa visita è troppo grande per l’invio. Accorcia le note e conferma di nuovo.',
  day_report_figures_changed:
    'L’ufficio ha appena modificato una di queste visite. Controlla i nuovi importi, poi consegna.',
  adjustment_reason_required: 'Indica il motivo della modifica al debito residuo.',
  record_limit_exceeded: 'Una visita può contenere al massimo 1.000 voci per tipo.',
};
