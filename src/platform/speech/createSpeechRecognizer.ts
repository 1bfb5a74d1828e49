import type { SpeechRecognizer } from '../../domain/speech/speechRecognizer';

import { createModelCatalog } from './createModelCatalog';
import type { RecognizerDependencies } from './recognizerDependencies';
import { startContinuousRecognition, type ContinuousRecognition } from './startContinuousRecognition';

/** Create one recognizer per `recognitionModule`: the module runs one request at a time. */
export function createSpeechRecognizer(dependencies: RecognizerDependencies): SpeechRecognizer {
  const { recognitionModule } = dependencies;
  const modelCatalog = createModelCatalog(dependencies);
  let recognition: ContinuousRecognition | undefined;

  // iOS runs `start()` and `abort()` as unordered tasks, so an aborted request can still open the microphone.
  recognitionModule.addListener('start', () => {
    if (recognition?.hasEnded()) recognitionModule.abort();
  });

  return {
    getSupport: modelCatalog.getSupport,
    downloadModel: modelCatalog.downloadModel,

    async requestPermission({ isOnline }) {
      // `requestPermissionsAsync` adds iOS's speech prompt, which says that audio is sent to Apple.
      const permission = isOnline
        ? await recognitionModule.requestPermissionsAsync()
        : await recognitionModule.requestMicrophonePermissionsAsync();
      return permission.granted;
    },

    startRecognition(request, listener) {
      recognition?.abort();
      const context = { ...dependencies, modelCatalog, previousIdle: recognition?.idle };
      recognition = startContinuousRecognition(context, request, listener);
      return recognition;
    },
  };
}
