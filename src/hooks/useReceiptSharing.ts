import { useState } from 'react';

import { useAction } from './useAction';
import { useFormatContext } from './useFormatContext';
import { useRuntime } from './useRuntime';
import type { Receipt } from '../services/receipt/loading';
import { shareReceiptPdf, shareReceiptText } from '../services/receipt/sharing';

const SHARE_FUNCTIONS = { pdf: shareReceiptPdf, text: shareReceiptText };
type ShareFormat = keyof typeof SHARE_FUNCTIONS;

export function useReceiptSharing(receipt: Receipt) {
  const runtime = useRuntime();
  const context = useFormatContext(receipt.visit.snapshot);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [activeFormat, setActiveFormat] = useState<ShareFormat | null>(null);

  // The dialog closes last: iOS cannot present the share sheet while a modal is being dismissed.
  const shareReceipt = useAction(async (format: ShareFormat) => {
    setActiveFormat(format);
    try {
      await SHARE_FUNCTIONS[format](runtime, context, receipt);
    } finally {
      setActiveFormat(null);
      setIsDialogOpen(false);
    }
  }).run;

  return {
    isDialogOpen,
    activeFormat,
    openDialog: () => setIsDialogOpen(true),
    closeDialog: () => setIsDialogOpen(false),
    shareReceipt,
  };
}
