import type { Runtime } from './runtime';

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
