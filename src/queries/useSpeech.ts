import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getSettings } from '../database/settings';
import { createSideContexts, type CardSide, type ListLanguages } from '../domain/session/sessionItem';
import { createSpeaker } from '../domain/session/speaker';
import { useFormatters } from '../i18n/useFormatters';
import { useServices } from '../services';
import { useShowToast } from '../ui/Toast';

/** Speaks outside a session. New speech replaces the current one, and leaving the screen stops it. */
export function useSpeech() {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const { database, speechSynthesizer, audioSession, deviceLocale } = useServices();
  const showToast = useShowToast();
  const abortControllerRef = useRef<AbortController>(null);
  useFocusEffect(useCallback(() => () => abortControllerRef.current?.abort(), []));

  async function speakInOrder(sides: CardSide[], signal: AbortSignal) {
    const preferences = { ...(await getSettings(database)), voices: await speechSynthesizer.listVoices() };
    const speaker = createSpeaker(speechSynthesizer, preferences);
    await audioSession.enablePlayback();
    for (const side of sides) {
      const result = await speaker.speakCardSide(side, signal);
      if (result === 'no-voice')
        showToast({ message: t('errors.noVoice', { language: formatLanguage(side.language) }) });
      if (result === 'failed') return showToast({ message: t('errors.speech') });
    }
  }

  function speakSides(sides: CardSide[]) {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    speakInOrder(sides, signal).catch(() => {
      if (!signal.aborted) showToast({ message: t('errors.speech') });
    });
  }

  function speakPair(pair: { a: string; b: string }, languages: ListLanguages) {
    const contexts = createSideContexts(languages, deviceLocale);
    speakSides([
      { text: pair.a, ...contexts.a },
      { text: pair.b, ...contexts.b },
    ]);
  }

  return { speakSides, speakPair };
}
