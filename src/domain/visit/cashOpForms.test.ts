import { createRefillFormSchema } from './cashOpForms';

test('a refill reports a missing machine together with an invalid amount', () => {
  const values = { type: 'refill', machineId: null, amount: '', fundingSource: 'venue' };

  const { error } = createRefillFormSchema([]).safeParse(values);

  expect(error.issues.map(({ message }) => message)).toEqual(['amount.required', 'machineRequired']);
});
