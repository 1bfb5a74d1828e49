import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryScreen } from '../../components/QueryScreen';
import { useSessionStart } from '../../components/sessionStart/useSessionStart';
import { countDuePairs } from '../../domain/lists/listSummary';
import { countRemainingSessions, isModeLocked } from '../../domain/purchase/freeTier';
import { MODES, usesMicrophone, type Mode } from '../../domain/session/session';
import { createSideContexts } from '../../domain/session/sessionItem';
import { findUnrecognizedSide, getSpeechCapabilities } from '../../domain/session/speechCapabilities';
import { CHOICE_COUNT } from '../../domain/session/tapChoices';
import { useFormatters } from '../../i18n/useFormatters';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { Text } from '../../ui/Text';

import { ModeCard } from './ModeCard';
import { findModePickerData, type ModePickerData } from './modePickerData';
import { SessionOptions } from './SessionOptions';
import { SpeechNotices } from './SpeechNotices';

export function ModePickerScreen() {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  const { deviceLocale } = useServices();
  const query = useDatabaseQuery(['modePicker', listId], (database, now) =>
    findModePickerData(database, listId, deviceLocale, now),
  );
  return <QueryScreen query={query}>{(data) => <ModePicker {...data} />}</QueryScreen>;
}

function ModePicker({ list, settings, access, canUseTap }: ModePickerData) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const router = useRouter();
  const services = useServices();
  const { startSession, isStarting, failureSheet } = useSessionStart('replace');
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
  const dueCount = countDuePairs(list);
  const length = settings.sessionLength === 'ALL' && dueCount === 0 ? 10 : settings.sessionLength;

  const footer = (
    <>
      {!access.isPro && (
        <Text variant="caption" color="textMuted" isCentered>
          {t('common.sessionsLeft', { count: countRemainingSessions(access) })}
        </Text>
      )}
      <Button
        label={t('modePicker.start')}
        isDisabled={!selectedMode || list.pairCount === 0}
        isBusy={isStarting}
        onPress={() =>
          selectedMode &&
          startSession({
            listId: list.id,
            mode: selectedMode,
            selection: { kind: 'scheduled', length },
            allowsMissingVoice: capabilities !== undefined,
          })
        }
      />
    </>
  );

  return (
    <Screen header={<Header title={list.name} isModal />} footer={footer}>
      <ScreenTitle title={t('modePicker.title')} />
      {capabilities && (
        <SpeechNotices
          list={list}
          capabilities={capabilities}
          mode={selectedMode}
          onUseTap={canUseTap ? () => selectMode('TAP') : undefined}
        />
      )}
      <View role="radiogroup" aria-label={t('modePicker.mode')} style={layout.stack}>
        {MODES.map((mode) => (
          <ModeCard
            key={mode}
            mode={mode}
            isSelected={mode === selectedMode}
            isLocked={isModeLocked(access, mode)}
            disabledReason={findDisabledReason(mode)}
            onPress={() => selectMode(mode)}
          />
        ))}
      </View>
      <SessionOptions
        length={length}
        dueCount={dueCount}
        ambientPause={selectedMode === 'AMBIENT' ? settings.ambientPause : null}
      />
      {failureSheet}
    </Screen>
  );
}
