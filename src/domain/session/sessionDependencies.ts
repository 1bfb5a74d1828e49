import type { AudioSession } from '../speech/audioSession';
import type { SpeechRecognizer } from '../speech/speechRecognizer';
import type { SpeechSynthesizer } from '../speech/speechSynthesizer';
import type { Clock } from '../time/clock';
import type { Timer } from '../time/timer';

import type { Announcements } from './sessionAudio';
import type { SessionStore } from './sessionStore';

export interface SessionDependencies {
  store: SessionStore;
  clock: Clock;
  timer: Timer;
  speechSynthesizer: SpeechSynthesizer;
  speechRecognizer: SpeechRecognizer;
  audioSession: AudioSession;
  announcements: Announcements;
  /** The second line on the lock screen. */
  appName: string;
  deviceLocale: string;
  /** Returns a number in [0, 1). */
  random: () => number;
}
