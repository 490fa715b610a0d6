import { calculateSuggestedPaymentCents } from './closingForm';

test.each([
  ['the amount due without the loans', 66000, 10000, 0, 56000],
  ['what a partial payment leaves', 40000, 0, 30000, 10000],
  ['0 after an overpayment', 40000, 0, 50000, 0],
  ['0 when only the loan makes the amount due positive', 4000, 10000, 0, 0],
  ['the credit, which the loan does not reduce', -20000, 10000, 0, -30000],
  ['what remains of a partly paid credit', -20000, 0, -5000, -15000],
])('the suggested payment is %s', (_, amountDueCents, loansCents, paidCents, expectedCents) => {
  expect(calculateSuggestedPaymentCents({ amountDueCents, loansCents, paidCents })).toBe(expectedCents);
});
