import { useEffect, useState } from 'react';

import { useAction } from './useAction';
import { useRuntime } from './useRuntime';

/** Opens the camera once its permission is granted, and checks the permission on each return to the app. */
export function useCameraAccess() {
  const { adapters } = useRuntime();
  const [isDenied, setIsDenied] = useState(false);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  useEffect(() => {
    function checkPermission(): void {
      adapters.camera.getPermission().then((permission) => {
        // Android still reports `requestable` after a first refusal, which must keep its guidance.
        if (permission !== 'requestable') setIsDenied(permission === 'blocked');
      }, adapters.logError);
    }
    checkPermission();
    return adapters.subscribeToForeground(checkPermission);
  }, [adapters]);

  async function requestCamera(): Promise<boolean> {
    const isGranted = await adapters.camera.requestPermission();
    setIsDenied(!isGranted);
    setIsCameraOpen(isGranted);
    return isGranted;
  }

  return {
    isDenied,
    isCameraOpen,
    openCamera: useAction(requestCamera).run,
    closeCamera: () => setIsCameraOpen(false),
    // With Android's "Ask every time" setting, only a request can grant the permission.
    openSettings: useAction(async () => {
      if (!(await requestCamera())) await adapters.camera.openSettings();
    }).run,
  };
}
