export const errors = {
  unexpected:
    'That did not work, and nothing was lost. Check that the phone has free storage, then try again.',
  reading_below_previous: 'A reading is below the previous one.',
  reading_out_of_range: 'A reading has more digits than its meter.',
  amount_out_of_range: 'An amount is too large.',
  venue_unavailable: 'The office has deactivated this venue.',
  machine_already_moved: 'This machine already has a movement on this visit.',
  visit_not_editable: 'This visit can no longer be changed.',
  visit_has_unread_machines: 'Some machines still need a reading.',
  visit_figures_changed: 'The office just changed this venue. Check the new figures, then confirm again.',
  visit_too_large: 'This visit is too large to send. Shorten its notes, then confirm again.',
  day_report_figures_changed:
    'The office just changed one of these visits. Check the new figures, then hand over.',
  adjustment_reason_required: 'Give a reason for changing the residual debt.',
  record_limit_exceeded: 'A visit can hold up to 1,000 entries of each kind.',
};
