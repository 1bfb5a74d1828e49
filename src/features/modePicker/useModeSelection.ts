import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isModeLocked } from '../../domain/purchase/freeTier';
import { MODES, usesMicrophone, type Mode } from '../../domain/session/session';
import { createSideContexts } from '../../domain/session/sessionItem';
import { findUnrecognizedSide, getSpeechCapabilities } from '../../domain/session/speechCapabilities';
import { CHOICE_COUNT } from '../../domain/session/tapChoices';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services';

import type { ModePickerData } from './modePickerData';

/** `selectedMode` is the user's choice if this list and phone allow it, else another usable mode, else undefined. */
export function useModeSelection({ list, settings, access, canUseTap }: ModePickerData) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const router = useRouter();
  const services = useServices();
  const [preferredMode, setPreferredMode] = useState(settings.lastMode);

  // The speech engines can take seconds to answer, so the screen does not wait for them. Start checks again.
  const contextBySide = createSideContexts(list, services.deviceLocale);
  const { data: capabilities } = useQuery({
    queryKey: ['speechCapabilities', contextBySide, settings.voiceByLang],
    queryFn: () => getSpeechCapabilities(services, contextBySide, settings.voiceByLang),
  });
  const unrecognizedSide = capabilities && findUnrecognizedSide(capabilities, list.direction);

  function findDisabledReason(mode: Mode): string | null {
    if (mode === 'TAP' && !canUseTap) {
      return t(list.pairCount < CHOICE_COUNT ? 'modePicker.tooFewPairs' : 'modePicker.tooFewAnswers', {
        minimum: CHOICE_COUNT,
      });
    }
    if (usesMicrophone(mode) && unrecognizedSide) {
      return t('modePicker.noRecognition', { language: formatLanguage(unrecognizedSide.language) });
    }
    return null;
  }

  function selectMode(mode: Mode) {
    // A locked mode is remembered, so that it is selected after the purchase.
    setPreferredMode(mode);
    if (isModeLocked(access, mode)) router.navigate('/upgrade?reason=locked-mode');
  }

  const selectedMode = [preferredMode, settings.lastMode, ...MODES].find(
    (mode) => !findDisabledReason(mode) && !isModeLocked(access, mode),
  );
  return { capabilities, selectedMode, selectMode, findDisabledReason };
}
