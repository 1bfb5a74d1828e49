import * as camera from 'expo-camera';
import * as cryptoModule from 'expo-crypto';
import * as documentPicker from 'expo-document-picker';
import * as fileSystem from 'expo-file-system';
import * as notifications from 'expo-notifications';
import * as sharing from 'expo-sharing';
import * as sqlite from 'expo-sqlite';
import * as webBrowser from 'expo-web-browser';
import { Linking } from 'react-native';

import { SYSTEM_CLOCK } from '../domain/time/clock';
import type { Services } from '../services';

import { createCameraServices } from './camera/createCameraServices';
import { createAudioServices } from './createAudioServices';
import { createSqliteServices } from './createSqliteServices';
import { createDeviceFileService } from './files/deviceFileService';
import { createPurchaseService } from './purchase/createPurchaseService';
import { createReminderScheduler } from './reminders/createReminderScheduler';

/** If either value is empty, buying and restoring Pro fail before any request. */
interface CheckoutSettings {
  serverUrl: string;
  receiptPublicKey: string;
}

export async function createDeviceServices(checkoutSettings: CheckoutSettings): Promise<Services> {
  const audioServices = createAudioServices();
  const { timer } = audioServices;
  return {
    ...audioServices,
    ...createCameraServices(camera),
    // Android can mount the root again during a transaction. On a shared connection, new writes would join it.
    ...(await createSqliteServices(sqlite, { useNewConnection: true })),
    clock: SYSTEM_CLOCK,
    fileService: createDeviceFileService({ crypto: cryptoModule, documentPicker, fileSystem, sharing }),
    purchaseService: createPurchaseService({ ...checkoutSettings, fetch, timer, webBrowser, crypto: cryptoModule }),
    receiptPublicKey: checkoutSettings.receiptPublicKey,
    reminderScheduler: createReminderScheduler(notifications),
    openSystemSettings: () => void Linking.openSettings(),
  };
}
