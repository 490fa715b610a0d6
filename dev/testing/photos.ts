import { importPhoto } from '../../src/services/photos';
import type { Runtime } from '../../src/services/runtime';
import { SAMPLE_PICTURE_URI } from '../fakes/samplePicture';

/** Stores a JPEG file on the phone and returns its photo id. */
export function createTestPhoto(runtime: Runtime): Promise<string> {
  return importPhoto(runtime, SAMPLE_PICTURE_URI);
}
