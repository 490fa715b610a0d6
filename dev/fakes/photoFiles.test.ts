import { createFakePhotoFiles } from './photoFiles';
import { SAMPLE_PICTURE_URI } from './samplePicture';

test('an upload part is sent as JPEG bytes named after the photo id', async () => {
  const photoFiles = createFakePhotoFiles();
  await photoFiles.importPicture('photo-1', SAMPLE_PICTURE_URI);
  const body = new FormData();

  body.append('photos', photoFiles.getUploadPart('photo-1'));

  const encodedBody = Buffer.from(await new Response(body).arrayBuffer()).toString('latin1');
  expect(encodedBody).toContain('filename="photo-1.jpg"\r\nContent-Type: image/jpeg\r\n\r\n\xff\xd8\xff');
});
