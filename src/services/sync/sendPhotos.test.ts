import { getSyncOverview } from './overview';
import { requestSync } from './scheduler';
import { createConnectedPhone } from '../../../dev/testing/connectedPhone';
import { createVisitWithPhotos } from '../../../dev/testing/photos';
import { interceptResponses, listSubmittedVisitIds } from '../../../dev/testing/sync';
import { closeCorrection, createClosedVisit, getStoredVisit } from '../../../dev/testing/visits';

function listPhotoIdsByRequest(server) {
  return server.requests.filter(({ visit }) => visit).map(({ photos }) => [...photos.keys()]);
}

afterEach(() => jest.useRealTimers());

test('on a link that takes 13 s a photo, the visit arrives first and then each of ten photos once', async () => {
  const { device, runtime, server } = await createConnectedPhone();
  const { visitId, photoIds } = await createVisitWithPhotos(runtime, 10);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  interceptResponses(device, '/visits', async (response) => {
    await jest.advanceTimersByTimeAsync(13_000);
    return response;
  });

  await requestSync(runtime, 'newRecord');

  expect(listPhotoIdsByRequest(server)).toEqual([[], ...photoIds.map((id) => [id])]);
  expect(getStoredVisit(runtime, visitId).state).toBe('synced');
});

test('a photo that always fails keeps the visit pending, and the retry sends the others', async () => {
  const { device, runtime } = await createConnectedPhone();
  const { visitId, photoIds } = await createVisitWithPhotos(runtime, 2);
  const sendRequest = device.adapters.fetch;
  device.adapters.fetch = async (request) => {
    if ((await request.clone().text()).includes(`${photoIds[0]}.jpg`)) throw new TypeError('fetch failed');
    return sendRequest(request);
  };

  await requestSync(runtime, 'newRecord');
  await requestSync(runtime, 'manual');

  expect(getStoredVisit(runtime, visitId)).toMatchObject({ state: 'closed', missingPhotoIds: [photoIds[0]] });
});

test("a visit's photos do not hold back the next visit of its venue", async () => {
  const { runtime, server } = await createConnectedPhone();
  const { visitId: firstId } = await createVisitWithPhotos(runtime, 1);
  const secondId = createClosedVisit(runtime, { in: 3000 });

  await requestSync(runtime, 'newRecord');

  expect(listSubmittedVisitIds(server)).toEqual([firstId, secondId, firstId]);
});

test.each([
  ['whose file is gone', (photoFiles, photoId) => photoFiles.deletePhoto(photoId)],
  [
    'that is not a JPEG',
    (photoFiles, photoId) => photoFiles.importPicture(photoId, 'data:image/jpeg;base64,AAAA'),
  ],
])('a photo %s is reported as lost, and the visit syncs', async (_, damagePhoto) => {
  const { device, runtime, office } = await createConnectedPhone();
  const { photoIds } = await createVisitWithPhotos(runtime, 2);
  await damagePhoto(device.adapters.photoFiles, photoIds[0]);

  await requestSync(runtime, 'newRecord');

  expect(getSyncOverview(runtime).visitsWithLostPhotos).toMatchObject([
    { state: 'synced', lostPhotoIds: [photoIds[0]] },
  ]);
  expect((await office.getPhoto(photoIds[1])).length).toBeGreaterThan(0);
});

test.each([413, 422])('a %d for a photo loses the photo and does not reject the visit', async (status) => {
  const { device, runtime, server } = await createConnectedPhone();
  const { visitId, photoIds } = await createVisitWithPhotos(runtime, 1);
  interceptResponses(device, '/master', (response) => {
    server.addFault({ type: 'status', status, path: '/visits' });
    return response;
  });

  await requestSync(runtime, 'newRecord');

  expect(getStoredVisit(runtime, visitId)).toMatchObject({ state: 'synced', lostPhotoIds: photoIds });
});

test('a full fetch does not queue a visit again for a lost photo', async () => {
  const { device, runtime } = await createConnectedPhone();
  const { photoIds } = await createVisitWithPhotos(runtime, 1);
  device.adapters.photoFiles.deletePhoto(photoIds[0]);
  await requestSync(runtime, 'newRecord');
  const handleCommit = jest.fn();
  runtime.commitStore.subscribe(handleCommit);

  await requestSync(runtime, 'manual');

  expect(handleCommit).not.toHaveBeenCalled();
});

test('a visit that is rejected before its photo arrives still sends the photo', async () => {
  const { runtime, server } = await createConnectedPhone();
  server.addFault({ type: 'reject', reason: 'Check the in meter' });
  const { visitId, photoIds } = await createVisitWithPhotos(runtime, 1);

  await requestSync(runtime, 'newRecord');

  expect(listPhotoIdsByRequest(server)).toEqual([[], photoIds]);
  expect(getStoredVisit(runtime, visitId).state).toBe('rejected');
});

test("a photo's acknowledgement does not touch a correction that closed during the upload", async () => {
  const { device, runtime, server } = await createConnectedPhone();
  server.addFault({ type: 'reject', reason: 'Check the in meter' });
  const { visitId } = await createVisitWithPhotos(runtime, 1);
  interceptResponses(device, '/visits', (response) => {
    if (server.requests.at(-1).photos.size > 0) closeCorrection(runtime, visitId, { in: 2600 });
    return response;
  });

  await requestSync(runtime, 'newRecord');

  expect(getStoredVisit(runtime, visitId)).toMatchObject({
    state: 'closed',
    acknowledgedRevision: 1,
    submission: { revision: 2 },
  });
});
