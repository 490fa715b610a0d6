import type { cashCount as english } from '../en/cashCount';

export const cashCount: typeof english = {
  mode: 'Come contare',
  modes: { total: 'Totale', denominations: 'Per taglio' },
  quantity: 'Pezzi da {{denomination}}',
  sum: 'Totale contato',
};
