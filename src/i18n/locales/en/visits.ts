export const visits = {
  resume: 'Resume {{venue}}',
  startedAt: 'started {{time}}',
  startedOn: 'started {{date}}',
  rejected: '{{venue}} was rejected',
  totals: { closed: 'Closed', collected: 'Collected' },
  today: 'Today',
  yesterday: 'Yesterday',
  state: { closed: 'To send', synced: 'Synced', voided: 'Voided' },
  filter: {
    open: 'Filter by date',
    apply: 'Show this day',
    clear: 'Tap to show all days',
    empty: { title: 'No receipts on this day', message: 'Choose another date, or show all days.' },
  },
  empty: {
    title: 'No visits yet',
    guest: 'Sign in to get your venues from the office and start collecting.',
    signIn: 'Sign in',
    noVenues: 'Sync with the office to get your venues.',
    noVisits: 'Choose a venue to start your first visit. Its receipt will appear here.',
    chooseVenue: 'Choose a venue',
  },
};
