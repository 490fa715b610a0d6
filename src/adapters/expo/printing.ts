import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';

import type { PrintingAdapter } from '../types';

// About 300 dpi at a third of a page's width. Full-size photos would make the PDF too large to mail.
const IMAGE_WIDTH_PX = 720;
const JPEG_QUALITY = 0.6;

export const printing: PrintingAdapter = {
  async encodeImage(imageUri) {
    const context = ImageManipulator.manipulate(imageUri).resize({ width: IMAGE_WIDTH_PX });
    const image = await context.renderAsync();
    try {
      const { base64 } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
        base64: true,
      });
      return `data:image/jpeg;base64,${base64}`;
    } finally {
      image.release();
      context.release();
    }
  },

  async printToPdf({ html, fileName, page: { width, height, margin } }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      textZoom: 100, // Android's WebView otherwise applies the phone's font size setting.
    });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
