import { millisecondsInDay } from 'date-fns/constants';

import type { Runtime } from './runtime';
import { listReferencedPhotoIds } from '../db/repositories/photoRepository';

// Nothing refers to a photo between its capture and the end of its review.
const UNUSED_PHOTO_RETENTION_MS = millisecondsInDay;

/** Stores a captured picture and returns its photo id. A photo's content never changes: a retake gets a new id. */
export async function importPhoto({ adapters }: Runtime, pictureUri: string): Promise<string> {
  const photoId = adapters.createUuid();
  await adapters.photoFiles.importPicture(photoId, pictureUri);
  return photoId;
}

/** Null when the photo's file is not on this phone. */
export function findPhotoUri({ adapters: { photoFiles } }: Runtime, photoId: string): string | null {
  return photoFiles.hasPhoto(photoId) ? photoFiles.getUri(photoId) : null;
}

/** Deletes the files that no visit, submission or draft refers to, except those of the last 24 hours. */
export async function deleteUnusedPhotos({ adapters, db }: Runtime): Promise<void> {
  const { photoFiles } = adapters;
  const referencedIds = new Set(listReferencedPhotoIds(db));
  const cutoffTimeMs = adapters.getCurrentTime().getTime() - UNUSED_PHOTO_RETENTION_MS;

  for (const photoId of photoFiles.listPhotoIds()) {
    if (referencedIds.has(photoId)) continue;
    const modifiedTimeMs = photoFiles.getModifiedTimeMs(photoId);
    if (modifiedTimeMs !== null && modifiedTimeMs < cutoffTimeMs) photoFiles.deletePhoto(photoId);
  }
}
