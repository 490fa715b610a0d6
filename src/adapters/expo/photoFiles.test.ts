import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { photoFiles } from './photoFiles';
import { Paths } from '../../../dev/fakes/expoFileSystem';
import { createConnectedPhone } from '../../../dev/testing/connectedPhone';
import { JPEG_BYTES } from '../../../dev/testing/submissions';
import { createClosedVisit } from '../../../dev/testing/visits';
import { findPhotoUri, importPhoto } from '../../services/photos';
import { requestSync } from '../../services/sync/scheduler';

jest.mock('expo-file-system', () => jest.requireActual('../../../dev/fakes/expoFileSystem'));
jest.mock('expo-image-manipulator', () => jest.requireActual('../../../dev/fakes/expoImageManipulator'));

let rootDirectory;

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'tallyroute-photos-'));
  for (const name of ['document', 'cache']) {
    Paths[name] = path.join(rootDirectory, name);
    fs.mkdirSync(Paths[name]);
  }
});
afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

async function createPendingPhoto() {
  const { device, runtime, office } = await createConnectedPhone();
  device.adapters.photoFiles = photoFiles;
  const pictureUri = path.join(Paths.cache, 'camera.jpg');
  fs.writeFileSync(pictureUri, JPEG_BYTES);
  const photoId = await importPhoto(runtime, pictureUri);
  createClosedVisit(runtime, { photoId });
  return { runtime, office, photoId };
}

function clearCache() {
  fs.rmSync(Paths.cache, { recursive: true });
}

function moveDocumentDirectory() {
  const newDirectory = path.join(rootDirectory, 'new-document');
  fs.renameSync(Paths.document, newDirectory);
  Paths.document = newDirectory;
}

describe.each([
  ['the system clears the cache', clearCache],
  ["the document directory's path changes", moveDocumentDirectory],
])('after %s', (_, injectFault) => {
  test('a photo still shows', async () => {
    const { runtime, photoId } = await createPendingPhoto();

    injectFault();

    expect([...fs.readFileSync(findPhotoUri(runtime, photoId))]).toEqual([...JPEG_BYTES]);
  });

  test('a photo still uploads', async () => {
    const { runtime, office, photoId } = await createPendingPhoto();

    injectFault();
    await requestSync(runtime, 'manual');

    expect([...(await office.getPhoto(photoId))]).toEqual([...JPEG_BYTES]);
  });
});

test('an imported picture leaves no file in the cache', async () => {
  const { photoId } = await createPendingPhoto();

  expect([photoFiles.listPhotoIds(), fs.readdirSync(Paths.cache)]).toEqual([[photoId], []]);
});

test('a fresh install lists no photos', () => {
  expect(photoFiles.listPhotoIds()).toEqual([]);
});
