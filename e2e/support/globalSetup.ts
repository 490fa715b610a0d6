import { startPreviewServer } from './previewServer';

/** Serves the preview for the whole run, and passes its origin to the workers as PREVIEW_ORIGIN. */
export default async function setUpPreview(): Promise<() => Promise<void>> {
  const { origin, stop } = await startPreviewServer();
  process.env.PREVIEW_ORIGIN = origin;
  return stop;
}
