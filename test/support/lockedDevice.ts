import { createSpeechRecognizer } from '../../src/platform/speech/createSpeechRecognizer';
import { createSpeechSynthesizer } from '../../src/platform/speech/createSpeechSynthesizer';

import { createAudioSessionFixture } from './doubles/audioSessionFixture';
import { ANDROID_13, IOS } from './doubles/lockedPhone';
import { createRecognitionModuleDouble } from './doubles/recognitionModuleDouble';
import { createSpeechModuleDouble } from './doubles/speechModuleDouble';
import { createTestDevice } from './testDevice';

const VOICES = ['de-DE', 'en-US'].map((language) => ({
  identifier: `${language}-local`,
  name: language,
  quality: 'Default',
  language,
}));

/** An offline test device whose speech and audio services are the real adapters, over doubles of the Expo modules. */
export async function createLockedDevice(operatingSystem) {
  const device = await createTestDevice({ purchaseOutcome: 'unreachable' });
  const { timer } = device;
  const platform = operatingSystem === 'ios' ? IOS : ANDROID_13;
  const speechModule = createSpeechModuleDouble(timer, platform, { voices: VOICES });
  const recognitionModule = createRecognitionModuleDouble(timer, platform);
  const audioFixture = createAudioSessionFixture(platform, {}, timer, recognitionModule);
  const services = {
    ...device.services,
    audioSession: audioFixture.audioSession,
    speechSynthesizer: createSpeechSynthesizer({ speechModule, platform, timer }),
    speechRecognizer: createSpeechRecognizer({ recognitionModule, platform, timer }),
  };
  // The recognizer keeps one `start` listener for the life of the process.
  const permanentListenerCount = recognitionModule.listenerCount('start');

  function listHeldResources() {
    const { audioModule, backgroundService } = audioFixture;
    const isHeldByResource = {
      audioFocus: audioModule.state.isAudioActive,
      players: audioModule.playersBySource.size > 0,
      lockScreenControls: audioModule.state.lockScreenMetadata !== null,
      microphoneStream: audioModule.isStreamRunning(),
      microphoneService: backgroundService.status !== 'stopped',
      recognition: recognitionModule.isCapturing(),
      recognizerListener: recognitionModule.listenerCount('start') > permanentListenerCount,
      speech: speechModule.utterances.some(({ isSpeaking }) => isSpeaking),
    };
    return Object.keys(isHeldByResource).filter((resource) => isHeldByResource[resource]);
  }

  return { ...device, ...audioFixture, speechModule, services, listHeldResources };
}
