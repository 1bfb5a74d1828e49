import { createContext, use, type ComponentType } from 'react';

import type { SqlConnection } from './database/openDatabase';
import type { Database } from './database/schema';
import type { DeserializeDatabase, FileService } from './domain/files/fileService';
import type { PurchaseFlows } from './domain/purchase/purchaseFlows';
import type { PurchaseService } from './domain/purchase/purchaseService';
import type { PurchaseStore } from './domain/purchase/purchaseStore';
import type { SessionLauncher } from './domain/session/sessionLauncher';
import type { ReminderScheduler } from './domain/settings/reminderScheduler';
import type { AudioSession } from './domain/speech/audioSession';
import type { SpeechRecognizer } from './domain/speech/speechRecognizer';
import type { SpeechSynthesizer } from './domain/speech/speechSynthesizer';
import type { Clock } from './domain/time/clock';
import type { Timer } from './domain/time/timer';

export interface QrScannerProps {
  isZoomed: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (payload: string) => void;
}

export interface CameraPermission {
  getStatus(): Promise<'granted' | 'requestable' | 'denied'>;
  request(): Promise<void>;
}

/** Everything outside the app's own code. An entry point creates it. */
export interface Services {
  sqlConnection: SqlConnection;
  clock: Clock;
  timer: Timer;
  speechSynthesizer: SpeechSynthesizer;
  speechRecognizer: SpeechRecognizer;
  audioSession: AudioSession;
  fileService: FileService;
  deserializeDatabase: DeserializeDatabase;
  purchaseService: PurchaseService;
  receiptPublicKey: string;
  reminderScheduler: ReminderScheduler;
  cameraPermission: CameraPermission;
  QrScanner: ComponentType<QrScannerProps>;
  openSystemSettings: () => void;
}

/** Adds what `launchApp` builds on the entry point's services. */
export interface AppServices extends Services {
  database: Database;
  deviceLocale: string;
  sessionLauncher: SessionLauncher;
  purchaseStore: PurchaseStore;
  purchaseFlows: PurchaseFlows;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside AppRoot');
  return services;
}
