/**
 * - `on-device`: works offline.
 * - `downloadable`: works offline after `downloadModel`, and online before that.
 * - `online-only`: works only if the user allows online recognition.
 */
export type RecognitionSupport = 'on-device' | 'downloadable' | 'online-only' | 'unavailable';

export type ModelDownloadResult = 'installed' | 'started' | 'failed';

export type RecognitionFailure =
  /** Busy, throttled, disconnected or unresponsive: a retry can succeed. */
  | 'transient'
  | 'interrupted'
  | 'microphone-unavailable'
  | 'permission-denied'
  /** The service is switched off, or it has no model for the locale. */
  | 'service-unavailable';

export interface RecognitionRequest {
  /** The preferred locale. The recognizer uses another region of the same language if it lacks this one. */
  locale: string;
  /** True only if the user has agreed that audio may leave the phone. */
  isOnline: boolean;
  /** Phrases that the recognizer should expect. */
  contextualPhrases: string[];
}

export interface RecognitionListener {
  /** Called once, when the microphone is capturing. */
  onReady(): void;
  /** Called with one to three alternatives, best first, each covering all speech since `onReady`. */
  onTranscripts(transcripts: string[]): void;
  /** `level` is 0 to 1. */
  onInputLevel(level: number): void;
  /** Ends the recognition: no call follows. */
  onFailure(failure: RecognitionFailure): void;
}

export interface Recognition {
  /** Stops capturing and resolves after any final `onTranscripts` call. Never rejects. */
  stop(): Promise<void>;
  /** Stops capturing at once: no listener call follows. Does nothing if the recognition has ended. */
  abort(): void;
}

export interface SpeechRecognizer {
  /** Shows the system prompt unless the user has answered it. Returns whether recognition is permitted. */
  requestPermission(options: { isOnline: boolean }): Promise<boolean>;
  getSupport(locale: string): Promise<RecognitionSupport>;
  downloadModel(locale: string): Promise<ModelDownloadResult>;
  /**
   * Listens until `stop`, `abort` or a failure, and restarts the engine if it ends earlier.
   * Calls `onReady` or `onFailure` within a bounded time, and never calls `listener` synchronously.
   */
  startRecognition(request: RecognitionRequest, listener: RecognitionListener): Recognition;
}
