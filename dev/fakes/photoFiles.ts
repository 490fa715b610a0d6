import type { PhotoFiles } from '../../src/adapters/types';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

export interface StoredPhoto {
  base64: string;
  modifiedTimeMs: number;
}

/** The methods of a Map from photo id to photo that the stand-in calls. */
export interface PhotoStore {
  get(photoId: string): StoredPhoto | null | undefined;
  set(photoId: string, photo: StoredPhoto): void;
  delete(photoId: string): void;
  keys(): Iterable<string>;
}

/** A picture is a JPEG data URI, such as SAMPLE_PICTURE_URI, and is stored at its own size. */
export function createFakePhotoFiles(
  store: PhotoStore = new Map<string, StoredPhoto>(),
  getTimeMs = () => Date.now(),
): PhotoFiles {
  function getBase64(photoId: string): string {
    const photo = store.get(photoId);
    if (!photo) throw new Error(`photoId=${photoId} has no file`);
    return photo.base64;
  }

  return {
    async importPicture(photoId, pictureUri) {
      if (!pictureUri.startsWith(DATA_URI_PREFIX)) {
        throw new Error(`pictureUri of photoId=${photoId} does not start with ${DATA_URI_PREFIX}`);
      }
      store.set(photoId, { base64: pictureUri.slice(DATA_URI_PREFIX.length), modifiedTimeMs: getTimeMs() });
    },
    hasPhoto: (photoId) => Boolean(store.get(photoId)),
    getUri: (photoId) => DATA_URI_PREFIX + (store.get(photoId)?.base64 ?? ''),
    getUploadPart(photoId) {
      const bytes = Uint8Array.from(atob(getBase64(photoId)), (character) => character.charCodeAt(0));
      return new File([bytes], `${photoId}.jpg`, { type: 'image/jpeg' });
    },
    getModifiedTimeMs: (photoId) => store.get(photoId)?.modifiedTimeMs ?? null,
    deletePhoto: (photoId) => void store.delete(photoId),
    listPhotoIds: () => [...store.keys()],
  };
}
