import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import { Linking, StyleSheet } from 'react-native';

import type { BarcodeScannerProps, CameraAdapter, ViewfinderProps } from '../types';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'code93', 'ean13', 'ean8', 'itf14', 'upc_a'],
};

export const camera: CameraAdapter = {
  async getPermission() {
    const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'requestable' : 'blocked';
  },
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  Viewfinder,
  BarcodeScanner,
};

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
  return (
    <CameraView
      ref={ref}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}

function BarcodeScanner({ isTorchOn, onScan, onError }: BarcodeScannerProps) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}
