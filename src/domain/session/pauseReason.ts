export type PauseReason =
  | 'user'
  /** A call, another app, unplugged headphones, the headset button or the lock screen. */
  | 'interruption'
  | 'silence'
  | 'speech-failed'
  | 'recognition-failed'
  | 'recognition-unavailable'
  | 'microphone-unavailable'
  | 'microphone-denied'
  | 'storage-failed'
  | 'unexpected-error';

/** Thrown by a step of a session that cannot continue. The engine catches it, grades nothing and pauses. */
export class PauseError extends Error {
  readonly reason: PauseReason;

  constructor(reason: PauseReason, options?: ErrorOptions) {
    super(`session step failed with reason ${reason}`, options);
    this.reason = reason;
  }
}
