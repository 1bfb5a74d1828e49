import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryScreen } from '../../components/QueryScreen';
import { useSessionStart } from '../../components/sessionStart/useSessionStart';
import { countDuePairs } from '../../domain/lists/listSummary';
import { countRemainingSessions, isModeLocked } from '../../domain/purchase/freeTier';
import { MODES } from '../../domain/session/session';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { useEditableSettings } from '../../queries/useEditableSettings';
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
import { useModeSelection } from './useModeSelection';

export function ModePickerScreen() {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  const { deviceLocale } = useServices();
  const query = useDatabaseQuery(['modePicker', listId], (database, now) =>
    findModePickerData(database, listId, deviceLocale, now),
  );
  return <QueryScreen query={query}>{(data) => <ModePicker {...data} />}</QueryScreen>;
}

function ModePicker(data: ModePickerData) {
  const { t } = useTranslation();
  const { list, access, canUseTap } = data;
  const { settings, changeSettings } = useEditableSettings(data.settings);
  const { capabilities, selectedMode, selectMode, findDisabledReason } = useModeSelection(data);
  const { startSession, isStarting, failureSheet } = useSessionStart('replace');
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
        onChange={changeSettings}
      />
      {failureSheet}
    </Screen>
  );
}
