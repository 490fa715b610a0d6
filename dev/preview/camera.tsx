import { useEffect, useImperativeHandle, useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';

import { drawMeterPicture } from './drawMeterPicture';
import type { CameraAdapter, ViewfinderProps } from '../../src/adapters/types';
import type { FakeDevice } from '../fakes/device';

/** The fake device's camera, pointed at a drawn meter. A browser dialog stands in for the phone's settings. */
export function createPreviewCamera({
  adapters,
  conditions,
}: Pick<FakeDevice, 'adapters' | 'conditions'>): CameraAdapter {
  return {
    ...adapters.camera,
    openSettings: async () =>
      conditions.setState({ cameraAllowed: window.confirm('Phone settings: allow the camera?') }),
    Viewfinder: PreviewViewfinder,
  };
}

function PreviewViewfinder({ ref, isTorchOn, onReady }: ViewfinderProps) {
  const uri = useMemo(() => drawMeterPicture(isTorchOn), [isTorchOn]);
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri }) }), [uri]);
  useEffect(() => onReady(), [onReady]);
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}
