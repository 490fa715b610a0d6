import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingAdapter } from '../types';

export const sharing: SharingAdapter = {
  async shareText(message, title) {
    // A mail's subject is `title` on Android and `subject` on iOS.
    await Share.share({ message, title }, { subject: title, dialogTitle: title });
  },
  sharePdf: (fileUri, title) =>
    shareAsync(fileUri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title }),
};
