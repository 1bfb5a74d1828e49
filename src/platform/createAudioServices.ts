import { reloadAppAsync } from 'expo';
import { Asset } from 'expo-asset';
import * as audioModule from 'expo-audio';
import { Paths } from 'expo-file-system';
import * as speechModule from 'expo-speech';
import { ExpoSpeechRecognitionModule as recognitionModule } from 'expo-speech-recognition';
import { AppState, Platform } from 'react-native';
import backgroundService from 'react-native-background-actions';
import { createWorkletRuntime, scheduleOnRN, scheduleOnRuntime } from 'react-native-worklets';

import type { AudioSession } from '../domain/speech/audioSession';
import type { SpeechRecognizer } from '../domain/speech/speechRecognizer';
import type { SpeechSynthesizer } from '../domain/speech/speechSynthesizer';
import type { Timer } from '../domain/time/timer';

import { createAudioSession } from './audio/createAudioSession';
import { createSpeechRecognizer } from './speech/createSpeechRecognizer';
import { createSpeechSynthesizer } from './speech/createSpeechSynthesizer';
import type { DevicePlatform } from './speech/devicePlatform';
import { recoverSpeechEngine } from './speech/recoverSpeechEngine';
import { callWithTimeout } from './timer/callWithTimeout';
import { createWorkletTimer } from './timer/createWorkletTimer';

interface AudioServices {
  timer: Timer;
  speechSynthesizer: SpeechSynthesizer;
  speechRecognizer: SpeechRecognizer;
  audioSession: AudioSession;
}

const SOUNDS = {
  silence: require('../../assets/sounds/silence.wav'),
  listening: require('../../assets/sounds/listening.wav'),
  correct: require('../../assets/sounds/correct.wav'),
  wrong: require('../../assets/sounds/wrong.wav'),
};

const platform: DevicePlatform =
  Platform.OS === 'android' ? { os: 'android', apiLevel: Platform.Version } : { os: 'ios' };

// The native modules outlive the root component, so their adapters do too.
let audioServices: AudioServices | null = null;

function loadArtwork(timer: Timer): Asset {
  // In an Android release build, a bundled image's `localUri` is a resource name, which expo-audio rejects.
  // A new Asset has no `localUri`, so `downloadAsync` copies the resource to a file.
  const { name, type, hash, uri } = Asset.fromModule(require('../../assets/images/lock-screen-artwork.png'));
  const artwork = new Asset({ name, type, hash, uri });
  void callWithTimeout(timer, () => artwork.downloadAsync());
  return artwork;
}

/** Call at each mount of the root component. Later calls return the same services. */
export function createAudioServices(): AudioServices {
  if (audioServices) {
    const { timer } = audioServices;
    if (platform.os === 'android') void recoverSpeechEngine({ speechModule, reloadApp: reloadAppAsync, timer });
    return audioServices;
  }

  const timer = createWorkletTimer({ createWorkletRuntime, scheduleOnRN, scheduleOnRuntime });
  audioServices = {
    timer,
    speechSynthesizer: createSpeechSynthesizer({ speechModule, platform, timer }),
    speechRecognizer: createSpeechRecognizer({ recognitionModule, platform, timer }),
    audioSession: createAudioSession({
      audioModule,
      backgroundService,
      recognitionModule,
      appState: AppState,
      cacheDirectory: Paths.cache,
      sounds: SOUNDS,
      artwork: loadArtwork(timer),
      platform,
      timer,
    }),
  };
  return audioServices;
}
