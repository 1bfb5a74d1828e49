import { addDays } from 'date-fns/addDays';
import * as speechModule from 'expo-speech';
import { ExpoSpeechRecognitionModule as recognitionModule } from 'expo-speech-recognition';
import * as sqlite from 'expo-sqlite';

import type { Timer } from '../../src/domain/time/timer';
import { createSqliteServices } from '../../src/platform/createSqliteServices';
import { createSpeechRecognizer } from '../../src/platform/speech/createSpeechRecognizer';
import { createSpeechSynthesizer } from '../../src/platform/speech/createSpeechSynthesizer';
import type { Services } from '../../src/services';
import { createFakeServices } from '../fakes/createFakeServices';
import type { DeviceOutput } from '../fakes/deviceConditions';

import { createBrowserFileService } from './browserFileService';
import { loadConditions } from './previewConditions';
import { renderPreviewPanel } from './PreviewPanel';
import { createPreviewTimer } from './previewTimer';

/** A browser's speech API behaves like Android 12's: it lists no offline models. */
function createWebSpeechServices(timer: Timer) {
  const platform = { os: 'android', apiLevel: 32 } as const;
  return {
    speechSynthesizer: createSpeechSynthesizer({ speechModule, platform, timer }),
    speechRecognizer: createSpeechRecognizer({ recognitionModule, platform, timer }),
  };
}

export async function createBrowserServices(): Promise<Services> {
  const conditions = loadConditions();
  const timer = createPreviewTimer(conditions);
  const outputs: DeviceOutput[] = [];
  const { sqlConnection, deserializeDatabase } = await createSqliteServices(sqlite);

  function handleOutput(output: DeviceOutput) {
    outputs.push(output);
    renderPreviewPanel({ fakes, conditions, outputs });
  }

  const fakes = createFakeServices({ conditions, timer, onOutput: handleOutput }, sqlConnection);
  renderPreviewPanel({ fakes, conditions, outputs });
  return {
    ...fakes,
    ...(conditions.speechEngine === 'browser' && createWebSpeechServices(timer)),
    clock: { getCurrentTime: () => addDays(new Date(), Number(conditions.dayOffset)) },
    fileService: createBrowserFileService(),
    deserializeDatabase,
    openSystemSettings: () =>
      alert('On a phone this opens the system settings. Here, change the simulated conditions.'),
  };
}
