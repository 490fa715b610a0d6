import { calculateDebtChangeCents } from './debt';
import cases from '../../../testdata/settlement-cases.json';

test.each(cases.filter((testCase) => testCase.expectedTotals))('$name', ({ input, expectedTotals }) => {
  const terms = { taxBasis: 'net', taxRemitter: 'venue', ...input };

  const changeCents = calculateDebtChangeCents({
    ...input,
    terms,
    adjustmentCents: expectedTotals.debtAdjustmentCents,
  });

  expect(changeCents).toBe(input.newResidualDebtCents - input.oldResidualDebtCents);
});
