export type Tone = 'listening' | 'correct' | 'wrong';

export type AudioActivationResult = 'active' | 'audio-unavailable' | 'microphone-unavailable';

export interface AudioSessionOptions {
  /** The first line on the lock screen and in the notification. */
  title: string;
  subtitle: string;
  usesMicrophone: boolean;
}

/** Reports changes that the app did not request. */
export interface AudioSessionListener {
  /** A call, another app, unplugged headphones, or Pause on the headset or lock screen. These are indistinguishable. */
  onPause(): void;
  /** Play on the headset or lock screen, or the end of a call. */
  onResume(): void;
}

/** Keeps the process, the audio focus and the microphone available while the phone is locked. No method rejects. */
export interface AudioSession {
  /** Call in the foreground. Holds no resource unless the result is 'active'. */
  activate(options: AudioSessionOptions, listener: AudioSessionListener): Promise<AudioActivationResult>;
  /** Call for every pause, also after `onPause`. Keeps the lock-screen controls. */
  pause(): void;
  /** Call for every resume, also after `onResume`. After 'microphone-unavailable' speech is audible until `pause`. */
  resume(): Promise<AudioActivationResult>;
  /** Releases every resource. Does nothing if the session is inactive. */
  deactivate(): Promise<void>;
  /** Call before recognition starts: Android's recognizer can take the audio focus, which is no interruption. */
  beginListening(): void;
  /** Call after recognition ends. Resolves once the audio focus is back, or after `onPause` if it is not. */
  endListening(): Promise<void>;
  /** Starts `tone` at once and resolves when it has ended. */
  playTone(tone: Tone): Promise<void>;
  /** Makes speech outside a session audible despite the iPhone's silent switch. Does nothing during a session. */
  enablePlayback(): Promise<void>;
}
