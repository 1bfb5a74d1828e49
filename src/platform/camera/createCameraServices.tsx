import type * as ExpoCamera from 'expo-camera';
import { Platform, StyleSheet } from 'react-native';

import type { CameraPermission, QrScannerProps } from '../../services';

/**
 * Some cameras cannot focus close enough for a dense code without zoom.
 * The magnification is `fraction * maxZoom`, at least 1, on Android and `maxZoom ** fraction` on iOS.
 */
const ZOOMED_FRACTION = Platform.OS === 'android' ? 0.3 : 0.2;

export function createCameraServices({ Camera, CameraView }: Pick<typeof ExpoCamera, 'Camera' | 'CameraView'>) {
  // Android's `canAskAgain` is stored at each request, so it stays false after "Ask every time" is chosen in Settings.
  let isCanAskAgainStale = Platform.OS === 'android';

  const cameraPermission: CameraPermission = {
    async getStatus() {
      const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain || isCanAskAgainStale ? 'requestable' : 'denied';
    },
    async request() {
      await Camera.requestCameraPermissionsAsync();
      isCanAskAgainStale = false;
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
