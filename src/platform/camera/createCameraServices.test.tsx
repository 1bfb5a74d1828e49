import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createCameraServices } from './createCameraServices';

const UNDETERMINED = { granted: false, canAskAgain: true };
const GRANTED = { granted: true, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

function createCameraPermission({ storedResponse, promptResponse = storedResponse }) {
  let response = storedResponse;
  const Camera = {
    getCameraPermissionsAsync: async () => response,
    requestCameraPermissionsAsync: async () => (response = promptResponse),
  };
  return createCameraServices({ Camera }).cameraPermission;
}

/** Returns the props that the camera view receives. */
async function renderScanner({ isZoomed = false, onScan = jest.fn() } = {}) {
  const CameraView = jest.fn(() => null);
  const { QrScanner } = createCameraServices({ CameraView });
  await render(<QrScanner isZoomed={isZoomed} onScan={onScan} />);
  return CameraView.mock.lastCall[0];
}

describe('cameraPermission', () => {
  test('an undetermined permission is requestable', async () => {
    const permission = createCameraPermission({ storedResponse: UNDETERMINED });

    expect(await permission.getStatus()).toBe('requestable');
  });

  test.each([
    [GRANTED, 'granted'],
    [BLOCKED, 'denied'],
  ])('the prompt response %j gives the status %s', async (promptResponse, expectedStatus) => {
    const permission = createCameraPermission({ storedResponse: UNDETERMINED, promptResponse });

    await permission.request();

    expect(await permission.getStatus()).toBe(expectedStatus);
  });

  test('a refusal from an earlier launch is final only on iOS', async () => {
    const permission = createCameraPermission({ storedResponse: BLOCKED });

    expect(await permission.getStatus()).toBe(Platform.select({ ios: 'denied', android: 'requestable' }));
  });
});

describe('QrScanner', () => {
  test('only QR codes are scanned', async () => {
    const { barcodeScannerSettings } = await renderScanner();

    expect(barcodeScannerSettings.barcodeTypes).toEqual(['qr']);
  });

  test('the camera starts without zoom', async () => {
    const { zoom } = await renderScanner();

    expect(zoom).toBe(0);
  });

  test("zooming in uses the platform's fraction", async () => {
    const { zoom } = await renderScanner({ isZoomed: true });

    expect(zoom).toBe(Platform.select({ ios: 0.2, android: 0.3 }));
  });

  test.each([
    ['Android', { raw: 'payload', data: 'display value' }],
    ['iOS', { data: 'payload' }],
  ])("a result in the %s format gives the code's text", async (_platformName, scanResult) => {
    const onScan = jest.fn();
    const { onBarcodeScanned } = await renderScanner({ onScan });

    onBarcodeScanned(scanResult);

    expect(onScan).toHaveBeenCalledWith('payload');
  });
});
