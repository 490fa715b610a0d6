import { useEffect, useImperativeHandle } from 'react';

import { SAMPLE_PICTURE_URI } from './samplePicture';
import type { BarcodeScannerProps, CameraAdapter, ViewfinderProps } from '../../src/adapters/types';

/** `isAllowed` gives the user's answer to the permission request, and the phone's setting after it. */
export function createFakeCamera(
  isAllowed: () => boolean,
  scanListeners: Set<(text: string) => void>,
): CameraAdapter {
  let wasRequested = false;
  return {
    async getPermission() {
      if (!wasRequested) return 'requestable';
      return isAllowed() ? 'granted' : 'blocked';
    },
    async requestPermission() {
      wasRequested = true;
      return isAllowed();
    },
    openSettings: async () => undefined,
    Viewfinder: createFakeViewfinder(async () => ({ uri: SAMPLE_PICTURE_URI })),
    BarcodeScanner: function FakeBarcodeScanner({ onScan }: BarcodeScannerProps) {
      useEffect(() => {
        scanListeners.add(onScan);
        return () => void scanListeners.delete(onScan);
      }, [onScan]);
      return null;
    },
  };
}

/** A viewfinder that draws nothing and is ready at once. */
export function createFakeViewfinder(takePictureAsync: () => Promise<{ uri: string }>) {
  return function FakeViewfinder({ ref, onReady }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({ takePictureAsync }), []);
    useEffect(() => onReady(), [onReady]);
    return null;
  };
}
