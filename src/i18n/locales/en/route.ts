export const route = {
  filterLabel: 'Filter venues',
  filter: { all: 'All', due: 'Due', debt: 'With debt', breakdowns: 'Breakdowns' },
  due: 'Due',
  neverCollected: 'no collection yet',
  empty: {
    due: { title: 'No venue is due', message: 'A venue appears here on the day its next collection is due.' },
    debt: { title: 'No venue is in debt', message: 'A venue appears here while it owes any amount.' },
    breakdowns: {
      title: 'No open breakdowns',
      message: 'A venue appears here while one of its machines is waiting for a repair.',
    },
  },
  noResults: 'Under “{{filter}}”, no name or town contains “{{query}}”.',
  showAll: 'Show all venues',
  searchAll: 'Search all venues',
  nets: {
    title_one: 'Net, last visit',
    title_other: 'Net, last {{count}} visits',
    average: 'average',
    latest: 'latest, {{date}}',
    summary: 'Net for each visit, oldest first: {{entries}}',
    none: 'No collections yet',
    noneHint: 'The net of each visit will appear here',
  },
};
