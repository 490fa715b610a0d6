export const photo = {
  view: 'View photo: {{caption}}',
  attached: 'Photo attached',
  missing: 'Photo not on this phone',
  zoomHint: 'Pinch or double-tap to zoom',
  retake: 'Retake photo',
  remove: 'Remove photo',
  denied: { title: 'Allow camera in settings', message: 'The photo is optional' },
  camera: {
    shutter: 'Take photo',
    torch: 'Torch',
    review: 'The photo you just took',
    retake: 'Retake',
    accept: 'Use photo',
    captureFailed: 'The photo was not saved. Check that the phone has free storage, then try again.',
    startFailed: 'The camera did not start',
    startFailedHint: 'Another app may be using it. You can also save without a photo.',
  },
};
