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
  balanced: 'Balanced',
};
