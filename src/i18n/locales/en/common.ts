export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  next: 'Next',
  save: 'Save',
  retry: 'Try again',
  clearSearch: 'Clear search',
  noResults: { title: 'Nothing found', message: 'Nothing matches “{{query}}”. Check the spelling.' },
  noteOptional: 'Note (optional)',
  loading: 'Loading',
  tabs: { visits: 'Visits', venues: 'Venues', sync: 'Sync', settings: 'Settings' },
  leave: {
    title: 'Leave without saving?',
    message: 'What you entered here will be lost.',
    stay: 'Keep editing',
    discard: 'Discard changes',
  },
  recovery: {
    title: 'Something went wrong',
    message:
      'Your records are safe on this phone. If this keeps happening, free up some storage or call the office. Do not uninstall the app.',
  },
};
