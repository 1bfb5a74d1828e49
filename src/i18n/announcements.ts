import type { i18n } from 'i18next';

import { isGradedMode } from '../domain/session/session';
import type { Announcements } from '../domain/session/sessionAudio';

export function createAnnouncements({ t, language }: i18n): Announcements {
  return {
    language,
    resumeText: t('announcements.resumed'),

    getPauseText(reason) {
      const cause = reason === 'user' ? t('announcements.paused') : t(`session.pauses.${reason}.message`);
      // The headset cannot resume these, and their message says what to do instead.
      const needsUnlockedPhone = reason === 'microphone-unavailable' || reason === 'microphone-denied';
      return needsUnlockedPhone ? cause : `${cause} ${t('announcements.howToResume')}`;
    },

    getSummaryText({ state, mode, itemCount, correctCount }) {
      const ending = t(state === 'DONE' ? 'announcements.DONE' : 'announcements.ABORTED');
      const result = isGradedMode(mode)
        ? t('announcements.score', { correctCount, itemCount })
        : t('announcements.heard', { count: itemCount });
      return `${ending} ${result}`;
    },
  };
}
