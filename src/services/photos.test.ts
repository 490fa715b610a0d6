import { millisecondsInHour } from 'date-fns/constants';

import { startSession } from './auth/session';
import { deleteUnusedPhotos } from './photos';
import { saveDraft } from './visit/drafts';
import { saveRecord } from './visit/editing';
import { discardVisit, startVisit } from './visit/opening';
import { buildLoginResult } from '../../dev/testing/builders';
import { createOfflinePhone, TEST_API_URL } from '../../dev/testing/phone';
import { createTestPhoto } from '../../dev/testing/photos';
import {
  closeTestVisit,
  createClosedVisit,
  createOpenVisit,
  markVisitRejected,
  saveTestReading,
} from '../../dev/testing/visits';

let device;
let runtime;
let photoId;

beforeEach(async () => {
  ({ device, runtime } = await createOfflinePhone());
  photoId = await createTestPhoto(runtime);
});

async function listPhotosAfterCleanup(elapsedHours = 25) {
  device.conditions.setState({ clockOffsetMs: elapsedHours * millisecondsInHour });
  await deleteUnusedPhotos(runtime);
  return device.adapters.photoFiles.listPhotoIds();
}

function removePhotoFromRejectedVisit() {
  const visitId = createClosedVisit(runtime, { photoId });
  markVisitRejected(runtime, visitId);
  saveTestReading(runtime, visitId, { photoId: null });
  return visitId;
}

test('keeps a recent photo that nothing refers to yet', async () => {
  expect(await listPhotosAfterCleanup(1)).toEqual([photoId]);
});

test('deletes a photo that a retake replaced', async () => {
  const visitId = createOpenVisit(runtime, { photoId });
  const retakenPhotoId = await createTestPhoto(runtime);

  saveTestReading(runtime, visitId, { photoId: retakenPhotoId });

  expect(await listPhotosAfterCleanup()).toEqual([retakenPhotoId]);
});

test("deletes a discarded visit's photo", async () => {
  discardVisit(runtime, createOpenVisit(runtime, { photoId }));

  expect(await listPhotosAfterCleanup()).toEqual([]);
});

test("keeps an expense's photo", async () => {
  saveRecord(runtime, startVisit(runtime, 'V001'), 'cashOps', {
    id: 'fuel',
    type: 'expense',
    amountCents: 100,
    photoId,
  });

  expect(await listPhotosAfterCleanup()).toEqual([photoId]);
});

test("keeps a draft's photo", async () => {
  saveDraft(runtime, { visitId: startVisit(runtime, 'V001'), formKey: 'expense/new' }, { photoId });

  expect(await listPhotosAfterCleanup()).toEqual([photoId]);
});

test("keeps another user's photo", async () => {
  createClosedVisit(runtime, { photoId });

  await startSession(runtime, TEST_API_URL, buildLoginResult({ user: { id: 'second-user' } }));

  expect(await listPhotosAfterCleanup()).toEqual([photoId]);
});

test("keeps a photo of a rejected visit's last submission", async () => {
  removePhotoFromRejectedVisit();

  expect(await listPhotosAfterCleanup()).toEqual([photoId]);
});

test('deletes a photo once a revision without it has closed', async () => {
  closeTestVisit(runtime, removePhotoFromRejectedVisit());

  expect(await listPhotosAfterCleanup()).toEqual([]);
});
