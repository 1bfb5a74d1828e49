import type * as ExpoCamera from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { CameraPermission, QrScannerProps } from '../../services';

/** A fraction of the camera's zoom range. Some iPhones cannot focus close enough for a dense code without it. */
const ZOOMED_FRACTION = 0.2;

export function createCameraServices({ Camera, CameraView }: Pick<typeof ExpoCamera, 'Camera' | 'CameraView'>) {
  const cameraPermission: CameraPermission = {
    async getStatus() {
      const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'requestable' : 'denied';
    },
    async request() {
      await Camera.requestCameraPermissionsAsync();
    },
  };

  function QrScanner({ isZoomed, onScan }: QrScannerProps) {
    return (
      <CameraView
        style={StyleSheet.absoluteFill}
        zoom={isZoomed ? ZOOMED_FRACTION : 0}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        // On Android `data` is a display value, and `raw` is the code's text.
        onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      />
    );
  }

  return { cameraPermission, QrScanner };
}
