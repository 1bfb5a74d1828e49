import { useEffect } from 'react';

import type { CameraPermission, QrScannerProps } from '../../src/services';

import type { FakeContext } from './deviceConditions';

export function createFakeCamera({ conditions }: FakeContext) {
  const scanListeners = new Set<QrScannerProps['onScan']>();

  const cameraPermission: CameraPermission = {
    getStatus: async () => (conditions.camera === 'crashing' ? 'granted' : conditions.camera),
    async request() {
      if (conditions.camera === 'requestable') conditions.camera = 'granted';
    },
  };

  function QrScanner({ onScan }: QrScannerProps) {
    useEffect(() => {
      scanListeners.add(onScan);
      return () => void scanListeners.delete(onScan);
    }, [onScan]);
    if (conditions.camera === 'crashing') throw new Error('simulated render error: conditions.camera is "crashing"');
    return null;
  }

  const simulateScan = (payload: string) => scanListeners.forEach((onScan) => onScan(payload));

  return { cameraPermission, QrScanner, simulateScan };
}
