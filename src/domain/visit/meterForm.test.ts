import { buildReading } from './machines';
import { createMeterFormSchema, getMeterFormValues } from './meterForm';
import { buildMachine } from '../../../dev/testing/builders';

const RESET_VALUES = { in: '300', out: '100', hasReset: true, finalIn: '1200', finalOut: '450' };

function parseForm(values, machine = buildMachine({ lastIn: 1000, lastOut: 400 })) {
  return createMeterFormSchema(machine).safeParse({ ...getMeterFormValues(null, String), ...values });
}

test.each([
  [{ finalIn: '' }, 'finalIn', 'required'],
  [{ finalOut: '399' }, 'finalOut', 'reading_below_previous'],
  [{ initialIn: '1.5' }, 'initialIn', 'notInteger'],
  [{ initialOut: '123456789' }, 'initialOut', 'reading_out_of_range'],
  [{ initialIn: '301' }, 'in', 'belowInitial'],
])('a reset with %j has one error, at %s', (changes, expectedField, expectedMessage) => {
  const { error } = parseForm({ ...RESET_VALUES, ...changes });

  expect(error.issues).toMatchObject([{ path: [expectedField], message: expectedMessage }]);
});

test('a baseline ignores a reset', () => {
  const { data } = parseForm(RESET_VALUES, buildMachine({ lastIn: null, lastOut: null }));

  expect(data.meterReset).toBeUndefined();
});

test('a reading holds the counted total without the notes and coins', () => {
  const cashCount = { mode: 'denominations', total: '', quantities: { 200: '150' } };

  const reading = buildReading(buildMachine(), parseForm({ in: '1500', out: '600', cashCount }).data);

  expect(reading.countedCashCents).toBe(30_000);
  expect(reading).not.toHaveProperty('cashQuantities');
});

test('a counted total is not dropped by a switch to an empty grid', () => {
  const cashCount = { mode: 'denominations', total: '300', quantities: {} };

  const { error } = parseForm({ in: '1500', out: '600', cashCount });

  expect(error.issues).toMatchObject([{ path: ['cashCount'], message: 'quantitiesRequired' }]);
});
