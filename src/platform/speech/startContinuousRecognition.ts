import type {
  Recognition,
  RecognitionFailure,
  RecognitionListener,
  RecognitionRequest,
} from '../../domain/speech/speechRecognizer';

import type { ModelCatalog, RecognitionModel } from './createModelCatalog';
import { createRecognitionOptions } from './createRecognitionOptions';
import { joinTranscripts } from './joinTranscripts';
import type { RecognizerDependencies } from './recognizerDependencies';
import { startNativeRequest, type NativeRequest } from './startNativeRequest';

interface RecognitionContext extends RecognizerDependencies {
  modelCatalog: ModelCatalog;
  /** The `idle` promise of the previous recognition. */
  previousIdle: Promise<void> | undefined;
}

export interface ContinuousRecognition extends Recognition {
  /** Resolves when the recognition has ended and the native module can take the next request. */
  idle: Promise<void>;
  hasEnded(): boolean;
}

const MAX_PREMATURE_END_COUNT = 2;

/** Presents a series of native requests, each of which can end at any time, as one recognition. */
export function startContinuousRecognition(
  context: RecognitionContext,
  request: RecognitionRequest,
  listener: RecognitionListener,
): ContinuousRecognition {
  const { modelCatalog, platform, previousIdle } = context;
  let state: 'listening' | 'stopping' | 'ended' = 'listening';
  let nativeRequest: NativeRequest | undefined;
  let isReady = false;
  let finalTranscripts: string[] = [];
  let latestTranscripts: string[] = [];

  function handleStart() {
    if (isReady) return;
    isReady = true;
    listener.onReady();
  }

  function handleSegment(alternatives: string[], isFinal: boolean) {
    // A final result can be empty. The last interim result then stands.
    if (alternatives.length > 0) {
      latestTranscripts = joinTranscripts(finalTranscripts, alternatives);
      listener.onTranscripts(latestTranscripts);
    }
    if (isFinal) finalTranscripts = latestTranscripts;
  }

  function runRequest(model: RecognitionModel) {
    finalTranscripts = latestTranscripts;
    nativeRequest = startNativeRequest(context, createRecognitionOptions(model, request.contextualPhrases, platform), {
      onStart: handleStart,
      onSegment: handleSegment,
      onInputLevel: (level) => listener.onInputLevel(level),
    });
    return nativeRequest.outcome;
  }

  async function runRequests(): Promise<RecognitionFailure | null> {
    let prematureEndCount = 0;
    while (state === 'listening') {
      await (nativeRequest?.idle ?? previousIdle);
      const model = await modelCatalog.selectModel(request);
      if (state !== 'listening') break;
      if (!model) return 'service-unavailable';

      const outcome = await runRequest(model);
      const canContinueOnline = request.isOnline && model.isOnDevice && state === 'listening';
      if (outcome === 'ended') {
        prematureEndCount = 0;
      } else if (outcome === 'ended-prematurely') {
        prematureEndCount += 1;
        if (prematureEndCount === MAX_PREMATURE_END_COUNT) return 'transient';
      } else if (outcome === 'service-unavailable' && canContinueOnline) {
        modelCatalog.markUnavailable(model);
      } else {
        return outcome;
      }
    }
    return null;
  }

  const completion = runRequests()
    .catch((): RecognitionFailure => 'transient')
    .then((failure) => {
      if (state === 'ended') return;
      state = 'ended';
      if (failure) listener.onFailure(failure);
    });

  return {
    idle: Promise.allSettled([completion]).then(() => nativeRequest?.idle ?? previousIdle),
    hasEnded: () => state === 'ended',

    stop() {
      if (state === 'listening') state = 'stopping';
      nativeRequest?.stop();
      return completion;
    },

    abort() {
      state = 'ended';
      nativeRequest?.abort();
    },
  };
}
