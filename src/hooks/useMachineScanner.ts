import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAction } from './useAction';
import { useCameraAccess } from './useCameraAccess';
import { useGoBack } from './useGoBack';
import { useRuntime } from './useRuntime';
import type { BarcodeScannerProps } from '../adapters/types';
import type { Visit } from '../domain/visit/types';
import { useRootNavigation } from '../navigation/types';
import { resolveScannedText, type ScanFailure } from '../services/visit/scanning';

export function useMachineScanner(visit: Visit) {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const { isDenied, isCameraOpen, openCamera, openSettings } = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [scanFailure, setScanFailure] = useState<ScanFailure | null>(null);
  // The camera reports a code many times a second while it is in view.
  const failuresByTextRef = useRef(new Map<string, ScanFailure>());

  // Runs on mount, and again when the phone's settings have granted the permission.
  const requestCamera = useEffectEvent(openCamera);
  useEffect(() => {
    if (!isDenied) void requestCamera();
  }, [isDenied]);

  const openScannedMachine = useAction((text: string) => {
    const result = resolveScannedText(runtime, visit.snapshot.machines, text);
    runtime.adapters.playHaptic(result.type === 'found' ? 'success' : 'warning');
    if (result.type === 'found') {
      navigation.replace('MeterEntry', { visitId: visit.id, machineId: result.machineId });
      return;
    }
    failuresByTextRef.current.set(text, result);
    setScanFailure(result);
  }).run;

  const scannerProps: BarcodeScannerProps = {
    isTorchOn,
    onScan(text) {
      const knownFailure = failuresByTextRef.current.get(text);
      if (knownFailure) setScanFailure(knownFailure);
      else void openScannedMachine(text);
    },
    onError(error) {
      runtime.adapters.logError(error);
      setHasCameraFailed(true);
    },
  };

  return {
    scannerProps,
    scanFailure,
    isDenied,
    isCameraOpen,
    hasCameraFailed,
    openSettings,
    restartCamera: () => setHasCameraFailed(false),
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    closeScanner: useGoBack(),
  };
}
