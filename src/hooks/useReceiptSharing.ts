import { useRef, useState } from 'react';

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
  const controllerRef = useRef<AbortController | null>(null);

  // The dialog closes last: iOS cannot present the share sheet while a modal is being dismissed.
  const shareReceipt = useAction(async (format: ShareFormat) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setActiveFormat(format);
    try {
      // On iOS, sharing text can stay pending after the user cancels inside the chosen app.
      await Promise.race([
        SHARE_FUNCTIONS[format](runtime, context, receipt, signal),
        new Promise((resolve) => signal.addEventListener('abort', resolve)),
      ]);
    } finally {
      setActiveFormat(null);
      setIsDialogOpen(false);
    }
  }).run;

  function closeDialog(): void {
    controllerRef.current?.abort();
    setIsDialogOpen(false);
  }

  return {
    isDialogOpen,
    activeFormat,
    openDialog: () => setIsDialogOpen(true),
    closeDialog,
    shareReceipt,
  };
}
