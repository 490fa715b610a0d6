export const scanner = {
  title: 'Scan a machine',
  hint: 'Point the camera at the machine’s QR code or barcode.',
  denied: 'Scanning needs the camera',
  useList: 'You can also go back and choose the machine from the list.',
  otherVenue: {
    title: '{{code}} belongs to {{venueName}}',
    message: 'If it stands here, ask the office to move it to this venue.',
  },
  warehouse: {
    title: '{{code}} is listed in the warehouse',
    message: 'To install it here, go back and add a movement.',
  },
  removed: {
    title: '{{code}} was removed by the office',
    message: 'If it is still in use, call the office.',
  },
  ambiguous: {
    title: 'Several machines here match {{code}}',
    message: 'Go back and choose the machine from the list.',
  },
  unknown: {
    title: 'No machine has this code',
    message:
      'Try another code on the machine, or choose it from the list. A new machine appears after a sync.',
  },
};
