import { closeTestVisit, createOpenVisit } from './visits';
import { importPhoto } from '../../src/services/photos';
import type { Runtime } from '../../src/services/runtime';
import { saveRecord } from '../../src/services/visit/editing';
import { SAMPLE_PICTURE_URI } from '../fakes/samplePicture';

/** Stores a JPEG file on the phone and returns its photo id. */
export function createTestPhoto(runtime: Runtime): Promise<string> {
  return importPhoto(runtime, SAMPLE_PICTURE_URI);
}

/** Closes a visit at V001 with one expense for each photo. */
export async function createVisitWithPhotos(runtime: Runtime, photoCount: number) {
  const visitId = createOpenVisit(runtime);
  const photoIds = await Promise.all(Array.from({ length: photoCount }, () => createTestPhoto(runtime)));
  for (const photoId of photoIds) {
    saveRecord(runtime, visitId, 'cashOps', {
      id: crypto.randomUUID(),
      type: 'expense',
      amountCents: 100,
      photoId,
    });
  }
  closeTestVisit(runtime, visitId);
  return { visitId, photoIds };
}
