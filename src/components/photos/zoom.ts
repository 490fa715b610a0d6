// Points and offsets are relative to the centre of the view. These functions run on the UI thread.

const MAX_SCALE = 5;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The image's offset and scale. */
export interface Zoom extends Point {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

/** Multiplies the scale by `factor`, within 1..MAX_SCALE, and keeps the pixel at `focalPoint` in place. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const ratio = scale / zoom.scale;
  return {
    x: focalPoint.x - (focalPoint.x - zoom.x) * ratio,
    y: focalPoint.y - (focalPoint.y - zoom.y) * ratio,
    scale,
  };
}

/** Limits the offset, so that an image fitted to the view cannot be dragged past its own edges. */
export function clampZoom({ x, y, scale }: Zoom, viewSize: Size, aspectRatio: number): Zoom {
  'worklet';
  const imageWidth = Math.min(viewSize.width, viewSize.height * aspectRatio) * scale;
  const maxX = Math.max(0, (imageWidth - viewSize.width) / 2);
  const maxY = Math.max(0, (imageWidth / aspectRatio - viewSize.height) / 2);
  return { x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)), scale };
}
