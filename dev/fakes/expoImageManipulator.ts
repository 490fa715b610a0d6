// The part of expo-image-manipulator that src/adapters/expo/photoFiles.ts calls. Saving copies the source.
import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { Paths } from './expoFileSystem';

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(sourceUri: string) {
    const image = {
      width: 4000,
      height: 3000,
      release: () => undefined,
      async saveAsync() {
        const uri = path.join(Paths.cache, `${crypto.randomUUID()}.jpg`);
        copyFileSync(sourceUri, uri);
        return { uri };
      },
    };
    const context = { resize: () => context, renderAsync: async () => image, release: () => undefined };
    return context;
  },
};
