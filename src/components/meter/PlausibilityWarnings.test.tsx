import { screen } from '@testing-library/react-native';

import { buildMachine } from '../../../dev/testing/builders';
import { buildWeeklyHistory, renderMeterEntry } from '../../../dev/testing/meterEntry';
import { enterReadings, pressButton } from '../../../dev/testing/screens';

async function renderReadings(inText, outText) {
  const otherMachine = buildMachine({ id: 'M002', code: 'SL-002', ...buildWeeklyHistory(50_000, 35_000) });
  await renderMeterEntry(buildWeeklyHistory(100_000, 70_000), [otherMachine]);
  await enterReadings(inText, outText);
}

test('the net card calls an ordinary week usual', async () => {
  await renderReadings('101500', '71020');

  expect(screen.getByText('Payout 68% · usual for 7 days')).toBeVisible();
});

test.each([
  ['111500', '71020', 'In looks too high', '€11,500.00 in 7 days. About €1,400.00 is usual.'],
  [
    '101500',
    '73000',
    'Out looks too high for this In',
    '€3,000.00 out for €1,500.00 in is a payout of 200%. About 70% is usual.',
  ],
])('saving in %s and out %s warns %j', async (inText, outText, expectedTitle, expectedMessage) => {
  await renderReadings(inText, outText);

  await pressButton('Save');

  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('Save anyway stores the reading', async () => {
  await renderReadings('111500', '71020');
  await pressButton('Save');

  await pressButton('Save anyway');

  expect(screen.getByLabelText('Net so far €10,480.00')).toBeVisible();
});

test('Save anyway after Save and next opens the next machine', async () => {
  await renderReadings('111500', '71020');
  await pressButton('Save and next');

  await pressButton('Save anyway');

  expect(screen.getByRole('heading', { name: 'SL-002' })).toBeVisible();
});

test.each([
  ['71020', '101500', 'In and Out look swapped'],
  ['51500', '36020', 'These figures fit machine SL-002'],
  ['10150', '71020', 'A rollover is unlikely'],
])('the rollover question for in %s and out %s says %j', async (inText, outText, expectedWarning) => {
  await renderReadings(inText, outText);

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Meter rolled over?' })).toBeVisible();
  expect(screen.getByText(expectedWarning)).toBeVisible();
});
