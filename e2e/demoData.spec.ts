import { test } from './support/fixtures';

test.use({ officeData: 'demo' });

test('Bar Italia owes 2,990.00 for 10,000 played and 6,500 won', async ({ app, office }) => {
  const { code, lastIn, lastOut } = await office.getMachine('M002');
  await app.signIn();

  await app.startVisit('Bar Italia');
  await app.saveReading(code, { in: lastIn! + 10_000, out: lastOut! + 6_500 });
  await app.pressButton('Save anyway'); // The machine usually takes far less.
  await app.pressButton('Close visit');

  await app.expectLabels('Amount due €2,990.00');
});
