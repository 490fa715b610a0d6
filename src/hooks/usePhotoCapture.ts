import { useState } from 'react';

import { useAction } from './useAction';
import { useRuntime } from './useRuntime';
import type { ViewfinderHandle, ViewfinderProps } from '../adapters/types';
import { importPhoto } from '../services/photos';

export type PhotoCapture = ReturnType<typeof usePhotoCapture>;

/** A picture is stored before its review, so the collector checks the compressed photo that the office gets. */
export function usePhotoCapture() {
  const runtime = useRuntime();
  const [viewfinder, setViewfinder] = useState<ViewfinderHandle | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [photoId, setPhotoId] = useState<string | null>(null);
  const [failedStep, setFailedStep] = useState<'start' | 'capture' | null>(null);

  function reportFailure(step: 'start' | 'capture', error: unknown): void {
    runtime.adapters.logError(error);
    runtime.adapters.playHaptic('warning');
    setFailedStep(step);
  }

  const capture = useAction(async () => {
    if (!viewfinder) return;
    setFailedStep(null);
    try {
      const { uri } = await viewfinder.takePictureAsync();
      setPhotoId(await importPhoto(runtime, uri));
    } catch (error) {
      reportFailure('capture', error); // The camera's modal covers useAction's error toast.
    }
  });

  const viewfinderProps: ViewfinderProps = {
    ref: setViewfinder,
    isTorchOn: isTorchOn && photoId === null,
    onReady: () => setIsReady(true),
    onError(error) {
      setIsReady(false);
      reportFailure('start', error);
    },
  };

  return {
    viewfinderProps,
    /** The photo under review. */
    photoId,
    failedStep,
    isReady,
    isTorchOn,
    isCapturing: capture.isRunning,
    takePhoto: capture.run,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    discardPhoto: () => setPhotoId(null),
    clearFailure: () => setFailedStep(null),
  };
}
