export const machine = {
  count_one: '{{count}} machine',
  count_other: '{{count}} machines',
  kind: { slot: 'Slot', vlt: 'VLT', changeMachine: 'Change machine' },
  status: {
    active: 'Active',
    outOfService: 'Out of service',
    removedByOffice: 'Removed by office',
    takenAway: 'Taken away',
    breakdown: 'Breakdown',
  },
  picker: {
    label: 'Machine',
    optionalLabel: 'Machine (optional)',
    placeholder: 'Choose a machine',
    clear: 'Clear machine',
    search: 'Search by code or serial',
    title: { venue: 'Machines at this venue', warehouse: 'Machines in the warehouse' },
    empty: 'No machine to choose',
    emptyHint: {
      venue: 'This venue has none, or each one already has a movement.',
      warehouse: 'The warehouse is empty. Ask the office to add the machine, then sync.',
    },
  },
  missing: {
    title: 'This machine is no longer in the visit',
    message: 'The office has moved or removed it, so it needs no reading.',
    back: 'Back to the visit',
  },
  balanced: 'Balanced',
};
