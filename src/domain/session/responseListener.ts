import { classifyTranscripts } from '../grading/classifyTranscripts';
import { parseCardText } from '../grading/parseCardText';
import type { AudioSession } from '../speech/audioSession';
import { selectRecognitionLocale, type VoicePreferences } from '../speech/selectVoice';
import type { RecognitionFailure, SpeechRecognizer } from '../speech/speechRecognizer';
import { waitForDelay, type Timer } from '../time/timer';

import { PauseError, type PauseReason } from './pauseReason';
import { recognizeUtterance, type UtteranceOptions, type UtteranceResult } from './recognizeUtterance';
import type { SideContext } from './sessionItem';

const ANSWER_TIMEOUT_MS = 6000;
const COMMAND_TIMEOUT_MS = 3000;
/** With the listening tone, this keeps the end of the prompt out of the recording. */
const PROMPT_GAP_MS = 150;
const RETRY_DELAY_MS = 500;

const PAUSE_REASON_BY_FAILURE: Record<RecognitionFailure, PauseReason> = {
  transient: 'recognition-failed',
  interrupted: 'interruption',
  'microphone-unavailable': 'microphone-unavailable',
  'permission-denied': 'microphone-denied',
  'service-unavailable': 'recognition-unavailable',
};

interface ExpectedResponse extends SideContext {
  expectedAnswers: string[];
}

export interface ResponseListener {
  /** Returns the transcripts, which are empty after silence. Retries a failure once, then throws a PauseError. */
  listenForResponse(expected: ExpectedResponse, signal: AbortSignal): Promise<string[]>;
  /** Listens briefly when no answer is expected. Returns no transcripts after silence or a failure. */
  listenForCommand(sideContext: SideContext, signal: AbortSignal): Promise<string[]>;
}

interface ResponseListenerDependencies {
  speechRecognizer: SpeechRecognizer;
  audioSession: AudioSession;
  timer: Timer;
  voicePreferences: VoicePreferences;
  isGraded: boolean;
  /** Read for each request, because the user can give or revoke consent while the session is paused. */
  isOnlineAllowed(): Promise<boolean>;
  onProgress: UtteranceOptions['onProgress'];
}

export function createResponseListener(dependencies: ResponseListenerDependencies): ResponseListener {
  const { audioSession, timer, voicePreferences, isGraded, isOnlineAllowed, onProgress } = dependencies;
  let focusRecovery = Promise.resolve();

  function listContextualPhrases(expected: ExpectedResponse): string[] {
    // A recognizer that is biased toward "der Hund" or "Hypertonie" can report it for "die Hund" or "Hypotonie".
    if (isGraded) return [];
    return expected.expectedAnswers.flatMap((answer) => parseCardText(answer, expected).acceptedForms);
  }

  async function recognizeResponse(
    expected: ExpectedResponse,
    listeningOptions: Pick<UtteranceOptions, 'timeoutMs' | 'onProgress'>,
    signal: AbortSignal,
  ): Promise<UtteranceResult> {
    const options: UtteranceOptions = {
      request: {
        locale: selectRecognitionLocale(voicePreferences, expected.language),
        isOnline: await isOnlineAllowed(),
        contextualPhrases: listContextualPhrases(expected),
      },
      classify: (transcripts) => classifyTranscripts({ ...expected, transcripts }),
      ...listeningOptions,
    };
    await focusRecovery;
    await waitForDelay(timer, PROMPT_GAP_MS, signal);
    await audioSession.playTone('listening');
    audioSession.beginListening();
    const result = await recognizeUtterance(dependencies, options, signal).finally(() => {
      focusRecovery = audioSession.endListening();
    });

    // A call during listening shows only as audio focus that does not return. A right answer is right regardless.
    const isRightAnswer = isGraded && result.kind === 'recognized' && result.isExactMatch;
    if (!isRightAnswer) await focusRecovery;
    signal.throwIfAborted();
    return result;
  }

  return {
    async listenForResponse(expected, signal) {
      const options = { timeoutMs: ANSWER_TIMEOUT_MS, onProgress };
      let result = await recognizeResponse(expected, options, signal);
      if (result.kind === 'failed' && result.failure !== 'interrupted') {
        await waitForDelay(timer, RETRY_DELAY_MS, signal);
        result = await recognizeResponse(expected, options, signal);
      }
      if (result.kind === 'failed') throw new PauseError(PAUSE_REASON_BY_FAILURE[result.failure]);
      return result.transcripts;
    },

    async listenForCommand(sideContext, signal) {
      // Without progress reports, the screen keeps showing the feedback that the command refers to.
      const options = { timeoutMs: COMMAND_TIMEOUT_MS, onProgress: () => {} };
      const result = await recognizeResponse({ ...sideContext, expectedAnswers: [] }, options, signal);
      return result.kind === 'recognized' ? result.transcripts : [];
    },
  };
}
