export const MAX_PHOTO_SIDE_PX = 1600;

interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down so that its longer side is at most MAX_PHOTO_SIDE_PX. It never scales up. */
export function limitPhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
