export const cashCount = {
  mode: 'How to count',
  modes: { total: 'Total', denominations: 'Notes and coins' },
  quantity: 'Number of {{denomination}}',
  sum: 'Total counted',
};
