import { findVisitDetail } from './loading';
import { discardVisit, startVisit } from './opening';
import { FAKE_POSITION } from '../../../dev/fakes/device';
import { buildLoginResult } from '../../../dev/testing/builders';
import { createOfflinePhone, TEST_API_URL } from '../../../dev/testing/phone';
import {
  createClosedVisit,
  createOpenVisit,
  getStoredVisit,
  markVisitRejected,
} from '../../../dev/testing/visits';
import { startSession } from '../auth/session';

test('starting a visit twice creates one visit', async () => {
  const { runtime } = await createOfflinePhone();
  const visitId = startVisit(runtime, 'V001');

  expect(startVisit(runtime, 'V001')).toBe(visitId);
});

test("one user's open visit does not block another's", async () => {
  const { runtime } = await createOfflinePhone();
  const firstVisitId = startVisit(runtime, 'V001');

  await startSession(runtime, TEST_API_URL, buildLoginResult({ user: { id: 'second-user' } }));

  expect(startVisit(runtime, 'V001')).not.toBe(firstVisitId);
});

test.each([
  [true, FAKE_POSITION],
  [false, null],
])('with locationAllowed=%s the position is %j', async (locationAllowed, expectedPosition) => {
  const { device, runtime } = await createOfflinePhone();
  device.conditions.setState({ locationAllowed });

  const visitId = startVisit(runtime, 'V001');
  await new Promise(setImmediate);

  expect(getStoredVisit(runtime, visitId).position).toEqual(expectedPosition);
});

test('a visit opens although the location request never resolves', async () => {
  const { device, runtime } = await createOfflinePhone();
  device.adapters.location.getPosition = () => new Promise(() => undefined);

  const visitId = startVisit(runtime, 'V001');

  expect(getStoredVisit(runtime, visitId)).toMatchObject({ state: 'open', position: null });
});

test('an open visit can be discarded', async () => {
  const { runtime } = await createOfflinePhone();
  const visitId = createOpenVisit(runtime);

  discardVisit(runtime, visitId);

  expect(findVisitDetail(runtime, visitId)).toBeNull();
});

test('a rejected visit cannot be discarded', async () => {
  const { runtime } = await createOfflinePhone();
  const visitId = createClosedVisit(runtime);
  markVisitRejected(runtime, visitId);

  discardVisit(runtime, visitId);

  expect(getStoredVisit(runtime, visitId).state).toBe('rejected');
});
