import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';

import type { RecognitionModel } from './createModelCatalog';
import { isAndroid12OrOlder, type DevicePlatform } from './devicePlatform';
import { MAX_ALTERNATIVE_COUNT } from './joinTranscripts';

const INPUT_LEVEL_INTERVAL_MS = 100;

export function createRecognitionOptions(
  model: RecognitionModel,
  contextualPhrases: string[],
  platform: DevicePlatform,
): ExpoSpeechRecognitionOptions {
  return {
    lang: model.locale,
    requiresOnDeviceRecognition: model.isOnDevice,
    contextualStrings: contextualPhrases,
    // A request that is not continuous ends after 2 to 5 s of silence.
    continuous: !isAndroid12OrOlder(platform),
    interimResults: true,
    maxAlternatives: MAX_ALTERNATIVE_COUNT,
    addsPunctuation: false,
    volumeChangeEventOptions: { enabled: true, intervalMillis: INPUT_LEVEL_INTERVAL_MS },
    iosTaskHint: 'confirmation',
    // Must equal expo-audio's category for `allowsRecording`: a category change ends recognition on a locked iPhone.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    },
    // The module resolves these keys by reflection, and a key that the Android version lacks fails the request.
    androidIntentOptions: isAndroid12OrOlder(platform)
      ? { EXTRA_LANGUAGE_MODEL: 'web_search' }
      : { EXTRA_LANGUAGE_MODEL: 'web_search', EXTRA_MASK_OFFENSIVE_WORDS: false },
  };
}
