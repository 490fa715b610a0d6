export const photo = {
  view: 'View photo: {{caption}}',
  missing: 'Photo not on this phone',
  zoomHint: 'Pinch or double-tap to zoom',
};
