import { useEffect, useImperativeHandle, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { drawMeterPicture } from './drawMeterPicture';
import type { BarcodeScannerProps, CameraAdapter, ViewfinderProps } from '../../src/adapters/types';
import { TextField } from '../../src/components/ui/TextField';
import { spacing } from '../../src/theme';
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
    BarcodeScanner: PreviewBarcodeScanner,
  };
}

function PreviewViewfinder({ ref, isTorchOn, onReady }: ViewfinderProps) {
  const uri = useMemo(() => drawMeterPicture(isTorchOn), [isTorchOn]);
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri }) }), [uri]);
  useEffect(() => onReady(), [onReady]);
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}

function PreviewBarcodeScanner({ onScan }: BarcodeScannerProps) {
  return (
    <View style={styles.scanner}>
      <TextField
        label="Preview: type a code and press Enter"
        autoFocus
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { position: 'absolute', inset: spacing.lg },
});
