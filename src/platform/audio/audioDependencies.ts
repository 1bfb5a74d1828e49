import type * as Audio from 'expo-audio';
import type { Directory } from 'expo-file-system';
import type { AppState } from 'react-native';
import type BackgroundService from 'react-native-background-actions';

import type { Tone } from '../../domain/speech/audioSession';
import type { Timer } from '../../domain/time/timer';
import type { DevicePlatform } from '../speech/devicePlatform';
import type { RecognitionModule } from '../speech/recognizerDependencies';

export interface AudioDependencies {
  audioModule: Pick<
    typeof Audio,
    'AudioModule' | 'createAudioPlayer' | 'getRecordingPermissionsAsync' | 'setAudioModeAsync' | 'setIsAudioActiveAsync'
  >;
  backgroundService: Pick<typeof BackgroundService, 'start' | 'stop'>;
  recognitionModule: Pick<RecognitionModule, 'addListener'>;
  appState: Pick<typeof AppState, 'currentState'>;
  cacheDirectory: Pick<Directory, 'list'>;
  sounds: Record<Tone | 'silence', Audio.AudioSource>;
  /** The lock-screen image. `localUri` is null until the asset has been copied to a file. */
  artwork: { localUri: string | null };
  platform: DevicePlatform;
  timer: Timer;
}
