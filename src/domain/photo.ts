import type { VisitSubmission } from './types';
import type { Visit } from './visit/types';

const MAX_PHOTO_SIDE_PX = 1600;

interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down so that its longer side is at most MAX_PHOTO_SIDE_PX. It never scales up. */
export function limitPhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

export function listPhotoIds({ readings, cashOps }: VisitSubmission): string[] {
  return listRecordPhotoIds([...readings, ...cashOps]);
}

/** While a rejected visit is edited, its submission can refer to photos that its records no longer have. */
export function listVisitPhotoIds({ records, submission }: Visit): string[] {
  const recordPhotoIds = listRecordPhotoIds([...records.meterEntries, ...records.cashOps]);
  return submission ? [...recordPhotoIds, ...listPhotoIds(submission)] : recordPhotoIds;
}

function listRecordPhotoIds(records: { photoId?: string | null }[]): string[] {
  return records.flatMap(({ photoId }) => photoId ?? []);
}
