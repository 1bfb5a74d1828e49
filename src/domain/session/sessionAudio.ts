import type { AudioSession } from '../speech/audioSession';

import { PauseError, type PauseReason } from './pauseReason';
import type { Session } from './session';
import type { Speaker } from './speaker';

/** The texts that a session speaks in the interface language. */
export interface Announcements {
  language: string;
  resumeText: string;
  getPauseText(reason: Exclude<PauseReason, 'interruption'>): string;
  getSummaryText(session: Session): string;
}

/** The audio side of a session's state changes. A failed announcement never fails the change. */
export interface SessionAudio {
  pause(reason: PauseReason, signal: AbortSignal): Promise<void>;
  /** Does nothing unless the audio is paused. Throws a PauseError if it cannot resume. */
  resume(signal: AbortSignal): Promise<void>;
  /** `session` is null if there is no stored session to summarize. */
  finish(session: Session | null, signal: AbortSignal): Promise<void>;
}

/** Tap mode uses no audio. */
export const SILENT_SESSION_AUDIO: SessionAudio = {
  pause: async () => {},
  resume: async () => {},
  finish: async () => {},
};

/** Announces nothing during an interruption: it would play over a call, or from the loudspeaker after unplugging. */
export function createSessionAudio(
  audioSession: AudioSession,
  speaker: Speaker,
  announcements: Announcements,
): SessionAudio {
  const announceText = (text: string, signal: AbortSignal) => speaker.speakText(text, announcements.language, signal);
  let pauseReason: PauseReason | null = null;

  return {
    async pause(reason, signal) {
      pauseReason = reason;
      try {
        if (reason !== 'interruption') await announceText(announcements.getPauseText(reason), signal);
      } finally {
        audioSession.pause();
      }
    },

    async resume(signal) {
      signal.throwIfAborted();
      if (pauseReason === null) return;
      const result = await audioSession.resume();
      if (result === 'audio-unavailable') throw new PauseError('interruption');
      if (result === 'microphone-unavailable') throw new PauseError('microphone-unavailable');
      pauseReason = null;
      await announceText(announcements.resumeText, signal);
    },

    async finish(session, signal) {
      try {
        // The summary comes first, because iOS can suspend the app as soon as the audio session ends.
        if (session && pauseReason !== 'interruption')
          await announceText(announcements.getSummaryText(session), signal);
      } finally {
        await audioSession.deactivate();
      }
    },
  };
}
