export const signature = {
  status: { unsigned: 'Optional', signed: 'Signed', cleared: 'Cleared. Tap to sign again' },
  pad: 'Signature pad',
  signHere: 'Sign here to accept these figures',
  clear: 'Clear',
  signedByManager: 'Signed by the manager',
  notice: {
    cleared: 'A figure changed, so the signature was cleared.',
    full: 'The pad is full. Save the signature, or clear it and sign again.',
    unsaved: 'Save or clear the signature before going back.',
  },
};
