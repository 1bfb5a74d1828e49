import type { RecognitionFailure, RecognitionRequest, SpeechRecognizer } from '../speech/speechRecognizer';
import type { Timer } from '../time/timer';

const MAX_UTTERANCE_MS = 20_000;
const EXACT_MATCH_DEBOUNCE_MS = 400;
const END_OF_SPEECH_DEBOUNCE_MS = 1200;

export interface UtteranceOptions {
  request: RecognitionRequest;
  /** The time in which speech must begin, counted from when the microphone is ready. */
  timeoutMs: number;
  classify(transcripts: string[]): 'exact' | 'incomplete' | 'other';
  onProgress(progress: { transcript: string; inputLevel: number }): void;
}

/** Empty `transcripts` mean that the microphone was open for the whole timeout and nothing was recognized. */
export type UtteranceResult =
  | { kind: 'recognized'; transcripts: string[]; isExactMatch: boolean }
  | { kind: 'failed'; failure: RecognitionFailure };

/** Listens for one utterance and detects its end, for which the platform recognizers wait up to 3 s. */
export function recognizeUtterance(
  { speechRecognizer, timer }: { speechRecognizer: SpeechRecognizer; timer: Timer },
  { request, timeoutMs, classify, onProgress }: UtteranceOptions,
  signal: AbortSignal,
): Promise<UtteranceResult> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    let transcripts: string[] = [];
    let inputLevel = 0;
    let hasTimedOut = false;
    let isStopping = false;
    let cancelDebounce: (() => void) | null = null;
    let deadlineCancellers: (() => void)[] = [];

    const recognition = speechRecognizer.startRecognition(request, {
      onReady() {
        deadlineCancellers = [
          timer.scheduleCallback(handleTimeout, timeoutMs),
          timer.scheduleCallback(stopRecognition, MAX_UTTERANCE_MS),
        ];
        reportProgress();
      },
      onTranscripts(nextTranscripts) {
        if (nextTranscripts.join('\n') === transcripts.join('\n')) return;
        transcripts = nextTranscripts;
        if (!isStopping) restartDebounce();
        reportProgress();
      },
      onInputLevel(level) {
        inputLevel = level;
        reportProgress();
      },
      onFailure: (failure) => settleResult({ kind: 'failed', failure }),
    });
    signal.addEventListener('abort', handleAbort);

    function reportProgress() {
      onProgress({ transcript: transcripts[0] ?? '', inputLevel });
    }

    function restartDebounce() {
      cancelDebounce?.();
      const classification = classify(transcripts);
      if (classification === 'exact') {
        const result = { kind: 'recognized', transcripts, isExactMatch: true } as const;
        cancelDebounce = timer.scheduleCallback(() => settleResult(result), EXACT_MATCH_DEBOUNCE_MS);
        return;
      }
      cancelDebounce = timer.scheduleCallback(() => {
        cancelDebounce = null;
        // A filler or the beginning of the answer gets the rest of `timeoutMs`.
        if (classification === 'other' || hasTimedOut) stopRecognition();
      }, END_OF_SPEECH_DEBOUNCE_MS);
    }

    function handleTimeout() {
      hasTimedOut = true;
      const isSpeechInProgress = cancelDebounce !== null;
      if (!isSpeechInProgress) stopRecognition();
    }

    function stopRecognition() {
      isStopping = true;
      cancelTimers();
      void recognition.stop().then(() => settleResult({ kind: 'recognized', transcripts, isExactMatch: false }));
    }

    function cancelTimers() {
      cancelDebounce?.();
      deadlineCancellers.forEach((cancelDeadline) => cancelDeadline());
    }

    function releaseResources() {
      cancelTimers();
      recognition.abort();
      signal.removeEventListener('abort', handleAbort);
    }

    function settleResult(result: UtteranceResult) {
      releaseResources();
      resolve(result);
    }

    function handleAbort() {
      releaseResources();
      reject(signal.reason);
    }
  });
}
