import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { Timer } from '../../domain/time/timer';

import type { DevicePlatform } from './devicePlatform';

export type RecognitionModule = typeof ExpoSpeechRecognitionModule;

export interface RecognizerDependencies {
  recognitionModule: RecognitionModule;
  platform: DevicePlatform;
  timer: Timer;
}
