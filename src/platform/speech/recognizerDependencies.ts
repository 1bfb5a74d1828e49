import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { DevicePlatform } from './devicePlatform';
import type { Timer } from '../../domain/time/timer';

export type RecognitionModule = typeof ExpoSpeechRecognitionModule;

export interface RecognizerDependencies {
  recognitionModule: RecognitionModule;
  platform: DevicePlatform;
  timer: Timer;
}
