import type { PdfRequest, PrintingAdapter, SharingAdapter } from '../../src/adapters/types';

export type SharedItem = { title: string } & ({ text: string } | PdfRequest);

/** Passes what the app shares to `onShare`. A PDF is represented by the request that printed it. */
export function createFakeSharing(onShare: (item: SharedItem) => void): {
  printing: PrintingAdapter;
  sharing: SharingAdapter;
} {
  const requestsByUri = new Map<string, PdfRequest>();
  return {
    printing: {
      encodeImage: async (imageUri) => imageUri, // A fake photo file's URI is already a data URI.
      async printToPdf(request) {
        const fileUri = `file:///cache/${request.fileName}`;
        requestsByUri.set(fileUri, request);
        return fileUri;
      },
    },
    sharing: {
      shareText: async (text, title) => onShare({ title, text }),
      async sharePdf(fileUri, title) {
        const request = requestsByUri.get(fileUri);
        if (!request) throw new Error(`fileUri=${fileUri} was not returned by printToPdf`);
        onShare({ title, ...request });
      },
    },
  };
}
