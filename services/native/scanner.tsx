import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPermission, ScannerService, ScannerViewProps } from '@/services/scanner';

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'refused' : 'blocked';
}

function ScannerView({ isTorchOn, onCode, onCameraError }: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android `data` is a display value, which may leave out part of the content.
      onBarcodeScanned={({ raw, data }) => onCode(raw ?? data)}
      onMountError={onCameraError}
    />
  );
}

export const nativeScanner: ScannerService = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toCameraPermission),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toCameraPermission),
  ScannerView,
};
