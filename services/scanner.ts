import type { ComponentType } from 'react';

/** `blocked` can be changed only in the system settings. */
export type CameraPermission = 'granted' | 'refused' | 'blocked';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Repeats for as long as the code stays in view. */
  onCode: (text: string) => void;
  onCameraError: () => void;
}

export interface ScannerService {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** Fills its parent with the camera's picture and reads QR codes. */
  ScannerView: ComponentType<ScannerViewProps>;
}
