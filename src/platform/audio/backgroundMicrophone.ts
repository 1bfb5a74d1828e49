/** What each platform requires so that recognition can start while the phone is locked. No method rejects. */
export interface BackgroundMicrophone {
  /** Returns whether the microphone is available. Acquiring it anew needs the app in the foreground. */
  acquire(): Promise<boolean>;
  /** Keeps the microphone for a limited time, so that a paused session can resume from the headset. */
  scheduleRelease(): void;
  release(): Promise<void>;
}
