import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { limitPhotoSize } from '../../domain/photo';
import type { PhotoFiles } from '../types';

const FILE_EXTENSION = '.jpg';
const JPEG_QUALITY = 0.7;

export const photoFiles: PhotoFiles = {
  async importPicture(photoId, pictureUri) {
    const compressedFile = await compressPicture(pictureUri);
    getDirectory().create({ idempotent: true });
    await compressedFile.move(getFile(photoId));
    new File(pictureUri).delete();
  },
  hasPhoto: (photoId) => getFile(photoId).exists,
  getUri: (photoId) => getFile(photoId).uri,
  getUploadPart: getFile,
  getModifiedTimeMs: (photoId) => getFile(photoId).lastModified,
  deletePhoto(photoId) {
    const file = getFile(photoId);
    if (file.exists) file.delete();
  },
  listPhotoIds() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name.replace(FILE_EXTENSION, '')) : [];
  },
};

function getDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getFile(photoId: string): File {
  return new File(getDirectory(), photoId + FILE_EXTENSION);
}

/** Returns a file in the cache directory. */
async function compressPicture(pictureUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(pictureUri);
  // The decoded image's size includes the EXIF rotation, which the camera's reported size can omit.
  const original = await context.renderAsync();
  const resized = await context.resize(limitPhotoSize(original)).renderAsync();
  try {
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(uri);
  } finally {
    [context, original, resized].forEach((sharedObject) => sharedObject.release());
  }
}
