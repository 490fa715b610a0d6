import { findDayTotals, listHistoryDays } from './history';
import { buildLoginResult } from '../../../dev/testing/builders';
import { createOfflinePhone, TEST_API_URL } from '../../../dev/testing/phone';
import { createCashVisitAt, markVisitRejected, markVisitVoided } from '../../../dev/testing/visits';
import { startSession } from '../auth/session';

function listVisitIdsByDay(runtime, day = null) {
  return listHistoryDays(runtime, { day, limit: 10 }).map(({ items }) => items.map(({ id }) => id));
}

test('groups visits by local day, newest first', async () => {
  const phone = await createOfflinePhone();
  const eveningId = createCashVisitAt(phone, '2027-06-30T23:30+02:00');
  const nightId = createCashVisitAt(phone, '2027-07-01T00:30+02:00');
  const morningId = createCashVisitAt(phone, '2027-07-01T09:00+02:00');

  expect(listVisitIdsByDay(phone.runtime)).toEqual([[morningId, nightId], [eveningId]]);
});

test('the filter covers all 25 hours of the day on which summer time ends', async () => {
  const phone = await createOfflinePhone();
  createCashVisitAt(phone, '2027-10-30T23:59+02:00');
  const firstId = createCashVisitAt(phone, '2027-10-31T00:00+02:00');
  const lastId = createCashVisitAt(phone, '2027-10-31T23:59+01:00');
  createCashVisitAt(phone, '2027-11-01T00:00+01:00');

  expect(listVisitIdsByDay(phone.runtime, new Date('2027-10-31T12:00'))).toEqual([[lastId, firstId]]);
});

test('leaves out the visits of another user', async () => {
  const phone = await createOfflinePhone();
  createCashVisitAt(phone, '2027-01-12T10:00');
  const login = buildLoginResult();

  await startSession(phone.runtime, TEST_API_URL, { ...login, user: { ...login.user, id: 'other-user' } });

  expect(listVisitIdsByDay(phone.runtime)).toEqual([]);
});

test.each([
  ['a rejected visit in full', markVisitRejected, {}, { closedCount: 2, paidCents: 35000 }],
  [
    'nothing of a voided visit',
    markVisitVoided,
    { keepCashEntries: false },
    { closedCount: 1, paidCents: 30000 },
  ],
  [
    'the kept cash of a voided visit',
    markVisitVoided,
    { keepCashEntries: true },
    { closedCount: 1, paidCents: 35000 },
  ],
])('the totals of a day count %s', async (_, markVisit, rejection, expectedTotals) => {
  const phone = await createOfflinePhone();
  createCashVisitAt(phone, '2027-01-12T09:00', 30000);

  markVisit(phone.runtime, createCashVisitAt(phone, '2027-01-12T10:00', 5000), rejection);

  expect(findDayTotals(phone.runtime, new Date('2027-01-12T12:00'))).toEqual(expectedTotals);
});
