import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type PermissionAdapter, toPermissionStatus } from './permission';

export interface ViewfinderProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a QR code is in view. */
  onScan: (payload: string) => void;
  onError: () => void;
}

export interface Camera extends PermissionAdapter {
  /** Fills its parent and holds the camera while mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

function Viewfinder({ isTorchOn, onScan, onError }: ViewfinderProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android, `data` is ML Kit's display value, which can differ from the encoded text.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  Viewfinder,
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(toPermissionStatus),
};
